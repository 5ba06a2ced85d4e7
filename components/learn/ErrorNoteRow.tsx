import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { useDeferredProgress } from "@/hooks/learn/useDeferredProgress";
import { isInErrorNote } from "@/services/learn/errorNote";

export function ErrorNoteRow(): ReactNode {
  const missedCount = Object.values(useDeferredProgress().words).filter(isInErrorNote).length;
  return (
    <LinkRow
      title="오답 노트"
      detail={missedCount > 0 ? `다시 볼 단어 ${missedCount}개` : "틀린 단어가 여기에 모여요"}
      icon="note"
      hue="red"
      href="/learn/error-note"
    />
  );
}
