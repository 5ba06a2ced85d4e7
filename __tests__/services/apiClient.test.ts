import { once } from "node:events";
import { createServer } from "node:http";

import { getAccount } from "@/contract/account";
import { createApi } from "@/services/api/client";
import { getFailureCode, getFailureMessage } from "@/services/api/failure";

const onUnauthorized = jest.fn();
let api, answer, token;
const server = createServer((request, response) => answer(response, request));

beforeAll(async () => {
  await once(server.listen(0, "127.0.0.1"), "listening");
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  api = createApi({ baseUrl, getToken: () => token, onUnauthorized });
});
afterAll(() => server.close().closeAllConnections());
beforeEach(() => {
  token = "first";
  onUnauthorized.mockClear();
});

const failureOfCall = (options?) => api.call(getAccount, {}, options).catch(getFailureCode);
const refuse = (response) =>
  response.writeHead(401).end('{"code":"sign_in_required","message":""}');

test("a call carries the bearer token", async () => {
  answer = (response, request) => response.end(JSON.stringify(request.headers));
  expect(await api.call(getAccount, {})).toMatchObject({ authorization: "Bearer first" });
});

test("a call that gets no answer times out", async () => {
  answer = () => undefined;
  expect(await failureOfCall({ timeout: 50 })).toBe("timeout");
});

test.each([200, 502])(
  "a page from a Wi-Fi login or proxy (%i) counts as offline",
  async (status) => {
    answer = (response) => response.writeHead(status).end("<html>Welcome</html>");
    expect(await failureOfCall()).toBe("offline");
  },
);

test.each([
  [61, "2분 뒤에"],
  [7200, "2시간 뒤에"],
])("a 429 with a Retry-After of %i tells the user to retry %s", async (seconds, expected) => {
  answer = (response) =>
    response.writeHead(429, { "retry-after": seconds }).end('{"code":"rate_limited","message":""}');
  expect(await api.call(getAccount, {}).catch(getFailureMessage)).toContain(expected);
});

test("a 401 ends the session that made the call, and no later one", async () => {
  answer = (response) => {
    token = "second";
    refuse(response);
  };
  await failureOfCall();
  expect(onUnauthorized).not.toHaveBeenCalled();
  expect(await failureOfCall()).toBe("sign_in_required");
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});
