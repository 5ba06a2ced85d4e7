import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { createChunkedStorage, getBaseKey } from "./chunkedStorage";

/** The JSON of a document's root and of each of its items. */
export interface StoredDocument {
  rootText: string;
  itemTexts: string[];
}

interface Replacement {
  index: number;
  item: object;
}

interface DocumentStorage {
  /** An item that is missing from storage reads as "", which is invalid JSON. */
  readDocument(): Promise<StoredDocument | null>;
  /** Declares `items` equal to the `itemTexts` just read, so that they are not written again. */
  markItemsStored(items: readonly object[]): void;
  /** Replaces an item of `items` in place. The next write of `items` then visits no other item. */
  replaceItem(items: object[], index: number, item: object): void;
  writeDocument(root: object, items: readonly object[]): Promise<void>;
  removeDocument(): Promise<void>;
}

/**
 * Stores a root object and a list of immutable items. `key` holds the root's JSON followed by one
 * line for the key of each item. A write stores only the new items, under new keys and before the
 * root lists them, so an interrupted write leaves the previous document intact. A change of
 * one item overwrites that item instead, which is also atomic.
 */
export function createDocumentStorage(key: string): DocumentStorage {
  const rootStorage = createChunkedStorage(key);
  const itemKeyPrefix = `${key}/`;
  let storedRootText: string | undefined;
  let itemKeys: string[] = [];
  /** The item that each of `itemKeys` holds, where known. */
  let storedItems: object[] = [];
  /** The caller's array at the last read or write. Only `replacements` have changed it since. */
  let storedList: readonly object[] | undefined;
  let replacements: Replacement[] = [];

  async function readItem(itemKey: string): Promise<string> {
    return (await createChunkedStorage(itemKey).readText()) ?? "";
  }

  async function writeItem(item: object): Promise<string> {
    const itemKey = itemKeyPrefix + randomUUID();
    await createChunkedStorage(itemKey).writeText(JSON.stringify(item));
    return itemKey;
  }

  /** Returns undefined if the change from the stored items to `items` needs a new root to be atomic. */
  function findReplacements(items: readonly object[]): Replacement[] | undefined {
    if (items === storedList) return replacements;
    const changed = items.flatMap((item, index) =>
      item === storedItems[index] ? [] : { index, item },
    );
    return changed.length === 1 && items.length === itemKeys.length ? changed : undefined;
  }

  async function overwriteItem({ index, item }: Replacement): Promise<void> {
    const itemKey = itemKeys[index];
    if (!itemKey) throw new RangeError(`"${key}" has no item at index ${index}.`);
    const itemStorage = createChunkedStorage(itemKey);
    // The read finds the stored generation of chunks, which the write must not reuse.
    await itemStorage.readText();
    await itemStorage.writeText(JSON.stringify(item));
    storedItems[index] = item;
  }

  async function writeRootAndNewItems(rootText: string, items: object[]): Promise<void> {
    const keysByItem = new Map(storedItems.map((item, index) => [item, itemKeys[index]]));
    const nextKeys: string[] = [];
    for (const item of items) nextKeys.push(keysByItem.get(item) ?? (await writeItem(item)));
    await rootStorage.writeText([rootText, ...nextKeys].join("\n"));
    const hasChangedKeys = itemKeys.some((itemKey, index) => itemKey !== nextKeys[index]);
    storedRootText = rootText;
    itemKeys = nextKeys;
    storedItems = items;
    if (hasChangedKeys) await removeStaleItems();
  }

  function markItemsStored(items: readonly object[]): void {
    storedItems = [...items];
    storedList = items;
    replacements = [];
  }

  async function removeStaleItems(): Promise<void> {
    const currentKeys = new Set(itemKeys);
    const staleKeys = (await AsyncStorage.getAllKeys()).filter(
      (storedKey) => storedKey.startsWith(itemKeyPrefix) && !currentKeys.has(getBaseKey(storedKey)),
    );
    if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
  }

  return {
    markItemsStored,

    async readDocument() {
      const text = await rootStorage.readText();
      const [rootText, ...storedKeys] = text?.split("\n") ?? [];
      storedRootText = rootText;
      itemKeys = storedKeys;
      markItemsStored([]);
      if (rootText === undefined) return null;
      return { rootText, itemTexts: await Promise.all(itemKeys.map(readItem)) };
    },

    replaceItem(items, index, item) {
      items[index] = item;
      replacements.push({ index, item });
    },

    async writeDocument(root, items) {
      const rootText = JSON.stringify(root);
      const overwrites = rootText === storedRootText && findReplacements(items);
      replacements = [];
      // If this write fails, the next one compares every item.
      storedList = undefined;
      if (overwrites) for (const replacement of overwrites) await overwriteItem(replacement);
      else await writeRootAndNewItems(rootText, [...items]);
      storedList = items;
    },

    async removeDocument() {
      await rootStorage.removeText();
      storedRootText = undefined;
      itemKeys = [];
      markItemsStored([]);
      await removeStaleItems();
    },
  };
}
