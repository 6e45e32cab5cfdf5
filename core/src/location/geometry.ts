import type { Position } from '@farhail/protocol';

/** A point on the Web Mercator square, from 0 to 1 eastwards and southwards. */
export interface Point {
  x: number;
  y: number;
}

/** A map's centre and zoom. The world is `WORLD_SIZE` pixels wide at zoom 0, and doubles per level. */
export interface MapCamera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const WORLD_SIZE = 512;
export const ZOOM = { min: 0, street: 15, max: 18 } as const;

const EARTH_RADIUS_M = 6_371_000;
// The limit of the Web Mercator projection.
const MAX_LATITUDE = 85.0511;
const DEGREE = Math.PI / 180;

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

export function toPoint({ lat, lng }: Position): Point {
  const latitude = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

export const toPosition = ({ x, y }: Point): Position => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / DEGREE,
  lng: (x - Math.floor(x) - 0.5) * 360,
});

export function computeDistanceMetres(from: Position, to: Position): number {
  const haversine = (degrees: number) => Math.sin((degrees * DEGREE) / 2) ** 2;
  const longitudeScale = Math.cos(from.lat * DEGREE) * Math.cos(to.lat * DEGREE);
  const arc = haversine(to.lat - from.lat) + longitudeScale * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, arc)));
}

const getWorldSize = (zoom: number) => WORLD_SIZE * 2 ** zoom;

export const computeMetresPerPixel = (camera: MapCamera): number =>
  (2 * Math.PI * EARTH_RADIUS_M * Math.cos(toPosition(camera).lat * DEGREE)) /
  getWorldSize(camera.zoom);

export const zoomCamera = (camera: MapCamera, steps: number): MapCamera => ({
  ...camera,
  zoom: clamp(camera.zoom + steps, ZOOM.min, ZOOM.max),
});

export function isInView(position: Position, camera: MapCamera, { width, height }: Size): boolean {
  const { x, y } = toPoint(position);
  const scale = getWorldSize(camera.zoom);
  const deltaX = x - camera.x - Math.round(x - camera.x);
  return Math.abs(deltaX) * scale <= width / 2 && Math.abs(y - camera.y) * scale <= height / 2;
}

/** Returns the closest camera that shows all `positions`, also across the antimeridian. */
export function fitBounds(
  positions: Position[],
  { width, height }: Size,
  maxZoom: number = ZOOM.street,
): MapCamera {
  const points = positions.map(toPoint);
  const [first] = points;
  if (!first) return { x: 0.5, y: 0.5, zoom: ZOOM.min };
  const xs = points.map(({ x }) => x - Math.round(x - first.x));
  const ys = points.map(({ y }) => y);
  const getMidpoint = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const computeFittingZoom = (values: number[], sizePx: number) =>
    Math.log2(Math.max(1, sizePx) / WORLD_SIZE / (Math.max(...values) - Math.min(...values)));
  const zoom = Math.min(computeFittingZoom(xs, width), computeFittingZoom(ys, height));
  return { x: getMidpoint(xs), y: getMidpoint(ys), zoom: clamp(zoom, ZOOM.min, maxZoom) };
}
