import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, ChipBar } from "@/components/ui/Chip";
import { CATEGORY_NAMES, PLACE_CATEGORIES, type PlaceFilters } from "@/contract/places";
import { usePalette } from "@/hooks/ui/usePalette";

interface FilterChipsProps {
  filters: PlaceFilters;
  onChange(filters: PlaceFilters): void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactNode {
  const backgroundColor = usePalette().separator;
  const isKoreanOnly = !!filters.korean_spoken;
  return (
    <ChipBar>
      <Chip
        label="한국어"
        icon={isKoreanOnly ? "check" : undefined}
        selected={isKoreanOnly}
        onPress={() => onChange({ ...filters, korean_spoken: isKoreanOnly ? undefined : "true" })}
      />
      <View style={[styles.divider, { backgroundColor }]} />
      <Chip
        label="전체"
        selected={!filters.category}
        onPress={() => onChange({ ...filters, category: undefined })}
      />
      {PLACE_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={CATEGORY_NAMES[category]}
          selected={category === filters.category}
          onPress={() => onChange({ ...filters, category })}
        />
      ))}
    </ChipBar>
  );
}

const styles = StyleSheet.create({
  divider: { alignSelf: "center", width: 1, height: 20 },
});
