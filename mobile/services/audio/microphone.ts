import type { Logger, Microphone, Recording, RecordingEvents } from '@farhail/core';
import { CLIP, SECOND } from '@farhail/protocol';
import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptionsAndroid,
  type RecordingOptionsIos,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import { deleteIfExists, readFileRange } from '../files';
import { toPermission } from '../permission';
import type { AudioSession } from './session';

const METER_INTERVAL_MS = 40;
const ANDROID_10_API_LEVEL = 29;
const CLOSE_TIMEOUT_MS = 300;
// Keeps the clip within the server's limit if the JavaScript timer for `CLIP.maxMs` fires late.
const NATIVE_MAX_DURATION_MS = CLIP.maxMs + 600;

// The recorder's constructor takes the platform's options beside the common ones, not nested.
const OPTIONS = {
  extension: '.m4a',
  sampleRate: CLIP.sampleRate,
  bitRate: CLIP.bitRate,
  numberOfChannels: 1,
  isMeteringEnabled: true,
  ...Platform.select<RecordingOptionsAndroid | RecordingOptionsIos>({
    android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MAX },
  }),
};

export function createMicrophone(session: AudioSession, logger: Logger): Microphone {
  return {
    // expo-audio reads `maxAmplitude` on Android and `averagePower` on iOS.
    meterType: Platform.OS === 'android' ? 'peak' : 'average',
    getPermission: () => getRecordingPermissionsAsync().then(toPermission),
    requestAccess: () => requestRecordingPermissionsAsync().then(toPermission),
    open: (events) => openRecording(session, logger, events),
  };
}

/**
 * Each hold gets a native recorder of its own, because only releasing one is sure to turn it off:
 * the library starts a prepared or paused recorder by itself when the app returns to the foreground.
 */
async function openRecording(
  session: AudioSession,
  logger: Logger,
  events: RecordingEvents,
): Promise<Recording> {
  // eslint-disable-next-line import/namespace -- it is a native module, which the rule cannot see into
  const recorder = new AudioModule.AudioRecorder(OPTIONS);

  function releaseRecorder() {
    const { uri } = recorder;
    recorder.release();
    // This can take seconds, so the clip does not wait. The next sound sets the mode again.
    session
      .allowRecording(false)
      .catch((error: unknown) => logger.warn('Resetting the audio mode failed', { error }));
    if (uri) deleteIfExists(new File(uri));
  }

  try {
    await session.allowRecording(true);
    await recorder.prepareToRecordAsync();
    await events.onReady();
    recorder.record({ forDuration: NATIVE_MAX_DURATION_MS / SECOND });
    // iOS reports no error when it fails to start.
    if (!recorder.isRecording || !recorder.uri) throw new Error('The recorder did not start.');
  } catch (error) {
    releaseRecorder();
    throw error;
  }

  const file = new File(recorder.uri);
  const stop = monitorRecorder(recorder, events);
  return {
    readFrom: async (offset) => readFileRange(file, offset, CLIP.maxBytes),
    finish: () =>
      stop()
        .then(() => file.bytes())
        .finally(releaseRecorder),
  };
}

/** Reports levels and interruptions. The result stops the recorder and awaits the final file. */
function monitorRecorder(recorder: AudioRecorder, events: RecordingEvents): () => Promise<void> {
  let isMonitoring = true;
  const poller = setInterval(() => {
    // A phone call pauses the recorder without any event.
    if (!recorder.isRecording) return reportInterruption();
    const { metering } = recorder.getStatus();
    if (metering !== undefined) events.onLevel(metering);
  }, METER_INTERVAL_MS);

  let onClosed: (isComplete: boolean) => void;
  const closed = new Promise<boolean>((resolve) => (onClosed = resolve));
  // The recorder's only event is its end, whether or not `stop` caused it.
  const subscription = recorder.addListener('recordingStatusUpdate', ({ hasError, url }) => {
    onClosed(!hasError && !!url);
    if (isMonitoring) reportInterruption();
  });

  // Control Centre covers the talk button, although `Lifecycle.isVisible` stays true.
  const appStateSubscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' || reportInterruption(),
  );

  function stopMonitoring() {
    isMonitoring = false;
    appStateSubscription.remove();
    clearInterval(poller);
  }

  function reportInterruption() {
    stopMonitoring();
    events.onInterrupted();
  }

  return async () => {
    stopMonitoring();
    try {
      if (needsPauseBeforeStop() && recorder.isRecording) recorder.pause();
      // On Android this resolves even if it failed, and only the event reports the error.
      await recorder.stop();
      // iOS has closed the file by now, and may send no event after an interruption.
      if (Platform.OS === 'ios') setTimeout(() => onClosed(true), CLOSE_TIMEOUT_MS);
      if (!(await closed)) throw new Error('The recorder could not finish the clip.');
    } finally {
      subscription.remove();
    }
  };
}

/**
 * Android stops off the main thread while `isRecording` is still true. If the app is backgrounded
 * then, expo-audio calls `pause` and does not catch its exception. Before Android 10, stopping a
 * paused recorder can hang.
 */
function needsPauseBeforeStop(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_10_API_LEVEL;
}
