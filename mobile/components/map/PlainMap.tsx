import { toPoint, WORLD_SIZE, type Size, type MapCamera } from '@farhail/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { usePanAndPinch } from '../../hooks/useMapTalk/usePanAndPinch';
import { usePalette } from '../../hooks/usePalette';
import { MARKER_BOX, type CanvasProps, type Marker } from './canvas';

const CELL_SIZE = 64;

/** The map that needs no tiles: markers on a grid, with north up. */
export function PlainMap({ targetCamera, markers, onMove, size }: CanvasProps & { size: Size }) {
  const { liveCamera, gesture } = usePanAndPinch(targetCamera, size, onMove);
  return (
    <GestureDetector gesture={gesture}>
      <View testID="plain-map" collapsable={false} className="absolute inset-0 bg-surfaceInput">
        <Grid liveCamera={liveCamera} size={size} />
        {markers.map((marker) => (
          <PositionedMarker key={marker.id} marker={marker} liveCamera={liveCamera} />
        ))}
      </View>
    </GestureDetector>
  );
}

interface LiveCameraProps {
  liveCamera: SharedValue<MapCamera>;
}

const PositionedMarker = memo(function PositionedMarker({
  marker,
  liveCamera,
}: LiveCameraProps & { marker: Marker }) {
  const { x, y } = toPoint(marker);
  const transformStyle = useAnimatedStyle(() => {
    const view = liveCamera.get();
    const scale = WORLD_SIZE * 2 ** view.zoom;
    const eastward = x - view.x - Math.round(x - view.x);
    return { transform: [{ translateX: eastward * scale }, { translateY: (y - view.y) * scale }] };
  });
  return (
    <Animated.View pointerEvents="box-none" style={[styles.marker, transformStyle]}>
      {marker.content}
    </Animated.View>
  );
});

/** Shows that the map moves, even where there is no marker. */
const Grid = memo(function Grid({ liveCamera, size }: LiveCameraProps & { size: Size }) {
  const cellCount = Math.ceil(Math.max(size.width, size.height) / CELL_SIZE) + 1;
  const side = cellCount * CELL_SIZE;
  const lines = Array.from({ length: cellCount }, (_, index) => index * CELL_SIZE + 0.5)
    .map((offset) => `M${offset} 0V${side}M0 ${offset}H${side}`)
    .join('');

  const transformStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = liveCamera.get();
    const scale = 2 ** (zoom % 1);
    const getFirstLineOffset = (middle: number, length: number) => {
      const edge = middle * WORLD_SIZE * 2 ** zoom - length / 2;
      return Math.floor(edge / (CELL_SIZE * scale)) * CELL_SIZE * scale - edge;
    };
    return {
      transform: [
        { translateX: getFirstLineOffset(x, size.width) },
        { translateY: getFirstLineOffset(y, size.height) },
        { scale },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.grid, transformStyle]}>
      <Svg width={side} height={side}>
        <Path d={lines} stroke={usePalette().surfaceMuted} />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  grid: { position: 'absolute', transformOrigin: 'top left', pointerEvents: 'none' },
  marker: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -MARKER_BOX.width / 2,
    marginTop: -MARKER_BOX.anchorY,
  },
});
