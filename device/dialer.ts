import { openURL } from "expo-linking";

import type { Dialer } from "@/services/dialer";

// `canOpenURL` is not consulted: on Android 11+ it returns false for "tel:" on a working phone.
export const dialer: Dialer = {
  open: (dialString) => openURL(`tel:${dialString}`).catch(() => false),
};
