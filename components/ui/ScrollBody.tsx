import { type ComponentProps, type ReactNode, use } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { GAP } from "@/constants/spacing";
import { usePagePadding } from "@/hooks/ui/usePagePadding";
import { usePageScrollProps } from "@/hooks/ui/usePageScrollProps";
import { HeaderInsetContext } from "@/providers/HeaderInsetContext";

/** Keeps a focused field and its error above the keyboard and a footer riding on it. */
const KEYBOARD_CLEARANCE = 120;

type ScrollBodyProps = ComponentProps<typeof KeyboardAwareScrollView>;

/** A scrolling column of cards, within the page margins. */
export function ScrollBody({ contentContainerStyle, ...props }: ScrollBodyProps): ReactNode {
  // Under a translucent header, content that fills the frame would overflow by the header's height.
  const flexGrow = use(HeaderInsetContext) > 0 ? 0 : 1;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...usePageScrollProps()}
      {...props}
      contentContainerStyle={[
        styles.content,
        { flexGrow },
        usePagePadding(),
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP.md },
});
