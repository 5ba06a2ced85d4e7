import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AppStack } from "./AppStack";

/** Puts the tab's first screen behind one that a link opens. */
export const TAB_STACK_SETTINGS = { anchor: "index" };

/** The stack of one tab. Its own provider measures the insets that the tab bar leaves. */
export function TabStack(): ReactNode {
  return (
    <SafeAreaProvider>
      <AppStack />
    </SafeAreaProvider>
  );
}
