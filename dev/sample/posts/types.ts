import type { EndpointInput } from "@/contract/endpoint";
import type { JobField, updatePost } from "@/contract/posts";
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
  /** A meetup's members, in order of joining. Those beyond `capacity` wait. */
  attendees?: MemberName[];
  /** The author's edit, made after the comments, saves and attendances. */
  changes?: EndpointInput<typeof updatePost>["body"];
  comments?: [author: MemberName, body: string, options?: CommentOptions][];
}

export interface SampleSale extends SamplePost {
  price_yen: number;
  ward_id?: string;

  /** SVG shapes on a 120 × 120 canvas, uploaded as the post's photo. */
  illustration?: string;
}

export interface SampleJob extends SamplePost, Partial<Record<JobField, string>> {
  wage_text: string;
  /** Links a verified restaurant of the author, which fills in the employer fields. */
  linksPlace?: boolean;
}

export interface SampleMeetup extends SamplePost {
  meet_place: string;
  capacity?: number;
  /** `weekday` is 0 for Sunday; `hour` is in Japan time. */
  schedule: { weekday: number; hour: number };
}
