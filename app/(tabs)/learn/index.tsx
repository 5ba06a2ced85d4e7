import { router } from "expo-router";
import type { ReactNode } from "react";
import { RefreshControl } from "react-native";

import { ErrorNoteRow } from "@/components/learn/ErrorNoteRow";
import { QuizModeCard } from "@/components/learn/QuizModeCard";
import { ReviewCard } from "@/components/learn/ReviewCard";
import { StreakCard } from "@/components/learn/StreakCard";
import { LinkRow } from "@/components/navigation/LinkRow";
import { StudyFirstSyncBanner } from "@/components/sync/FirstSyncBanner";
import { IconButton } from "@/components/ui/IconButton";
import { Inline } from "@/components/ui/Inline";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { TabScreen } from "@/components/ui/TabScreen";
import { GAP } from "@/constants/spacing";
import { MAX_WORD_ID, type RankingEntry } from "@/contract/study";
import { useRanking } from "@/hooks/learn/useRanking";
import { usePullToRefresh } from "@/hooks/ui/usePullToRefresh";
import { useConnection } from "@/providers/ConnectionProvider";
import { formatNumber, joinDetails } from "@/services/ui/format";

const HEADER_ACTIONS = (
  <>
    <IconButton
      icon="calendar"
      label="학습 기록"
      onPress={() => router.navigate("/learn/history")}
    />
    <IconButton icon="alarm" label="복습 알림" onPress={() => router.navigate("/learn/reminder")} />
  </>
);

function formatOwnRank({ rank, correct_count }: RankingEntry): string {
  return joinDetails(`이번 주 ${formatNumber(rank)}위`, `${formatNumber(correct_count)}개 정답`);
}

export default function LearnTab(): ReactNode {
  const { sync } = useConnection();
  const { data: ranking, refetch } = useRanking();
  const refreshProps = usePullToRefresh(() => Promise.all([sync.syncNow(), refetch()]));
  return (
    <TabScreen title="학습" actions={HEADER_ACTIONS}>
      <ScrollBody refreshControl={<RefreshControl {...refreshProps} />}>
        <StudyFirstSyncBanner />
        <StreakCard />
        <ReviewCard />
        <RowGroup>
          <LinkRow
            title="단어장"
            detail={`주제별 생활 단어 ${MAX_WORD_ID}개`}
            icon="book"
            hue="teal"
            href="/learn/words"
          />
          <LinkRow
            title="상황별 회화"
            detail="병원, 구청에서 쓸 문장 연습"
            icon="chat"
            hue="green"
            href="/learn/conversation"
          />
          <LinkRow
            title="가나"
            detail="히라가나와 가타카나 익히기"
            icon="translate"
            hue="pink"
            href="/learn/kana"
          />
          <LinkRow
            title="지난 한마디"
            detail="놓친 표현 다시 보기"
            icon="history"
            hue="indigo"
            href="/phrases"
          />
        </RowGroup>
        <Section title="퀴즈">
          <Inline gap={GAP.md}>
            <QuizModeCard mode="reading" />
            <QuizModeCard mode="listening" />
          </Inline>
          <RowGroup>
            <ErrorNoteRow />
            <LinkRow
              title="주간 랭킹"
              detail={ranking?.me ? formatOwnRank(ranking.me) : "이번 주에 많이 맞힌 사람들"}
              icon="trophy"
              hue="orange"
              href="/learn/ranking"
            />
          </RowGroup>
        </Section>
      </ScrollBody>
    </TabScreen>
  );
}
