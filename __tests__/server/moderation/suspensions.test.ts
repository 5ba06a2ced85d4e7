import { randomUUID } from "node:crypto";

import { getAccount } from "@/contract/account";
import { DAY_MS } from "@/contract/japanTime";
import { liftSuspension, listSuspendedMembers, suspendMember } from "@/contract/moderation";
import { fetchPost, submitComment, submitPost } from "@/test-utils/community";
import { submitReport } from "@/test-utils/moderation";
import { submitPendingPlace } from "@/test-utils/places";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let member, moderator, params;

beforeEach(async () => {
  member = await server.newMember();
  moderator = await server.newMember({ moderator: true });
  params = { id: member.id };
});

test("a suspended moderator cannot moderate", async () => {
  const otherModerator = await server.newMember({ moderator: true });
  await otherModerator.call(suspendMember, { params: { id: moderator.id } });
  const request = moderator.call(liftSuspension, { params: { id: moderator.id } });
  expect(await getResultCode(request)).toBe("forbidden");
});

test("moderators cannot suspend themselves", async () => {
  const request = moderator.call(suspendMember, { params: { id: moderator.id } });
  expect(await getResultCode(request)).toBe("forbidden");
});

test("suspending an unknown member is not found", async () => {
  const request = moderator.call(suspendMember, { params: { id: randomUUID() } });
  expect(await getResultCode(request)).toBe("not_found");
});

describe("a suspended member", () => {
  let post;

  beforeEach(async () => {
    post = await submitPost(moderator);
    await moderator.call(suspendMember, { params });
  });

  test.each([
    ["post", () => submitPost(member)],
    ["comment", () => submitComment(member, post)],
    ["place", () => submitPendingPlace(member)],
    ["report", () => submitReport(member, { target_type: "post", target_id: post.id })],
  ])("cannot submit a %s", async (_type, sendRequest) => {
    expect(await getResultCode(sendRequest())).toBe("suspended");
  });

  test("can read", async () => {
    expect(await fetchPost(member, post)).toEqual(post);
  });

  test("is first in the list of suspensions", async () => {
    const { items } = await moderator.call(listSuspendedMembers);
    expect(items[0]).toMatchObject({ id: member.id, nickname: member.nickname });
  });

  test("keeps the first timestamp when suspended again", async () => {
    const { suspended_at } = await member.call(getAccount);
    server.clock.advance(DAY_MS);
    await moderator.call(suspendMember, { params });
    expect((await member.call(getAccount)).suspended_at).toBe(suspended_at);
  });

  test("can post after the suspension is lifted", async () => {
    await moderator.call(liftSuspension, { params });
    expect(await getResultCode(submitPost(member))).toBe("ok");
  });
});
