import { and, eq, getTableColumns, inArray, isNull, like } from "drizzle-orm";

import { addDays } from "@/contract/japanTime";
import type { Plan } from "@/contract/plans";
import type { SharedPlan } from "@/contract/planShares";
import { listDayPlanIds, type Trip } from "@/contract/trips";
import type { Context } from "@/server/context";
import { dayPlans } from "@/server/features/plans/tables";
import { syncedRecords } from "@/server/features/records/tables";
import type { Database } from "@/server/infrastructure/database/connection";
import { users } from "@/server/infrastructure/identity/tables";
import { getClientNetwork } from "@/server/infrastructure/limits/network";
import { planShares, type ShareKey } from "@/server/services/shareLinks/tables";

import { applyMeetupChanges } from "./meetupChanges";
import { loadSharedCosts } from "./sharedCosts";

type ShareSource = Omit<SharedPlan, "kind" | "costs">;

async function loadPlans(
  db: Database,
  userId: string,
  ids: string[],
): Promise<Map<string, Plan | null>> {
  const rows = await db
    .select({ id: dayPlans.id, plan: dayPlans.plan })
    .from(dayPlans)
    .where(and(eq(dayPlans.user_id, userId), inArray(dayPlans.id, ids)));
  return new Map(rows.map(({ id, plan }) => [id, plan]));
}

/** A day's id differs from its trip's only in the last byte. */
async function isTripDay(db: Database, userId: string, planId: string): Promise<boolean> {
  const trips = await db
    .select({ id: syncedRecords.key, value: syncedRecords.value })
    .from(syncedRecords)
    .where(
      and(
        eq(syncedRecords.user_id, userId),
        eq(syncedRecords.collection, "trips"),
        like(syncedRecords.key, `${planId.slice(0, -2)}__`),
      ),
    );
  return trips.some(
    ({ id, value }) => value && listDayPlanIds(id, (value as Trip).day_count).includes(planId),
  );
}

async function loadPlan(
  db: Database,
  { user_id, source_id }: ShareKey,
): Promise<ShareSource | undefined> {
  const plan = (await loadPlans(db, user_id, [source_id])).get(source_id);
  // The app manages only the trip's link, so a link to one of its days could not be withdrawn.
  if (!plan || (await isTripDay(db, user_id, source_id))) return undefined;
  const { title, date, stops } = plan;
  return { title, start_date: date, hotel: null, days: [{ date, stops }] };
}

async function loadTrip(
  db: Database,
  { user_id, source_id }: ShareKey,
): Promise<ShareSource | undefined> {
  const [row] = await db
    .select({ value: syncedRecords.value })
    .from(syncedRecords)
    .where(
      and(
        eq(syncedRecords.user_id, user_id),
        eq(syncedRecords.collection, "trips"),
        eq(syncedRecords.key, source_id),
      ),
    );
  if (!row?.value) return undefined;
  const trip = row.value as Trip;
  const { title, start_date, hotel = null } = trip;
  const planIds = listDayPlanIds(source_id, trip.day_count);
  const plans = await loadPlans(db, user_id, planIds);
  const days = planIds.map((id, dayIndex) => ({
    date: addDays(start_date, dayIndex),
    stops: plans.get(id)?.stops ?? [],
  }));
  return { title, start_date, hotel, days };
}

/** Resolves to undefined if the member has no such plan or trip. It includes the memos. */
export function loadShareSource(db: Database, key: ShareKey): Promise<ShareSource | undefined> {
  return key.kind === "plan" ? loadPlan(db, key) : loadTrip(db, key);
}

/**
 * Returns what a holder of `token` may read. A suspended member's links are paused. The largest
 * trip exceeds 2 MB, so its stops and expenses count toward a quota of the reader's network.
 */
export async function loadSharedPlan(
  { db, limits }: Context,
  token: string,
  clientIp: string,
  { omitCosts = false } = {},
): Promise<SharedPlan | undefined> {
  const [share] = await db
    .select(getTableColumns(planShares))
    .from(planShares)
    .innerJoin(users, eq(users.id, planShares.user_id))
    .where(and(eq(planShares.token, token), isNull(users.suspended_at)));
  const source = share && (await loadShareSource(db, share));
  if (!share || !source) return undefined;
  const storedDays = source.days.map(({ date, stops }) => ({
    date,
    stops: share.include_memos ? stops : stops.map((stop) => ({ ...stop, memo: "" })),
  }));
  const days = await applyMeetupChanges(db, storedDays);
  const costs = share.include_costs && !omitCosts ? await loadSharedCosts(db, share) : null;
  const itemCount = days.flatMap(({ stops }) => stops).length + (costs?.expenses.length ?? 0);
  await limits.consumePoints("sharedItemsFromNetwork", itemCount, getClientNetwork(clientIp));
  return { ...source, kind: share.kind, days, costs };
}
