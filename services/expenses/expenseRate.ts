import type { Expense } from "@/contract/expenses";
import { daysBetween, type JapanDate, japanDate } from "@/contract/japanTime";
import type { Rate } from "@/contract/rate";
import { formatDate } from "@/services/ui/format";

export type ExpenseRate = Pick<Expense, "won_per_yen" | "rate_date">;

export function createExpenseRate(rate: Rate | undefined): ExpenseRate {
  if (!rate) return { won_per_yen: null };
  return { won_per_yen: rate.rate, rate_date: japanDate(rate.fetched_at) };
}

/** Whether `candidate` is from a day closer to the entry of `expense` than the rate that it has. */
export function isCloserRate(candidate: ExpenseRate, expense: Expense): boolean {
  if (expense.won_per_yen === null) return true;
  if (!candidate.rate_date || !expense.rate_date) return false;
  const entryDate = japanDate(expense.created_at);
  if (expense.rate_date === entryDate) return false;
  const countDaysFromEntry = (date: JapanDate): number => Math.abs(daysBetween(entryDate, date));
  return countDaysFromEntry(candidate.rate_date) < countDaysFromEntry(expense.rate_date);
}

/** "1월 3일 환율". Undefined for a rate of `entryDate` itself. */
export function describeRateDate(
  { rate_date }: ExpenseRate,
  entryDate: JapanDate,
): string | undefined {
  return rate_date && rate_date !== entryDate ? `${formatDate(rate_date)} 환율` : undefined;
}
