import { DatabaseError } from "pg";

const SQL_STATES = {
  foreignKeyViolation: "23503",
  deadlockDetected: "40P01",
  lockNotAvailable: "55P03",
};
/**
 * Connection exception, insufficient resources, operator intervention (which includes a statement
 * timeout), read-only standby, lock timeout.
 */
const UNAVAILABLE_SQLSTATE = /^(080|53|57|25006|55P03)/;

const SOCKET_SYSCALLS = ["connect", "getaddrinfo"];
const SOCKET_ERROR_CODES = ["ECONNREFUSED", "ECONNRESET", "EHOSTUNREACH", "EPIPE", "ETIMEDOUT"];

/** node-postgres sets no `code` on these errors. */
const DRIVER_MESSAGES = [
  "Client has encountered a connection error and is not queryable",
  "Connection terminated due to connection timeout",
  "Connection terminated unexpectedly",
  "Query read timeout",
  "timeout exceeded when trying to connect",
];

/** Whether `error`, or a cause of it, shows a database outage rather than an invalid query. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error instanceof DatabaseError) {
    return error.severity === "FATAL" || UNAVAILABLE_SQLSTATE.test(error.code ?? "");
  }
  const { code = "", syscall = "" }: NodeJS.ErrnoException = error;
  return (
    SOCKET_SYSCALLS.includes(syscall) ||
    SOCKET_ERROR_CODES.includes(code) ||
    DRIVER_MESSAGES.includes(error.message) ||
    isDatabaseUnavailable(error.cause)
  );
}

function getDatabaseError(error: unknown): DatabaseError | undefined {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof DatabaseError ? cause : undefined;
}

export function hasSqlState(error: unknown, state: keyof typeof SQL_STATES): boolean {
  return getDatabaseError(error)?.code === SQL_STATES[state];
}

/** Whether `error` is a violation of `constraint`, the name of a constraint or unique index. */
export function isConstraintViolation(error: unknown, constraint: string): boolean {
  return getDatabaseError(error)?.constraint === constraint;
}
