import type { Lens, ViewfinderProps } from '@farhail/mobile/services/media/types';
import { Viewfinder } from '@farhail/mobile/services/media/Viewfinder';
import { VIDEO } from '@farhail/protocol';
import { useEffect, useImperativeHandle, useRef } from 'react';

async function film(audio: boolean, stop: AbortSignal): Promise<string> {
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

/** The phone's own viewfinder, except that expo-camera cannot film in a browser. */
export function BrowserViewfinder({ ref, ...props }: ViewfinderProps) {
  const lens = useRef<Lens>(null);
  const closing = useRef(new AbortController());
  useEffect(() => {
    const controller = (closing.current = new AbortController());
    return () => controller.abort();
  }, []);
  useImperativeHandle(ref, () => ({
    takePhoto: () => lens.current!.takePhoto(),
    film: (stop) => film(props.hasSound, AbortSignal.any([stop, closing.current.signal])),
  }));
  return <Viewfinder ref={lens} {...props} />;
}
