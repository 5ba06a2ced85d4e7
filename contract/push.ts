import { z } from "zod";

import { endpoint } from "./endpoint";
import { idField } from "./fields";
import type { Notice } from "./notices";

export const PUSH_PLATFORMS = ["ios", "android"] as const;

/** The Android channel that the app creates and every push names. */
export const PUSH_CHANNEL = "notices";

/**
 * What a push carries beside its text: the thing that a tap opens. Any other payload, such as one
 * from a newer server, parses as `{}` and opens the inbox.
 */
export const pushPayload = z.union([
  z.object({ postId: idField }),
  z.object({ placeId: idField }),
  z.object({ chatId: idField }),
  z.object({}),
]);
export type PushPayload = z.infer<typeof pushPayload>;

export function getPushPayload(notice: Pick<Notice, "post_id" | "place_id">): PushPayload {
  return pushPayload.parse({ postId: notice.post_id, placeId: notice.place_id });
}

/** A native APNs or FCM token. The relay puts the former in a URL, hence the narrow alphabet. */
export const pushAddress = z.object({
  token: z.string().regex(/^[\w:-]{1,1024}$/),
  platform: z.enum(PUSH_PLATFORMS),
});
export type PushAddress = z.infer<typeof pushAddress>;

export const setPushToken = endpoint({
  method: "PUT",
  url: "/me/push-token",
  summary: "Send my pushes to this device while this session lasts",
  body: pushAddress,
});

/** The kinds of push that a member can turn off. */
export const PUSH_CATEGORIES = ["chat", "comments", "meetups", "price_drops", "keywords"] as const;
export type PushCategory = (typeof PUSH_CATEGORIES)[number];

const pushPreference = z.object({ id: z.enum(PUSH_CATEGORIES), enabled: z.boolean() });

export const listPushPreferences = endpoint({
  method: "GET",
  url: "/me/push-preferences",
  summary: "List the categories of push, and whether I get each",
  reply: z.object({ items: z.array(pushPreference) }),
});

export const setPushPreference = endpoint({
  method: "PUT",
  url: "/me/push-preferences/:id",
  summary: "Turn one category of push on or off, on all my devices",
  params: pushPreference.pick({ id: true }),
  body: pushPreference.pick({ enabled: true }),
});
