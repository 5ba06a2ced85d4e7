import {
  createThrowawayDatabase,
  dropExpiredDatabases,
  getDatabaseName,
  withAdminClient,
} from "@/dev/server/database";

const TWO_DAYS_MS = 48 * 60 * 60 * 1000;

function listDatabasesAfterCleanup() {
  return withAdminClient(async (admin) => {
    await dropExpiredDatabases(admin);
    const { rows } = await admin.query("select datname from pg_database");
    return rows.map((row) => row.datname);
  });
}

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
