import type { FastifyInstance, FastifyRequest } from "fastify";
import { setTimeout as sleep } from "node:timers/promises";
import { RateLimiterMemory } from "rate-limiter-flexible";

import { MAX_JSON_BODY_BYTES } from "@/contract/endpoint";

import { getCallerRouteKey } from "./callerKey";
import { toQuotaError } from "./refusals";

declare module "fastify" {
  interface FastifyContextConfig {
    batch?: boolean;
  }
}

const WRITE_QUOTA = { points: 600, duration: 5 * 60 };
/** Without it, a caller that retries in a loop would saturate the server with refusals. */
const OVER_QUOTA_DELAY_MS = 1000;
/** Parsing and validating a body blocks the event loop, so large ones must be spaced out. */
const BYTE_RATE = { points: MAX_JSON_BODY_BYTES, duration: 1 };
const MAX_BYTE_RATE_WAITS = 3;
const BYTES_PER_POINT = 512;
const BATCH_BYTES_PER_POINT = 32 * 1024;
const WRITE_METHODS = new Set(["POST", "PUT", "PATCH", "DELETE"]);

/** An upload has a quota of its own, and any other oversized body is refused unparsed. */
function countParsedBytes(request: FastifyRequest, byteCount: number): number {
  const isUpload = request.headers["content-type"]?.startsWith("multipart/");
  return isUpload || byteCount > MAX_JSON_BODY_BYTES ? 0 : byteCount;
}

function countBodyPoints(request: FastifyRequest, byteCount: number): number {
  const { batch } = request.routeOptions.config;
  return Math.floor(byteCount / (batch ? BATCH_BYTES_PER_POINT : BYTES_PER_POINT));
}

/** Guests on a network share a quota, so refusing these would let one keep the rest from signing in. */
function isSmallGuestWrite({ member, headers }: FastifyRequest): boolean {
  return !member && Number(headers["content-length"] ?? Infinity) < BYTES_PER_POINT;
}

/**
 * Gives each caller a quota on each write route. A request costs one point plus its body's points.
 * The counters are in this process's memory, so that they add no database write to a request.
 */
export function enforceWriteQuota(app: FastifyInstance): void {
  const quotaLimiter = new RateLimiterMemory(WRITE_QUOTA);
  const byteRateLimiter = new RateLimiterMemory(BYTE_RATE);

  async function waitForByteRate(key: string, byteCount: number, waitCount = 0): Promise<void> {
    try {
      await byteRateLimiter.consume(key, byteCount);
    } catch (error) {
      if (waitCount === MAX_BYTE_RATE_WAITS) throw toQuotaError(error);
      await sleep(BYTE_RATE.duration * 1000);
      await waitForByteRate(key, byteCount, waitCount + 1);
    }
  }

  /** A chunked body has no Content-Length, so it is charged once its parser has read it. */
  function chargeChunkedBody(request: FastifyRequest, key: string): void {
    let receivedByteCount = 0;
    // Without `pause`, adding the listener would start the stream before the parser listens.
    request.raw.pause().on("data", (chunk) => (receivedByteCount += Buffer.byteLength(chunk)));
    request.raw.once("end", () => {
      const byteCount = countParsedBytes(request, receivedByteCount);
      void quotaLimiter.penalty(key, countBodyPoints(request, byteCount));
      void byteRateLimiter.penalty(key, byteCount);
    });
  }

  app.addHook("preParsing", async (request) => {
    if (request.is404 || !WRITE_METHODS.has(request.method)) return;
    const key = getCallerRouteKey(request);
    const byteCount = countParsedBytes(request, Number(request.headers["content-length"] ?? 0));
    const usage = await quotaLimiter.penalty(key, 1 + countBodyPoints(request, byteCount));
    const isOverQuota = usage.consumedPoints > WRITE_QUOTA.points;
    if (isOverQuota) await sleep(OVER_QUOTA_DELAY_MS);
    if (isSmallGuestWrite(request)) return;
    if (isOverQuota) throw toQuotaError(usage);
    await waitForByteRate(key, byteCount);
    if (request.headers["transfer-encoding"]) chargeChunkedBody(request, key);
  });
}
