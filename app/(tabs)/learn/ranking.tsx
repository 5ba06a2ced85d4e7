import { type ReactNode, useState } from "react";

import { OwnRankCard, RankCard } from "@/components/learn/OwnRankCard";
import { RankingRow } from "@/components/learn/RankingRow";
import { ReportSheet } from "@/components/reports/ReportSheet";
import { Banner } from "@/components/ui/Banner";
import { Footnote } from "@/components/ui/Footnote";
import { GroupedList } from "@/components/ui/GroupedList";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Segments } from "@/components/ui/Segments";
import { EmptyState, FailureBanner, PendingState } from "@/components/ui/States";
import { addDays, type JapanDate, mondayOf, startOfDate } from "@/contract/japanTime";
import { useAccount } from "@/hooks/account/useAccount";
import { useReportAndBlock } from "@/hooks/reports/useReportAndBlock";
import { usePullToRefresh } from "@/hooks/ui/usePullToRefresh";
import { type RankingWeek, useRanking } from "@/hooks/learn/useRanking";
import { useToday } from "@/hooks/ui/useToday";
import { formatDate } from "@/services/ui/format";
import { hasUnsyncedScore } from "@/services/learn/studyState";
import { useStudyStore } from "@/stores/learn/study";

const WEEK_LABELS: Record<RankingWeek, string> = { current: "이번 주", previous: "지난주" };

const WEEK_TEXTS = {
  current: {
    heading: "현재 순위",
    emptyTitle: "아직 아무도 없어요",
    note: "단어 퀴즈와 복습의 정답 수로 50위까지 보여요. 정답 수가 같으면 먼저 도달한 사람이 앞서고, 일본 시간으로 월요일 0시에 새로 시작해요.",
  },
  previous: {
    heading: "최종 순위",
    emptyTitle: "지난주 기록이 없어요",
    note: "일본 시간으로 일요일 밤 12시까지 맞힌 수예요. 한번 확정된 순위는 바뀌지 않아요.",
  },
};

function formatWeek(weekStart: JapanDate): string {
  const monday = startOfDate(weekStart);
  return `${monday.format("M/D")} ~ ${monday.add(6, "days").format("M/D")}`;
}

export default function RankingScreen(): ReactNode {
  const account = useAccount();
  const [week, setWeek] = useState<RankingWeek>("current");
  const today = useToday();
  const weekStart = addDays(mondayOf(today), week === "current" ? 0 : -7);
  const isScoreUnsynced = useStudyStore((state) => hasUnsyncedScore(state, weekStart));
  const query = useRanking(week);
  const { data: ranking, error, refetch } = query;
  // A cached `closes_on` can be in the past while offline.
  const closingDate = ranking?.closes_on && ranking.closes_on > today ? ranking.closes_on : null;
  const { getMemberChoices, reportSheetProps } = useReportAndBlock();
  const refreshProps = usePullToRefresh(refetch);

  const header = (
    <>
      <Segments labels={WEEK_LABELS} value={week} onChange={setWeek} />
      {account && isScoreUnsynced && (week === "current" || closingDate) && (
        <Banner message="푼 문제는 휴대폰에 저장했어요. 연결되면 랭킹에 반영돼요." />
      )}
      {ranking && (
        <>
          {error && <FailureBanner error={error} onRetry={refetch} />}
          {closingDate && (
            <Banner message={`순위는 일본 시간으로 ${formatDate(closingDate)} 0시에 확정돼요.`} />
          )}
          {week === "current" ? (
            <OwnRankCard entry={ranking.me} />
          ) : (
            ranking.me && <RankCard entry={ranking.me} weekLabel={WEEK_LABELS[week]} />
          )}
          <Section
            title={ranking.closes_on ? "집계 중" : WEEK_TEXTS[week].heading}
            note={formatWeek(weekStart)}
          />
        </>
      )}
    </>
  );
  const empty = ranking ? (
    <EmptyState
      icon="trophy"
      title={WEEK_TEXTS[week].emptyTitle}
      message="퀴즈를 풀고 이번 주 1위에 도전해 보세요"
    />
  ) : (
    <PendingState query={query} />
  );

  return (
    <Screen title="주간 랭킹">
      <GroupedList
        {...refreshProps}
        items={ranking?.items.map((entry) => ({ ...entry, id: entry.rank })) ?? []}
        renderRow={(entry) => (
          <RankingRow
            entry={entry}
            isOwn={entry.user_id === account?.id}
            menuChoices={getMemberChoices(entry.user_id, entry.nickname)}
          />
        )}
        header={header}
        empty={empty}
        footer={ranking && <Footnote>{WEEK_TEXTS[week].note}</Footnote>}
      />
      {account && reportSheetProps && <ReportSheet {...reportSheetProps} />}
    </Screen>
  );
}
