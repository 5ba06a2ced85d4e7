import { useRouter } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";

import { EmptyState } from "@/components/ui/States";
import { useAccount } from "@/hooks/account/useAccount";

/** Shows its children to a member, and to a guest the `reason` to sign in. */
export function MembersOnly({
  reason,
  children,
}: PropsWithChildren<{ reason: string }>): ReactNode {
  const router = useRouter();
  if (useAccount()) return children;
  return (
    <EmptyState
      icon="person"
      title="로그인이 필요해요"
      message={reason}
      action={{ label: "로그인", onPress: () => router.navigate("/sign-in") }}
    />
  );
}
