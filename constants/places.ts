import type { PlaceCategory, PlaceStatus } from "@/contract/places";

import type { IconName } from "./icons";
import type { Hue, Tone } from "./palette";

export const CATEGORY_TILES: Record<PlaceCategory, { icon: IconName; hue: Hue }> = {
  restaurant: { icon: "restaurant", hue: "orange" },
  salon: { icon: "scissors", hue: "pink" },
  hospital: { icon: "hospital", hue: "green" },
  real_estate: { icon: "building", hue: "indigo" },
  other: { icon: "shop", hue: "teal" },
};

export const PUBLIC_PLACE_TILES = {
  consulate: { icon: "consulate", hue: "indigo" },
  immigration: { icon: "document", hue: "indigo" },
  ward_office: { icon: "consulate", hue: "gray" },
  police: { icon: "shield", hue: "blue" },
  after_hours_clinic: { icon: "ambulance", hue: "red" },
  hospital: { icon: "hospital", hue: "red" },
} as const;

export const STATION_TILE = { icon: "train", hue: "blue" } as const;

export const PLACE_STATUS_BADGES: Record<PlaceStatus, { label: string; tone: Tone }> = {
  pending: { label: "확인 중", tone: "warning" },
  verified: { label: "인증됨", tone: "success" },
  rejected: { label: "반려됨", tone: "danger" },
  hidden: { label: "숨겨짐", tone: "danger" },
};
