import { Stack } from "expo-router";
import { type PropsWithChildren, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Ink } from "@/constants/palette";
import { GAP } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

import { Hairline } from "./Hairline";
import { Inline } from "./Inline";

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** Icon buttons for the header. */
  actions?: ReactNode;
  /** Stays at the bottom, and rides on the keyboard. */
  footer?: ReactNode;
  footerGround?: Ink;
}

/** A screen on a stack, under the native header. */
export function Screen({
  title,
  actions,
  footer,
  footerGround = "page",
  children,
}: ScreenProps): ReactNode {
  const backgroundColor = usePalette()[footerGround];
  const { bottom } = useSafeAreaInsets();
  // A new `options` object re-renders the whole stack, which a keystroke should not.
  const options = useMemo(() => {
    const renderActions = (): ReactNode => <Inline gap={0}>{actions}</Inline>;
    return { title, headerRight: actions ? renderActions : undefined };
  }, [title, actions]);
  return (
    <View style={styles.screen}>
      <Stack.Screen options={options} />
      <View style={styles.screen}>{children}</View>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          {footerGround !== "page" && <Hairline />}
          <View style={[styles.footer, { backgroundColor, paddingBottom: bottom + GAP.md }]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: GAP.sm, paddingHorizontal: GAP.lg, paddingTop: GAP.md },
});
