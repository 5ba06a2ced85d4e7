import { APPLIANCE_ACT, WASTE_ROWS } from "./rows";
import { WASTE_STREAMS, type WasteCategory, type WasteStream } from "./streams";

export type WasteItem = {
  id: number;
  name_ko: string;
  name_ja: string;
  /** Of the Japanese name without its brackets. */
  reading: string;
  /** Other words that people search for it by. They need not mean exactly the same. */
  synonyms: readonly string[];
  category: WasteCategory;
  stream: WasteStream;
  note: string;
  /** The bulky-waste fee. Null is unknown, not free. */
  fee_yen: number | null;
};

/** In Korean alphabetical order. */
export const WASTE_ITEMS: readonly WasteItem[] = WASTE_STREAMS.flatMap((stream) =>
  WASTE_ROWS[stream.id].map(([id, name_ko, name_ja, reading, synonyms, note, fee]) => ({
    id,
    name_ko,
    name_ja,
    reading,
    synonyms: synonyms.split(",").filter(Boolean),
    category: stream.category,
    stream,
    note,
    fee_yen: fee ?? null,
  })),
).sort((a, b) => (a.name_ko < b.name_ko ? -1 : 1));

/** True for furniture and appliances, which are cheaper to sell or give away than to dispose of. */
export function isWorthSelling({ stream, note }: WasteItem): boolean {
  return ["bulky", "courier", "computers"].includes(stream.id) || note === APPLIANCE_ACT;
}

/** The things that an item's name lists: "의자·좌식 의자(1인용)" gives 의자 and 좌식 의자. */
export function plainNames(name: string): string[] {
  return name.replace(/[(（].*[)）]/, "").split(/[·・]/);
}
