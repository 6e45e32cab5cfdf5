import { WORLD_SIZE, ZOOM, type Size, type MapCamera } from '@farhail/core';
import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CAMERA_ANIMATION_MS } from '../../components/map/canvas';

/** The plain map's camera. Gestures update it on the UI thread, independently of React. */
export function usePanAndPinch(
  targetCamera: MapCamera,
  size: Size,
  onMove: (view: MapCamera) => void,
) {
  const liveCamera = useSharedValue({ ...targetCamera });

  useEffect(() => {
    const x = targetCamera.x + Math.round(liveCamera.get().x - targetCamera.x);
    liveCamera.set(withTiming({ ...targetCamera, x }, { duration: CAMERA_ANIMATION_MS }));
  }, [targetCamera, liveCamera]);

  const gesture = useMemo(() => {
    /** Moves the centre by `right` and `down` pixels, and then sets `zoom`. */
    const moveCamera = (right: number, down: number, zoom: number) => {
      'worklet';
      const from = liveCamera.get();
      const scale = WORLD_SIZE * 2 ** from.zoom;
      const y = Math.min(1, Math.max(0, from.y + down / scale));
      const view = { x: from.x + right / scale, y, zoom };
      liveCamera.set(view);
      scheduleOnRN(onMove, view);
    };

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => moveCamera(-changeX, -changeY, liveCamera.get().zoom));

    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      const before = liveCamera.get().zoom;
      const zoom = Math.min(ZOOM.max, Math.max(ZOOM.min, before + Math.log2(scaleChange)));
      // Keeps the focal point fixed on the screen.
      const focalShiftRatio = 1 - 2 ** (before - zoom);
      moveCamera(
        (focalX - size.width / 2) * focalShiftRatio,
        (focalY - size.height / 2) * focalShiftRatio,
        zoom,
      );
    });

    return Gesture.Simultaneous(pan, pinch);
  }, [liveCamera, size, onMove]);

  return { liveCamera, gesture };
}
