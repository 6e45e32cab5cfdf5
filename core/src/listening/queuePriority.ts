import type { Message } from '@farhail/protocol';

/** One conversation plays first while a clip in `deferredIds` is waiting. */
export interface QueuePriority {
  conversationId: string;
  deferredIds: ReadonlySet<string>;
}

export function createPriority(waiting: Message[], conversationId: string): QueuePriority {
  const otherClips = waiting.filter((clip) => clip.conversationId !== conversationId);
  return { conversationId, deferredIds: new Set(otherClips.map(({ id }) => id)) };
}

/** Returns `waiting` in play order. The order within each conversation never changes. */
export function applyPriority(waiting: Message[], priority: QueuePriority | null): Message[] {
  if (!priority || !waiting.some(({ id }) => priority.deferredIds.has(id))) return waiting;
  const hasPriority = (clip: Message) => clip.conversationId === priority.conversationId;
  return [...waiting.filter(hasPriority), ...waiting.filter((clip) => !hasPriority(clip))];
}
