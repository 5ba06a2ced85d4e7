import { createAnnouncement } from "@/contract/announcements";
import { createComment, markHelpful } from "@/contract/comments";
import type { EndpointInput } from "@/contract/endpoint";
import { HOUR_MS, inJapan, MINUTE_MS } from "@/contract/japanTime";
import { attendMeetup } from "@/contract/meetups";
import { listMyPlaces } from "@/contract/places";
import { createPost, selectAnswer, updatePost } from "@/contract/posts";
import { savePost } from "@/contract/savedPosts";
import type { SampleContext } from "@/dev/sample/load";
import { uploadIllustration } from "@/dev/sample/photos";
import type { MemberCaller } from "@/dev/server/callers";

import { CLOSE_UP_VIEW_BOX, drawScene } from "./illustrations";
import { SAMPLE_JOBS } from "./jobs";
import { SAMPLE_MEETUPS } from "./meetups";
import { SAMPLE_QUESTIONS } from "./questions";
import { SAMPLE_SALES } from "./sales";
import type { SampleJob, SampleMeetup, SamplePost, SampleSale } from "./types";

const LAST_ROUND_AGE_MS = 2 * HOUR_MS;
const ROUND_INTERVAL_MS = 7 * HOUR_MS;
const COMMENT_INTERVAL_MS = 8 * MINUTE_MS;

const TRADE_ANNOUNCEMENT = {
  board: "trade",
  title: "직접 만나서 확인하고 거래해요",
  body: "물건을 보기 전에 돈을 먼저 보내 달라고 하면 거래를 멈추고 신고해 주세요.",
} as const;

async function createThread(
  { members, clock }: SampleContext,
  {
    author,
    comments = [],
    savedBy = [],
    attendees = [],
    changes,
    ...content
  }: SamplePost & EndpointInput<typeof createPost>["body"],
): Promise<void> {
  const post = await members[author].call(createPost, { body: content });
  const params = { id: post.id };
  for (const attendee of attendees) await members[attendee].call(attendMeetup, { params });
  let previousCommentId: string | undefined;
  for (const [commenter, body, { secret, isReply, isSelected, helpfulTo = [] } = {}] of comments) {
    clock.advance(COMMENT_INTERVAL_MS);
    const parent_id = isReply ? previousCommentId : null;
    const comment = await members[commenter].call(createComment, {
      params,
      body: { body, secret, parent_id },
    });
    if (isSelected)
      await members[author].call(selectAnswer, { params, body: { comment_id: comment.id } });
    for (const voter of helpfulTo)
      await members[voter].call(markHelpful, { params: { id: comment.id } });
    previousCommentId = comment.id;
  }
  for (const saver of savedBy) await members[saver].call(savePost, { params });
  if (changes) await members[author].call(updatePost, { params, body: changes });
}

async function createSale(
  context: SampleContext,
  { illustration, ...sale }: SampleSale,
): Promise<void> {
  const seller = context.members[sale.author];
  const scenes = illustration
    ? [drawScene(illustration), drawScene(illustration, CLOSE_UP_VIEW_BOX)]
    : [];
  const photo_urls = await Promise.all(scenes.map((svg) => uploadIllustration(seller, svg)));
  await createThread(context, { ...sale, board: "trade", photo_urls });
}

async function getEmployerFields(
  owner: MemberCaller,
): Promise<Partial<SampleJob> & { place_id: string }> {
  const { items } = await owner.call(listMyPlaces, { query: {} });
  const place = items.findLast(
    ({ status, category }) => status === "verified" && category === "restaurant",
  );
  if (!place?.phone) throw new Error(`Member ${owner.id} has no verified restaurant with a phone.`);
  const { id, name, address, phone } = place;
  return {
    place_id: id,
    workplace: name,
    employer_name: name,
    employer_address: address,
    employer_contact: phone,
  };
}

async function createJob(context: SampleContext, { linksPlace, ...job }: SampleJob): Promise<void> {
  const employerFields = linksPlace && (await getEmployerFields(context.members[job.author]));
  await createThread(context, { ...job, ...employerFields, board: "job" });
}

async function createMeetup(
  context: SampleContext,
  { schedule, ...meetup }: SampleMeetup,
): Promise<void> {
  const nextWeek = inJapan(Date.now()).add(1, "week");
  const meet_at = nextWeek.day(schedule.weekday).hour(schedule.hour).startOf("hour").toISOString();
  await createThread(context, { ...meetup, board: "meetup", meet_at });
}

/** Each board's samples are ordered newest first. Boards are interleaved so `seq` follows time. */
export async function loadSamplePosts(context: SampleContext): Promise<void> {
  const boards = [SAMPLE_QUESTIONS, SAMPLE_JOBS, SAMPLE_MEETUPS, SAMPLE_SALES];
  const roundCount = Math.max(...boards.map((samples) => samples.length));
  for (let index = roundCount - 1; index >= 0; index--) {
    context.clock.set(Date.now() - LAST_ROUND_AGE_MS - index * ROUND_INTERVAL_MS);
    const question = SAMPLE_QUESTIONS[index];
    const job = SAMPLE_JOBS[index];
    const meetup = SAMPLE_MEETUPS[index];
    const sale = SAMPLE_SALES[index];
    if (question) await createThread(context, { ...question, board: "qa" });
    if (job) await createJob(context, job);
    if (meetup) await createMeetup(context, meetup);
    if (sale) await createSale(context, sale);
    // Dates the keyword notices with their posts.
    await context.server.jobs.runDue();
  }
  await context.members.moderator.call(createAnnouncement, { body: TRADE_ANNOUNCEMENT });
}
