import { canOpenURL, openURL } from "expo-linking";
import { Platform } from "react-native";

import type { Dialer } from "@/services/emergency/dialer";

export const dialer: Dialer = {
  async open(dialString) {
    const url = `tel:${dialString}`;
    try {
      // Not guarded by `canOpenURL`, which is false for "tel:" on a working Android 11+ phone.
      return await openURL(url);
    } catch {
      // iOS also rejects when the user cancels its call prompt, which is not a failure to open.
      return Platform.OS === "ios" && canOpenURL(url).catch(() => false);
    }
  },
};
