import Constants from "expo-constants";
import { Platform } from "react-native";

import type { Device } from "@/services/device";

import { readBuildSettings } from "./buildSettings";
import { createClipPlayer } from "./clipPlayer";
import { nativeControls } from "./controls/nativeControls";
import { dialer } from "./dialer";
import { getEmbeddedClip } from "./embeddedClips";
import { locator } from "./locator";
import { NativeMap } from "./map/NativeMap";
import { installMessageEvent } from "./messageEvent";
import { createNativePush } from "./nativePush";
import { NativeTabBar } from "./NativeTabBar";
import { networkMonitor } from "./networkMonitor";
import { photoPicker } from "./photoPicker";
import { reminderScheduler } from "./reminderScheduler";
import { secureTokenStore } from "./secureTokenStore";
import { startSentry } from "./sentry";

/** The real device, for the release entry. */
export function createPhone(): Device {
  const { apiUrl, sentryDsn, hasAndroidMapsKey } = readBuildSettings();
  installMessageEvent();
  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version,
    crashReporter: startSentry(sentryDsn),
    TabBar: NativeTabBar,
    controls: nativeControls,
    // Google's map ends the app when it is mounted without a key.
    Map: Platform.OS === "android" && !hasAndroidMapsKey ? null : NativeMap,
    tokenStore: secureTokenStore,
    network: networkMonitor,
    clipPlayer: createClipPlayer(getEmbeddedClip),
    dialer,
    locator,
    photoPicker,
    reminderScheduler,
    push: createNativePush(),
  };
}
