import type { FastifyInstance, FastifyRequest, RouteShorthandOptions } from "fastify";
import type { z } from "zod";

import type { Endpoint, InputPart } from "@/contract/endpoint";
import { errorReply } from "@/contract/errors";
import type { JsonText } from "@/server/infrastructure/database/json";
import type { Member } from "@/server/infrastructure/identity/sessions";

/** A request as its handler sees it: validated, and allowed by the endpoint's access rule. */
type HandlerInput<E extends Endpoint> = { [Part in keyof E & InputPart]: z.output<E[Part]> } & {
  member: E extends { access: "anyone" } ? Member | null : Member;
  request: FastifyRequest;
};

type HandlerResult<E extends Endpoint> = E extends { reply: infer Reply }
  ? z.output<Reply> | JsonText<z.output<Reply>>
  : void;

export type Router = <E extends Endpoint>(
  endpoint: E,
  handler: (input: HandlerInput<E>) => HandlerResult<E> | Promise<HandlerResult<E>>,
  options?: Pick<RouteShorthandOptions, "config" | "preHandler">,
) => void;

export function createRouter(app: FastifyInstance): Router {
  return (endpoint, handler, options) => {
    const { method, url, summary, access = "member", params, query, body, reply } = endpoint;
    const status = endpoint.creates ? 201 : reply ? 200 : 204;
    app.route({
      ...options,
      method,
      url,
      config: { ...options?.config, access, batch: endpoint.batch },
      schema: {
        summary,
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { ...(reply && { [status]: reply }), default: errorReply },
      },
      async handler(request, response) {
        const { member, params, query, body } = request;
        const input = { member, params, query, body, request } as HandlerInput<typeof endpoint>;
        const result = await handler(input);
        // True after a timeout. A second `send` would log the URL, which can hold search text.
        if (response.sent) return response;
        return response.status(status).send(reply && result);
      },
    });
  };
}
