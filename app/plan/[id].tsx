import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";

import { MissingPlanScreen } from "@/components/planner/MissingPlanScreen";
import { PlanHeaderCard } from "@/components/planner/PlanHeaderCard";
import { PlanMap } from "@/components/planner/PlanMap";
import { PlanTools } from "@/components/planner/PlanTools";
import { ShareSheet } from "@/components/planner/ShareSheet";
import { StopList } from "@/components/planner/StopList";
import { StopSheet } from "@/components/planner/StopSheet";
import { DayTabs } from "@/components/trips/DayTabs";
import { JoinTripBanner } from "@/components/trips/JoinTripBanner";
import { MoveStopSheet } from "@/components/trips/MoveStopSheet";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { EmptyState } from "@/components/ui/States";
import { GAP } from "@/constants/spacing";
import type { Stop } from "@/contract/plans";
import type { Refusal } from "@/contract/sync";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { usePagePadding } from "@/hooks/ui/usePagePadding";
import { usePlanActions } from "@/hooks/planner/usePlanActions";
import { type SavedPlan, usePlan } from "@/hooks/planner/usePlans";
import { canAddStops, formatPlanText, STOP_LIMIT_MESSAGE } from "@/services/planner/plans";
import { showToast } from "@/stores/ui/toast";

const REFUSAL_MESSAGES: Record<Refusal, string> = {
  too_many: "계정에 일정이 가득 차서 이 휴대폰에만 있어요. 지난 일정을 지우면 저장돼요.",
  too_large: "내용이 너무 커서 이 휴대폰에만 있어요. 메모를 줄이면 계정에 저장돼요.",
  invalid: "계정에 저장할 수 없는 내용이 있어요. 이름과 메모를 확인해 주세요.",
};

interface PlanEditorProps {
  plan: SavedPlan;
  /** Opens the form of `stop`, or of a new stop. */
  onOpenStopForm(stop?: Stop): void;
  onDeleted(): void;
}

function PlanEditor({ plan, onOpenStopForm, onDeleted }: PlanEditorProps): ReactNode {
  const { confirmAndDeletePlan } = usePlanActions();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const pagePadding = usePagePadding();
  const [isSharing, setIsSharing] = useState(false);
  const [movedStop, setMovedStop] = useState<Stop | null>(null);
  const { tripDay } = plan;

  function openStopSheet(): void {
    if (canAddStops(plan, 1)) onOpenStopForm();
    else showToast(STOP_LIMIT_MESSAGE);
  }

  async function requestDeletion(): Promise<void> {
    if (await confirmAndDeletePlan(plan)) onDeleted();
  }

  return (
    <Screen
      title={tripDay ? "여행" : "일정"}
      actions={
        <>
          <IconButton icon="share" label="일정 공유" size={24} onPress={() => setIsSharing(true)} />
          {!tripDay && (
            <IconButton icon="trash" label="일정 삭제" size={24} onPress={requestDeletion} />
          )}
        </>
      }
      footer={<Button icon="add" label="장소 추가" onPress={openStopSheet} />}
    >
      {tripDay && <DayTabs currentDay={tripDay} />}
      <Animated.ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, pagePadding]}
      >
        <Banner tone="warning" message={plan.refusal && REFUSAL_MESSAGES[plan.refusal]} />
        <PlanHeaderCard plan={plan} />
        {!tripDay && <JoinTripBanner plan={plan} />}
        <PlanMap stops={plan.stops} />
        <PlanTools plan={plan} />
        {plan.stops.length === 0 ? (
          <EmptyState
            icon="pin"
            title="아직 담은 곳이 없어요"
            message="아래 버튼으로 명소나 역을 찾거나, 추천 코스를 담아 보세요"
          />
        ) : (
          <StopList
            key={plan.id}
            plan={plan}
            scrollViewRef={scrollViewRef}
            onEdit={onOpenStopForm}
            onMoveToDay={tripDay && tripDay.trip.day_count > 1 ? setMovedStop : undefined}
          />
        )}
        {plan.stops.length > 1 && (
          <Footnote>오른쪽 손잡이를 끌거나 장소를 눌러 순서를 바꿀 수 있어요.</Footnote>
        )}
      </Animated.ScrollView>
      {movedStop && tripDay && (
        <MoveStopSheet
          currentDay={tripDay}
          stopId={movedStop.id}
          onClose={() => setMovedStop(null)}
        />
      )}
      {isSharing && (
        <ShareSheet
          kind={tripDay ? "trip" : "plan"}
          id={tripDay?.trip.id ?? plan.id}
          text={formatPlanText(plan)}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Screen>
  );
}

export default function PlanScreen(): ReactNode {
  const plan = usePlan(useLocalSearchParams<{ id: string }>().id);
  const goBack = useGoBack();
  const [isClosing, setIsClosing] = useState(false);
  // Held here, with a copy of the plan, because a sync that deletes the plan unmounts PlanEditor.
  const [stopForm, setStopForm] = useState<{ stop?: Stop } | null>(null);
  const [lastPlan, setLastPlan] = useState(plan);
  if (plan && plan !== lastPlan) setLastPlan(plan);
  const openStopForm = useCallback((stop?: Stop) => setStopForm({ stop }), []);

  function closeScreen(): void {
    setIsClosing(true);
    goBack();
  }

  return (
    <>
      {plan ? (
        <PlanEditor plan={plan} onOpenStopForm={openStopForm} onDeleted={closeScreen} />
      ) : (
        <MissingPlanScreen isClosing={isClosing} />
      )}
      {stopForm && lastPlan && (
        <StopSheet plan={lastPlan} stop={stopForm.stop} onClose={() => setStopForm(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP.md },
});
