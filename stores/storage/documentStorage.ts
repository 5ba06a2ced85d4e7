import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { createChunkedStorage, getBaseKey } from "./chunkedStorage";

/** The JSON of a document's root and of each of its items. */
export interface StoredDocument {
  rootText: string;
  itemTexts: string[];
}

interface DocumentStorage {
  /** An item that is missing from storage reads as "", which is invalid JSON. */
  readDocument(): Promise<StoredDocument | null>;
  /** Declares `items` equal to the `itemTexts` just read, so that they are not written again. */
  markItemsStored(items: readonly object[]): void;
  writeDocument(root: object, items: readonly object[]): Promise<void>;
  removeDocument(): Promise<void>;
}

/**
 * Stores a root object and a list of immutable items. `key` holds the root's JSON followed by one
 * line for the key of each item. A write stores only the new items, under new keys and before the
 * root lists them, so an interrupted write leaves the previous document intact. When one item is
 * the only change, it is overwritten instead, which is also atomic and independent of the item count.
 */
export function createDocumentStorage(key: string): DocumentStorage {
  const rootStorage = createChunkedStorage(key);
  const itemKeyPrefix = `${key}/`;
  let storedRootText: string | undefined;
  let itemKeys: string[] = [];
  let keysByItem = new Map<object, string | undefined>();

  async function readItem(itemKey: string): Promise<string> {
    return (await createChunkedStorage(itemKey).readText()) ?? "";
  }

  async function writeItem(item: object): Promise<string> {
    const itemKey = itemKeyPrefix + randomUUID();
    await createChunkedStorage(itemKey).writeText(JSON.stringify(item));
    return itemKey;
  }

  /** Returns false, and writes nothing, unless `items` differ from the stored ones at exactly one index. */
  async function overwriteSingleItem(items: readonly object[]): Promise<boolean> {
    const [item, ...otherItems] = items.filter(
      (candidate, index) => keysByItem.get(candidate) !== itemKeys[index],
    );
    const itemKey = item && itemKeys[items.indexOf(item)];
    if (!itemKey || otherItems.length > 0 || items.length !== itemKeys.length) return false;
    const itemStorage = createChunkedStorage(itemKey);
    // The read finds the stored generation of chunks, which the write must not reuse.
    await itemStorage.readText();
    await itemStorage.writeText(JSON.stringify(item));
    markItemsStored(items);
    return true;
  }

  function markItemsStored(items: readonly object[]): void {
    keysByItem = new Map(items.map((item, index) => [item, itemKeys[index]]));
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
      keysByItem.clear();
      if (rootText === undefined) return null;
      return { rootText, itemTexts: await Promise.all(itemKeys.map(readItem)) };
    },

    async writeDocument(root, items) {
      const rootText = JSON.stringify(root);
      if (rootText === storedRootText && (await overwriteSingleItem(items))) return;
      const nextKeys: string[] = [];
      for (const item of items) nextKeys.push(keysByItem.get(item) ?? (await writeItem(item)));
      await rootStorage.writeText([rootText, ...nextKeys].join("\n"));
      const hadItems = itemKeys.length > 0;
      storedRootText = rootText;
      itemKeys = nextKeys;
      markItemsStored(items);
      if (hadItems) await removeStaleItems();
    },

    async removeDocument() {
      await rootStorage.removeText();
      itemKeys = [];
      keysByItem.clear();
      await removeStaleItems();
    },
  };
}
