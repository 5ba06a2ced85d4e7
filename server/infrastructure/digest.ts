import { hash } from "node:crypto";

/** What the database holds in place of a secret. */
export function digest(...parts: string[]): string {
  return hash("sha256", parts.join("\n"), "base64url");
}
