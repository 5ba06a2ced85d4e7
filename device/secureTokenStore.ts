import * as SecureStore from "expo-secure-store";

import type { TokenSlot, TokenStore } from "@/services/device";

/** Readable when iOS starts the app ahead of time on a locked phone, and kept out of backups. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function keyFor(slot: TokenSlot): string {
  return `maido.token.${slot}`;
}

export const secureTokenStore: TokenStore = {
  read: (slot) => SecureStore.getItemAsync(keyFor(slot), OPTIONS),
  write: (slot, value) =>
    value === null
      ? SecureStore.deleteItemAsync(keyFor(slot), OPTIONS)
      : SecureStore.setItemAsync(keyFor(slot), value, OPTIONS),
};
