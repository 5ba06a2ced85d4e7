import type { JobField, TradeStatus } from "@/contract/posts";
import type { SampleMembers } from "@/dev/sample/members";

type MemberName = keyof SampleMembers;

interface CommentOptions {
  secret?: boolean;
  /** Replies to the preceding comment. */
  isReply?: boolean;
  isSelected?: boolean;
  helpfulTo?: MemberName[];
}

export interface SamplePost {
  author: MemberName;
  title: string;
  body: string;
  savedBy?: MemberName[];
  comments?: [author: MemberName, body: string, options?: CommentOptions][];
}

export interface SampleSale extends SamplePost {
  price_yen: number;
  ward_id?: string;
  trade_status?: TradeStatus;
  /** SVG shapes on a 120 × 120 canvas, uploaded as the post's photo. */
  illustration?: string;
}

export interface SampleJob extends SamplePost, Partial<Record<JobField, string>> {
  wage_text: string;
  closed?: boolean;
}

export interface SampleMeetup extends SamplePost {
  meet_place: string;
  capacity?: number;
  /** In order of joining. Those beyond `capacity` wait. */
  attendees?: MemberName[];
  /** `weekday` is 0 for Sunday; `hour` is in Japan time. */
  schedule: { weekday: number; hour: number };
}
