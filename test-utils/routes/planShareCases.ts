import { getDayPlanId } from "@/contract/trips";
import { shareSampleTrip } from "@/dev/sample/trips";

import { type Actors, MEMBERS, PRIVATE, PUBLIC, type RouteCase } from "./routeCase";

const OPTIONS = { include_memos: true, include_costs: true };
/** A suspension pauses the owner's links. */
const LINK_HOLDERS = { ...PUBLIC, suspended: "not_found" } as const;

function createOwnerCases(path: string, getId: (tripId: string) => string): RouteCase[] {
  async function createRequest({ owner }: Actors) {
    return { params: { id: getId((await shareSampleTrip(owner, "2030-04-01")).tripId) } };
  }
  return [
    [`GET ${path}`, MEMBERS, createRequest],
    [
      `PUT ${path}`,
      { ...PRIVATE, suspended: "suspended" },
      async (actors) => ({ ...(await createRequest(actors)), body: OPTIONS }),
    ],
    [`DELETE ${path}`, PRIVATE, createRequest],
  ];
}

async function createTokenRequest({ owner }: Actors) {
  return { params: { token: (await shareSampleTrip(owner, "2030-04-01", OPTIONS)).shareToken } };
}

export const PLAN_SHARE_CASES: RouteCase[] = [
  ...createOwnerCases("/plans/:id/share", (tripId) => getDayPlanId(tripId, 0)),
  ...createOwnerCases("/trips/:id/share", (tripId) => tripId),
  ["GET /shared-plans/:token", LINK_HOLDERS, createTokenRequest],
  ["GET /share/plans/:token", LINK_HOLDERS, createTokenRequest],
  ["GET /share/plans/:token/calendar.ics", LINK_HOLDERS, createTokenRequest],
];
