import fastify, { type FastifyReply } from "fastify";

export const FRANKFURTER_RESPONSE = { date: "2026-04-10", base: "JPY", quote: "KRW", rate: 9.29 };

export const OPEN_METEO_RESPONSE = {
  latitude: 34.7,
  longitude: 135.5,
  utc_offset_seconds: 32400,
  timezone: "Asia/Tokyo",
  current: {
    time: "2026-04-03T18:15",
    interval: 900,
    temperature_2m: 16.4,
    apparent_temperature: 15.1,
    relative_humidity_2m: 48,
    weather_code: 2,
    is_day: 1,
  },
  hourly: {
    time: ["2026-04-03T18:00", "2026-04-03T19:00"],
    temperature_2m: [16.3, 14.8],
    precipitation_probability: [10, null],
    weather_code: [2, 0],
    is_day: [1, 0],
  },
  daily: {
    time: ["2026-04-03"],
    weather_code: [61],
    temperature_2m_max: [17.1],
    temperature_2m_min: [8.9],
    precipitation_probability_max: [70],
  },
};

/** A loopback HTTP server that records each request URL and responds through `handler`. */
export async function startMockUpstream(body?: object) {
  const app = fastify({ forceCloseConnections: true });
  const upstream = {
    baseUrl: "",
    requestUrls: [] as URL[],
    handler: (reply: FastifyReply): unknown => reply.send(body),
    setResponse(responseBody: unknown, status = 200) {
      upstream.handler = (reply) => reply.status(status).send(responseBody);
    },
    close: () => app.close(),
  };
  app.get("*", (request, reply) => {
    upstream.requestUrls.push(new URL(request.url, upstream.baseUrl));
    upstream.handler(reply);
  });
  upstream.baseUrl = await app.listen({ host: "127.0.0.1", port: 0 });
  return upstream;
}
