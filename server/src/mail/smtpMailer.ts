import { ApiError, SECOND, SIGN_IN_CODE } from '@farhail/protocol';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 10 * SECOND;

/** Nodemailer options that apply unless the URL's query sets them. */
const DEFAULT_OPTIONS = {
  pool: true,
  maxConnections: 5,
  connectionTimeout: SMTP_TIMEOUT_MS,
  greetingTimeout: SMTP_TIMEOUT_MS,
  socketTimeout: SMTP_TIMEOUT_MS,
};

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  for (const [name, value] of Object.entries(DEFAULT_OPTIONS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);

  return {
    async send({ to, subject, text }) {
      // Without this, the pool's queue would grow while the SMTP server hangs.
      const signal = AbortSignal.timeout(SIGN_IN_CODE.mailTimeoutMs);
      // As an object, the address is never parsed as a list or a display name.
      await transport
        .sendMail({ from, to: { name: '', address: to }, subject, text, signal })
        .catch(throwSendError);
    },
  };
}

function throwSendError(error: Error & { command?: string; response?: string }): never {
  // Status 5.1.1 to 5.1.3: no such mailbox, no such domain, not an address.
  const isInvalidRecipient =
    error.command === 'RCPT TO' && /\b5\.1\.[1-3]\b/.test(error.response ?? '');
  throw isInvalidRecipient
    ? new ApiError('invalid', 'Mail can’t be delivered to that address. Check its spelling.')
    : error;
}
