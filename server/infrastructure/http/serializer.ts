import buildSerializer, { type Schema } from "fast-json-stringify";
import { z } from "zod";

import { JsonText } from "@/server/infrastructure/database/json";

/**
 * Compiles the zod response `schema` to a function that writes only its declared fields, in a third
 * of the time of `z.encode` and `JSON.stringify`. It coerces values instead of validating them.
 */
export function compileSerializer({ schema }: { schema: z.ZodType }): (payload: unknown) => string {
  const jsonSchema = z.toJSONSchema(schema, {
    io: "input",
    // This target emits `nullable` instead of `anyOf`, which would be validated at run time.
    target: "openapi-3.0",
    // Its boolean form of these keywords is invalid in JSON Schema draft 7.
    override({ jsonSchema }) {
      delete jsonSchema.exclusiveMinimum;
      delete jsonSchema.exclusiveMaximum;
    },
  });
  const serialize = buildSerializer(jsonSchema as Schema);
  return (payload) => (payload instanceof JsonText ? payload.text : serialize(payload));
}
