import "leaflet/dist/leaflet.css";
import "./map.css";

import { type LeafletMouseEvent, type Map as LeafletMap, polyline } from "leaflet";
import { type ReactNode, useCallback, useEffect, useEffectEvent, useState } from "react";

import { usePalette } from "@/hooks/ui/usePalette";
import type { MapProps } from "@/services/map/map";

import { createMap, fitMapToBox, readView, type MapView } from "./leafletMap";
import { LeafletMarker } from "./LeafletMarker";
import { Pins } from "./Pins";

/** Stands in for the phone's map: Leaflet over a drawing of Osaka, with no tiles and no network. */
export function BrowserMap(props: MapProps): ReactNode {
  const { focus, pins, joined, still = false, userPosition, onPick, onViewChange } = props;
  const { tint } = usePalette();
  const [map, setMap] = useState<LeafletMap>();
  const [view, setView] = useState<MapView>();

  const mountMap = useCallback(
    (element: HTMLDivElement) => {
      const created = createMap(element, still);
      // A screen that is covered has no size, and nothing can be fitted into that.
      const observer = new ResizeObserver(() => {
        if (element.clientHeight === 0) return;
        created.invalidateSize();
        setMap(created);
      });
      observer.observe(element);
      return () => {
        observer.disconnect();
        created.remove();
      };
    },
    [still],
  );

  const handleMove = useEffectEvent((next: MapView) => {
    setView(next);
    onViewChange?.(next.box);
  });
  const handleClick = useEffectEvent(({ latlng: { lat, lng } }: LeafletMouseEvent) =>
    onPick?.({ lat, lng }),
  );

  useEffect(() => {
    if (!map) return;
    const listeners = {
      moveend: () => handleMove(readView(map)),
      click: (event: LeafletMouseEvent) => handleClick(event),
    };
    map.on(listeners);
    return () => void map.off(listeners);
  }, [map]);

  useEffect(() => {
    if (map) fitMapToBox(map, focus);
  }, [map, focus]);

  useEffect(() => {
    if (!map || !joined) return;
    const line = polyline([...pins], { color: tint, weight: 3, interactive: false }).addTo(map);
    return () => void line.remove();
  }, [map, joined, pins, tint]);

  return (
    <div ref={mountMap} role="group" aria-label="지도" className="osaka-map">
      {map && view && <Pins {...props} map={map} view={view} />}
      {map && userPosition && (
        <LeafletMarker map={map} kind="user" point={userPosition} label="내 위치" />
      )}
    </div>
  );
}
