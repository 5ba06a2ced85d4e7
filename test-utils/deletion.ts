import { deleteAccount } from "@/contract/account";
import type { Caller } from "@/dev/server/callers";

import type { TestServer } from "./server";

export function submitDeletion(member: Caller, { deleteContent = false } = {}) {
  return member.call(deleteAccount, { query: { delete_content: String(deleteContent) } });
}

/** Searches every table in the catalog, including the job queue's, for rows containing `text`. */
export async function findTablesContaining({ pool }: TestServer, text: string) {
  const { rows: tables } = await pool.query(
    "select relid::regclass::text as name from pg_stat_user_tables order by name",
  );
  const matchingNames = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `select from ${name} as record where strpos(record::text, $1) > 0`,
      [text],
    );
    if (rowCount > 0) matchingNames.push(name);
  }
  return matchingNames;
}
