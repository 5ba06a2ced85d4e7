import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();

test.each(["/posts", "/terms", "/me", "/unknown"])("%s has the security headers", async (url) => {
  const { headers } = await server.guest.inject({ url });
  expect(headers["x-content-type-options"]).toBe("nosniff");
  expect(headers["content-security-policy"]).toContain("default-src 'self'");
});
