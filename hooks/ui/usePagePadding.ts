import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP } from "@/constants/spacing";

/** The margins of scrolling content, which ends clear of the home bar and the tab bar. */
export function usePagePadding(extraBottom = 0): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: GAP.lg,
    paddingTop: GAP.xs,
    paddingBottom: bottom + GAP.xl + extraBottom,
  };
}
