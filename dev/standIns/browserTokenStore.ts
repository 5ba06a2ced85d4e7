import type { TokenStore } from "@/services/device";

export const browserTokenStore: TokenStore = {
  read: async (slot) => localStorage.getItem(`token.${slot}`),
  async write(slot, value) {
    if (value === null) localStorage.removeItem(`token.${slot}`);
    else localStorage.setItem(`token.${slot}`, value);
  },
};
