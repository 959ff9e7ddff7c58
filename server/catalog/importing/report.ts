import { type BadCell, fillIn } from '../csv/cells';
import type { Cells } from '../csv/kind';

/** Of each column's changes, of the duplicates and of the closures. The counts are whole. */
export const MAX_LISTED = 1_000;
const MAX_SHOWN_LENGTH = 200;

/** Holds its cause in two parts, since 200,000 rows may share a long one. */
export class BadRow {
  constructor(
    readonly line: number,
    readonly column: string,
    readonly pattern: string,
    readonly value: string,
  ) {}

  get cause(): string {
    return fillIn(this.pattern, this.value);
  }

  toJSON(): object {
    return { line: this.line, column: this.column, cause: this.cause };
  }
}

export function badRowMaker(): (line: number, error: BadCell) => BadRow {
  const texts = new Map<string, string>();
  const shared = (text: string): string => texts.get(text) ?? (texts.set(text, text), text);
  return (line, { column = '', pattern, value }) =>
    new BadRow(line, shared(column), shared(pattern), value);
}

export interface Listing<Item> {
  count: number;
  items: Item[];
}

export function emptyListing<Item>(): Listing<Item> {
  return { count: 0, items: [] };
}

export function addTo<Item>(listing: Listing<Item>, item: () => Item): void {
  if (listing.count++ < MAX_LISTED) listing.items.push(item());
}

export const isPrice = (column: string): boolean => column.endsWith('Krw');

type Value = Cells[string];

export function shortened(value: Value): Value {
  if (typeof value !== 'string' || value.length <= MAX_SHOWN_LENGTH) return value;
  // Copied, since a slice would keep the whole of a long list in memory.
  return [...value.slice(0, MAX_SHOWN_LENGTH), '…'].join('');
}

export interface Change {
  id: string;
  record: string;
  /** Null for a new record's price. */
  before: Value | null;
  after: Value;
}

export interface Duplicate {
  line: number;
  record: string;
  /** A stored record, or an earlier line. */
  resembles: string;
}

export interface Closure {
  id: string;
  record: string;
  cause: 'not in the file' | 'deactivated' | 'stops admitting some plans';
  /** The live ones that have it as their home center, and that it would no longer admit. */
  memberships: number;
}

export interface ImportReport {
  /** Unless `published`, the rest says what would have happened. */
  outcome: 'published' | 'dry_run' | 'refused';
  created: number;
  updated: number;
  unchanged: number;
  /** Rows that `only` left out. */
  filteredOut: number;
  /** Centers that `retireMissing` deactivated. */
  retired: number;
  /** Centers that the file lists with no `active` value, and that are inactive. */
  leftInactive: number;
  badRows: BadRow[];
  ignoredColumns: string[];
  /** By column. */
  changes: Record<string, Listing<Change>>;
  duplicates: Listing<Duplicate>;
  closures: Listing<Closure> & { memberships: number };
}
