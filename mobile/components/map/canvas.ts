import type { MapCamera } from '@farhail/core';
import type { Position } from '@farhail/protocol';
import type { ReactElement } from 'react';

/** Every marker is drawn in this box. Its position lies in the middle, `anchorY` below the top. */
export const MARKER_BOX = { width: 120, height: 92, anchorY: 22 };

export const CAMERA_ANIMATION_MS = 250;

export interface Marker extends Position {
  id: string;
  content: ReactElement;
}

/** What the plain map and the street map have in common. */
export interface CanvasProps {
  /** The initial camera. The map animates to each new value. */
  targetCamera: MapCamera;
  /** Bottom first. */
  markers: Marker[];
  /** Called for each frame in which the user moves the map. */
  onMove: (view: MapCamera) => void;
}

export interface StreetMapProps extends CanvasProps {
  /** It can show markers from now on. Until then, the plain map covers it. */
  onReady: () => void;
}
