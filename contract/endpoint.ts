import type { z } from "zod";

/**
 * Who may call a route. A "member" is signed in, and is the default; a "publisher" is a member who
 * is not suspended.
 */
export type Access = "anyone" | "member" | "publisher" | "moderator";

/** One route of the API, declared once for the server, the client and the OpenAPI document. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  url: string;
  summary: string;
  access?: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** A route without one answers 204. */
  reply?: z.ZodType;
  /** The route makes something new, and answers 201. */
  creates?: true;
  /** The body is a batch of synced data, so its bytes cost less of the default write quota. */
  batch?: true;
}

export const MAX_JSON_BODY_BYTES = 256 * 1024;

export type InputPart = "params" | "query" | "body";

/** What a caller sends. */
export type EndpointInput<E extends Endpoint> = { [Part in keyof E & InputPart]: z.input<E[Part]> };

/** What a caller gets back, as it stands in the JSON. */
export type EndpointReply<E extends Endpoint> = E extends { reply: infer Reply }
  ? z.input<Reply>
  : void;

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

/** The route's path with its `:name` parts filled in. */
export function buildPath({ url }: Endpoint, params: unknown): string {
  const values = params as Record<string, string | number>;
  return url.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(values[name])));
}
