import { launchReleaseServer } from "@/dev/server/launcher";
import { hostPreviewWithApi } from "@/dev/server/previewHost";
import { createSaleChat, fetchMessageBodies, openChat, submitMessage } from "@/test-utils/chat";
import { submitMeetup, submitSale } from "@/test-utils/community";
import { createImage } from "@/test-utils/photos";

import { expect, test } from "./support/fixtures";
import { type Phone, createStorageState } from "./support/phone";
import { createReverseProxy } from "./support/reverseProxy";

const cleanups = [];
test.afterEach(() => Promise.all(cleanups.splice(0).map((cleanup) => cleanup())));

async function sendText(phone: Phone, text: string) {
  await phone.field("메시지").fill(text);
  await phone.tap("보내기");
  await expect(phone.field("메시지")).toHaveValue("");
}

/** FlashList recycles rows, so their order on screen is not their order in the document. */
function readRowTexts(phone: Phone) {
  return phone.page
    .getByTestId("message")
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.textContent),
    );
}

test("a sale goes from chat to sold on two servers, one of which is killed", async ({
  server,
  openApp,
}) => {
  const seller = await server.newMember({ nickname: "난바주민" });
  const buyer = await server.newMember({ nickname: "워홀3개월" });
  const sale = await submitSale(seller, { title: "소형 냉장고" });
  const settings = { DATABASE_URL: server.databaseUrl, PHOTO_DIR: server.photoDirectory };
  const [sellerServer, buyerServer] = await Promise.all(
    [1, 2].map(() => launchReleaseServer(settings)),
  );
  cleanups.push(sellerServer.stop, buyerServer.stop);
  const upstreams = { [seller.id]: sellerServer.url, [buyer.id]: buyerServer.url };

  async function openPhone(member, path: string) {
    const host = await hostPreviewWithApi(createReverseProxy(() => upstreams[member.id]));
    cleanups.push(host.close);
    return openApp(path, { baseURL: host.url, storageState: createStorageState(host.url, member) });
  }
  const sellerPhone = await openPhone(seller, "/community");
  const buyerPhone = await openPhone(buyer, `/post/${sale.id}`);
  const texts = [
    "안녕하세요, 아직 있나요?",
    "네, 있어요",
    "토요일 어떠세요?",
    "주말에 갈게요",
    "잘 쓸게요",
  ];

  await buyerPhone.tap("채팅하기");
  await buyerPhone.tap(texts[0]);
  await sellerPhone.tap("채팅, 읽지 않은 메시지 1개");
  await sellerPhone.tap(/^워홀3개월/);
  await expect(buyerPhone.text("읽음")).toBeVisible();
  await sendText(sellerPhone, texts[1]);
  await expect(buyerPhone.text(texts[1])).toBeVisible();

  await buyerServer.stop("SIGKILL");
  await sendText(buyerPhone, texts[3]);
  await expect(buyerPhone.text("전송 대기")).toBeVisible();
  await sendText(sellerPhone, texts[2]);
  await expect(sellerPhone.text("전송 대기")).toBeHidden();
  upstreams[buyer.id] = sellerServer.url;
  await expect(sellerPhone.text(texts[3])).toBeVisible();

  await sendText(buyerPhone, texts[4]);
  for (const status of ["예약중", "판매 완료"]) {
    await sellerPhone.tap("상태 변경");
    await sellerPhone.text(new RegExp(`^${status}.* 바꾸기`)).click();
    await expect(buyerPhone.button(new RegExp(`소형 냉장고.*${status}`))).toBeVisible();
  }
  const expectedRows = texts.map((text) => expect.stringContaining(text));
  for (const phone of [sellerPhone, buyerPhone])
    await expect.poll(() => readRowTexts(phone)).toEqual(expectedRows);
});

