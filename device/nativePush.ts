import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { PUSH_CHANNEL, pushAddress, type PushPayload, pushPayload } from "@/contract/push";
import type { PushGateway, PushMatcher, PushPermission } from "@/services/notices/pushGateway";

import { subscribeToTaps } from "./notificationTaps";

/** Ignores `status`, which Android 13 reports as "denied" before the first prompt. */
function parsePermission(response: Notifications.NotificationPermissionsStatus): PushPermission {
  if (response.granted) return "granted";
  return response.canAskAgain ? "undetermined" : "denied";
}

/** Without a channel, Android shows no prompt and files pushes under "Miscellaneous". */
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
    name: "채팅, 댓글과 키워드 알림",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Returns undefined for a local notification, such as a reminder. */
function parsePayload({
  trigger,
  content,
}: Notifications.NotificationRequest): PushPayload | undefined {
  const isPush = !!trigger && "type" in trigger && trigger.type === "push";
  return isPush ? pushPayload.parse(content.data ?? {}) : undefined;
}

/** Receives pushes from APNs and FCM with the native device token. */
export function createNativePush(): PushGateway {
  const suppressionMatchers = new Set<PushMatcher>();

  // Without a handler, pushes received in the foreground are not displayed.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const payload = parsePayload(request);
      const isShown = !payload || ![...suppressionMatchers].some((isMatch) => isMatch(payload));
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    openSettings,

    getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      return parsePermission(await Notifications.requestPermissionsAsync());
    },

    async registerToken() {
      await createChannel();
      const deviceToken = await Notifications.getDevicePushTokenAsync().catch(() => null);
      return (
        deviceToken && pushAddress.parse({ token: deviceToken.data, platform: deviceToken.type })
      );
    },

    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
        const payload = parsePayload(request);
        if (payload) handler(payload);
      });
      return () => subscription.remove();
    },

    suppressPushes(isMatch) {
      suppressionMatchers.add(isMatch);
      return () => suppressionMatchers.delete(isMatch);
    },

    onOpen: (handler) => subscribeToTaps(parsePayload, handler),
  };
}
