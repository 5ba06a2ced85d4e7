import { access, constants } from "node:fs/promises";

import { getHealth } from "@/contract/health";
import type { Context } from "@/server/context";
import { ApiError } from "@/server/infrastructure/http/apiError";

/** SMTP, the relay and the feeds are not checked: all other requests succeed without them. */
async function checkDependencies({ pool, photoDirectory, jobs }: Context): Promise<void> {
  await pool.query("select 1");
  await access(photoDirectory, constants.W_OK);
  if (jobs.isStalled()) throw new Error("The job runner cannot poll its queue.");
}

export function registerHealthRoutes(context: Context): void {
  context.route(getHealth, async () => {
    await checkDependencies(context).catch((cause: unknown) => {
      throw new ApiError("unavailable", { cause });
    });
    return { status: "ok" as const };
  });
}
