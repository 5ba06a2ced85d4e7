import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { WORD_IDS_BY_STEP } from "@/content/learning/wordLinks";
import { getWords } from "@/content/learning/words";

/** Links to a round of the errand's words. Renders nothing for an errand that has none. */
export function ErrandWords({ stepId }: { stepId: string }): ReactNode {
  const wordIds = WORD_IDS_BY_STEP[stepId];
  if (!wordIds) return null;
  const meanings = getWords(wordIds).map(({ ko }) => ko);
  return (
    <RowGroup>
      <LinkRow
        title={`필요한 단어 ${wordIds.length}개 익히기`}
        detail={meanings.join(", ")}
        icon="study"
        hue="blue"
        href={`/quiz?words=${wordIds.join()}`}
      />
    </RowGroup>
  );
}
