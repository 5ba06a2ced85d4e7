import type { FastifyRequest } from "fastify";

import { getClientNetwork } from "./network";

/**
 * Identifies one member's, or one guest network's, use of one route. A flood of one route thus
 * leaves the others, such as sign-in, open to the guests who share that network.
 */
export function getCallerRouteKey(request: FastifyRequest): string {
  const caller = request.member?.id ?? getClientNetwork(request.ip);
  return `${caller} ${request.method} ${request.routeOptions.url}`;
}
