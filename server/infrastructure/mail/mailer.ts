import { createTransport } from "nodemailer";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Under the app's ten seconds, so that it hears of the failure instead of giving up. */
const SMTP_TIMEOUT_MS = 8000;

const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];

/** Whether `smtpUrl` has credentials that would leave this host. */
export function isTlsRequired(smtpUrl: string): boolean {
  const { username, password, hostname } = new URL(smtpUrl);
  return !!(username || password) && !LOOPBACK_HOSTS.includes(hostname.toLowerCase());
}

export function createSmtpMailer(url: string, from: string, timeoutMs = SMTP_TIMEOUT_MS): Mailer {
  // Without `requireTLS`, nodemailer authenticates in clear text if STARTTLS is not offered.
  const transport = createTransport({ url, ...(isTlsRequired(url) && { requireTLS: true }) });
  return {
    async send(mail) {
      // The signal limits the whole exchange. The transport's timeouts apply to each step.
      await transport.sendMail({ ...mail, from, signal: AbortSignal.timeout(timeoutMs) });
    },
  };
}
