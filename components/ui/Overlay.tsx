import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { usePalette } from "@/hooks/ui/usePalette";
import { WindowShownContext } from "@/providers/WindowShownContext";
import { acceptTap } from "@/services/ui/doubleTap";

import { ToastHost } from "./ToastHost";

interface OverlayProps extends PropsWithChildren {
  /** Places the content within the window. */
  style: ViewStyle;
  onClose(): void;
}

/** Dims the whole window behind a sheet or a dialog. */
export function Overlay({ style, onClose, children }: OverlayProps): ReactNode {
  const backgroundColor = usePalette().scrim;
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  // The overlay is outside the root view, so it has its own insets and gesture root.
  const content = (
    <SafeAreaProvider>
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor }, style]}>
          <View
            aria-hidden
            onStartShouldSetResponder={() => true}
            onResponderRelease={(event) => acceptTap(event) && onClose()}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );

  // iOS can't present a Modal over a modal screen, or while another one is closing.
  return Platform.OS === "ios" ? (
    <FullWindowOverlay>
      <Animated.View
        entering={FadeIn.duration(150)}
        onAccessibilityEscape={onClose}
        style={styles.fill}
      >
        {content}
      </Animated.View>
    </FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <WindowShownContext value={isShown}>{content}</WindowShownContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
