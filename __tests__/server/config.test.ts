import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createThrowawayDatabase } from "@/dev/server/database";
import { readContactsFile } from "@/server/features/config/contactsFile";
import { startReleaseServer } from "@/test-utils/release";
import {
  FRANKFURTER_RESPONSE,
  OPEN_METEO_RESPONSE,
  startMockUpstream,
} from "@/test-utils/upstream";

let directory;
beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "maido-config-"));
});
afterAll(() => rm(directory, { recursive: true }));

async function writeContactsFile(overrides) {
  const filePath = path.join(directory, "contacts.json");
  await writeFile(filePath, JSON.stringify(overrides));
  return filePath;
}

describe("readContactsFile", () => {
  test.each([
    [{ id: "police", number: "112" }, "[0].id"],
    [{ id: "fire_ambulance", number: "911" }, "[0].id"],
    [{ id: "embassy", number: "03-0000-0000" }, "[0].id"],
    [{ id: "nurse_line", number: "#7119" }, "[0].number"],
    [{ id: "consulate", number: "06-0000-0000", hour: "24시간" }, '"hour"'],
    [{ id: "consulate", number: "06-0000-0000", hours: "평일 낮" }, "[0].hours"],
  ])("rejects %j and names %s", async (override, expectedField) => {
    const filePath = await writeContactsFile([override]);
    await expect(readContactsFile(filePath)).rejects.toThrow(expectedField);
  });

  test("names the setting when the file is missing", async () => {
    const filePath = path.join(directory, "missing.json");
    await expect(readContactsFile(filePath)).rejects.toThrow("EMERGENCY_CONTACTS_FILE");
  });
});

describe("the release server", () => {
  let database, rateUpstream, weatherUpstream, server;

  beforeAll(async () => {
    database = await createThrowawayDatabase();
    rateUpstream = await startMockUpstream(FRANKFURTER_RESPONSE);
    weatherUpstream = await startMockUpstream(OPEN_METEO_RESPONSE);
    server = await startReleaseServer({
      DATABASE_URL: database.url,
      RATE_URL: rateUpstream.baseUrl,
      WEATHER_URL: weatherUpstream.baseUrl,
      SUPPORT_EMAIL: "help@example.com",
      MIN_APP_VERSION: "1.2.0",
      IOS_STORE_URL: "https://store.example.com/maido",
      EMERGENCY_CONTACTS_FILE: await writeContactsFile([
        { id: "consulate", number: "06-0000-0000" },
      ]),
    });
  });

  afterAll(async () => {
    await server?.stop();
    await Promise.all([rateUpstream.close(), weatherUpstream.close(), database.drop()]);
  });

  const getJson = async (url) => (await server.sendRequest("GET", url)).json();

  test("serves /rate from RATE_URL", async () => {
    expect(await getJson("/rate?base=JPY&quote=KRW")).toEqual({
      rate: 9.29,
      date: "2026-04-10",
      fetched_at: expect.any(String),
    });
  });

  test("serves /weather from WEATHER_URL", async () => {
    expect(await getJson("/weather")).toMatchObject({ temp_c: 16.4, condition: "구름 조금" });
  });

  test("serves SUPPORT_EMAIL in /config", async () => {
    expect((await getJson("/config")).support_email).toBe("help@example.com");
  });

  test("serves MIN_APP_VERSION and the store URLs in /config", async () => {
    expect(await getJson("/config")).toMatchObject({
      min_app_version: "1.2.0",
      store_urls: { ios: "https://store.example.com/maido", android: null },
    });
  });

  test("serves EMERGENCY_CONTACTS_FILE over the bundled contacts in /config", async () => {
    const { emergency_contacts } = await getJson("/config");
    expect(emergency_contacts.slice(0, 3)).toMatchObject([
      { label: "화재 · 구급", number: "119" },
      { label: "경찰", number: "110" },
      { label: "주오사카 총영사관", number: "06-0000-0000" },
    ]);
  });
});
