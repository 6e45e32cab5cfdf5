import { SYNC_LIMITS, type Message } from '@farhail/protocol';

export const QUEUE_LIMIT = SYNC_LIMITS.clips;

export interface AutoplayContext {
  userId: string;
  blockedIds: readonly string[];
  receiveAll: boolean;
  tunedTo: string | null;
  hasMuted(conversationId: string): boolean;
}

export const isOthersClip = (message: Message, userId: string): boolean =>
  message.kind === 'voice' && message.senderId !== userId;

/** Whether a started clip may continue. A mute or a block stops it; a change of conversation does not. */
export function canContinuePlaying(clip: Message, context: AutoplayContext): boolean {
  return (
    !context.hasMuted(clip.conversationId) && !context.blockedIds.includes(clip.senderId ?? '')
  );
}

/** Whether another user's clip is queued automatically. */
export function shouldAutoplay(clip: Message, context: AutoplayContext): boolean {
  return (
    canContinuePlaying(clip, context) &&
    (context.receiveAll || clip.conversationId === context.tunedTo)
  );
}

const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

/**
 * Returns `clips` in server order, with ties broken the same way on every phone. Each conversation's
 * clips stay in seq order, even if a clock correction dated a later one earlier.
 */
export function sortByPlaybackOrder(clips: Message[]): Message[] {
  const earliestTimes = new Map<string, number>();
  const entries: { clip: Message; time: number }[] = [];
  for (const clip of [...clips].sort((a, b) => b.seq - a.seq)) {
    const nextClipTime = earliestTimes.get(clip.conversationId) ?? Infinity;
    const time = Math.min(Date.parse(clip.createdAt), nextClipTime);
    earliestTimes.set(clip.conversationId, time);
    entries.push({ clip, time });
  }
  return entries
    .reverse()
    .sort((a, b) => a.time - b.time || compareText(a.clip.conversationId, b.clip.conversationId))
    .map(({ clip }) => clip);
}
