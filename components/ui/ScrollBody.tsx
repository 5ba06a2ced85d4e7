import type { ReactNode } from "react";
import { type ScrollViewProps, StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { GAP } from "@/constants/spacing";
import { usePagePadding } from "@/hooks/ui/usePagePadding";

/** Keeps a focused field and its error above the keyboard and a footer riding on it. */
const KEYBOARD_CLEARANCE = 120;

/** A scrolling column of cards, within the page margins. */
export function ScrollBody({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, usePagePadding(), contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP.md },
});
