import { createContext } from "react";

/** The height of a translucent iOS header that overlaps the screen's content, or 0. */
export const HeaderInsetContext = createContext(0);
