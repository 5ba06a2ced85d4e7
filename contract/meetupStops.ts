import { formatJapanDateTime, inJapan, type Instant, type JapanDate, japanDate } from "./japanTime";
import type { Stop } from "./plans";
import type { PostSummary } from "./posts";

type MeetupPost = Pick<PostSummary, "id" | "title" | "meet_place" | "closed"> & {
  meet_at: Instant | null;
};
type MeetupFields = Pick<Stop, "time" | "meetup">;

export interface MeetupChange {
  message: string;
  /** Brings the stop up to date. Absent if the meetup no longer takes place on the plan's date. */
  update?: MeetupFields;
}

export function createMeetupStop(
  { id, title, meet_place }: MeetupPost,
  meetAt: Instant,
): Pick<Stop, "name"> & MeetupFields {
  const time = inJapan(meetAt).format("HH:mm");
  return { name: title, time, meetup: { post_id: id, time, place: meet_place ?? "" } };
}

/** Compares `stop` with the current `post` of its meetup, which is null if it can't be read any more. */
export function findMeetupChange(
  stop: Stop,
  planDate: JapanDate,
  post: MeetupPost | null,
): MeetupChange | undefined {
  if (!post?.meet_at) return { message: "취소됐거나 더 볼 수 없는 모임이에요" };
  if (post.closed) return { message: "모임이 취소됐어요" };
  if (japanDate(post.meet_at) !== planDate)
    return { message: `모임은 ${formatJapanDateTime(post.meet_at)}에 열려요` };
  const { time, meetup } = createMeetupStop(post, post.meet_at);
  if (time === stop.meetup?.time && post.meet_place === stop.meetup.place) return undefined;
  const hasOwnTime = stop.time !== stop.meetup?.time;
  return {
    message: "모임 시간이나 장소가 바뀌었어요",
    update: { time: hasOwnTime ? stop.time : time, meetup },
  };
}

/** `stop` as it is shown while `change` is not saved: never with an outdated time or place. */
export function applyMeetupChange(stop: Stop, change: MeetupChange): Stop {
  return { ...stop, time: null, meetup: null, ...change.update };
}

/** `stop` as others read it. If the meetup is off that day, its memo says why. */
export function toSharedStop(stop: Stop, change: MeetupChange | undefined): Stop {
  if (!change) return stop;
  return { ...applyMeetupChange(stop, change), memo: change.update ? stop.memo : change.message };
}
