import { MIB, SECOND, VIDEO } from '@farhail/protocol';
import { CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { acquireAudioModeLock } from '../audio/session';
import type { CameraPreviewProps } from './types';

// A full minute then stays well within the size limit.
const BITS_PER_SECOND = 4_000_000;

const RECORDING_OPTIONS = {
  maxDuration: VIDEO.maxMs / SECOND,
  maxFileSize: VIDEO.maxBytes - MIB,
  // iOS ignores the bit rate unless a codec is named.
  codec: 'avc1',
} as const;

function getCaptureUri(capture?: { uri: string }) {
  if (!capture) throw new Error('The camera is not open.');
  return capture.uri;
}

export function CameraPreview({
  ref,
  kind,
  facing,
  hasSound,
  onReady,
  onFailure,
}: CameraPreviewProps) {
  const camera = useRef<CameraView>(null);
  useEffect(() => (hasSound ? acquireAudioModeLock() : undefined), [hasSound]);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => getCaptureUri(await camera.current?.takePictureAsync({ quality: 0.9 })),
    async recordVideo(stop) {
      stop.addEventListener('abort', () => camera.current?.stopRecording());
      return getCaptureUri(await camera.current?.recordAsync(RECORDING_OPTIONS));
    },
  }));

  return (
    <CameraView
      ref={camera}
      style={{ flex: 1 }}
      mode={kind === 'photo' ? 'picture' : 'video'}
      facing={facing}
      mute={!hasSound}
      videoQuality="720p"
      videoBitrate={BITS_PER_SECOND}
      // The app never turns, but a phone held sideways should still give an upright picture.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onFailure(new Error(message))}
    />
  );
}
