import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { buildDirectionsUrl, encodeWaypoint, type Waypoint } from "@/contract/directions";
import { showToast } from "@/stores/ui/toast";

/** The query parameter that selects each mode in Google Maps and Apple Maps. */
const IOS_MODE_PARAMETERS = {
  default: { google: "", apple: "" },
  transit: { google: "&directionsmode=transit", apple: "&dirflg=r" },
  walking: { google: "&directionsmode=walking", apple: "&dirflg=w" },
};

/** In order of preference. Android needs none, since the web link opens Google Maps there. */
function buildAppLinks(query: string, mode: keyof typeof IOS_MODE_PARAMETERS): string[] {
  if (Platform.OS !== "ios") return [];
  const { google, apple } = IOS_MODE_PARAMETERS[mode];
  return [`comgooglemaps://?${query}${google}`, `maps://?${query}${apple}`];
}

// `canOpenURL` says no to any scheme that the app has not declared, so each link is simply tried.
function openFirst([link, ...others]: string[]): void {
  if (link) openURL(link).catch(() => openFirst(others));
  else showToast("길찾기를 열 수 있는 앱이 없어요");
}

/** Opens directions in a map app or else the browser: by transit from `origin`, if it is given. */
export function openDirections(destination: Waypoint, origin?: Waypoint): void {
  const query = `daddr=${encodeWaypoint(destination)}`;
  const appLinks = origin
    ? buildAppLinks(`${query}&saddr=${encodeWaypoint(origin)}`, "transit")
    : buildAppLinks(query, "default");
  openFirst([...appLinks, buildDirectionsUrl(destination, origin)]);
}

/** Opens directions on foot, whichever mode the map app last used. */
export function openWalkingDirections(destination: Waypoint): void {
  const appLinks = buildAppLinks(`daddr=${encodeWaypoint(destination)}`, "walking");
  openFirst([...appLinks, buildDirectionsUrl(destination, undefined, "walking")]);
}
