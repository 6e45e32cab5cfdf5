import type { Message } from '@farhail/protocol';

/** A message as the phone shows or plays it: from the server, the outbox or the saved voices. */
export interface LocalMessage extends Omit<Message, 'status'> {
  status: 'sending' | 'sent' | 'failed';
  /** Why it failed, in the user's words. */
  failure?: string;
  /** The phone's own copies, to be used in place of the links. */
  fileUri?: string;
  posterUri?: string;
}
