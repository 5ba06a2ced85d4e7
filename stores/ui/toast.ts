import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

/** `toast` is a new object for each `showToast` call, so a repeated message is shown again. */
export const useToastStore = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function clearToast(): void {
  useToastStore.setState({ toast: null });
}
