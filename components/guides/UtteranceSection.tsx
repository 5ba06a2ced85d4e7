import type { ReactNode } from "react";

import { UtteranceRow } from "@/components/learn/UtteranceRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import type { Utterance } from "@/content/learning/types";
import { clipNameOf } from "@/services/learn/clipName";

export function UtteranceSection({ utterances }: { utterances: Utterance[] }): ReactNode {
  if (utterances.length === 0) return null;
  return (
    <Section title="일본어로 말하기">
      <RowGroup>
        {utterances.map((utterance) => (
          <UtteranceRow key={clipNameOf(utterance)} utterance={utterance} />
        ))}
      </RowGroup>
    </Section>
  );
}
