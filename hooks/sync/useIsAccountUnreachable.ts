import { checkRevision } from "@/contract/sync";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useIsUpdateRequired } from "@/hooks/api/useAppUpdate";

const RETRY_INTERVAL_MS = 10_000;

/** Whether the revision check, which precedes every sync, fails. False for a guest or an outdated app. */
export function useIsAccountUnreachable(): boolean {
  const isSignedIn = useAccount() !== null;
  const canSync = !useIsUpdateRequired() && isSignedIn;
  const { data, errorUpdateCount } = useApiQuery(
    checkRevision,
    { query: {} },
    { enabled: canSync, refetchInterval: ({ state }) => (state.data ? false : RETRY_INTERVAL_MS) },
  );
  // `isError` would turn false during each retry.
  return canSync && !data && errorUpdateCount > 0;
}
