import { useCallback } from "react";

import { getAccount } from "@/contract/account";
import { useConnection } from "@/providers/ConnectionProvider";
import { refreshAccount } from "@/stores/account/account";

import { useAccount } from "./useAccount";
import { useWhenReachable } from "@/hooks/api/useWhenReachable";

/** Keeps the account current and delivers sign-outs. What fails is tried again next time. */
export function useSessionUpkeep(): void {
  const { api, session } = useConnection();
  const memberId = useAccount()?.id;
  useWhenReachable(
    useCallback(() => {
      const refresh = memberId && api.call(getAccount, {}).then(refreshAccount);
      void Promise.allSettled([refresh, session.settleSignOuts()]);
    }, [api, session, memberId]),
  );
}
