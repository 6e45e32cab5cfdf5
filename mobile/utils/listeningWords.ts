import type { LocalMessage, PlaybackState } from '@farhail/core';
import { ageOf } from './time';
import { dotted, isolated } from './words';

const OBSTACLES: Partial<Record<PlaybackState['phase'], string>> = {
  offline: 'waiting for network',
  interrupted: 'interrupted',
};

/** The clip that has its turn. During a pause only a replay can. */
export const currentClip = ({ clip, paused, isReplay }: PlaybackState): LocalMessage | null =>
  paused && !isReplay ? null : clip;

/** "Mia · 5 minutes ago". */
export const clipByline = (
  clip: LocalMessage,
  now: number,
  phase?: PlaybackState['phase'],
): string =>
  dotted(isolated(clip.senderName), phase && OBSTACLES[phase], ageOf(clip.createdAt, now));
