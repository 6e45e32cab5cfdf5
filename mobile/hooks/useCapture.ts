import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useClientSession } from '../context/clientSession';
import { useServices } from '../context/services';
import type { CameraHandle, MediaAssetKind } from '../services/media/types';
import { useKeepScreenAwake } from './useKeepScreenAwake';
import type { MediaPicker } from './useMediaPicker';

const NOT_STARTED = 'The camera didn’t start. Another app may be using it.';
const NOT_CAPTURED = 'The camera didn’t capture that. Try again.';

const isInFront = () => AppState.currentState !== 'background';
function onAppState(notify: () => void) {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

/** Clips wait while the camera is set to film, but not for a phone that was pocketed that way. */
function useQuietSet(isSetToFilm: boolean) {
  const { playback } = useClientSession();
  const isQuiet = useSyncExternalStore(onAppState, isInFront) && isSetToFilm;
  useEffect(() => (isQuiet ? playback.silence() : undefined), [isQuiet, playback]);
}

/** The state of an open camera. A capture that finishes after it unmounts is discarded. */
export function useCapture({ isFocused, accept, close }: MediaPicker) {
  const { client, media } = useServices();
  const { microphone, mediaProcessor } = media;
  const { pushToTalk } = useClientSession();
  const cameraRef = useRef<CameraHandle>(null);
  const shutter = useRef<AbortController>(null);
  const [mode, setMode] = useState({ kind: 'photo' as MediaAssetKind, hasSound: false });
  const [phase, setPhase] = useState<'starting' | 'ready' | 'capturing'>('starting');
  const [failure, setFailure] = useState<string | null>(null);
  const { kind } = mode;
  useQuietSet(kind === 'video');
  useKeepScreenAwake(phase === 'capturing');

  // The camera would cover the newly focused screen. Stopping a recording keeps it.
  useEffect(() => {
    if (isFocused) return;
    if (phase === 'capturing') shutter.current?.abort();
    else close();
  }, [isFocused, phase, close]);

  async function capture(camera: CameraHandle) {
    shutter.current = new AbortController();
    setFailure(null);
    setPhase('capturing');
    try {
      const uri = await (kind === 'photo'
        ? camera.takePhoto()
        : camera.recordVideo(shutter.current.signal));
      if (cameraRef.current) void accept({ kind, uri, source: 'camera' });
      else mediaProcessor.discard(uri);
    } catch (error) {
      client.logger.error('Camera capture failed', { error, kind });
      shutter.current = null;
      setFailure(NOT_CAPTURED);
      setPhase('ready');
    }
  }

  return {
    ...mode,
    cameraRef,
    phase,
    failure,
    onReady: () => setPhase((now) => (now === 'starting' ? 'ready' : now)),
    onFailure: () => setFailure(NOT_STARTED),

    async setKind(wanted: MediaAssetKind) {
      const hasSound = wanted === 'video' && (await microphone.requestAccess()) === 'granted';
      setMode({ kind: wanted, hasSound });
      await pushToTalk.checkPermission();
    },

    pressShutter() {
      if (shutter.current) shutter.current.abort();
      else if (cameraRef.current) void capture(cameraRef.current);
    },
  };
}
