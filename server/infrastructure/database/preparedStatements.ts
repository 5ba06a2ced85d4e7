import { type Placeholder, type SQL, sql } from "drizzle-orm";

import type { Database } from "./connection";

type PlaceholderValues = Record<string, unknown>;
export type ValueType = "int" | "bigint" | "uuid" | "int[]" | "bigint[]" | "text[]";

interface PreparedQuery<Result> {
  execute(values: PlaceholderValues): Promise<Result>;
}

export type Statement<Row> = PreparedQuery<Row[]>;

type StatementGetter<Row> = (
  name: string,
  buildQuery: () => { prepare(name: string): Statement<Row> },
  options?: {
    /** Plans each execution for its values, which PostgreSQL does only for an unnamed statement. */
    needsCustomPlan?: boolean;
  },
) => Statement<Row>;

/**
 * Returns a function that executes a prepared statement on the pool or in a transaction. `buildQuery`
 * runs once for each connection, so every value that varies must be a placeholder.
 */
export function defineStatement<Result>(
  name: string,
  buildQuery: (db: Database) => { prepare(name: string): PreparedQuery<Result> },
): (db: Database, values: PlaceholderValues) => Promise<Result> {
  const statements = new WeakMap<object, PreparedQuery<Result>>();
  return (db, values) => {
    // The transactions of one connection share a Drizzle session, to which a statement is bound.
    const { session } = db._;
    const statement = statements.get(session) ?? buildQuery(db).prepare(name);
    statements.set(session, statement);
    return statement.execute(values);
  };
}

/**
 * Prepares the variants of a query on first use. `name` must determine the SQL that `buildQuery`
 * returns, and have a bounded number of values.
 */
export function createStatementCache<Row>(): StatementGetter<Row> {
  const statements: Record<string, Statement<Row>> = {};
  return (name, buildQuery, { needsCustomPlan } = {}) =>
    (statements[name] ??= buildQuery().prepare(needsCustomPlan ? "" : name));
}

/**
 * Inlines `rowCount` into a prepared statement: PostgreSQL replans a bound LIMIT on each execution.
 * Drizzle accepts SQL as a limit, although its types allow only placeholders.
 */
export function createLiteralLimit(rowCount: number): Placeholder {
  return sql.raw(String(rowCount)) as unknown as Placeholder;
}

/**
 * A placeholder in a subquery, which hides its value from the planner. PostgreSQL replans each
 * execution of a statement if it estimates a lower cost for the actual values than for unknown ones.
 */
export function createOpaquePlaceholder(name: string, type: ValueType): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;
}

/** A placeholder for a member id that may be null, for which the planner finds a cheaper plan. */
export function createMemberPlaceholder(name: string): SQL {
  return createOpaquePlaceholder(name, "uuid");
}
