import { type Box, isInBox, type Point } from "@/contract/geography";

import { boxAround, boxHolding } from "./geometry";
import type { MapPin } from "./map";

/** Pins nearer than this on the screen, in points, are gathered. */
export const CLUSTER_RADIUS = 44;
/** The last zoom level, in 256-point tiles, that gathers pins. At the next a point is half a metre. */
export const LAST_CLUSTER_ZOOM = 17;

const SAME_SPOT_METRES = 6;
const SPREAD_METRES = 11;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const CLUSTER_MARGIN_METRES = 25;
/** The top margin is largest because a pin is drawn above its point. */
const MARGIN_RATIOS = { top: 0.38, side: 0.2, bottom: 0.1 };

/** Lays a pile out like a sunflower's seeds, which stay evenly apart however many they are. */
function fanOut(pile: MapPin[]): MapPin[] {
  const inOrder = [...pile].sort((a, b) => (a.id < b.id ? -1 : 1));
  const [first, second] = inOrder;
  if (!first || !second) return pile;
  const { lat, lng } = first;
  return inOrder.map((pin, index) => {
    const { north, east } = boxAround(first, SPREAD_METRES * Math.sqrt(index + 0.5));
    return {
      ...pin,
      lat: lat + (north - lat) * Math.sin(index * GOLDEN_ANGLE),
      lng: lng + (east - lng) * Math.cos(index * GOLDEN_ANGLE),
    };
  });
}

/** Moves apart pins that no zoom would part, such as the shops of one building. Keeps their order. */
export function spreadPins(pins: readonly MapPin[]): MapPin[] {
  const piles: { spot: Box; pins: MapPin[] }[] = [];
  for (const pin of pins) {
    const pile = piles.find(({ spot }) => isInBox(pin, spot));
    if (pile) pile.pins.push(pin);
    else piles.push({ spot: boxAround(pin, SAME_SPOT_METRES), pins: [pin] });
  }
  const moved = piles.flatMap((pile) => fanOut(pile.pins));
  const movedById = new Map(moved.map((pin) => [pin.id, pin]));
  return pins.map((pin) => movedById.get(pin.id) ?? pin);
}

/** Pads a box so that pins on its edges are fully visible. */
export function addMargin({ west, south, east, north }: Box): Box {
  const width = east - west;
  const height = north - south;
  return {
    west: west - width * MARGIN_RATIOS.side,
    south: south - height * MARGIN_RATIOS.bottom,
    east: east + width * MARGIN_RATIOS.side,
    north: north + height * MARGIN_RATIOS.top,
  };
}

/** A pin or cluster as the clustering of both maps gives it: GeoJSON, longitude first. */
export interface ClusterLeaf {
  geometry: { coordinates: number[] };
}

export function pointOfLeaf({ geometry }: ClusterLeaf): Point {
  const [lng, lat] = geometry.coordinates as [number, number];
  return { lat, lng };
}

/** Where a press on the cluster of these pins leads. */
export function clusterFocus(leaves: readonly ClusterLeaf[]): Box {
  return boxHolding(leaves.map(pointOfLeaf), CLUSTER_MARGIN_METRES);
}
