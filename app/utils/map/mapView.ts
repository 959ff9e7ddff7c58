import { boundsOf } from '@gym-finder/core/rules/bounds';
import { clamp, EARTH_RADIUS_M, type LatLng, radians } from './distance';

/** What a map looks at. At zoom z the Web Mercator world is 256 × 2^z points wide. */
export interface Viewpoint extends LatLng {
  zoom: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface MapSize {
  width: number;
  height: number;
  /** How much of the foot the sheet usually hides. A viewpoint is the middle of the rest. */
  covered: number;
}

export const TILE_SIZE = 256;
const MIN_ZOOM = 5;
export const MAX_ZOOM = 18;
/** Room for a pin, its name and the map's buttons. */
const FRAME = { x: 72, y: 52 };

const worldSize = (zoom: number): number => TILE_SIZE * 2 ** zoom;

export function project({ lat, lng }: LatLng, zoom: number): Point {
  return {
    x: (lng / 360 + 0.5) * worldSize(zoom),
    y: (0.5 - Math.asinh(Math.tan(radians(lat))) / (2 * Math.PI)) * worldSize(zoom),
  };
}

export function unproject({ x, y }: Point, zoom: number): LatLng {
  const fromEquator = (0.5 - clamp(y / worldSize(zoom), 0, 1)) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(fromEquator)) / radians(1),
    lng: (clamp(x / worldSize(zoom), 0, 1) - 0.5) * 360,
  };
}

/** The map's top left corner in the projected world. */
export function cornerOf(viewpoint: Viewpoint, { width, height, covered }: MapSize): Point {
  const { x, y } = project(viewpoint, viewpoint.zoom);
  return { x: x - width / 2, y: y - (height - covered) / 2 };
}

export function dragged(viewpoint: Viewpoint, by: Point): Viewpoint {
  const { zoom } = viewpoint;
  const { x, y } = project(viewpoint, zoom);
  return { ...unproject({ x: x - by.x, y: y - by.y }, zoom), zoom };
}

export function zoomed(viewpoint: Viewpoint, steps: number): Viewpoint {
  return { ...viewpoint, zoom: clamp(viewpoint.zoom + steps, MIN_ZOOM, MAX_ZOOM) };
}

export function metresPerPoint({ lat, zoom }: Viewpoint): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(radians(lat))) / worldSize(zoom);
}

/** The closest view, up to `maxZoom`, that has all the places above the sheet. */
export function framing(places: LatLng[], size: MapSize, maxZoom: number): Viewpoint {
  const box = boundsOf(places);
  const first = project({ lat: box.north, lng: box.west }, 0);
  const last = project({ lat: box.south, lng: box.east }, 0);
  const tall = size.height - size.covered;
  const scale = Math.min(
    Math.max(1, size.width - 2 * FRAME.x) / (last.x - first.x),
    Math.max(tall / 2, tall - 2 * FRAME.y) / (last.y - first.y),
  );
  return {
    ...unproject({ x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 }, 0),
    zoom: clamp(Math.log2(scale), MIN_ZOOM, maxZoom),
  };
}
