import { and, desc, eq, inArray, lt, type SQL, sql } from "drizzle-orm";

import type { ContentKind, NoticeRules, ReportRules, Target } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";
import { onlyRow } from "@/server/infrastructure/database/results";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { ROWS_TO_FETCH } from "@/server/infrastructure/http/paging";
import { deleteNotices, notify } from "@/server/services/notices/notify";

import { places, recommendations } from "./tables";
import { IS_LISTED } from "./visibility";

const HEADLINES = {
  tip_hidden: "운영진이 내 팁을 숨겼어요",
  tip_restored: "숨겨졌던 내 팁이 복구됐어요",
};
type TipNoticeKind = keyof typeof HEADLINES;

const TIP_NOTICES: NoticeRules<TipNoticeKind, { name: string }> = {
  kinds: Object.keys(HEADLINES) as TipNoticeKind[],
  idColumn: recommendations.id,
  joins: sql`join ${places} on ${places.id} = ${recommendations.place_id}`,
  fields: { name: places.name },
  isVisibleTo: (recipientId) => sql`${eq(recommendations.author_id, recipientId)} and ${IS_LISTED}`,
  formatNotice: ({ kind, detail }, { name }) => ({
    headline: HEADLINES[kind],
    subject: name,
    quote: detail,
  }),
};

async function selectTargets(db: Database, ...conditions: SQL[]): Promise<Target[]> {
  const rows = await db
    .select({ recommendation: recommendations, placeName: places.name })
    .from(recommendations)
    .innerJoin(places, eq(places.id, recommendations.place_id))
    .where(and(...conditions))
    .orderBy(desc(recommendations.seq))
    .limit(ROWS_TO_FETCH);
  return rows.map(({ recommendation, placeName }) => ({
    ...recommendation,
    target_type: "tip",
    title: placeName,
    body: recommendation.tip,
    photo_urls: [],
  }));
}

async function lockTip(tx: Database, id: string): Promise<void> {
  await tx
    .select({ id: recommendations.id })
    .from(recommendations)
    .where(eq(recommendations.id, id))
    .for("no key update");
}

/** Hides the tip `id` for `hidden_reason` or, when that is null, restores it. */
function setHiddenReason(
  tx: Database,
  id: string,
  hidden_reason: string | null,
): Promise<typeof recommendations.$inferSelect> {
  return tx
    .update(recommendations)
    .set({ status: hidden_reason === null ? "visible" : "hidden", hidden_reason })
    .where(eq(recommendations.id, id))
    .returning()
    .then(onlyRow);
}

const TIP_REPORTS: ReportRules = {
  async lockForReport(tx, id) {
    await lockTip(tx, id);
    const isVisible = eq(recommendations.status, "visible");
    const [target] = await selectTargets(tx, eq(recommendations.id, id), isVisible, IS_LISTED);
    if (!target?.body) throw new ApiError("not_found");
    return target;
  },
  lockForModeration: lockTip,
  findTargets: (db, ids) => selectTargets(db, inArray(recommendations.id, ids)),
  listHiddenTargets: (db, cursor) =>
    selectTargets(db, eq(recommendations.status, "hidden"), lt(recommendations.seq, cursor)),
  async hideTarget(tx, { id, status }, reason, now) {
    const { author_id: to, place_id } = await setHiddenReason(tx, id, reason);
    if (status === "hidden") return;
    await notify(
      tx,
      { kind: "tip_hidden", to, subject_id: id, link: { place_id }, detail: reason },
      now,
    );
  },
  async restoreTarget(tx, id, now) {
    const { author_id: to, place_id } = await setHiddenReason(tx, id, null);
    await notify(tx, { kind: "tip_restored", to, subject_id: id, link: { place_id } }, now);
  },
};

/** Account deletion erases recommendations through their foreign key. */
export const TIP_CONTENT: ContentKind = { type: "tip", notices: TIP_NOTICES, reports: TIP_REPORTS };

/** Deletes the recommendations that match `condition`, with the notices about their tips. */
export async function deleteRecommendations(
  tx: Database,
  condition: SQL | undefined,
): Promise<void> {
  const deletedRows = await tx
    .delete(recommendations)
    .where(condition)
    .returning({ id: recommendations.id });
  const ids = deletedRows.map(({ id }) => id);
  if (ids.length > 0) await deleteNotices(tx, TIP_NOTICES.kinds, ids);
}
