import type { FastifyInstance } from "fastify";
import assert from "node:assert/strict";
import type { z } from "zod";

import { JsonText } from "@/server/infrastructure/database/json";

/**
 * Fails a request with status 500 when its payload violates the zod response schema, or when its
 * JSON differs from zod's. This makes every test a check of the serializer and of PostgreSQL's JSON.
 */
export function addResponseCheck(app: FastifyInstance): void {
  app.addHook("preSerialization", async (request, reply, payload) => {
    const schemas = request.routeOptions.schema?.response as Record<string, z.ZodType> | undefined;
    const schema = schemas?.[reply.statusCode] ?? schemas?.default;
    if (!schema) return;
    const actual = JSON.parse(String(reply.serialize(payload)));
    const value = payload instanceof JsonText ? schema.parse(actual) : payload;
    const expected = JSON.parse(JSON.stringify(schema.encode(value)));
    assert.deepEqual(actual, expected);
  });
}
