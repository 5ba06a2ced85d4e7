import type { ReactNode } from "react";

import { FormField } from "@/components/ui/FormField";
import { FormSheet } from "@/components/ui/FormSheet";
import { TimeField } from "@/components/ui/TimeField";
import { PLAN_LIMITS, type Stop, stopFieldsSchema } from "@/contract/plans";
import { useEditForm } from "@/hooks/ui/useEditForm";
import { STOP_LIMIT_MESSAGE } from "@/services/planner/plans";
import { addStop, saveStop } from "@/stores/planner/planner";
import { showToast } from "@/stores/ui/toast";

interface StopSheetProps {
  planId: string;
  /** The stop to edit. Without it, the form adds a stop. */
  stop?: Stop;
  onClose(): void;
}

export function StopSheet({ planId, stop, onClose }: StopSheetProps): ReactNode {
  const { form } = useEditForm({
    initialValues: { name: stop?.name ?? "", time: stop?.time ?? "", memo: stop?.memo ?? "" },
    schema: stopFieldsSchema.omit({ lat: true, lng: true }),
    onSubmit(changes, values) {
      if (!stop) addStop(planId, values);
      else if (!saveStop(planId, stop, changes)) return showToast(STOP_LIMIT_MESSAGE);
      onClose();
    },
  });

  return (
    <FormSheet title={stop ? "장소 수정" : "새 장소"} form={form} onClose={onClose}>
      <FormField
        form={form}
        name="name"
        label="장소나 할 일"
        placeholder="예: 구로몬 시장에서 점심"
        limit={PLAN_LIMITS.stopName}
      />
      <TimeField
        label="시간 (선택)"
        value={form.values.time}
        onChange={(time) => void form.setFieldValue("time", time)}
        onClear={() => void form.setFieldValue("time", "")}
      />
      <FormField form={form} name="memo" label="메모 (선택)" limit={PLAN_LIMITS.memo} multiline />
    </FormSheet>
  );
}
