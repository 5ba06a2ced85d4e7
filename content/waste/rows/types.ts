/** The city's bulky-waste fee, charged for each `unit`, such as 1묶음(4장까지). */
export type BulkyFee = { yen: 200 | 400 | 700 | 1000; unit: string };

type WasteNames = readonly [
  id: number,
  name_ko: string,
  name_ja: string,
  /** Of `name_ja` without its brackets. Empty when that is all kana. */
  reading: string,
  /** Separated by commas. */
  synonyms: string,
];

/** An item of the city's list. Its id is the item's position in that list, from 1. */
export type WasteRow = readonly [...WasteNames, note: string, fee?: BulkyFee];

/** An item that the list doesn't name. The stream, fee and default note are `listedItemId`'s. */
export type UnlistedWasteRow = readonly [...WasteNames, listedItemId: number, note?: string];
