import { submitComment, submitPost } from "@/test-utils/community";
import { waitForEmptyJobQueue } from "@/test-utils/failures";
import { startMockGorush } from "@/test-utils/gorush";
import { createSubscriber } from "@/test-utils/notices";
import { startReleaseServer } from "@/test-utils/release";
import { startTestServer } from "@/test-utils/server";
import { startTcpProxy } from "@/test-utils/tcpProxy";

/** Creates data on the release server's database. It runs no jobs. */
let server;
let relay, proxy, release, metricsUrl;

const fetchMetrics = async () => (await fetch(metricsUrl)).text();

beforeAll(async () => {
  server = await startTestServer();
  relay = await startMockGorush();
  proxy = await startTcpProxy(server.databaseUrl);
  release = await startReleaseServer({
    DATABASE_URL: proxy.url,
    PUSH_RELAY_URL: relay.url,
    METRICS_PORT: "0",
  });
  [metricsUrl] = release.readOutput().match(/http:[\d/.:]+\/metrics/);
});
afterAll(async () => {
  await release?.stop("SIGKILL");
  await Promise.all([relay, proxy, server].map((service) => service?.close()));
});

test("the API's port serves no metrics", async () => {
  expect((await release.sendRequest("GET", "/metrics")).status).toBe(404);
});

test("a request is counted under its route's pattern", async () => {
  const post = await submitPost(await server.newMember());
  await release.fetchJson("GET", `/posts/${post.id}`);
  expect(await fetchMetrics()).toContain(
    'maido_http_request_duration_seconds_count{method="GET",route="/posts/:id",status="200"} 1',
  );
});

test("a sent push is counted", async () => {
  await submitComment(await server.newMember(), await submitPost(await createSubscriber(server)));
  await waitForEmptyJobQueue(server);
  expect(await fetchMetrics()).toContain(
    'maido_push_attempts_total{platform="ios",result="sent"} 1',
  );
});

test("a delayed job is in the backlog", async () => {
  await server.pool.query(
    "select graphile_worker.add_job('send_pushes', run_at => now() + interval '1 day')",
  );
  expect(await fetchMetrics()).toContain('maido_jobs{state="delayed"} 1');
});

test("the pool is still reported during a database outage", async () => {
  proxy.refuseConnections();
  expect(await fetchMetrics()).toContain('maido_pool_clients{state="waiting"}');
});
