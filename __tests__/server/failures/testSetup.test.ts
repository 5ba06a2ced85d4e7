import { Client } from "pg";

import { migrateDatabase } from "@/server/infrastructure/database/migrate";
import { startTestServer } from "@/test-utils/server";

jest.mock("@/server/infrastructure/database/migrate");

let pool;

beforeAll(async () => {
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
