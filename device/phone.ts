import type { Device } from "@/services/device";

import { readBuildSettings } from "./buildSettings";
import { createClipPlayer } from "./clipPlayer";
import { locator } from "./locator";
import { NativeTabBar } from "./NativeTabBar";
import { networkMonitor } from "./networkMonitor";
import { photoPicker } from "./photoPicker";
import { secureTokenStore } from "./secureTokenStore";
import { startSentry } from "./sentry";

/** The real device, for the release entry. */
export function createPhone(): Device {
  const { apiUrl, sentryDsn } = readBuildSettings();
  return {
    apiUrl,
    crashReporter: startSentry(sentryDsn),
    TabBar: NativeTabBar,
    tokenStore: secureTokenStore,
    network: networkMonitor,
    clipPlayer: createClipPlayer(),
    locator,
    photoPicker,
  };
}
