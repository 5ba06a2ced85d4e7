import { z } from "zod";

import { type Box, OSAKA_PREFECTURE, type Point } from "./geography";
import { toPlainAscii } from "./text";

const NO_PIN = "위치를 정해 주세요";
const OUTSIDE = "오사카부 안에 있는 장소만 등록할 수 있어요";
const { west, south, east, north } = OSAKA_PREFECTURE;

export const latitudeField = z.number(NO_PIN).min(south, OUTSIDE).max(north, OUTSIDE);
export const longitudeField = z.number(NO_PIN).min(west, OUTSIDE).max(east, OUTSIDE);

export const hasWholePin = z.refine<Partial<Point>>(
  ({ lat, lng }) => (lat === undefined) === (lng === undefined),
  { error: NO_PIN, path: ["lat"] },
);

const BAD_PHONE = "전화번호를 확인해 주세요 (예: 06-1234-5678)";

/** Keeps the groups as typed, joined by hyphens: "TEL ０６（１２３４）５６７８" gives "06-1234-5678". */
function tidyPhone(typed: string): string {
  return toPlainAscii(typed.replace(/\s+/g, "-"))
    .replace(/^-*(tel|전화|電話|☎|📞)[-:.]*/iu, "")
    .replace(/[-().・]+/g, "-")
    .replace(/^-|-$/g, "")
    .replace(/^(\+8[12])-?0-?/, "$1-");
}

/** A phone number, or null when left empty. */
export const phoneField = z
  .string(BAD_PHONE)
  .max(60, { error: BAD_PHONE, abort: true })
  .overwrite(tidyPhone)
  .regex(/^(\+?(-?\d){8,15})?$/, BAD_PHONE)
  .transform((phone) => phone || null)
  .nullable();

export const boxField = z
  .string()
  .regex(/^-?\d{1,3}(\.\d{1,20})?(, ?-?\d{1,3}(\.\d{1,20})?){3}$/)
  .transform((text): Box => {
    const [west = 0, south = 0, east = 0, north = 0] = text.split(",").map(Number);
    return { west, south, east, north };
  })
  .refine((box) => box.west <= box.east && box.south <= box.north)
  .refine((box) => box.south >= -90 && box.north <= 90)
  .describe("west,south,east,north in degrees");
