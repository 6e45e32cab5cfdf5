import type { CameraHandle, CameraPreviewProps } from '@farhail/mobile/services/media/types';
import { CameraPreview } from '@farhail/mobile/services/media/CameraPreview';
import { VIDEO } from '@farhail/protocol';
import { useEffect, useImperativeHandle, useRef } from 'react';

async function recordVideo(audio: boolean, stop: AbortSignal): Promise<string> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: true, audio });
  const recorder = new MediaRecorder(stream, { mimeType: 'video/mp4' });
  const recorded = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
  recorder.start();
  const end = AbortSignal.any([stop, AbortSignal.timeout(VIDEO.maxMs)]);
  if (end.aborted) recorder.stop();
  end.addEventListener('abort', () => recorder.stop());
  const { data } = await recorded;
  stream.getTracks().forEach((track) => track.stop());
  return URL.createObjectURL(data);
}

/** Wraps `CameraPreview`, because expo-camera cannot record video in a browser. */
export function BrowserCameraPreview({ ref, ...props }: CameraPreviewProps) {
  const cameraRef = useRef<CameraHandle>(null);
  const closing = useRef(new AbortController());
  useEffect(() => {
    const controller = (closing.current = new AbortController());
    return () => controller.abort();
  }, []);
  useImperativeHandle(ref, () => ({
    takePhoto: () => cameraRef.current!.takePhoto(),
    recordVideo: (stop) =>
      recordVideo(props.hasSound, AbortSignal.any([stop, closing.current.signal])),
  }));
  return <CameraPreview ref={cameraRef} {...props} />;
}
