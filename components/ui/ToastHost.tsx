import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { GAP, RADIUS } from "@/constants/spacing";
import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";

/** Clears the tab bar and a floating button above it. */
const BOTTOM_CLEARANCE = 132;

function Note({ message }: { message?: string }): ReactNode {
  return (
    <View style={[styles.note, { backgroundColor: usePalette().toast }]}>
      <AppText variant="label" ink="onSolid" centered>
        {message}
      </AppText>
    </View>
  );
}

const LAYOUTS: ToastConfig = { note: ({ text1 }) => <Note message={text1} /> };

/** Draws what `showToast` says. */
export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const toast = (
    <Toast
      config={LAYOUTS}
      type="note"
      position="bottom"
      bottomOffset={bottom + BOTTOM_CLEARANCE}
    />
  );
  if (Platform.OS !== "ios") return toast;
  // A modal screen on iOS covers all that the root draws.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  note: {
    marginHorizontal: GAP.xl,
    paddingHorizontal: 20,
    paddingVertical: GAP.md,
    borderRadius: RADIUS.card,
  },
});
