import { assert, date, option, property, string } from "fast-check";
import fastify from "fastify";
import { z } from "zod";

import { instantField } from "@/contract/fields";
import { addResponseCheck } from "@/dev/server/responseCheck";
import { JsonText } from "@/server/infrastructure/database/json";
import { compileSerializer } from "@/server/infrastructure/http/serializer";

const schema = z.object({ title: z.string(), meet_at: instantField.nullable() });
const serializePayload = compileSerializer({ schema });

test("the serializer writes any text and instant as zod does", () => {
  const instant = date({ min: new Date("1970"), max: new Date("2199"), noInvalidDate: true });
  const matchesZod = property(string({ unit: "binary" }), option(instant), (title, meet_at) => {
    const payload = { title, meet_at };
    expect(JSON.parse(serializePayload(payload))).toEqual(schema.encode(payload));
  });
  assert(matchesZod, { seed: 1, numRuns: 500 });
});

test("the serializer omits undeclared fields", () => {
  const json = serializePayload({ title: "제목", meet_at: null, email: "mina@example.com" });
  expect(json).toBe('{"title":"제목","meet_at":null}');
});

test("the serializer throws for a missing field", () => {
  expect(() => serializePayload({ meet_at: null })).toThrow('"title" is required');
});

test("the dev server's response check rejects a value that the serializer would coerce", async () => {
  const app = fastify().setSerializerCompiler(compileSerializer);
  app.get("/", { schema: { response: { 200: schema } } }, () => ({ title: null, meet_at: null }));
  addResponseCheck(app);
  expect((await app.inject("/")).statusCode).toBe(500);
});

test.each([
  ["an undeclared field", { title: "제목", meet_at: null, email: "mina@example.com" }],
  ["an instant in another format", { title: "제목", meet_at: "2027-01-09T19:00:00+09:00" }],
])("the dev server's response check rejects JSON text with %s", async (_, payload) => {
  const app = fastify().setSerializerCompiler(compileSerializer);
  const json = new JsonText(JSON.stringify(payload));
  app.get("/", { schema: { response: { 200: schema } } }, () => json);
  addResponseCheck(app);
  expect((await app.inject("/")).statusCode).toBe(500);
});
