import { ZodError } from "zod";

import { createFrankfurterClient } from "@/server/features/feeds/frankfurter";
import { createOpenMeteoClient } from "@/server/features/feeds/openMeteo";
import { describeSky } from "@/server/features/feeds/weatherCodes";
import {
  FRANKFURTER_RESPONSE,
  OPEN_METEO_RESPONSE,
  startMockUpstream,
} from "@/test-utils/upstream";

let upstream;
beforeEach(async () => {
  upstream = await startMockUpstream();
});
afterEach(() => upstream.close());

describe("Frankfurter client", () => {
  function fetchRate(overrides = {}, baseUrl = upstream.baseUrl) {
    upstream.setResponse({ ...FRANKFURTER_RESPONSE, ...overrides });
    return createFrankfurterClient({ baseUrl })();
  }

  test("returns the rate in won per 1 yen, with its date", async () => {
    expect(await fetchRate()).toEqual({ rate: 9.29, date: "2026-04-10" });
  });

  test("appends the v2 path to a base URL with a prefix and a trailing slash", async () => {
    await fetchRate({}, `${upstream.baseUrl}/fx/`);
    expect(upstream.requestUrls[0].href).toBe(`${upstream.baseUrl}/fx/v2/rate/JPY/KRW`);
  });

  test("keeps the query of the base URL", async () => {
    await fetchRate({}, `${upstream.baseUrl}?apikey=k1`);
    expect(upstream.requestUrls[0].href).toBe(`${upstream.baseUrl}/v2/rate/JPY/KRW?apikey=k1`);
  });

  test.each([{ date: undefined }, { rate: null }, { rate: 0 }, { rate: "9.29" }, { base: "EUR" }])(
    "rejects a response with %j",
    async (overrides) => {
      await expect(fetchRate(overrides)).rejects.toBeInstanceOf(ZodError);
    },
  );
});

describe("Open-Meteo client", () => {
  test("adds its parameters to the query of the base URL", async () => {
    upstream.setResponse(OPEN_METEO_RESPONSE);
    await createOpenMeteoClient({ baseUrl: `${upstream.baseUrl}/?apikey=k1` })();
    expect(upstream.requestUrls[0].href).toContain("/v1/forecast?apikey=k1&latitude=");
  });

  function fetchWeather({ current = {}, hourly = {}, daily = {} } = {}) {
    upstream.setResponse({
      ...OPEN_METEO_RESPONSE,
      current: { ...OPEN_METEO_RESPONSE.current, ...current },
      hourly: { ...OPEN_METEO_RESPONSE.hourly, ...hourly },
      daily: { ...OPEN_METEO_RESPONSE.daily, ...daily },
    });
    return createOpenMeteoClient(upstream)();
  }

  test("requests Osaka's forecast in Japan time", async () => {
    await fetchWeather();
    const [{ pathname, searchParams }] = upstream.requestUrls;
    expect(pathname).toBe("/v1/forecast");
    expect(Object.fromEntries(searchParams)).toMatchObject({
      latitude: "34.6937",
      longitude: "135.5023",
      timezone: "Asia/Tokyo",
    });
  });

  test("converts the current conditions", async () => {
    expect(await fetchWeather()).toMatchObject({
      temp_c: 16.4,
      feels_like_c: 15.1,
      humidity_percent: 48,
      condition: "구름 조금",
      icon: "partly_cloudy_day",
    });
  });

  test("converts the hourly arrays to entries with UTC times", async () => {
    expect((await fetchWeather()).hours).toMatchObject([
      { time: "2026-04-03T09:00:00.000Z", temp_c: 16.3, rain_percent: 10 },
      { time: "2026-04-03T10:00:00.000Z", temp_c: 14.8, rain_percent: null, icon: "clear_night" },
    ]);
  });

  test("converts the daily arrays to entries", async () => {
    expect((await fetchWeather()).days).toMatchObject([
      { date: "2026-04-03", min_c: 8.9, max_c: 17.1, rain_percent: 70, icon: "rain" },
    ]);
  });

  test("omits hours and days whose temperature is null", async () => {
    const weather = await fetchWeather({
      hourly: { temperature_2m: [null, 0] },
      daily: { temperature_2m_min: [null] },
    });
    expect(weather).toMatchObject({ hours: [{ temp_c: 0 }], days: [] });
  });

  test.each([null, 42])("reports weather_code %s as unknown", async (weather_code) => {
    expect((await fetchWeather({ current: { weather_code } })).icon).toBe("unknown");
  });

  test("rejects a null current temperature", async () => {
    await expect(fetchWeather({ current: { temperature_2m: null } })).rejects.toBeInstanceOf(
      ZodError,
    );
  });

  test("describes all 28 documented weather codes", () => {
    const codes = [
      0, 1, 2, 3, 45, 48, 51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 71, 73, 75, 77, 80, 81, 82, 85,
      86, 95, 96, 99,
    ];
    expect(codes.filter((code) => describeSky(code).icon === "unknown")).toEqual([]);
  });
});

describe.each([
  ["Frankfurter", createFrankfurterClient],
  ["Open-Meteo", createOpenMeteoClient],
])("%s client failures", (_name, createClient) => {
  test.each([
    [400, { error: true, reason: "Invalid timezone" }],
    [404, { status: 404, message: "not found" }],
    [422, { status: 422, message: "invalid currency: KRW" }],
    [503, undefined],
  ])("rejects status %i", async (status, body) => {
    upstream.setResponse(body, status);
    await expect(createClient(upstream)()).rejects.toThrow(`status code ${status}`);
  });

  test.each(["Unexpected error while streaming data", '{"rate":9.', "null"])(
    "rejects status 200 with the body %s",
    async (body) => {
      upstream.setResponse(body);
      await expect(createClient(upstream)()).rejects.toBeInstanceOf(ZodError);
    },
  );

  test.each([
    ["no response starts", () => undefined],
    ["the body never ends", (reply) => reply.raw.write("{")],
  ])("times out when %s", async (_title, handler) => {
    upstream.handler = handler;
    const fetchValue = createClient({ baseUrl: upstream.baseUrl, timeoutMs: 100 });
    await expect(fetchValue()).rejects.toThrow("timed out after 100 ms");
  });
});
