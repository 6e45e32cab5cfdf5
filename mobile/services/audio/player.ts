import type { Logger, Player, PlayerEvents, PlaybackHandle } from '@farhail/core';
import { SECOND } from '@farhail/protocol';
import type { AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';
import { isPaused, loadSound, type AudioSession, type LoadedSound } from './session';

const PROGRESS_INTERVAL_MS = 100;
const END_MARGIN_SECONDS = 0.05;

/**
 * Each clip gets a native player of its own. Events do not name their file, so a shared player's
 * late events would be attributed to the next clip, and iOS would resume it after a phone call.
 */
export function createPlayer(session: AudioSession, logger: Logger): Player {
  let preloaded: { uri: string; sound: LoadedSound } | null = null;

  function releasePreloaded() {
    preloaded?.sound.unload();
    preloaded = null;
  }

  /** An error is emitted only once, and on Android a headset's Play can start any player. */
  function handlePreloadStatus({ error, playing }: AudioStatus) {
    if (error || playing) releasePreloaded();
  }

  function takeSound(uri: string): LoadedSound {
    if (preloaded?.uri !== uri) return loadSound({ uri }, PROGRESS_INTERVAL_MS);
    const { sound } = preloaded;
    preloaded = null;
    return sound;
  }

  return {
    play: (uri, fromMs, events, rate) =>
      playSound({ session, logger }, takeSound(uri), fromMs, events, rate),
    onRemotePause: session.onRemotePause,

    prepare(uri) {
      if (preloaded?.uri === uri) return;
      releasePreloaded();
      if (uri)
        preloaded = { uri, sound: loadSound({ uri }, PROGRESS_INTERVAL_MS, handlePreloadStatus) };
    },
  };
}

export function playSound(
  { session, logger }: { session: AudioSession; logger: Logger },
  { player, setStatusHandler, unload }: LoadedSound,
  fromMs: number,
  events: PlayerEvents,
  rate = 1,
): PlaybackHandle {
  let phase: 'loading' | 'starting' | 'playing' | 'ended' = 'loading';
  let positionMs = fromMs;

  function stop() {
    if (phase !== 'ended') unload();
    phase = 'ended';
    return positionMs;
  }

  function end(outcome: Parameters<PlayerEvents['onEnd']>[0]) {
    if (phase === 'ended') return;
    stop();
    events.onEnd(outcome);
  }

  async function start() {
    phase = 'starting';
    try {
      // Both platforms correct the pitch by default.
      if (rate !== 1) player.setPlaybackRate(rate);
      // Without tolerances of zero, iOS may seek to any position.
      await Promise.all([session.apply(), fromMs ? player.seekTo(fromMs / SECOND, 0, 0) : null]);
      if (phase === 'starting') player.play();
    } catch (error) {
      // iOS refuses the audio session during a phone call.
      logger.info('Starting the player failed', { error });
      end('interrupted');
    }
  }

  function onStatus(status: AudioStatus) {
    if (status.error) {
      logger.warn('Audio player failed', { error: new Error(status.error) });
      return end('failed');
    }
    if (status.didJustFinish) return end('finished');
    if (phase === 'loading') {
      if (status.isLoaded) void start();
    } else if (status.playing) {
      phase = 'playing';
      positionMs = status.currentTime * SECOND;
      events.onProgress(positionMs);
    } else if (phase === 'playing' && isPaused(status)) {
      // iOS reports the pause at the end of a file separately from `didJustFinish`.
      if (status.duration - status.currentTime < END_MARGIN_SECONDS) return end('finished');
      // The app takes no audio focus on Android, so only the player's media session can pause it.
      if (Platform.OS === 'android') session.emitRemotePause();
      end('interrupted');
    }
  }

  setStatusHandler(onStatus);
  if (player.isLoaded) void start();
  return { stop };
}
