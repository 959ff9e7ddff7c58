import type { Center } from '@gym-finder/core/contract/catalog';
import { cornerOf, type MapSize, type Point, project, type Viewpoint } from './mapView';

/**
 * One center, or several that are too close together to tap apart. It stands on its first center,
 * since at their middles neighbouring clusters would overlap.
 */
export interface Pin {
  centers: [Center, ...Center[]];
  /** In the projected world of zoom 0. */
  at: Point;
}

const CLUSTER_RADIUS = 48;
/** A cell of the grid and those around it. */
const NEARBY = [0, -1, 1].flatMap((x) => [0, -1, 1].map((y) => ({ x, y })));

/** A small integer, which a Map finds fastest. Cells that share one are far apart. */
const cellKey = (column: number, row: number): number =>
  (column % 32_768) * 32_768 + (row % 32_768);

/** Each center joins a pin within reach, or starts one. A grid keeps that to one quick pass. */
export function clusterAt(centers: Center[], zoom: number): Pin[] {
  const reach = CLUSTER_RADIUS / 2 ** zoom;
  const cells = new Map<number, Pin[]>();
  const pins: Pin[] = [];

  function pinNear({ x, y }: Point, column: number, row: number): Pin | undefined {
    for (const step of NEARBY) {
      const near = cells
        .get(cellKey(column + step.x, row + step.y))
        ?.find(({ at }) => (at.x - x) ** 2 + (at.y - y) ** 2 < reach ** 2);
      if (near) return near;
    }
    return undefined;
  }

  for (const center of centers) {
    const at = project(center, 0);
    const column = Math.floor(at.x / reach);
    const row = Math.floor(at.y / reach);
    const near = pinNear(at, column, row);
    if (near) {
      near.centers.push(center);
    } else {
      const pin: Pin = { centers: [center], at };
      const key = cellKey(column, row);
      pins.push(pin);
      cells.set(key, [pin, ...(cells.get(key) ?? [])]);
    }
  }
  return pins;
}

/** A pin's place on the screen, from the map's top left corner. */
export type Spot = Point & { pin: Pin };

/** The pins within `margin` of the map's top `room` points, which the sheet leaves in view. */
export function spotsInView(
  pins: Pin[],
  { viewpoint, size, room }: { viewpoint: Viewpoint; size: MapSize; room: number },
  margin: number,
): Spot[] {
  const corner = cornerOf(viewpoint, size);
  const scale = 2 ** viewpoint.zoom;
  const spots: Spot[] = [];
  for (const pin of pins) {
    const x = pin.at.x * scale - corner.x;
    const y = pin.at.y * scale - corner.y;
    if (x > -margin && x < size.width + margin && y > -margin && y < room + margin) {
      spots.push({ pin, x, y });
    }
  }
  return spots;
}

export function onlyCenter({ centers }: Pin): Center | undefined {
  return centers.length === 1 ? centers[0] : undefined;
}
