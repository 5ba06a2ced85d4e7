import type { Map as LeafletMap } from "leaflet";
import { type ReactNode, useMemo } from "react";
import Supercluster from "supercluster";

import { ClusterFace, formatClusterLabel } from "@/components/map/ClusterFace";
import { PinFace } from "@/components/map/PinFace";
import type { MapPin, MapProps } from "@/services/map/map";
import {
  CLUSTER_RADIUS,
  clusterFocus,
  LAST_CLUSTER_ZOOM,
  pointOfLeaf,
} from "@/services/map/mapLayout";

import { fitMapToBox, type MapView } from "./leafletMap";
import { LeafletMarker } from "./LeafletMarker";

function indexPins(pins: readonly MapPin[]): Supercluster<MapPin> {
  const options = { radius: CLUSTER_RADIUS, maxZoom: LAST_CLUSTER_ZOOM, extent: 256 };
  return new Supercluster<MapPin>(options).load(
    pins.map((pin) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [pin.lng, pin.lat] },
      properties: pin,
    })),
  );
}

/** The pins in view, gathered by the engine that gathers them on the phone. */
export function Pins({
  map,
  view,
  pins,
  clustered,
  partial,
  selectedId,
  onPressPin,
  onPick,
}: MapProps & { map: LeafletMap; view: MapView }): ReactNode {
  const index = useMemo(() => (clustered ? indexPins(pins) : null), [clustered, pins]);

  const renderPin = (pin: MapPin): ReactNode => (
    <LeafletMarker
      key={pin.id}
      map={map}
      kind="pin"
      point={pin}
      label={pin.label}
      raised={pin.id === selectedId}
      onPress={onPressPin && (() => onPressPin(pin.id))}
      onDragEnd={onPick}
    >
      <PinFace mark={pin.mark} hue={pin.hue} selected={pin.id === selectedId} />
    </LeafletMarker>
  );
  if (!index) return pins.map(renderPin);

  const { west, south, east, north } = view.box;
  return index.getClusters([west, south, east, north], view.zoom).map((feature) => {
    if (!("cluster" in feature.properties)) return renderPin(feature.properties);
    const { cluster_id: id, point_count: count } = feature.properties;
    return (
      <LeafletMarker
        key={`cluster ${id}`}
        map={map}
        kind="cluster"
        point={pointOfLeaf(feature)}
        label={formatClusterLabel({ count, partial })}
        onPress={() => fitMapToBox(map, clusterFocus(index.getLeaves(id, Infinity)))}
      >
        <ClusterFace count={count} partial={partial} />
      </LeafletMarker>
    );
  });
}
