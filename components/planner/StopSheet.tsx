import type { ReactNode } from "react";

import { FormField } from "@/components/ui/FormField";
import { FormSheet } from "@/components/ui/FormSheet";
import { TimeField } from "@/components/ui/TimeField";
import { PLAN_LIMITS, type Stop, stopTextSchema } from "@/contract/plans";
import { useForm } from "@/hooks/ui/useForm";
import { addStop, editStop } from "@/stores/planner/planner";

interface StopSheetProps {
  planId: string;
  /** The stop to edit. Without it, the form adds a stop. */
  stop?: Stop;
  onClose(): void;
}

export function StopSheet({ planId, stop, onClose }: StopSheetProps): ReactNode {
  const form = useForm({
    initialValues: { name: stop?.name ?? "", time: stop?.time ?? "", memo: stop?.memo ?? "" },
    schema: stopTextSchema,
    onSubmit(values) {
      if (stop) editStop(planId, stop.id, values);
      else addStop(planId, values);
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
