import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { createChunkedStorage, getBaseKey } from "./chunkedStorage";

/** The line after the root's JSON, if there are items: `items:ITEM_COUNT:LIST_KEY`. */
const LIST_REFERENCE = /^items:(\d+):(.+)$/;

export interface Root {
  text: string;
  itemCount: number;
  /** Holds one line for the key of each item, except those that were appended since. */
  listKey?: string;
}

interface RootStorage {
  readRoot(): Promise<{ root: Root; itemKeys: string[] } | null>;
  writeRoot(root: Root): Promise<void>;
  /** Stores `itemKeys` under a new key, and returns it for the next root's `listKey`. */
  writeKeyList(itemKeys: string[]): Promise<string>;
  removeRoot(): Promise<void>;
}

/** An appended item's key follows from its index, so the list is not written again. */
export function getAppendedItemKey(listKey: string, index: number): string {
  return `${listKey}.${index}`;
}

async function readKeyList(listKey: string, itemCount: number): Promise<string[] | null> {
  const listedKeys = (await createChunkedStorage(listKey).readText())?.split("\n");
  if (!listedKeys) return null;
  return Array.from(
    { length: itemCount },
    (_, index) => listedKeys[index] ?? getAppendedItemKey(listKey, index),
  );
}

/** Finds the items of the document `key` without its key list, in no particular order. */
async function scanItemKeys(key: string): Promise<string[]> {
  const storedKeys = await AsyncStorage.getAllKeys();
  return [...new Set(storedKeys.filter((each) => each.startsWith(`${key}/`)).map(getBaseKey))];
}

/** Stores a document's root under `key`. Its size does not depend on the number of items. */
export function createRootStorage(key: string): RootStorage {
  const storage = createChunkedStorage(key);
  return {
    async readRoot() {
      const [text, ...lines] = (await storage.readText())?.split("\n") ?? [];
      if (text === undefined) return null;
      const [, countText, listKey] = LIST_REFERENCE.exec(lines[0] ?? "") ?? [];
      // Up to version 1.1.0, the lines after the JSON are the item keys.
      const itemKeys = listKey ? await readKeyList(listKey, Number(countText)) : lines;
      if (itemKeys) return { root: { text, itemCount: itemKeys.length, listKey }, itemKeys };
      const scannedKeys = await scanItemKeys(key);
      return { root: { text, itemCount: scannedKeys.length }, itemKeys: scannedKeys };
    },

    writeRoot({ text, itemCount, listKey }) {
      return storage.writeText(listKey ? `${text}\nitems:${itemCount}:${listKey}` : text);
    },

    async writeKeyList(itemKeys) {
      const listKey = `${key}/${randomUUID()}`;
      await createChunkedStorage(listKey).writeText(itemKeys.join("\n"));
      return listKey;
    },

    removeRoot: storage.removeText,
  };
}
