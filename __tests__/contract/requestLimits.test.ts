import { readdirSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

import { COLLECTIONS } from "@/contract/collections";
import { arrayField, recordField } from "@/contract/fields";

const CONTRACT_DIRECTORY = path.join(__dirname, "../../contract");

const endpoints = readdirSync(CONTRACT_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith(".ts"))
  .flatMap((fileName) => Object.values(jest.requireActual(path.join(CONTRACT_DIRECTORY, fileName))))
  .filter((value) => value?.method && value.url);

const inputs = [
  ...endpoints.map(({ method, url, params, query, body }) => ({
    name: `${method} ${url}`,
    schemas: [params, query, body].filter(Boolean),
  })),
  ...Object.entries(COLLECTIONS).map(([name, { schema }]) => ({ name, schemas: [schema] })),
];

/** Returns the schemas that `schema` passes its input to. */
function listChildSchemas({ def }) {
  // The output side of a pipe gets bounded data, unless the pipe is a `z.preprocess`.
  if (def.type === "pipe") return [def.in.type === "transform" ? def.out : def.in];
  const values = [...Object.values(def), ...Object.values(def.shape ?? {})].flat();
  return values.filter((value) => value instanceof z.ZodType);
}

function listNestedSchemas(schema) {
  return [schema, ...listChildSchemas(schema).flatMap(listNestedSchemas)];
}

function listRequestSchemas(type) {
  return inputs.flatMap(({ name, schemas }) =>
    schemas
      .flatMap(listNestedSchemas)
      .filter((schema) => schema.type === type)
      .map((schema) => ({ name, schema })),
  );
}

test.each(listRequestSchemas("array"))("an array of $name is an `arrayField`", ({ schema }) => {
  expect(schema.meta()?.maxItems).toBeDefined();
});

test("`arrayField` accepts `maxItems` items", () => {
  expect(arrayField(z.number(), 2).parse([1, 2])).toEqual([1, 2]);
});

test("`arrayField` checks `maxItems` before its items and refinements", () => {
  const schema = arrayField(z.number(), 2, "Too many").refine(() => false);
  expect(schema.safeParse(["", "", ""]).error.issues).toMatchObject([{ message: "Too many" }]);
});

test("an `arrayField` is required in the JSON schema", () => {
  const schema = z.object({ ids: arrayField(z.number(), 2) });
  expect(z.toJSONSchema(schema, { io: "input" }).required).toEqual(["ids"]);
});

test.each(listRequestSchemas("record"))("a record of $name is a `recordField`", ({ schema }) => {
  expect(schema.meta()?.maxProperties).toBeDefined();
});

test("`recordField` accepts `maxEntries` entries", () => {
  expect(recordField(z.number(), 2).parse({ a: 1, b: 2 })).toEqual({ a: 1, b: 2 });
});

test("`recordField` checks `maxEntries` before its entries", () => {
  const { error } = recordField(z.number(), 2).safeParse({ a: "", b: "", c: "" });
  expect(error.issues.map(({ code }) => code)).toEqual(["too_big"]);
});
