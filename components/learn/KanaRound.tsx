import { type ReactNode, useState } from "react";

import { Footnote } from "@/components/ui/Footnote";
import { Section } from "@/components/ui/Section";
import { type KanaScript, listKana } from "@/content/learning/kana";
import { usePracticeRound } from "@/hooks/learn/usePracticeRound";
import { createKanaRound } from "@/services/learn/kanaRound";
import { isUnseen } from "@/services/learn/practice";
import { getRecords } from "@/stores/sync/records";

import { IntroScreen } from "./IntroScreen";
import { KanaList } from "./KanaGrid";
import { KanaQuestionScreen } from "./KanaQuestionScreen";
import { ResultScreen } from "./ResultScreen";

interface KanaRoundProps {
  script: KanaScript;
  onRestart(): void;
}

export function KanaRound({ script, onRestart }: KanaRoundProps): ReactNode {
  const [questions] = useState(() => createKanaRound(script, getRecords("practice_results")));
  const [introKana, setIntroKana] = useState(() =>
    listKana(script)
      .filter((kana) => questions.some(({ item }) => item === kana))
      .filter((kana) => isUnseen(kana, getRecords("practice_results"))),
  );
  const round = usePracticeRound(questions);
  const { question, questionIndex, score, missedItems } = round;

  if (introKana.length > 0) {
    return (
      <IntroScreen title="새 글자" onStart={() => setIntroKana([])}>
        <KanaList kana={introKana} />
        <Footnote>글자를 누르면 소리가 나요</Footnote>
      </IntroScreen>
    );
  }
  if (question) return <KanaQuestionScreen key={questionIndex} round={round} question={question} />;
  return (
    <ResultScreen
      {...score}
      message={missedItems.length > 0 ? "틀린 글자는 익힐 때까지 다시 나와요" : "전부 맞혔어요!"}
      nextAction={{ label: "이어서 연습", onPress: onRestart }}
    >
      {missedItems.length > 0 && (
        <Section title="틀린 글자">
          <KanaList kana={missedItems} />
        </Section>
      )}
    </ResultScreen>
  );
}
