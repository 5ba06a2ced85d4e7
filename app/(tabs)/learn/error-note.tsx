import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { EmptyErrorNote } from "@/components/learn/EmptyErrorNote";
import { QuizModeButtons } from "@/components/learn/QuizModeButtons";
import { ReadingScreen } from "@/components/learn/ReadingScreen";
import { WordRow } from "@/components/learn/WordRow";
import { StudyFirstSyncBanner } from "@/components/sync/FirstSyncBanner";
import { Badge } from "@/components/ui/Badge";
import { Footnote } from "@/components/ui/Footnote";
import { GroupedList } from "@/components/ui/GroupedList";
import type { QuizMode } from "@/contract/study";
import { listMissedWords, type MissedWord } from "@/services/learn/missedWords";
import { useStudyStore } from "@/stores/learn/study";

function renderMissedWord(word: MissedWord): ReactNode {
  const badges = (
    <>
      <Badge tone="danger" label={`${word.miss_count}번 틀림`} />
      {word.correct_run > 0 && <Badge tone="success" label="한 번만 더" />}
    </>
  );
  return <WordRow word={word} badges={badges} />;
}

export default function ErrorNoteScreen(): ReactNode {
  const router = useRouter();
  const missedWords = listMissedWords(useStudyStore((state) => state.progress.words));
  const hasWords = missedWords.length > 0;

  function startRetryRound(mode: QuizMode): void {
    router.navigate({ pathname: "/quiz", params: { mode, retry: "true" } });
  }

  return (
    <ReadingScreen
      title="오답 노트"
      footer={hasWords && <QuizModeButtons readingLabel="다시 풀기" onStart={startRetryRound} />}
    >
      <GroupedList
        items={missedWords}
        renderRow={renderMissedWord}
        header={
          <>
            <StudyFirstSyncBanner />
            {hasWords && <Footnote>두 번 연속으로 맞히면 노트에서 빠져요</Footnote>}
          </>
        }
        empty={<EmptyErrorNote onStartQuiz={() => router.navigate("/quiz")} />}
      />
    </ReadingScreen>
  );
}
