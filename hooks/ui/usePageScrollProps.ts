import { use } from "react";
import type { ScrollViewProps } from "react-native";

import { HeaderInsetContext } from "@/providers/HeaderInsetContext";

type InsetProps = Pick<
  ScrollViewProps,
  "contentInsetAdjustmentBehavior" | "scrollToOverflowEnabled"
>;

/** Returns the props that make a scroll view start below a translucent iOS header. */
export function usePageScrollProps(): InsetProps {
  if (use(HeaderInsetContext) === 0) return {};
  // Without `scrollToOverflowEnabled`, `scrollTo` clamps the top's negative offset to 0.
  return { contentInsetAdjustmentBehavior: "automatic", scrollToOverflowEnabled: true };
}
