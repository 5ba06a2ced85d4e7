import { mkdir, rm } from "node:fs/promises";

import { DAY_MS } from "@/contract/japanTime";
import { startSmtpListener } from "@/dev/server/smtpListener";
import { submitSale } from "@/test-utils/community";
import { formatErrorResponse, waitForEmptyJobQueue } from "@/test-utils/failures";
import { startMockGorush } from "@/test-utils/gorush";
import { createSubscriber, listInbox } from "@/test-utils/notices";
import { startReleaseServer } from "@/test-utils/release";
import { startTestServer } from "@/test-utils/server";
import { startTcpProxy } from "@/test-utils/tcpProxy";
import { startMockUpstream } from "@/test-utils/upstream";
import { waitUntil } from "@/test-utils/waitUntil";

const HOURLY_CODE_LIMIT = 5;

/** Creates and reads data on the release server's database. It runs no jobs. */
let server;
let smtp, smtpProxy, relay, feeds, release;

const requestCode = (email) => release.sendRequest("POST", "/auth/code", { email });

beforeAll(async () => {
  server = await startTestServer();
  smtp = await startSmtpListener();
  smtpProxy = await startTcpProxy(smtp.url);
  relay = await startMockGorush();
  feeds = await startMockUpstream();
  release = await startReleaseServer({
    DATABASE_URL: server.databaseUrl,
    PHOTO_DIR: server.photoDirectory,
    SMTP_URL: smtpProxy.url,
    PUSH_RELAY_URL: relay.url,
    RATE_URL: feeds.baseUrl,
    WEATHER_URL: feeds.baseUrl,
  });
});

beforeEach(() => {
  smtpProxy.refuseConnections();
  relay.mode = "down";
  feeds.setResponse(undefined, 500);
});

afterAll(async () => {
  await release?.stop();
  await Promise.all([smtpProxy, smtp, relay, feeds, server].map((service) => service?.close()));
});

test("a code request gets 503 mail_unavailable during an SMTP outage", async () => {
  const response = await requestCode("mina@example.com");
  expect(await formatErrorResponse(response)).toBe("503 mail_unavailable");
});

test("code requests that failed during an SMTP outage do not count toward the limit", async () => {
  for (let index = 0; index < HOURLY_CODE_LIMIT; index++) await requestCode("junho@example.com");
  smtpProxy.restoreTraffic();
  await requestCode("junho@example.com");
  expect(smtp.mails.map((mail) => mail.to.text)).toEqual(["junho@example.com"]);
});

test("a notice created during a relay outage is pushed once after it", async () => {
  const subscriber = await createSubscriber(server, "냉장고");
  await submitSale(await server.newMember(), { title: "냉장고 팝니다" });
  await waitUntil(() => release.readOutput().includes("status code 503"));
  expect(await listInbox(subscriber)).toHaveLength(1);

  relay.mode = "up";
  await waitForEmptyJobQueue(server);

  expect(relay.notifications).toMatchObject([{ tokens: [subscriber.id] }]);
});

test.each(["/rate", "/weather"])("%s serves its last value during a feed outage", async (path) => {
  server.clock.set(Date.now() - DAY_MS);
  const expected = (await server.app.inject(path)).json();
  server.clock.set(Date.now());
  const requestCount = feeds.requestUrls.length;

  expect(await (await release.sendRequest("GET", path)).json()).toEqual(expected);
  expect(feeds.requestUrls).toHaveLength(requestCount + 1);
});

test("/health is 200 while SMTP, the relay and both feeds are down", async () => {
  expect((await release.sendRequest("GET", "/health")).status).toBe(200);
});

test("/health is 503 while the photo directory is missing", async () => {
  await rm(server.photoDirectory, { recursive: true });
  const response = await release.sendRequest("GET", "/health");
  await mkdir(server.photoDirectory);
  expect(await formatErrorResponse(response)).toBe("503 unavailable");
});
