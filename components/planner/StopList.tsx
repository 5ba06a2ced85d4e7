import { type ReactNode, useCallback, useState } from "react";
import { type ListRenderItemInfo, StyleSheet, View } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";

import { Footnote } from "@/components/ui/Footnote";
import { EmptyState } from "@/components/ui/States";
import { GAP } from "@/constants/spacing";
import type { Stop } from "@/contract/plans";
import { useMeetupChanges } from "@/hooks/planner/useMeetupChanges";
import type { SavedPlan } from "@/hooks/planner/usePlans";
import { usePagePadding } from "@/hooks/ui/usePagePadding";
import { moveStop } from "@/stores/planner/planner";

import { StopRow } from "./StopRow";

/** A pan starts after this vertical distance, which leaves taps and the back swipe alone. */
const PAN_OFFSET = 10;

const REORDER_HINT = <Footnote>오른쪽 손잡이를 끌거나 장소를 눌러 순서를 바꿀 수 있어요.</Footnote>;

interface StopListProps {
  plan: SavedPlan;
  /** Scrolls with the stops. */
  header: ReactNode;
  onEdit(stop: Stop): void;
  onMoveToDay?(stop: Stop): void;
}

/** A plan's stops, reordered by dragging a handle or, without gestures, from a stop's menu. */
export function StopList({ plan, header, onEdit, onMoveToDay }: StopListProps): ReactNode {
  const { id, stops, tripDay } = plan;
  const pagePadding = usePagePadding();
  const meetupChanges = useMeetupChanges([plan]);
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-PAN_OFFSET, PAN_OFFSET]));
  // The first day starts at the airport or a station instead.
  const hotel = tripDay && tripDay.dayIndex > 0 ? tripDay.trip.hotel : undefined;
  const renderStop = useCallback(
    ({ item: stop, index }: ListRenderItemInfo<Stop>) => (
      <StopRow
        planId={id}
        stop={stop}
        hotel={hotel}
        meetupChange={meetupChanges.get(stop.id)}
        index={index}
        onEdit={onEdit}
        onMoveToDay={onMoveToDay}
      />
    ),
    [id, hotel, meetupChanges, onEdit, onMoveToDay],
  );

  return (
    <ReorderableList
      data={stops}
      keyExtractor={(stop) => stop.id}
      renderItem={renderStop}
      // Without `strictMode`, FlatList re-renders every cell even if `renderItem` is unchanged.
      strictMode
      panGesture={panGesture}
      onReorder={({ from, to }) => {
        const stop = stops[from];
        if (stop) moveStop(id, stop.id, to);
      }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <EmptyState
          icon="pin"
          title="아직 담은 곳이 없어요"
          message="아래 버튼으로 명소나 역을 찾거나, 추천 코스를 담아 보세요"
        />
      }
      ListFooterComponent={stops.length > 1 ? REORDER_HINT : null}
      ListFooterComponentStyle={styles.footer}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, pagePadding]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: GAP.md, paddingBottom: GAP.md },
  footer: { paddingTop: GAP.md },
});
