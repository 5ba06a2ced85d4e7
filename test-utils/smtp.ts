import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP listener on loopback that keeps what it receives. */
export async function startSmtpListener() {
  const mails = [];
  const listener = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onData: (stream, _session, done) =>
      simpleParser(stream).then((mail) => {
        mails.push(mail);
        done();
      }, done),
  });
  await new Promise((resolve) => listener.listen(0, "127.0.0.1", resolve));
  return {
    url: `smtp://127.0.0.1:${listener.server.address().port}`,
    mails,
    close: () => new Promise((resolve) => listener.close(resolve)),
  };
}
