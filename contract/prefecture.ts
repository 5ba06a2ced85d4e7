import type { Point } from "./geography";

type Vertex = readonly [lng: number, lat: number];

/** Clockwise from the south-west, up to a few kilometres outside the border. The ring is closed. */
// prettier-ignore
const OUTLINE: readonly Vertex[] = [
  [135.07, 34.26], [135.07, 34.34], [135.18, 34.46], [135.33, 34.62], [135.36, 34.675],
  [135.4, 34.69], [135.44, 34.725], [135.445, 34.76], [135.42, 34.785], [135.41, 34.82],
  [135.415, 34.87], [135.41, 34.91], [135.34, 34.94], [135.32, 35.05], [135.39, 35.06],
  [135.41, 35.025], [135.51, 35], [135.52, 34.95], [135.55, 34.95], [135.55, 34.99],
  [135.63, 34.99], [135.64, 34.945], [135.69, 34.91], [135.7, 34.87], [135.75, 34.82],
  [135.75, 34.77], [135.72, 34.76], [135.72, 34.71], [135.69, 34.7], [135.68, 34.63],
  [135.695, 34.58], [135.68, 34.55], [135.7, 34.5], [135.69, 34.4], [135.65, 34.37],
  [135.5, 34.32], [135.35, 34.31], [135.2, 34.265], [135.07, 34.26],
];

/** A label, the country or a postcode. */
const ADDRESS_PREFIX = /^([^\p{L}]|住所|所在地|日本国?|주소|일본)*/u;
const OTHER_PREFECTURE =
  /^([一-龥]{2,3}県|京都府|東京都|北海道|(효고|나라|와카야마|시가|미에) ?현|교토|도쿄)/;
const NEIGHBOURING_CITY =
  /^((神戸|尼崎|西宮|芦屋|伊丹|宝塚|川西|京都|長岡京|八幡|京田辺|奈良|生駒|香芝|橋本|和歌山)市|고베|아마가사키|니시노미야|나라시|와카야마)/;

/** Whether the edge from `start` to `end` crosses the ray that runs east from `point`. */
function crossesRay(point: Point, [startLng, startLat]: Vertex, [endLng, endLat]: Vertex): boolean {
  if (startLat > point.lat === endLat > point.lat) return false;
  const fraction = (point.lat - startLat) / (endLat - startLat);
  return startLng + fraction * (endLng - startLng) > point.lng;
}

/** Whether `point` is clearly outside Osaka Prefecture. A point just across the border is not. */
export function isPointOutsideOsaka(point: Point): boolean {
  const crossings = OUTLINE.filter((start, index) =>
    crossesRay(point, start, OUTLINE[index + 1] ?? start),
  );
  return crossings.length % 2 === 0;
}

/** Whether `address` starts with another prefecture or its city. Later text may name a building. */
export function isAddressOutsideOsaka(address: string): boolean {
  const text = address.replace(ADDRESS_PREFIX, "");
  return OTHER_PREFECTURE.test(text) || NEIGHBOURING_CITY.test(text);
}
