import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { LinkRow } from "@/components/navigation/LinkRow";
import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { Surface } from "@/components/ui/Surface";
import { CategoryBadge } from "@/components/waste/CategoryBadge";
import { StreamCard } from "@/components/waste/StreamCard";
import { WasteSource } from "@/components/waste/WasteSource";
import { SHORTCUTS } from "@/constants/shortcuts";
import { isWorthSelling, WASTE_ITEMS } from "@/content/waste/items";
import { formatNumber, joinDetails } from "@/services/ui/format";

export default function WasteItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = WASTE_ITEMS.find((candidate) => String(candidate.id) === id);
  if (!item) return <NotFoundScreen />;

  return (
    <Screen title="분리수거 사전">
      <ScrollBody>
        <Surface>
          <Inline>
            <CategoryBadge category={item.category} />
          </Inline>
          <AppText variant="title" role="heading">
            {item.name_ko}
          </AppText>
          <AppText variant="label" ink="muted" japanese selectable>
            {joinDetails(item.name_ja, !item.name_ja.includes(item.reading) && item.reading)}
          </AppText>
          <AppText variant="prose">{item.note}</AppText>
          {item.fee_yen !== null && (
            <AppText bold>대형 쓰레기 수수료 {formatNumber(item.fee_yen)}엔</AppText>
          )}
        </Surface>
        {isWorthSelling(item) && (
          <RowGroup>
            <LinkRow {...SHORTCUTS.sell} />
          </RowGroup>
        )}
        <Section title="내는 방법">
          <StreamCard stream={item.stream} />
        </Section>
        <WasteSource />
      </ScrollBody>
    </Screen>
  );
}
