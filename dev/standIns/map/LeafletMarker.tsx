import { divIcon, type Map as LeafletMap, marker as leafletMarker } from "leaflet";
import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";

import type { Point } from "@/contract/geography";

interface LeafletMarkerProps extends PropsWithChildren {
  map: LeafletMap;
  kind: "pin" | "cluster" | "user";
  point: Point;
  label: string;
  raised?: boolean;
  onPress?: () => void;
  onDragEnd?: (point: Point) => void;
}

/** Leaflet places the marker, and React draws what is in it. */
export function LeafletMarker({
  map,
  kind,
  point: { lat, lng },
  label,
  raised,
  onPress,
  onDragEnd,
  children,
}: LeafletMarkerProps): ReactNode {
  const [host] = useState(() => document.createElement("div"));
  const draggable = Boolean(onDragEnd);
  const dropped = useEffectEvent((at: Point) => onDragEnd?.({ lat: at.lat, lng: at.lng }));

  useEffect(() => {
    const icon = divIcon({ html: host, className: kind, iconSize: [0, 0] });
    const options = {
      icon,
      draggable,
      interactive: draggable,
      keyboard: false,
      zIndexOffset: raised ? 1000 : 0,
    };
    const marker = leafletMarker([lat, lng], options).addTo(map);
    marker.on("dragend", () => dropped(marker.getLatLng()));
    return () => void marker.remove();
  }, [map, host, kind, lat, lng, raised, draggable]);

  return createPortal(
    onPress ? (
      <button type="button" aria-label={label} onClick={onPress}>
        {children}
      </button>
    ) : (
      <div role="img" aria-label={label}>
        {children}
      </div>
    ),
    host,
  );
}
