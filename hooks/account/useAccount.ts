import type { Account } from "@/contract/account";
import { useAccountStore } from "@/stores/account/account";

/** The signed-in member, or null for a guest. */
export function useAccount(): Account | null {
  return useAccountStore((state) => state.account);
}
