import type { Disposer } from '@farhail/core';
import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioSource,
  type AudioStatus,
} from 'expo-audio';
import { Platform } from 'react-native';

const audioModeLocks = new Set<symbol>();

/**
 * Keeps the audio mode unchanged until the result is called. On iOS the camera shares the audio
 * session, and a playback-only category would disconnect its microphone.
 */
export function acquireAudioModeLock(): Disposer {
  const lock = Symbol();
  audioModeLocks.add(lock);
  return () => void audioModeLocks.delete(lock);
}

export type AudioSession = ReturnType<typeof createAudioSession>;

/** The process-wide audio mode, shared by the microphone, the players and the background loop. */
export function createAudioSession() {
  let allowsRecording = false;
  let wasApplied = false;
  const remotePauseHandlers = new Set<() => void>();

  /** Call before playback: the default mode stops others' music, and on iOS video changes it. */
  async function apply() {
    // On Android every call also turns the speakerphone on, even during a phone call.
    if (wasApplied && Platform.OS === 'android') return;
    if (wasApplied && audioModeLocks.size > 0) return;
    // An omitted field is reset to its default.
    await setAudioModeAsync({
      allowsRecording,
      allowsBackgroundRecording: false,
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      shouldRouteThroughEarpiece: false,
      // Ducking would never end, because the background loop always plays.
      interruptionMode: 'mixWithOthers',
    });
    wasApplied = true;
  }

  return {
    apply,

    /** On for a hold only, since on iOS it puts Bluetooth headsets into call quality. */
    allowRecording(allowed: boolean) {
      allowsRecording = allowed;
      return apply();
    },

    /** Reports that a headset or a car paused a clip's player. */
    emitRemotePause: () => remotePauseHandlers.forEach((handler) => handler()),

    onRemotePause(handler: () => void): Disposer {
      remotePauseHandlers.add(handler);
      return () => void remotePauseHandlers.delete(handler);
    },
  };
}

export type LoadedSound = ReturnType<typeof loadSound>;

/** Creates a native player for `source`. After `unload` it is unusable and emits no status. */
export function loadSound(
  source: AudioSource,
  updateInterval: number,
  onStatus?: (status: AudioStatus) => void,
) {
  // Otherwise iOS ends the audio session just after a sound, even under a new recording.
  const player = createAudioPlayer(source, { updateInterval, keepAudioSessionActive: true });
  let statusHandler = onStatus;
  const subscription = player.addListener('playbackStatusUpdate', (status) =>
    statusHandler?.(status),
  );
  return {
    player,
    setStatusHandler(handler: typeof onStatus) {
      statusHandler = handler;
    },
    unload() {
      subscription.remove();
      player.pause();
      // The first only unregisters the player, and on Android the second only frees it.
      player.remove();
      player.release();
    },
  };
}

/** Unlike `!status.playing`, this is false while a player waits for data. */
export const isPaused = (status: AudioStatus): boolean => status.timeControlStatus === 'paused';
