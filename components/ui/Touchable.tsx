import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { RIPPLE_COLOR } from "@/constants/palette";
import { acceptTap } from "@/services/ui/doubleTap";

const RIPPLE = { color: RIPPLE_COLOR, foreground: true };

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  style?: StyleProp<ViewStyle>;
  /** Accepts every tap of a quick series, as a stepper must. */
  repeatable?: boolean;
  onPress?(): void;
}

/**
 * The base of all that can be tapped. It ripples on Android, dims with haptic feedback on iOS, and
 * ignores the second tap of a double tap.
 */
export function Touchable({ style, repeatable, onPress, ...props }: TouchableProps): ReactNode {
  function handlePress(event: GestureResponderEvent): void {
    if (!acceptTap(event) && !repeatable) return;
    if (Platform.OS === "ios") void selectionAsync();
    onPress?.();
  }

  return (
    // eslint-disable-next-line no-restricted-syntax -- This is the wrapper.
    <Pressable
      role="button"
      android_ripple={RIPPLE}
      {...props}
      onPress={onPress && handlePress}
      style={({ pressed }) =>
        Platform.OS === "android" ? [styles.rippleClip, style] : [style, pressed && styles.pressed]
      }
    />
  );
}

const styles = StyleSheet.create({
  rippleClip: { overflow: "hidden" },
  pressed: { opacity: 0.55 },
});
