import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { type LatLng, type MapMarkerProps, Marker } from "react-native-maps";

import { ClusterFace, formatClusterLabel } from "@/components/map/ClusterFace";
import { PinFace, pinSize } from "@/components/map/PinFace";
import type { MapPin } from "@/services/map/map";
import { type ClusterLeaf, pointOfLeaf } from "@/services/map/mapLayout";

import { type CoordinateEvent, coordinateOf } from "./coordinates";

/** A native marker ignores accessibility props: TalkBack reads `title`, VoiceOver the inner view. */
function LabelledMarker({
  label,
  children,
  ...props
}: MapMarkerProps & { label: string }): ReactNode {
  return (
    <Marker {...props} title={Platform.OS === "android" ? label : undefined} stopPropagation>
      {/* Android sizes the marker by this view, so it must not be flattened away. */}
      <View
        collapsable={false}
        accessible
        role={props.onPress ? "button" : "img"}
        aria-label={label}
      >
        {children}
      </View>
    </Marker>
  );
}

interface PinMarkerProps {
  /** The clustering finds its markers by this prop. */
  coordinate: LatLng;
  pin: MapPin;
  selected: boolean;
  onPress?: () => void;
  onDragEnd?: (event: CoordinateEvent) => void;
}

export function PinMarker({ pin, selected, ...props }: PinMarkerProps): ReactNode {
  return (
    <LabelledMarker
      {...props}
      label={pin.label}
      centerOffset={{ x: 0, y: -pinSize(selected) / 2 }}
      zIndex={selected ? 1 : 0}
      draggable={Boolean(props.onDragEnd)}
    >
      <PinFace mark={pin.mark} hue={pin.hue} selected={selected} />
    </LabelledMarker>
  );
}

export interface Cluster extends ClusterLeaf {
  id: number;
  properties: { point_count: number };
  onPress: () => void;
}

export function ClusterMarker({ partial, ...cluster }: Cluster & { partial?: boolean }): ReactNode {
  const count = cluster.properties.point_count;
  return (
    <LabelledMarker
      key={[count, partial].join()}
      label={formatClusterLabel({ count, partial })}
      coordinate={coordinateOf(pointOfLeaf(cluster))}
      anchor={{ x: 0.5, y: 0.5 }}
      onPress={cluster.onPress}
    >
      <ClusterFace count={count} partial={partial} />
    </LabelledMarker>
  );
}
