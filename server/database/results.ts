import { DatabaseError } from "pg";

const SQL_STATES = {
  foreignKeyViolation: "23503",
  deadlockDetected: "40P01",
  lockNotAvailable: "55P03",
};

/** The row of a statement that always returns one. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("The statement returned no row.");
  return row;
}

function getDatabaseError(error: unknown): DatabaseError | undefined {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof DatabaseError ? cause : undefined;
}

export function hasSqlState(error: unknown, state: keyof typeof SQL_STATES): boolean {
  return getDatabaseError(error)?.code === SQL_STATES[state];
}

/** Whether a query failed because of the named constraint or unique index. */
export function isConstraintViolation(error: unknown, constraint: string): boolean {
  return getDatabaseError(error)?.constraint === constraint;
}
