import type { ReactNode } from "react";

import { Screen } from "@/components/ui/Screen";
import { EmptyState } from "@/components/ui/States";
import { useGoBack } from "@/hooks/navigation/useGoBack";

/** For a plan or trip that is not on the phone. It is blank while it `isClosing` after a deletion. */
export function MissingPlanScreen({ isClosing }: { isClosing?: boolean }): ReactNode {
  const goBack = useGoBack();
  return (
    <Screen title="일정">
      {!isClosing && (
        <EmptyState
          icon="calendar"
          title="일정을 찾을 수 없어요"
          message="삭제됐거나 이 휴대폰에 없는 일정이에요"
          action={{ label: "돌아가기", onPress: goBack }}
        />
      )}
    </Screen>
  );
}
