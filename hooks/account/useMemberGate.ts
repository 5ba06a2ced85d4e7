import { useRouter } from "expo-router";

import { deferUntilSignIn } from "@/stores/account/afterSignIn";

import { useAccount } from "./useAccount";

/** Runs an action at once for a member. A guest signs in first, and then the action goes ahead. */
export function useMemberGate(): (action: () => void) => void {
  const router = useRouter();
  const account = useAccount();
  return (action) => {
    if (account) return action();
    deferUntilSignIn(action);
    router.navigate("/sign-in");
  };
}
