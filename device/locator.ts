import { openSettings } from "expo-linking";
import * as Location from "expo-location";
import { Platform } from "react-native";

import { MINUTE_MS } from "@/contract/japanTime";
import type { Locator } from "@/services/location";

const GOOD_ENOUGH = { maxAge: MINUTE_MS, requiredAccuracy: 100 };
/** Android would otherwise raise a dialog of its own each time the tab opens. */
const QUIETLY = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };

export const locator: Locator = {
  async isOn() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    return granted && Location.hasServicesEnabledAsync();
  },

  async askOnce() {
    const { status } = await Location.getForegroundPermissionsAsync();
    if (status === Location.PermissionStatus.UNDETERMINED)
      await Location.requestForegroundPermissionsAsync();
  },

  async turnOn() {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (!granted && canAskAgain) await Location.requestForegroundPermissionsAsync();
    else if (granted && Platform.OS === "android") await Location.enableNetworkProviderAsync();
    else await openSettings();
  },

  async readPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync(GOOD_ENOUGH)) ??
      (await Location.getCurrentPositionAsync(QUIETLY));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
