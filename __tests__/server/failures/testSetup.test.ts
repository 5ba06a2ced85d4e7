import { Client } from "pg";

import * as migrations from "@/server/infrastructure/database/migrate";
import { createMigratedDatabase } from "@/test-utils/database";
import { startTestServer } from "@/test-utils/server";

let pool;

beforeAll(async () => {
  // The template database must exist first, so that the failure is in the server's own setup.
  const database = await createMigratedDatabase();
  await database.drop();

  const migrateDatabase = jest.spyOn(migrations, "migrateDatabase");
  migrateDatabase.mockRejectedValue(new Error("Migration failed."));
  await expect(startTestServer()).rejects.toThrow("Migration failed.");
  [pool] = migrateDatabase.mock.lastCall;
});

test("a failed test setup closes its pool", () => {
  expect(pool.ended).toBe(true);
});

test("a failed test setup drops its database", async () => {
  const client = new Client(pool.options.connectionString);
  await expect(client.connect().finally(() => client.end())).rejects.toMatchObject({
    code: "3D000",
  });
});
