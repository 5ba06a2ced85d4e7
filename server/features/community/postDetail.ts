import { and, eq, sql } from "drizzle-orm";
import type { z } from "zod";

import type { AttendanceStatus, postDetail } from "@/contract/posts";
import { places } from "@/server/features/places/tables";
import { IS_LISTED } from "@/server/features/places/visibility";
import {
  createArrayPlaceholder,
  createBatchedLookup,
} from "@/server/infrastructure/database/batching";
import type { Database } from "@/server/infrastructure/database/connection";
import { buildJsonObject, type JsonText } from "@/server/infrastructure/database/json";
import { createLiteralLimit } from "@/server/infrastructure/database/preparedStatements";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { users } from "@/server/infrastructure/identity/tables";

import { IS_SHOWN_AUTHOR, SUMMARY_COLUMNS } from "./postQueries";
import { attendances, posts, savedPosts } from "./tables";
import { countUnblockedComments, mayOpenPost } from "./visibility";

/** Throws `not_found` unless `reader` may open the post. */
export type PostGetter = (
  id: string,
  reader: string | null,
) => Promise<JsonText<z.output<typeof postDetail>>>;

interface Lookup {
  id: string;
  reader: string | null;
}

/** A row for each `Lookup` of a batch. */
const LOOKUPS = sql`unnest(
  ${createArrayPlaceholder("ids", "uuid")}, ${createArrayPlaceholder("readers", "uuid")}
) with ordinality as lookups(id, reader)`;
const READER = sql`lookups.reader`;

const DETAIL_COLUMNS = {
  ...SUMMARY_COLUMNS,
  comment_count: countUnblockedComments(READER),
  author_role: users.role,
  body: posts.body,
  hidden_reason: posts.hidden_reason,
  employer_name: posts.employer_name,
  employer_address: posts.employer_address,
  employer_contact: posts.employer_contact,
  job_duties: posts.job_duties,
  workplace: posts.workplace,
  place_id: places.id,
  place_name: places.name,
  waiting_count: posts.waiting_count,
  // The counts spare most posts these two lookups.
  attendance: sql<AttendanceStatus | null>`case when ${posts.attendee_count} > 0 then (
    select ${attendances.status} from ${attendances}
    where ${attendances.post_id} = ${posts.id} and ${attendances.user_id} = ${READER}) end`,
  saved: sql<boolean>`${posts.save_count} > 0 and exists (
    select from ${savedPosts}
    where ${savedPosts.post_id} = ${posts.id} and ${savedPosts.user_id} = ${READER})`,
};

export function createPostGetter(db: Database): PostGetter {
  // The limit keeps this a subquery, which runs on the indexes once for each lookup.
  const post = db
    .select({ json: buildJsonObject(DETAIL_COLUMNS).as("json") })
    .from(posts)
    .leftJoin(users, IS_SHOWN_AUTHOR)
    .leftJoin(
      places,
      and(eq(places.id, posts.place_id), eq(places.owner_id, posts.author_id), IS_LISTED),
    )
    .where(and(eq(posts.id, sql`lookups.id`), mayOpenPost(READER)))
    .limit(createLiteralLimit(1))
    .as("post");
  const statement = db
    .select({ json: post.json })
    .from(LOOKUPS)
    .leftJoinLateral(post, sql`true`)
    .orderBy(sql`lookups.ordinality`)
    .prepare("posts_by_id");
  const findPost = createBatchedLookup((lookups: readonly Lookup[]) =>
    statement.execute({
      ids: lookups.map(({ id }) => id),
      readers: lookups.map(({ reader }) => reader),
    }),
  );

  return async (id, reader) => {
    const { json } = await findPost({ id, reader });
    if (!json) throw new ApiError("not_found");
    return json;
  };
}
