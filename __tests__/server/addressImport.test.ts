import { encode } from "iconv-lite";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";

import { createGeocoder } from "@/server/features/addresses/geocoder";
import { importAddressRecords } from "@/server/features/addresses/importer";
import { readMlitFile } from "@/server/features/addresses/mlitFile";
import { addressPoints } from "@/server/features/addresses/tables";
import { runEntry } from "@/test-utils/release";
import { setUpTestServer } from "@/test-utils/server";

const TOWN_CSV = `"都道府県コード","都道府県名","市区町村コード","市区町村名","大字町丁目コード","大字町丁目名","緯度","経度","原典資料コード","大字・字・丁目区分コード"
"27","大阪府","27128","大阪市中央区","1","西心斎橋二丁目","34.671","135.498","0","3"
"27","大阪府","27127","大阪市北区","2","茶屋町","34.707","135.499","0","1"
`;
const TOWN_ROWS = [
  { city: "大阪市中央区", town: "西心斎橋", chome: "2", block: "", lat: 34.671, lng: 135.498 },
  { city: "大阪市北区", town: "茶屋町", chome: "", block: "", lat: 34.707, lng: 135.499 },
];
const BLOCK_CSV = `都道府県名,市区町村名,大字・丁目名,小字・通称名,街区符号・地番,座標系番号,Ｘ座標,Ｙ座標,緯度,経度,住居表示フラグ,代表フラグ,更新前履歴フラグ,更新後履歴フラグ
大阪府,大阪市中央区,西心斎橋二丁目,,3,6,0,0,34.661,135.5,1,0,0,0
大阪府,大阪市中央区,西心斎橋二丁目,,3,6,0,0,34.662,135.5,1,1,0,0
大阪府,大阪市中央区,西心斎橋二丁目,,4,6,0,0,34.666,135.5,1,1,0,0
`;

const server = setUpTestServer();
const directory = mkdtempSync(path.join(tmpdir(), "maido-addresses-"));
const filePath = path.join(directory, "addresses.csv");

beforeEach(() => server.db.delete(addressPoints));
afterAll(() => rmSync(directory, { recursive: true }));

function importBytes(bytes, onProgress = undefined) {
  writeFileSync(filePath, bytes);
  return importAddressRecords(server.db, readMlitFile(filePath), onProgress);
}

const importCsv = (csv, onProgress = undefined) =>
  importBytes(encode(csv, "shift_jis"), onProgress);
const selectRows = () => server.db.select().from(addressPoints).orderBy(addressPoints.lat);
const findLatitude = async (address) => (await createGeocoder(server.db)(address))?.lat;

