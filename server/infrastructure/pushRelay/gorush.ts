import { z } from "zod";

import { PUSH_CHANNEL, PUSH_PLATFORMS } from "@/contract/push";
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
  counts: z.number(),
  logs: z.array(
    z.object({ notif_id: z.string().optional(), type: z.string(), error: z.string().default("") }),
  ),
});

/** `collapse_id` and `tag` make the device replace a push that is sent again after a timeout. */
function buildNotification(push: Push): object {
  // Gorush logs a top-level `message` by default, but never `alert` or `notification`.
  const text = { title: push.title, body: push.message };
  const common = {
    notif_id: String(push.id),
    platform: GORUSH_PLATFORMS[push.platform],
    tokens: [push.token],
    // On iOS, expo-notifications reads the payload only from the top-level key `body`.
    data: { body: push.payload },
  };
  if (push.platform === "ios") {
    const expiration = Math.floor(Date.now() / 1000) + push.ttlSeconds;
    return {
      ...common,
      alert: text,
      topic: IOS_BUNDLE_ID,
      sound: "default",
      collapse_id: push.collapseId,
      expiration,
    };
  }
  // No `topic` here: on Android it broadcasts to the FCM topic of that name.
  const notification = { channel_id: PUSH_CHANNEL, tag: push.collapseId };
  return {
    ...common,
    notification: text,
    // In the foreground, expo-notifications takes the tag from `data`.
    data: { ...common.data, tag: push.collapseId },
    // Gorush before 1.21.3 does not forward a top-level `priority` to FCM.
    android: { notification, priority: "high", ttl: `${push.ttlSeconds}s` },
  };
}

function classifyError(error: string): PushFailure["kind"] {
  if (UNREGISTERED_ERROR.test(error)) return "unregistered";
  return PERMANENT_ERROR.test(error) ? "permanent" : "transient";
}

/** Client for the Gorush relay at `relayUrl`, which reports failures only with `core.sync` on. */
export function createGorushSender(relayUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): PushSender {
  const upstream = { baseUrl: relayUrl, timeoutMs };

  async function postNotifications(
    platform: Push["platform"],
    pushes: Push[],
  ): Promise<PushFailure[]> {
    const response = await requestJson(upstream, {
      method: "POST",
      url: "/api/push",
      data: { notifications: pushes.map(buildNotification) },
      // The relay is on the private network, so `HTTP_PROXY` must not apply.
      proxy: false,
    });
    const { counts, logs } = responseSchema.parse(response);
    if (counts === 0) {
      throw new Error(
        `The relay dropped every ${platform} push. Set ${platform}.enabled in Gorush.`,
      );
    }
    // Gorush masks the token in `logs`, so entries are matched by `notif_id`.
    return logs.flatMap(({ notif_id, type, error }) => {
      const push = pushes.find(({ id }) => String(id) === notif_id);
      if (!push || type !== "failed-push") return [];
      return { push, kind: classifyError(error), reason: error.replaceAll(push.token, "[token]") };
    });
  }

  async function sendToPlatform(platform: Push["platform"], batch: Push[]): Promise<PushFailure[]> {
    const pushes = batch.filter((push) => push.platform === platform);
    if (pushes.length === 0) return [];
    return postNotifications(platform, pushes).catch((error: unknown) =>
      pushes.map((push) => ({ push, kind: "transient", reason: describeCause(error) })),
    );
  }

  return {
    // One request for each platform: only `counts` shows that Gorush skipped a disabled one.
    async sendPushes(batch) {
      const requests = PUSH_PLATFORMS.map((platform) => sendToPlatform(platform, batch));
      return (await Promise.all(requests)).flat();
    },
  };
}
