import { SECOND } from '@farhail/protocol';
import callTone from '../../assets/sounds/call.wav';
import { loadSound, type AudioSession, type LoadedSound } from './session';

export type Ringtone = ReturnType<typeof createRingtone>;

/** Plays the call tone through the app's own player, once for each call of `play`. */
export function createRingtone(session: AudioSession) {
  let sound: LoadedSound | null = null;

  function stop() {
    sound?.unload();
    sound = null;
  }

  async function play() {
    await session.apply();
    stop();
    sound = loadSound(callTone, SECOND, ({ didJustFinish }) => didJustFinish && stop());
    sound.player.play();
  }

  return { play, stop };
}
