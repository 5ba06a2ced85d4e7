import { and, count, desc, eq, gt, isNotNull, isNull, or, sql, sum } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { JapanDate } from "@/contract/japanTime";
import type { Ranking } from "@/contract/study";
import type { Database } from "@/server/infrastructure/database/connection";
import {
  createLiteralLimit,
  createMemberPlaceholder,
} from "@/server/infrastructure/database/preparedStatements";
import { type User, users } from "@/server/infrastructure/identity/tables";
import { hasBlocked } from "@/server/services/blocks/visibility";

import { scoreHistogram, weeklyScores } from "./tables";

export const RANKING_SIZE = 50;
export const RANKING_ORDER = [
  desc(weeklyScores.correct_count),
  weeklyScores.reached_at,
  weeklyScores.user_id,
];

type RankingReader = (weekStart: JapanDate, viewer: User | null) => Promise<Ranking>;

export function createRankingReader(db: Database): RankingReader {
  const week = sql.placeholder("weekStart");
  const { user_id, correct_count, reached_at, week_start } = weeklyScores;

  const isBlocked = hasBlocked(createMemberPlaceholder("viewerId"), user_id);
  const topScoresQuery = db
    .select({ user_id, nickname: users.nickname, correct_count, isBlocked })
    .from(weeklyScores)
    .innerJoin(users, eq(users.id, user_id))
    .where(and(eq(week_start, week), isNull(users.suspended_at)))
    .orderBy(...RANKING_ORDER)
    .limit(createLiteralLimit(RANKING_SIZE))
    .prepare("ranking_top_scores");

  const ownScore = alias(weeklyScores, "own_score");
  const higherScoreCount = db
    .select({ memberCount: sum(scoreHistogram.member_count) })
    .from(scoreHistogram)
    .where(
      and(
        eq(scoreHistogram.week_start, week),
        gt(scoreHistogram.correct_count, ownScore.correct_count),
      ),
    );
  const isEarlierTie = and(
    eq(correct_count, ownScore.correct_count),
    sql`(${reached_at}, ${user_id}) < (${ownScore.reached_at}, ${ownScore.user_id})`,
  );
  const earlierTieCount = db
    .select({ memberCount: count() })
    .from(weeklyScores)
    .where(and(eq(week_start, week), isEarlierTie));
  const isAhead = or(gt(correct_count, ownScore.correct_count), isEarlierTie);
  const suspendedAheadCount = db
    .select({ memberCount: count() })
    .from(users)
    .innerJoin(weeklyScores, eq(user_id, users.id))
    .where(and(isNotNull(users.suspended_at), eq(week_start, week), isAhead));
  const aheadCount = sql`coalesce(${higherScoreCount}, 0) + ${earlierTieCount}`;
  const ownRankQuery = db
    .select({
      rank: sql`1 + ${aheadCount} - ${suspendedAheadCount}`.mapWith(Number),
      correct_count: ownScore.correct_count,
    })
    .from(ownScore)
    .where(and(eq(ownScore.user_id, sql.placeholder("userId")), eq(ownScore.week_start, week)))
    .prepare("ranking_own_rank");

  return async (weekStart, viewer) => {
    const rows = await topScoresQuery.execute({ weekStart, viewerId: viewer?.id ?? null });
    // Ranks are assigned before the filter, so that blocking a member improves no rank.
    const items = rows
      .map((row, index) => ({ ...row, rank: index + 1 }))
      .filter((row) => !row.isBlocked);
    if (!viewer || viewer.suspended_at) return { items, me: null };
    const ownItem = items.find((item) => item.user_id === viewer.id);
    if (ownItem) return { items, me: ownItem };
    const [ownRank] = await ownRankQuery.execute({ weekStart, userId: viewer.id });
    return { items, me: ownRank ? { ...ownRank, nickname: viewer.nickname } : null };
  };
}
