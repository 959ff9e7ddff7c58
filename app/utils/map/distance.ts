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

function metresTo(position: LatLng, bounds: NonNullable<Region['bounds']>): number {
  return metresBetween(position, {
    lat: clamp(position.lat, bounds.south, bounds.north),
    lng: clamp(position.lng, bounds.west, bounds.east),
  });
}

/**
 * Every region that may hold a center within 10 km, or one nearer than the nearest found.
 * `centersOf` gives nothing for a region that is still to load, and the farther ones wait for it.
 */
export function regionsNear(
  position: LatLng,
  regions: Region[],
  centersOf: (region: Region) => LatLng[] | undefined,
): Region[] {
  const candidates = regions
    .flatMap((region) =>
      region.bounds ? { region, metres: metresTo(position, region.bounds) } : [],
    )
    .sort((one, other) => one.metres - other.metres);
  const near: Region[] = [];
  let nearest = Infinity;
  for (const { region, metres } of candidates) {
    if (metres > NEAR_M && metres >= nearest) break;
    near.push(region);
    const centers = centersOf(region);
    nearest =
      centers?.reduce((least, it) => Math.min(least, metresBetween(position, it)), nearest) ?? 0;
  }
  return near;
}
