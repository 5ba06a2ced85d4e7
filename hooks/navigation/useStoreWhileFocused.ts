import { useNavigation } from "expo-router";
import { startTransition, useEffect, useState } from "react";
import type { StoreApi } from "zustand";

/**
 * Selects from `store` only while the screen has focus, so an input does not re-render the screens
 * under its own. It updates in a transition. `selector` must keep its identity between renders.
 */
export function useStoreWhileFocused<State, Value extends object>(
  store: StoreApi<State>,
  selector: (state: State) => Value,
): Value {
  const navigation = useNavigation();
  const [value, setValue] = useState(() => selector(store.getState()));

  useEffect(() => {
    function updateValue(): void {
      if (navigation.isFocused()) setValue(selector(store.getState()));
    }
    updateValue();
    const removeFocusListener = navigation.addListener("focus", updateValue);
    const unsubscribe = store.subscribe(() => startTransition(updateValue));
    return () => {
      removeFocusListener();
      unsubscribe();
    };
  }, [navigation, store, selector]);

  return value;
}
