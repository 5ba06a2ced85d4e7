import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { ProgressCard } from "@/components/learn/ProgressCard";
import { QuizModeButtons } from "@/components/learn/QuizModeButtons";
import { ReadingScreen } from "@/components/learn/ReadingScreen";
import { WordLevelBadge } from "@/components/learn/WordLevelBadge";
import { WordRow } from "@/components/learn/WordRow";
import { Chip, ChipBar } from "@/components/ui/Chip";
import { GroupedList } from "@/components/ui/GroupedList";
import type { Word, WordTopic } from "@/content/learning/types";
import { WORD_TOPICS, WORDS } from "@/content/learning/words";
import type { QuizMode } from "@/contract/study";
import { useDeferredProgress } from "@/hooks/learn/useDeferredProgress";
import { getWordLevel, type WordLevel } from "@/services/learn/wordLevel";

function renderWord(word: Word & { level: WordLevel }): ReactNode {
  return <WordRow word={word} badges={<WordLevelBadge level={word.level} />} />;
}

export default function WordBookScreen(): ReactNode {
  const [topic, setTopic] = useState<WordTopic>("housing");
  const statsByWordId = useDeferredProgress().words;
  const words = WORDS.filter((word) => word.topic === topic).map((word) => ({
    ...word,
    level: getWordLevel(statsByWordId[word.id]),
  }));
  const knownWords = words.filter(({ level }) => level === "familiar" || level === "mastered");

  function startRound(mode: QuizMode): void {
    router.navigate({ pathname: "/quiz", params: { mode, topic } });
  }

  return (
    <ReadingScreen
      title="단어장"
      footer={<QuizModeButtons readingLabel="보고 풀기" onStart={startRound} />}
    >
      <GroupedList
        items={words}
        renderRow={renderWord}
        header={
          <>
            <ChipBar>
              {WORD_TOPICS.map(({ id, label }) => (
                <Chip key={id} label={label} selected={id === topic} onPress={() => setTopic(id)} />
              ))}
            </ChipBar>
            <ProgressCard
              label="익힌 단어"
              knownCount={knownWords.length}
              totalCount={words.length}
            />
          </>
        }
      />
    </ReadingScreen>
  );
}
