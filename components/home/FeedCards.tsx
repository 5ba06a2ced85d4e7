import { type Href, useRouter } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { WeatherIcon } from "@/components/weather/WeatherIcon";
import { GAP } from "@/constants/spacing";
import { TYPE_SCALE } from "@/constants/typeScale";
import type { Rate } from "@/contract/rate";
import type { Weather } from "@/contract/weather";
import type { Feed } from "@/hooks/api/useFeed";
import { useCurrentMinute } from "@/hooks/ui/useCurrentMinute";
import { formatRateDate, formatWonPer100Yen } from "@/services/exchange/exchange";
import { formatTemperature, isWeatherStale } from "@/services/weather/forecast";
import { formatTime, joinDetails } from "@/services/ui/format";

/** Fits the rate at the default font size. The cards stack when two don't fit side by side. */
const MIN_CARD_WIDTH = 136;

interface FeedCardProps extends PropsWithChildren {
  title: string;
  href: Href;
  isError: boolean;
  /** Undefined until the feed has a value. */
  detail?: string;
  unavailableMessage: string;
}

function FeedCard({
  title,
  href,
  isError,
  detail,
  unavailableMessage,
  children,
}: FeedCardProps): ReactNode {
  const router = useRouter();
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Surface onPress={() => router.navigate(href)} style={[styles.card, { flexBasis }]}>
      <AppText variant="caption" ink="muted">
        {title}
      </AppText>
      <Inline spread style={styles.value}>
        {children ?? <AppText bold>{isError ? unavailableMessage : "–"}</AppText>}
      </Inline>
      <AppText variant="caption" ink="muted">
        {detail ?? (isError ? "눌러서 다시 시도" : "불러오는 중")}
      </AppText>
    </Surface>
  );
}

function formatWeatherDetail({ condition, fetched_at }: Weather, isStale: boolean): string {
  return joinDetails(isStale ? "지난 날씨" : condition, `${formatTime(fetched_at)} 기준`);
}

interface FeedCardsProps {
  weather: Feed<Weather | undefined>;
  rate: Feed<Rate | undefined>;
}

export function FeedCards({ weather, rate }: FeedCardsProps): ReactNode {
  const now = useCurrentMinute();
  const isStale = !!weather.value && isWeatherStale(weather.value, now);
  return (
    <Inline wrap gap={GAP.md} style={styles.cards}>
      <FeedCard
        title="오사카 날씨"
        href="/weather"
        isError={weather.query.isError}
        detail={weather.value && formatWeatherDetail(weather.value, isStale)}
        unavailableMessage="날씨 정보 없음"
      >
        {weather.value && (
          <>
            <AppText variant="figure" ink={isStale ? "muted" : "text"} maxFontSizeMultiplier={1.4}>
              {formatTemperature(weather.value.temp_c)}
            </AppText>
            <WeatherIcon
              sky={weather.value}
              size={TYPE_SCALE.figure.lineHeight}
              isStale={isStale}
            />
          </>
        )}
      </FeedCard>
      <FeedCard
        title="100엔"
        href="/exchange"
        isError={rate.query.isError}
        detail={rate.value && formatRateDate(rate.value)}
        unavailableMessage="환율 정보 없음"
      >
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
  cards: { alignItems: "stretch", rowGap: GAP.md },
  card: { flexGrow: 1, flexShrink: 1, gap: 2 },
  value: { minHeight: TYPE_SCALE.figure.lineHeight },
});
