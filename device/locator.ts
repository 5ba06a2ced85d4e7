import { onlineManager } from "@tanstack/react-query";
import { openSettings } from "expo-linking";
import * as Location from "expo-location";
import { Platform } from "react-native";

import { MINUTE_MS } from "@/contract/japanTime";
import type { Locator } from "@/services/map/location";

const CACHED_POSITION_OPTIONS = { maxAge: MINUTE_MS, requiredAccuracy: 100 };

function getCurrentPositionOptions(): Location.LocationOptions {
  return {
    // Android's balanced mode relies on the network instead of GPS.
    accuracy: onlineManager.isOnline() ? Location.Accuracy.Balanced : Location.Accuracy.High,
    // Android would otherwise raise a dialog of its own each time the tab opens.
    mayShowUserSettingsDialog: false,
  };
}

export const locator: Locator = {
  async isEnabled() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    return granted && Location.hasServicesEnabledAsync();
  },

  async requestPermissionOnce() {
    const { status } = await Location.getForegroundPermissionsAsync();
    if (status === Location.PermissionStatus.UNDETERMINED)
      await Location.requestForegroundPermissionsAsync();
  },

  async requestAccess() {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (!granted && canAskAgain) await Location.requestForegroundPermissionsAsync();
    else if (granted && Platform.OS === "android") await Location.enableNetworkProviderAsync();
    else await openSettings();
  },

  async readPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync(CACHED_POSITION_OPTIONS)) ??
      (await Location.getCurrentPositionAsync(getCurrentPositionOptions()));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
