import type { Center } from '@gym-finder/core/contract/catalog';
import Supercluster from 'supercluster';
import type { LatLng } from './distance';
import { cornerOf, type MapSize, TILE_SIZE, unproject, type Viewpoint } from './mapView';

/** One center, or several that are too close together to tap apart. */
export interface Pin extends LatLng {
  key: string;
  count: number;
  /** Only when the pin is a single center's. */
  center?: Center;
  members(): Center[];
}

export type PinFinder = (viewpoint: Viewpoint, size: MapSize, margin: number) => Pin[];

const CLUSTER_RADIUS = 48;

/** Clusters for one zoom only, since all fourteen would be built again at every filter change. */
export function clusterAt(centers: Center[], zoom: number): PinFinder {
  const level = Math.floor(zoom);
  const index = new Supercluster<{ center: Center }, LatLng>({
    minZoom: level,
    maxZoom: level,
    extent: TILE_SIZE * 2 ** (zoom - level),
    radius: CLUSTER_RADIUS,
    // A cluster stands on its first center. At their middles, neighbouring clusters would overlap.
    map: ({ center: { lat, lng } }) => ({ lat, lng }),
    reduce: () => {},
  }).load(
    centers.map((center) => ({
      type: 'Feature',
      properties: { center },
      geometry: { type: 'Point', coordinates: [center.lng, center.lat] },
    })),
  );
  return (viewpoint, size, margin) => {
    const { x, y } = cornerOf(viewpoint, size);
    const first = unproject({ x: x - margin, y: y - margin }, viewpoint.zoom);
    const last = unproject(
      { x: x + size.width + margin, y: y + size.height + margin },
      viewpoint.zoom,
    );
    return index
      .getClusters([first.lng, last.lat, last.lng, first.lat], level)
      .map(({ properties }): Pin => {
        if ('center' in properties) {
          const { center } = properties;
          const { id: key, lat, lng } = center;
          return { key, lat, lng, count: 1, center, members: () => [center] };
        }
        const { cluster_id: id, point_count: count, lat, lng } = properties;
        const members = (): Center[] =>
          index.getLeaves(id, Infinity).map((leaf) => leaf.properties.center);
        return { key: `${lat},${lng},${count}`, lat, lng, count, members };
      });
  };
}
