import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { GAP, RADIUS } from "@/constants/spacing";
import type { PlaceContent } from "@/contract/places";
import { usePalette } from "@/hooks/ui/usePalette";
import { listPlaceChanges } from "@/services/places/placeChanges";

interface PlaceChangesProps {
  title: string;
  /** Shown below `title`. */
  note?: string;
  before: PlaceContent;
  after: PlaceContent;
}

/** A panel with the old and new value of each field that differs between `before` and `after`. */
export function PlaceChanges({ title, note, before, after }: PlaceChangesProps): ReactNode {
  const backgroundColor = usePalette().fill;
  const changes = listPlaceChanges(before, after);
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <View>
        <AppText variant="label" bold>
          {title}
        </AppText>
        {!!note && (
          <AppText variant="caption" ink="muted">
            {note}
          </AppText>
        )}
      </View>
      {changes.length === 0 && <AppText variant="label">달라진 내용이 없어요</AppText>}
      {changes.map((change) => (
        <View key={change.label} style={styles.change}>
          <AppText variant="label" ink="muted" style={styles.label}>
            {change.label}
          </AppText>
          <View style={styles.values}>
            {!!change.before && (
              <AppText variant="label" ink="muted" style={styles.removed}>
                {change.before}
              </AppText>
            )}
            <AppText variant="label">{change.before ? `→ ${change.after}` : change.after}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: GAP.sm, padding: GAP.md, borderRadius: RADIUS.control },
  change: { flexDirection: "row", gap: GAP.sm },
  label: { minWidth: 60 },
  values: { flex: 1 },
  removed: { textDecorationLine: "line-through" },
});
