import { collectGraphemes } from "unicode-segmenter/grapheme";

import { type Notice, type NoticeLink, noticeLink } from "@/contract/notices";
import type { NoticeRules } from "@/server/contentKind";

import type { notices } from "./tables";

const MAX_QUOTE_LENGTH = 100;

/** A reply has every link field, with null for those that the notice does not use. */
const EMPTY_LINK = Object.fromEntries(
  Object.keys(noticeLink.shape).map((name) => [name, null]),
) as Record<keyof NoticeLink, null>;

type NoticeRow = typeof notices.$inferSelect & { fields: object };
export type FormattedNotice = Omit<Notice, "created_at"> &
  Pick<NoticeRow, "seq" | "user_id" | "created_at">;

function truncateQuote(text: string): string {
  const graphemes = collectGraphemes(text.replace(/\s+/g, " "));
  const ellipsis = graphemes.length > MAX_QUOTE_LENGTH ? "…" : "";
  return graphemes.slice(0, MAX_QUOTE_LENGTH).join("") + ellipsis;
}

/** Builds the text and link used by both the inbox and pushes. */
export function formatNoticeRow(allRules: NoticeRules[], row: NoticeRow): FormattedNotice {
  const { id, seq, user_id, kind, link, read_at, created_at } = row;
  const rules = allRules.find(({ kinds }) => kinds.includes(kind));
  if (!rules) throw new Error(`No content kind declares the notice kind "${kind}".`);
  const { headline, subject, quote } = rules.formatNotice(row, row.fields);
  return {
    id,
    seq,
    user_id,
    kind,
    headline,
    subject,
    quote: quote && truncateQuote(quote),
    read: read_at !== null,
    created_at,
    ...EMPTY_LINK,
    ...link,
  };
}
