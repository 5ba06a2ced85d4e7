import { deletePost, updatePost } from "@/contract/posts";
import { submitComment, submitSale } from "@/test-utils/community";
import { submitAction } from "@/test-utils/moderation";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer({ publicUrl: "https://maido.example" });
let seller, moderator, params;
beforeEach(async () => {
  [seller, moderator] = await Promise.all([
    server.newMember(),
    server.newMember({ moderator: true }),
  ]);
  params = { id: (await submitSale(seller, { title: "냉장고", ward_id: "kita" })).id };
  await submitComment(moderator, params, { body: "302호로 갈게요", secret: true });
});

function fetchPage() {
  return seller.inject({ url: `/share/posts/${params.id}` });
}

test("the preview has the title, state, price and ward", async () => {
  await seller.call(updatePost, { params, body: { trade_status: "reserved" } });
  const { body } = await fetchPage();
  expect(body).toContain('property="og:title" content="냉장고"');
  expect(body).toContain('property="og:description" content="예약중 · 5,000엔 · 기타구"');
});

test("the page has no comment or nickname", async () => {
  const { body } = await fetchPage();
  expect(body).not.toContain("302호");
  expect(body).not.toContain(seller.nickname);
});

test("markup in the post stays text", async () => {
  const markup = '"><script>alert(1)</script>';
  await seller.call(updatePost, { params, body: { title: markup, body: markup } });
  expect((await fetchPage()).body).not.toContain("<script>");
});

test.each([
  ["deleted", () => seller.call(deletePost, { params })],
  [
    "hidden",
    () =>
      submitAction(
        moderator,
        "hide",
        { target_type: "post", target_id: params.id },
        { reason: "광고" },
      ),
  ],
])("a %s post gives 404, to its author too", async (_name, act) => {
  await act();
  expect((await fetchPage()).statusCode).toBe(404);
});
