import type { Position } from '@farhail/protocol';

/** A place on the Web Mercator square, from 0 to 1 eastwards and southwards. */
export interface Point {
  x: number;
  y: number;
}

/** What is in the middle of a map. The world is `WORLD_SIZE` wide at zoom 0, and doubles with each step. */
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
// The square ends here, short of the poles.
const HIGHEST_LATITUDE = 85.0511;
const DEGREE = Math.PI / 180;

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

export function toPoint({ lat, lng }: Position): Point {
  const latitude = clamp(lat, -HIGHEST_LATITUDE, HIGHEST_LATITUDE) * DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

export const toPosition = ({ x, y }: Point): Position => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / DEGREE,
  lng: (x - Math.floor(x) - 0.5) * 360,
});

export function metresBetween(from: Position, to: Position): number {
  const haversine = (degrees: number) => Math.sin((degrees * DEGREE) / 2) ** 2;
  const narrowing = Math.cos(from.lat * DEGREE) * Math.cos(to.lat * DEGREE);
  const arc = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, arc)));
}

const worldSizeAt = (zoom: number) => WORLD_SIZE * 2 ** zoom;

export const metresPerPixel = (view: MapCamera): number =>
  (2 * Math.PI * EARTH_RADIUS_M * Math.cos(toPosition(view).lat * DEGREE)) / worldSizeAt(view.zoom);

export const zoomedBy = (view: MapCamera, steps: number): MapCamera => ({
  ...view,
  zoom: clamp(view.zoom + steps, ZOOM.min, ZOOM.max),
});

export function isInView(position: Position, view: MapCamera, { width, height }: Size): boolean {
  const { x, y } = toPoint(position);
  const scale = worldSizeAt(view.zoom);
  const eastward = x - view.x - Math.round(x - view.x);
  return Math.abs(eastward) * scale <= width / 2 && Math.abs(y - view.y) * scale <= height / 2;
}

/** The closest view that holds every position, the short way round the world. */
export function fitBounds(
  positions: Position[],
  { width, height }: Size,
  closestZoom: number = ZOOM.street,
): MapCamera {
  const points = positions.map(toPoint);
  const [first] = points;
  if (!first) return { x: 0.5, y: 0.5, zoom: ZOOM.min };
  const xs = points.map(({ x }) => x - Math.round(x - first.x));
  const ys = points.map(({ y }) => y);
  const middle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const zoomFor = (values: number[], room: number) =>
    Math.log2(Math.max(1, room) / WORLD_SIZE / (Math.max(...values) - Math.min(...values)));
  const zoom = Math.min(zoomFor(xs, width), zoomFor(ys, height));
  return { x: middle(xs), y: middle(ys), zoom: clamp(zoom, ZOOM.min, closestZoom) };
}
