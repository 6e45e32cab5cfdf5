import { array, assert, double, integer, property, record } from 'fast-check';
import { expect, test } from 'vitest';
import { createPosition } from '../../../test/support/memory/locator';
import { computeClusters } from './clusters';
import { isInView, fitBounds, ZOOM } from './geometry';

const RADIUS = 72;
const createCoordinateArbitrary = (limit) => double({ min: -limit, max: limit, noNaN: true });

test('at any zoom, every position is in exactly one cluster', () => {
  const positionLists = array(
    record({ lat: createCoordinateArbitrary(90), lng: createCoordinateArbitrary(180) }),
    { maxLength: 40 },
  );
  assert(
    property(positionLists, integer({ min: ZOOM.min, max: ZOOM.max }), (positions, zoom) => {
      const members = computeClusters(positions, zoom, RADIUS).flatMap(
        (cluster) => cluster.members,
      );
      expect(members).toHaveLength(positions.length);
      expect(new Set(members).size).toBe(positions.length);
    }),
    { seed: 1 },
  );
});

test('a cluster has the zoom at which it splits, or null if its positions are identical', () => {
  const positions = [0, 0, 300].map(createPosition);
  const [{ expansionZoom }] = computeClusters(positions, 5, RADIUS);
  expect(computeClusters(positions, expansionZoom - 1, RADIUS)).toHaveLength(1);
  expect(computeClusters(positions, expansionZoom, RADIUS)).toMatchObject([
    { members: positions.slice(0, 2), expansionZoom: null },
    { members: positions.slice(2), expansionZoom: null },
  ]);
});

test('fitBounds takes the shorter span across the antimeridian', () => {
  const positions = [179.99, -179.99].map((lng) => ({ lat: -17, lng }));
  const view = fitBounds(positions, { width: 200, height: 200 });
  expect(view.zoom).toBeGreaterThan(12);
  expect(
    positions.filter((position) => isInView(position, view, { width: 201, height: 201 })),
  ).toEqual(positions);
});
