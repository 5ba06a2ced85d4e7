import type { GestureResponderEvent } from "react-native";

export const DOUBLE_TAP_INTERVAL_MS = 500;
/** In points. It is less than the distance between the centres of adjacent touch targets. */
export const DOUBLE_TAP_RADIUS = 24;

let lastTap = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/**
 * Returns false for the second tap of a double tap, and records any other tap. Taps are compared by
 * position, because the second one lands on whichever control has replaced the first one's target.
 */
export function acceptTap(event?: GestureResponderEvent): boolean {
  // A press from a screen reader or a keyboard has no position.
  if (!event?.nativeEvent?.pageX) return true;
  // The native timestamp is unaffected by a render that delays the event's delivery.
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  const distance = Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY);
  const intervalMs = Math.abs(timestamp - lastTap.timestamp);
  if (distance < DOUBLE_TAP_RADIUS && intervalMs < DOUBLE_TAP_INTERVAL_MS) return false;
  lastTap = { timestamp, pageX, pageY };
  return true;
}
