import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { createChunkedStorage, getBaseKey } from "./chunkedStorage";
import { createRootStorage, getAppendedItemKey, type Root } from "./rootStorage";

/** The JSON of a document's root and of each of its items. */
export interface StoredDocument {
  rootText: string;
  itemTexts: string[];
}

export interface ItemChange {
  /** The list's length appends `item`. */
  index: number;
  item: object;
}

interface DocumentStorage {
  /** An item that is missing from storage reads as "", which is invalid JSON. */
  readDocument(): Promise<StoredDocument | null>;
  /** Declares `items` equal to the `itemTexts` just read, so that they are not written again. */
  markItemsStored(items: readonly object[]): void;
  /** Changes `items` in place. The next write of `items` then visits no other item. */
  setItem(items: object[], change: ItemChange): void;
  writeDocument(root: object, items: readonly object[]): Promise<void>;
  removeDocument(): Promise<void>;
}

async function readItem(itemKey: string): Promise<string> {
  return (await createChunkedStorage(itemKey).readText()) ?? "";
}

/**
 * Stores a root object and a list of immutable items, each under its own key. Changes by `setItem`
 * are written one by one, each atomically. Any other change is written atomically as a whole.
 */
export function createDocumentStorage(key: string): DocumentStorage {
  const rootStorage = createRootStorage(key);
  const itemKeyPrefix = `${key}/`;
  let storedRoot: Root | undefined;
  let itemKeys: string[] = [];
  /** The item that each of `itemKeys` holds, where known. */
  let storedItems: object[] = [];
  /** The caller's array at the last read or write. Only `unsavedChanges` have changed it since. */
  let storedList: readonly object[] | undefined;
  let unsavedChanges: ItemChange[] = [];

  async function writeRoot(root: Root): Promise<void> {
    await rootStorage.writeRoot(root);
    storedRoot = root;
  }

  async function writeNewItem(
    item: object,
    itemKey = itemKeyPrefix + randomUUID(),
  ): Promise<string> {
    await createChunkedStorage(itemKey).writeText(JSON.stringify(item));
    return itemKey;
  }

  async function overwriteItem({ index, item }: ItemChange): Promise<void> {
    const itemKey = itemKeys[index];
    if (!itemKey) throw new RangeError(`"${key}" has no item at index ${index}.`);
    const itemStorage = createChunkedStorage(itemKey);
    // The read finds the stored generation of chunks, which the write must not reuse.
    await itemStorage.readText();
    await itemStorage.writeText(JSON.stringify(item));
    storedItems[index] = item;
  }

  async function appendItems(root: Required<Root>, newItems: object[]): Promise<void> {
    const { listKey, itemCount } = root;
    const newKeys: string[] = [];
    for (const [offset, item] of newItems.entries())
      newKeys.push(await writeNewItem(item, getAppendedItemKey(listKey, itemCount + offset)));
    await writeRoot({ ...root, itemCount: itemCount + newItems.length });
    itemKeys.push(...newKeys);
    storedItems.push(...newItems);
  }

  /**
   * New items come first, since they may hold data that has left another item. `rootText` comes
   * last, so that an interrupted write leaves no cursor ahead of the items.
   */
  async function writeChanges(
    root: Required<Root>,
    rootText: string,
    items: readonly object[],
    changes: ItemChange[],
  ): Promise<void> {
    const itemCount = items.length;
    if (itemCount > root.itemCount) await appendItems(root, items.slice(root.itemCount));
    for (const change of changes) if (change.index < root.itemCount) await overwriteItem(change);
    if (rootText !== root.text) await writeRoot({ ...root, text: rootText, itemCount });
  }

  /** Writes new items under new keys before the root, so an interruption leaves the previous document. */
  async function writeSnapshot(rootText: string, items: object[]): Promise<void> {
    const keysByItem = new Map(storedItems.map((item, index) => [item, itemKeys[index]]));
    const nextKeys: string[] = [];
    for (const item of items) nextKeys.push(keysByItem.get(item) ?? (await writeNewItem(item)));
    const listKey = items.length > 0 ? await rootStorage.writeKeyList(nextKeys) : undefined;
    await writeRoot({ text: rootText, itemCount: items.length, listKey });
    const hadItems = itemKeys.length > 0;
    itemKeys = nextKeys;
    storedItems = items;
    if (hadItems) await removeStaleKeys();
  }

  /** Returns undefined if `items` differ from the stored ones by more than `setItem` changes. */
  function findChanges(items: readonly object[]): ItemChange[] | undefined {
    if (items === storedList) return unsavedChanges;
    const isUnchanged =
      items.length === itemKeys.length && items.every((item, index) => item === storedItems[index]);
    return isUnchanged ? [] : undefined;
  }

  function markItemsStored(items: readonly object[]): void {
    storedItems = [...items];
    storedList = items;
    unsavedChanges = [];
  }

  async function removeStaleKeys(): Promise<void> {
    const currentKeys = new Set([storedRoot?.listKey, ...itemKeys]);
    const staleKeys = (await AsyncStorage.getAllKeys()).filter(
      (storedKey) => storedKey.startsWith(itemKeyPrefix) && !currentKeys.has(getBaseKey(storedKey)),
    );
    if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
  }

  return {
    markItemsStored,

    async readDocument() {
      const stored = await rootStorage.readRoot();
      storedRoot = stored?.root;
      itemKeys = stored?.itemKeys ?? [];
      markItemsStored([]);
      if (!stored) return null;
      return { rootText: stored.root.text, itemTexts: await Promise.all(itemKeys.map(readItem)) };
    },

    setItem(items, change) {
      items[change.index] = change.item;
      // Only consecutive changes are combined, so that items are written in the order of change.
      if (unsavedChanges.at(-1)?.index === change.index) unsavedChanges.pop();
      unsavedChanges.push(change);
    },

    async writeDocument(root, items) {
      const rootText = JSON.stringify(root);
      const changes = findChanges(items);
      const listKey = storedRoot?.listKey;
      unsavedChanges = [];
      // If this write fails, the next one is a snapshot.
      storedList = undefined;
      if (changes && storedRoot && listKey)
        await writeChanges({ ...storedRoot, listKey }, rootText, items, changes);
      else await writeSnapshot(rootText, [...items]);
      storedList = items;
    },

    async removeDocument() {
      await rootStorage.removeRoot();
      storedRoot = undefined;
      itemKeys = [];
      markItemsStored([]);
      await removeStaleKeys();
    },
  };
}
