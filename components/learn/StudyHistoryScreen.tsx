import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { StudyFirstSyncBanner } from "@/components/sync/FirstSyncBanner";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { WORDS } from "@/content/learning/words";
import { useAccount } from "@/hooks/account/useAccount";
import { useToday } from "@/hooks/ui/useToday";
import { formatNumber, formatPercent } from "@/services/ui/format";
import { listMissedWords } from "@/services/learn/missedWords";
import { getCurrentStreak, getLongestStreak, sumAnswers } from "@/services/learn/stats";
import { useStudyStore } from "@/stores/learn/study";

import { StudyCalendar } from "./StudyCalendar";

export function StudyHistoryScreen(): ReactNode {
  const router = useRouter();
  const account = useAccount();
  const { words, days } = useStudyStore((state) => state.progress);
  const { questionCount, correctCount } = sumAnswers(days);
  const streak = getCurrentStreak(days, useToday());
  return (
    <Screen title="학습 기록">
      <ScrollBody>
        <StudyFirstSyncBanner />
        <StudyCalendar days={days} />
        <RowGroup>
          <Row title="푼 문제" value={`${formatNumber(questionCount)}문제`} />
          {questionCount > 0 && (
            <Row title="정답률" value={formatPercent(correctCount, questionCount)} />
          )}
          <Row title="공부한 날" value={`${formatNumber(Object.keys(days).length)}일`} />
          <Row title="현재 연속 기록" value={`${formatNumber(streak)}일`} />
          <Row title="최장 연속 기록" value={`${formatNumber(getLongestStreak(days))}일`} />
        </RowGroup>
        <RowGroup>
          <Row title="풀어 본 단어" value={`${Object.keys(words).length} / ${WORDS.length}개`} />
          <Row title="오답 노트에 남은 단어" value={`${listMissedWords(words).length}개`} />
        </RowGroup>
        <Button kind="soft" label="퀴즈 풀기" onPress={() => router.navigate("/quiz")} />
        {!account && (
          <Footnote>지금은 이 휴대폰에만 저장돼요. 로그인하면 휴대폰을 바꿔도 이어져요.</Footnote>
        )}
      </ScrollBody>
    </Screen>
  );
}
