import { listHiddenTargets, listPlacesByStatus } from "@/contract/moderation";
import { PAGE_SIZE } from "@/contract/paging";
import { getPlace, updatePlace } from "@/contract/places";
import { deletePost, selectAnswer } from "@/contract/posts";
import { RESTORABLE_TYPES } from "@/contract/reports";
import {
  fetchComments,
  fetchPost,
  submitComment,
  submitPost,
  submitSale,
} from "@/test-utils/community";
import { createTarget, fetchQueueItem, submitAction, submitReport } from "@/test-utils/moderation";
import { listInbox } from "@/test-utils/notices";
import { submitPendingPlace } from "@/test-utils/places";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let author, otherMember, moderator;

beforeEach(async () => {
  author = await server.newMember();
  otherMember = await server.newMember();
  moderator = await server.newMember({ moderator: true });
});

async function fetchHiddenItem({ target_type, target_id }) {
  const { items } = await moderator.call(listHiddenTargets, { query: { target_type } });
  return items.find((item) => item.id === target_id);
}

describe.each(RESTORABLE_TYPES)("a reported %s", (targetType) => {
  let target;

  beforeEach(async () => {
    target = await createTarget(targetType, author, moderator);
    await submitReport(otherMember, target);
  });

  test.each(["hide", "restore", "dismiss"])("leaves the queue on %s", async (action) => {
    await submitAction(moderator, action, target);
    expect(await fetchQueueItem(moderator, target)).toBeUndefined();
  });

  test("is listed as hidden with the reason", async () => {
    await submitAction(moderator, "hide", target, { reason: "도배" });
    expect(await fetchHiddenItem(target)).toMatchObject({
      status: "hidden",
      hidden_reason: "도배",
    });
  });

  test("is no longer listed as hidden once restored", async () => {
    await submitAction(moderator, "hide", target);
    await submitAction(moderator, "restore", target);
    expect(await fetchHiddenItem(target)).toBeUndefined();
  });

  test("causes one notice when hidden twice concurrently", async () => {
    await Promise.all([1, 2].map(() => submitAction(moderator, "hide", target)));
    const notices = await listInbox(author);
    expect(notices.filter((notice) => notice.kind === `${targetType}_hidden`)).toHaveLength(1);
  });
});

describe("a hidden post", () => {
  let post, target;

  beforeEach(async () => {
    post = await submitPost(author);
    target = { target_type: "post", target_id: post.id };
    await submitAction(moderator, "hide", target, { reason: "도배" });
  });

  test("shows its author the reason", async () => {
    expect(await fetchPost(author, post)).toMatchObject({
      status: "hidden",
      hidden_reason: "도배",
    });
  });

  test("is not found by another member", async () => {
    expect(await getResultCode(fetchPost(otherMember, post))).toBe("not_found");
  });

  test("is restored unchanged", async () => {
    await submitAction(moderator, "restore", target);
    expect(await fetchPost(server.guest, post)).toEqual(post);
  });

  test("cannot be restored after its author deletes it", async () => {
    await author.call(deletePost, { params: { id: post.id } });
    expect(await getResultCode(submitAction(moderator, "restore", target))).toBe("not_found");
  });
});

test("hiding the selected answer clears the selection", async () => {
  const post = await submitPost(otherMember);
  const { id } = await submitComment(author, post);
  await otherMember.call(selectAnswer, { params: { id: post.id }, body: { comment_id: id } });
  await submitAction(moderator, "hide", { target_type: "comment", target_id: id });
  expect((await fetchPost(otherMember, post)).accepted_answer_id).toBeNull();
});

test("a restored comment is listed again", async () => {
  const post = await submitPost(otherMember);
  const { id } = await submitComment(author, post);
  await submitAction(moderator, "hide", { target_type: "comment", target_id: id });
  await submitAction(moderator, "restore", { target_type: "comment", target_id: id });
  expect(await fetchComments(server.guest, post)).toMatchObject([{ id, body: "댓글" }]);
});

test("a moderator cannot reveal an unreported secret comment by hiding it", async () => {
  const { id } = await submitComment(author, await submitSale(otherMember), { secret: true });
  const request = submitAction(moderator, "hide", { target_type: "comment", target_id: id });
  expect(await getResultCode(request)).toBe("forbidden");
});

test("the reports of a deleted post can be dismissed", async () => {
  const target = await createTarget("post", author, moderator);
  await submitReport(otherMember, target);
  await author.call(deletePost, { params: { id: target.target_id } });
  await submitAction(moderator, "dismiss", target);
  expect(await fetchQueueItem(moderator, target)).toBeUndefined();
});

test("restoring fails when the target was edited after `revision`", async () => {
  const target = await createTarget("place", author, moderator);
  await submitAction(moderator, "hide", target);
  const { revision } = await fetchHiddenItem(target);
  await author.call(updatePlace, { params: { id: target.target_id }, body: { name: "새 이름" } });
  const request = submitAction(moderator, "restore", target, { revision });
  expect(await getResultCode(request)).toBe("wrong_state");
});

describe("restoring a place that was hidden before verification", () => {
  let id;

  beforeEach(async () => {
    ({ id } = await submitPendingPlace(author));
    const target = { target_type: "place", target_id: id };
    await submitAction(moderator, "hide", target);
    await submitAction(moderator, "restore", target);
  });

  test("makes it pending", async () => {
    const place = await author.call(getPlace, { params: { id } });
    expect(place).toMatchObject({ status: "pending", status_reason: null });
  });

  test("notifies its owner", async () => {
    const notices = await listInbox(author);
    expect(notices.map(({ kind }) => kind)).toEqual(["place_restored", "place_hidden"]);
  });
});

test("a verified place that was hidden twice is restored as verified", async () => {
  const target = await createTarget("place", author, moderator);
  await submitAction(moderator, "hide", target);
  await submitAction(moderator, "hide", target, { reason: "폐업" });
  await submitAction(moderator, "restore", target);
  const place = await otherMember.call(getPlace, { params: { id: target.target_id } });
  expect(place.status).toBe("verified");
});

test("pending places are listed oldest first across pages", async () => {
  const expectedIds = [];
  for (let index = 0; index <= PAGE_SIZE; index++) {
    expectedIds.push((await submitPendingPlace(await server.newMember())).id);
  }
  const first = await moderator.call(listPlacesByStatus, { query: {} });
  const second = await moderator.call(listPlacesByStatus, { query: { cursor: first.next_cursor } });
  const actualIds = [...first.items, ...second.items].map(({ id }) => id);
  expect(actualIds.filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
});

test("verified places are listed newest first", async () => {
  const older = await createTarget("place", author, moderator);
  const newer = await createTarget("place", author, moderator);
  const { items } = await moderator.call(listPlacesByStatus, { query: { status: "verified" } });
  expect(items.slice(0, 2).map((place) => place.id)).toEqual([newer.target_id, older.target_id]);
});
