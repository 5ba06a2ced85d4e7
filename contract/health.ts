import { z } from "zod";

import { endpoint } from "./endpoint";

export const getHealth = endpoint({
  method: "GET",
  url: "/health",
  summary: "Tell whether this server can do its work",
  access: "anyone",
  reply: z.object({ status: z.literal("ok") }),
});
