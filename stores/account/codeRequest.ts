import { z } from "zod";

import { CODE_MINUTES, requestCode } from "@/contract/account";
import { MINUTE_MS } from "@/contract/japanTime";
import { createPersistedStore } from "@/stores/storage/persisted";

const codeRequestSchema = requestCode.reply.extend({ email: z.string() });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** The open code step. The system can terminate the app while the user reads their mail. */
export const useCodeRequestStore = createPersistedStore({
  name: "codeRequest",
  scope: "device",
  version: 1,
  schema: z.object({ request: codeRequestSchema.nullable(), expiresAt: z.number() }),
  initial: { request: null, expiresAt: 0 },
});

export function saveCodeRequest(request: CodeRequest): void {
  useCodeRequestStore.setState({ request, expiresAt: Date.now() + CODE_MINUTES * MINUTE_MS });
}

export function clearCodeRequest(): void {
  if (useCodeRequestStore.getState().request) useCodeRequestStore.setState({ request: null });
}

/** Returns null once the request's code has expired. */
export function getOpenCodeRequest(): CodeRequest | null {
  const { request, expiresAt } = useCodeRequestStore.getState();
  return Date.now() < expiresAt ? request : null;
}
