import type { Position } from '@farhail/protocol';
import Supercluster from 'supercluster';
import { WORLD_SIZE, ZOOM } from './geometry';

/** One item, or several that would overlap on the screen. */
export interface Cluster<Item> extends Position {
  /** In input order, so the first is a stable key for the cluster. */
  members: [Item, ...Item[]];
  /** The zoom at which the cluster splits. Null for one item, or several at one position. */
  expansionZoom: number | null;
}

/** Groups the `items` that are within `radius` pixels of each other at an integer `zoom`. */
export function computeClusters<Item extends Position>(
  items: Item[],
  zoom: number,
  radius: number,
): Cluster<Item>[] {
  const clusterIndex = new Supercluster<{ itemIndex: number }, object>({
    radius,
    extent: WORLD_SIZE,
    minZoom: zoom,
    maxZoom: ZOOM.max,
  }).load(
    items.map(({ lat, lng }, itemIndex) => ({
      type: 'Feature',
      properties: { itemIndex },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );

  return clusterIndex.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const isLeaf = 'itemIndex' in properties;
    const leaves = isLeaf
      ? [{ properties }]
      : clusterIndex.getLeaves(properties.cluster_id, Infinity);
    const expansionZoom = isLeaf
      ? Infinity
      : clusterIndex.getClusterExpansionZoom(properties.cluster_id);
    const itemIndexes = leaves.map((leaf) => leaf.properties.itemIndex).sort((a, b) => a - b);
    return {
      lat,
      lng,
      members: itemIndexes.map((itemIndex) => items[itemIndex]) as Cluster<Item>['members'],
      expansionZoom: expansionZoom > ZOOM.max ? null : expansionZoom,
    };
  });
}
