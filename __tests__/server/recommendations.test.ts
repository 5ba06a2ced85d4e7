import { blockMember } from "@/contract/blocks";
import {
  getRecommendations,
  listTips,
  recommendPlace,
  withdrawRecommendation,
} from "@/contract/recommendations";
import { findTablesContaining, submitDeletion } from "@/test-utils/deletion";
import { submitAction } from "@/test-utils/moderation";
import { createVerifiedPlace, submitPlaceStatus } from "@/test-utils/places";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let owner, member, params;

const recommend = (caller, tip?) => caller.call(recommendPlace, { params, body: { tip } });
const fetchSummary = (caller = server.guest) => caller.call(getRecommendations, { params });
const fetchTips = async (caller = server.guest) => (await caller.call(listTips, { params })).items;

beforeEach(async () => {
  [owner, member] = await Promise.all([server.newMember(), server.newMember()]);
  params = { id: (await createVerifiedPlace(server, {}, owner)).id };
  await recommend(member, "친절해요");
});

test("concurrent recommendations of one member count once", async () => {
  const otherMember = await server.newMember();
  await Promise.all([1, 2, 3].map(() => recommend(otherMember)));
  expect(await fetchSummary()).toEqual({ count: 2, mine: null });
});

test("only a recommendation with a tip is listed", async () => {
  await recommend(await server.newMember());
  expect(await fetchTips()).toMatchObject([{ tip: "친절해요", author_nickname: member.nickname }]);
});

test("a repeat replaces the tip", async () => {
  await recommend(member, "주차가 돼요");
  expect(await fetchSummary(member)).toMatchObject({ count: 1, mine: { tip: "주차가 돼요" } });
});

test("a withdrawn recommendation is not counted", async () => {
  await member.call(withdrawRecommendation, { params });
  expect(await fetchSummary(member)).toEqual({ count: 0, mine: null });
});

test("a blocked member's tip is not listed", async () => {
  await owner.call(blockMember, { params: { id: member.id } });
  expect(await fetchTips(owner)).toEqual([]);
});

test("account deletion erases the tip at once", async () => {
  await recommend(member, "탈퇴할 회원의 팁");
  await submitDeletion(member);
  expect(await findTablesContaining(server, "탈퇴할 회원의 팁")).toEqual([]);
});

test("the tips of a hidden place are not found", async () => {
  await submitPlaceStatus(server, params.id, { status: "hidden" });
  expect(await getResultCode(fetchTips())).toBe("not_found");
});

describe("a hidden tip", () => {
  beforeEach(async () => {
    const [{ id }] = await fetchTips();
    const moderator = await server.newMember({ moderator: true });
    await submitAction(moderator, "hide", { target_type: "tip", target_id: id });
  });

  test("is not listed", async () => {
    expect(await fetchTips()).toEqual([]);
  });

  test("cannot be edited", async () => {
    expect(await getResultCode(recommend(member, "다른 팁"))).toBe("wrong_state");
  });
});
