import { Client } from "pg";

import {
  createThrowawayDatabase,
  dropExpiredDatabases,
  getDatabaseName,
  withAdminClient,
} from "@/dev/server/database";
import { createMigratedDatabase } from "@/test-utils/database";

const TWO_DAYS_MS = 48 * 60 * 60 * 1000;

function listDatabasesAfterCleanup() {
  return withAdminClient(async (admin) => {
    await dropExpiredDatabases(admin);
    const { rows } = await admin.query("select datname from pg_database");
    return rows.map((row) => row.datname);
  });
}

test("a clone of the template has the app's schema and the queue's", async () => {
  const database = await createMigratedDatabase();
  const client = new Client(database.url);
  await client.connect();
  const { rows } = await client.query("select distinct schemaname from pg_tables");
  await client.end();
  await database.drop();

  expect(rows.map((row) => row.schemaname)).toEqual(
    expect.arrayContaining(["public", "graphile_worker"]),
  );
});

test("cleanup drops an expired database", async () => {
  const now = jest.spyOn(Date, "now").mockReturnValue(Date.now() - TWO_DAYS_MS);
  const database = await createThrowawayDatabase();
  now.mockRestore();

  expect(await listDatabasesAfterCleanup()).not.toContain(getDatabaseName(database.url));
});

test("cleanup keeps a database that has not expired", async () => {
  const database = await createThrowawayDatabase();

  expect(await listDatabasesAfterCleanup()).toContain(getDatabaseName(database.url));
  await database.drop();
});
