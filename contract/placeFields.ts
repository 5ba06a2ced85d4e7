import { z } from "zod";

import { textField } from "./fields";
import { addressField } from "./geocoding";
import { type Box, OSAKA_PREFECTURE, type Point } from "./geography";
import { isAddressOutsideOsaka, isPointOutsideOsaka } from "./prefecture";
import { toPlainAscii } from "./text";

const MISSING_PIN_ERROR = "위치를 정해 주세요";
export const OUTSIDE_PREFECTURE_ERROR = "오사카부 안에 있는 장소만 등록할 수 있어요";
const { west, south, east, north } = OSAKA_PREFECTURE;

export const latitudeField = z
  .number(MISSING_PIN_ERROR)
  .min(south, OUTSIDE_PREFECTURE_ERROR)
  .max(north, OUTSIDE_PREFECTURE_ERROR);
export const longitudeField = z
  .number(MISSING_PIN_ERROR)
  .min(west, OUTSIDE_PREFECTURE_ERROR)
  .max(east, OUTSIDE_PREFECTURE_ERROR);

export const hasBothCoordinatesOrNeither = z.refine<Partial<Point>>(
  ({ lat, lng }) => (lat === undefined) === (lng === undefined),
  { error: MISSING_PIN_ERROR, path: ["lat"] },
);

export const hasPinInPrefecture = z.refine<Partial<Point>>(
  ({ lat, lng }) => lat === undefined || lng === undefined || !isPointOutsideOsaka({ lat, lng }),
  { error: OUTSIDE_PREFECTURE_ERROR, path: ["lat"] },
);

export const placeAddressField = addressField.refine(
  (address) => !isAddressOutsideOsaka(address),
  OUTSIDE_PREFECTURE_ERROR,
);

const INVALID_PHONE_ERROR = "전화번호를 확인해 주세요 (예: 06-1234-5678)";

/** Keeps the groups as typed, joined by hyphens: "TEL ０６（１２３４）５６７８" gives "06-1234-5678". */
function normalizePhone(input: string): string {
  return toPlainAscii(input.replace(/\s+/g, "-"))
    .replace(/^-*(tel|전화|電話|☎|📞)[-:.]*/iu, "")
    .replace(/[-().・]+/g, "-")
    .replace(/^-|-$/g, "")
    .replace(/^(\+8[12])-?0-?/, "$1-");
}

/** A phone number, or null when left empty. */
export const phoneField = z
  .string(INVALID_PHONE_ERROR)
  .max(60, { error: INVALID_PHONE_ERROR, abort: true })
  .overwrite(normalizePhone)
  .regex(/^(\+?(-?\d){8,15})?$/, INVALID_PHONE_ERROR)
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

const MAX_LINK_LENGTH = 300;
const INVALID_LINK_ERROR = "인터넷 주소를 확인해 주세요 (예: https://example.jp)";
const webUrlField = z.url({ protocol: /^https?$/, hostname: z.regexes.domain });

function normalizeLink(input: string): string {
  const link = input.normalize("NFKC").trim();
  if (/^https?:/i.test(link)) return link.replace(/^\w+/, (scheme) => scheme.toLowerCase());
  return link && `https://${link}`;
}

/** An http or https URL, or "". A missing scheme becomes https. A URL with credentials is refused. */
export const linkField = z
  .string(INVALID_LINK_ERROR)
  .max(MAX_LINK_LENGTH, { error: INVALID_LINK_ERROR, abort: true })
  .overwrite(normalizeLink)
  .max(MAX_LINK_LENGTH, { error: INVALID_LINK_ERROR, abort: true })
  .regex(/^(https?:\/\/[^\s\p{C}/\\?#@]+([/?#][^\s\p{C}]*)?)?$/u, {
    error: INVALID_LINK_ERROR,
    abort: true,
  })
  .refine((link) => !link || webUrlField.safeParse(link).success, INVALID_LINK_ERROR);

const INVALID_INSTAGRAM_ERROR = "인스타그램 아이디를 확인해 주세요 (예: @maido_osaka)";

function normalizeInstagramHandle(input: string): string {
  return input
    .normalize("NFKC")
    .trim()
    .toLowerCase()
    .replace(/^(?:https?:\/\/)?(?:www\.)?instagram\.com\/([^/?#]+)\/?(?:[?#].*)?$/, "$1")
    .replace(/^@/, "");
}

/** A user name, or "". It also accepts "@name" and the profile's URL. */
export const instagramField = z
  .string(INVALID_INSTAGRAM_ERROR)
  .max(MAX_LINK_LENGTH, { error: INVALID_INSTAGRAM_ERROR, abort: true })
  .overwrite(normalizeInstagramHandle)
  .regex(/^(\w[\w.]{0,29})?$/, INVALID_INSTAGRAM_ERROR);

export const PRICE_LIMITS = { name: 40, yen: 99_999_999, itemCount: 30 } as const;
const INVALID_PRICE_ERROR = "가격을 엔 단위 숫자로 입력해 주세요";

export const priceItemField = z.object({
  name: textField({ min: 1, max: PRICE_LIMITS.name }),
  yen: z
    .int(INVALID_PRICE_ERROR)
    .min(0, INVALID_PRICE_ERROR)
    .max(PRICE_LIMITS.yen, INVALID_PRICE_ERROR),
});
export type PriceItem = z.output<typeof priceItemField>;
