import type { LocalMessage, PlaybackState, StallReason } from '@farhail/core';
import { formatAge } from './time';
import { dotted, isolated } from './words';

const STALL_LABELS: Partial<Record<PlaybackState['phase'], string>> = {
  offline: 'Waiting for network',
  downloadFailed: 'Retrying download',
  storageFull: 'Phone is full',
  interrupted: 'Interrupted',
};

export const REPLAY_STALL_MESSAGES: Record<StallReason, string> = {
  offline: 'This clip isn’t on your phone yet. Connect to play it.',
  downloadFailed: 'This clip didn’t download. Try again in a moment.',
  storageFull: 'Free some space on your phone to play this clip.',
  interrupted: 'A call or another app is using the sound. Try again when it ends.',
};

/** Returns the current clip. While the queue is paused, only a replay is current. */
export const currentClip = ({ clip, paused, isReplay }: PlaybackState): LocalMessage | null =>
  paused && !isReplay ? null : clip;

/** A clip's own conversation, and under it "Mia · 5 minutes ago". */
export function clipHeading(
  clip: LocalMessage,
  source: string | undefined,
  now: number,
  phase?: PlaybackState['phase'],
) {
  const title = source ?? clip.senderName;
  const sender = title === clip.senderName ? 'Direct' : isolated(clip.senderName);
  const stallLabel = phase && STALL_LABELS[phase];
  return {
    title,
    detail: stallLabel
      ? dotted(stallLabel, sender)
      : dotted(sender, formatAge(clip.createdAt, now)),
  };
}
