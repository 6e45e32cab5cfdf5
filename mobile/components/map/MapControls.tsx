import { computeMetresPerPixel, ZOOM, zoomCamera, type MapCamera } from '@farhail/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDistance } from '../../utils/mapLabels';
import { IconButton, Text } from '../base';

const LONGEST_SCALE = 96;

function Floating({ children }: { children: ReactNode }) {
  return (
    <View className="rounded-full border border-divider bg-surfaceHeader shadow-sm">
      {children}
    </View>
  );
}

interface Props {
  view: MapCamera;
  onAnimateCamera: (view: MapCamera) => void;
  onFit?: () => void;
  onLocate?: () => unknown;
}

export function MapControls({ view, onAnimateCamera, onFit, onLocate }: Props) {
  return (
    <View pointerEvents="box-none" className="absolute bottom-2 right-2 gap-2">
      {(onFit || onLocate) && (
        <Floating>
          {onFit && <IconButton icon="zoom-out-map" label="Show everyone" onPress={onFit} />}
          {onLocate && <IconButton icon="my-location" label="Show where I am" onPress={onLocate} />}
        </Floating>
      )}
      <Floating>
        <IconButton
          icon="add"
          label="Zoom in"
          disabled={view.zoom >= ZOOM.max}
          onPress={() => onAnimateCamera(zoomCamera(view, 1))}
        />
        <IconButton
          icon="remove"
          label="Zoom out"
          disabled={view.zoom <= ZOOM.min}
          onPress={() => onAnimateCamera(zoomCamera(view, -1))}
        />
      </Floating>
    </View>
  );
}

/** With no streets, only this tells how far apart the pins are. */
export function ScaleBar({ view }: { view: MapCamera }) {
  const longest = LONGEST_SCALE * computeMetresPerPixel(view);
  const unit = 10 ** Math.floor(Math.log10(longest));
  const metres = unit * ([5, 2].find((step) => step * unit <= longest) ?? 1);
  return (
    <View aria-hidden className="pointer-events-none absolute bottom-3 left-4">
      <Text variant="caption" tone="foregroundMuted" tight>
        {formatDistance(metres)}
      </Text>
      <View
        className="h-1.5 border-x border-b border-foregroundMuted"
        style={{ width: (LONGEST_SCALE * metres) / longest }}
      />
    </View>
  );
}
