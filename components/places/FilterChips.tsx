import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { Chip, ChipBar } from "@/components/ui/Chip";
import { ChipSelect } from "@/components/ui/ChipSelect";
import { GAP } from "@/constants/spacing";
import { CATEGORY_NAMES, type PlaceCategory, type PlaceFilters } from "@/contract/places";

import { OpeningChips } from "./OpeningChips";

export type PlaceGroup = "all" | "public" | PlaceCategory;

const GROUP_LABELS: Record<PlaceGroup, string> = { all: "전체", public: "공공", ...CATEGORY_NAMES };

interface FilterChipsProps {
  group: PlaceGroup;
  filters: PlaceFilters;
  onChangeGroup(group: PlaceGroup): void;
  onChangeFilters(filters: PlaceFilters): void;
}

export const FilterChips = memo(function FilterChips({
  group,
  filters,
  onChangeGroup,
  onChangeFilters,
}: FilterChipsProps): ReactNode {
  const isKoreanOnly = !!filters.korean_spoken;
  return (
    <View style={{ gap: GAP.sm }}>
      <ChipSelect labels={GROUP_LABELS} value={group} onChange={onChangeGroup} />
      <ChipBar>
        <Chip
          label="한국어"
          icon={isKoreanOnly ? "check" : undefined}
          selected={isKoreanOnly}
          onPress={() =>
            onChangeFilters({ ...filters, korean_spoken: isKoreanOnly ? undefined : "true" })
          }
        />
        <OpeningChips
          value={filters}
          onChange={(opening) => onChangeFilters({ ...filters, ...opening })}
        />
      </ChipBar>
    </View>
  );
});
