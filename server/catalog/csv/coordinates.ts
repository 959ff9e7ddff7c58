import { BadCell, type CellReader, plain, quoted, refuse } from './cells';

export interface Point {
  lat: number;
  lng: number;
}

export type Projection = (x: number, y: number) => Point;

// EPSG's shift from the datum Korean 1985 to WGS 84, restated about the Earth's centre as proj4
// needs it. Without it a point is some 360 m off.
const KOREAN_1985 = '+ellps=bessel +towgs84=-114.61,475.962,675.018,1.162,-2.347,-1.592,6.342';
const KOREA_2000 = '+ellps=GRS80';
const UNIFIED = '+lon_0=127.5 +k=0.9996 +x_0=1000000 +y_0=2000000';
const belt = (meridian: number, northing: number): string =>
  `+lon_0=${meridian} +k=1 +x_0=200000 +y_0=${northing}`;

/** Korea's transverse Mercator systems, by EPSG code. */
const SYSTEMS: Record<string, string> = {
  2097: `${KOREAN_1985} ${belt(127, 500_000)}`,
  5174: `${KOREAN_1985} ${belt(127.002890277778, 500_000)}`,
  5176: `${KOREAN_1985} ${belt(129.002890277778, 500_000)}`,
  5178: `${KOREAN_1985} ${UNIFIED}`,
  5179: `${KOREA_2000} ${UNIFIED}`,
  5181: `${KOREA_2000} ${belt(127, 500_000)}`,
  5186: `${KOREA_2000} ${belt(127, 600_000)}`,
  5187: `${KOREA_2000} ${belt(129, 600_000)}`,
};
const WGS84 = '4326';

/** To about 10 cm. */
const rounded = (degrees: number): number => Number(degrees.toFixed(6));

/** Undefined for WGS84, which needs none. */
export async function projectionOf(crs = WGS84): Promise<Projection | undefined> {
  const [, code = ''] = /^(?:epsg ?:? ?)?(\d+)$/i.exec(crs.trim()) ?? [];
  if (code === WGS84) return undefined;
  if (!SYSTEMS[code]) {
    const known = [...Object.keys(SYSTEMS), WGS84].map((other) => `EPSG:${other}`);
    throw new Error(`--crs names ${quoted(crs)}. The systems are: ${known.join(', ')}.`);
  }
  const { default: proj4 } = await import('proj4');
  const converter = proj4(`+proj=tmerc +lat_0=38 +units=m ${SYSTEMS[code]}`, 'WGS84');
  return (x, y) => {
    const [lng = NaN, lat = NaN] = converter.forward([x, y]);
    return { lat: rounded(lat), lng: rounded(lng) };
  };
}

export const degrees: CellReader<number> = (cell) =>
  /^[+-]?\d+([.,]\d+)?°?$/.test(plain(cell))
    ? Number.parseFloat(plain(cell).replace(',', '.'))
    : refuse(cell, 'a WGS84 coordinate in decimal degrees, such as 37.5665');

export const metres: CellReader<number> = (cell) => {
  const grouped = /^[+-]?\d{1,3}(,\d{3})+(\.\d+)?$/.test(cell);
  const number = plain(cell).replaceAll(',', grouped ? '' : '.');
  return /^[+-]?\d+(\.\d+)?$/.test(number)
    ? Number(number)
    : refuse(cell, 'a coordinate in metres, such as 198599.35');
};

function inKorea({ lat, lng }: Point): boolean {
  return lat >= 32 && lat <= 39 && lng >= 124 && lng <= 132;
}

const LARGEST_DEGREES = 180;
/** In degrees: about 40 km and 100 km. */
const [NEAR, FAR] = [0.4, 1];

/** The point in degrees, or the cause for which the two cells give none. */
function locate(typed: Point, projection?: Projection, region?: Point): Point | string {
  const inDegrees = Math.max(Math.abs(typed.lat), Math.abs(typed.lng)) <= LARGEST_DEGREES;
  if (!projection) {
    if (inKorea(typed)) return typed;
    if (inKorea({ lat: typed.lng, lng: typed.lat })) {
      return 'are swapped: latitude is near 37 and longitude near 127';
    }
    return inDegrees
      ? 'lie outside Korea'
      : 'look projected (metres). Name their system, as in --crs EPSG:5174';
  }
  // Degrees taken for metres, and X taken for Y, both land in Korea's seas.
  if (inDegrees) return 'are too small to be metres. For degrees, leave out --crs';
  const point = projection(typed.lng, typed.lat);
  const fromRegion = ({ lat, lng }: Point): number =>
    region ? Math.hypot(lat - region.lat, lng - region.lng) : 0;
  if (fromRegion(point) > FAR && fromRegion(projection(typed.lat, typed.lng)) < NEAR) {
    return 'are swapped: lng takes X, the easting, and lat takes Y';
  }
  return inKorea(point) ? point : 'lie outside Korea in the system that --crs names';
}

export function pointOf(
  typed: Point,
  columns: string,
  projection?: Projection,
  region?: Point,
): Point {
  const point = locate(typed, projection, region);
  if (typeof point !== 'string') return point;
  throw new BadCell(`%s ${point}`, `${typed.lat} and ${typed.lng}`, columns);
}
