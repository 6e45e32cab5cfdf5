import { isInView, fitBounds, type Size, type MapCamera } from '@farhail/core';
import type { Position } from '@farhail/protocol';
import { useCallback, useMemo, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

const MOVE_THROTTLE_MS = 150;
// Keeps pins and their names clear of the edges and of the buttons.
const MARGIN = { width: 170, height: 130 };

interface Framing {
  targetCamera: MapCamera;
  view: MapCamera;
  /** The positions that were framed automatically. Null once the user has moved the map. */
  framed: Position[] | null;
}

/** The camera state. Without `initialPosition`, it keeps `positions` in view until the user moves it. */
export function useMapCamera(size: Size, positions: Position[], initialPosition?: Position) {
  const paddedSize = useMemo(
    () => ({ width: size.width - MARGIN.width, height: size.height - MARGIN.height }),
    [size],
  );
  const createFraming = (targetCamera: MapCamera, framed: Framing['framed']) => ({
    targetCamera,
    view: targetCamera,
    framed,
  });
  const frameAllPositions = () => createFraming(fitBounds(positions, paddedSize), positions);
  const [{ targetCamera, view, framed }, setFraming] = useState<Framing>(() =>
    initialPosition
      ? createFraming(fitBounds([initialPosition], paddedSize), null)
      : frameAllPositions(),
  );

  const needsReframing = (before: Position[]) =>
    positions.length > before.length ||
    positions.some((position) => !isInView(position, view, size));
  if (framed && framed !== positions && needsReframing(framed)) setFraming(frameAllPositions());

  const onMove = useThrottledCallback(
    (moved: MapCamera) => setFraming((last) => ({ ...last, view: moved, framed: null })),
    MOVE_THROTTLE_MS,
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
    paddedSize,
    onMove,
    animateCamera,
    fitAllPositions() {
      onMove.cancel();
      setFraming(frameAllPositions());
    },
    /** Moves a newly mounted map to the camera of the previous one. */
    syncCamera: () => setFraming((last) => ({ ...last, targetCamera: { ...last.view } })),
  };
}
