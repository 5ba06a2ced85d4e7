import { use } from "react";

import { InsideSheetContext } from "@/providers/InsideSheetContext";

/**
 * Throws inside a `Sheet`. On iOS that has no view controller, so SwiftUI views stay blank in it, and it
 * covers whatever the system presents. It throws on every platform, so any test finds the mistake.
 */
export function useAssertOutsideSheet(callerName: string): void {
  if (use(InsideSheetContext))
    throw new Error(`${callerName} does not work inside Sheet on iOS. See LOOK.md.`);
}