describe("a town-level file", () => {
  test.each([
    ["CRLF line endings", TOWN_CSV.replaceAll("\n", "\r\n")],
    ["no quotes", TOWN_CSV.replaceAll('"', "")],
    ["semicolons", TOWN_CSV.replaceAll(",", ";")],
    ["tabs", TOWN_CSV.replaceAll(",", "\t")],
    ["decimal commas", TOWN_CSV.replaceAll(".", ",")],
    ["spaces around cells", TOWN_CSV.replaceAll(",", " , ")],
    ["full-width digits", TOWN_CSV.replace("34.671", "３４．６７１").replace("二丁目", "２丁目")],
    ["a delimiter after each data row", TOWN_CSV.replace(/(\d")\n/g, "$1,\n")],
    ["empty rows", TOWN_CSV.replaceAll("\n", "\n\n,,,\n")],
    ["a title above the header", `位置参照情報 大阪府\n\n${TOWN_CSV}`],
    ["a note below the data", `${TOWN_CSV}出典: 国土交通省\n`],
    ["a repeated header and rows", TOWN_CSV + TOWN_CSV],
    ["another prefecture's row", `${TOWN_CSV}26,京都府,26100,京都市,3,祇園町,35.0,135.77,0,1\n`],
  ])("with %s imports the same rows", async (_, csv) => {
    await importCsv(csv);
    expect(await selectRows()).toEqual(TOWN_ROWS);
  });

  test("imported twice leaves the same rows", async () => {
    await importCsv(TOWN_CSV);
    await importCsv(TOWN_CSV);
    expect(await selectRows()).toEqual(TOWN_ROWS);
  });

  test("updates the point of a town that was imported earlier", async () => {
    await importCsv(TOWN_CSV);
    await importCsv(TOWN_CSV.replace("34.707", "34.708"));
    expect(await findLatitude("茶屋町1-1")).toBe(34.708);
  });
});

describe("a block-level file", () => {
  test("keeps the representative point of a block", async () => {
    await importCsv(BLOCK_CSV);
    expect(await findLatitude("西心斎橋2-3-1")).toBe(34.662);
  });

  test("with tabs keeps its empty cells in position", async () => {
    await importCsv(BLOCK_CSV.replaceAll(",", "\t"));
    expect(await findLatitude("西心斎橋2-3-1")).toBe(34.662);
  });

  test("with integers saved as decimals keeps its block numbers and flags", async () => {
    await importCsv(BLOCK_CSV.replace(/,(\d)(?=,)/g, ",$1.0"));
    expect(await findLatitude("西心斎橋2-3-1")).toBe(34.662);
  });

  test("with an empty block cell keeps the city's town points", async () => {
    await importCsv(TOWN_CSV);
    await importCsv(`${BLOCK_CSV}大阪府,大阪市北区,角田町,,,6,0,0,34.703,135.499,1,1,0,0\n`);
    expect(await findLatitude("茶屋町1-1")).toBe(34.707);
  });

  test("gives a new town the centroid of its blocks", async () => {
    await importCsv(BLOCK_CSV);
    expect(await findLatitude("西心斎橋2丁目")).toBe(34.664);
  });

  test("keeps a town's point from a town-level file", async () => {
    await importCsv(TOWN_CSV);
    await importCsv(BLOCK_CSV);
    expect(await findLatitude("西心斎橋2丁目")).toBe(34.671);
  });
});

describe("a repeated import", () => {
  const removeLines = (csv, text) => csv.replace(new RegExp(`^.*${text}.*\n`, "gm"), "");
  const listPoints = async () => (await selectRows()).map(({ town, block }) => town + block);

  test("deletes a block that the newer file does not list", async () => {
    await importCsv(BLOCK_CSV);
    await importCsv(removeLines(BLOCK_CSV, ",,4,"));
    expect(await listPoints()).toEqual(["西心斎橋3"]);
  });

  test.each([
    ["town-level", TOWN_CSV],
    ["block-level", BLOCK_CSV],
  ])("of a %s file deletes the old name of a renamed town", async (_, csv) => {
    await importCsv(csv);
    await importCsv(csv.replaceAll("西心斎橋", "南心斎橋"));
    expect(await findLatitude("西心斎橋2丁目")).toBeUndefined();
  });

  test("keeps the points of a city that the newer file does not cover", async () => {
    await importCsv(TOWN_CSV);
    await importCsv(removeLines(TOWN_CSV, "大阪市北区"));
    expect(await selectRows()).toEqual(TOWN_ROWS);
  });

  test("of a town-level file keeps the blocks", async () => {
    await importCsv(BLOCK_CSV);
    await importCsv(TOWN_CSV);
    expect(await listPoints()).toEqual(["西心斎橋3", "西心斎橋4", "西心斎橋", "茶屋町"]);
  });
});

describe("a file longer than one batch", () => {
  const lines = Array.from(
    { length: 5001 },
    (_, index) => `大阪府,大阪市北区,梅田一丁目,,${index + 1},6,0,0,34.7,135.5,1,1,0,0\n`,
  );
  const longCsv = BLOCK_CSV + lines.join("");

  test("reports progress after each batch", async () => {
    const onProgress = jest.fn();
    await importCsv(longCsv, onProgress);
    expect(onProgress.mock.calls).toEqual([[5000]]);
  });

  test("changes nothing when its last row is invalid", async () => {
    await importCsv(TOWN_CSV);
    await expect(importCsv(`${longCsv}大阪府,大阪市北区\n`)).rejects.toThrow("Line 5006");
    expect(await selectRows()).toEqual(TOWN_ROWS);
  });
});

describe("the error names the cause", () => {
  test.each([
    ["an empty file", "", "No header row"],
    ["a missing column", TOWN_CSV.replace("経度", "lng"), "経度"],
    ["another prefecture", TOWN_CSV.replaceAll("大阪府", "京都府"), "都道府県名 is 大阪府"],
    ["an empty prefecture", TOWN_CSV.replace("大阪府", ""), 'Line 2: 都道府県名 ""'],
    ["a corrupt prefecture", TOWN_CSV.replace("大阪府", "大?府"), 'Line 2: 都道府県名 "大?府"'],
    [
      "an unquoted ; in the prefecture",
      BLOCK_CSV.replace("大阪府", "大阪;府"),
      'Line 2: 都道府県名 "大阪"',
    ],
    [
      "an unquoted | in the longitude",
      BLOCK_CSV.replace("135.5", "135.4|99"),
      "Line 2: expected 14 cells but found 15",
    ],
    ["an empty town column", TOWN_CSV.replace(/西心斎橋二丁目|茶屋町/g, ""), "no row with a town"],
    ["an empty city", TOWN_CSV.replace("大阪市北区", ""), 'Line 3: 市区町村名 ""'],
    [
      "a corrupt city",
      TOWN_CSV.replace("大阪市北区", "大阪市?区"),
      'Line 3: 市区町村名 "大阪市?区"',
    ],
    ["truncation inside quotes", TOWN_CSV.slice(0, TOWN_CSV.indexOf("99")), "Quote Not Closed"],
    [
      "truncation inside a number",
      `${TOWN_CSV}27,大阪府,1,堺市,3,南町,34.5,135.4`,
      "Line 4: expected 10",
    ],
  ])("for %s", async (_, csv, expectedMessage) => {
    await expect(importCsv(csv)).rejects.toThrow(expectedMessage);
  });

  test.each([
    ["UTF-8", Buffer.from(TOWN_CSV)],
    ["UTF-16", Buffer.from(TOWN_CSV, "utf16le")],
    ["a compressed file", gzipSync(TOWN_CSV)],
  ])("for %s", async (_, bytes) => {
    await expect(importBytes(bytes)).rejects.toThrow("unzipped and encoded as Shift_JIS");
  });
});

describe("the addresses command", () => {
  const startCommand = (file) =>
    runEntry("server/commands/addresses.ts", { DATABASE_URL: server.databaseUrl }, file);

  test("prints the imported row count", async () => {
    writeFileSync(filePath, encode(TOWN_CSV, "shift_jis"));
    const command = startCommand(filePath);
    expect(await command.exitCode).toBe(0);
    expect(command.output).toContain("Rows imported for Osaka Prefecture: 2");
  });

  test("exits with code 1 and the cause for a missing file", async () => {
    const command = startCommand(path.join(directory, "missing.csv"));
    expect(await command.exitCode).toBe(1);
    expect(command.output).toContain("no such file");
  });
});

test("a block whose 更新後履歴フラグ is 3 is not imported", async () => {
  await importCsv(`${BLOCK_CSV}大阪府,大阪市中央区,西心斎橋二丁目,,9,6,0,0,34.669,135.5,1,1,0,3\n`);
  const blocks = (await selectRows()).map(({ block }) => block);
  expect(blocks.filter(Boolean)).toEqual(["3", "4"]);
});
