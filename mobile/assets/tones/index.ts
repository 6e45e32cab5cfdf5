import type { ToneName } from '@farhail/core';
import disconnected from './disconnected.wav';
import message from './message.wav';
import notSent from './notSent.wav';
import queueEnded from './queueEnded.wav';
import reconnected from './reconnected.wav';
import recordingStopped from './recordingStopped.wav';
import sent from './sent.wav';
import speechFailed from './speechFailed.wav';

/** The bundled files, which dev/generateTones.ts writes. */
export const TONE_ASSETS: Record<ToneName, number> = {
  disconnected,
  message,
  notSent,
  queueEnded,
  reconnected,
  recordingStopped,
  sent,
  speechFailed,
};
