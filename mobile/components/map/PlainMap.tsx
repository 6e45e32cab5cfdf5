import { toPoint, WORLD_SIZE, type Size, type MapCamera } from '@farhail/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { usePanAndPinch } from '../../hooks/useMapTalk/usePanAndPinch';
import { usePalette } from '../../hooks/usePalette';
import { MARKER_BOX, type CanvasProps, type Marker } from './canvas';

const CELL = 64;

/** The map that needs no tiles: markers on a grid, with north up. */
export function PlainMap({ targetCamera, markers, onMove, size }: CanvasProps & { size: Size }) {
  const { live, gesture } = usePanAndPinch(targetCamera, size, onMove);
  return (
    <GestureDetector gesture={gesture}>
      <View testID="plain-map" collapsable={false} className="absolute inset-0 bg-well">
        <Grid live={live} size={size} />
        {markers.map((marker) => (
          <Placed key={marker.id} marker={marker} live={live} />
        ))}
      </View>
    </GestureDetector>
  );
}

interface Follower {
  live: SharedValue<MapCamera>;
}

const Placed = memo(function Placed({ marker, live }: Follower & { marker: Marker }) {
  const { x, y } = toPoint(marker);
  const placement = useAnimatedStyle(() => {
    const view = live.get();
    const scale = WORLD_SIZE * 2 ** view.zoom;
    const eastward = x - view.x - Math.round(x - view.x);
    return { transform: [{ translateX: eastward * scale }, { translateY: (y - view.y) * scale }] };
  });
  return (
    <Animated.View pointerEvents="box-none" style={[styles.marker, placement]}>
      {marker.content}
    </Animated.View>
  );
});

/** Shows that the map moves, even where there is no marker. */
const Grid = memo(function Grid({ live, size }: Follower & { size: Size }) {
  const cells = Math.ceil(Math.max(size.width, size.height) / CELL) + 1;
  const side = cells * CELL;
  const lines = Array.from({ length: cells }, (_, at) => at * CELL + 0.5)
    .map((offset) => `M${offset} 0V${side}M0 ${offset}H${side}`)
    .join('');

  const placement = useAnimatedStyle(() => {
    const { x, y, zoom } = live.get();
    const scale = 2 ** (zoom % 1);
    const firstLine = (middle: number, length: number) => {
      const edge = middle * WORLD_SIZE * 2 ** zoom - length / 2;
      return Math.floor(edge / (CELL * scale)) * CELL * scale - edge;
    };
    return {
      transform: [
        { translateX: firstLine(x, size.width) },
        { translateY: firstLine(y, size.height) },
        { scale },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.grid, placement]}>
      <Svg width={side} height={side}>
        <Path d={lines} stroke={usePalette().quiet} />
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
