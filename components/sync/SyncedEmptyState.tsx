import type { ComponentProps, ReactNode } from "react";

import { EmptyState } from "@/components/ui/States";
import { useIsAccountUnreachable } from "@/hooks/sync/useIsAccountUnreachable";
import { planAndRecordChannel } from "@/stores/planner/planChannel";

import { UNREACHABLE_TEXTS } from "./FirstSyncBanner";

/** The empty state of a list of plans or records. It does not call an account empty while the server is unreachable. */
export function SyncedEmptyState(props: ComponentProps<typeof EmptyState>): ReactNode {
  const isUnreachable = useIsAccountUnreachable(planAndRecordChannel);
  if (!isUnreachable) return <EmptyState {...props} />;
  return <EmptyState icon="offline" {...UNREACHABLE_TEXTS} action={props.action} />;
}
