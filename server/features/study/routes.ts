import { japanDate, mondayOf } from "@/contract/japanTime";
import { getRanking, getStudyChanges, recoverStudy, submitAttempts } from "@/contract/study";
import type { Context } from "@/server/context";

import { applyBatch } from "./attempts";
import { readChanges } from "./progressReader";
import { createRankingReader } from "./ranking";
import { recoverProgress } from "./recovery";

export function registerStudyRoutes(context: Context): void {
  const { route, db, clock } = context;
  const readRanking = createRankingReader(db);

  route(submitAttempts, async ({ member, body }) => {
    await applyBatch(context, member.id, body);
    return readChanges(db, member.id, body.since);
  });

  route(recoverStudy, ({ member, body }) => recoverProgress(context, member.id, body));

  route(getStudyChanges, ({ member, query }) => readChanges(db, member.id, query.since));

  route(getRanking, ({ member }) => readRanking(mondayOf(japanDate(clock.now())), member));
}
