import { buildPath } from "@/contract/endpoint";
import type { ErrorCode } from "@/contract/errors";
import type { Caller, MemberCaller } from "@/dev/server/callers";
import type { TestServer } from "@/test-utils/server";

/** `other` is a member who does not own the resource. `suspended` is its owner after suspension. */
export const ROLES = ["guest", "other", "owner", "suspended", "moderator"] as const;
type Permissions = Record<(typeof ROLES)[number], ErrorCode | "ok">;

export const PUBLIC: Permissions = {
  guest: "ok",
  other: "ok",
  owner: "ok",
  suspended: "ok",
  moderator: "ok",
};
export const MEMBERS: Permissions = { ...PUBLIC, guest: "sign_in_required" };
export const PUBLISHERS: Permissions = { ...MEMBERS, suspended: "suspended" };
export const OWNER: Permissions = { ...MEMBERS, other: "forbidden", moderator: "forbidden" };
export const PUBLISHING_OWNER: Permissions = { ...OWNER, suspended: "suspended" };
export const PRIVATE: Permissions = { ...MEMBERS, other: "not_found", moderator: "not_found" };
export const MODERATORS: Permissions = {
  ...MEMBERS,
  other: "forbidden",
  owner: "forbidden",
  suspended: "forbidden",
};

export interface Actors {
  server: TestServer;
  owner: MemberCaller;
  moderator: MemberCaller;
}

export interface RouteRequest {
  params?: object;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
}

/**
 * `createRequest` creates the resources of `owner` that the route needs, and returns a valid request.
 * It should set optional fields too, because the bad-input tests mutate only the fields that it sets.
 */
export type RouteCase = [
  route: string,
  permissions: Permissions,
  createRequest?: (actors: Actors) => RouteRequest | Promise<RouteRequest>,
];

export async function getIdParams(resource: Promise<{ id: string }>) {
  return { id: (await resource).id };
}

/** `route` is a method and a path pattern, such as "GET /posts/:id". */
export function sendRequest(
  caller: Caller,
  route: string,
  { params, ...request }: RouteRequest = {},
) {
  const [method, url] = route.split(" ");
  return caller.inject({ method, url: buildPath({ url }, params), ...request });
}
