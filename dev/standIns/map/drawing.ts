import {
  divIcon,
  type LatLngTuple,
  layerGroup,
  type Map as LeafletMap,
  marker,
  polygon,
  polyline,
} from "leaflet";

import { AVENUES, BAY, ISLANDS, LOOP_LINE, NAMES, PARKS, RIVERS } from "./osaka";

/** What a pixel covers in Osaka at zoom level 0. */
const METRES_PER_PIXEL = 128_750;
const AVENUE_METRES = 36;

function readPath(path: string): LatLngTuple[] {
  return path
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(",").map(Number) as LatLngTuple);
}

function fill(map: LeafletMap, path: string, colour: string): void {
  const look = { stroke: false, fillColor: `var(--${colour})`, fillOpacity: 1 };
  polygon(readPath(path), { ...look, interactive: false }).addTo(map);
}

/** A line that keeps its width on the ground as the map zooms. */
function trace(map: LeafletMap, path: string, colour: string, metres: number): void {
  const line = polyline(readPath(path), { color: `var(--${colour})`, interactive: false }).addTo(
    map,
  );
  map.on("zoomend", () => {
    line.setStyle({ weight: Math.max(1, (metres * 2 ** map.getZoom()) / METRES_PER_PIXEL) });
  });
}

function writeNames(map: LeafletMap): void {
  for (const {
    zooms: [from, below],
    names,
  } of NAMES) {
    const group = layerGroup(
      Object.entries(names).map(([name, position]) => {
        const html = `<span aria-hidden="true" data-name="${name}"></span>`;
        const icon = divIcon({ html, className: "name", iconSize: [0, 0] });
        return marker(position, { icon, pane: "shadowPane", interactive: false, keyboard: false });
      }),
    );
    map.on("zoomend", () => {
      if (map.getZoom() >= from && map.getZoom() < below) group.addTo(map);
      else group.remove();
    });
  }
}

export function drawOsaka(map: LeafletMap): void {
  fill(map, BAY, "water");
  for (const island of Object.values(ISLANDS)) fill(map, island, "land");
  for (const park of Object.values(PARKS)) fill(map, park, "park");
  for (const [metres, river] of Object.values(RIVERS)) trace(map, river, "water", metres);
  for (const avenue of Object.values(AVENUES)) trace(map, avenue, "road", AVENUE_METRES);
  polygon(readPath(LOOP_LINE), {
    color: "var(--rail)",
    weight: 2.5,
    fill: false,
    interactive: false,
  }).addTo(map);
  writeNames(map);
}
