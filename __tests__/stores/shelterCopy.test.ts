import AsyncStorage from "@react-native-async-storage/async-storage";

import { DAY_MS } from "@/contract/japanTime";
import { SAMPLE_SHELTERS } from "@/dev/sample/shelters";
import { replaceShelters } from "@/server/features/shelters/importer";
import { createApi } from "@/services/api/client";
import {
  fetchShelterCopy,
  isShelterRefreshDue,
  readShelterCopy,
  saveShelterCopy,
} from "@/stores/disaster/shelterCopy";
import { setUpTestServer } from "@/test-utils/server";

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

const server = setUpTestServer();
let api;

const createShelters = (count) =>
  Array.from({ length: count }, (_, index) => ({
    ...SAMPLE_SHELTERS[0],
    id: `E27100${10_000 + index}201`,
  }));

beforeAll(async () => {
  const baseUrl = await server.app.listen({ host: "127.0.0.1", port: 0 });
  api = createApi({ baseUrl, getToken: () => null, onUnauthorized: jest.fn() });
});
beforeEach(async () => {
  await AsyncStorage.clear();
  await replaceShelters(server.db, createShelters(300));
});

test("an unchanged list is not downloaded again", async () => {
  const copy = await fetchShelterCopy(api, null);
  expect(await fetchShelterCopy(api, copy)).toBe(copy);
});

test("a changed list replaces the copy", async () => {
  const copy = await fetchShelterCopy(api, null);
  await replaceShelters(server.db, createShelters(301));
  expect((await fetchShelterCopy(api, copy)).items).toHaveLength(301);
});

describe("a copy of 15,000 shelters", () => {
  const copy = { items: createShelters(15_000), entityTag: 'W/"tag"' };
  beforeEach(() => saveShelterCopy(copy, null));

  test("is read back whole", async () => {
    expect(await readShelterCopy()).toEqual(copy);
  });

  test("is stored in values that Android can read", async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(Math.max(...entries.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(
      ANDROID_VALUE_LIMIT_BYTES,
    );
  });
});

test("a damaged copy reads as none", async () => {
  await AsyncStorage.setItem("maido.shelters", '{"items":[{');
  expect(await readShelterCopy()).toBeNull();
});

test.each([
  ["within a day", DAY_MS - 60_000, false],
  ["after a day", DAY_MS, true],
  ["after the clock was set back", -DAY_MS, true],
])("whether a refresh is due %s", async (_, elapsedMs, expected) => {
  await AsyncStorage.setItem("maido.sheltersCheckedAt", String(Date.now() - elapsedMs));
  expect(await isShelterRefreshDue()).toBe(expected);
});

test.each([
  [0, true],
  [1, false],
])("after saving %i shelters, whether a refresh is due is %s", async (count, expected) => {
  await saveShelterCopy({ items: createShelters(count) }, null);
  expect(await isShelterRefreshDue()).toBe(expected);
});
