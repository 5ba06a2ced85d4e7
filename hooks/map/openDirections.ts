import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { buildDirectionsUrl, encodeWaypoint, type Waypoint } from "@/contract/directions";
import { showToast } from "@/stores/ui/toast";

/** In order of preference. The last opens Google Maps where it is installed, else the browser. */
function directionLinks(destination: Waypoint, origin?: Waypoint): string[] {
  const universal = buildDirectionsUrl(destination, origin);
  if (Platform.OS !== "ios") return [universal];
  const query = `daddr=${encodeWaypoint(destination)}`;
  if (!origin) return [`comgooglemaps://?${query}`, `maps://?${query}`, universal];
  const routeQuery = `${query}&saddr=${encodeWaypoint(origin)}`;
  return [
    `comgooglemaps://?${routeQuery}&directionsmode=transit`,
    `maps://?${routeQuery}&dirflg=r`,
    universal,
  ];
}

// `canOpenURL` says no to any scheme that the app has not declared, so each link is simply tried.
function openFirst([link, ...others]: string[]): void {
  if (link) openURL(link).catch(() => openFirst(others));
  else showToast("길찾기를 열 수 있는 앱이 없어요");
}

/** Opens directions in a map app or else the browser: by transit from `origin`, if it is given. */
export function openDirections(destination: Waypoint, origin?: Waypoint): void {
  openFirst(directionLinks(destination, origin));
}
