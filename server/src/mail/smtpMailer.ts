import { ApiError, SECOND } from '@farhail/protocol';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

// Shorter than the app waits for a reply, so that it can say what is wrong.
const PATIENCE_MS = 10 * SECOND;

export function createSmtpMailer(url: string, from: string): Mailer {
  const address = new URL(url);
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(timeout)) address.searchParams.set(timeout, String(PATIENCE_MS));
  }
  const transport = createTransport(address.href);

  return {
    async send({ to, subject, text }) {
      // As an object, the address is never parsed as a list or a display name.
      await transport
        .sendMail({ from, to: { name: '', address: to }, subject, text })
        .catch(explainRejection);
    },
  };
}

function explainRejection(error: Error & { command?: string; response?: string }): never {
  // Status 5.1.1 to 5.1.3: no such mailbox, no such domain, not an address.
  const isBadAddress = error.command === 'RCPT TO' && /\b5\.1\.[1-3]\b/.test(error.response ?? '');
  throw isBadAddress
    ? new ApiError('invalid', 'Mail can’t be delivered to that address. Check its spelling.')
    : error;
}
