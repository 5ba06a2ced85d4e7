import "@expo/metro-runtime";

import { MaterialIcons_400Regular } from "@expo-google-fonts/material-icons/400Regular";
import { registerRootComponent } from "expo";
import { FontDisplay, loadAsync } from "expo-font";

import { MATERIAL_FONT_FAMILY } from "@/components/ui/Icon";
import { createClipPlayer } from "@/device/clipPlayer";
import { locator } from "@/device/locator";
import { networkMonitor } from "@/device/networkMonitor";
import packageJson from "@/package.json";
import { Root } from "@/Root";
import type { Device } from "@/services/device";

import { ignoreMediaRejections } from "./mediaRejections";
import { getBrowserClip } from "./standIns/browserClips";
import { browserDialer } from "./standIns/browserDialer";
import { browserPhotoPicker } from "./standIns/browserPhotoPicker";
import { createBrowserPush } from "./standIns/browserPush";
import { browserReminders } from "./standIns/browserReminders";
import { BrowserTabBar } from "./standIns/BrowserTabBar";
import { browserTokenStore } from "./standIns/browserTokenStore";
import { browserControls } from "./standIns/controls/browserControls";
import { BrowserMap } from "./standIns/map/BrowserMap";

// `npm run dev` names its API. An exported preview is served beside one, under /api.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `${window.location.origin}/api`;

const browser: Device = {
  apiUrl,
  appVersion: packageJson.version,
  crashReporter: { report: console.error },
  TabBar: BrowserTabBar,
  controls: browserControls,
  Map: BrowserMap,
  tokenStore: browserTokenStore,
  network: networkMonitor,
  clipPlayer: createClipPlayer(getBrowserClip),
  dialer: browserDialer,
  locator,
  photoPicker: browserPhotoPicker,
  reminderScheduler: browserReminders,
  push: createBrowserPush(apiUrl),
};

// app.config.ts embeds this font in the Android app.
loadAsync({
  [MATERIAL_FONT_FAMILY]: { uri: MaterialIcons_400Regular, display: FontDisplay.BLOCK },
}).catch(console.warn);
ignoreMediaRejections();
registerRootComponent(() => <Root device={browser} />);
