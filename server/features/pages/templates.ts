import type { FastifyReply } from "fastify";
import Mustache from "mustache";

import { readPageFile } from "@/server/services/pages/files";

export const STYLESHEET = readPageFile("pages.css");
const LAYOUT = readPageFile("layout.html");
const DELETION_EFFECTS = readPageFile("deletion-effects.html");
const PAGES = {
  terms: { title: "이용약관", content: readPageFile("terms.html") },
  privacy: { title: "개인정보 처리방침", content: readPageFile("privacy.html") },
  deletionEmail: { title: "계정 삭제", content: readPageFile("deletion-email.html") },
  deletionCode: { title: "계정 삭제", content: readPageFile("deletion-code.html") },
  deletionResult: { title: "계정 삭제", content: readPageFile("deletion-result.html") },
};

export type PageName = keyof typeof PAGES;
export type PageSender = (reply: FastifyReply, name: PageName, values?: object) => FastifyReply;

/** The sender renders the page `name` in the layout. Mustache HTML-escapes each of `values`. */
export function createPageSender(supportEmail: string | undefined): PageSender {
  return (reply, name, values) => {
    const { title, content } = PAGES[name];
    const partials = { content, deletionEffects: DELETION_EFFECTS };
    const html = Mustache.render(LAYOUT, { ...values, title, supportEmail }, partials);
    return reply.type("text/html; charset=utf-8").send(html);
  };
}
