import { createContext } from "react";

/** True for the content of a `Sheet`, and false again for the content of a `FormSheet`. */
export const InsideSheetContext = createContext(false);
