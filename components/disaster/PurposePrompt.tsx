import type { ReactNode } from "react";

import { Footnote } from "@/components/ui/Footnote";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { PURPOSE_OPTIONS, type PurposeOption } from "@/services/disaster/shelterAdvice";

/** Nothing is preselected, since a site for the wrong hazard can be dangerous. */
export function PurposePrompt({ onSelect }: { onSelect(purpose: PurposeOption): void }): ReactNode {
  return (
    <ScrollBody>
      <Section title="어떤 재난인가요?">
        <RowGroup>
          {PURPOSE_OPTIONS.map((option) => (
            <Row key={option.id} title={option.label} onPress={() => onSelect(option)} />
          ))}
        </RowGroup>
      </Section>
      <Footnote>
        재난마다 피할 곳이 달라요. 지진 뒤 바다나 강 근처라면 ‘쓰나미’를 고르세요.
      </Footnote>
    </ScrollBody>
  );
}
