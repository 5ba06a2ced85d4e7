import { and, between, eq, inArray } from "drizzle-orm";

import { hasContent, REPORTED_MESSAGE_COUNT } from "@/contract/chats";
import { buildPath } from "@/contract/endpoint";
import { getPhoto } from "@/contract/photos";
import type { ReportRules, Target } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";
import { publishEvent } from "@/server/infrastructure/database/topics";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { notify } from "@/server/services/notices/notify";
import { IS_OPEN } from "@/server/services/reports/openReports";
import { reports } from "@/server/services/reports/tables";
import { joinLines } from "@/server/services/reports/targets";

import { eraseMessages } from "./erasure";
import { chatMembers, chatMessages, type MessageRow } from "./tables";
import { CHAT_EVENT } from "./topics";
import { mayReadMessage } from "./visibility";

const CONSTANT_FIELDS = {
  target_type: "message",
  seq: 0,
  revision: 1,
  title: "",
  hidden_reason: null,
} satisfies Partial<Target>;

/** Names roles instead of nicknames, which must not outlive an account. */
function formatLine({ sender_id, body, photo_urls }: MessageRow, reporterId: string): string {
  const role = sender_id === reporterId ? "신고자" : "신고 대상";
  return `${role}: ${"(사진) ".repeat(photo_urls.length)}${body.replace(/\s+/g, " ")}`.trim();
}

/** Returns `message` and those before it that `reporterId` can read, oldest first. */
function selectExcerpt(
  db: Database,
  message: MessageRow,
  reporterId: string,
): Promise<MessageRow[]> {
  const { chat_id, number } = message;
  const isInRange = between(chatMessages.number, number - REPORTED_MESSAGE_COUNT + 1, number);
  return db
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.chat_id, chat_id), isInRange, mayReadMessage(reporterId)))
    .orderBy(chatMessages.number);
}

async function publishErasure(tx: Database, messageId: string): Promise<void> {
  const memberships = await tx
    .select({ chat_id: chatMembers.chat_id, user_id: chatMembers.user_id })
    .from(chatMembers)
    .innerJoin(chatMessages, eq(chatMessages.chat_id, chatMembers.chat_id))
    .where(eq(chatMessages.id, messageId));
  for (const { chat_id, user_id } of memberships) {
    const event = { type: "messages_erased", chat_id } as const;
    await publishEvent(tx, CHAT_EVENT, { userIds: [user_id], event });
  }
}

/** Moderators read only the copy in an open report. Hiding erases the message for good. */
export const MESSAGE_REPORTS: ReportRules = {
  async lockForReport(tx, id, reporter) {
    const [message] = await tx
      .select()
      .from(chatMessages)
      .where(and(eq(chatMessages.id, id), mayReadMessage(reporter.id)))
      .for("no key update");
    if (!message || !hasContent(message)) throw new ApiError("not_found");
    if (message.sender_id === reporter.id) throw new ApiError("forbidden");
    const excerpt = (await selectExcerpt(tx, message, reporter.id)).filter(hasContent);
    return {
      ...CONSTANT_FIELDS,
      id,
      author_id: message.sender_id,
      status: "visible",
      body: joinLines(...excerpt.map((item) => formatLine(item, reporter.id))),
      photo_urls: excerpt.flatMap((item) =>
        item.sender_id === reporter.id ? [] : item.photo_urls,
      ),
    };
  },
  async lockForModeration(tx, id) {
    await tx
      .select({ id: chatMessages.id })
      .from(chatMessages)
      .where(eq(chatMessages.id, id))
      .for("no key update");
  },
  async findTargets(db, ids) {
    const rows = await db
      .select({ report: reports, message: chatMessages })
      .from(reports)
      .leftJoin(chatMessages, eq(chatMessages.id, reports.target_id))
      .where(and(eq(reports.target_type, "message"), inArray(reports.target_id, ids), IS_OPEN));
    return rows.map(({ report, message }) => ({
      ...CONSTANT_FIELDS,
      id: report.target_id,
      author_id: report.author_id,
      status: message && hasContent(message) ? "visible" : "deleted",
      body: report.reported_text,
      photo_urls: report.reported_photo_ids.map((id) => buildPath(getPhoto, { id })),
    }));
  },
  listHiddenTargets: async () => [],
  async hideTarget(tx, { id, author_id }, reason, now) {
    await eraseMessages(tx, eq(chatMessages.id, id));
    await publishErasure(tx, id);
    if (!author_id) return;
    const notice = { to: author_id, subject_id: author_id, link: {}, detail: reason };
    await notify(tx, { kind: "message_removed", ...notice }, now);
  },
  restoreTarget: async () => undefined,
};
