import { and, eq, lt, sql } from "drizzle-orm";

import { DAY_MS } from "@/contract/japanTime";
import type { Edit } from "@/contract/sync";
import type { Context } from "@/server/context";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";
import { defineStatement } from "@/server/infrastructure/database/preparedStatements";

import { type Revisions, runRevisionTransaction } from "./revisions";
import { editReceipts } from "./tables";

/** A plan change that is repeated after this period at worst creates a copy. */
const RETENTION_MS = 365 * DAY_MS;

type Receipt = Omit<typeof editReceipts.$inferInsert, "user_id" | "applied_at">;

interface Receipts {
  getReceipt(edit: Edit): Receipt | undefined;
  /** Whether `edit`, or a later change of its sequence, has been applied. */
  isApplied(edit: Edit): boolean;
  addReceipt(receipt: Receipt): void;
}

export interface SyncState {
  receipts: Receipts;
  revisions: Revisions;
}

const USER_ID = sql`${sql.placeholder("userId")}::uuid`;

const selectReceipts = defineStatement("edit_receipts", (db) => {
  const isRequested = isAnyOf(editReceipts.id, sql.placeholder("editIds"));
  return db
    .select()
    .from(editReceipts)
    .where(and(eq(editReceipts.user_id, USER_ID), isRequested));
});

const upsertReceipts = defineStatement("upsert_edit_receipts", (db) => {
  const rows = sql`
    select ${USER_ID}, id, count, revision, digest, ${sql.placeholder("now")}::timestamptz
    from json_populate_recordset(null::${editReceipts}, ${sql.placeholder("receiptsJson")})`;
  return db
    .insert(editReceipts)
    .select(rows)
    .onConflictDoUpdate({
      target: [editReceipts.user_id, editReceipts.id],
      set: {
        count: sql`excluded.count`,
        revision: sql`excluded.revision`,
        digest: sql`excluded.digest`,
        applied_at: sql`excluded.applied_at`,
      },
    });
});

/**
 * Runs `applyChanges` in a revision transaction. The receipts of `changes` are loaded before it,
 * and the receipts that it adds are saved after it. Each counts toward the member's daily quota.
 */
export async function runSyncTransaction<Result>(
  context: Context,
  userId: string,
  changes: { edit: Edit }[],
  applyChanges: (transaction: Database, state: SyncState) => Promise<Result>,
): Promise<Result> {
  await context.limits.consumePoints("syncChanges", changes.length, userId);
  let unappliedCount = changes.length;
  const transaction = runRevisionTransaction(context, userId, async (tx, revisions) => {
    const editIds = changes.map(({ edit }) => edit.id);
    const rows = await selectReceipts(tx, { userId, editIds });
    const stored = new Map(rows.map((receipt) => [receipt.id, receipt]));
    const added = new Map<string, Receipt>();
    const getReceipt: Receipts["getReceipt"] = ({ id }) => added.get(id) ?? stored.get(id);

    const receipts: Receipts = {
      getReceipt,
      isApplied: (edit) => edit.count <= (getReceipt(edit)?.count ?? 0),
      addReceipt(receipt) {
        added.set(receipt.id, receipt);
        unappliedCount -= 1;
      },
    };
    const result = await applyChanges(tx, { receipts, revisions });

    if (added.size === 0) return result;
    const receiptsJson = JSON.stringify([...added.values()]);
    await upsertReceipts(tx, { userId, receiptsJson, now: context.clock.now() });
    return result;
  });
  // A phone resends its refused changes at every run, which must not use up the quota.
  return transaction.finally(() =>
    context.limits.refundPoints("syncChanges", unappliedCount, userId),
  );
}

export function scheduleReceiptCleanup({ db, clock, jobs }: Context): void {
  jobs.schedule("delete_expired_edit_receipts", "40 18 * * *", async () => {
    const cutoff = new Date(clock.now().getTime() - RETENTION_MS);
    await db.delete(editReceipts).where(lt(editReceipts.applied_at, cutoff));
  });
}
