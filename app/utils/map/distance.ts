import type { Region } from '@gym-finder/core/contract/catalog';

export interface LatLng {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_000;
const NEAR_M = 10_000;

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The haversine distance. */
export function metresBetween(one: LatLng, other: LatLng): number {
  const haversine =
    Math.sin(radians(other.lat - one.lat) / 2) ** 2 +
    Math.cos(radians(one.lat)) *
      Math.cos(radians(other.lat)) *
      Math.sin(radians(other.lng - one.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** 850 m, 3.2 km, 325 km */
export function distanceText(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  if (rounded < 1000) return `${rounded} m`;
  return `${(metres / 1000).toFixed(metres < 99_950 ? 1 : 0)} km`;
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

function metresTo(position: LatLng, { bounds, centroidLat, centroidLng }: Region): number {
  if (!bounds) return metresBetween(position, { lat: centroidLat, lng: centroidLng });
  return metresBetween(position, {
    lat: clamp(position.lat, bounds.south, bounds.north),
    lng: clamp(position.lng, bounds.west, bounds.east),
  });
}

/** The nearest region, and every other whose centers may lie within 10 km. */
export function regionsNear(position: LatLng, regions: Region[]): Region[] {
  return regions
    .map((region) => ({ region, metres: metresTo(position, region) }))
    .sort((one, other) => one.metres - other.metres)
    .filter(({ region, metres }, rank) => rank === 0 || (region.bounds && metres <= NEAR_M))
    .map(({ region }) => region);
}
