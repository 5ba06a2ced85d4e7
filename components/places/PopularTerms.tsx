import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Section } from "@/components/ui/Section";
import { Surface } from "@/components/ui/Surface";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, TOUCH_TARGET } from "@/constants/spacing";
import { MINUTE_MS } from "@/contract/japanTime";
import { listPopularTerms, RANKING_INTERVAL_MINUTES } from "@/contract/popularTerms";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { formatTime } from "@/services/ui/format";

const HIGHLIGHTED_RANK_COUNT = 3;
const REFETCH_INTERVAL_MS = RANKING_INTERVAL_MINUTES * MINUTE_MS;

/** The ranking in two columns. Renders nothing while it is empty. */
export function PopularTerms({ onSelect }: { onSelect(term: string): void }): ReactNode {
  const { data } = useApiQuery(listPopularTerms, {}, { refetchInterval: REFETCH_INTERVAL_MS });
  if (!data?.ranked_at || data.items.length === 0) return null;

  const rowCount = Math.ceil(data.items.length / 2);
  const columns = [data.items.slice(0, rowCount), data.items.slice(rowCount)];
  return (
    <Section title="인기 검색어" note={`${formatTime(data.ranked_at)} 기준`}>
      <Surface style={styles.card}>
        {columns.map((column, columnIndex) => (
          <View key={columnIndex} style={styles.fill}>
            {column.map(({ rank, term }) => (
              <Touchable
                key={term}
                aria-label={`${rank}위 ${term}`}
                style={styles.row}
                onPress={() => onSelect(term)}
              >
                <AppText
                  variant="label"
                  bold
                  ink={rank <= HIGHLIGHTED_RANK_COUNT ? "tint" : "text"}
                  style={styles.rank}
                >
                  {rank}
                </AppText>
                <AppText variant="label" numberOfLines={1} style={styles.fill}>
                  {term}
                </AppText>
              </Touchable>
            ))}
          </View>
        ))}
      </Surface>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingVertical: GAP.xs },
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: GAP.xs, minHeight: TOUCH_TARGET },
  rank: { minWidth: 22 },
});
