import { ApiFailure } from "@/services/api/failure";
import { enqueueMessage, useOutboxStore } from "@/stores/chat/outbox";
import { startOutboxSender } from "@/stores/chat/outboxSender";
import { createSaleChat, fetchMessageBodies } from "@/test-utils/chat";
import { uploadTestPhoto } from "@/test-utils/photos";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let buyer, chat, call, uploadPhoto;

beforeEach(async () => {
  ({ buyer, chat } = await createSaleChat(server));
  call = jest.fn(buyer.call);
  uploadPhoto = jest.fn(() => uploadTestPhoto(buyer));
  await useOutboxStore.erase();
});

function addMessage(body: string, photo_urls = []) {
  enqueueMessage({ chat_id: chat.id, sender_id: buyer.id, body, photo_urls });
}

async function flushOutbox() {
  const sender = startOutboxSender({ api: { call }, uploadPhoto, onSent: async () => {} });
  await sender.flush();
  sender.stop();
}

test("a message whose response was lost is stored once", async () => {
  call.mockImplementationOnce(async (...request) => {
    await buyer.call(...request);
    throw new ApiFailure("timeout");
  });
  addMessage("하나");
  await flushOutbox();
  await flushOutbox();
  expect(await fetchMessageBodies(buyer, chat)).toEqual(["하나"]);
  expect(useOutboxStore.getState().messages).toEqual([]);
});

test("a transient failure keeps the order of messages", async () => {
  call.mockRejectedValueOnce(new ApiFailure("offline"));
  addMessage("하나");
  addMessage("둘");
  await flushOutbox();
  await flushOutbox();
  expect(await fetchMessageBodies(buyer, chat)).toEqual(["하나", "둘"]);
});

test("a refused message keeps its text and does not block the next one", async () => {
  call.mockRejectedValueOnce(new ApiFailure("chat_closed"));
  addMessage("하나");
  addMessage("둘");
  await flushOutbox();
  expect(useOutboxStore.getState().messages).toMatchObject([
    { body: "하나", error: "이 회원과는 채팅할 수 없어요" },
  ]);
});

test("a retry does not upload the photo again", async () => {
  call.mockRejectedValueOnce(new ApiFailure("offline"));
  addMessage("", ["picked.jpg"]);
  await flushOutbox();
  await flushOutbox();
  expect(await fetchMessageBodies(buyer, chat)).toHaveLength(1);
  expect(uploadPhoto).toHaveBeenCalledTimes(1);
});

test("a sign-out during an upload cancels the message", async () => {
  uploadPhoto.mockImplementation(() => useOutboxStore.erase().then(() => uploadTestPhoto(buyer)));
  addMessage("", ["picked.jpg"]);
  await flushOutbox();
  expect(call).not.toHaveBeenCalled();
});
