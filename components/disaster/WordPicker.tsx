import { type ReactNode, useState } from "react";

import { Chip } from "@/components/ui/Chip";
import { Footnote } from "@/components/ui/Footnote";
import { Inline } from "@/components/ui/Inline";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { GAP } from "@/constants/spacing";
import { COMMON_WORD_GROUPS } from "@/content/disaster/terms";
import { readAlert } from "@/services/disaster/alertReader";

import { TermCard } from "./TermCard";

/** Explains the words that the user taps, for an alert that can't be copied. */
export function WordPicker(): ReactNode {
  const [selectedWord, setSelectedWord] = useState<string>();
  return (
    <>
      <Footnote>알림에 보이는 것과 모양이 같은 단어를 눌러 보세요.</Footnote>
      {COMMON_WORD_GROUPS.map(({ title, words }) => (
        <Section key={title} title={title}>
          <Inline wrap gap={GAP.sm}>
            {words.map((word) => (
              <Chip key={word} japanese label={word} onPress={() => setSelectedWord(word)} />
            ))}
          </Inline>
        </Section>
      ))}
      {!!selectedWord && (
        <Sheet title="용어 풀이" onClose={() => setSelectedWord(undefined)}>
          {readAlert(selectedWord).findings.map((finding) => (
            <TermCard key={finding.term.ja} finding={finding} />
          ))}
          <Footnote>단어 하나의 뜻이에요. 알림에 있는 다른 단어도 함께 확인하세요.</Footnote>
        </Sheet>
      )}
    </>
  );
}
