import type { ReactNode } from "react";

import type { Form } from "@/hooks/ui/useForm";
import type { ExpenseValues } from "@/services/expenses/expenseForm";
import { getTravelerName, type Ledger } from "@/services/expenses/ledger";

import { ChipField } from "./ChipField";

/** Who paid an expense and for whom. Renders nothing for a member who travels alone. */
export function SplitFields({
  form,
  ledger,
}: {
  form: Form<ExpenseValues>;
  ledger: Ledger;
}): ReactNode {
  const { initialValues, values } = form;
  // The expense can name a traveler whom another phone has removed.
  const ids = new Set([
    ...ledger.travelers.map(({ id }) => id),
    initialValues.payer_id,
    ...initialValues.participant_ids,
  ]);
  if (ids.size === 1) return null;
  const options = [...ids].map((id) => ({ id, name: getTravelerName(ledger, id) }));

  function toggleParticipant(id: string): void {
    const otherIds = values.participant_ids.filter((participantId) => participantId !== id);
    void form.setFieldValue(
      "participant_ids",
      values.participant_ids.includes(id) ? otherIds : [...otherIds, id],
    );
  }

  return (
    <>
      <ChipField
        label="낸 사람"
        options={options}
        selectedIds={[values.payer_id]}
        onPress={(id) => void form.setFieldValue("payer_id", id)}
      />
      <ChipField
        label="함께 쓴 사람"
        error={form.getFieldMeta("participant_ids").error}
        options={options}
        selectedIds={values.participant_ids}
        onPress={toggleParticipant}
      />
    </>
  );
}
