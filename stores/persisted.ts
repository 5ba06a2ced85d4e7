import { z } from "zod";
import { create, type StoreApi, type UseBoundStore } from "zustand";

import { createChunkedStorage } from "./chunkedStorage";

export type StoreFault = "unreadable" | "damaged" | "unwritable";
export type FaultListener = (storeName: string, fault: StoreFault) => void;

interface StoreDefinition<State> {
  name: string;
  /** "account" data leaves the phone with its member; "device" data stays. */
  scope: "account" | "device";
  /** Raise it when `schema` can't read what the last release wrote, and add a `migrate` step. */
  version: number;
  schema: z.ZodType<State>;
  initial: NoInfer<State>;
  migrate?: (stored: unknown, fromVersion: number) => unknown;
}

export interface Persistence {
  storageKey: string;
  scope: "account" | "device";
  /** Reads the stored state. Nothing is written before this has succeeded. */
  load(onFault: FaultListener): Promise<void>;
  /** Resolves once every change so far has been written. */
  saved(): Promise<void>;
  erase(): Promise<void>;
}

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & Persistence;

const envelope = z.object({ version: z.number(), state: z.unknown() });

/** A zustand store kept in AsyncStorage under a key of its own. List it in `registry.ts`. */
export function createPersistedStore<State extends object>(
  definition: StoreDefinition<State>,
): PersistedStore<State> {
  const { name, scope, version, schema, initial, migrate } = definition;
  const storageKey = `maido.${name}`;
  const storage = createChunkedStorage(storageKey);
  const damagedBackup = createChunkedStorage(`${storageKey}.damaged`);
  const store = create<State>(() => initial);
  let stopSaving: (() => void) | undefined;
  let writes = Promise.resolve();

  function decode(text: string): State | null {
    try {
      const stored = envelope.parse(JSON.parse(text));
      const isCurrent = stored.version === version;
      return schema.parse(isCurrent ? stored.state : migrate?.(stored.state, stored.version));
    } catch {
      return null;
    }
  }

  function save(state: State, onFault: FaultListener): void {
    writes = writes
      .then(async () => {
        // Of a burst of changes, only the last is worth writing.
        if (state !== store.getState()) return;
        await storage.writeText(JSON.stringify({ version, state }));
      })
      .catch(() => onFault(name, "unwritable"));
  }

  async function load(onFault: FaultListener): Promise<void> {
    stopSaving?.();
    await writes;
    try {
      const text = await storage.readText();
      const state = text === null ? initial : decode(text);
      store.setState(state ?? initial, true);
      if (!state && text !== null) {
        await damagedBackup.writeText(text);
        await storage.removeText();
        onFault(name, "damaged");
      }
      stopSaving = store.subscribe((changed) => save(changed, onFault));
    } catch {
      // The data may read well at the next start, so it is left untouched until then.
      onFault(name, "unreadable");
    }
  }

  async function erase(): Promise<void> {
    store.setState(initial, true);
    await writes;
    await Promise.all([storage.removeText(), damagedBackup.removeText()]);
  }

  return Object.assign(store, { storageKey, scope, load, erase, saved: () => writes });
}
