import type { ComponentProps, ReactNode } from "react";

import { EmptyState } from "@/components/ui/States";
import { checkRevision } from "@/contract/sync";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiQuery } from "@/hooks/api/useApiQuery";

/** The empty state of a synced list. It does not call an account empty while the server is unreachable. */
export function SyncedEmptyState(props: ComponentProps<typeof EmptyState>): ReactNode {
  const isSignedIn = useAccount() !== null;
  const { isLoadingError } = useApiQuery(checkRevision, { query: {} }, { enabled: isSignedIn });
  if (!isLoadingError) return <EmptyState {...props} />;
  return (
    <EmptyState
      icon="offline"
      title="계정에 연결하지 못했어요"
      message="계정에 저장한 내용이 있다면 연결되는 대로 받아 와요"
    />
  );
}
