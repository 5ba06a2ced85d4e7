import { useMemberGate } from "@/hooks/account/useMemberGate";
import { SUSPENDED_MESSAGE } from "@/services/api/failure";
import { useAccountStore } from "@/stores/account/account";
import { showToast } from "@/stores/ui/toast";

/** Like `useMemberGate`, but shows a suspended member a toast instead of running `action`. */
export function usePublisherGate(): (action: () => void) => void {
  const runAsMember = useMemberGate();
  return (action) =>
    runAsMember(() => {
      if (useAccountStore.getState().account?.suspended_at) showToast(SUSPENDED_MESSAGE);
      else action();
    });
}
