import type { Logger, PlayTone } from '@farhail/core';
import { SECOND } from '@farhail/protocol';
import { TONE_ASSETS } from '../../assets/tones';
import { playSound } from './player';
import { loadSound, type AudioSession } from './session';

export function createTonePlayer(session: AudioSession, logger: Logger): PlayTone {
  return (name, onEnd) => {
    const sound = loadSound(TONE_ASSETS[name], SECOND);
    const handle = playSound({ session, logger }, sound, 0, { onProgress() {}, onEnd });
    return () => void handle.stop();
  };
}
