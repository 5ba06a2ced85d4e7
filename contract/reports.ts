import { z } from "zod";

import { endpoint } from "./endpoint";
import { idField, instantField, textField } from "./fields";

/** The targets that stay hidden until a moderator restores them. */
export const RESTORABLE_TYPES = ["post", "comment", "place", "tip"] as const;
export type RestorableType = (typeof RESTORABLE_TYPES)[number];

/** A "place_correction" suggests a change to the place `target_id`, and never counts toward hiding it. */
export const TARGET_TYPES = [...RESTORABLE_TYPES, "member", "place_correction", "message"] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export const REASON_LIMIT = 200;
export const reasonField = textField({ min: 1, max: REASON_LIMIT });

/** Names what is reported or moderated. */
export const targetSchema = z.object({ target_type: z.enum(TARGET_TYPES), target_id: idField });
export type TargetRef = z.infer<typeof targetSchema>;

export const createReport = endpoint({
  method: "POST",
  url: "/reports",
  summary: "Report a post, comment, place, member or chat message",
  access: "publisher",
  body: targetSchema.extend({ reason: reasonField }),
  reply: targetSchema.extend({ id: z.string(), reason: z.string(), created_at: instantField }),
  creates: true,
});
