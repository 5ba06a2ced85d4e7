import { getAccount } from "@/contract/account";
import { submitDeletion } from "@/test-utils/deletion";
import { fetchQueueItem, submitAction, submitReport } from "@/test-utils/moderation";
import { listInbox } from "@/test-utils/notices";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let member, moderator, target;

beforeEach(async () => {
  member = await server.newMember();
  moderator = await server.newMember({ moderator: true });
  target = { target_type: "member", target_id: member.id };
  await submitReport(await server.newMember(), target);
});

test("a reported member is queued under their nickname", async () => {
  expect(await fetchQueueItem(moderator, target)).toMatchObject({
    title: member.nickname,
    author: { id: member.id },
  });
});

test("members cannot report themselves", async () => {
  expect(await getResultCode(submitReport(member, target))).toBe("forbidden");
});

test("hiding replaces the nickname", async () => {
  await submitAction(moderator, "hide", target);
  expect((await member.call(getAccount)).nickname).not.toBe(member.nickname);
});

test("hiding notifies the member of the reason", async () => {
  await submitAction(moderator, "hide", target, { reason: "사칭" });
  expect(await listInbox(member)).toMatchObject([{ kind: "nickname_reset", quote: "사칭" }]);
});

test("a deleted member stays in the queue as deleted", async () => {
  await submitDeletion(member);
  expect(await fetchQueueItem(moderator, target)).toMatchObject({
    status: "deleted",
    author: null,
  });
});
