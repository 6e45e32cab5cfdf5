import { Email, ApiError } from '@farhail/protocol';
import type { Mail, Mailer } from '@farhail/server';
import { Router } from 'express';
import { extractCode } from '../demo/signIn';

/**
 * Prints mail instead of sending it. `GET /dev/inbox` returns the latest sign-in mail, for `?to=` or
 * for any address.
 */
export function createInbox(print: (line: string) => void) {
  const byAddress = new Map<string, Mail>();
  let latest: Mail | null = null;

  const mailer: Mailer = {
    async send(mail) {
      const code = extractCode(mail);
      if (!code) return print(`Mail to ${mail.to}:\n${mail.text}`);
      byAddress.set(mail.to, mail);
      latest = mail;
      print(`Sign-in code for ${mail.to}: ${code}`);
    },
  };

  const routes = Router().get('/dev/inbox', ({ query: { to } }, response) => {
    response.set('Cache-Control', 'no-store');
    if (to === undefined) return void response.json(latest);
    const mail = byAddress.get(Email.safeParse(to).data ?? '');
    if (!mail) throw new ApiError('not_found', 'No mail has gone to that address.');
    response.json(mail);
  });

  return { mailer, routes, clearLatest: () => void (latest = null) };
}
