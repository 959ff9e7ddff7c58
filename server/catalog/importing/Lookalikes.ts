import { createHash } from 'node:crypto';
import { plain } from '../csv/cells';
import type { CatalogRecord } from '../csv/kind';

/** About 200 m. Places in the same or a neighbouring square are near. */
const SQUARE_DEGREES = 0.002;
const SQUARES_PER_ROW = 1_000_000;
const NEIGHBOURS = [0, -1, 1].flatMap((north) =>
  [0, -1, 1].map((east) => north * SQUARES_PER_ROW + east),
);

/**
 * A number for the letters and digits alone, less the 번지 that registers write or leave out after
 * a lot number. It takes little memory, and a clash only warns.
 */
function markOf(text: string): number {
  const letters = plain(text).replace(/[^\p{L}\p{N}]|(?<=\d)번지/gu, '');
  return createHash('sha1').update(letters).digest().readUIntBE(0, 6);
}

function nameMarkOf(name: string, { lat = 0, lng = 0 }: CatalogRecord): number {
  const square = Math.round(lat / SQUARE_DEGREES) * SQUARES_PER_ROW;
  return markOf(name) + square + Math.round(lng / SQUARE_DEGREES);
}

/** Finds the record that a new one may be another spelling of. */
export class Lookalikes {
  private readonly byNameAndPlace = new Map<number, string>();
  private readonly storedByAddress = new Map<number, string>();

  addStored(record: CatalogRecord): void {
    const { id, name, address } = record;
    if (name) this.byNameAndPlace.set(nameMarkOf(name, record), id);
    if (address) this.storedByAddress.set(markOf(address), id);
  }

  /** The id of one with the same name nearby, or else of a stored one at the same address. */
  addNew(record: CatalogRecord): string | undefined {
    const { id, name, address } = record;
    if (!name) return undefined;
    const mark = nameMarkOf(name, record);
    const twin = NEIGHBOURS.map((step) => this.byNameAndPlace.get(mark + step)).find(Boolean);
    if (twin) return twin;
    this.byNameAndPlace.set(mark, id);
    return address ? this.storedByAddress.get(markOf(address)) : undefined;
  }
}
