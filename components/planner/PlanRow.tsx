import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Row } from "@/components/ui/Row";
import { softInk } from "@/constants/palette";
import { RADIUS } from "@/constants/spacing";
import { type JapanDate, startOfDate } from "@/contract/japanTime";
import { usePalette } from "@/hooks/ui/usePalette";
import type { SavedPlan } from "@/hooks/planner/usePlans";
import { formatPlanSummary } from "@/services/planner/plans";

interface PlanRowProps {
  plan: SavedPlan;
  today: JapanDate;
  onPress(): void;
}

export function PlanRow({ plan, today, onPress }: PlanRowProps): ReactNode {
  const isPast = plan.date < today;
  const tone = isPast ? "muted" : "tint";
  const backgroundColor = usePalette()[softInk(tone)];
  const date = startOfDate(plan.date);
  return (
    <Row
      title={plan.title}
      detail={formatPlanSummary(plan)}
      onPress={onPress}
      badge={
        <>
          {plan.date === today && <Badge label="오늘" />}
          {isPast && <Badge label="지난 일정" tone="muted" />}
          {plan.refusal && <Badge label="계정에 저장 안 됨" tone="warning" />}
        </>
      }
      leading={
        <View aria-hidden style={[styles.dateTile, { backgroundColor }]}>
          <AppText variant="micro" ink={tone} bold allowFontScaling={false}>
            {date.format("M월")}
          </AppText>
          <AppText variant="heading" ink={tone} allowFontScaling={false}>
            {date.date()}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  dateTile: {
    alignItems: "center",
    justifyContent: "center",
    width: 48,
    height: 48,
    borderRadius: RADIUS.control,
  },
});
