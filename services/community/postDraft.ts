import { z } from "zod";

import { createAnnouncement } from "@/contract/announcements";
import { inJapan, japanDate } from "@/contract/japanTime";
import { timeField } from "@/contract/planTime";
import { type Board, type Post, postContent } from "@/contract/posts";
import { messagesByField } from "@/services/ui/fieldErrors";

const EMPTY_TEXT_FIELDS = {
  title: "",
  body: "",
  price_yen: "",
  ward_id: "",
  wage_text: "",
  job_duties: "",
  workplace: "",
  employer_name: "",
  employer_address: "",
  employer_contact: "",
  place_id: "",
  meet_date: "",
  /** HH:mm. It shares the API field's name to receive that field's error. */
  meet_at: "",
  meet_place: "",
  capacity: "",
};

const announcementContent = createAnnouncement.body.extend({ isAnnouncement: z.literal(true) });

/** The compose form's values. It holds every board's extras, so switching `board` loses no input. */
export type PostDraft = typeof EMPTY_TEXT_FIELDS & {
  board: Board;
  isAnnouncement: boolean;
  photo_urls: string[];
};
type PostContent = z.input<typeof postContent> | z.input<typeof announcementContent>;

export function createEmptyDraft(board: Board): PostDraft {
  return { ...EMPTY_TEXT_FIELDS, board, isAnnouncement: false, photo_urls: [] };
}

export function isDraftEmpty({ board, isAnnouncement, ...fields }: PostDraft): boolean {
  return Object.values(fields).every((value) => value.length === 0);
}

export function createDraftFromPost(post: Post): PostDraft {
  const { board, title, body, photo_urls, meet_at } = post;
  return {
    board,
    title,
    body,
    photo_urls,
    isAnnouncement: !!post.announcement,
    price_yen: String(post.price_yen ?? ""),
    ward_id: post.ward_id ?? "",
    wage_text: post.wage_text ?? "",
    job_duties: post.job_duties ?? "",
    workplace: post.workplace ?? "",
    employer_name: post.employer_name ?? "",
    employer_address: post.employer_address ?? "",
    employer_contact: post.employer_contact ?? "",
    place_id: post.place_id ?? "",
    meet_date: meet_at ? japanDate(meet_at) : "",
    meet_at: meet_at ? inJapan(meet_at).format("HH:mm") : "",
    meet_place: post.meet_place ?? "",
    capacity: String(post.capacity ?? ""),
  };
}

/** Attributes an invalid `meet_at` timestamp to the form's date field, time field or both. */
function getMeetingErrors({ meet_date, meet_at }: PostDraft): Record<string, string> {
  const time = timeField.safeParse(meet_at);
  const errors: Record<string, string> = {};
  if (!meet_date || time.data) errors.meet_date = "날짜를 골라 주세요";
  if (!time.data) errors.meet_at = "시간을 골라 주세요";
  return errors;
}

/** Combines the date and time fields into a timestamp in Japan time, or "" if either is invalid. */
function buildMeetingTimestamp({ meet_date, meet_at }: PostDraft): string {
  const time = timeField.safeParse(meet_at).data;
  if (!meet_date || !time) return "";
  return `${meet_date}T${time}:00+09:00`;
}

/**
 * Converts a draft to a request body, validated by the same schema as on the server. That refuses an
 * empty disclosure field, so the form requires what the API lets a client omit.
 */
export const postDraftSchema = z.custom<PostDraft>().transform((draft, context): PostContent => {
  const meet_at = buildMeetingTimestamp(draft);
  const schema = draft.isAnnouncement ? announcementContent : postContent;
  const { data, error } = schema.safeParse({
    ...draft,
    meet_at,
    ward_id: draft.ward_id || null,
    place_id: draft.place_id || null,
    capacity: draft.capacity.trim() || null,
  });
  if (data) return "meet_at" in data ? { ...data, meet_at } : data;

  const { meet_at: timestampError, ...errors } = messagesByField(error);
  const meetingErrors = timestampError ? getMeetingErrors(draft) : {};
  for (const [name, message] of Object.entries({ ...errors, ...meetingErrors }))
    context.addIssue({ code: "custom", path: [name], message });
  return z.NEVER;
});
