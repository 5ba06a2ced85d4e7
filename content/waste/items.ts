import { APPLIANCE_ACT, BULKY_ROUTE } from "./notes";
import { ROWS_BY_STREAM } from "./rows/byStream";
import type { BulkyFee, UnlistedWasteRow, WasteRow } from "./rows/types";
import { UNLISTED_ROWS } from "./rows/unlisted";
import { WASTE_STREAMS, type WasteCategory, type WasteStream } from "./streams";

export type WasteItem = {
  id: number;
  name_ko: string;
  name_ja: string;
  /** The Japanese name in kana, without its brackets. Katakana stays katakana. */
  reading: string;
  /** Other words that people search for it by. They need not mean exactly the same. */
  synonyms: readonly string[];
  category: WasteCategory;
  stream: WasteStream;
  note: string;
  /** The bulky-waste fee. Null is unknown, not free. */
  fee: BulkyFee | null;
  /** The item of the city's list whose rule applies. Null when the list names this item itself. */
  listedAs: WasteItem | null;
};

function createItem(row: WasteRow, stream: WasteStream): WasteItem {
  const [id, name_ko, name_ja, reading, synonyms, note, fee] = row;
  return {
    id,
    name_ko,
    name_ja,
    reading: reading || plainNames(name_ja).join("・"),
    synonyms: synonyms.split(",").filter(Boolean),
    category: stream.category,
    stream,
    note,
    fee: fee ?? null,
    listedAs: null,
  };
}

/** The items that the city's list names. */
export const LISTED_WASTE_ITEMS: readonly WasteItem[] = WASTE_STREAMS.flatMap((stream) =>
  ROWS_BY_STREAM[stream.id].map((row) => createItem(row, stream)),
);

function createUnlistedItem(row: UnlistedWasteRow): WasteItem {
  const [id, name_ko, name_ja, reading, synonyms, listedItemId, note] = row;
  const listedAs = LISTED_WASTE_ITEMS.find((item) => item.id === listedItemId);
  if (!listedAs) throw new Error(`Waste item ${id} has unknown listedItemId ${listedItemId}`);
  const ownRow: WasteRow = [id, name_ko, name_ja, reading, synonyms, note ?? listedAs.note];
  return { ...createItem(ownRow, listedAs.stream), fee: listedAs.fee, listedAs };
}

/** In Korean alphabetical order. */
export const WASTE_ITEMS: readonly WasteItem[] = [
  ...LISTED_WASTE_ITEMS,
  ...UNLISTED_ROWS.map(createUnlistedItem),
].sort((a, b) => (a.name_ko < b.name_ko ? -1 : 1));

/** Food, a PET bottle, a can, a glass bottle, a lunch tray, a plastic bag, a box and so on. */
const COMMON_ITEM_IDS = [703, 876, 17, 21, 340, 807, 578, 196, 73, 224, 496, 832];

/** The order of the dictionary without a query: what most households discard, then the rest. */
export const WASTE_ITEMS_COMMON_FIRST: readonly WasteItem[] = [
  ...COMMON_ITEM_IDS.flatMap((itemId) => WASTE_ITEMS.filter(({ id }) => id === itemId)),
  ...WASTE_ITEMS.filter(({ id }) => !COMMON_ITEM_IDS.includes(id)),
];

/** True when an item of another stream is bulky waste under a condition that its note states. */
export function hasBulkyAlternative({ stream, note }: WasteItem): boolean {
  return stream.id !== "bulky" && note.includes(BULKY_ROUTE);
}

/** True for furniture and appliances, which are cheaper to sell or give away than to dispose of. */
export function isWorthSelling({ stream, note }: WasteItem): boolean {
  return ["bulky", "courier", "computers"].includes(stream.id) || note === APPLIANCE_ACT;
}

/** The things that an item's name lists: "의자·좌식 의자(1인용)" gives 의자 and 좌식 의자. */
export function plainNames(name: string): string[] {
  return name.replace(/[(（].*[)）]/, "").split(/[·・]/);
}
