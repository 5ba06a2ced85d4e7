import type { ReactNode } from "react";

import { FormField } from "@/components/ui/FormField";
import { FormSheet } from "@/components/ui/FormSheet";
import { TimeField } from "@/components/ui/TimeField";
import { PLAN_LIMITS, type Stop, stopFieldsSchema } from "@/contract/plans";
import { restorePlanIfDeleted } from "@/hooks/planner/planActions";
import type { SavedPlan } from "@/hooks/planner/usePlans";
import { useEditForm } from "@/hooks/ui/useEditForm";
import { canAddStops, STOP_LIMIT_MESSAGE } from "@/services/planner/plans";
import { findPinForChanges } from "@/services/planner/suggestions";
import { addStop, saveStop } from "@/stores/planner/planner";
import { showToast } from "@/stores/ui/toast";

import { LocationFields } from "./LocationFields";

const EMPTY_STOP: Omit<Stop, "id"> = {
  name: "",
  lat: null,
  lng: null,
  time: null,
  memo: "",
  sight_id: null,
};

interface StopSheetProps {
  plan: SavedPlan;
  /** The stop to edit. Without it, the form adds a stop. */
  stop?: Stop;
  onClose(): void;
}

export function StopSheet({ plan, stop, onClose }: StopSheetProps): ReactNode {
  const hotel = plan.tripDay?.trip.hotel;

  function addNewStop(values: Omit<Stop, "id">): boolean {
    if (!canAddStops(plan, 1)) return false;
    // The new row can be scrolled out of view. A restored plan's toast replaces this one.
    showToast(`${plan.stops.length + 1}번째 장소로 담았어요`);
    restorePlanIfDeleted(plan);
    addStop(plan.id, { ...values, ...findPinForChanges(values, hotel) });
    return true;
  }

  function saveChanges(editedStop: Stop, changes: Partial<Stop>): boolean {
    restorePlanIfDeleted(plan);
    // Against an outdated `meetup`, a new time could pass for the meetup's own and be replaced.
    const meetupFields = editedStop.meetup && "time" in changes && { meetup: editedStop.meetup };
    const pin = findPinForChanges(changes, hotel);
    return saveStop(plan.id, editedStop, { ...changes, ...pin, ...meetupFields });
  }

  const { form } = useEditForm({
    initialValues: { ...EMPTY_STOP, ...stop, time: stop?.time ?? "" },
    schema: stopFieldsSchema,
    onSubmit(changes, values) {
      const isSaved = stop ? saveChanges(stop, changes) : addNewStop(values);
      if (isSaved) onClose();
      else showToast(STOP_LIMIT_MESSAGE);
    },
  });

  return (
    <FormSheet
      title={stop ? "장소 수정" : "새 장소"}
      form={form}
      summarizesErrors
      onClose={onClose}
    >
      <LocationFields
        form={form}
        plan={plan}
        label="장소나 할 일"
        placeholder="예: USJ, 난바역, 점심"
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
