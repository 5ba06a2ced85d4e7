import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import type { StoreApi } from "zustand";

/**
 * Selects from `store` only while the screen has focus, so an input does not re-render the screens
 * under its own. `selector` must keep its identity between renders.
 */
export function useStoreWhileFocused<State, Value extends object>(
  store: StoreApi<State>,
  selector: (state: State) => Value,
): Value {
  const [value, setValue] = useState(() => selector(store.getState()));
  useFocusEffect(
    useCallback(() => {
      setValue(selector(store.getState()));
      return store.subscribe((state) => setValue(selector(state)));
    }, [store, selector]),
  );
  return value;
}
