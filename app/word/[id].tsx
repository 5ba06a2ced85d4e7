import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PitchAccentChart } from "@/components/learn/PitchAccentChart";
import { ReadingScreen } from "@/components/learn/ReadingScreen";
import { UtteranceRow } from "@/components/learn/UtteranceRow";
import { WordCard } from "@/components/learn/WordCard";
import { WordRows } from "@/components/learn/WordRow";
import { LinkRow } from "@/components/navigation/LinkRow";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { WASTE_ITEM_ID_BY_WORD } from "@/content/learning/wordLinks";
import { WORDS } from "@/content/learning/words";
import {
  listExamples,
  listRelatedSteps,
  listWordsSharingKanji,
} from "@/services/learn/wordRelations";

export default function WordScreen(): ReactNode {
  const params = useLocalSearchParams();
  const word = WORDS.find(({ id }) => String(id) === params.id);
  if (!word) return <NotFoundScreen />;

  const examples = listExamples(word);
  const steps = listRelatedSteps(word);
  const wasteItemId = WASTE_ITEM_ID_BY_WORD[word.id];
  const relatedWords = listWordsSharingKanji(word);
  return (
    <ReadingScreen title="단어">
      <ScrollBody key={word.id}>
        <WordCard word={word} />
        <Section title="높낮이" note="표준어 기준">
          <PitchAccentChart word={word} />
        </Section>
        {examples.length > 0 && (
          <Section title="이 단어가 든 문장">
            <RowGroup>
              {examples.map((example) => (
                <UtteranceRow key={example.audio_file} utterance={example} />
              ))}
            </RowGroup>
          </Section>
        )}
        {(steps.length > 0 || wasteItemId !== undefined) && (
          <Section title="이럴 때 써요">
            <RowGroup>
              {steps.map(({ id, title, summary }) => (
                <LinkRow
                  key={id}
                  title={title}
                  detail={summary}
                  icon="checklist"
                  hue="indigo"
                  href={`/step/${id}`}
                  small
                />
              ))}
              {wasteItemId !== undefined && (
                <LinkRow
                  title={`${word.ko} 버리는 법`}
                  icon="recycle"
                  hue="teal"
                  href={`/waste/${wasteItemId}`}
                  small
                />
              )}
            </RowGroup>
          </Section>
        )}
        {relatedWords.length > 0 && (
          <Section title="같은 한자가 든 단어">
            <WordRows words={relatedWords} />
          </Section>
        )}
      </ScrollBody>
    </ReadingScreen>
  );
}
