import type { Point } from "./geography";
import { PREFECTURE_OUTLINE, type Vertex } from "./prefectureOutline";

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

/** Whether `point` is outside `PREFECTURE_OUTLINE`. */
export function isPointOutsideOsaka(point: Point): boolean {
  const crossings = PREFECTURE_OUTLINE.filter((start, index) =>
    crossesRay(point, start, PREFECTURE_OUTLINE[index + 1] ?? start),
  );
  return crossings.length % 2 === 0;
}

/** Whether `address` starts with another prefecture or its city. Later text may name a building. */
export function isAddressOutsideOsaka(address: string): boolean {
  const text = address.replace(ADDRESS_PREFIX, "");
  return OTHER_PREFECTURE.test(text) || NEIGHBOURING_CITY.test(text);
}
