import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let paths;
beforeAll(async () => {
  ({ paths } = (await server.app.inject("/openapi.json")).json());
});

test("every operation has exactly one success status", () => {
  for (const { summary, responses } of Object.values(paths).flatMap(Object.values)) {
    const statuses = Object.keys(responses).filter((status) => status.startsWith("2"));
    expect({ summary, statusCount: statuses.length }).toEqual({ summary, statusCount: 1 });
  }
});

test("a route without a reply has a 204 without content", () => {
  expect(paths["/posts/{id}"].delete.responses[204]).toEqual({ description: "No content" });
});

test("the upload has a multipart body with a binary field", () => {
  expect(paths["/photos"].post.requestBody.content["multipart/form-data"].schema).toMatchObject({
    required: ["photo"],
    properties: { photo: { type: "string", format: "binary" } },
  });
});

test("a photo's response is a JPEG", () => {
  expect(Object.keys(paths["/photos/{id}"].get.responses[200].content)).toEqual(["image/jpeg"]);
});

test("a session is optional on a public route and required on a member's", () => {
  expect(paths["/posts"].get.security).toEqual([{ session: [] }, {}]);
  expect(paths["/posts"].post.security).toEqual([{ session: [] }]);
});
