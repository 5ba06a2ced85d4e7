import { type ParsedMail, simpleParser } from "mailparser";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";

import { codeIn } from "./mailbox";

export interface SmtpListener {
  url: string;
  /** Oldest first. */
  mails: ParsedMail[];
  /** Returns the sign-in or deletion code in the last of `mails`. */
  getLatestCode(): string;
  close(): Promise<void>;
}

/** A loopback SMTP server for tests and benchmarks that run the release server. */
export async function startSmtpListener(): Promise<SmtpListener> {
  const mails: ParsedMail[] = [];
  const listener = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onData(stream, _session, done) {
      simpleParser(stream).then((mail) => {
        mails.push(mail);
        done();
      }, done);
    },
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");
  const { port } = listener.server.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    getLatestCode: () => codeIn(mails.at(-1)?.text ?? "") ?? "",
    close: () => new Promise((resolve) => listener.close(resolve)),
  };
}
