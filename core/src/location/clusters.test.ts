import { array, assert, double, integer, property, record } from 'fast-check';
import { expect, test } from 'vitest';
import { placeAt } from '../../../test/support/memory/locator';
import { computeClusters } from './clusters';
import { isInView, fitBounds, ZOOM } from './geometry';

const RADIUS = 72;
const within = (limit) => double({ min: -limit, max: limit, noNaN: true });

test('at any zoom, everyone on Earth is in exactly one cluster', () => {
  const crowd = array(record({ lat: within(90), lng: within(180) }), { maxLength: 40 });
  assert(
    property(crowd, integer({ min: ZOOM.min, max: ZOOM.max }), (places, zoom) => {
      const members = computeClusters(places, zoom, RADIUS).flatMap((cluster) => cluster.members);
      expect(members).toHaveLength(places.length);
      expect(new Set(members).size).toBe(places.length);
    }),
    { seed: 1 },
  );
});

test('a cluster knows the zoom that opens it, and that people at one spot never come apart', () => {
  const places = [0, 0, 300].map(placeAt);
  const [{ splitsAt }] = computeClusters(places, 5, RADIUS);
  expect(computeClusters(places, splitsAt - 1, RADIUS)).toHaveLength(1);
  expect(computeClusters(places, splitsAt, RADIUS)).toMatchObject([
    { members: places.slice(0, 2), splitsAt: null },
    { members: places.slice(2), splitsAt: null },
  ]);
});

test('two boats on either side of the date line are framed closely', () => {
  const boats = [179.99, -179.99].map((lng) => ({ lat: -17, lng }));
  const view = fitBounds(boats, { width: 200, height: 200 });
  expect(view.zoom).toBeGreaterThan(12);
  expect(boats.filter((boat) => isInView(boat, view, { width: 201, height: 201 }))).toEqual(boats);
});
