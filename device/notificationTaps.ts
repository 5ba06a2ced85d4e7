import * as Notifications from "expo-notifications";

import { recordOpenedPush } from "@/stores/notices/openedPushes";

/**
 * Calls `handler` once for each tapped notification for which `parseRequest` returns a payload,
 * including the one that launched the app. Returns an unsubscribe function.
 */
export function subscribeToTaps<Payload>(
  parseRequest: (request: Notifications.NotificationRequest) => Payload | undefined,
  handler: (payload: Payload) => void,
): () => void {
  function handleResponse({ notification: { request } }: Notifications.NotificationResponse): void {
    const payload = parseRequest(request);
    if (!payload) return;
    Notifications.clearLastNotificationResponse();
    if (recordOpenedPush(request.identifier)) handler(payload);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
