import { getHealth } from "@/contract/health";
import type { Context } from "@/server/context";
import { throwUnavailable } from "@/server/infrastructure/http/apiError";

/** SMTP, the relay and the feeds are not checked: all other requests succeed without them. */
async function checkDependencies({ pool, photoStore, jobs }: Context): Promise<void> {
  await pool.query("select 1");
  await photoStore.checkWritable();
  if (jobs.isStalled()) throw new Error("The job runner cannot poll its queue.");
}

export function registerHealthRoutes(context: Context): void {
  context.route(getHealth, async () => {
    await checkDependencies(context).catch(throwUnavailable);
    return { status: "ok" as const };
  });
}
