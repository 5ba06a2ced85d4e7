import { listReportedTargets, moderateTarget } from "@/contract/moderation";
import { setPlaceStatus } from "@/contract/places";
import { listTips, recommendPlace } from "@/contract/recommendations";
import { createReport, type RestorableType, type TargetRef } from "@/contract/reports";
import type { Caller } from "@/dev/server/callers";

import { submitComment, submitPost } from "./community";
import { fetchAllPages } from "./paging";
import { submitPendingPlace } from "./places";

/** Creates a publicly visible target of `author`. */
export async function createTarget(
  targetType: RestorableType,
  author: Caller,
  moderator: Caller,
): Promise<TargetRef> {
  const factories = {
    post: () => submitPost(author),
    comment: async () => submitComment(author, await submitPost(moderator)),
    async place() {
      const { id } = await submitPendingPlace(author);
      return moderator.call(setPlaceStatus, { params: { id }, body: { status: "verified" } });
    },
    async tip() {
      const params = { id: (await submitPendingPlace(moderator)).id };
      await author.call(recommendPlace, { params, body: { tip: "예약하고 가세요" } });
      return (await author.call(listTips, { params })).items[0];
    },
  };
  const { id } = await factories[targetType]();
  return { target_type: targetType, target_id: id };
}

export function submitReport(reporter: Caller, target: TargetRef, reason = "광고예요") {
  return reporter.call(createReport, { body: { ...target, reason } });
}

export function submitAction(moderator: Caller, action: string, target: TargetRef, fields = {}) {
  const body = { ...target, action, reason: "운영 정책 위반", ...fields };
  return moderator.call(moderateTarget, { body });
}

export function fetchQueue(moderator: Caller) {
  return fetchAllPages(moderator, listReportedTargets);
}

export async function fetchQueueItem(moderator: Caller, target: TargetRef) {
  const queue = await fetchQueue(moderator);
  return queue.find(
    (item) => item.id === target.target_id && item.target_type === target.target_type,
  );
}
