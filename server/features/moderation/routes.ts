import {
  getQueueCounts,
  liftSuspension,
  listHiddenTargets,
  listPlacesByStatus,
  listReportedTargets,
  listSuspendedMembers,
  moderateTarget,
  suspendMember,
} from "@/contract/moderation";
import type { Context } from "@/server/context";
import { places } from "@/server/features/places/tables";
import { AWAITS_REVIEW } from "@/server/features/places/visibility";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { notifyModeratorsJob } from "@/server/services/reports/queueJob";
import { getReportRules } from "@/server/services/reports/targets";

import { applyModerationAction } from "./actions";
import { selectSuspendedMembers, setSuspension } from "./authors";
import { loadHiddenPage, loadPlacePage } from "./lists";
import { notifyModerators } from "./queueNotices";
import { countReportedTargets, loadReportPage } from "./reportQueue";

export function registerModerationRoutes(context: Context): void {
  const { route, db, clock, contentKinds, jobs } = context;

  jobs.handle(notifyModeratorsJob, ({ excludedId }) =>
    db.transaction((tx) => notifyModerators(tx, excludedId, clock.now())),
  );

  route(getQueueCounts, async () => ({
    reported_target_count: await countReportedTargets(db),
    pending_place_count: await db.$count(places, AWAITS_REVIEW),
  }));

  route(listReportedTargets, ({ query }) => loadReportPage(context, query.cursor));

  route(listHiddenTargets, ({ query }) => loadHiddenPage(context, query.target_type, query.cursor));

  route(listPlacesByStatus, ({ query }) => loadPlacePage(db, query.status, query.cursor));

  route(moderateTarget, ({ body }) => {
    const rules = getReportRules(contentKinds, body.target_type);
    return db.transaction((tx) => applyModerationAction(tx, rules, body, clock.now()));
  });

  route(listSuspendedMembers, async () => ({
    items: await selectSuspendedMembers(db),
    next_cursor: null,
  }));

  route(suspendMember, async ({ params, member }) => {
    if (params.id === member.id) throw new ApiError("forbidden");
    await setSuspension(db, params.id, clock.now());
  });

  route(liftSuspension, ({ params }) => setSuspension(db, params.id, null));
}
