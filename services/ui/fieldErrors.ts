import type { z } from "zod";

/** The first message for each field that a schema refused, by the field's dotted path. */
export function messagesByField(error: z.ZodError): Record<string, string> {
  const entries = error.issues.map((issue) => [issue.path.join("."), issue.message] as const);
  return Object.fromEntries(entries.reverse());
}
