import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { LinkRow } from "@/components/navigation/LinkRow";
import { AppText } from "@/components/ui/AppText";
import { Footnote } from "@/components/ui/Footnote";
import { Inline } from "@/components/ui/Inline";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { Surface } from "@/components/ui/Surface";
import { BulkyFeeText } from "@/components/waste/BulkyFeeText";
import { CategoryBadge } from "@/components/waste/CategoryBadge";
import { StreamCard } from "@/components/waste/StreamCard";
import { WasteSource } from "@/components/waste/WasteSource";
import { SHORTCUTS } from "@/constants/shortcuts";
import { hasBulkyAlternative, isWorthSelling, WASTE_ITEMS } from "@/content/waste/items";
import { joinDetails } from "@/services/ui/format";

export default function WasteItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = WASTE_ITEMS.find((candidate) => String(candidate.id) === id);
  if (!item) return <NotFoundScreen />;
  const { listedAs } = item;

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
          <BulkyFeeText item={item} />
        </Surface>
        {isWorthSelling(item) && (
          <RowGroup>
            <LinkRow {...SHORTCUTS.sell} />
          </RowGroup>
        )}
        <Section title="내는 방법">
          <StreamCard stream={item.stream} />
          {hasBulkyAlternative(item) && (
            <RowGroup>
              <Row
                title="대형 쓰레기 예약하는 방법"
                ink="tint"
                onPress={() => router.navigate("/waste/bulky")}
              />
            </RowGroup>
          )}
        </Section>
        {listedAs && (
          <Section title="기준이 된 품목">
            <RowGroup>
              <Row
                title={listedAs.name_ko}
                detail={listedAs.name_ja}
                onPress={() => router.push(`/waste/${listedAs.id}`)}
              />
            </RowGroup>
            <Footnote>
              오사카시 품목표에 이 이름이 없어서, 가장 가까운 품목의 규칙을 안내해요.
            </Footnote>
          </Section>
        )}
        <WasteSource />
      </ScrollBody>
    </Screen>
  );
}
