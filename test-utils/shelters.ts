import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { readGsiFile } from "@/server/features/shelters/gsiFile";
import { replaceShelters } from "@/server/features/shelters/importer";

import type { TestServer } from "./server";

/** Fictional sites in GSI's format, in order of distance from Namba Station. */
export const SITE_CSV = `\ufeffNO,共通ID,施設・場所名,住所,洪水,崖崩れ、土石流及び地滑り,高潮,地震,津波,大規模な火事,内水氾濫,火山現象,指定避難所との住所同一,緯度,経度,備考
1,E2710000001201,駅前公園,大阪府大阪市中央区難波1-1,,,,1,,,,,,34.667,135.5003,
2,E2710000002201,"みなみ住宅
１号館",大阪府大阪市中央区難波2-2,1,,,,1,,,,,34.6686,135.5003,
3,E2710000003201,ひがし小学校（運動場）,大阪府大阪市中央区高津3-3,,,,1,1,,,,1,34.6668,135.51,
`;

export const SHELTER_CSV = `\ufeffNO,共通ID,施設・場所名,住所,指定緊急避難場所との住所同一,その他市町村長が必要と認める事項,受入対象者,緯度,経度,備考
1,E2710000003111,ひがし小学校,大阪府大阪市中央区高津3-3,1,,,34.6668,135.51,
2,E2710000004121,なにわ介護ホーム,大阪府大阪市中央区難波4-4,,,要配慮者,34.6669,135.5003,
`;

/** Imports `content` as a GSI file. Returns the number of removed rows. */
export async function importGsiCsv(server: TestServer, content: string | Buffer): Promise<number> {
  const directory = await mkdtemp(path.join(tmpdir(), "maido-shelters-"));
  const filePath = path.join(directory, "shelters.csv");
  try {
    await writeFile(filePath, content);
    return await replaceShelters(server.db, await readGsiFile(filePath));
  } finally {
    await rm(directory, { recursive: true });
  }
}
