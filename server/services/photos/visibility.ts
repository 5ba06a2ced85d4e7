import { and, eq, isNotNull, or, type SQL, sql } from "drizzle-orm";

import type { ContentContext, PhotoRules } from "@/server/contentKind";
import { createMemberPlaceholder } from "@/server/infrastructure/database/preparedStatements";
import { isModerator } from "@/server/infrastructure/http/access";
import type { Member } from "@/server/infrastructure/identity/sessions";
import { isPhotoInOpenReport } from "@/server/services/reports/openReports";

import { photos } from "./tables";

type VisibilityCheck = (viewer: Member | null, photoId: string) => Promise<boolean>;

const VIEWER = {
  id: createMemberPlaceholder("viewerId"),
  // The subquery hides the value from the planner, as in `createMemberPlaceholder`.
  isModerator: sql`(select ${sql.placeholder("isModerator")}::boolean)`,
};
const IS_OWN_DRAFT = and(isNotNull(photos.draft_expires_at), eq(photos.uploader_id, VIEWER.id));
const IS_EVIDENCE_FOR_VIEWER = and(VIEWER.isModerator, isPhotoInOpenReport(photos.id));

function hasVisibleParent(type: string, { idColumn, isVisibleTo }: PhotoRules): SQL {
  return sql`(${photos.parent_type} = ${type} and (
    select ${isVisibleTo(VIEWER)} from ${idColumn.table} where ${idColumn} = ${photos.parent_id}))`;
}

/** An attached photo follows the rules of its parent. A draft is visible to its uploader only. */
export function createPhotoVisibilityCheck({ db, contentKinds }: ContentContext): VisibilityCheck {
  const parentConditions = contentKinds.map(
    (kind) => kind.photos && hasVisibleParent(kind.type, kind.photos),
  );
  const visiblePhotoQuery = db
    .select({ id: photos.id })
    .from(photos)
    .where(
      and(
        eq(photos.id, sql.placeholder("photoId")),
        or(IS_OWN_DRAFT, IS_EVIDENCE_FOR_VIEWER, ...parentConditions),
      ),
    )
    .prepare("visible_photo");

  return async (viewer, photoId) => {
    const rows = await visiblePhotoQuery.execute({
      photoId,
      viewerId: viewer?.id ?? null,
      isModerator: isModerator(viewer),
    });
    return rows.length > 0;
  };
}
