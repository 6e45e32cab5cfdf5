import { WORLD_SIZE, ZOOM, type Size, type MapCamera } from '@farhail/core';
import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GLIDE_MS } from '../../components/map/canvas';

/** The plain map's viewpoint. It follows fingers on the UI thread, however busy React is. */
export function usePanAndPinch(
  targetCamera: MapCamera,
  size: Size,
  onMove: (view: MapCamera) => void,
) {
  const live = useSharedValue({ ...targetCamera });

  useEffect(() => {
    const x = targetCamera.x + Math.round(live.get().x - targetCamera.x);
    live.set(withTiming({ ...targetCamera, x }, { duration: GLIDE_MS }));
  }, [targetCamera, live]);

  const gesture = useMemo(() => {
    /** Shifts the middle of the map by some pixels, and then takes on the zoom. */
    const shift = (right: number, down: number, zoom: number) => {
      'worklet';
      const from = live.get();
      const scale = WORLD_SIZE * 2 ** from.zoom;
      const y = Math.min(1, Math.max(0, from.y + down / scale));
      const view = { x: from.x + right / scale, y, zoom };
      live.set(view);
      scheduleOnRN(onMove, view);
    };

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => shift(-changeX, -changeY, live.get().zoom));

    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      const before = live.get().zoom;
      const zoom = Math.min(ZOOM.max, Math.max(ZOOM.min, before + Math.log2(scaleChange)));
      // What lies between the fingers stays between them.
      const pull = 1 - 2 ** (before - zoom);
      shift((focalX - size.width / 2) * pull, (focalY - size.height / 2) * pull, zoom);
    });

    return Gesture.Simultaneous(pan, pinch);
  }, [live, size, onMove]);

  return { live, gesture };
}
