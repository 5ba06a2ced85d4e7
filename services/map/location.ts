import type { Point } from "@/contract/geography";

const FIX_TIMEOUT_MS = 8000;

export interface Locator {
  /** Whether the app has the location permission and location services are on. */
  isEnabled(): Promise<boolean>;
  /** Shows the permission prompt, unless the user has responded to it before. */
  requestPermissionOnce(): Promise<void>;
  /** Shows the prompt again or, once the system no longer will, opens Settings. */
  requestAccess(): Promise<void>;
  /** May never settle, as happens underground. */
  readPosition(): Promise<Point>;
}

export type FixFailure = "disabled" | "unavailable";

/** The phone's position, or the reason that it is unknown. */
export type Fix = Point | FixFailure;

export function isFixFailure(fix: Fix | undefined): fix is FixFailure {
  return typeof fix === "string";
}

export function getPosition(fix: Fix | undefined): Point | undefined {
  return isFixFailure(fix) ? undefined : fix;
}

async function readFixWithoutTimeout(locator: Locator): Promise<Fix> {
  try {
    return (await locator.isEnabled()) ? await locator.readPosition() : "disabled";
  } catch {
    return "unavailable";
  }
}

/** Never prompts or rejects, and resolves to "unavailable" after `FIX_TIMEOUT_MS`. */
export function readFix(locator: Locator): Promise<Fix> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve("unavailable"), FIX_TIMEOUT_MS);
    void readFixWithoutTimeout(locator).then((fix) => {
      clearTimeout(timer);
      resolve(fix);
    });
  });
}
