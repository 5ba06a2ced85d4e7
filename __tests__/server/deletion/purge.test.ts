import { readdir } from "node:fs/promises";
import path from "node:path";

import { requestCode } from "@/contract/account";
import { blockMember } from "@/contract/blocks";
import { DAY_MS } from "@/contract/japanTime";
import { suspendMember } from "@/contract/moderation";
import { setPlaceStatus } from "@/contract/places";
import { changePlans } from "@/contract/plans";
import { setPushPreference } from "@/contract/push";
import { savePost } from "@/contract/savedPosts";
import { submitAttempts } from "@/contract/study";
import { changeRecords } from "@/contract/records";
import { recommendPlace } from "@/contract/recommendations";
import { changeTicks } from "@/contract/ticks";
import { shareSampleTrip } from "@/dev/sample/trips";
import { attendances, helpfulVotes } from "@/server/features/community/tables";
import { closedWeeks, finalRanks } from "@/server/features/study/tables";
import { users } from "@/server/infrastructure/identity/tables";
import { openChat, submitMessage } from "@/test-utils/chat";
import { fetchPost, submitComment, submitSale, submitPost } from "@/test-utils/community";
import { findTablesContaining, submitDeletion } from "@/test-utils/deletion";
import { submitReport } from "@/test-utils/moderation";
import { createSubscriber } from "@/test-utils/notices";
import { listPhotoFiles, uploadTestPhoto } from "@/test-utils/photos";
import { submitPendingPlace } from "@/test-utils/places";
import {
  createAttemptBatch,
  createPlanChanges,
  createRecordChanges,
  createTickChanges,
} from "@/test-utils/routes/bodies";
import { setUpTestServer } from "@/test-utils/server";

const REPORT_REASON = "탈퇴할 회원의 신고";

/** Creates a suspended `member` with data in every feature, and a `moderator` with one post. */
async function createFixture(server) {
  const member = await createSubscriber(server, "냉장고");
  const moderator = await server.newMember({ moderator: true });
  // The fifth photo remains a draft.
  const photoUrls = await Promise.all(Array.from({ length: 5 }, () => uploadTestPhoto(member)));

  const ownPost = await submitSale(member, { photo_urls: [photoUrls[0]] });
  const otherPost = await submitSale(moderator, {
    title: "냉장고",
    photo_urls: [await uploadTestPhoto(moderator)],
  });
  const comment = await submitComment(member, otherPost, { secret: true });
  await submitComment(moderator, otherPost, { parent_id: comment.id });
  await submitMessage(member, await openChat(member, otherPost), { photo_urls: [photoUrls[3]] });
  await submitPendingPlace(member, { photo_urls: [photoUrls[1]] });
  const { id } = await submitPendingPlace(member, { photo_urls: [photoUrls[2]] });
  await moderator.call(setPlaceStatus, { params: { id }, body: { status: "verified" } });
  const recommendedPlace = await submitPendingPlace(moderator);
  await member.call(recommendPlace, {
    params: { id: recommendedPlace.id },
    body: { tip: "친절해요" },
  });
  await submitReport(member, { target_type: "post", target_id: otherPost.id }, REPORT_REASON);
  await submitReport(moderator, { target_type: "post", target_id: ownPost.id });
  await server.db.insert(helpfulVotes).values({ comment_id: comment.id, user_id: member.id });
  await member.call(savePost, { params: otherPost });
  await member.call(setPushPreference, { params: { id: "chat" }, body: { enabled: false } });
  await member.call(changePlans, { body: createPlanChanges() });
  await shareSampleTrip(member, "2030-04-01");
  await member.call(changeTicks, { body: createTickChanges() });
  await member.call(changeRecords, { body: createRecordChanges() });
  await member.call(submitAttempts, { body: createAttemptBatch(server.clock.now()) });
  await member.call(requestCode, { body: { email: member.email } });
  await server.jobs.runDue();
  const week = { week_start: "2026-01-05" };
  await server.db.insert(closedWeeks).values(week);
  await server.db
    .insert(finalRanks)
    .values({ ...week, user_id: member.id, rank: 1, correct_count: 1 });
  const formerMember = await server.newMember();
  await submitPost(formerMember);
  await member.call(blockMember, { params: { id: formerMember.id } });
  await submitDeletion(formerMember, { deleteContent: false });
  await member.call(blockMember, { params: { id: moderator.id } });
  await moderator.call(blockMember, { params: { id: member.id } });
  // Inserted directly, so that `otherPost` stays the moderator's only post.
  await server.db
    .insert(attendances)
    .values({ post_id: otherPost.id, user_id: member.id, status: "attending" });
  await moderator.call(suspendMember, { params: { id: member.id } });
  return { member, moderator, photoUrls, otherPost };
}

describe.each([false, true])("30 days after a deletion with deleteContent=%s", (deleteContent) => {
  const server = setUpTestServer();
  let fixture, populatedTables;

  beforeAll(async () => {
    fixture = await createFixture(server);
    populatedTables = await findTablesContaining(server, fixture.member.id);
    await submitDeletion(fixture.member, { deleteContent });
    server.clock.advance(30 * DAY_MS);
    await server.runScheduled("purge_deleted_accounts");
  });

  test("the fixture had populated every table that references `users`", async () => {
    const { rows } = await server.pool.query(
      "select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass",
    );
    expect(populatedTables).toEqual(
      expect.arrayContaining(["users", ...rows.map(({ name }) => name)]),
    );
  });

  test.each(["id", "email", "nickname"])("no table contains the member's %s", async (field) => {
    expect(await findTablesContaining(server, fixture.member[field])).toEqual([]);
  });

  test("the tombstone is deleted", async () => {
    expect(await server.db.select({ id: users.id }).from(users)).toEqual([
      { id: fixture.moderator.id },
    ]);
  });

  test("no table contains the member's report", async () => {
    expect(await findTablesContaining(server, REPORT_REASON)).toEqual([]);
  });

  test("no table references the member's photos", async () => {
    for (const url of fixture.photoUrls) {
      expect(await findTablesContaining(server, path.posix.basename(url))).toEqual([]);
    }
  });

  test("the photo directory contains only the other member's photo", async () => {
    const { photo_urls } = await fetchPost(server.guest, fixture.otherPost);
    const otherFiles = await listPhotoFiles(server.photoDirectory, photo_urls[0]);
    expect(otherFiles).toHaveLength(2);
    const fileNames = await readdir(server.photoDirectory);
    expect(fileNames.filter((name) => name.endsWith(".jpg"))).toEqual(otherFiles);
  });
});
