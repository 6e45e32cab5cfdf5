import type { LocalMessage, PlaybackState } from '@farhail/core';
import { formatAge } from './time';
import { dotted, isolated } from './words';

const OBSTACLES: Partial<Record<PlaybackState['phase'], string>> = {
  offline: 'waiting for network',
  interrupted: 'interrupted',
};

/** The clip that has its turn. During a pause only a replay can. */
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
  return {
    title,
    detail: dotted(sender, phase && OBSTACLES[phase], formatAge(clip.createdAt, now)),
  };
}
