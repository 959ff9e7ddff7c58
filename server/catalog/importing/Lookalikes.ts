import { plain } from '../csv/cells';
import type { CatalogRecord } from '../csv/kind';
import { CompactMap } from './CompactMap';

/** About 200 m. Places in the same or a neighbouring square are near. */
const SQUARE_DEGREES = 0.002;
const STEPS = [0, -1, 1];

/** The letters and digits, less the 번지 that registers write or leave out after a lot number. */
function lettersOf(text: string): string {
  return plain(text).replace(/[^\p{L}\p{N}]|(?<=\d)번지/gu, '');
}

/** The name in its own square, and then in those around it. */
function marksOf({ name, lat = 0, lng = 0 }: CatalogRecord, steps = STEPS): string[] {
  if (!name) return [];
  const letters = lettersOf(name);
  const [row, column] = [Math.round(lat / SQUARE_DEGREES), Math.round(lng / SQUARE_DEGREES)];
  return steps.flatMap((north) =>
    steps.map((east) => `${letters} ${row + north} ${column + east}`),
  );
}

export type Twin = { id: string } | { line: number };

/** Finds the record that a new one may be another spelling of. */
export class Lookalikes {
  private readonly storedIds: string[] = [];
  /** A stored record's place among `storedIds`, from 1, or else minus a new record's line. */
  private readonly twins = new CompactMap();

  addStored(record: CatalogRecord): void {
    const place = this.storedIds.push(record.id);
    for (const mark of marksOf(record, [0])) this.twins.set(mark, place);
    if (record.address) this.twins.set(lettersOf(record.address), place);
  }

  /** Gives one with the same name nearby, or else a stored one at the same address. */
  addNew(record: CatalogRecord, line: number): Twin | undefined {
    const marks = marksOf(record);
    const clues = record.address ? [...marks, lettersOf(record.address)] : marks;
    const twin = clues.map((clue) => this.twins.get(clue)).find(Boolean);
    if (twin) return twin < 0 ? { line: -twin } : { id: this.storedIds[twin - 1] ?? '' };
    if (marks[0]) this.twins.set(marks[0], -line);
    return undefined;
  }
}
