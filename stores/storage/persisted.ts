import { z } from "zod";
import { create, type StoreApi, type UseBoundStore } from "zustand";

import { createChunkedStorage } from "./chunkedStorage";
import { createDocumentStorage, type StoredDocument } from "./documentStorage";

export type StoreErrorCode = "unreadable" | "damaged" | "unwritable";
export type StoreErrorListener = (storeName: string, errorCode: StoreErrorCode) => void;

interface StoreDefinition<State> {
  name: string;
  /** "account" data leaves the phone with its member; "device" data stays. */
  scope: "account" | "device";
  /** Raise it when `schema` can't read what the last release wrote, and add a `migrate` step. */
  version: number;
  schema: z.ZodType<State>;
  initial: NoInfer<State>;
  migrate?: (stored: unknown, fromVersion: number) => unknown;
  /** A long array of objects. Each is stored under its own key, so a save writes only changed ones. */
  listField?: keyof NoInfer<State>;
}

export interface Persistence {
  storageKey: string;
  scope: "account" | "device";
  /** Reads the stored state. Nothing is written before this has succeeded. */
  load(onError: StoreErrorListener): Promise<void>;
  /** Resolves once every change so far has been written. */
  saved(): Promise<void>;
  erase(): Promise<void>;
}

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & Persistence;

const envelopeSchema = z.object({ version: z.number(), state: z.looseObject({}) });

/** A zustand store kept in AsyncStorage under a key of its own. List it in `registry.ts`. */
export function createPersistedStore<State extends object>(
  definition: StoreDefinition<State>,
): PersistedStore<State> {
  const { name, scope, version, schema, initial, migrate, listField } = definition;
  const storageKey = `maido.${name}`;
  const storage = createDocumentStorage(storageKey);
  const damagedBackup = createChunkedStorage(`${storageKey}.damaged`);
  const store = create<State>(() => initial);
  let unsubscribe: (() => void) | undefined;
  let writeQueue = Promise.resolve();

  function getItems(state: State): object[] {
    return listField ? (state[listField] as object[]) : [];
  }

  function replaceItems(state: object, items: unknown[]): object {
    return listField ? { ...state, [listField]: items } : state;
  }

  function decodeState({ rootText, itemTexts }: StoredDocument): State | null {
    try {
      const root = envelopeSchema.parse(JSON.parse(rootText));
      const items = itemTexts.map((itemText) => JSON.parse(itemText));
      const storedState = items.length > 0 ? replaceItems(root.state, items) : root.state;
      if (root.version !== version) return schema.parse(migrate?.(storedState, root.version));
      const state = schema.parse(storedState);
      storage.markItemsStored(getItems(state));
      return state;
    } catch {
      return null;
    }
  }

  function saveState(state: State, onError: StoreErrorListener): void {
    writeQueue = writeQueue
      .then(async () => {
        // Skips a `state` that a later change has superseded.
        if (state !== store.getState()) return;
        await storage.writeDocument({ version, state: replaceItems(state, []) }, getItems(state));
      })
      .catch(() => onError(name, "unwritable"));
  }

  async function load(onError: StoreErrorListener): Promise<void> {
    unsubscribe?.();
    await writeQueue;
    try {
      const stored = await storage.readDocument();
      const state = stored ? decodeState(stored) : initial;
      store.setState(state ?? initial, true);
      if (!state && stored) {
        await damagedBackup.writeText([stored.rootText, ...stored.itemTexts].join("\n"));
        await storage.removeDocument();
        onError(name, "damaged");
      }
      unsubscribe = store.subscribe((changed) => saveState(changed, onError));
    } catch {
      // The read may succeed at the next start, so nothing is written until then.
      onError(name, "unreadable");
    }
  }

  async function erase(): Promise<void> {
    store.setState(initial, true);
    await writeQueue;
    await Promise.all([storage.removeDocument(), damagedBackup.removeText()]);
  }

  return Object.assign(store, { storageKey, scope, load, erase, saved: () => writeQueue });
}
