import { isInView, fitBounds, type Size, type MapCamera } from '@farhail/core';
import type { Position } from '@farhail/protocol';
import { useCallback, useMemo, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

const CATCH_UP_EVERY_MS = 150;
// Keeps pins and their names clear of the edges and of the buttons.
const MARGIN = { width: 170, height: 130 };

interface Framing {
  targetCamera: MapCamera;
  view: MapCamera;
  /** Those whom the map framed by itself. Null once the user has taken over. */
  framed: Position[] | null;
}

/** Where the map looks. It keeps `everyone` in view until the user moves it, or opened it `at` a place. */
export function useMapCamera(size: Size, everyone: Position[], at?: Position) {
  const room = useMemo(
    () => ({ width: size.width - MARGIN.width, height: size.height - MARGIN.height }),
    [size],
  );
  const lookAt = (targetCamera: MapCamera, framed: Framing['framed']) => ({
    targetCamera,
    view: targetCamera,
    framed,
  });
  const frameEveryone = () => lookAt(fitBounds(everyone, room), everyone);
  const [{ targetCamera, view, framed }, setFraming] = useState<Framing>(() =>
    at ? lookAt(fitBounds([at], room), null) : frameEveryone(),
  );

  const hasOutgrown = (before: Position[]) =>
    everyone.length > before.length || everyone.some((one) => !isInView(one, view, size));
  if (framed && framed !== everyone && hasOutgrown(framed)) setFraming(frameEveryone());

  const onMove = useThrottledCallback(
    (moved: MapCamera) => setFraming((last) => ({ ...last, view: moved, framed: null })),
    CATCH_UP_EVERY_MS,
  );
  const animateCamera = useCallback(
    (next: MapCamera) => {
      onMove.cancel();
      setFraming({ targetCamera: next, view: next, framed: null });
    },
    [onMove],
  );

  return {
    targetCamera,
    view,
    room,
    onMove,
    animateCamera,
    fitEveryone() {
      onMove.cancel();
      setFraming(frameEveryone());
    },
    /** Brings a map that has just appeared to where the last one was left. */
    syncCamera: () => setFraming((last) => ({ ...last, targetCamera: { ...last.view } })),
  };
}
