import { sql } from "drizzle-orm";

import { defineStatement } from "@/server/infrastructure/database/preparedStatements";
import { setUpTestServer } from "@/test-utils/server";

const POOL_SIZE = 10;

const server = setUpTestServer();

const buildTransactionIdQuery = (db) => db.select({ id: sql`id` }).from(sql`txid_current() id`);
const runTransactions = (callback) =>
  Promise.all(Array.from({ length: 3 * POOL_SIZE }, () => server.db.transaction(callback)));

test("a defined statement runs in the transaction that it is given", async () => {
  const selectTransactionId = defineStatement("transaction_id", buildTransactionIdQuery);
  await selectTransactionId(server.db, {});
  await runTransactions(async (tx) => {
    expect(await selectTransactionId(tx, {})).toEqual(await buildTransactionIdQuery(tx));
  });
});

test("a defined statement is built at most once for each connection", async () => {
  const buildQuery = jest.fn(buildTransactionIdQuery);
  const selectTransactionId = defineStatement("transaction_id", buildQuery);
  await runTransactions((tx) => selectTransactionId(tx, {}));
  expect(buildQuery.mock.calls.length).toBeLessThanOrEqual(POOL_SIZE);
});
