import type { PushAlert } from '@farhail/protocol';

/** Whatever can make a suspended phone sound its tone. Farhail names no vendor. */
export interface PushSender {
  send(pushToken: string, alert: PushAlert): Promise<void>;
}
