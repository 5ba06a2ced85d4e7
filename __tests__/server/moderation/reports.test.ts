import { randomUUID } from "node:crypto";

import { getQueueCounts, MAX_LISTED_REPORTS } from "@/contract/moderation";
import { PAGE_SIZE } from "@/contract/paging";
import { deletePlace } from "@/contract/places";
import { deletePost, updatePost } from "@/contract/posts";
import { RESTORABLE_TYPES } from "@/contract/reports";
import { submitComment, submitPost, submitSale } from "@/test-utils/community";
import {
  createTarget,
  fetchQueue,
  fetchQueueItem,
  submitAction,
  submitReport,
} from "@/test-utils/moderation";
import { submitPendingPlace } from "@/test-utils/places";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let author, reporter, moderator;

beforeEach(async () => {
  author = await server.newMember();
  reporter = await server.newMember();
  moderator = await server.newMember({ moderator: true });
});

const createPostTarget = () => createTarget("post", author, moderator);

function editPostBody({ target_id }, body) {
  return author.call(updatePost, { params: { id: target_id }, body: { body } });
}

async function createSecretComment() {
  const sale = await submitSale(reporter, { title: "냉장고 팝니다" });
  const { id } = await submitComment(author, sale, { body: "선입금하세요", secret: true });
  return { target_type: "comment", target_id: id };
}

describe("submitting", () => {
  test("a repeated report returns the first one", async () => {
    const target = await createPostTarget();
    const [first, second] = await Promise.all([1, 2].map(() => submitReport(reporter, target)));
    expect(second).toEqual(first);
  });

  test("a report repeated after a dismissal is queued", async () => {
    const target = await createPostTarget();
    await submitReport(reporter, target);
    await submitAction(moderator, "dismiss", target);
    await submitReport(reporter, target);
    expect(await fetchQueueItem(moderator, target)).toMatchObject({ report_count: 1 });
  });

  test("a member can report a target again after it is edited", async () => {
    const target = await createPostTarget();
    await submitReport(reporter, target);
    await editPostBody(target, "새 광고");
    await submitReport(reporter, target);
    expect((await fetchQueueItem(moderator, target)).report_count).toBe(2);
  });

  test.each(RESTORABLE_TYPES)("an unknown %s is not found", async (target_type) => {
    const request = submitReport(reporter, { target_type, target_id: randomUUID() });
    expect(await getResultCode(request)).toBe("not_found");
  });

  test.each(RESTORABLE_TYPES)("a hidden %s is not found", async (targetType) => {
    const target = await createTarget(targetType, author, moderator);
    await submitAction(moderator, "hide", target);
    expect(await getResultCode(submitReport(reporter, target))).toBe("not_found");
  });

  test("another member's pending place is not found", async () => {
    const { id } = await submitPendingPlace(author);
    const request = submitReport(reporter, { target_type: "place", target_id: id });
    expect(await getResultCode(request)).toBe("not_found");
  });

  test("a moderator cannot reveal a secret comment by reporting it", async () => {
    const target = await createSecretComment();
    expect(await getResultCode(submitReport(moderator, target))).toBe("not_found");
  });

  test.each([
    ["blank", "  "],
    ["201-character", "가".repeat(201)],
  ])("a %s reason is rejected at its field", async (_description, reason) => {
    const request = submitReport(reporter, await createPostTarget(), reason);
    await expect(request).rejects.toHaveProperty("fields.reason");
  });

  test("a guest cannot report", async () => {
    const request = submitReport(server.guest, await createPostTarget());
    expect(await getResultCode(request)).toBe("sign_in_required");
  });

  test("the 31st report in an hour is rate limited", async () => {
    const target = await createPostTarget();
    for (let index = 0; index < 30; index++) await submitReport(reporter, target);
    expect(await getResultCode(submitReport(reporter, target))).toBe("rate_limited");
  });
});

describe("the queue", () => {
  test.each(RESTORABLE_TYPES)(
    "lists a reported %s with its author and reason",
    async (targetType) => {
      const target = await createTarget(targetType, author, moderator);
      await submitReport(reporter, target, "사기예요");
      expect(await fetchQueueItem(moderator, target)).toMatchObject({
        author: { id: author.id, nickname: author.nickname },
        reports: [
          { reason: "사기예요", reporter_nickname: reporter.nickname, reported_text: null },
        ],
      });
    },
  );

  test("shows a reported secret comment with the title of its post", async () => {
    const target = await createSecretComment();
    await submitReport(reporter, target);
    expect(await fetchQueueItem(moderator, target)).toMatchObject({
      body: "선입금하세요",
      comment: { post_title: "냉장고 팝니다", secret: true },
    });
  });

  test("keeps the reported text after an edit", async () => {
    const target = await createPostTarget();
    await submitReport(reporter, target);
    await editPostBody(target, "고친 본문");
    expect(await fetchQueueItem(moderator, target)).toMatchObject({
      body: "고친 본문",
      reports: [{ reported_text: "제목\n본문" }],
    });
  });

  test.each([
    ["post", deletePost, "제목\n본문"],
    ["place", deletePlace, "서울치과\n大阪市中央区難波3-1"],
  ])(
    "keeps the text and author of a deleted %s",
    async (targetType, deleteTarget, expectedText) => {
      const target = await createTarget(targetType, author, moderator);
      await submitReport(reporter, target);
      await author.call(deleteTarget, { params: { id: target.target_id } });
      expect(await fetchQueueItem(moderator, target)).toMatchObject({
        status: "deleted",
        author: { id: author.id },
        reports: [{ reported_text: expectedText }],
      });
    },
  );

  test("separates a post and a comment that have the same id", async () => {
    const post = await submitPost(author);
    await submitComment(author, post, { id: post.id });
    const postTarget = { target_type: "post", target_id: post.id };
    const commentTarget = { target_type: "comment", target_id: post.id };
    await submitReport(reporter, postTarget);
    await submitReport(reporter, commentTarget);
    await submitAction(moderator, "dismiss", postTarget);
    expect(await fetchQueueItem(moderator, commentTarget)).toMatchObject({ body: "댓글" });
  });

  test("counts all reports of a target but lists only the first ten", async () => {
    const target = await createPostTarget();
    for (let index = 0; index <= MAX_LISTED_REPORTS; index++) {
      await submitReport(await server.newMember(), target);
    }
    const item = await fetchQueueItem(moderator, target);
    expect(item.report_count).toBe(11);
    expect(item.reports).toHaveLength(10);
  });

  test("lists each target once across pages, ordered by its oldest report", async () => {
    const targets = await Promise.all(Array.from({ length: PAGE_SIZE + 2 }, createPostTarget));
    for (const target of targets) await submitReport(reporter, target);
    await submitReport(moderator, targets[0]);
    const items = (await fetchQueue(moderator)).filter((item) => item.author.id === author.id);
    expect(items.map((item) => item.id)).toEqual(targets.map((target) => target.target_id));
  });

  test("counts a target with two reports once", async () => {
    const initialCounts = await moderator.call(getQueueCounts);
    const target = await createPostTarget();
    await submitReport(reporter, target);
    await submitReport(moderator, target);
    const counts = await moderator.call(getQueueCounts);
    expect(counts.reported_target_count).toBe(initialCounts.reported_target_count + 1);
  });

  test("contains no e-mail address", async () => {
    await submitReport(reporter, await createPostTarget());
    expect(JSON.stringify(await fetchQueue(moderator))).not.toContain("@");
  });
});
