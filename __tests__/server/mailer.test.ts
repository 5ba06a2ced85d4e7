import { startSmtpListener } from "@/dev/server/smtpListener";
import { createSmtpMailer, isTlsRequired } from "@/server/infrastructure/mail/mailer";
import { startTcpProxy } from "@/test-utils/tcpProxy";

test.each([
  ["smtp://user:secret@smtp.example.com:587", true],
  ["smtp://user:secret@localhost.example.com", true],
  ["smtp://user:secret@localhost", false],
  ["smtp://user:secret@[::1]:25", false],
  ["smtp://smtp.example.com", false],
])("isTlsRequired(%j) is %s", (url, expected) => {
  expect(isTlsRequired(url)).toBe(expected);
});

test("the timeout aborts the whole SMTP exchange", async () => {
  const smtp = await startSmtpListener();
  const proxy = await startTcpProxy(smtp.url);
  proxy.dropTraffic();
  const mailer = createSmtpMailer(proxy.url, "no-reply@example.com", 200);

  const error = await mailer
    .send({ to: "mina@example.com", subject: "제목", text: "본문" })
    .catch((error) => error);
  await Promise.all([proxy.close(), smtp.close()]);

  expect(error.code).toBe("EABORT");
});
