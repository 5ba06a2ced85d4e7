import { listPushPreferences, setPushPreference } from "@/contract/push";
import { submitComment, submitPost } from "@/test-utils/community";
import { collectPushes, createSubscriber, listInbox } from "@/test-utils/notices";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let member;
beforeEach(async () => {
  member = await createSubscriber(server);
});

function setPreference(id, enabled) {
  return member.call(setPushPreference, { params: { id }, body: { enabled } });
}

async function receiveComment() {
  await submitComment(await server.newMember(), await submitPost(member));
}

test("only a category that was turned off is listed as disabled", async () => {
  await setPreference("chat", false);
  const { items } = await member.call(listPushPreferences);
  expect(items.filter(({ enabled }) => !enabled)).toEqual([{ id: "chat", enabled: false }]);
});

test("a disabled category reaches the inbox without a push", async () => {
  await setPreference("comments", false);
  await receiveComment();
  expect(await collectPushes(server, member.id)).toEqual([]);
  expect(await listInbox(member)).toHaveLength(1);
});

test("disabling one category leaves the others on", async () => {
  await setPreference("keywords", false);
  await receiveComment();
  expect(await collectPushes(server, member.id)).toHaveLength(1);
});

test("a category can be enabled again", async () => {
  await setPreference("comments", false);
  await setPreference("comments", true);
  await receiveComment();
  expect(await collectPushes(server, member.id)).toHaveLength(1);
});
