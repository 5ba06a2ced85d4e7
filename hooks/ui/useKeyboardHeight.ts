import { useKeyboardState } from "react-native-keyboard-controller";

/** The keyboard's height in points, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
