import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { useIsAccountUnreachable } from "@/hooks/sync/useIsAccountUnreachable";
import { useTickStore } from "@/stores/checklists/checklists";
import { tickChannel } from "@/stores/checklists/tickChannel";
import { useStudyStore } from "@/stores/learn/study";
import { studyChannel } from "@/stores/learn/studySync";
import type { SyncChannel } from "@/stores/sync/channel";
import { findLatestRevision } from "@/stores/sync/revisions";

export const UNREACHABLE_TEXTS = {
  title: "계정에 연결하지 못했어요",
  message: "계정에 저장한 내용이 있다면 연결되는 대로 받아 와요",
};

function UnreachableAccountBanner({ channel }: { channel: SyncChannel }): ReactNode {
  const isUnreachable = useIsAccountUnreachable(channel);
  const { title, message } = UNREACHABLE_TEXTS;
  return (
    isUnreachable && <Banner tone="warning" icon="offline" message={`${title}. ${message}.`} />
  );
}

/** Shown while the account is unreachable and none of its study progress is on the phone. */
export function StudyFirstSyncBanner(): ReactNode {
  const hasSyncedProgress = useStudyStore(({ revision }) => revision > 0);
  return !hasSyncedProgress && <UnreachableAccountBanner channel={studyChannel} />;
}

/** Shown while the account is unreachable and none of its ticks are on the phone. */
export function TickFirstSyncBanner(): ReactNode {
  const hasSyncedTicks = useTickStore(({ ticks }) => findLatestRevision(ticks) > 0);
  return !hasSyncedTicks && <UnreachableAccountBanner channel={tickChannel} />;
}
