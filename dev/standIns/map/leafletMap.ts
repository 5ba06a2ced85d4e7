import { control, latLngBounds, map as leafletMap, type Map as LeafletMap, svg } from "leaflet";

import type { Box } from "@/contract/geography";
import { addMargin } from "@/services/map/mapLayout";

import { drawOsaka } from "./drawing";

export interface MapView {
  box: Box;
  zoom: number;
}

export function createMap(element: HTMLElement, still: boolean): LeafletMap {
  const map = leafletMap(element, {
    // Low enough for a short, inline map to fit stops anywhere in Japan.
    minZoom: 3,
    maxZoom: 20,
    zoomSnap: 0.25,
    // Leaflet throws when a map is removed in the middle of an animated zoom.
    zoomAnimation: false,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    keyboard: !still,
    renderer: svg({ padding: 1 }),
  });
  if (!still)
    control.zoom({ position: "bottomleft", zoomInTitle: "확대", zoomOutTitle: "축소" }).addTo(map);
  drawOsaka(map);
  return map;
}

export function fitMapToBox(map: LeafletMap, focus: Box): void {
  const { west, south, east, north } = addMargin(focus);
  map.fitBounds(latLngBounds([south, west], [north, east]), { animate: false });
}

export function readView(map: LeafletMap): MapView {
  const bounds = map.getBounds();
  const box = {
    west: bounds.getWest(),
    south: bounds.getSouth(),
    east: bounds.getEast(),
    north: bounds.getNorth(),
  };
  return { box, zoom: map.getZoom() };
}