test("a guest's chat opens after sign-in", async ({ server, openApp }) => {
  const sale = await submitSale(await server.newMember());
  const phone = await openApp(`/post/${sale.id}`);
  await phone.tap("채팅하기");
  await phone.signIn("buyer@example.com", "구매자");
  await expect(phone.field("메시지")).toBeVisible();
});

test("the quick replies leave when the item is sold", async ({ server, openApp }) => {
  const { seller, buyer, chat } = await createSaleChat(server);
  await submitMessage(buyer, chat);
  const phone = await openApp(`/chat/${chat.id}`, { as: seller });
  await expect(phone.button("네, 아직 있어요")).toBeVisible();
  await phone.tap("상태 변경");
  await phone.text("판매 완료로 바꾸기").click();
  await expect(phone.text("네, 아직 있어요")).toBeHidden();
});

test("an offline message survives a restart and is sent once", async ({ server, openApp }) => {
  const { buyer, chat } = await createSaleChat(server);
  const phone = await openApp(`/chat/${chat.id}`, { as: buyer, offline: true });
  await sendText(phone, "지하철이에요");
  await phone.restart();
  await expect(phone.text("지하철이에요")).toBeVisible();
  await expect(phone.text("전송 대기")).toBeVisible();

  await phone.goOnline();
  await expect(phone.text("전송 대기")).toBeHidden();
  await expect(phone.text("지하철이에요")).toBeVisible();
  expect(await fetchMessageBodies(buyer, chat)).toEqual(["지하철이에요"]);
});

test("a member sends a photo, then reports and blocks the peer", async ({ server, openApp }) => {
  const { seller, buyer, chat } = await createSaleChat(server);
  await submitMessage(seller, chat, { body: "먼저 입금해 주세요" });
  const phone = await openApp("/chats", { as: buyer });
  await phone.tap(/먼저 입금해 주세요/);
  await expect(phone.text(/사기일 수 있어요/)).toBeVisible();

  await phone.tap("사진 보내기");
  const fileChooser = phone.page.waitForEvent("filechooser");
  await phone.text("앨범에서 고르기").click();
  const buffer = await createImage().jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
  await expect.poll(() => fetchMessageBodies(seller, chat)).toHaveLength(2);

  await phone.tap("채팅 메뉴");
  await phone.text("회원 차단").click();
  await phone.confirm("신고하고 차단");
  await phone.text("사기가 의심돼요").click();
  await phone.tap("신고하기");
  await expect(phone.text("아직 채팅이 없어요")).toBeVisible();
});

test("the server knows of an open chat until its screen is left", async ({ server, openApp }) => {
  const { seller, buyer } = await createSaleChat(server);
  const countPresences = async () =>
    (await server.pool.query("select from chat_presences")).rowCount;
  const phone = await openApp("/chats", { as: buyer });
  await phone.tap(new RegExp(`^${seller.nickname}`));
  await expect.poll(countPresences).toBe(1);
  await phone.page.goBack();
  await expect.poll(countPresences).toBe(0);
});

test("a long press on a bubble's padding opens the message's menu", async ({ server, openApp }) => {
  const { buyer, chat } = await createSaleChat(server);
  await submitMessage(buyer, chat);
  const phone = await openApp(`/chat/${chat.id}`, { as: buyer });
  await phone.page.getByTestId("bubble").hover({ position: { x: 6, y: 20 } });
  await phone.page.mouse.down();
  await expect(phone.text("복사")).toBeVisible();
});

test("a pinned meetup's time is not truncated on a narrow screen", async ({ server, openApp }) => {
  const [host, member] = await Promise.all([server.newMember(), server.newMember()]);
  const chat = await openChat(member, await submitMeetup(host));
  const viewport = { width: 320, height: 568 };
  const phone = await openApp(`/chat/${chat.id}`, { as: member, viewport });
  const overflow = await phone
    .text(/일 .*19:00/)
    .evaluate((text) => text.scrollWidth - text.clientWidth);
  expect(overflow).toBe(0);
});
