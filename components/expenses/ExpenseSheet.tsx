import type { ReactNode } from "react";

import { Chip, ChipBar } from "@/components/ui/Chip";
import { FormField } from "@/components/ui/FormField";
import { FormSheet } from "@/components/ui/FormSheet";
import { formatExpenseDay } from "@/contract/costFormat";
import { EXPENSE_LIMITS } from "@/contract/expenses";
import { japanDate } from "@/contract/japanTime";
import { confirmAndDeleteExpense } from "@/hooks/expenses/confirmAndDeleteExpense";
import { useEditForm } from "@/hooks/ui/useEditForm";
import { useToday } from "@/hooks/ui/useToday";
import { expenseFormSchema, type ExpenseValues } from "@/services/expenses/expenseForm";
import { describeRateDate, type ExpenseRate } from "@/services/expenses/expenseRate";
import type { Ledger, SavedExpense } from "@/services/expenses/ledger";
import { formatNumber } from "@/services/ui/format";
import { addExpense, editExpense } from "@/stores/expenses/expenses";
import { showToast } from "@/stores/ui/toast";

import { ChipField } from "./ChipField";
import { ExpenseAmountField } from "./ExpenseAmountField";
import { SplitFields } from "./SplitFields";

const COMMON_TITLES = ["식사", "카페", "교통", "입장권", "쇼핑", "숙소", "항공권"];
const LIMIT_MESSAGE = `경비는 모두 ${formatNumber(EXPENSE_LIMITS.expenses)}건까지 적을 수 있어요. 지난 여행을 지워 주세요`;

interface ExpenseSheetProps {
  ledger: Ledger;
  /** The expense to edit. Without it, the form adds one. */
  expense?: SavedExpense;
  /** Undefined for a plan outside a trip, whose expenses have no choice of day. */
  dayCount?: number;
  defaultDayIndex: number | null;
  currentRate: ExpenseRate;
  onSaved(): void;
  onClose(): void;
}

function getInitialValues({ ledger, expense, defaultDayIndex }: ExpenseSheetProps): ExpenseValues {
  if (expense) return { ...expense, amount: formatNumber(expense.amount) };
  return {
    title: "",
    amount: "",
    currency: "JPY",
    day_index: defaultDayIndex,
    payer_id: ledger.parentId,
    participant_ids: ledger.travelers.map(({ id }) => id),
  };
}

export function ExpenseSheet(props: ExpenseSheetProps): ReactNode {
  const { ledger, expense, dayCount, currentRate, onSaved, onClose } = props;
  const today = useToday();
  const rate = expense ?? currentRate;
  const entryDate = expense ? japanDate(expense.created_at) : today;
  const { form } = useEditForm({
    initialValues: getInitialValues(props),
    schema: expenseFormSchema,
    onSubmit(changes, values) {
      const refusal = expense
        ? editExpense(expense, changes)
        : addExpense({ ...values, ...currentRate, parent_id: ledger.parentId });
      if (refusal) return showToast(LIMIT_MESSAGE);
      onSaved();
      onClose();
    },
  });

  async function requestDeletion(): Promise<void> {
    if (expense && (await confirmAndDeleteExpense(expense))) onClose();
  }

  return (
    <FormSheet
      title={expense ? "경비 수정" : "새 경비"}
      form={form}
      summarizesErrors
      deleteAction={expense && { label: "경비 삭제", onPress: requestDeletion }}
      onClose={onClose}
    >
      <ExpenseAmountField
        form={form}
        wonPerYen={rate.won_per_yen}
        rateNote={describeRateDate(rate, entryDate)}
      />
      <FormField
        form={form}
        name="title"
        label="내용"
        placeholder="예: 오코노미야키"
        limit={EXPENSE_LIMITS.title}
        enterKeyHint="done"
      />
      <ChipBar>
        {COMMON_TITLES.map((title) => (
          <Chip key={title} label={title} onPress={() => void form.setFieldValue("title", title)} />
        ))}
      </ChipBar>
      {dayCount !== undefined && (
        <ChipField
          label="쓴 날"
          options={[null, ...Array(dayCount).keys()].map((id) => ({
            id,
            name: formatExpenseDay(id),
          }))}
          selectedIds={[form.values.day_index]}
          onPress={(dayIndex) => void form.setFieldValue("day_index", dayIndex)}
        />
      )}
      <SplitFields form={form} ledger={ledger} />
    </FormSheet>
  );
}
