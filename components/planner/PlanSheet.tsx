import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { DateField } from "@/components/ui/DateField";
import { FormField } from "@/components/ui/FormField";
import { FormSheet } from "@/components/ui/FormSheet";
import { PLAN_LIMITS, type PlanHeader, planHeaderSchema } from "@/contract/plans";
import { useEditForm } from "@/hooks/ui/useEditForm";
import { type DateWindow, getDateWarning } from "@/services/planner/dateWindow";

interface PlanSheetProps {
  title: string;
  initialValues: PlanHeader;
  /** A date outside it shows a warning, and can still be saved. */
  dateWindow?: DateWindow;
  /** Returns whether the plan was saved. If not, the form stays open. */
  onSave(header: PlanHeader, changes: Partial<PlanHeader>): boolean;
  onClose(): void;
}

/** The form for a plan's title and date. */
export function PlanSheet({
  title,
  initialValues,
  dateWindow,
  onSave,
  onClose,
}: PlanSheetProps): ReactNode {
  const { form } = useEditForm({
    initialValues,
    schema: planHeaderSchema,
    onSubmit(changes, header) {
      if (onSave(header, changes)) onClose();
    },
  });

  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <FormField
        form={form}
        name="title"
        label="일정 이름"
        placeholder="예: 주말 교토 나들이"
        limit={PLAN_LIMITS.title}
        enterKeyHint="done"
      />
      <DateField
        label="날짜"
        value={form.values.date}
        error={form.errors.date}
        onChange={(date) => void form.setFieldValue("date", date)}
      />
      <Banner tone="warning" message={getDateWarning(dateWindow, form.values.date)} />
    </FormSheet>
  );
}
