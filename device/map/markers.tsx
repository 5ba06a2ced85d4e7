import { type ReactNode, useEffect, useRef } from "react";
import { Platform } from "react-native";
import { type LatLng, type MapMarker, Marker } from "react-native-maps";

import { ClusterFace, clusterLabel } from "@/components/map/ClusterFace";
import { PinFace, pinSize } from "@/components/map/PinFace";
import type { MapPin } from "@/services/map/map";
import { type ClusterLeaf, pointOfLeaf } from "@/services/map/mapLayout";

import { type CoordinateEvent, coordinateOf } from "./coordinates";

const ICON_DRAWN_MS = 400;

interface PinMarkerProps {
  /** The clustering finds its markers by this prop. */
  coordinate: LatLng;
  pin: MapPin;
  selected: boolean;
  onPress?: () => void;
  onDragEnd?: (event: CoordinateEvent) => void;
}

export function PinMarker({ pin, selected, ...props }: PinMarkerProps): ReactNode {
  const marker = useRef<MapMarker>(null);

  // Android shows a picture of the pin, and may take it before the icon's glyph has appeared.
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const timer = setTimeout(() => marker.current?.redraw(), ICON_DRAWN_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      {...props}
      ref={marker}
      accessible
      accessibilityRole={props.onPress ? "button" : "image"}
      accessibilityLabel={pin.label}
      centerOffset={{ x: 0, y: -pinSize(selected) / 2 }}
      zIndex={selected ? 1 : 0}
      draggable={Boolean(props.onDragEnd)}
      stopPropagation
    >
      <PinFace pin={pin} selected={selected} />
    </Marker>
  );
}

export interface Cluster extends ClusterLeaf {
  id: number;
  properties: { point_count: number };
  onPress: () => void;
}

export function ClusterMarker(cluster: Cluster): ReactNode {
  const count = cluster.properties.point_count;
  return (
    <Marker
      key={count}
      accessible
      accessibilityRole="button"
      accessibilityLabel={clusterLabel(count)}
      coordinate={coordinateOf(pointOfLeaf(cluster))}
      anchor={{ x: 0.5, y: 0.5 }}
      onPress={cluster.onPress}
      stopPropagation
    >
      <ClusterFace count={count} />
    </Marker>
  );
}
