import { z } from "zod";

/** Every refusal of the API: its stable code, HTTP status and meaning. The app words them itself. */
export const API_ERRORS = {
  invalid_input: [400, "The request is not valid."],
  wrong_code: [400, "The sign-in code is wrong."],
  code_expired: [400, "The sign-in code has expired, was used, or was tried too often."],
  unreadable_photo: [400, "The file is not a whole JPEG, PNG or WebP image."],
  pin_required: [400, "`address` could not be geocoded; send `lat` and `lng`."],
  sign_in_required: [401, "Sign in first."],
  forbidden: [403, "You may not do this."],
  suspended: [403, "A suspended member cannot publish or report."],
  email_on_hold: [403, "The address belongs to a suspended account that is not yet purged."],
  blocked: [403, "The author takes no comments, attendance or votes from you."],
  chat_closed: [403, "A block, a suspension or an account deletion prevents this chat."],
  not_found: [404, "Not found."],
  id_taken: [409, "Something else has this id."],
  wrong_state: [409, "This cannot be done in its present state."],
  nickname_taken: [409, "Another member has this nickname."],
  too_many_keywords: [409, "A member may have at most 10 keywords."],
  body_too_large: [413, "The request body is too large."],
  photo_too_large: [413, "A photo may have 10 MB and 50 megapixels."],
  rate_limited: [429, "Too many requests; try again later."],
  internal: [500, "The server failed."],
  unavailable: [503, "A service that this needs is unavailable."],
  mail_unavailable: [503, "The mail could not be sent."],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof API_ERRORS;

export const MAX_ERROR_FIELDS = 20;

export const errorReply = z.object({
  code: z.enum(Object.keys(API_ERRORS) as ErrorCode[]),
  message: z.string(),
  /** For `invalid_input`: what is wrong with the first `MAX_ERROR_FIELDS` fields, in Korean. */
  fields: z.record(z.string(), z.string()).optional(),
  /** For `sign_in_required`: why the session ended, if the app must do more than sign in again. */
  reason: z.enum(["account_deleted"]).optional(),
});
export type ErrorReply = z.infer<typeof errorReply>;
