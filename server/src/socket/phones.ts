import type { Logger } from 'pino';
import type { Caller } from '../domain/sessions';
import type { PhoneSocket } from './io';
import type { Lane } from './lane';
import type { Pieces } from './pieces';
import type { Receipts } from './receipts';

/** One connected socket, and all that the server remembers about it. */
export interface Phone {
  caller: Caller;
  socket: PhoneSocket;
  log: Logger;
  pieces: Pieces;
  receipts: Receipts;
  /** The conversations whose members were told that it is speaking. */
  speakingIn: Set<string>;
  lanes: Record<'sends' | 'speaking', Lane>;
}

export type Phones = ReturnType<typeof createPhones>;

const NONE: readonly Phone[] = [];

/** The phones connected to this server. */
export function createPhones() {
  const byUser = new Map<string, readonly Phone[]>();
  const of = (userId: string) => byUser.get(userId) ?? NONE;

  return {
    of,
    all: () => [...byUser.values()].flat(),
    add: (phone: Phone) =>
      void byUser.set(phone.caller.userId, [...of(phone.caller.userId), phone]),

    remove(phone: Phone) {
      const { userId } = phone.caller;
      const rest = of(userId).filter((other) => other !== phone);
      if (rest.length) byUser.set(userId, rest);
      else byUser.delete(userId);
    },
  };
}
