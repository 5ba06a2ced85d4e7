import { z } from "zod";

import { PUSH_CHANNEL } from "@/contract/push";
import { describeCause } from "@/server/infrastructure/exit";
import { requestJson } from "@/server/infrastructure/http/client";

import type { Push, PushFailure, PushSender } from "./sender";

const IOS_BUNDLE_ID = "app.maido.osaka";
const DEFAULT_TIMEOUT_MS = 20_000;
const GORUSH_PLATFORMS = { ios: 1, android: 2 };

/** APNs reasons, then FCM messages. */
const UNREGISTERED_ERROR =
  /^(Unregistered|ExpiredToken)$|NotRegistered|Requested entity was not found/;
/** These keep the token: APNs also returns them for valid tokens if the relay is misconfigured. */
const PERMANENT_ERROR = /BadDeviceToken|DeviceTokenNotForTopic|not a valid FCM registration token/;

const responseSchema = z.object({
  logs: z.array(
    z.object({ notif_id: z.string().optional(), type: z.string(), error: z.string().default("") }),
  ),
});

/** `collapse_id` and `tag` make the device replace a push that is sent again after a timeout. */
function buildNotification(push: Push): object {
  const common = {
    notif_id: String(push.id),
    platform: GORUSH_PLATFORMS[push.platform],
    tokens: [push.token],
    title: push.title,
    message: push.message,
    // On iOS, expo-notifications reads the payload only from the top-level key `body`.
    data: { body: push.payload },
  };
  if (push.platform === "ios") {
    return { ...common, topic: IOS_BUNDLE_ID, sound: "default", collapse_id: push.collapseId };
  }
  // No `topic` here: on Android it broadcasts to the FCM topic of that name.
  const notification = { channel_id: PUSH_CHANNEL, tag: push.collapseId };
  return { ...common, priority: "high", android: { notification } };
}

function classifyError(error: string): PushFailure["kind"] {
  if (UNREGISTERED_ERROR.test(error)) return "unregistered";
  return PERMANENT_ERROR.test(error) ? "permanent" : "transient";
}

/** Client for the Gorush relay at `relayUrl`, which reports failures only with `core.sync` on. */
export function createGorushSender(relayUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): PushSender {
  const upstream = { baseUrl: relayUrl, timeoutMs };

  async function postNotifications(pushes: Push[]): Promise<PushFailure[]> {
    const response = await requestJson(upstream, {
      method: "POST",
      url: "/api/push",
      data: { notifications: pushes.map(buildNotification) },
      // The relay is on the private network, so `HTTP_PROXY` must not apply.
      proxy: false,
    });
    const { logs } = responseSchema.parse(response);
    // Gorush masks the token in `logs`, so entries are matched by `notif_id`.
    return logs.flatMap(({ notif_id, type, error }) => {
      const push = pushes.find(({ id }) => String(id) === notif_id);
      if (!push || type !== "failed-push") return [];
      return { push, kind: classifyError(error), reason: error.replaceAll(push.token, "[token]") };
    });
  }

  return {
    sendPushes: (pushes) =>
      postNotifications(pushes).catch((error: unknown) =>
        pushes.map((push) => ({ push, kind: "transient", reason: describeCause(error) })),
      ),
  };
}
