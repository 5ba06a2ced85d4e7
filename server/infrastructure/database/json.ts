import { is, type SQL, sql } from "drizzle-orm";
import { type PgColumn, PgTimestamp } from "drizzle-orm/pg-core";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";

/** The JSON of a `Value`. When a handler returns one, `text` is the response body. */
export class JsonText<Value> {
  constructor(readonly text: string & { valueType?: Value }) {}

  addFields<Fields extends object>(fields: Fields): JsonText<Value & Fields> {
    return new JsonText(JSON.stringify({ ...JSON.parse(this.text), ...fields }));
  }
}

/** Has the format of `Date.prototype.toISOString`, in any session time zone. */
export function formatTimestamp(column: PgColumn): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * Selects `fields` as one JSON object, which spares Node decoding and serializing each of them. No
 * response schema filters it, so every field reaches the client.
 */
export function buildJsonObject<Fields extends Record<string, PgColumn | SQL>>(
  fields: Fields,
): SQL<JsonText<SelectResultFields<Fields>>> {
  const columns = Object.entries(fields).map(([name, field]) => {
    const value = is(field, PgTimestamp) ? formatTimestamp(field) : field;
    return sql`${value} as ${sql.identifier(name)}`;
  });
  const object = sql`(select row_to_json(fields)::text from (select ${sql.join(columns, sql`, `)}) fields)`;
  return object.mapWith((text: string) => new JsonText<SelectResultFields<Fields>>(text));
}
