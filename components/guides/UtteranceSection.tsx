import type { ReactNode } from "react";

import { UtteranceRow } from "@/components/learn/UtteranceRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import type { Utterance } from "@/content/learning/types";
import { clipNameOf } from "@/services/learn/clipName";

interface UtteranceSectionProps {
  title: string;
  utterances: Utterance[];
}

export function UtteranceSection({ title, utterances }: UtteranceSectionProps): ReactNode {
  if (utterances.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {utterances.map((utterance) => (
          <UtteranceRow key={clipNameOf(utterance)} utterance={utterance} />
        ))}
      </RowGroup>
    </Section>
  );
}
