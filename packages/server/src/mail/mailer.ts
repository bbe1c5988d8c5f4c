import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

/** Each stage's timeout. A stalled SMTP server must fail before the app's own 20 s timeout. */
const SMTP_TIMEOUT_MS = 6000;

/** RFC 3463 status codes: no such mailbox, no such domain, bad syntax, domain takes no mail. */
const UNKNOWN_RECIPIENT_RESPONSE = /^5\d\d[ -]5\.1\.(1|2|3|10)\b/;

export function isUnknownRecipientError(error: unknown): boolean {
  return (
    error instanceof Error &&
    'response' in error &&
    UNKNOWN_RECIPIENT_RESPONSE.test(String(error.response))
  );
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
