import { eq } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { randomUUID } from "node:crypto";

import type { Database } from "@/server/infrastructure/database/connection";

import { ApiError } from "./apiError";

interface Creation {
  /** The table's primary key, and its column that names who made a row. */
  columns: { id: AnyPgColumn; creator: AnyPgColumn };
  /** The id that the app chose, if it chose one. */
  id: string | undefined;
  creatorId: string;
  /** `create` is one transaction, so a retry may run it and fail instead of being looked up first. */
  isAtomic?: boolean;
  /** Consumes the quota, validates and inserts. Unless `isAtomic`, a retry skips all of it. */
  create(id: string): Promise<void>;
}

/** Makes a row unless an earlier try of the same creator has, and gives its id for reading it back. */
export async function createOnce(db: Database, creation: Creation): Promise<string> {
  const { columns, id = randomUUID(), creatorId, create } = creation;

  async function wasCreated(): Promise<boolean> {
    if (!creation.id) return false;
    const [row] = await db
      .select({ creator: columns.creator })
      .from(columns.id.table)
      .where(eq(columns.id, id));
    if (row && row.creator !== creatorId) throw new ApiError("id_taken");
    return !!row;
  }

  if (!creation.isAtomic && (await wasCreated())) return id;
  try {
    await create(id);
  } catch (error) {
    // Of two tries that run together, the later fails on the primary key.
    if (!(await wasCreated())) throw error;
  }
  return id;
}
