import { randomUUID } from "node:crypto";

import { addKeyword } from "@/contract/keywords";
import { mailCode } from "@/server/features/accounts/codeMail";

import {
  createAttemptBatch,
  createPlanChanges,
  createRecordChanges,
  createStudyRecovery,
  createTickChanges,
} from "./bodies";
import {
  type Actors,
  getIdParams,
  MEMBERS,
  PRIVATE,
  PUBLIC,
  PUBLISHERS,
  type RouteCase,
} from "./routeCase";

async function createCodeBody({ server, owner: { email } }: Actors, purpose) {
  const { request_id } = await mailCode(server, purpose, email, "127.0.0.1");
  return { request_id, code: server.mailbox.codeFor(email) };
}

function createKeywordParams({ owner }: Actors) {
  return getIdParams(owner.call(addKeyword, { body: { keyword: "냉장고" } }));
}

/** Routes for an account and its private data. */
export const ACCOUNT_CASES: RouteCase[] = [
  ["POST /auth/code", PUBLIC, ({ owner }) => ({ body: { email: owner.email } })],
  [
    "POST /auth/session",
    PUBLIC,
    async (actors) => ({ body: await createCodeBody(actors, "signIn") }),
  ],
  ["DELETE /auth/session", MEMBERS],
  [
    "POST /checkpoints",
    PUBLIC,
    () => ({ body: { checkpoint: { time: Date.now(), signature: "0".repeat(64) } } }),
  ],
  ["GET /me", MEMBERS],
  [
    "PATCH /me",
    PUBLISHERS,
    () => ({ body: { nickname: randomUUID().slice(0, 13), profile_type: "student" } }),
  ],
  ["DELETE /me", MEMBERS, () => ({ query: { delete_content: "true" } })],
  ["GET /delete-account", PUBLIC],
  ["GET /confirm-deletion", PUBLIC],
  ["POST /delete-account", PUBLIC, ({ owner }) => ({ body: { email: owner.email } })],
  [
    "POST /confirm-deletion",
    PUBLIC,
    async (actors) => ({
      body: { ...(await createCodeBody(actors, "deletion")), delete_content: "on" },
    }),
  ],
  ["PUT /me/push-token", MEMBERS, () => ({ body: { token: randomUUID(), platform: "ios" } })],

  ["GET /keywords", MEMBERS],
  ["POST /keywords", MEMBERS, () => ({ body: { keyword: "자전거" } })],
  [
    "PATCH /keywords/:id",
    PRIVATE,
    async (actors) => ({
      params: await createKeywordParams(actors),
      body: { with_equivalents: false },
    }),
  ],
  [
    "DELETE /keywords/:id",
    PRIVATE,
    async (actors) => ({ params: await createKeywordParams(actors) }),
  ],
  ["GET /notices", MEMBERS, () => ({ query: { cursor: "99" } })],
  ["GET /notices/unread", MEMBERS],
  [
    "POST /notices/read",
    MEMBERS,
    () => ({ body: { post_id: randomUUID(), place_id: randomUUID() } }),
  ],

  ["GET /plans", MEMBERS, () => ({ query: { cursor: "0" } })],
  ["POST /plans/changes", MEMBERS, () => ({ body: createPlanChanges() })],
  ["GET /ticks", MEMBERS],
  ["POST /ticks/changes", MEMBERS, () => ({ body: createTickChanges() })],
  ["GET /records", MEMBERS, () => ({ query: { cursor: "0" } })],
  ["POST /records/changes", MEMBERS, () => ({ body: createRecordChanges() })],
  ["GET /sync/revision", MEMBERS, () => ({ query: { revision: "1" } })],
  [
    "POST /study/recovery",
    MEMBERS,
    ({ server }) => ({ body: createStudyRecovery(server.clock.now()) }),
  ],
  ["GET /study", MEMBERS, () => ({ query: { since: "0" } })],
  ["POST /attempts", MEMBERS, ({ server }) => ({ body: createAttemptBatch(server.clock.now()) })],
];
