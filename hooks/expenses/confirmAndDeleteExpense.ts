import { formatMoney } from "@/contract/costFormat";
import type { SavedExpense } from "@/services/expenses/ledger";
import { deleteRecord } from "@/stores/sync/records";
import { confirm } from "@/stores/ui/dialogs";

/** Resolves to whether the expense was deleted. */
export async function confirmAndDeleteExpense({
  id,
  title,
  amount,
  currency,
}: SavedExpense): Promise<boolean> {
  const isConfirmed = await confirm({
    title: "경비를 삭제할까요?",
    message: `${title} ${formatMoney(amount, currency)}`,
    label: "삭제",
    destructive: true,
  });
  if (isConfirmed) deleteRecord("expenses", id);
  return isConfirmed;
}
