import { useNavigation } from "expo-router";
import { startTransition, useEffect, useState } from "react";

/**
 * Whether the screen has focus. Unlike `useIsFocused` it updates in a transition, so a tab switch or
 * a push paints before the screens that gain and lose focus re-render.
 */
export function useDeferredFocus(): boolean {
  const navigation = useNavigation();
  const [isFocused, setIsFocused] = useState(() => navigation.isFocused());

  useEffect(() => {
    function updateFocus(): void {
      startTransition(() => setIsFocused(navigation.isFocused()));
    }
    updateFocus();
    const removeFocusListener = navigation.addListener("focus", updateFocus);
    const removeBlurListener = navigation.addListener("blur", updateFocus);
    return () => {
      removeFocusListener();
      removeBlurListener();
    };
  }, [navigation]);

  return isFocused;
}
