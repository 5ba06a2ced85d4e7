import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapCard } from "@/components/map/MapCard";
import { RowGroup } from "@/components/ui/RowGroup";
import { GAP } from "@/constants/spacing";
import type { Sight } from "@/content/sights/sights";
import { boxHolding } from "@/services/map/geometry";
import { createSightPin } from "@/services/sights/sights";

import { SightRow } from "./SightRow";

const MARGIN_METRES = 200;

/** `sights` must not be empty. A pressed pin shows its sight below the map. */
export function SightMap({ sights }: { sights: readonly Sight[] }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [selectedId, setSelectedId] = useState<string>();
  const pins = useMemo(() => sights.map(createSightPin), [sights]);
  const selectedSight = sights.find(({ id }) => id === selectedId);
  return (
    <View style={[styles.container, { paddingBottom: bottom + GAP.md }]}>
      <MapCard
        clustered
        pins={pins}
        focus={boxHolding(sights, MARGIN_METRES)}
        selectedId={selectedId}
        onPressPin={setSelectedId}
      />
      {selectedSight && (
        <RowGroup>
          <SightRow sight={selectedSight} />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: GAP.sm, paddingHorizontal: GAP.lg, paddingTop: GAP.xs },
});
