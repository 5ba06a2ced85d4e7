import { z } from "zod";

import { endpoint } from "./endpoint";
import { arrayField, recordField } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { editSchema, refusalSchema, revisionField } from "./sync";

export const RECORDS_PER_REQUEST = 50;
export const MAX_RECORD_BYTES = 8 * 1024;
export const MAX_QUEUED_COPIES = 100;
const MAX_FIELDS = 50;

const nameField = z.string().regex(/^[a-z]\w{0,39}$/);
export const recordKeyField = z.string().regex(/^[\p{L}\p{N}_.:/-]{1,100}$/u);

/** A record's fields, of which the reader may know only some. Null once the record is deleted. */
const valueSchema = z.record(z.string(), z.unknown()).nullable();
export type RecordFields = NonNullable<z.infer<typeof valueSchema>>;

export const recordVersionSchema = z.object({
  collection: z.string(),
  key: z.string(),
  /** 0 until the server has stored the record. */
  revision: z.number(),
  value: valueSchema,
});
export type RecordVersion = z.infer<typeof recordVersionSchema>;

const recordChangeSchema = z.object({
  collection: nameField,
  key: recordKeyField,
  /** The revision that the change is based on. */
  revision: revisionField,
  edit: editSchema,
  /** The whole record, or null to delete it. */
  value: recordField(z.unknown(), MAX_FIELDS).nullable(),
  /** The fields of `value` that overwrite those of an existing record. */
  changed_fields: arrayField(nameField, MAX_FIELDS),
});
export type RecordChange = z.output<typeof recordChangeSchema>;

/** The server's version after the change. */
const recordResultSchema = recordVersionSchema.extend({ refusal: refusalSchema.optional() });
export type RecordResult = z.infer<typeof recordResultSchema>;

export const listRecords = endpoint({
  method: "GET",
  url: "/records",
  summary: "List my records and deletions, oldest change first, after the revision given as cursor",
  query: pageQuery,
  reply: pageOf(recordVersionSchema),
});

export const changeRecords = endpoint({
  method: "POST",
  url: "/records/changes",
  summary: "Change fields of records, or delete records; results are in the order of the changes",
  batch: true,
  body: z.object({ changes: arrayField(recordChangeSchema, RECORDS_PER_REQUEST) }),
  reply: z.object({ results: z.array(recordResultSchema) }),
});
