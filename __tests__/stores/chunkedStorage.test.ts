import AsyncStorage from "@react-native-async-storage/async-storage";

import { PLAN_LIMITS } from "@/contract/plans";
import { createChunkedStorage } from "@/stores/storage/chunkedStorage";
import { createPlan } from "@/stores/planner/planner";
import { usePlannerStore } from "@/stores/planner/planStore";

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;
const LONG_TEXT = "가".repeat(1_200_000);
let storage;

beforeEach(async () => {
  await AsyncStorage.clear();
  storage = createChunkedStorage("key");
});

async function getStoredValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value);
}

test("1,000 full plans reload from values that are each under 2 MB", async () => {
  const onError = jest.fn();
  const stop = { name: "난바", memo: "가".repeat(PLAN_LIMITS.memo) };
  await usePlannerStore.load(onError);
  for (let index = 0; index < PLAN_LIMITS.plans; index++)
    createPlan({ title: `${index}`, date: "2027-01-09" }, Array(PLAN_LIMITS.stops).fill(stop));
  const lastEntry = usePlannerStore.getState().entries.at(-1);

  await usePlannerStore.load(onError);

  const byteCounts = (await getStoredValues()).map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
  expect(usePlannerStore.getState().entries[PLAN_LIMITS.plans - 1]).toEqual(lastEntry);
  expect(onError).not.toHaveBeenCalled();
});

test("no chunk boundary splits a surrogate pair", async () => {
  await storage.writeText(`a${"😀".repeat(600_000)}`);
  expect((await getStoredValues()).every((value) => value.isWellFormed())).toBe(true);
});

test("a write that fails on its second chunk leaves the previous text readable", async () => {
  await storage.writeText(LONG_TEXT);
  AsyncStorage.setItem
    .mockImplementationOnce((key, value) => AsyncStorage.multiSet([[key, value]]))
    .mockRejectedValueOnce(new Error("disk is full"));
  await expect(storage.writeText("나".repeat(1_200_000))).rejects.toThrow("disk is full");
  expect(await createChunkedStorage("key").readText()).toBe(LONG_TEXT);
});

test("writing short text removes the chunks of the previous text", async () => {
  await storage.writeText(LONG_TEXT);
  await storage.writeText("short");
  expect(await getStoredValues()).toEqual(["short"]);
});

test("removeText removes every chunk", async () => {
  await storage.writeText(LONG_TEXT);
  await storage.removeText();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
