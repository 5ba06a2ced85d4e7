/** Why something failed, in one line. */
export function describeCause(error: unknown): string {
  if (error instanceof AggregateError) return describeCause(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? describeCause(error.cause) : error.message;
}

/** Ends a command with its cause, not a stack trace. */
export function exitWithCause(error: unknown): never {
  console.error(describeCause(error));
  process.exit(1);
}
