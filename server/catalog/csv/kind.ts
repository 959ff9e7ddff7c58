import type { SQL } from 'drizzle-orm';
import type { addOns, centers, plans, regions } from '../../db/schema/catalog';
import type { CellReader } from './cells';
import type { Projection } from './coordinates';

export interface FileRow {
  /** Undefined if the file has no such column, which leaves the stored value alone. */
  read<Value>(column: string, reader: CellReader<Value>): Value | undefined;
}

export type CatalogTable = typeof regions | typeof centers | typeof plans | typeof addOns;
export type Cells = Record<string, string | number | boolean>;
export type StoredRegion = typeof regions.$inferSelect;

/** A record of any kind, with the fields that an import looks for where they exist. */
export interface CatalogRecord {
  id: string;
  regionId?: string;
  name?: string;
  address?: string;
  lat?: number;
  lng?: number;
  active?: boolean;
  registerKey?: string | null;
}

/** What the cells of a file refer to. */
export interface References {
  regions: ReadonlyMap<string, StoredRegion>;
  /** Read only for add-ons. */
  centerIds: ReadonlySet<string>;
  projection?: Projection;
}

/** How one kind of record reads from a file and writes to one. */
export interface Kind<Stored = CatalogRecord> {
  table: CatalogTable;
  /** The order of an export's rows. */
  order: SQL;
  /** In the order of an export. */
  columns: readonly string[];
  /** Those that a new record needs. */
  missing(has: (column: string) => boolean): string[];
  identityColumns: string;
  identity(record: Stored): string;
  /** What a report calls it. */
  label(record: Stored, references: References): string;
  /** What a new record has where its file is silent. */
  defaults?(): Partial<Stored>;
  /** `before` is the record that the row's id names, which may supply the columns left out. */
  read(row: FileRow, references: References, before?: Stored): Partial<Stored>;
  write(record: Stored, references: References): Cells;
}
