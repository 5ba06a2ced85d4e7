import { useNavigation } from "expo-router";
import { StackActions, useRoute } from "expo-router/react-navigation";
import { type ReactNode, useDeferredValue, useEffect } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { subscribeToDataErasure } from "@/stores/account/account";

import { AppStack } from "./AppStack";

/** Puts the tab's first screen behind one that a link opens. */
export const TAB_STACK_SETTINGS = { anchor: "index" };

/** The stack of one tab. Its own provider measures the insets that the tab bar leaves. */
export function TabStack(): ReactNode {
  const navigation = useNavigation();
  const { key: tabKey } = useRoute();
  const isFirstPaintDone = useDeferredValue(true, false);

  // The next user starts at the tab's first screen.
  useEffect(
    () =>
      subscribeToDataErasure(() => {
        const stack = navigation.getState()?.routes.find(({ key }) => key === tabKey)?.state;
        if (stack?.key && stack.routes.length > 1)
          navigation.dispatch({ ...StackActions.popToTop(), target: stack.key });
      }),
    [navigation, tabKey],
  );

  // Native tabs all mount at start. A hidden one defers its screens, and so their imports.
  if (!isFirstPaintDone && !navigation.isFocused()) return null;

  return (
    <SafeAreaProvider>
      <AppStack />
    </SafeAreaProvider>
  );
}
