import type { Shelter } from "@/contract/shelters";
import { replaceShelters } from "@/server/features/shelters/importer";

import type { SampleContext } from "./load";

type SampleRow = [
  name: string,
  town: string,
  lat: number,
  lng: number,
  hazards: Shelter["hazards"],
];

// prettier-ignore
const ROWS: SampleRow[] = [
  ["まいど難波ビル", "中央区難波3", 34.6675, 135.5012, ["flood", "tsunami"]],
  ["まいど湊町住宅1号館", "浪速区湊町1", 34.6662, 135.4961, ["flood", "tsunami"]],
  ["まいど小学校", "浪速区元町1", 34.6641, 135.4975, ["flood", "tsunami"]],
  ["まいど小学校(運動場)", "浪速区元町1", 34.6638, 135.4978, ["earthquake"]],
  ["まいど高津公園", "中央区高津1", 34.6683, 135.5131, ["earthquake", "tsunami"]],
  ["まいど天王寺緑地", "天王寺区茶臼山町", 34.6502, 135.5104, ["earthquake", "tsunami", "fire"]],
  ["まいど梅田タワー", "北区梅田1", 34.7004, 135.4969, ["flood", "tsunami"]],
  ["まいど鶴橋住宅", "生野区鶴橋2", 34.6641, 135.5322, ["flood"]],
  ["まいど小学校", "浪速区元町1", 34.6641, 135.4975, []],
  ["まいど桃谷中学校", "生野区桃谷3", 34.6601, 135.5343, []],
];

/** Fictional facilities with Osaka City's id prefix, so importing the city's files replaces them. */
export const SAMPLE_SHELTERS: Shelter[] = ROWS.map(([name, town, lat, lng, hazards], index) => ({
  id: `E271009000${index}${hazards.length > 0 ? "201" : "111"}`,
  kind: hazards.length > 0 ? "site" : "shelter",
  name,
  address: `大阪府大阪市${town}`,
  lat,
  lng,
  hazards,
}));

export async function loadSampleShelters({ server }: SampleContext): Promise<void> {
  await replaceShelters(server.db, SAMPLE_SHELTERS);
}
