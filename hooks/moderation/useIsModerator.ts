import { useAccount } from "@/hooks/account/useAccount";

/** Selects what to display only. The server checks the role on each request. */
export function useIsModerator(): boolean {
  const account = useAccount();
  return account?.role === "moderator" && !account.suspended_at;
}
