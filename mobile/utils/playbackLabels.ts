import type { LocalMessage, PlaybackState, StallReason } from '@farhail/core';
import { getSpokenAt } from '@farhail/protocol';
import { isSameDay } from 'date-fns/isSameDay';
import { formatAge, formatClockTime, formatDayAndMonth } from './time';
import { joinWithSeparator, isolateBidiText } from './textFormat';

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
export const getCurrentClip = ({ clip, paused, isReplay }: PlaybackState): LocalMessage | null =>
  paused && !isReplay ? null : clip;

/** A clip's own conversation, and under it "Mia · 5 minutes ago". */
export function formatClipHeading(
  clip: LocalMessage,
  source: string | undefined,
  now: number,
  phase?: PlaybackState['phase'],
) {
  const title = source ?? clip.senderName;
  const sender = title === clip.senderName ? 'Direct' : isolateBidiText(clip.senderName);
  const stallLabel = phase && STALL_LABELS[phase];
  return {
    title,
    detail: stallLabel
      ? joinWithSeparator(stallLabel, sender)
      : joinWithSeparator(sender, formatAge(getSpokenAt(clip), now)),
  };
}

/** Returns why the current `clip` is stalled, or its age, or "Playing". */
export const formatClipStatus = (clip: LocalMessage, now: number, phase: PlaybackState['phase']) =>
  STALL_LABELS[phase] ?? formatAge(getSpokenAt(clip), now) ?? 'Playing';

/** "Spoken at 9:41", with a date if the clip arrived on a later day. Null if it was not delayed. */
export function formatSpokenAt({ spokenAt, createdAt }: LocalMessage): string | null {
  if (!spokenAt) return null;
  const time = formatClockTime(spokenAt);
  return isSameDay(spokenAt, createdAt)
    ? `Spoken at ${time}`
    : `Spoken ${formatDayAndMonth(spokenAt)}, ${time}`;
}
