import { listReportedTargets, moderateTarget } from "@/contract/moderation";
import {
  createSaleChat,
  fetchChat,
  fetchMessageBodies,
  fetchMessages,
  submitMessage,
} from "@/test-utils/chat";
import { findTablesContaining, submitDeletion } from "@/test-utils/deletion";
import { submitReport } from "@/test-utils/moderation";
import { listInbox } from "@/test-utils/notices";
import { fetchAllPages } from "@/test-utils/paging";
import { uploadTestPhoto } from "@/test-utils/photos";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let seller, buyer, chat, moderator, target, photoUrl;

beforeEach(async () => {
  ({ seller, buyer, chat } = await createSaleChat(server));
  moderator = await server.newMember({ moderator: true });
  photoUrl = await uploadTestPhoto(seller);
  await submitMessage(buyer, chat, { body: "아직 있나요?" });
  const fields = { body: "먼저\n입금하세요", photo_urls: [photoUrl] };
  target = { target_type: "message", target_id: (await submitMessage(seller, chat, fields)).id };
});

async function fetchQueueItem() {
  const items = await fetchAllPages(moderator, listReportedTargets, {});
  return items.find(({ id }) => id === target.target_id);
}

function hideMessage() {
  return moderator.call(moderateTarget, { body: { ...target, action: "hide", reason: "사기" } });
}

describe("a report", () => {
  const EXPECTED_COPY = "신고자: 아직 있나요?\n신고 대상: (사진) 먼저 입금하세요";
  beforeEach(() => submitReport(buyer, target));

  test("shows moderators the messages up to the reported one", async () => {
    await submitMessage(buyer, chat, { body: "나중 메시지" });
    expect(await fetchQueueItem()).toMatchObject({
      body: EXPECTED_COPY,
      author: { id: seller.id },
    });
  });

  test("lets moderators load the copied photo until it is resolved", async () => {
    expect((await moderator.inject({ url: photoUrl })).statusCode).toBe(200);
    await moderator.call(moderateTarget, { body: { ...target, action: "dismiss" } });
    expect((await moderator.inject({ url: photoUrl })).statusCode).toBe(404);
  });

  test("keeps its copy after the sender deletes their account and content", async () => {
    await submitDeletion(seller, { deleteContent: true });
    expect(await fetchQueueItem()).toMatchObject({ body: EXPECTED_COPY, status: "deleted" });
  });

  test("lets a moderator erase the message", async () => {
    await hideMessage();
    expect(await fetchMessageBodies(buyer, chat)).toEqual(["아직 있나요?", ""]);
  });

  test("that is upheld tells the sender the reason", async () => {
    await hideMessage();
    expect(await listInbox(seller)).toMatchObject([{ kind: "message_removed", quote: "사기" }]);
  });
});

test("a moderator cannot report a message of another chat", async () => {
  expect(await getResultCode(submitReport(moderator, target))).toBe("not_found");
});

test("a sender cannot report their own message", async () => {
  expect(await getResultCode(submitReport(seller, target))).toBe("forbidden");
});

test("a moderator cannot act on an unreported message", async () => {
  expect(await getResultCode(hideMessage())).toBe("not_found");
});

describe("account deletion", () => {
  test("closes the chat and removes the member's name", async () => {
    await submitDeletion(seller);
    expect(await fetchChat(buyer, chat)).toMatchObject({ peer_nickname: null, can_send: false });
    expect((await fetchMessages(buyer, chat))[1]).toMatchObject({
      sender_id: null,
      body: "먼저\n입금하세요",
    });
  });

  test("with `delete_content` erases only the member's messages", async () => {
    await submitDeletion(seller, { deleteContent: true });
    expect(await fetchMessageBodies(buyer, chat)).toEqual(["아직 있나요?", ""]);
    expect((await buyer.inject({ url: photoUrl })).statusCode).toBe(404);
  });

  test("of both members deletes the chat", async () => {
    for (const member of [seller, buyer]) await submitDeletion(member);
    expect(await findTablesContaining(server, chat.id)).toEqual([]);
  });
});
