import { SegmentedControl } from "@expo/ui/community/segmented-control";
import type { ReactNode } from "react";

import { usePalette } from "@/hooks/ui/usePalette";
import type { SegmentedControlProps } from "@/services/ui/controls";

export function NativeSegmentedControl({
  labels,
  selectedIndex,
  onSelect,
}: SegmentedControlProps): ReactNode {
  return (
    <SegmentedControl
      values={labels}
      selectedIndex={selectedIndex}
      // The selected segment's background on Android. iOS ignores it.
      tintColor={usePalette().tintSoft}
      onChange={({ nativeEvent }) => onSelect(nativeEvent.selectedSegmentIndex)}
    />
  );
}
