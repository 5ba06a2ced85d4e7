import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";
import { Client, DatabaseError, escapeIdentifier, escapeLiteral } from "pg";

import { describeCause } from "@/server/infrastructure/exit";

const NO_SUCH_DATABASE = "3D000";

/** DATABASE_URL, or else the local PostgreSQL as the present user. */
export function devDatabaseUrl(): string {
  const user = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL || `postgres://${user}@localhost:5432/maido_dev`;
}

function withDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

async function runStatement(url: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function throwSetupError(error: unknown): never {
  throw new Error(
    `PostgreSQL can't be used: ${describeCause(error)}\n` +
      "Start it, or set DATABASE_URL=postgres://user:password@host:5432/maido_dev for a role that may create databases.",
  );
}

function runAdminStatement(url: string, statement: string): Promise<void> {
  return runStatement(withDatabase(url, "postgres"), statement).catch(throwSetupError);
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await runStatement(url, "select 1").catch((error: unknown) => {
    if (!(error instanceof DatabaseError) || error.code !== NO_SUCH_DATABASE)
      throwSetupError(error);
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    return runAdminStatement(url, `create database ${escapeIdentifier(name)}`);
  });
}

/** Avoids WITH (FORCE), which a role that is no superuser cannot use while autovacuum is running. */
async function dropDatabase(url: string, name: string): Promise<void> {
  await runAdminStatement(url, `alter database ${escapeIdentifier(name)} allow_connections false`);
  await runAdminStatement(
    url,
    `select pg_terminate_backend(pid) from pg_stat_activity
    where datname = ${escapeLiteral(name)} and usename = current_user`,
  );
  await runAdminStatement(url, `drop database ${escapeIdentifier(name)}`);
}

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database beside the dev one, for a test or a benchmark. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `maido_throwaway_${randomBytes(6).toString("hex")}`;
  const url = withDatabase(devDatabaseUrl(), name);
  await runAdminStatement(url, `create database ${name}`);
  return { url, drop: () => dropDatabase(url, name) };
}
