import { DarkTheme, DefaultTheme, type Theme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { useColorScheme } from "react-native";

import { type Palette, PALETTES } from "@/constants/palette";

function withPalette(base: Theme, { page, text, tint, separator }: Palette): Theme {
  const colors = { background: page, card: page, text, primary: tint, border: separator };
  return { ...base, colors: { ...base.colors, ...colors } };
}

const LIGHT = withPalette(DefaultTheme, PALETTES.light);
const DARK = withPalette(DarkTheme, PALETTES.dark);

/** Light or dark, by the system setting, for the navigators and `usePalette` alike. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <ThemeProvider value={useColorScheme() === "dark" ? DARK : LIGHT}>
      {children}
      <StatusBar style="auto" />
    </ThemeProvider>
  );
}
