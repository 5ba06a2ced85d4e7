import type { ReactNode } from "react";

import { QuizModeCard } from "@/components/learn/QuizModeCard";
import { StreakCard } from "@/components/learn/StreakCard";
import { LinkRow } from "@/components/navigation/LinkRow";
import { Inline } from "@/components/ui/Inline";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { TabScreen } from "@/components/ui/TabScreen";
import { GAP } from "@/constants/spacing";
import { SENTENCES } from "@/content/learning/sentences";
import type { RankingEntry } from "@/contract/study";
import { useDeferredProgress } from "@/hooks/learn/useDeferredProgress";
import { useRanking } from "@/hooks/learn/useRanking";
import { formatNumber, joinDetails } from "@/services/ui/format";
import { listMissedWords } from "@/services/learn/errorNote";

function formatOwnRank({ rank, correct_count }: RankingEntry): string {
  return joinDetails(`이번 주 ${formatNumber(rank)}위`, `${formatNumber(correct_count)}개 정답`);
}

export default function LearnTab(): ReactNode {
  const ownRank = useRanking().data?.me;
  const missedCount = listMissedWords(useDeferredProgress().words).length;
  return (
    <TabScreen title="학습">
      <ScrollBody>
        <StreakCard />
        <Inline gap={GAP.md}>
          <QuizModeCard mode="reading" />
          <QuizModeCard mode="listening" />
        </Inline>
        <RowGroup>
          <LinkRow
            title="오답 노트"
            detail={missedCount > 0 ? `다시 볼 단어 ${missedCount}개` : "틀린 단어가 여기에 모여요"}
            icon="note"
            hue="red"
            href="/learn/error-note"
          />
          <LinkRow
            title="주간 랭킹"
            detail={ownRank ? formatOwnRank(ownRank) : "이번 주에 많이 맞힌 사람들"}
            icon="trophy"
            hue="orange"
            href="/learn/ranking"
          />
          <LinkRow
            title="상황별 회화"
            detail={`병원, 부동산, 관공서 등 ${SENTENCES.length}문장`}
            icon="chat"
            hue="green"
            href="/learn/conversation"
          />
          <LinkRow
            title="지난 한마디"
            detail="놓친 표현 다시 보기"
            icon="history"
            hue="indigo"
            href="/phrases"
          />
        </RowGroup>
      </ScrollBody>
    </TabScreen>
  );
}
