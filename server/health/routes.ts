import { getHealth } from "@/contract/health";
import type { Context } from "@/server/context";
import { Refusal } from "@/server/http/refusal";

export function healthRoutes({ route, pool }: Context): void {
  route(getHealth, async () => {
    await pool.query("select 1").catch((cause: unknown) => {
      throw new Refusal("unavailable", { cause });
    });
    return { status: "ok" as const };
  });
}
