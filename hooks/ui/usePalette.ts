import { useTheme } from "expo-router";

import { type Palette, PALETTES } from "@/constants/palette";

export function usePalette(): Palette {
  return useTheme().dark ? PALETTES.dark : PALETTES.light;
}
