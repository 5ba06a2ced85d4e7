import { and, count, desc, eq, gt, sql, sum } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { JapanDate } from "@/contract/japanTime";
import type { Ranking } from "@/contract/study";
import type { Database } from "@/server/infrastructure/database/connection";
import { createLiteralLimit } from "@/server/infrastructure/database/preparedStatements";
import { type User, users } from "@/server/infrastructure/identity/tables";

import { scoreHistogram, weeklyScores } from "./tables";

const RANKING_SIZE = 50;

type RankingReader = (weekStart: JapanDate, viewer: User | null) => Promise<Ranking>;

export function createRankingReader(db: Database): RankingReader {
  const week = sql.placeholder("weekStart");
  const { user_id, correct_count, reached_at, week_start } = weeklyScores;

  const topScoresQuery = db
    .select({ user_id, nickname: users.nickname, correct_count })
    .from(weeklyScores)
    .innerJoin(users, eq(users.id, user_id))
    .where(eq(week_start, week))
    .orderBy(desc(correct_count), reached_at, user_id)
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
  const earlierTieCount = db
    .select({ memberCount: count() })
    .from(weeklyScores)
    .where(
      and(
        eq(week_start, week),
        eq(correct_count, ownScore.correct_count),
        sql`(${reached_at}, ${user_id}) < (${ownScore.reached_at}, ${ownScore.user_id})`,
      ),
    );
  const ownRankQuery = db
    .select({
      rank: sql`1 + coalesce(${higherScoreCount}, 0) + ${earlierTieCount}`.mapWith(Number),
      correct_count: ownScore.correct_count,
    })
    .from(ownScore)
    .where(and(eq(ownScore.user_id, sql.placeholder("userId")), eq(ownScore.week_start, week)))
    .prepare("ranking_own_rank");

  return async (weekStart, viewer) => {
    const rows = await topScoresQuery.execute({ weekStart });
    const items = rows.map((row, index) => ({ ...row, rank: index + 1 }));
    if (!viewer) return { items, me: null };
    const ownItem = items.find((item) => item.user_id === viewer.id);
    if (ownItem) return { items, me: ownItem };
    const [ownRank] = await ownRankQuery.execute({ weekStart, userId: viewer.id });
    return { items, me: ownRank ? { ...ownRank, nickname: viewer.nickname } : null };
  };
}
