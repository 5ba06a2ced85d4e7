import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import type { SavedPlan } from "@/hooks/planner/usePlans";
import { formatPlanSummary } from "@/services/planner/plans";
import { editPlan } from "@/stores/planner/planner";

import { PlanSheet } from "./PlanSheet";

const EDIT_LABEL = "이름과 날짜 바꾸기";

export function PlanHeaderCard({ plan }: { plan: SavedPlan }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Surface style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="title" role="heading">
          {plan.title}
        </AppText>
        <AppText variant="label" ink="muted">
          {formatPlanSummary(plan)}
        </AppText>
      </View>
      <IconButton
        icon="edit"
        ground="tintSoft"
        label={EDIT_LABEL}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <PlanSheet
          title={EDIT_LABEL}
          initialValues={{ title: plan.title, date: plan.date }}
          onSave={(_header, changes) => editPlan(plan.id, changes)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  texts: { flex: 1, gap: GAP.xs },
});
