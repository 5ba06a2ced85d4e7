import { type Href, useRouter } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { WeatherIcon } from "@/components/weather/WeatherIcon";
import { GAP } from "@/constants/spacing";
import { TYPE_SCALE } from "@/constants/typeScale";
import type { Rate } from "@/contract/rate";
import type { Weather } from "@/contract/weather";
import type { Feed } from "@/hooks/api/useFeed";
import { formatWonPer100Yen } from "@/services/exchange/exchange";
import { formatTemperature } from "@/services/weather/forecast";
import { formatTime, joinDetails } from "@/services/ui/format";

interface FeedCardProps extends PropsWithChildren {
  title: string;
  href: Href;
  feed: Feed<{ fetched_at: string } | undefined>;
  detail?: string;
  unavailableMessage: string;
}

function formatStatus({ value, query }: FeedCardProps["feed"]): string {
  if (value) return `${formatTime(value.fetched_at)} 기준`;
  return query.isError ? "눌러서 다시 시도" : "불러오는 중";
}

function FeedCard({
  title,
  href,
  feed,
  detail,
  unavailableMessage,
  children,
}: FeedCardProps): ReactNode {
  const router = useRouter();
  return (
    <Surface onPress={() => router.navigate(href)} style={styles.card}>
      <AppText variant="caption" ink="muted">
        {title}
      </AppText>
      <Inline spread style={styles.value}>
        {children ?? <AppText bold>{feed.query.isError ? unavailableMessage : "–"}</AppText>}
      </Inline>
      <AppText variant="caption" ink="muted">
        {joinDetails(detail, formatStatus(feed))}
      </AppText>
    </Surface>
  );
}

interface FeedCardsProps {
  weather: Feed<Weather | undefined>;
  rate: Feed<Rate | undefined>;
}

export function FeedCards({ weather, rate }: FeedCardsProps): ReactNode {
  return (
    <Inline gap={GAP.md} style={styles.cards}>
      <FeedCard
        title="오사카 날씨"
        href="/weather"
        feed={weather}
        detail={weather.value?.condition}
        unavailableMessage="날씨 정보 없음"
      >
        {weather.value && (
          <>
            <AppText variant="figure" maxFontSizeMultiplier={1.4}>
              {formatTemperature(weather.value.temp_c)}
            </AppText>
            <WeatherIcon sky={weather.value} size={TYPE_SCALE.figure.lineHeight} />
          </>
        )}
      </FeedCard>
      <FeedCard title="100엔" href="/exchange" feed={rate} unavailableMessage="환율 정보 없음">
        {rate.value && (
          <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {formatWonPer100Yen(rate.value.rate)}
            <AppText variant="label" bold>
              원
            </AppText>
          </AppText>
        )}
      </FeedCard>
    </Inline>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: "stretch" },
  card: { flex: 1, gap: 2 },
  value: { minHeight: TYPE_SCALE.figure.lineHeight },
});
