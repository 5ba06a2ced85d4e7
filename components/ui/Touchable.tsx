import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
}

/** The base of all that can be tapped: it dims while pressed and, on iOS, ticks. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => {
        if (Platform.OS === "ios") void selectionAsync();
        onPress?.();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.55 },
});
