import { use } from "react";
import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP } from "@/constants/spacing";
import { HeaderInsetContext } from "@/providers/HeaderInsetContext";

/** The margins of scrolling content, which ends clear of the home bar and the tab bar. */
export function usePagePadding(extraBottom = 0): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  // Under a translucent header, iOS adds the safe area to the scroll view's insets itself.
  const bottomInset = use(HeaderInsetContext) > 0 ? 0 : bottom;
  return {
    paddingHorizontal: GAP.lg,
    paddingTop: GAP.xs,
    paddingBottom: bottomInset + GAP.xl + extraBottom,
  };
}
