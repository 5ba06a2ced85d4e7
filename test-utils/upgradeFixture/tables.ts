import { escapeIdentifier } from "pg";

/** Returns the rows of every application table, by table name. */
export async function readTables(client) {
  const tables = await client.query("select tablename from pg_tables where schemaname = 'public'");
  const rowsByTable = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await client.query(`select * from public.${escapeIdentifier(tablename)}`);
    rowsByTable[tablename] = rows;
  }
  return rowsByTable;
}
