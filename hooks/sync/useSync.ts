import { useCallback, useEffect } from "react";

import { useConnection } from "@/providers/ConnectionProvider";

import { useAccount } from "@/hooks/account/useAccount";
import { useWhenReachable } from "@/hooks/api/useWhenReachable";

/** Syncs after each change, at start and sign-in, on reconnect and on return to the app. */
export function useSync(): void {
  const { sync } = useConnection();
  const memberId = useAccount()?.id;
  useEffect(() => sync.watchChanges(), [sync]);
  useWhenReachable(
    useCallback(() => {
      if (memberId) void sync.syncNow();
    }, [sync, memberId]),
  );
}
