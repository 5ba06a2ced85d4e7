/** Why something failed, in one line. */
export function causeOf(error: unknown): string {
  if (error instanceof AggregateError) return causeOf(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? causeOf(error.cause) : error.message;
}

/** Ends a command with its cause, not a stack trace. */
export function exitWithCause(error: unknown): never {
  console.error(causeOf(error));
  process.exit(1);
}
