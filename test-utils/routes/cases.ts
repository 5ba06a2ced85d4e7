import { ACCOUNT_CASES } from "./accountCases";
import { CHAT_CASES } from "./chatCases";
import { COMMUNITY_CASES } from "./communityCases";
import { MODERATION_CASES } from "./moderationCases";
import { PLACE_CASES } from "./placeCases";
import { PLAN_SHARE_CASES } from "./planShareCases";
import { PUBLIC, type RouteCase } from "./routeCase";

const GENERAL_CASES: RouteCase[] = [
  ["GET /health", PUBLIC],
  ["GET /openapi.json", PUBLIC],
  ["GET /config", PUBLIC],
  ["GET /rate", PUBLIC, () => ({ query: { base: "JPY", quote: "KRW" } })],
  ["GET /weather", PUBLIC],
  ["GET /ranking", PUBLIC],
  ["GET /ranking/previous", PUBLIC],
  ["GET /terms", PUBLIC],
  ["GET /privacy", PUBLIC],
  ["GET /pages.css", PUBLIC],
];

/** One case per route of the release server. The permissions test fails when a route is missing. */
export const ROUTE_CASES = [
  ...GENERAL_CASES,
  ...ACCOUNT_CASES,
  ...COMMUNITY_CASES,
  ...CHAT_CASES,
  ...PLACE_CASES,
  ...PLAN_SHARE_CASES,
  ...MODERATION_CASES,
].map(([route, permissions, createRequest = () => ({})]) => ({
  route,
  permissions,
  createRequest,
}));
