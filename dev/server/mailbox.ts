import type { Mail, Mailer } from "@/server/infrastructure/mail/mailer";

export interface Mailbox extends Mailer {
  /** Newest first. */
  mails: Mail[];
  /** The code in the newest mail to this address. */
  codeFor(email: string): string | undefined;
}

export function codeIn(text: string): string | undefined {
  return /\d{6}|\d{4}( \d{4}){3}/.exec(text)?.[0];
}

/** Stands in for the mail server by keeping what is sent. */
export function createMailbox(): Mailbox {
  const mails: Mail[] = [];
  return {
    mails,
    async send(mail) {
      mails.unshift(mail);
    },
    codeFor: (email) => codeIn(mails.find((mail) => mail.to === email)?.text ?? ""),
  };
}
