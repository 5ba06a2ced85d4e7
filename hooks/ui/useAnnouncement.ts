import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak each new `message`, which `role="alert"` does not do on a phone. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
