import { and, eq, type SQL } from "drizzle-orm";
import { randomBytes } from "node:crypto";

import {
  DEFAULT_SHARE_OPTIONS,
  getCalendarUrl,
  getSharedPlan,
  SHARE_ENDPOINTS,
  type SharedPlan,
  type ShareKind,
  shareTokenParams,
} from "@/contract/planShares";
import type { Context } from "@/server/context";
import { onlyRow } from "@/server/infrastructure/database/results";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { NON_API_ROUTE_OPTIONS } from "@/server/infrastructure/http/openApi";
import { addCheckpoint } from "@/server/services/restore/checkpointFiles";
import { planShares, type ShareKey } from "@/server/services/shareLinks/tables";

import { formatCalendar } from "./calendar";
import { registerPlanSharePage } from "./page";
import { loadSharedPlan, loadShareSource } from "./sharedPlan";

const TOKEN_BYTES = 16;

function hasKey({ user_id, kind, source_id }: ShareKey): SQL | undefined {
  return and(
    eq(planShares.user_id, user_id),
    eq(planShares.kind, kind),
    eq(planShares.source_id, source_id),
  );
}

function registerOwnerRoutes(context: Context, kind: ShareKind): void {
  const { route, db, publicUrl } = context;
  const { getShare, putShare, deleteShare } = SHARE_ENDPOINTS[kind];
  const buildUrl = (token: string): string => `${publicUrl}/share/plans/${token}`;

  async function assertSourceExists(key: ShareKey): Promise<void> {
    if (!(await loadShareSource(db, key))) throw new ApiError("not_found");
  }

  route(getShare, async ({ member, params }) => {
    const key = { user_id: member.id, kind, source_id: params.id };
    const [share] = await db.select().from(planShares).where(hasKey(key));
    if (!share || !publicUrl) return { ...DEFAULT_SHARE_OPTIONS, url: null };
    return { ...share, url: buildUrl(share.token) };
  });

  route(putShare, async ({ member, params, body }) => {
    if (!publicUrl)
      throw new ApiError("unavailable", { cause: new Error("PUBLIC_URL is not set") });
    const key = { user_id: member.id, kind, source_id: params.id };
    await assertSourceExists(key);
    const options = { ...DEFAULT_SHARE_OPTIONS, ...body };
    const token = randomBytes(TOKEN_BYTES).toString("base64url");
    const share = await db
      .insert(planShares)
      .values({ ...key, ...options, token })
      .onConflictDoUpdate({
        target: [planShares.user_id, planShares.kind, planShares.source_id],
        set: options,
      })
      .returning()
      .then(onlyRow);
    // The new options of an existing link may withdraw its memos or costs.
    if (share.token !== token) await addCheckpoint(context);
    return { ...share, url: buildUrl(share.token) };
  });

  route(deleteShare, async ({ member, params }) => {
    const key = { user_id: member.id, kind, source_id: params.id };
    const deletedShares = await db.delete(planShares).where(hasKey(key)).returning();
    if (deletedShares.length === 0) await assertSourceExists(key);
    else await addCheckpoint(context);
  });
}

export function registerPlanShareRoutes(context: Context): void {
  const { app, route, publicUrl } = context;

  async function requireSharedPlan(
    token: string,
    clientIp: string,
    options?: { omitCosts: boolean },
  ): Promise<SharedPlan> {
    const plan = publicUrl && (await loadSharedPlan(context, token, clientIp, options));
    if (!plan) throw new ApiError("not_found");
    return plan;
  }

  registerOwnerRoutes(context, "plan");
  registerOwnerRoutes(context, "trip");
  registerPlanSharePage(context);
  route(getSharedPlan, ({ params, request }) => requireSharedPlan(params.token, request.ip));

  app.get(getCalendarUrl("/share/plans/:token"), NON_API_ROUTE_OPTIONS, async (request, reply) => {
    const token = shareTokenParams.safeParse(request.params).data?.token;
    if (!token) throw new ApiError("not_found");
    const plan = await requireSharedPlan(token, request.ip, { omitCosts: true });
    return reply
      .header("x-robots-tag", "noindex")
      .type("text/calendar; charset=utf-8")
      .send(formatCalendar(plan, token));
  });
}
