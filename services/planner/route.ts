import { metresBetween } from "@/contract/geography";
import { getLocationPoint, type NamedLocation, type Stop } from "@/contract/plans";
import { formatDistance } from "@/services/places/placeFormat";
import { joinDetails } from "@/services/ui/format";

const MAX_WALK_METRES = 1500;
/** 80 m a minute, on streets that are 1.3 times as long as the straight line. */
const STRAIGHT_METRES_PER_MINUTE = 80 / 1.3;

/** The straight-line distance in metres. Null unless both locations have a pin. */
export function measureLeg(from: NamedLocation, to: NamedLocation): number | null {
  const [start, end] = [getLocationPoint(from), getLocationPoint(to)];
  return start && end && metresBetween(start, end);
}

/** "직선 600m · 도보 약 10분". Undefined unless both locations have a pin. */
export function formatLeg(from: NamedLocation, to: NamedLocation): string | undefined {
  const metres = measureLeg(from, to);
  if (metres === null) return undefined;
  const minutes = Math.max(1, Math.ceil(metres / STRAIGHT_METRES_PER_MINUTE));
  return joinDetails(
    `직선 ${formatDistance(metres)}`,
    metres <= MAX_WALK_METRES && `도보 약 ${minutes}분`,
  );
}

/** The straight-line length in metres of the route through the stops that have a pin. */
export function measureRoute(stops: Stop[]): number {
  const points = stops.map(getLocationPoint).filter((point) => point !== null);
  return points.reduce(
    (sum, point, index) => sum + metresBetween(points[index - 1] ?? point, point),
    0,
  );
}

function isMovable(stop: Stop, index: number): boolean {
  return index > 0 && !stop.time && getLocationPoint(stop) !== null;
}

/** Puts `movableStops`, in their order, at the movable indexes of `stops`. */
function fillSlots(stops: Stop[], movableStops: Stop[]): Stop[] {
  const queue = [...movableStops];
  return stops.map((stop, index) => (isMovable(stop, index) ? (queue.shift() ?? stop) : stop));
}

function orderByNearestNeighbor(stops: Stop[], movableStops: Stop[]): Stop[] {
  const remaining = [...movableStops];
  const route: Stop[] = [];
  for (const stop of stops) {
    const previous = route.findLast(getLocationPoint) ?? stop;
    const getMetres = (candidate: Stop): number => measureLeg(previous, candidate) ?? 0;
    remaining.sort((first, second) => getMetres(first) - getMetres(second));
    route.push(movableStops.includes(stop) ? (remaining.shift() ?? stop) : stop);
  }
  return route.filter((stop) => movableStops.includes(stop));
}

/**
 * Shortens the route by nearest neighbour and one pass of 2-opt, and never lengthens it. The first
 * stop, timed stops and stops without a pin keep their index.
 */
export function sortByProximity(stops: Stop[]): Stop[] {
  let bestOrder = stops.filter(isMovable);
  let bestMetres = measureRoute(stops);

  function updateBestOrder(order: Stop[]): void {
    const metres = measureRoute(fillSlots(stops, order));
    if (Math.round(metres) >= Math.round(bestMetres)) return;
    bestOrder = order;
    bestMetres = metres;
  }

  updateBestOrder(orderByNearestNeighbor(stops, bestOrder));
  for (let start = 0; start < bestOrder.length; start++) {
    for (let end = start + 2; end <= bestOrder.length; end++) {
      const reversed = bestOrder.slice(start, end).reverse();
      updateBestOrder([...bestOrder.slice(0, start), ...reversed, ...bestOrder.slice(end)]);
    }
  }
  return fillSlots(stops, bestOrder);
}
