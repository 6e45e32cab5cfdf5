import type { BackgroundAudio, BackgroundAudioEvents, Logger } from '@farhail/core';
import { SECOND } from '@farhail/protocol';
import type { AudioMetadata, AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';
import silence from '../../assets/sounds/silence.m4a';
import { isPaused, loadSound, type AudioSession, type LoadedSound } from './session';

const RETRY_INTERVAL_MS = 2 * SECOND;

// iOS gives no lock screen controls to an app that mixes with others, so a pause there is a phone
// call or unplugged headphones. On Android neither of those pauses us, so it is the user.
const HAS_CONTROLS = Platform.OS === 'android';

interface Loop extends LoadedSound {
  events: BackgroundAudioEvents;
  phase: 'starting' | 'playing' | 'paused';
  showsControls: boolean;
  /** After an error, or Android's media Stop, `play` does nothing until the sound is loaded again. */
  isUnloaded: boolean;
}

/** Loops silence: a playing app is not suspended, and its status ticks come without any timer. */
export function createBackgroundAudio(session: AudioSession, logger: Logger): BackgroundAudio {
  let loop: Loop | null = null;
  let metadata: AudioMetadata = {};
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function play() {
    await session.apply();
    if (!loop) return;
    if (HAS_CONTROLS && !loop.showsControls) {
      // This is what starts Android's media service. A live stream has no seek bar.
      loop.player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
      loop.showsControls = true;
    }
    if (loop.isUnloaded) loop.player.replace(silence);
    loop.isUnloaded = false;
    loop.player.loop = true;
    loop.player.play();
  }

  /** Retries until a status has `playing`: on iOS `play` throws for the duration of a phone call. */
  function retryUntilPlaying() {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(retryUntilPlaying, RETRY_INTERVAL_MS);
    play().catch((error: unknown) => logger.info('Starting the background loop failed', { error }));
  }

  function onStatus(status: AudioStatus) {
    if (!loop) return;
    const { events, phase } = loop;
    if (status.error || status.playbackState === 'idle') loop.isUnloaded = true;
    if (status.playing) {
      clearTimeout(retryTimer);
      loop.phase = 'playing';
      if (HAS_CONTROLS && phase === 'paused') events.onPausedChange(false);
      events.onHeartbeat();
    } else if (phase === 'playing' && isPaused(status)) {
      clearTimeout(retryTimer);
      loop.phase = 'paused';
      if (HAS_CONTROLS) events.onPausedChange(true);
      else retryUntilPlaying();
    }
  }

  // The loop's media session then offers Play, on the lock screen and to the headset.
  session.onRemotePause(() => loop?.player.pause());

  return {
    start(events) {
      loop ??= {
        ...loadSound(silence, SECOND, onStatus),
        events,
        phase: 'starting',
        showsControls: false,
        isUnloaded: false,
      };
      loop.events = events;
      retryUntilPlaying();
    },

    stop() {
      clearTimeout(retryTimer);
      loop?.player.clearLockScreenControls();
      loop?.unload();
      loop = null;
    },

    setLockScreenMetadata(title, detail) {
      metadata = { title, artist: detail };
      if (loop?.showsControls) loop.player.updateLockScreenMetadata(metadata);
    },
  };
}
