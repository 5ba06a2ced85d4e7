import type { Point } from "@/contract/geography";

const FIX_TIMEOUT_MS = 8000;

export interface Locator {
  /** Whether the app may read the position, and the phone's location is switched on. */
  isOn(): Promise<boolean>;
  /** Shows the permission prompt, unless the user has answered it before. */
  askOnce(): Promise<void>;
  /** Shows the prompt again or, once the system no longer will, opens Settings. */
  turnOn(): Promise<void>;
  /** May never settle, as happens underground. */
  readPosition(): Promise<Point>;
}

/** Where the phone is, or why that is not known. */
export type Fix = Point | "off" | "no_fix";

export function pointOf(fix: Fix | undefined): Point | undefined {
  return typeof fix === "object" ? fix : undefined;
}

/** Never prompts, never fails, and settles within 8 seconds. */
export function takeFix(locator: Locator): Promise<Fix> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve("no_fix"), FIX_TIMEOUT_MS);
    void locator
      .isOn()
      .then<Fix>((isOn) => (isOn ? locator.readPosition() : "off"))
      .then(resolve, () => resolve("no_fix"))
      .finally(() => clearTimeout(timer));
  });
}
