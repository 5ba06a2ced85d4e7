import { encode } from "iconv-lite";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { importAddressRecords } from "@/server/features/addresses/importer";
import { importPlaces } from "@/server/features/places/importer";
import { readPlaceFile } from "@/server/features/places/placeFile";
import { places } from "@/server/features/places/tables";
import { fetchPlaceNames } from "@/test-utils/places";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
const HEADER = "name,category,address,lat,lng,phone,hours_text,korean_spoken,description";
const ROW =
  '솔잎 치과,hospital,大阪市中央区難波3-1-2,34.666,135.501,06-1234-5678,평일,true,"교정, 미백; 예약"';
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;
const EXPECTED_PLACE = {
  name: "솔잎 치과",
  category: "hospital",
  address: "大阪市中央区難波3-1-2",
  lat: 34.666,
  lng: 135.501,
  phone: "06-1234-5678",
  hours_text: "평일",
  korean_spoken: true,
  description: "교정, 미백; 예약",
  status: "verified",
  owner_id: null,
};
let directory;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "maido-places-"));
});
afterAll(() => rm(directory, { recursive: true }));
beforeEach(async () => {
  await server.db.delete(places);
});

async function importFile(content: string | Buffer) {
  const file = path.join(directory, "places.csv");
  await writeFile(file, content);
  return importPlaces(server.db, readPlaceFile(file), new Date());
}

test.each([
  ["a clean file", CLEAN_FILE],
  [
    "a BOM, CRLF, a title and empty rows",
    `\uFEFF장소 목록,,\r\n\r\n${HEADER}\r\n,,,\r\n${ROW}\r\n`,
  ],
  [
    "semicolons and decimal commas",
    `${HEADER.replaceAll(",", ";")}\n솔잎 치과;hospital;大阪市中央区難波3-1-2;34,666;135,501;06-1234-5678;평일;TRUE;"교정, 미백; 예약"`,
  ],
  [
    "tabs, Korean keywords and full-width digits",
    "이름\t분류\t주소\tLAT\tLng\t전화번호\tHours Text\t한국어\t소개\n솔잎 치과\t병원\t大阪市中央区難波3-1-2\t３４．６６６\t135.501\t０６（１２３４）５６７８\t평일\tO\t교정, 미백; 예약",
  ],
])("imports %s", async (_name, content) => {
  await importFile(content);
  expect(await server.db.select().from(places)).toMatchObject([EXPECTED_PLACE]);
});

test("search finds an imported place", async () => {
  await importFile(CLEAN_FILE);
  expect(await fetchPlaceNames(server.guest, { q: "미백" })).toEqual(["솔잎 치과"]);
});

test("a row without coordinates is geocoded", async () => {
  await importAddressRecords(server.db, [
    { city: "大阪市北区", town: "梅田一丁目", lat: 34.7, lng: 135.498 },
  ]);
  await importFile("name,category,address\n나루,Real Estate,北区梅田1-2");
  expect(await server.db.select().from(places)).toMatchObject([
    { lat: 34.7, category: "real_estate" },
  ]);
});

test.each(["大阪市中央区難波3-1-2", "大阪府大阪市中央区難波三丁目１番２号"])(
  "a repeat with the address %s adds nothing",
  async (address) => {
    await importFile(CLEAN_FILE);
    const counts = await importFile(CLEAN_FILE.replace(EXPECTED_PLACE.address, address));
    expect(counts).toEqual({ addedCount: 0, skippedCount: 1 });
  },
);

test("a repeat after the place was renamed adds nothing", async () => {
  await importFile(CLEAN_FILE);
  await server.db.update(places).set({ name: "새 이름" });
  expect(await importFile(CLEAN_FILE)).toEqual({ addedCount: 0, skippedCount: 1 });
});

test.each([
  ["가게,카페,中央区難波1-1,34.66,135.5", 'Line 3: category "카페" is invalid'],
  [",기타,中央区難波1-1,34.66,135.5", 'Line 3: name "" is invalid'],
  ["가게,기타,中央区難波1-1,135.5,34.66", 'Line 3: lat "135.5" is invalid'],
  ["가게,기타,中央区難波1-1,34.66,135.5,612345678", 'Line 3: phone "612345678" is invalid'],
  ["가게,기타,中央区難波1-1,34.66,135.5,,,조금", 'Line 3: korean_spoken "조금" is invalid'],
  ["가게,기타,中央区難波1-1,34.66,135.5,,,,교정,미백", "Line 3: expected 9 cells but found 10"],
  ["가게,기타,中央区難波1-1", 'Line 3: address "中央区難波1-1" cannot be geocoded'],
])("the row %s stops the import and adds nothing", async (row, expectedMessage) => {
  await expect(importFile(CLEAN_FILE + row)).rejects.toThrow(expectedMessage);
  expect(await server.db.$count(places)).toBe(0);
});

test.each([
  ["cp949", "Korean rows", CLEAN_FILE],
  ["cp949", "a Korean header", "이름,분류,주소\n나루,기타,中央区難波1-1"],
  [
    "cp949",
    "Korean only in an optional column's name",
    "name,category,address,lat,lng,전화번호\nNaru,hospital,1-1 Namba,34.66,135.5,06-1234-5678",
  ],
  ["utf16", "Korean rows", CLEAN_FILE],
])("a %s file with %s is refused for its encoding", async (encoding, _name, content) => {
  await expect(importFile(encode(content, encoding))).rejects.toThrow(
    'text is not UTF-8. In Excel, use Save As with the type "CSV UTF-8".',
  );
});
