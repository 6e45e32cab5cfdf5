import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useClientSession } from '../context/clientSession';
import { useServices } from '../context/services';
import type { CameraHandle, MediaAssetKind } from '../services/media/types';
import { useKeepScreenAwake } from './useKeepScreenAwake';
import type { MediaPicker } from './useMediaPicker';

const START_FAILED_MESSAGE = 'The camera didn’t start. Another app may be using it.';
const CAPTURE_FAILED_MESSAGE = 'The camera didn’t capture that. Try again.';

const isInForeground = () => AppState.currentState !== 'background';
function subscribeToAppState(notify: () => void) {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

/** Mutes playback while `isVideoMode`, unless the app is in the background. */
function useMuteWhileFilming(isVideoMode: boolean) {
  const { playback } = useClientSession();
  const shouldMute = useSyncExternalStore(subscribeToAppState, isInForeground) && isVideoMode;
  useEffect(() => (shouldMute ? playback.acquireMuteLock() : undefined), [shouldMute, playback]);
}

/** The state of an open camera. A capture that finishes after it unmounts is discarded. */
export function useCapture({ isFocused, accept, close }: MediaPicker) {
  const { client, media } = useServices();
  const { microphone, mediaProcessor } = media;
  const { pushToTalk } = useClientSession();
  const cameraRef = useRef<CameraHandle>(null);
  const captureControllerRef = useRef<AbortController>(null);
  const [mode, setMode] = useState({ kind: 'photo' as MediaAssetKind, hasSound: false });
  const [phase, setPhase] = useState<'starting' | 'ready' | 'capturing'>('starting');
  const [failure, setFailure] = useState<string | null>(null);
  const { kind } = mode;
  useMuteWhileFilming(kind === 'video');
  useKeepScreenAwake(phase === 'capturing');

  // The camera would cover the newly focused screen. Stopping a recording keeps it.
  useEffect(() => {
    if (isFocused) return;
    if (phase === 'capturing') captureControllerRef.current?.abort();
    else close();
  }, [isFocused, phase, close]);

  async function capture(camera: CameraHandle) {
    captureControllerRef.current = new AbortController();
    setFailure(null);
    setPhase('capturing');
    try {
      const uri = await (kind === 'photo'
        ? camera.takePhoto()
        : camera.recordVideo(captureControllerRef.current.signal));
      if (cameraRef.current) void accept({ kind, uri, source: 'camera' });
      else mediaProcessor.discard(uri);
    } catch (error) {
      client.logger.error('Camera capture failed', { error, kind });
      captureControllerRef.current = null;
      setFailure(CAPTURE_FAILED_MESSAGE);
      setPhase('ready');
    }
  }

  return {
    ...mode,
    cameraRef,
    phase,
    failure,
    onReady: () =>
      setPhase((currentPhase) => (currentPhase === 'starting' ? 'ready' : currentPhase)),
    onFailure(error: Error) {
      client.logger.warn('Camera could not start', { error });
      setFailure(START_FAILED_MESSAGE);
    },

    async setKind(requestedKind: MediaAssetKind) {
      const hasSound =
        requestedKind === 'video' && (await microphone.requestAccess()) === 'granted';
      setMode({ kind: requestedKind, hasSound });
      await pushToTalk.checkPermission();
    },

    pressShutter() {
      if (captureControllerRef.current) captureControllerRef.current.abort();
      else if (cameraRef.current) void capture(cameraRef.current);
    },
  };
}
