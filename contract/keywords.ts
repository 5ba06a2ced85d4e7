import { z } from "zod";

import { endpoint } from "./endpoint";
import { idParams, instantField, textField } from "./fields";
import { matchKey } from "./matching";
import { pageOf } from "./paging";
import { countCharacters } from "./text";

export const MAX_KEYWORDS = 10;
export const MAX_DAILY_KEYWORD_PUSHES = 20;
export const KEYWORD_LENGTH = { min: 2, max: 20 };

/** An invisible character must not pad one letter into a keyword that matches every post. */
const keywordField = textField(KEYWORD_LENGTH).refine(
  (keyword) => countCharacters(matchKey(keyword)) >= KEYWORD_LENGTH.min,
  `${KEYWORD_LENGTH.min}자 이상 입력해 주세요`,
);

const keywordAlertSchema = z.object({
  id: z.string(),
  keyword: z.string(),
  /** Whether the keyword's Korean and Japanese equivalents match too. */
  with_equivalents: z.boolean(),
  /** From the server's glossary, which may be newer than the app's. */
  equivalents: z.array(z.string()),
  created_at: instantField,
});
export type KeywordAlert = z.input<typeof keywordAlertSchema>;

export const listKeywords = endpoint({
  method: "GET",
  url: "/keywords",
  summary: "List my keyword alerts, newest first",
  reply: pageOf(keywordAlertSchema),
});

export const addKeyword = endpoint({
  method: "POST",
  url: "/keywords",
  summary: "Add a keyword alert, or get the one that has the same match key",
  creates: true,
  body: z.object({ keyword: keywordField }),
  reply: keywordAlertSchema,
});

export const updateKeyword = endpoint({
  method: "PATCH",
  url: "/keywords/:id",
  summary: "Switch a keyword's equivalents on or off",
  params: idParams,
  body: z.object({ with_equivalents: z.boolean() }),
  reply: keywordAlertSchema,
});

export const deleteKeyword = endpoint({
  method: "DELETE",
  url: "/keywords/:id",
  summary: "Delete a keyword alert",
  params: idParams,
});
