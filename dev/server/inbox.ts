import { Email, ApiError } from '@farhail/protocol';
import type { Mail, Mailer } from '@farhail/server';
import { Router } from 'express';
import { extractCode } from '../demo/signIn';

/** Keeps mail instead of sending it. `GET /dev/inbox` gives the last one, for `?to=` or for anyone. */
export function createInbox(print: (line: string) => void) {
  const byAddress = new Map<string, Mail>();
  let latest: Mail | null = null;

  const mailer: Mailer = {
    async send(mail) {
      byAddress.set(mail.to, mail);
      latest = mail;
      print(`Sign-in code for ${mail.to}: ${extractCode(mail)}`);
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
