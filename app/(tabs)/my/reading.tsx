import type { ReactNode } from "react";

import { ReadingSwitches } from "@/components/learn/ReadingSwitches";
import { UtteranceText } from "@/components/learn/UtteranceText";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { Surface } from "@/components/ui/Surface";
import { SENTENCES } from "@/content/learning/sentences";

const [PREVIEW_SENTENCE] = SENTENCES;

export default function ReadingSettingsScreen(): ReactNode {
  return (
    <Screen title="읽기 도움">
      <ScrollBody>
        <ReadingSwitches />
        {PREVIEW_SENTENCE && (
          <Section title="미리 보기">
            <Surface>
              <UtteranceText utterance={PREVIEW_SENTENCE} />
            </Surface>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
