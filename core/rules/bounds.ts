import type { Region } from '../contract/catalog';

/** The box around these places. With none, its edges are crossed. */
export function boundsOf(
  places: readonly { lat: number; lng: number }[],
): NonNullable<Region['bounds']> {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lng } of places) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}
