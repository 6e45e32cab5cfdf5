import { Email, Id } from '@farhail/protocol';
import { eq } from 'drizzle-orm';
import { users } from '../db/schema';
import { CommandError } from './commandError';
import { quoteText } from './terminalText';

export function parseId(argument: string) {
  const { data: id } = Id.safeParse(argument.trim());
  if (!id) throw new CommandError(`${quoteText(argument)} is not an id.`);
  return id;
}

/** Returns the condition on `users` for an account's id or email address. */
export function parseAccount(argument: string) {
  const { data: email } = Email.safeParse(argument);
  if (email) return eq(users.email, email);
  const { data: id } = Id.safeParse(argument.trim());
  if (id) return eq(users.id, id);
  throw new CommandError(`${quoteText(argument)} is neither an id nor an email address.`);
}
