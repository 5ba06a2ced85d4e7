import { updateAccount } from "@/contract/account";
import { suspendMember } from "@/contract/moderation";
import { listRegisteredRoutes } from "@/dev/server/registeredRoutes";
import { ROUTE_CASES } from "@/test-utils/routes/cases";
import { ROLES, sendRequest } from "@/test-utils/routes/routeCase";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();

/** Sends the request on new resources, and returns "ok" or the error code. */
async function getOutcome(role, { route, createRequest }) {
  const owner = await server.newMember();
  const moderator = await server.newMember({ moderator: true });
  const request = await createRequest({ server, owner, moderator });
  if (role === "suspended") await moderator.call(suspendMember, { params: { id: owner.id } });

  const callers = { guest: server.guest, owner, suspended: owner, moderator };
  const caller = role === "other" ? await server.newMember() : callers[role];
  const response = await sendRequest(caller, route, request);
  // A share page's 404 is HTML.
  if (response.statusCode === 404) return "not_found";
  return response.statusCode < 300 ? "ok" : response.json().code;
}

test("the table lists every registered route", async () => {
  const releaseRoutes = await listRegisteredRoutes(server.databaseUrl);
  expect(ROUTE_CASES.map(({ route }) => route).sort()).toEqual(releaseRoutes.sort());
});

test.each(ROUTE_CASES)("$route admits only the roles in the table", async (routeCase) => {
  const outcomes = {};
  for (const role of ROLES) outcomes[role] = await getOutcome(role, routeCase);
  expect(outcomes).toEqual(routeCase.permissions);
});

test("a suspended member can change `profile_type`, which is private", async () => {
  const member = await server.newMember();
  const moderator = await server.newMember({ moderator: true });
  await moderator.call(suspendMember, { params: { id: member.id } });
  const body = { profile_type: "expat" };
  expect(await member.call(updateAccount, { body })).toMatchObject(body);
});
