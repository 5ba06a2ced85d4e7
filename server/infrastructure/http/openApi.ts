import swagger, { type SwaggerTransform } from "@fastify/swagger";
import type { FastifyInstance, FastifySchema } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Replaces parts of the route's description, in JSON Schema, where its content is not JSON. */
    openApi?: FastifySchema;
  }
}

const SESSION_REQUIRED = [{ session: [] }];
/** A public route also takes a session, and its response can depend on the member. */
const SESSION_OPTIONAL: FastifySchema["security"] = [...SESSION_REQUIRED, {}];
const NO_CONTENT_RESPONSE = { 204: { type: "null", description: "No content" } };

/** For a route that requires no session and is omitted from the OpenAPI document. */
export const NON_API_ROUTE_OPTIONS = {
  config: { access: "anyone" },
  schema: { hide: true },
} as const;

const describeRoute: SwaggerTransform = (input) => {
  const { access, openApi } = input.route.config ?? {};
  const { url, schema } = jsonSchemaTransform(input);
  const responses = { ...(schema?.response as object), ...(openApi?.response as object) };
  const hasContent = Object.keys(responses).some((status) => status.startsWith("2"));
  return {
    url,
    schema: {
      ...schema,
      ...openApi,
      security: access === "anyone" ? SESSION_OPTIONAL : SESSION_REQUIRED,
      response: hasContent ? responses : { ...responses, ...NO_CONTENT_RESPONSE },
    },
  };
};

/** Describes the routes that are added after it. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Maido", version: "1" },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
    transform: describeRoute,
  });
  app.get("/openapi.json", NON_API_ROUTE_OPTIONS, () => app.swagger());
}
