import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { Keyboard, Modal, Platform, Pressable, StyleSheet, type ViewStyle } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { FullWindowOverlay } from "react-native-screens";

import { usePalette } from "@/hooks/ui/usePalette";

import { ToastHost } from "./ToastHost";

interface OverlayProps extends PropsWithChildren {
  /** Places the content within the window. */
  style: ViewStyle;
  onClose(): void;
}

/** Dims the whole window behind a sheet or a dialog. */
export function Overlay({ style, onClose, children }: OverlayProps): ReactNode {
  const backgroundColor = usePalette().scrim;
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  const content = (
    <>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor }, style]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
      <ToastHost />
    </>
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
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
