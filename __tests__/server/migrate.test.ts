import { createThrowawayDatabase, getDatabaseName, withAdminClient } from "@/dev/server/database";
import { openPool } from "@/server/infrastructure/database/connection";
import { migrateDatabase } from "@/server/infrastructure/database/migrate";
import journal from "@/server/infrastructure/database/migrations/meta/_journal.json";

let database;
let pools = [];

afterEach(async () => {
  await Promise.all(pools.map((pool) => pool.end()));
  await database?.drop();
});

test("servers that start together on an empty database apply each migration once", async () => {
  database = await createThrowawayDatabase();
  pools = [1, 2, 3].map(() => openPool(database.url));

  await Promise.all(pools.map(migrateDatabase));

  const { rowCount } = await pools[0].query("select from drizzle.__drizzle_migrations");
  expect(rowCount).toBe(journal.entries.length);
});

test("a database whose encoding is not UTF8 is refused", async () => {
  database = await createThrowawayDatabase();
  const name = getDatabaseName(database.url);
  await withAdminClient(async (admin) => {
    await admin.query(`drop database ${name}`);
    await admin.query(`create database ${name} template template0 encoding 'SQL_ASCII' locale 'C'`);
  });
  pools = [openPool(database.url)];

  await expect(migrateDatabase(pools[0])).rejects.toThrow("encoding UTF8, got SQL_ASCII");
});
