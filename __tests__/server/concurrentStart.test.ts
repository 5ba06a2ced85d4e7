import { createThrowawayDatabase } from "@/dev/server/database";
import { openPool } from "@/server/infrastructure/database/connection";
import { migrateDatabase } from "@/server/infrastructure/database/migrate";
import journal from "@/server/infrastructure/database/migrations/meta/_journal.json";

let database;
let pools = [];

afterAll(async () => {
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
