interface Statement<Row> {
  execute(placeholderValues: Record<string, unknown>): Promise<Row[]>;
}

interface Query<Row> extends Statement<Row> {
  prepare(name: string): Statement<Row>;
}

type StatementGetter<Row> = (
  name: string | undefined,
  buildQuery: () => Query<Row>,
) => Statement<Row>;

/**
 * Prepares the variants of a query on first use. `name` must determine the SQL that `buildQuery`
 * returns, and have a bounded number of values. With an undefined `name` the query runs unprepared.
 */
export function createStatementCache<Row>(): StatementGetter<Row> {
  const statements: Record<string, Statement<Row>> = {};
  return (name, buildQuery) => {
    if (name === undefined) return buildQuery();
    statements[name] ??= buildQuery().prepare(name);
    return statements[name];
  };
}
