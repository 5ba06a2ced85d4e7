import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { createPersistedStore } from "@/stores/storage/persisted";

const KEY = "maido.notes";
const FIRST = { text: "first" };
const SECOND = { text: "second" };
const EDITED = { text: "edited" };
const onError = jest.fn();
const writeValue = AsyncStorage.setItem.getMockImplementation();

async function loadStore(overrides = {}) {
  const store = createPersistedStore({
    name: "notes",
    scope: "account",
    version: 1,
    schema: z.object({
      notes: z.array(z.object({ text: z.string() })),
      cursor: z.number().optional(),
    }),
    initial: { notes: [] },
    listField: "notes",
    ...overrides,
  });
  await store.load(onError);
  return store;
}

async function saveNotes(notes) {
  const store = await loadStore();
  store.setState({ notes });
  await store.saved();
}

async function replaceSecondNote(store) {
  store.setItems([{ index: 1, item: EDITED }]);
  await store.saved();
}

async function appendNote(store, item) {
  store.setItems([{ index: store.getState().notes.length, item }]);
  await store.saved();
}

async function loadNotes(overrides) {
  return (await loadStore(overrides)).getState().notes;
}

async function getItemKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${KEY}/`));
}

/** Lets `writeCount` more writes succeed. */
function failWritesAfter(writeCount) {
  AsyncStorage.setItem.mockRejectedValue(new Error("disk is full"));
  for (let index = 0; index < writeCount; index++)
    AsyncStorage.setItem.mockImplementationOnce(writeValue);
}

beforeEach(async () => {
  AsyncStorage.setItem.mockImplementation(writeValue);
  await AsyncStorage.clear();
  await saveNotes([FIRST, SECOND]);
  AsyncStorage.setItem.mockClear();
  onError.mockClear();
});

test("an edited list reloads in order", async () => {
  await replaceSecondNote(await loadStore());
  expect(await loadNotes()).toEqual([FIRST, EDITED]);
});

test("a save after a restart writes only the changed item", async () => {
  await replaceSecondNote(await loadStore());
  const writes = AsyncStorage.setItem.mock.calls;
  expect(writes.map(([, value]) => JSON.parse(value))).toEqual([EDITED]);
});

test("a save of a new array removes the previous key list and the replaced item", async () => {
  const [firstKey] = await getItemKeys();
  const store = await loadStore();
  store.setState(({ notes }) => ({ notes: [notes[0], EDITED] }));
  await store.saved();
  const [[editedKey], [listKey]] = AsyncStorage.setItem.mock.calls;
  expect(await getItemKeys()).toEqual([firstKey, editedKey, listKey]);
});

test("a change of another field writes only the root", async () => {
  const store = await loadStore();
  store.setState({ cursor: 7 });
  await store.saved();
  expect(AsyncStorage.setItem.mock.calls.map(([key]) => key)).toEqual([KEY]);
  expect((await loadStore()).getState()).toEqual({ notes: [FIRST, SECOND], cursor: 7 });
});

test("items that are appended after each restart reload in order", async () => {
  await appendNote(await loadStore(), EDITED);
  await appendNote(await loadStore(), FIRST);
  expect(await loadNotes()).toEqual([FIRST, SECOND, EDITED, FIRST]);
});

test("an appended item survives a removal and the next append at its index", async () => {
  const store = await loadStore();
  await appendNote(store, EDITED);
  store.setState(({ notes }) => ({ notes: notes.slice(1) }));
  await store.saved();
  await appendNote(store, FIRST);
  expect(await loadNotes()).toEqual([SECOND, EDITED, FIRST]);
});

test.each([0, 1, 2, 3])(
  "a save that stops after %i writes keeps a moved value and the previous cursor",
  async (writeCount) => {
    const store = await loadStore();
    failWritesAfter(writeCount);
    store.setItems([
      { index: 1, item: EDITED },
      { index: 2, item: SECOND },
    ]);
    store.setState({ cursor: 7 });
    await expect(store.saved()).rejects.toThrow("disk is full");
    expect((await loadStore()).getState()).toEqual({ notes: expect.arrayContaining([SECOND]) });
  },
);

test("an append to a root that lists its item keys, as 1.1.0 did, keeps their items", async () => {
  const [firstKey, secondKey] = await getItemKeys();
  const rootText = JSON.stringify({ version: 1, state: { notes: [] } });
  await AsyncStorage.setItem(KEY, [rootText, secondKey, firstKey].join("\n"));
  await appendNote(await loadStore(), EDITED);
  expect(await loadNotes()).toEqual([SECOND, FIRST, EDITED]);
});

test("a save that fails between the item and the root leaves the previous list", async () => {
  const store = await loadStore();
  failWritesAfter(2);
  store.setState(({ notes }) => ({ notes: [...notes, EDITED] }));
  await expect(store.saved()).rejects.toThrow("disk is full");
  expect(await loadNotes()).toEqual([FIRST, SECOND]);
});

test("an item that is replaced during the save of a longer list is saved too", async () => {
  const store = await loadStore();
  AsyncStorage.setItem.mockImplementationOnce((key, value) => {
    store.setItems([{ index: 0, item: EDITED }]);
    return AsyncStorage.multiSet([[key, value]]);
  });
  store.setState(({ notes }) => ({ notes: [...notes, FIRST] }));
  await store.saved();
  expect(await loadNotes()).toEqual([EDITED, SECOND, FIRST]);
});

test("a replaced item whose write failed is written by the next save", async () => {
  const store = await loadStore();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk is full"));
  store.setItems([{ index: 1, item: EDITED }]);
  await store.saved();
  expect(await loadNotes()).toEqual([FIRST, EDITED]);
});

test("an item that spans several chunks survives the save of another item", async () => {
  const longNote = { text: "가".repeat(1_200_000) };
  await saveNotes([longNote, SECOND]);
  await replaceSecondNote(await loadStore());
  expect(await loadNotes()).toEqual([longNote, EDITED]);
});

test("a list that is stored inside the root survives the next save", async () => {
  const state = { notes: [{ text: "inline" }, SECOND] };
  await AsyncStorage.setItem(KEY, JSON.stringify({ version: 1, state }));
  await replaceSecondNote(await loadStore());
  expect(await loadNotes()).toEqual([{ text: "inline" }, EDITED]);
});

test("migrated items are rewritten by the next save", async () => {
  const migrate = ({ notes }) => ({ notes: notes.map(({ text }) => ({ text: `${text}!` })) });
  await replaceSecondNote(await loadStore({ version: 2, migrate }));
  expect(await loadNotes({ version: 2 })).toEqual([{ text: "first!" }, EDITED]);
});

test("a missing item is reported as damage, and the backup has the other items", async () => {
  const [firstKey] = await getItemKeys();
  await AsyncStorage.removeItem(firstKey);
  await loadStore();
  expect(onError).toHaveBeenCalledWith("notes", "damaged");
  expect(await AsyncStorage.getItem(`${KEY}.damaged`)).toContain(JSON.stringify(SECOND));
});

test.each([
  ["missing", (key) => AsyncStorage.removeItem(key)],
  ["truncated", (key) => AsyncStorage.setItem(key, '{"te')],
  ["invalid", (key) => AsyncStorage.setItem(key, '{"text":1}')],
])("only the %s item is lost", async (_description, damageItem) => {
  await damageItem((await getItemKeys())[0]);
  expect(await loadNotes()).toEqual([SECOND]);
});

test("the items outlive a lost key list", async () => {
  const [, listKey] = /items:\d+:(.+)/.exec(await AsyncStorage.getItem(KEY));
  await AsyncStorage.removeItem(listKey);
  await appendNote(await loadStore(), EDITED);
  expect(await loadNotes()).toEqual([FIRST, SECOND, EDITED]);
});

test("a damaged large field resets no other field", async () => {
  const definition = {
    schema: z.object({
      first: z.array(z.number()),
      second: z.array(z.number()),
      cursor: z.number(),
    }),
    initial: { first: [], second: [], cursor: 0 },
    listField: undefined,
    largeFields: ["first", "second"],
  };
  await AsyncStorage.clear();
  const store = await loadStore(definition);
  store.setState({ first: [1], second: [2], cursor: 3 });
  await store.saved();
  await AsyncStorage.setItem((await getItemKeys())[0], "[1");
  expect((await loadStore(definition)).getState()).toEqual({ first: [], second: [2], cursor: 3 });
});

test("a lost item is reported at one start only", async () => {
  await AsyncStorage.removeItem((await getItemKeys())[0]);
  await loadStore();
  expect(await loadNotes()).toEqual([SECOND]);
  expect(onError).toHaveBeenCalledTimes(1);
});

test("erase drops the items that were appended to the initial state", async () => {
  await AsyncStorage.clear();
  const store = await loadStore();
  await appendNote(store, FIRST);
  await store.erase();
  expect(store.getState().notes).toEqual([]);
});

test("erase removes every item", async () => {
  await (await loadStore()).erase();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
