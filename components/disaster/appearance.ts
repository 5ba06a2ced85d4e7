import type { Tile } from "@/components/ui/IconTile";
import type { Tone } from "@/constants/palette";
import type { Severity } from "@/content/disaster/alertTerm";
import type { DisasterId } from "@/content/disaster/guides";

export const DISASTER_TILES: Record<DisasterId, Tile> = {
  earthquake: { icon: "earthquake", hue: "brown" },
  tsunami: { icon: "tsunami", hue: "blue" },
  typhoon: { icon: "typhoon", hue: "indigo" },
  flood: { icon: "rain", hue: "teal" },
};

/** No severity is green, which would read as "safe". */
export const SEVERITY_TONES: Record<Severity, Tone> = {
  danger: "danger",
  warning: "warning",
  info: "muted",
};
