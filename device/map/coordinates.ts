import type { LatLng, Region } from "react-native-maps";

import type { Box, Point } from "@/contract/geography";
import { addMargin } from "@/services/map/mapLayout";

export interface CoordinateEvent {
  nativeEvent: { coordinate: LatLng };
}

export function coordinateOf({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

export function pointOf({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: longitude };
}

export function getPaddedRegion(focus: Box): Region {
  const { west, south, east, north } = addMargin(focus);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function boxOf({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Box {
  return {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}
