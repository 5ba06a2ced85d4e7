import { encode } from "iconv-lite";
import { gunzipSync } from "node:zlib";

import { listShelters } from "@/contract/shelters";
import { shelters, shelterVersion } from "@/server/features/shelters/tables";
import { runEntry } from "@/test-utils/release";
import { setUpTestServer } from "@/test-utils/server";
import { importGsiCsv, SHELTER_CSV, SITE_CSV } from "@/test-utils/shelters";

const server = setUpTestServer();
const importCsv = (content) => importGsiCsv(server, content);
const listItems = async () => (await server.guest.call(listShelters)).items;
const findItem = async (name) => (await listItems()).find((item) => item.name === name);

beforeEach(async () => {
  await server.db.delete(shelters);
  await server.db.delete(shelterVersion);
});

test("an empty database lists nothing", async () => {
  expect(await listItems()).toEqual([]);
});

test("a revalidation reads no shelter", async () => {
  await importCsv(SITE_CSV);
  const { etag } = (await server.guest.inject({ url: listShelters.url })).headers;
  const response = await server.db.transaction(async (tx) => {
    await tx.execute("lock table shelters");
    return server.guest.inject({ url: listShelters.url, headers: { "if-none-match": etag } });
  });
  expect(response.statusCode).toBe(304);
});

test("the gzip response holds the same list", async () => {
  await importCsv(SITE_CSV);
  const headers = { "accept-encoding": "gzip, deflate, br" };
  const { rawPayload } = await server.guest.inject({ url: listShelters.url, headers });
  expect(JSON.parse(gunzipSync(rawPayload)).items).toEqual(await listItems());
});

test("a site has its hazards and a one-line name", async () => {
  await importCsv(SITE_CSV);
  expect(await findItem("みなみ住宅 1号館")).toEqual({
    id: "E2710000002201",
    kind: "site",
    name: "みなみ住宅 1号館",
    address: "大阪府大阪市中央区難波2-2",
    lat: 34.6686,
    lng: 135.5003,
    hazards: ["flood", "tsunami"],
  });
});

test("a shelter for people who need care has a kind of its own", async () => {
  await importCsv(SHELTER_CSV);
  expect((await listItems()).map(({ kind }) => kind)).toEqual(["shelter", "care_shelter"]);
});

test.each([
  ["no change", SITE_CSV],
  ["CRLF line endings", SITE_CSV.replaceAll("\n", "\r\n")],
  ["no byte order mark", SITE_CSV.slice(1)],
  ["tabs", SITE_CSV.replaceAll(",", "\t")],
  ["semicolons and decimal commas", SITE_CSV.replaceAll(",", ";").replaceAll(".", ",")],
  ["a title and a closing note", `指定緊急避難場所\n\n${SITE_CSV.slice(1)}\n出典,国土地理院\n`],
  ["flags saved as 1.0", SITE_CSV.replace(/,1(?=,)/g, ",1.0")],
  ["full-width flags", SITE_CSV.replace(/,1(?=,)/g, ",１")],
  ["its rows twice", SITE_CSV + SITE_CSV],
  ["another prefecture's rows", SITE_CSV + SITE_CSV.replaceAll("E27", "E13")],
])("importing the file again with %s changes nothing", async (_, variant) => {
  await importCsv(SITE_CSV);
  const expected = await listItems();
  await importCsv(variant);
  expect(await listItems()).toEqual(expected);
});

test("a site that a newer file omits is removed", async () => {
  await importCsv(SITE_CSV);
  expect(await importCsv(SITE_CSV.replace(/^1,E.*\n/m, ""))).toBe(1);
  expect(await findItem("駅前公園")).toBeUndefined();
});

test.each([
  ["the municipality's shelters", SHELTER_CSV, 5],
  ["another municipality's sites", SITE_CSV.replaceAll("E27100", "E27140"), 6],
])("importing %s keeps its sites", async (_, otherFile, expectedCount) => {
  await importCsv(SITE_CSV);
  await importCsv(otherFile);
  expect(await listItems()).toHaveLength(expectedCount);
});

test("concurrent imports of one file both succeed", async () => {
  await Promise.all([importCsv(SITE_CSV), importCsv(SITE_CSV)]);
  expect(await listItems()).toHaveLength(3);
});

test.each([
  ["Shift_JIS", encode(SITE_CSV.slice(1), "shift_jis"), "encoded as UTF-8"],
  ["a missing hazard column", SITE_CSV.replace("津波,", ""), "No header row"],
  ["an unknown flag", SITE_CSV.replace("2-2,1,", "2-2,×,"), 'Line 4: 洪水 is "×"'],
  ["swapped coordinates", SITE_CSV.replace("緯度,経度", "経度,緯度"), "Line 2: 緯度"],
  ["an unquoted comma", SITE_CSV.replace("駅前公園", "駅前,公園"), "unquoted delimiter"],
  ["a truncated coordinate", SITE_CSV.slice(0, -3), "expected 16 cells but found 15"],
  ["a missing id", SITE_CSV.replace("E2710000001201", ""), "Line 2: 共通ID"],
  ["one id for two sites", SITE_CSV.replace("E2710000002201", "E2710000001201"), "is repeated"],
  ["only another prefecture", SITE_CSV.replaceAll("E27", "E13"), "no row of Osaka Prefecture"],
])("a file with %s is refused with the cause", async (_, content, expectedMessage) => {
  await expect(importCsv(content)).rejects.toThrow(expectedMessage);
});

test("the shelters command names a file that it cannot read", async () => {
  const command = runEntry(
    "server/commands/shelters.ts",
    { DATABASE_URL: server.databaseUrl },
    "missing.csv",
  );
  expect(await command.exitCode).toBe(1);
  expect(command.output).toContain("Cannot import missing.csv");
});
