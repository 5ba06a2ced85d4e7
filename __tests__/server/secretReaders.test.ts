import { NO_READER_ERROR } from "@/contract/comments";
import { fetchComments, fetchPost, submitComment, submitSale } from "@/test-utils/community";
import { submitDeletion } from "@/test-utils/deletion";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
const NO_READER = { fields: { secret: NO_READER_ERROR } };
let seller, buyer, sale, inquiry;

beforeEach(async () => {
  seller = await server.newMember();
  buyer = await server.newMember();
  sale = await submitSale(seller);
  inquiry = await submitComment(buyer, sale);
});

test("a seller's secret comment without a reply target is refused", async () => {
  await expect(submitComment(seller, sale, { secret: true })).rejects.toMatchObject(NO_READER);
});

test("a seller's secret reply to their own public reply is refused", async () => {
  const reply = await submitComment(seller, sale, { parent_id: inquiry.id });
  const request = submitComment(seller, sale, { parent_id: reply.id, secret: true });
  await expect(request).rejects.toMatchObject(NO_READER);
});

test("only the readers of a secret reply get its addressee", async () => {
  await submitComment(seller, sale, { parent_id: inquiry.id, secret: true });
  expect((await fetchComments(seller, sale))[1].addressee_nickname).toBe(buyer.nickname);
  expect((await fetchComments(server.guest, sale))[1].addressee_nickname).toBeNull();
});

describe("the sale of a deleted member", () => {
  beforeEach(() => submitDeletion(seller));

  test("is closed", async () => {
    expect((await fetchPost(buyer, sale)).trade_status).toBe("sold");
  });

  test("takes no secret comment", async () => {
    await expect(submitComment(buyer, sale, { secret: true })).rejects.toMatchObject(NO_READER);
  });
});
