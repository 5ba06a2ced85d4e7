import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { GAP, TOUCH_TARGET } from "@/constants/spacing";
import { TYPE_SCALE } from "@/constants/typeScale";
import { usePalette } from "@/hooks/ui/usePalette";

import { AppTextInput } from "./AppTextInput";

/** The growing text input beside a send button in a screen's footer. */
export function ComposerInput(props: ComponentProps<typeof AppTextInput>): ReactNode {
  const { fill: backgroundColor, text: color } = usePalette();
  return <AppTextInput multiline {...props} style={[styles.input, { backgroundColor, color }]} />;
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 3 * TOUCH_TARGET,
    paddingHorizontal: GAP.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: TOUCH_TARGET / 2,
    fontSize: TYPE_SCALE.body.fontSize,
  },
});
