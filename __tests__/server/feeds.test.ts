import { DAY_MS, MINUTE_MS } from "@/contract/japanTime";
import { getRate } from "@/contract/rate";
import { getWeather } from "@/contract/weather";
import { buildDevServer } from "@/dev/server/devServer";
import { createFixedFeeds } from "@/dev/server/feeds";
import { createFrankfurterClient } from "@/server/features/feeds/frankfurter";
import { startTestServer } from "@/test-utils/server";
import { FRANKFURTER_RESPONSE, startMockUpstream } from "@/test-utils/upstream";

let upstream, server;

beforeEach(async () => {
  upstream = await startMockUpstream(FRANKFURTER_RESPONSE);
  server = await startTestServer({
    fetchRate: createFrankfurterClient(upstream),
    fetchWeather: undefined,
    logLevel: "silent",
  });
});
afterEach(() => Promise.all([server.close(), upstream.close()]));

const requestRate = (base = "JPY") => server.guest.call(getRate, { query: { base, quote: "KRW" } });

test("50 concurrent requests share one upstream request", async () => {
  const responses = await Promise.all(Array.from({ length: 50 }, () => requestRate()));
  expect(responses.map(({ rate }) => rate)).toEqual(Array(50).fill(9.29));
  expect(upstream.requestUrls).toHaveLength(1);
});

test("the rate is cached for 30 minutes", async () => {
  await requestRate();
  upstream.setResponse({ ...FRANKFURTER_RESPONSE, rate: 9.5 });
  server.clock.advance(29 * MINUTE_MS);
  expect((await requestRate()).rate).toBe(9.29);
  server.clock.advance(MINUTE_MS);
  expect((await requestRate()).rate).toBe(9.5);
});

test("a failed refresh returns the last value with its original fetched_at", async () => {
  const expected = await requestRate();
  upstream.setResponse(undefined, 500);
  server.clock.advance(DAY_MS);
  expect(await requestRate()).toEqual(expected);
});

test("a restarted server with no upstream returns the value stored in PostgreSQL", async () => {
  const expected = await requestRate();
  server.clock.advance(DAY_MS);
  const restarted = await buildDevServer(server.databaseUrl, {
    clock: server.clock,
    photoDirectory: server.photoDirectory,
    fetchRate: undefined,
  });
  const response = await restarted.app.inject("/rate");
  await restarted.close();
  expect(response.json()).toEqual(expected);
});

test("a failing upstream with nothing cached gives 503", async () => {
  upstream.setResponse(undefined, 500);
  await expect(requestRate()).rejects.toMatchObject({ status: 503, code: "unavailable" });
});

test("an unconfigured upstream with nothing cached gives 503", async () => {
  await expect(server.guest.call(getWeather)).rejects.toMatchObject({ status: 503 });
});

test("a failed upstream is retried only after 30 seconds", async () => {
  upstream.setResponse(undefined, 500);
  await expect(requestRate()).rejects.toMatchObject({ status: 503 });
  upstream.setResponse(FRANKFURTER_RESPONSE);
  await expect(requestRate()).rejects.toMatchObject({ status: 503 });
  server.clock.advance(30_000);
  expect((await requestRate()).rate).toBe(9.29);
});

test("a base other than JPY gives 400", async () => {
  await expect(requestRate("USD")).rejects.toMatchObject({ status: 400, code: "invalid_input" });
});

describe("the weather stand-in", () => {
  function fetchWeatherAt(japanTime) {
    const clock = { now: () => new Date(`2027-01-09T${japanTime}+09:00`) };
    return createFixedFeeds(clock).fetchWeather();
  }

  test.each([
    ["05:59", "clear_night"],
    ["06:00", "clear_day"],
    ["18:00", "clear_night"],
  ])("at %s has the current icon %s", async (japanTime, expected) => {
    expect((await fetchWeatherAt(japanTime)).icon).toBe(expected);
  });

  test("selects each forecast hour's icon by that hour", async () => {
    const { hours } = await fetchWeatherAt("17:30");
    const icons = hours.slice(0, 3).map(({ icon }) => icon);
    expect(icons).toEqual(["clear_day", "clear_night", "partly_cloudy_night"]);
  });
});
