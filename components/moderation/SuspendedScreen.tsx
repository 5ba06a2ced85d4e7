import type { ReactNode } from "react";

import { Screen } from "@/components/ui/Screen";
import { EmptyState } from "@/components/ui/States";
import { useSupportAction } from "@/hooks/account/useSupportAction";
import { SUSPENDED_MESSAGE } from "@/services/api/failure";

/** Replaces a form that a suspended member could not submit. */
export function SuspendedScreen({ title }: { title: string }): ReactNode {
  const supportAction = useSupportAction();
  return (
    <Screen title={title}>
      <EmptyState
        icon="block"
        title="이용이 정지됐어요"
        message={SUSPENDED_MESSAGE}
        action={supportAction}
      />
    </Screen>
  );
}
