import { createContext } from "react";

/** Tells the enclosing `PageSheet` whether a native sheet is presented from it. */
export const ChildSheetContext = createContext<((isPresented: boolean) => void) | null>(null);
