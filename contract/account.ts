import { z } from "zod";

import { endpoint } from "./endpoint";
import { emailField, idField, instantField, textField, typedField } from "./fields";
import { isReservedNickname } from "./reservedNicknames";

export const CODE_DIGITS = 6;
/** Too many to guess, so such a code needs no limit on tries that a stranger could use up. */
export const LONG_CODE_DIGITS = 16;
export const CODE_MINUTES = 10;
export const NICKNAME_LIMIT = 16;
export const ROLES = ["member", "moderator"] as const;
export const PROFILE_TYPES = [
  "student",
  "working_holiday",
  "expat",
  "resident",
  "traveler",
] as const;
export type ProfileType = (typeof PROFILE_TYPES)[number];

/** Reverses the text after it, so that 자영운 is drawn as 운영자 but has another match key. */
const RIGHT_TO_LEFT_OVERRIDE = "\u202e";
const BAD_CODE = "메일에 적힌 숫자를 그대로 입력해 주세요";

export const codeField = typedField(BAD_CODE)
  .overwrite((code) => code.replace(/-/g, ""))
  .regex(new RegExp(`^(\\d{${CODE_DIGITS}}|\\d{${LONG_CODE_DIGITS}})$`), BAD_CODE);

export const nicknameField = textField({ min: 2, max: NICKNAME_LIMIT })
  .refine((nickname) => !nickname.includes(RIGHT_TO_LEFT_OVERRIDE), "쓸 수 없는 문자가 있어요")
  .refine(
    (nickname) => !isReservedNickname(nickname),
    "운영진이나 시스템으로 보이는 이름은 닉네임에 쓸 수 없어요",
  );

/** A member's own account. No other reply carries an e-mail address. */
export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  nickname: z.string(),
  /** False while the nickname is still the generated one. */
  nickname_chosen: z.boolean(),
  role: z.enum(ROLES),
  profile_type: z.enum(PROFILE_TYPES).nullable(),
  suspended_at: instantField.nullable(),
  created_at: instantField,
});
export type Account = z.input<typeof accountSchema>;

export const requestCode = endpoint({
  method: "POST",
  url: "/auth/code",
  summary: "Mail a sign-in code",
  access: "anyone",
  body: z.object({ email: emailField }),
  reply: z.object({
    request_id: z.string(),
    code_digits: z.number(),
    /** True if the network's quota is used up, so that only an existing account gets the mail. */
    members_only: z.boolean().optional(),
  }),
});

export const startSession = endpoint({
  method: "POST",
  url: "/auth/session",
  summary: "Trade a sign-in code for a session token",
  access: "anyone",
  body: z.object({ request_id: idField, code: codeField }),
  reply: z.object({ token: z.string(), user: accountSchema }),
});

export const endSession = endpoint({
  method: "DELETE",
  url: "/auth/session",
  summary: "Sign out",
});

export const getAccount = endpoint({
  method: "GET",
  url: "/me",
  summary: "Read my account",
  reply: accountSchema,
});

export const updateAccount = endpoint({
  method: "PATCH",
  url: "/me",
  summary: "Change my nickname or profile type",
  body: z.object({
    nickname: nicknameField.optional(),
    profile_type: z.enum(PROFILE_TYPES).nullable().optional(),
  }),
  reply: accountSchema,
});

export const deleteAccount = endpoint({
  method: "DELETE",
  url: "/me",
  summary: "Delete my account and, with `delete_content`, my posts and comments",
  query: z.object({ delete_content: z.stringbool().default(false) }),
});
