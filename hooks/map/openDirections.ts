import { openURL } from "expo-linking";
import { Platform } from "react-native";

import type { Point } from "@/contract/geography";
import { showToast } from "@/stores/ui/toast";

/** In order of preference. The last opens Google Maps where it is installed, else the browser. */
function directionLinks({ lat, lng }: Point): string[] {
  const iosApps = [`comgooglemaps://?daddr=${lat},${lng}`, `maps://?daddr=${lat},${lng}`];
  const universal = `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`;
  return Platform.OS === "ios" ? [...iosApps, universal] : [universal];
}

// `canOpenURL` says no to any scheme that the app has not declared, so each link is simply tried.
function openFirst([link, ...others]: string[]): void {
  if (link) openURL(link).catch(() => openFirst(others));
  else showToast("길찾기를 열 수 있는 앱이 없어요");
}

/** Opens directions to `destination` in a map app or, if none is installed, in the browser. */
export function openDirections(destination: Point): void {
  openFirst(directionLinks(destination));
}
