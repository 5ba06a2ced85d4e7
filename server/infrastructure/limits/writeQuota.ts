import type { FastifyInstance, FastifyRequest } from "fastify";
import { RateLimiterMemory } from "rate-limiter-flexible";

import { MAX_JSON_BODY_BYTES } from "@/contract/endpoint";

import { getCallerRouteKey } from "./callerKey";
import { refuseFlood, toQuotaError } from "./refusals";

declare module "fastify" {
  interface FastifyContextConfig {
    batch?: boolean;
  }
}

const WRITE_QUOTA = { points: 600, duration: 5 * 60 };
const BYTES_PER_POINT = 512;
const BATCH_BYTES_PER_POINT = 32 * 1024;
const WRITE_METHODS = new Set(["POST", "PUT", "PATCH", "DELETE"]);

function countBodyPoints(request: FastifyRequest, byteCount: number): number {
  // An upload has a quota of its own, and any other oversized body is refused unparsed.
  const isUpload = request.headers["content-type"]?.startsWith("multipart/");
  if (isUpload || byteCount > MAX_JSON_BODY_BYTES) return 0;
  const { batch } = request.routeOptions.config;
  return Math.floor(byteCount / (batch ? BATCH_BYTES_PER_POINT : BYTES_PER_POINT));
}

/**
 * Gives each caller a quota on each write route. A request costs one point plus its body's points.
 * The counters are in this process's memory, so that they add no database write to a request.
 */
export function enforceWriteQuota(app: FastifyInstance): void {
  const limiter = new RateLimiterMemory(WRITE_QUOTA);

  /** A chunked body has no Content-Length, so it is charged once its parser has read it. */
  function chargeChunkedBody(request: FastifyRequest, key: string): void {
    let byteCount = 0;
    // Without `pause`, adding the listener would start the stream before the parser listens.
    request.raw.pause().on("data", (chunk) => (byteCount += Buffer.byteLength(chunk)));
    request.raw.once("end", () => limiter.penalty(key, countBodyPoints(request, byteCount)));
  }

  app.addHook("preParsing", async (request) => {
    if (request.is404 || !WRITE_METHODS.has(request.method)) return;
    const key = getCallerRouteKey(request);
    const bodyPoints = countBodyPoints(request, Number(request.headers["content-length"] ?? 0));
    await limiter
      .consume(key, 1 + bodyPoints)
      .catch((error: unknown) => refuseFlood(toQuotaError(error)));
    if (request.headers["transfer-encoding"]) chargeChunkedBody(request, key);
  });
}
