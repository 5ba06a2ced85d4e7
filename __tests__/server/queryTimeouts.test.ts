import { once } from "node:events";

import { openPool } from "@/server/infrastructure/database/connection";
import { isDatabaseUnavailable } from "@/server/infrastructure/database/errors";
import { setUpTestServer } from "@/test-utils/server";
import { startTcpProxy } from "@/test-utils/tcpProxy";

const TIMEOUTS = { lockMs: 100, statementMs: 1000, responseMs: 60_000 };

const server = setUpTestServer();
let proxy, pool;
beforeEach(async () => {
  proxy = await startTcpProxy(server.databaseUrl);
  pool = openPool(proxy.url, TIMEOUTS);
});
afterEach(async () => {
  await pool.end();
  await proxy.close();
});

test("PostgreSQL cancels a statement that waits for a table lock, as an outage", async () => {
  const lockHolder = await server.pool.connect();
  await lockHolder.query("begin; lock table posts");
  const error = await pool.query("select from posts").catch((error) => error);
  lockHolder.release(true);
  expect(error.code).toBe("55P03");
  expect(isDatabaseUnavailable(error)).toBe(true);
});

test("PostgreSQL cancels a slow statement, as an outage", async () => {
  const error = await pool.query("select pg_sleep(30)").catch((error) => error);
  expect(error.code).toBe("57014");
  expect(isDatabaseUnavailable(error)).toBe(true);
});

test("no setting is sent as a startup parameter, which PgBouncer refuses", async () => {
  proxy.disconnectOnMatch(/\0(options|\w+_timeout)\0/);
  const { rows } = await pool.query("show idle_in_transaction_session_timeout");
  expect(rows).toEqual([{ idle_in_transaction_session_timeout: "30s" }]);
});

describe("the response timeout", () => {
  let client;
  beforeEach(async () => {
    pool = openPool(proxy.url, { ...TIMEOUTS, responseMs: 1000 });
    client = await pool.connect();
  });
  afterEach(() => client.release(true));

  test("closes a connection that does not respond to a query, as an outage", async () => {
    proxy.dropTraffic();
    const error = await client.query("select 1").catch((error) => error);
    expect(isDatabaseUnavailable(error)).toBe(true);
  });

  test("leaves an idle connection open", async () => {
    await once(client.connection.stream, "timeout");
    expect((await client.query("select 1")).rowCount).toBe(1);
  });
});
