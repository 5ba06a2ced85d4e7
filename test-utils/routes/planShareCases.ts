import { changePlans } from "@/contract/plans";
import { shareSampleTrip } from "@/dev/sample/trips";

import { createPlanChanges } from "./bodies";
import { type Actors, MEMBERS, PRIVATE, PUBLIC, type RouteCase } from "./routeCase";

const OPTIONS = { include_memos: true, include_costs: true };
/** A suspension pauses the owner's links. */
const LINK_HOLDERS = { ...PUBLIC, suspended: "not_found" } as const;

async function createPlanRequest({ owner }: Actors) {
  const body = createPlanChanges();
  await owner.call(changePlans, { body });
  return { params: { id: body.changes[0].id } };
}

async function createTripRequest({ owner }: Actors) {
  return { params: { id: (await shareSampleTrip(owner, "2030-04-01")).tripId } };
}

function createOwnerCases(path: string, createRequest: typeof createTripRequest): RouteCase[] {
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
  ...createOwnerCases("/plans/:id/share", createPlanRequest),
  ...createOwnerCases("/trips/:id/share", createTripRequest),
  ["GET /shared-plans/:token", LINK_HOLDERS, createTokenRequest],
  ["GET /share/plans/:token", LINK_HOLDERS, createTokenRequest],
  ["GET /share/plans/:token/calendar.ics", LINK_HOLDERS, createTokenRequest],
];
