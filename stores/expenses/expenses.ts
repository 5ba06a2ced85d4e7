import { randomUUID } from "expo-crypto";

import type { Expense } from "@/contract/expenses";
import type { Rate } from "@/contract/rate";
import type { Refusal } from "@/contract/sync";
import { createExpenseRate, isCloserRate } from "@/services/expenses/expenseRate";
import type { SavedExpense } from "@/services/expenses/ledger";
import { deleteRecord, getRecords, saveRecord } from "@/stores/sync/records";

export function addExpense(expense: Omit<Expense, "created_at">): Refusal | undefined {
  return saveRecord("expenses", randomUUID(), { ...expense, created_at: Date.now() });
}

/** If another phone has deleted the expense, it is saved again. */
export function editExpense(
  { id, ...expense }: SavedExpense,
  changes: Partial<Expense>,
): Refusal | undefined {
  return saveRecord(
    "expenses",
    id,
    getRecords("expenses").has(id) ? changes : { ...expense, ...changes },
  );
}

/** Adds or renames the traveler `id`. */
export function saveTraveler(parentId: string, name: string, id: string): Refusal | undefined {
  const created_at = getRecords("travelers").get(id)?.created_at ?? Date.now();
  return saveRecord("travelers", id, { parent_id: parentId, name, created_at });
}

/** Gives `rate` to each of `expenses` that has no rate as close to its day of entry. */
export function updateExpenseRates(expenses: SavedExpense[], rate: Rate): void {
  const candidate = createExpenseRate(rate);
  for (const expense of expenses) {
    if (isCloserRate(candidate, expense)) saveRecord("expenses", expense.id, candidate);
  }
}

/** Deletes the expenses and travelers of the trip or plan `parentId`. */
export function deleteLedger(parentId: string): void {
  for (const collection of ["expenses", "travelers"] as const) {
    const records = [...getRecords(collection)].filter(
      ([, { parent_id }]) => parent_id === parentId,
    );
    deleteRecord(collection, ...records.map(([key]) => key));
  }
}
