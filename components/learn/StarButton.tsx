import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import type { Sentence } from "@/content/learning/types";
import { useRecords } from "@/hooks/sync/useRecords";
import { setSentenceStarred } from "@/stores/learn/starredSentences";

export function StarButton({ sentence }: { sentence: Sentence }): ReactNode {
  const isStarred = useRecords("starred_sentences").has(String(sentence.id));
  return (
    <IconButton
      icon={isStarred ? "star" : "starOutline"}
      label={`${isStarred ? "별표 빼기" : "별표 달기"}: ${sentence.ko}`}
      ink={isStarred ? "warning" : "tint"}
      ground={isStarred ? "warningSoft" : "tintSoft"}
      onPress={() => setSentenceStarred(sentence.id, !isStarred)}
    />
  );
}
