import { useSyncExternalStore } from "react";

import { useAccount } from "@/hooks/account/useAccount";
import { useIsUpdateRequired } from "@/hooks/api/useAppUpdate";
import { useConnection } from "@/providers/ConnectionProvider";
import type { SyncChannel } from "@/stores/sync/channel";

/** Whether the first sync of `channel` is failing. False for a guest or an outdated app. */
export function useIsAccountUnreachable(channel: SyncChannel): boolean {
  const { sync } = useConnection();
  const isSignedIn = useAccount() !== null;
  const isUpdateRequired = useIsUpdateRequired();
  const isUnreachable = useSyncExternalStore(sync.subscribe, () =>
    sync.isFirstSyncFailing(channel),
  );
  return isSignedIn && !isUpdateRequired && isUnreachable;
}
