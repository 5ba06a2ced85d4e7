/** Every text colour keeps a contrast of 4.5 on the page, a card, a fill and its own soft ground. */
const light = {
  page: "#F2F2F7",
  card: "#FFFFFF",
  /** The ground of inputs and placeholders, on a page or a card. */
  fill: "rgba(118, 118, 128, 0.14)",
  separator: "rgba(60, 60, 67, 0.22)",
  scrim: "rgba(0, 0, 0, 0.4)",
  text: "#000000",
  muted: "#636368",
  tint: "#0066DD",
  tintSoft: "#E5EFFC",
  danger: "#D70015",
  dangerSoft: "#FDECEC",
  success: "#1B7A32",
  successSoft: "#E1F5E6",
  warning: "#9A5200",
  warningSoft: "#FFF2DE",
  /** The ground of filled controls, and what is drawn on them and on tiles. */
  solid: "#0066DD",
  onSolid: "#FFFFFF",
  toast: "#2C2C2E",
};

export type Palette = typeof light;
export type Ink = keyof Palette;

const dark: Palette = {
  ...light,
  page: "#000000",
  card: "#1C1C1E",
  fill: "rgba(118, 118, 128, 0.26)",
  separator: "rgba(110, 110, 116, 0.5)",
  scrim: "rgba(0, 0, 0, 0.6)",
  text: "#FFFFFF",
  muted: "#A1A1A8",
  tint: "#4DA3FF",
  tintSoft: "#112A47",
  danger: "#FF6961",
  dangerSoft: "#3D1715",
  success: "#4CD471",
  successSoft: "#12301B",
  warning: "#FFB340",
  warningSoft: "#38260A",
  toast: "#3A3A3C",
};

export const PALETTES = { light, dark };

/** Android's touch feedback, visible in both palettes. */
export const RIPPLE_COLOR = "rgba(118, 118, 128, 0.3)";

/** The colours that have a soft ground, for badges and banners. */
export type Tone = "tint" | "danger" | "success" | "warning" | "muted";

export function softInk(tone: Tone): Ink {
  return tone === "muted" ? "fill" : `${tone}Soft`;
}

/** System colours, for icon tiles only: most are too pale to carry text. */
export const HUES = {
  red: "#FF3B30",
  orange: "#FF9500",
  green: "#34A853",
  teal: "#30B0C7",
  blue: "#007AFF",
  indigo: "#5856D6",
  purple: "#AF52DE",
  pink: "#FF2D55",
  brown: "#A2845E",
  gray: "#8E8E93",
};
export type Hue = keyof typeof HUES;

/** Backgrounds of the emergency buttons. Each keeps a contrast of 4.5 with white text. */
export const EMERGENCY_COLORS = { red: "#D70015", blue: "#0058C4", indigo: "#3634A3" };
