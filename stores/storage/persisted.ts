import { z } from "zod";
import { create, type StoreApi, type UseBoundStore } from "zustand";

import { createChunkedStorage } from "./chunkedStorage";
import { createDocumentStorage, type ItemChange, type StoredDocument } from "./documentStorage";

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
  /** Applied when a damaged item is dropped, for example to pull it again. */
  resetOnItemLoss?: Partial<NoInfer<State>>;
  /** Large objects, in a store without a `listField`. Each is stored like one of its items. */
  largeFields?: (keyof NoInfer<State>)[];
  /** A field that is not stored, because `schema` computes it from the others. */
  derivedField?: keyof NoInfer<State>;
}

export interface Persistence {
  storageKey: string;
  scope: "account" | "device";
  /** Reads the stored state. Nothing is written before this has succeeded. */
  load(onError: StoreErrorListener): Promise<void>;
  /** Resolves once every change so far has been written. Rejects if the write fails. */
  saved(): Promise<void>;
  erase(): Promise<void>;
}

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> &
  Persistence & {
    /**
     * Replaces or appends items of `listField`, and saves each in constant time. The array keeps its
     * identity, so the subscribers of a store that uses this select items, or the whole state.
     */
    setItems(changes: ItemChange[]): void;
  };

interface DecodedState<State> {
  state: State;
  isDamaged: boolean;
}

const envelopeSchema = z.object({ version: z.number(), state: z.looseObject({}) });

/** A zustand store kept in AsyncStorage under a key of its own. List it in `registry.ts`. */
export function createPersistedStore<State extends object>(
  definition: StoreDefinition<State>,
): PersistedStore<State> {
  const { name, scope, version, schema, initial, migrate } = definition;
  const { listField, resetOnItemLoss, largeFields = [], derivedField } = definition;
  const storageKey = `maido.${name}`;
  const storage = createDocumentStorage(storageKey);
  const damagedBackup = createChunkedStorage(`${storageKey}.damaged`);
  const store = create<State>(createInitialState);
  let unsubscribe: (() => void) | undefined;
  let writeQueue = Promise.resolve();
  let isDirty = false;

  function getItems(state: State): object[] {
    if (listField) return state[listField] as object[];
    return largeFields.map((field) => state[field] as object);
  }

  function copyWithItems<Value extends object>(state: Value, items: unknown[]): Value {
    if (listField) return { ...state, [listField]: items };
    const fields = largeFields.map((field, index) => [field, items[index]]);
    return { ...state, ...Object.fromEntries(fields) };
  }

  /** Copies the list, since `setItems` changes it in place. */
  function createInitialState(): State {
    return copyWithItems(initial, [...getItems(initial)]);
  }

  function parseDocument({
    rootText,
    itemTexts,
  }: StoredDocument): { state: State; isMigrated: boolean } | null {
    try {
      const root = envelopeSchema.parse(JSON.parse(rootText));
      const items = itemTexts.map((itemText) => JSON.parse(itemText));
      const storedState = items.length > 0 ? copyWithItems(root.state, items) : root.state;
      const isMigrated = root.version !== version;
      const state = schema.parse(isMigrated ? migrate?.(storedState, root.version) : storedState);
      return { state, isMigrated };
    } catch {
      return null;
    }
  }

  /** Drops a missing or invalid item of a list, and gives such a large field its initial value. */
  function repairItemTexts({ rootText, itemTexts }: StoredDocument): string[] {
    const isValid = (texts: string[]): boolean => !!parseDocument({ rootText, itemTexts: texts });
    if (listField) return itemTexts.filter((text) => isValid([text]));
    let repairedTexts = getItems(initial).map((item) => JSON.stringify(item));
    for (const [index, text] of itemTexts.entries()) {
      const candidateTexts = [...repairedTexts];
      candidateTexts[index] = text;
      if (isValid(candidateTexts)) repairedTexts = candidateTexts;
    }
    return repairedTexts;
  }

  /** Resets the whole state only if its root is invalid. */
  function decodeState({ rootText, itemTexts }: StoredDocument): DecodedState<State> {
    const whole = parseDocument({ rootText, itemTexts });
    if (whole) {
      if (!whole.isMigrated) storage.markItemsStored(getItems(whole.state));
      return { state: whole.state, isDamaged: false };
    }
    const validTexts = repairItemTexts({ rootText, itemTexts });
    const partial = parseDocument({ rootText, itemTexts: validTexts });
    const state = partial ? { ...partial.state, ...resetOnItemLoss } : createInitialState();
    return { state, isDamaged: true };
  }

  function writeState(state: State): Promise<void> {
    const storedState = derivedField ? { ...state, [derivedField]: undefined } : state;
    const root = { version, state: copyWithItems(storedState, []) };
    return storage.writeDocument(root, getItems(state));
  }

  async function writeIfDirty(): Promise<void> {
    if (!isDirty) return;
    const state = store.getState();
    await writeState(state);
    isDirty = state !== store.getState();
  }

  function enqueueWrite(): Promise<void> {
    const write = writeQueue.then(writeIfDirty);
    writeQueue = write.catch(() => undefined);
    return write;
  }

  async function load(onError: StoreErrorListener): Promise<void> {
    unsubscribe?.();
    await writeQueue;
    isDirty = false;
    try {
      const stored = await storage.readDocument();
      const decoded = stored && decodeState(stored);
      store.setState(decoded?.state ?? createInitialState(), true);
      if (stored && decoded?.isDamaged) {
        await damagedBackup.writeText([stored.rootText, ...stored.itemTexts].join("\n"));
        await writeState(decoded.state);
        onError(name, "damaged");
      }
      unsubscribe = store.subscribe(() => {
        isDirty = true;
        enqueueWrite().catch(() => onError(name, "unwritable"));
      });
    } catch {
      // The read may succeed at the next start, so nothing is written until then.
      onError(name, "unreadable");
    }
  }

  async function erase(): Promise<void> {
    store.setState(createInitialState(), true);
    await writeQueue;
    await Promise.all([storage.removeDocument(), damagedBackup.removeText()]);
  }

  function setItems(changes: ItemChange[]): void {
    if (changes.length === 0) return;
    for (const change of changes) storage.setItem(getItems(store.getState()), change);
    store.setState((state) => ({ ...state }));
  }

  return Object.assign(store, { storageKey, scope, load, erase, setItems, saved: enqueueWrite });
}
