import { formatExpenseDay, formatMoney } from "@/contract/costFormat";
import { type Expense, REMOVED_TRAVELER_NAME } from "@/contract/expenses";
import { joinDetails } from "@/services/ui/format";

export const DEFAULT_OWNER_NAME = "나";

export interface SavedExpense extends Expense {
  id: string;
}

export interface Traveler {
  id: string;
  name: string;
  conflict_copy?: { name?: string } | null;
}

export interface Ledger {
  parentId: string;
  /** The member comes first, with `parentId` as id. */
  travelers: Traveler[];
  /** Oldest first. */
  expenses: SavedExpense[];
}

export interface ExpenseGroup {
  id: string;
  dayIndex: number | null;
  expenses: SavedExpense[];
}

export function getTravelerName({ travelers }: Ledger, id: string): string {
  return travelers.find((traveler) => traveler.id === id)?.name ?? REMOVED_TRAVELER_NAME;
}

export function isSharedByAll({ travelers }: Ledger, { participant_ids }: Expense): boolean {
  return (
    participant_ids.length === travelers.length &&
    travelers.every(({ id }) => participant_ids.includes(id))
  );
}

/** "준호 결제 · 모두 함께". Undefined for a member who travels alone. */
export function describeSplit(ledger: Ledger, expense: Expense): string | undefined {
  const isForAll = isSharedByAll(ledger, expense);
  if (ledger.travelers.length === 1 && isForAll) return undefined;
  const names = expense.participant_ids.map((id) => getTravelerName(ledger, id));
  const participants = names.join(", ");
  const shareText = participants === DEFAULT_OWNER_NAME ? "내 몫" : `${participants} 몫`;
  const payer = getTravelerName(ledger, expense.payer_id);
  return joinDetails(
    payer === DEFAULT_OWNER_NAME ? "내가 결제" : `${payer} 결제`,
    isForAll ? "모두 함께" : shareText,
  );
}

/** Every field that the member enters, in one line. */
export function describeExpense(ledger: Ledger, expense: Expense, isTrip: boolean): string {
  return joinDetails(
    expense.title,
    formatMoney(expense.amount, expense.currency),
    isTrip && formatExpenseDay(expense.day_index),
    describeSplit(ledger, expense),
  );
}

/** The costs before the trip, and then each day that has any. */
export function groupByDay(expenses: SavedExpense[]): ExpenseGroup[] {
  return [...new Set(expenses.map(({ day_index }) => day_index))]
    .sort((first, second) => (first ?? -1) - (second ?? -1))
    .map((dayIndex) => ({
      id: String(dayIndex),
      dayIndex,
      expenses: expenses.filter(({ day_index }) => day_index === dayIndex),
    }));
}
