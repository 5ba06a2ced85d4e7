import { createTarget } from "@/test-utils/moderation";

import { MODERATORS, PUBLISHERS, type RouteCase } from "./routeCase";

export const MODERATION_CASES: RouteCase[] = [
  [
    "POST /reports",
    PUBLISHERS,
    async ({ owner, moderator }) => ({
      body: { ...(await createTarget("post", owner, moderator)), reason: "광고예요" },
    }),
  ],
  [
    "POST /moderation/actions",
    MODERATORS,
    async ({ owner, moderator }) => ({
      body: { ...(await createTarget("post", owner, moderator)), action: "hide", reason: "광고" },
    }),
  ],
  ["GET /moderation/counts", MODERATORS],
  ["GET /moderation/reports", MODERATORS, () => ({ query: { cursor: "1" } })],
  ["GET /moderation/hidden", MODERATORS, () => ({ query: { target_type: "post", cursor: "99" } })],
  ["GET /moderation/places", MODERATORS, () => ({ query: { status: "pending", cursor: "1" } })],
  ["GET /moderation/suspensions", MODERATORS],
  ["PUT /moderation/suspensions/:id", MODERATORS, ({ owner }) => ({ params: { id: owner.id } })],
  ["DELETE /moderation/suspensions/:id", MODERATORS, ({ owner }) => ({ params: { id: owner.id } })],
];
