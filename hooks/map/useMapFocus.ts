import { useState } from "react";

import type { Box } from "@/contract/geography";

interface MapFocus {
  focus: Box;
  focusVersion: number;
}

/** Returns props for a `MapCard`, and a function that moves it, also to the same `focus` again. */
export function useMapFocus(initialFocus: Box): [MapFocus, (focus: Box) => void] {
  const [mapFocus, setMapFocus] = useState({ focus: initialFocus, focusVersion: 0 });
  function moveMap(focus: Box): void {
    setMapFocus(({ focusVersion }) => ({ focus, focusVersion: focusVersion + 1 }));
  }
  return [mapFocus, moveMap];
}
