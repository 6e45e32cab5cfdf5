import { toPoint, toPosition, ZOOM, type MapCamera } from '@farhail/core';
import {
  Camera,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  StyleURL,
  type MapState,
} from '@rnmapbox/maps';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { CAMERA_ANIMATION_MS, MARKER_BOX, type StreetMapProps } from '../../components/map/canvas';

const ANCHOR = { x: 0.5, y: MARKER_BOX.anchorY / MARKER_BOX.height };
// Beside the logo, since the app's own buttons take the right-hand corner.
const ATTRIBUTION = { bottom: 8, left: 96 };

function toCameraStop(view: MapCamera) {
  const { lat, lng } = toPosition(view);
  return { centerCoordinate: [lng, lat], zoomLevel: view.zoom };
}

/** The token comes first: on Android, switching telemetry off makes a map, which needs one. */
export async function prepareMapbox(token: string) {
  await setAccessToken(token);
  setTelemetryEnabled(false);
}

export function MapboxMap({ targetCamera, markers, onMove, onReady }: StreetMapProps) {
  const camera = useRef<Camera>(null);
  const isUserPanning = useRef(false);
  const [start] = useState(() => toCameraStop(targetCamera));

  useEffect(() => {
    isUserPanning.current = false;
    camera.current?.setCamera({
      ...toCameraStop(targetCamera),
      animationDuration: CAMERA_ANIMATION_MS,
    });
  }, [targetCamera]);

  function handleCameraChange({ properties: { center, zoom }, gestures }: MapState) {
    // A flung map goes on moving after the gesture has ended.
    isUserPanning.current ||= gestures.isGestureActive;
    const [lng = 0, lat = 0] = center;
    if (isUserPanning.current) onMove({ ...toPoint({ lat, lng }), zoom });
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={useColorScheme() === 'dark' ? StyleURL.Dark : StyleURL.Street}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      attributionPosition={ATTRIBUTION}
      onCameraChanged={handleCameraChange}
      onDidFinishLoadingStyle={onReady}
    >
      <Camera
        ref={camera}
        defaultSettings={start}
        minZoomLevel={ZOOM.min}
        maxZoomLevel={ZOOM.max}
      />
      {markers.map(({ id, lat, lng, content }) => (
        <MarkerView
          key={id}
          coordinate={[lng, lat]}
          anchor={ANCHOR}
          allowOverlap
          pointerEvents="box-none"
        >
          {content}
        </MarkerView>
      ))}
    </MapView>
  );
}
