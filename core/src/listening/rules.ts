import type { Message } from '@farhail/protocol';

export const QUEUE_LIMIT = 50;

export interface Listener {
  userId: string;
  blockedIds: readonly string[];
  receiveAll: boolean;
  tunedTo: string | null;
  hasMuted(conversationId: string): boolean;
}

export const isOthersClip = (message: Message, userId: string): boolean =>
  message.kind === 'voice' && message.senderId !== userId;

/** Whether a clip that has begun may go on. Switching channel lets it end; muting does not. */
export function isWelcome(clip: Message, listener: Listener): boolean {
  return (
    !listener.hasMuted(clip.conversationId) && !listener.blockedIds.includes(clip.senderId ?? '')
  );
}

/** Whether someone else's clip plays by itself. The only place that decides this. */
export function playsAutomatically(clip: Message, listener: Listener): boolean {
  return (
    isWelcome(clip, listener) && (listener.receiveAll || clip.conversationId === listener.tunedTo)
  );
}

const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Server order, with ties broken the same way on every phone. */
export function inPlayOrder(a: Message, b: Message): number {
  return (
    compareText(a.createdAt, b.createdAt) ||
    compareText(a.conversationId, b.conversationId) ||
    a.seq - b.seq
  );
}
