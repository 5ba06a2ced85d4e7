import { addKeyword, deleteKeyword, listKeywords, updateKeyword } from "@/contract/keywords";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let member;
beforeEach(async () => {
  member = await server.newMember();
});

const addAlert = (keyword) => member.call(addKeyword, { body: { keyword } });

test("a new alert lists its equivalents, enabled by default", async () => {
  await addAlert("냉장고");
  expect((await member.call(listKeywords)).items).toMatchObject([
    { keyword: "냉장고", with_equivalents: true, equivalents: ["冷蔵庫"] },
  ]);
});

test("a keyword with an existing match key returns the existing alert", async () => {
  const existing = await addAlert("PS5");
  expect(await addAlert(" ｐｓ ５")).toEqual(existing);
});

test.each(["방", "방\u200b", "  ", "가".repeat(21)])(
  "the keyword %j is invalid",
  async (keyword) => {
    expect(await getResultCode(addAlert(keyword))).toBe("invalid_input");
  },
);

test("exactly 10 of 12 concurrent additions succeed", async () => {
  const requests = Array.from({ length: 12 }, (_, index) =>
    getResultCode(addAlert(`키워드${index}`)),
  );
  const errors = (await Promise.all(requests)).filter((outcome) => outcome !== "ok");
  expect(errors).toEqual(["too_many_keywords", "too_many_keywords"]);
});

test("a deleted alert is no longer listed", async () => {
  const { id } = await addAlert("냉장고");
  await member.call(deleteKeyword, { params: { id } });
  expect((await member.call(listKeywords)).items).toEqual([]);
});

test("another member cannot delete an alert", async () => {
  const { id } = await addAlert("냉장고");
  const other = await server.newMember();
  expect(await getResultCode(other.call(deleteKeyword, { params: { id } }))).toBe("not_found");
});

test("another member cannot update an alert", async () => {
  const { id } = await addAlert("냉장고");
  const other = await server.newMember();
  const request = other.call(updateKeyword, { params: { id }, body: { with_equivalents: false } });
  expect(await getResultCode(request)).toBe("not_found");
});
