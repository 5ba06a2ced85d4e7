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
