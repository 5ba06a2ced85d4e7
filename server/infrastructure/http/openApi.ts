import swagger from "@fastify/swagger";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

/** For a route that requires no session and is omitted from the OpenAPI document. */
export const NON_API_ROUTE_OPTIONS = {
  config: { access: "anyone" },
  schema: { hide: true },
} as const;

/** Describes the routes that are added after it. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Maido", version: "1" },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get("/openapi.json", NON_API_ROUTE_OPTIONS, () => app.swagger());
}
