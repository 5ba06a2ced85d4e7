import { useCallback } from "react";

import { getAccount } from "@/contract/account";
import { useConnection } from "@/providers/ConnectionProvider";
import { refreshAccount } from "@/stores/account/account";
import { refreshCheckpoint } from "@/stores/account/checkpoint";

import { useAccount } from "./useAccount";
import { useWhenReachable } from "@/hooks/api/useWhenReachable";

/** Refreshes the account and the checkpoint, and delivers sign-outs. A failure is retried next time. */
export function useSessionUpkeep(): void {
  const { api, session } = useConnection();
  const memberId = useAccount()?.id;
  useWhenReachable(
    useCallback(() => {
      const refresh = memberId && api.call(getAccount, {}).then(refreshAccount);
      // In this order, the phone receives the checkpoint that its own sign-out has added.
      const checkpointRefresh = session.settleSignOuts().finally(() => refreshCheckpoint(api));
      void Promise.allSettled([refresh, checkpointRefresh]);
    }, [api, session, memberId]),
  );
}
