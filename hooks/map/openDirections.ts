import { openURL } from "expo-linking";
import { Platform } from "react-native";

import type { Point } from "@/contract/geography";
import { showToast } from "@/stores/ui/toast";

/** In order of preference. The last opens Google Maps where it is installed, else the browser. */
function buildDirectionLinks(destination: Point | string): string[] {
  const parts =
    typeof destination === "string"
      ? [encodeURIComponent(destination)]
      : [destination.lat, destination.lng];
  const iosApps = [`comgooglemaps://?daddr=${parts.join()}`, `maps://?daddr=${parts.join()}`];
  const universal = `https://www.google.com/maps/dir/?api=1&destination=${parts.join("%2C")}`;
  return Platform.OS === "ios" ? [...iosApps, universal] : [universal];
}

// `canOpenURL` says no to any scheme that the app has not declared, so each link is simply tried.
function openFirst([link, ...others]: string[]): void {
  if (link) openURL(link).catch(() => openFirst(others));
  else showToast("길찾기를 열 수 있는 앱이 없어요");
}

/** Opens directions to a point or an address in a map app or, if none is installed, in the browser. */
export function openDirections(destination: Point | string): void {
  openFirst(buildDirectionLinks(destination));
}
