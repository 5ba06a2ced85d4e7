import type { SampleMembers } from "@/dev/sample/members";

type MemberName = keyof SampleMembers;

interface CommentOptions {
  secret?: boolean;
  /** Replies to the preceding comment. */
  isReply?: boolean;
  isSelected?: boolean;
}

export interface SamplePost {
  author: MemberName;
  title: string;
  body: string;
  comments?: [author: MemberName, body: string, options?: CommentOptions][];
}

export interface SampleSale extends SamplePost {
  price_yen: number;
  isSold?: boolean;
  /** SVG shapes on a 120 × 120 canvas, uploaded as the post's photo. */
  illustration?: string;
}

export interface SampleJob extends SamplePost {
  wage_text: string;
}

export interface SampleMeetup extends SamplePost {
  meet_place: string;
  /** `weekday` is 0 for Sunday; `hour` is in Japan time. */
  schedule: { weekday: number; hour: number };
}
