import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/States";

export function EmptyErrorNote({ onStartQuiz }: { onStartQuiz(): void }): ReactNode {
  return (
    <EmptyState
      icon="checkCircle"
      title="다시 볼 단어가 없어요"
      message="퀴즈에서 틀린 단어가 여기에 모여요"
      action={{ label: "퀴즈 풀기", onPress: onStartQuiz }}
    />
  );
}
