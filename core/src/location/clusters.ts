import type { Position } from '@farhail/protocol';
import Supercluster from 'supercluster';
import { WORLD_SIZE, ZOOM } from './geometry';

/** One place, or several that would overlap on the screen. */
export interface Cluster<Place> extends Position {
  /** In the order they were given, so the first names the cluster for as long as it holds together. */
  members: [Place, ...Place[]];
  /** The zoom at which it comes apart. Null for one place, and for several at one spot. */
  splitsAt: number | null;
}

/** Groups the places that lie within `radius` pixels of each other at a whole zoom. */
export function computeClusters<Place extends Position>(
  places: Place[],
  zoom: number,
  radius: number,
): Cluster<Place>[] {
  const index = new Supercluster<{ at: number }, object>({
    radius,
    extent: WORLD_SIZE,
    minZoom: zoom,
    maxZoom: ZOOM.max,
  }).load(
    places.map(({ lat, lng }, at) => ({
      type: 'Feature',
      properties: { at },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );

  return index.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const isOne = 'at' in properties;
    const leaves = isOne ? [{ properties }] : index.getLeaves(properties.cluster_id, Infinity);
    const splitsAt = isOne ? Infinity : index.getClusterExpansionZoom(properties.cluster_id);
    const order = leaves.map((leaf) => leaf.properties.at).sort((a, b) => a - b);
    return {
      lat,
      lng,
      members: order.map((at) => places[at]) as Cluster<Place>['members'],
      splitsAt: splitsAt > ZOOM.max ? null : splitsAt,
    };
  });
}
