import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { DAY_MS } from "@/contract/japanTime";
import { listShelters } from "@/contract/shelters";
import type { Api } from "@/services/api/client";
import { createChunkedStorage } from "@/stores/storage/chunkedStorage";

const CHECKED_AT_KEY = "maido.sheltersCheckedAt";
/** Not a persisted store, since those are all parsed before the first screen shows. */
const storage = createChunkedStorage("maido.shelters");

const copySchema = listShelters.reply.extend({ entityTag: z.string().optional() });
export type ShelterCopy = z.infer<typeof copySchema>;

/** Returns null if the phone has no readable copy. */
export async function readShelterCopy(): Promise<ShelterCopy | null> {
  try {
    const text = await storage.readText();
    return text === null ? null : copySchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Reads only a timestamp. One in the future means that the clock was set back. */
export async function isShelterRefreshDue(): Promise<boolean> {
  const ageMs = Date.now() - Number(await AsyncStorage.getItem(CHECKED_AT_KEY));
  return !(ageMs >= 0 && ageMs < DAY_MS);
}

/** Returns `current` itself if the server's list is unchanged. */
export async function fetchShelterCopy(
  api: Api,
  current: ShelterCopy | null,
): Promise<ShelterCopy> {
  const response = await api.revalidate(listShelters, current?.entityTag);
  if (!response && current) return current;
  // Parsing keeps an invalid response from replacing the stored copy.
  return copySchema.parse({ ...response?.reply, entityTag: response?.entityTag });
}

/** Stores `copy` unless it is `previous`, and records the check. An empty list stays due. */
export async function saveShelterCopy(
  copy: ShelterCopy,
  previous: ShelterCopy | null,
): Promise<void> {
  if (copy !== previous) await storage.writeText(JSON.stringify(copy));
  if (copy.items.length > 0) await AsyncStorage.setItem(CHECKED_AT_KEY, String(Date.now()));
}
