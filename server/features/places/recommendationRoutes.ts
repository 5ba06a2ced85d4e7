import { and, count, desc, eq, lt, ne, not, sql } from "drizzle-orm";

import {
  getRecommendations,
  listTips,
  recommendPlace,
  withdrawRecommendation,
} from "@/contract/recommendations";
import type { Context } from "@/server/context";
import type { Database } from "@/server/infrastructure/database/connection";
import { createMemberPlaceholder } from "@/server/infrastructure/database/preparedStatements";
import { onlyRow } from "@/server/infrastructure/database/results";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { PAGE_LIMIT, toPage } from "@/server/infrastructure/http/paging";
import type { Member } from "@/server/infrastructure/identity/sessions";
import { users } from "@/server/infrastructure/identity/tables";
import { hasBlocked } from "@/server/services/blocks/visibility";

import { createPlaceReader } from "./reading";
import { lockPlace } from "./status";
import { recommendations } from "./tables";
import { deleteRecommendations } from "./tipContent";
import { maySeePlace, ownsPlace } from "./visibility";

const { id, seq, place_id, author_id, tip, status, hidden_reason, created_at } = recommendations;

/** An undefined `newTip` keeps the tip of an existing recommendation. */
async function saveRecommendation(
  tx: Database,
  member: Member,
  { placeId, newTip }: { placeId: string; newTip?: string },
  now: Date,
): Promise<void> {
  const place = await lockPlace(tx, placeId);
  if (!maySeePlace(member, place)) throw new ApiError("not_found");
  if (ownsPlace(member, place)) throw new ApiError("forbidden");
  if (place.status !== "verified") throw new ApiError("wrong_state");

  const isOwn = and(eq(place_id, placeId), eq(author_id, member.id));
  const [existing] = await tx.select().from(recommendations).where(isOwn).for("update");
  if (!existing) {
    await tx
      .insert(recommendations)
      .values({ place_id: placeId, author_id: member.id, tip: newTip, created_at: now });
  } else if (newTip !== undefined && newTip !== existing.tip) {
    if (existing.status === "hidden") throw new ApiError("wrong_state");
    await tx
      .update(recommendations)
      .set({ tip: newTip, revision: existing.revision + 1 })
      .where(isOwn);
  }
}

export function registerRecommendationRoutes({ route, db, clock }: Context): void {
  const readPlace = createPlaceReader(db);
  const viewerId = createMemberPlaceholder("viewerId");
  const isOfPlace = eq(place_id, sql.placeholder("placeId"));

  const summaryQuery = db
    .select({
      count: count(),
      mine: sql<{ tip: string; hidden_reason: string | null } | null>`
        json_agg(json_build_object('tip', ${tip}, 'hidden_reason', ${hidden_reason}))
          filter (where ${author_id} = ${viewerId}) -> 0`,
    })
    .from(recommendations)
    .where(isOfPlace)
    .prepare("recommendation_summary");

  const tipsQuery = db
    .select({ id, seq, author_id, author_nickname: users.nickname, tip, created_at })
    .from(recommendations)
    .innerJoin(users, eq(users.id, author_id))
    .where(
      and(
        isOfPlace,
        lt(seq, sql.placeholder("cursor")),
        ne(tip, ""),
        eq(status, "visible"),
        not(hasBlocked(viewerId, author_id)),
      ),
    )
    .orderBy(desc(seq))
    .limit(PAGE_LIMIT)
    .prepare("place_tips");

  route(getRecommendations, async ({ member, params }) => {
    await readPlace(member, params.id);
    return summaryQuery.execute({ placeId: params.id, viewerId: member?.id ?? null }).then(onlyRow);
  });

  route(listTips, async ({ member, params, query: { cursor = Number.MAX_SAFE_INTEGER } }) => {
    await readPlace(member, params.id);
    return toPage(
      await tipsQuery.execute({ placeId: params.id, viewerId: member?.id ?? null, cursor }),
    );
  });

  route(recommendPlace, ({ member, params, body }) =>
    db.transaction((tx) =>
      saveRecommendation(tx, member, { placeId: params.id, newTip: body.tip }, clock.now()),
    ),
  );

  route(withdrawRecommendation, ({ member, params }) =>
    db.transaction((tx) =>
      deleteRecommendations(tx, and(eq(place_id, params.id), eq(author_id, member.id))),
    ),
  );
}
