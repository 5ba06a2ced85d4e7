import { japanDate, mondayOf } from "@/contract/japanTime";
import {
  getPreviousRanking,
  getRanking,
  getStudyChanges,
  recoverStudy,
  submitAttempts,
} from "@/contract/study";
import { EMPTY_PROGRESS, type Progress } from "@/contract/studyProgress";
import type { Context } from "@/server/context";
import { runRevisionTransaction } from "@/server/services/sync/revisions";

import { applyBatch } from "./attempts";
import { closePreviousWeekIfDue, createPreviousRankingReader } from "./finalRanking";
import { readChanges } from "./progressReader";
import { createRankingReader } from "./ranking";
import { recoverProgress } from "./recovery";

function countEntries({ words, days }: Progress = EMPTY_PROGRESS): number {
  return Object.keys(words).length + Object.keys(days).length;
}

export function registerStudyRoutes(context: Context): void {
  const { route, db, clock, limits, jobs } = context;
  const readRanking = createRankingReader(db);
  const readPreviousRanking = createPreviousRankingReader(db);

  route(submitAttempts, async ({ member, body }) => {
    const itemCount = body.attempts.length + countEntries(body.summary);
    await limits.consumePoints("studyItems", itemCount, member.id);
    return runRevisionTransaction(context, member.id, (tx, revisions) =>
      applyBatch(tx, member.id, body, revisions.allocateRevision(), clock.now()),
    );
  });

  route(recoverStudy, async ({ member, body }) => {
    await limits.consumePoints("studyItems", countEntries(body), member.id);
    await recoverProgress(context, member.id, body);
  });

  route(getStudyChanges, ({ member, query }) => readChanges(db, member.id, query.since));

  route(getRanking, ({ member }) => readRanking(mondayOf(japanDate(clock.now())), member));

  route(getPreviousRanking, ({ member }) => readPreviousRanking(clock.now(), member));

  jobs.schedule("close_ranking", "0 * * * *", async () => {
    await closePreviousWeekIfDue(db, clock.now());
  });
}
