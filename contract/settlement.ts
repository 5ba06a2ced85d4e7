import type { Expense } from "./expenses";
import type { Currency } from "./fields";
import { convertAmount } from "./rate";

/** A total is null when one of its expenses is in the other currency and has no rate. */
export type Totals = Record<Currency, number | null>;

type Cost = Pick<Expense, "amount" | "currency" | "won_per_yen">;

interface Transfer {
  fromId: string;
  toId: string;
  amount: number;
}

function convertExpense({ amount, currency, won_per_yen }: Cost, target: Currency): number | null {
  if (currency === target) return amount;
  return won_per_yen === null ? null : convertAmount(amount, currency, won_per_yen);
}

function sumExpenses(expenses: readonly Cost[], currency: Currency): number | null {
  let total = 0;
  for (const expense of expenses) {
    const amount = convertExpense(expense, currency);
    if (amount === null) return null;
    total += amount;
  }
  return total;
}

/** Each expense is rounded before it is added, so the totals of the days add up to the trip's. */
export function getTotals(expenses: readonly Cost[]): Totals {
  return { JPY: sumExpenses(expenses, "JPY"), KRW: sumExpenses(expenses, "KRW") };
}

/** Splits `amount` into whole shares that differ by at most 1. The payer takes a larger one first. */
export function splitAmount(
  amount: number,
  { payer_id, participant_ids }: Pick<Expense, "payer_id" | "participant_ids">,
): Map<string, number> {
  const otherIds = [...new Set(participant_ids)].filter((id) => id !== payer_id).sort();
  const ids = participant_ids.includes(payer_id) ? [payer_id, ...otherIds] : otherIds;
  const share = Math.floor(amount / ids.length);
  return new Map(ids.map((id, index) => [id, index < amount % ids.length ? share + 1 : share]));
}

/** What each traveler paid minus their shares. Null if an expense can't be converted. */
function getBalances(expenses: readonly Expense[], currency: Currency): Map<string, number> | null {
  const balances = new Map<string, number>();
  for (const expense of expenses) {
    const amount = convertExpense(expense, currency);
    if (amount === null) return null;
    balances.set(expense.payer_id, (balances.get(expense.payer_id) ?? 0) + amount);
    for (const [id, share] of splitAmount(amount, expense))
      balances.set(id, (balances.get(id) ?? 0) - share);
  }
  return balances;
}

/** The transfers that bring every balance to zero. Null if an expense can't be converted. */
export function settleExpenses(
  expenses: readonly Expense[],
  currency: Currency,
): Transfer[] | null {
  const balances = getBalances(expenses, currency);
  if (!balances) return null;
  // Ties are ordered by id, so that every phone and the share page list the same transfers.
  const accounts = [...balances]
    .map(([id, balance]) => ({ id, isDebtor: balance < 0, remaining: Math.abs(balance) }))
    .sort((first, second) => second.remaining - first.remaining || (first.id < second.id ? -1 : 1));
  const creditors = accounts.filter(({ isDebtor }) => !isDebtor);
  const transfers: Transfer[] = [];
  for (const debtor of accounts.filter(({ isDebtor }) => isDebtor)) {
    for (const creditor of creditors) {
      const amount = Math.min(debtor.remaining, creditor.remaining);
      if (amount === 0) continue;
      transfers.push({ fromId: debtor.id, toId: creditor.id, amount });
      debtor.remaining -= amount;
      creditor.remaining -= amount;
    }
  }
  return transfers;
}
