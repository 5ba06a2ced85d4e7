import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { z } from "zod";

import { FormField } from "@/components/ui/FormField";
import { FormSheet } from "@/components/ui/FormSheet";
import { RowGroup } from "@/components/ui/RowGroup";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { EXPENSE_LIMITS, travelerSchema } from "@/contract/expenses";
import { useForm } from "@/hooks/ui/useForm";
import { isSharedByAll, type Ledger, type Traveler } from "@/services/expenses/ledger";
import { formatNumber } from "@/services/ui/format";
import { editExpense, saveTraveler } from "@/stores/expenses/expenses";
import { deleteRecord } from "@/stores/sync/records";

const LIMIT_MESSAGE = `일행은 모든 여행을 합쳐 ${formatNumber(EXPENSE_LIMITS.travelers)}명까지예요. 지난 여행을 지워 주세요`;

interface TravelerSheetProps {
  ledger: Ledger;
  /** The traveler to rename. Without it, the form adds one. */
  traveler?: Traveler;
  onSaved(): void;
  onClose(): void;
}

export function TravelerSheet({
  ledger,
  traveler,
  onSaved,
  onClose,
}: TravelerSheetProps): ReactNode {
  const [sharesEarlierCosts, setSharesEarlierCosts] = useState(true);
  const earlierCosts = traveler
    ? []
    : ledger.expenses.filter((expense) => isSharedByAll(ledger, expense));
  const isUnused = (name: string): boolean =>
    !ledger.travelers.some((other) => other.name === name && other.id !== traveler?.id);

  const form = useForm({
    initialValues: { name: traveler?.name ?? "" },
    schema: z.object({
      name: travelerSchema.shape.name.refine(isUnused, "같은 이름의 일행이 있어요"),
    }),
    onSubmit({ name }): void {
      // An untouched name must not overwrite one that another device has set meanwhile.
      if (name === traveler?.name) return onClose();
      const id = traveler?.id ?? randomUUID();
      const refusal = saveTraveler(ledger.parentId, name, id);
      if (refusal) return form.setStatus(LIMIT_MESSAGE);
      for (const expense of sharesEarlierCosts ? earlierCosts : [])
        editExpense(expense, { participant_ids: [...expense.participant_ids, id] });
      onSaved();
      onClose();
    },
  });

  function removeTraveler(id: string): void {
    const hasExpenses = ledger.expenses.some(
      ({ payer_id, participant_ids }) => payer_id === id || participant_ids.includes(id),
    );
    if (hasExpenses) return form.setStatus("이 일행이 들어간 경비를 먼저 고치거나 지워 주세요");
    deleteRecord("travelers", id);
    onClose();
  }

  return (
    <FormSheet
      title={traveler ? "이름 바꾸기" : "일행 추가"}
      form={form}
      deleteAction={
        traveler &&
        traveler.id !== ledger.parentId && {
          label: "일행에서 빼기",
          onPress: () => removeTraveler(traveler.id),
        }
      }
      onClose={onClose}
    >
      <FormField
        form={form}
        name="name"
        label="이름"
        placeholder="예: 준호"
        limit={EXPENSE_LIMITS.travelerName}
        enterKeyHint="done"
      />
      {earlierCosts.length > 0 && (
        <RowGroup>
          <SwitchRow
            title={`이미 적은 경비 ${earlierCosts.length}건도 함께 나누기`}
            isOn={sharesEarlierCosts}
            onChange={setSharesEarlierCosts}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}
