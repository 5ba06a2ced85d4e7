import { getAccount } from "@/contract/account";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();

test.each(["/posts", "/terms", "/me", "/unknown"])("%s has the security headers", async (url) => {
  const { headers } = await server.guest.inject({ url });
  expect(headers["x-content-type-options"]).toBe("nosniff");
  expect(headers["content-security-policy"]).toContain("default-src 'self'");
});

test("a member's response may not be stored in the phone's HTTP cache", async () => {
  const member = await server.newMember();
  const response = await member.inject({ url: getAccount.url });
  expect(response.headers["cache-control"]).toBe("no-store");
});
