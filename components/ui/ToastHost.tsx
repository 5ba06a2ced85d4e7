import { type ReactNode, useEffect } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { GAP, RADIUS } from "@/constants/spacing";
import { useIsTopLayer } from "@/hooks/ui/useIsTopLayer";
import { useKeyboardHeight } from "@/hooks/ui/useKeyboardHeight";
import { usePalette } from "@/hooks/ui/usePalette";
import { clearToast, useToastStore } from "@/stores/ui/toast";

import { AppText } from "./AppText";

/** Clears the tab bar and a floating button above it. */
const BOTTOM_CLEARANCE = 132;
/** Clears a footer above the keyboard. */
const KEYBOARD_CLEARANCE = 84;

function ToastBody({ message }: { message?: string }): ReactNode {
  return (
    <View style={[styles.body, { backgroundColor: usePalette().toast }]}>
      <AppText variant="label" ink="onSolid" centered>
        {message}
      </AppText>
    </View>
  );
}

const LAYOUTS: ToastConfig = { plain: ({ text1 }) => <ToastBody message={text1} /> };

/** Renders the message of `showToast`. Each overlay has a host, and only the topmost one renders. */
export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only.
  const keyboardHeight = useKeyboardHeight();
  const isTopLayer = useIsTopLayer();
  const toast = useToastStore((state) => state.toast);

  // An earlier toast would cover the content of the overlay that has just opened.
  useEffect(clearToast, []);
  useEffect(() => {
    if (isTopLayer && toast) Toast.show({ text1: toast.message });
  }, [isTopLayer, toast]);

  if (!isTopLayer) return null;
  return (
    <Toast
      config={LAYOUTS}
      type="plain"
      position="bottom"
      bottomOffset={Math.max(bottom + BOTTOM_CLEARANCE, keyboardHeight + KEYBOARD_CLEARANCE)}
      swipeable={false}
      onHide={clearToast}
    />
  );
}

/** The root layout's host. On iOS it is a window overlay, because a modal screen covers the root. */
export function RootToastHost(): ReactNode {
  if (Platform.OS !== "ios") return <ToastHost />;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <ToastHost />
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  body: {
    marginHorizontal: GAP.xl,
    paddingHorizontal: 20,
    paddingVertical: GAP.md,
    borderRadius: RADIUS.card,
    pointerEvents: "none",
  },
});
