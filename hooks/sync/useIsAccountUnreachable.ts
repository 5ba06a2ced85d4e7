import { useSyncExternalStore } from "react";

import { useAccount } from "@/hooks/account/useAccount";
import { useIsUpdateRequired } from "@/hooks/api/useAppUpdate";
import { useConnection } from "@/providers/ConnectionProvider";

/** Whether the first sync since sign-in or start is failing. False for a guest or an outdated app. */
export function useIsAccountUnreachable(): boolean {
  const { sync } = useConnection();
  const isSignedIn = useAccount() !== null;
  const isUpdateRequired = useIsUpdateRequired();
  const isUnreachable = useSyncExternalStore(sync.subscribe, sync.isAccountUnreachable);
  return isSignedIn && !isUpdateRequired && isUnreachable;
}
