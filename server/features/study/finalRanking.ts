import { and, eq, isNull, lt, lte, not, sql } from "drizzle-orm";

import { addDays, type JapanDate, japanDate, mondayOf } from "@/contract/japanTime";
import type { PreviousRanking } from "@/contract/study";
import type { Database } from "@/server/infrastructure/database/connection";
import {
  createLiteralLimit,
  createMemberPlaceholder,
} from "@/server/infrastructure/database/preparedStatements";
import { restoreMarker, type User, users } from "@/server/infrastructure/identity/tables";
import { hasBlocked } from "@/server/services/blocks/visibility";

import { createRankingReader, RANKING_ORDER, RANKING_SIZE } from "./ranking";
import { closedWeeks, finalRanks, weeklyScores } from "./tables";

function getPreviousWeekStart(now: Date): JapanDate {
  return addDays(mondayOf(japanDate(now)), -7);
}

/** Phones get one whole day to send their answers: after the week's end, and again after a restore. */
async function readClosingDate(db: Database, weekStart: JapanDate): Promise<JapanDate> {
  const [marker] = await db.select({ restoredAt: restoreMarker.restored_at }).from(restoreMarker);
  const sunday = addDays(weekStart, 6);
  const restoreDate = marker?.restoredAt && japanDate(marker.restoredAt);
  return addDays(restoreDate && restoreDate > sunday ? restoreDate : sunday, 2);
}

/** Copies the ranks of `weekStart` once, and deletes the copies of earlier weeks. */
function closeWeek(db: Database, weekStart: JapanDate): Promise<void> {
  const { week_start, user_id, correct_count } = weeklyScores;
  const rank = sql<number>`row_number() over (order by ${sql.join(RANKING_ORDER, sql`, `)})`;
  return db.transaction(async (tx) => {
    const [closedWeek] = await tx
      .insert(closedWeeks)
      .values({ week_start: weekStart })
      .onConflictDoNothing()
      .returning();
    if (!closedWeek) return;
    await tx.insert(finalRanks).select(
      tx
        .select({ user_id, week_start, rank: rank.as("rank"), correct_count })
        .from(weeklyScores)
        .innerJoin(users, eq(users.id, user_id))
        .where(and(eq(week_start, weekStart), isNull(users.suspended_at))),
    );
    await tx.delete(closedWeeks).where(lt(closedWeeks.week_start, weekStart));
  });
}

/** Closes last week if that is due. Returns the date on which it will close, or null once it has. */
export async function closePreviousWeekIfDue(db: Database, now: Date): Promise<JapanDate | null> {
  const weekStart = getPreviousWeekStart(now);
  if (await db.$count(closedWeeks, eq(closedWeeks.week_start, weekStart))) return null;
  const closingDate = await readClosingDate(db, weekStart);
  if (japanDate(now) < closingDate) return closingDate;
  await closeWeek(db, weekStart);
  return null;
}

/** A closed week omits deleted, suspended and blocked members, and keeps the ranks of the others. */
export function createPreviousRankingReader(
  db: Database,
): (now: Date, viewer: User | null) => Promise<PreviousRanking> {
  const readOpenRanking = createRankingReader(db);
  const { user_id, rank, correct_count } = finalRanks;
  const columns = { user_id, rank, correct_count, nickname: users.nickname };
  const isListed = and(
    eq(finalRanks.week_start, sql.placeholder("weekStart")),
    isNull(users.suspended_at),
  );
  const viewerId = createMemberPlaceholder("viewerId");
  const topRanksQuery = db
    .select(columns)
    .from(finalRanks)
    .innerJoin(users, eq(users.id, user_id))
    .where(and(isListed, lte(rank, RANKING_SIZE), not(hasBlocked(viewerId, user_id))))
    .orderBy(rank)
    .limit(createLiteralLimit(RANKING_SIZE))
    .prepare("final_top_ranks");
  const ownRankQuery = db
    .select(columns)
    .from(finalRanks)
    .innerJoin(users, eq(users.id, user_id))
    .where(and(isListed, eq(user_id, viewerId)))
    .prepare("final_own_rank");

  return async (now, viewer) => {
    const weekStart = getPreviousWeekStart(now);
    const closes_on = await closePreviousWeekIfDue(db, now);
    if (closes_on) return { ...(await readOpenRanking(weekStart, viewer)), closes_on };
    const values = { weekStart, viewerId: viewer?.id ?? null };
    const items = await topRanksQuery.execute(values);
    const [me = null] = viewer ? await ownRankQuery.execute(values) : [];
    return { items, me, closes_on };
  };
}
