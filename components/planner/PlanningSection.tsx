import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { usePlans } from "@/hooks/usePlans";
import { useToday } from "@/hooks/useToday";
import { formatDate, joinDetails } from "@/services/format";

/** The My tab's links to the planner and the checklists. */
export function PlanningSection(): ReactNode {
  const router = useRouter();
  const today = useToday();
  const nextPlan = usePlans().find(({ date }) => date >= today);
  return (
    <Section title="일정과 준비">
      <RowGroup>
        <Row
          title="내 일정"
          detail={
            nextPlan
              ? joinDetails(formatDate(nextPlan.date), nextPlan.title)
              : "하루 일정을 짜 보세요"
          }
          leading={<IconTile icon="calendar" hue="orange" />}
          onPress={() => router.navigate("/my/planner")}
        />
      </RowGroup>
    </Section>
  );
}
