import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { MenuButton } from "@/components/ui/MenuButton";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { FailureBanner, PendingState } from "@/components/ui/States";
import { Surface } from "@/components/ui/Surface";
import type { Place } from "@/contract/places";
import { getRecommendations, listTips, type Tip } from "@/contract/recommendations";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { formatAgo, formatNumber, joinDetails } from "@/services/ui/format";
import type { MenuChoices } from "@/stores/ui/dialogs";

interface RecommendationsProps {
  place: Place;
  onRecommend(): void;
  getTipChoices(tip: Tip): MenuChoices;
}

export function Recommendations({
  place,
  onRecommend,
  getTipChoices,
}: RecommendationsProps): ReactNode {
  const memberId = useAccount()?.id;
  const params = { id: place.id };
  const summary = useApiQuery(getRecommendations, { params });
  const tips = useApiPages(listTips, { params, query: {} });
  if (!summary.data) return <PendingState query={summary} />;

  const { count, mine } = summary.data;
  return (
    <Section title="이웃의 추천">
      <Surface>
        <AppText>
          {count > 0 ? `${formatNumber(count)}명이 추천했어요` : "아직 추천이 없어요"}
        </AppText>
        {!!mine?.hidden_reason && (
          <Banner
            tone="warning"
            icon="hidden"
            message={`내 팁이 숨겨졌어요\n사유: ${mine.hidden_reason}`}
          />
        )}
        {place.owner_id !== memberId && (
          <Button
            kind="soft"
            icon={mine ? "check" : "thumbsUp"}
            label={mine ? "내 추천 고치기" : "추천하기"}
            onPress={onRecommend}
          />
        )}
      </Surface>
      {!!tips.data?.length && (
        <RowGroup>
          {tips.data.map((tip) => (
            <Row
              key={tip.id}
              title={tip.tip}
              detail={joinDetails(tip.author_nickname, formatAgo(tip.created_at))}
              trailing={
                tip.author_id !== memberId && (
                  <MenuButton
                    small
                    label={`${tip.author_nickname}님의 팁 메뉴`}
                    choices={getTipChoices(tip)}
                  />
                )
              }
            />
          ))}
          {tips.hasNextPage && (
            <Button
              kind="plain"
              small
              label="팁 더 보기"
              busy={tips.isFetchingNextPage}
              onPress={() => tips.fetchNextPage()}
            />
          )}
        </RowGroup>
      )}
      {tips.error && <FailureBanner error={tips.error} onRetry={tips.refetch} />}
    </Section>
  );
}
