import { createContext } from "react";

/** False inside an Android `Modal` until its window is shown and can open the keyboard. */
export const WindowShownContext = createContext(true);
