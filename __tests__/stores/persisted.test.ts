import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { createPersistedStore } from "@/stores/storage/persisted";

const KEY = "maido.tally";
const stored = (version, state) => JSON.stringify({ version, state });
const onFault = jest.fn();
const createTally = () =>
  createPersistedStore({
    name: "tally",
    scope: "account",
    version: 2,
    schema: z.object({ count: z.number() }),
    initial: { count: 0 },
    migrate: (old) => ({ count: old.marks.length }),
  });

beforeEach(async () => {
  await AsyncStorage.clear();
  onFault.mockClear();
});

test("nothing is written before the stored state has loaded", async () => {
  await AsyncStorage.setItem(KEY, stored(2, { count: 7 }));
  const tally = createTally();
  tally.setState({ count: 1 });
  await tally.load(onFault);
  expect(tally.getState()).toEqual({ count: 7 });

  tally.setState({ count: 8 });
  await tally.saved();
  expect(await AsyncStorage.getItem(KEY)).toBe(stored(2, { count: 8 }));
});

test("an older version is migrated", async () => {
  await AsyncStorage.setItem(KEY, stored(1, { marks: "|||" }));
  const tally = createTally();
  await tally.load(onFault);
  expect(tally.getState()).toEqual({ count: 3 });
});

test("a damaged value is reported and set aside", async () => {
  await AsyncStorage.setItem(KEY, '{"version":2,"sta');
  await createTally().load(onFault);
  expect(onFault).toHaveBeenCalledWith("tally", "damaged");
  expect(await AsyncStorage.getItem(`${KEY}.damaged`)).toBe('{"version":2,"sta');
});

test("a value that could not be read is not overwritten", async () => {
  await AsyncStorage.setItem(KEY, stored(2, { count: 7 }));
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("I/O error"));
  const tally = createTally();
  await tally.load(onFault);
  tally.setState({ count: 1 });
  await tally.saved();
  expect(onFault).toHaveBeenCalledWith("tally", "unreadable");
  expect(await AsyncStorage.getItem(KEY)).toBe(stored(2, { count: 7 }));
});

test("a failed write is reported, and the next one saves everything", async () => {
  const tally = createTally();
  await tally.load(onFault);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));
  tally.setState({ count: 1 });
  await tally.saved();
  expect(onFault).toHaveBeenCalledWith("tally", "unwritable");

  tally.setState({ count: 2 });
  await tally.saved();
  expect(await AsyncStorage.getItem(KEY)).toBe(stored(2, { count: 2 }));
});

test("saved() rejects while the state cannot be written", async () => {
  const tally = createTally();
  await tally.load(onFault);
  const error = new Error("database or disk is full");
  AsyncStorage.setItem.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  tally.setState({ count: 1 });
  await expect(tally.saved()).rejects.toBe(error);
});
