import { checkRevision } from "@/contract/sync";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiQuery } from "@/hooks/api/useApiQuery";

/** Whether the revision check, which precedes every sync, fails. Always false for a guest. */
export function useIsAccountUnreachable(): boolean {
  const isSignedIn = useAccount() !== null;
  const { isLoadingError } = useApiQuery(checkRevision, { query: {} }, { enabled: isSignedIn });
  return isSignedIn && isLoadingError;
}
