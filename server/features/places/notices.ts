import { eq } from "drizzle-orm";

import type { NoticeRules } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";
import { notify } from "@/server/services/notices/notify";

import { type PlaceRecord, places } from "./tables";

const HEADLINES = {
  place_verified: "등록한 장소가 인증됐어요",
  place_rejected: "등록한 장소가 반려됐어요",
  place_hidden: "등록한 장소가 숨겨졌어요",
  place_restored: "숨겨졌던 장소가 복구됐어요",
  place_edit_approved: "수정한 내용이 공개됐어요",
  place_edit_rejected: "수정한 내용이 반려됐어요",
};
type PlaceNoticeKind = keyof typeof HEADLINES;

export const PLACE_NOTICES: NoticeRules<PlaceNoticeKind, { name: string }> = {
  kinds: Object.keys(HEADLINES) as PlaceNoticeKind[],
  idColumn: places.id,
  fields: { name: places.name },
  isVisibleTo: (recipientId) => eq(places.owner_id, recipientId),
  formatNotice: ({ kind }, { name }) => ({ headline: HEADLINES[kind], subject: name, quote: null }),
};

export function notifyOwner(
  tx: Database,
  { id, owner_id }: PlaceRecord,
  kind: PlaceNoticeKind,
  now: Date,
): Promise<void> {
  return notify(tx, { kind, to: owner_id, subject_id: id, link: { place_id: id } }, now);
}
