import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";
import { Client, DatabaseError, escapeIdentifier, escapeLiteral } from "pg";

import { describeCause } from "@/server/infrastructure/exit";

const NO_SUCH_DATABASE = "3D000";
const THROWAWAY_TTL_MS = 24 * 60 * 60 * 1000;
const EXPIRY_COMMENT_PREFIX = "Maido throwaway database, expires at ";

/** DATABASE_URL, or else the local PostgreSQL as the present user. */
export function devDatabaseUrl(): string {
  const user = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL || `postgres://${user}@localhost:5432/maido_dev`;
}

function withDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

export function getDatabaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

async function openClient(url: string): Promise<Client> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  return client;
}

function throwSetupError(error: unknown): never {
  throw new Error(
    `PostgreSQL can't be used: ${describeCause(error)}\n` +
      "Start it, or set DATABASE_URL=postgres://user:password@host:5432/maido_dev for a role that may create databases.",
  );
}

/** Runs `callback` with a connection to the `postgres` database of the server at `url`. */
export async function withAdminClient<Result>(
  callback: (admin: Client) => Promise<Result>,
  url = devDatabaseUrl(),
): Promise<Result> {
  const admin = await openClient(withDatabase(url, "postgres")).catch(throwSetupError);
  try {
    return await callback(admin);
  } finally {
    await admin.end();
  }
}

async function createDatabase(admin: Client, name: string, template = "template1"): Promise<void> {
  await admin
    .query(`create database ${escapeIdentifier(name)} template ${escapeIdentifier(template)}`)
    .catch(throwSetupError);
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    const client = await openClient(url);
    await client.end();
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== NO_SUCH_DATABASE)
      throwSetupError(error);
    await withAdminClient((admin) => createDatabase(admin, getDatabaseName(url)), url);
  }
}

/** Avoids WITH (FORCE), which a role that is no superuser cannot use while autovacuum is running. */
async function dropDatabase(admin: Client, name: string): Promise<void> {
  await admin.query(`alter database ${escapeIdentifier(name)} allow_connections false`);
  await admin.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
    where datname = $1 and usename = current_user`,
    [name],
  );
  await admin.query(`drop database ${escapeIdentifier(name)}`);
}

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A database beside the dev one, for a test or a benchmark: a copy of `template`, or else empty. */
export async function createThrowawayDatabase(template?: string): Promise<ThrowawayDatabase> {
  const name = `maido_throwaway_${randomBytes(6).toString("hex")}`;
  const comment = EXPIRY_COMMENT_PREFIX + new Date(Date.now() + THROWAWAY_TTL_MS).toISOString();
  await withAdminClient(async (admin) => {
    await createDatabase(admin, name, template);
    await admin.query(`comment on database ${name} is ${escapeLiteral(comment)}`);
  });
  return {
    url: withDatabase(devDatabaseUrl(), name),
    drop: () => withAdminClient((admin) => dropDatabase(admin, name)),
  };
}

/** Drops this role's throwaway databases, renamed ones included, older than `THROWAWAY_TTL_MS`. */
export async function dropExpiredDatabases(admin: Client): Promise<void> {
  const { rows } = await admin.query<{ datname: string }>(
    `select datname from pg_database
    where pg_get_userbyid(datdba) = current_user
      and substring(shobj_description(oid, 'pg_database') from $1::text)::timestamptz < now()`,
    [`^${EXPIRY_COMMENT_PREFIX}(.+)`],
  );
  for (const { datname } of rows) await dropDatabase(admin, datname);
}
