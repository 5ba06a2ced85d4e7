import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { Touchable } from "@/components/ui/Touchable";
import { GAP } from "@/constants/spacing";
import type { WasteItem } from "@/content/waste/items";
import { WASTE_CATEGORY_LABELS } from "@/content/waste/streams";
import { useNextCollectionText } from "@/hooks/waste/useNextCollectionText";
import { joinDetails } from "@/services/ui/format";

import { BulkyFeeText } from "./BulkyFeeText";
import { CategoryBadge } from "./CategoryBadge";

export const WasteItemRow = memo(function WasteItemRow({ item }: { item: WasteItem }): ReactNode {
  const { stream, category } = item;
  const nextCollection = useNextCollectionText(stream.id);
  const streamDetails = joinDetails(
    stream.name_ko !== WASTE_CATEGORY_LABELS[category] && stream.name_ko,
    nextCollection && `${nextCollection} 수거`,
  );
  return (
    <Touchable style={styles.row} onPress={() => router.navigate(`/waste/${item.id}`)}>
      <Inline>
        <Inline wrap style={styles.names}>
          <AppText bold style={styles.name}>
            {item.name_ko}
          </AppText>
          <AppText variant="caption" ink="muted" japanese style={styles.name}>
            {item.name_ja}
          </AppText>
        </Inline>
        <CategoryBadge category={category} />
      </Inline>
      <AppText variant="label" ink="muted">
        {item.note}
      </AppText>
      {item.listedAs && (
        <AppText variant="caption" ink="muted">
          가까운 품목 ‘{item.listedAs.name_ko}’ 기준
        </AppText>
      )}
      <BulkyFeeText item={item} variant="caption" />
      {streamDetails !== "" && (
        <AppText variant="caption" ink="tint" bold>
          {streamDetails}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: GAP.xs, paddingHorizontal: GAP.lg, paddingVertical: GAP.md },
  names: { flex: 1 },
  name: { flexShrink: 1 },
});
