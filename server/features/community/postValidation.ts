import { and, eq } from "drizzle-orm";

import { POST_WARD_NAMES } from "@/content/postWards";
import { places } from "@/server/features/places/tables";
import { IS_LISTED } from "@/server/features/places/visibility";
import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";

import type { PostRow } from "./tables";

async function isOwnVerifiedPlace(
  db: Database,
  placeId: string,
  ownerId: string,
): Promise<boolean> {
  const condition = and(eq(places.id, placeId), eq(places.owner_id, ownerId), IS_LISTED);
  return (await db.$count(places, condition)) > 0;
}

/** Checks the new or changed `values` of `post` against what a schema cannot know. */
export async function validatePostValues(
  db: Database,
  post: { author_id: string; attendee_count: number },
  values: Partial<PostRow>,
  now: Date,
): Promise<void> {
  const { meet_at, capacity, ward_id, place_id } = values;
  const fields: Record<string, string> = {};
  if (meet_at && meet_at <= now) fields.meet_at = "앞으로 다가올 날짜와 시간을 골라 주세요";
  if (capacity && capacity < post.attendee_count)
    fields.capacity = `이미 참석하는 ${post.attendee_count}명보다 적게 정할 수 없어요`;
  if (ward_id && !POST_WARD_NAMES.has(ward_id)) fields.ward_id = "목록에 있는 지역을 골라 주세요";
  if (place_id && !(await isOwnVerifiedPlace(db, place_id, post.author_id)))
    fields.place_id = "내가 등록하고 인증받은 장소만 연결할 수 있어요";
  if (Object.keys(fields).length > 0) throw new ApiError("invalid_input", { fields });
}
