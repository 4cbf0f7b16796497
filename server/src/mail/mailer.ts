import nodemailer from "nodemailer";
import { isLoopback, type Settings } from "../settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** What nodemailer adds to the errors that `send` throws. */
export interface MailFailure {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 10_000;

export function createMailer(
  settings: Pick<Settings, "SMTP_URL" | "MAIL_FROM">,
  isLocal = isLoopback(settings.SMTP_URL),
): Mailer {
  const transport = nodemailer.createTransport({
    url: settings.SMTP_URL,
    // Left alone, smtp:// falls back to plain text when STARTTLS is stripped on the way.
    requireTLS: !isLocal,
    // A mail server on this machine rarely has a certificate for "localhost".
    ignoreTLS: isLocal,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from: settings.MAIL_FROM, ...mail });
    },
  };
}
