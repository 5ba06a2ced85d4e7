interface Statement<Row> {
  execute(placeholderValues: Record<string, unknown>): Promise<Row[]>;
}

type StatementGetter<Row> = (
  name: string,
  buildQuery: () => { prepare(name: string): Statement<Row> },
) => Statement<Row>;

/**
 * Prepares the variants of a query on first use. `name` must determine the SQL that `buildQuery`
 * returns, and have a bounded number of values.
 */
export function createStatementCache<Row>(): StatementGetter<Row> {
  const statements: Record<string, Statement<Row>> = {};
  return (name, buildQuery) => (statements[name] ??= buildQuery().prepare(name));
}
