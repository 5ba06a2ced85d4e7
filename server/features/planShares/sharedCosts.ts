import { and, eq, sql } from "drizzle-orm";

import type { RecordValue } from "@/contract/collections";
import { REMOVED_TRAVELER_NAME } from "@/contract/expenses";
import type { SharedCosts } from "@/contract/planShares";
import { getTotals, settleExpenses } from "@/contract/settlement";
import { syncedRecords } from "@/server/features/records/tables";
import type { Database } from "@/server/infrastructure/database/connection";
import type { ShareKey } from "@/server/services/shareLinks/tables";

const DEFAULT_OWNER_NAME = "작성자";

async function loadChildRecords<Name extends "expenses" | "travelers">(
  db: Database,
  { user_id, source_id }: ShareKey,
  collection: Name,
): Promise<Map<string, RecordValue<Name>>> {
  const rows = await db
    .select({ key: syncedRecords.key, value: syncedRecords.value })
    .from(syncedRecords)
    .where(
      and(
        eq(syncedRecords.user_id, user_id),
        eq(syncedRecords.collection, collection),
        sql`${syncedRecords.value} ->> 'parent_id' = ${source_id}`,
      ),
    );
  return new Map(rows.map(({ key, value }) => [key, value as RecordValue<Name>]));
}

export async function loadSharedCosts(db: Database, key: ShareKey): Promise<SharedCosts | null> {
  const expenses = [...(await loadChildRecords(db, key, "expenses")).values()].sort(
    (first, second) =>
      (first.day_index ?? -1) - (second.day_index ?? -1) || first.created_at - second.created_at,
  );
  if (expenses.length === 0) return null;
  const travelers = await loadChildRecords(db, key, "travelers");
  const getName = (id: string): string =>
    travelers.get(id)?.name ?? (id === key.source_id ? DEFAULT_OWNER_NAME : REMOVED_TRAVELER_NAME);
  const totals = getTotals(expenses);
  const currency = totals.KRW === null ? "JPY" : "KRW";
  return {
    expenses: expenses.map((expense) => ({ ...expense, payer_name: getName(expense.payer_id) })),
    totals,
    transfers: (settleExpenses(expenses, currency) ?? []).map(({ fromId, toId, amount }) => ({
      from_name: getName(fromId),
      to_name: getName(toId),
      amount,
      currency,
    })),
  };
}
