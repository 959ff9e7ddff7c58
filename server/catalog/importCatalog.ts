import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../db/open';
import { BadCell, uuid } from './csv/cells';
import type { KindName } from './csv/kindNames';
import { type Kind, KINDS } from './csv/kinds';
import { type Layout, layOut, type LayoutOptions } from './csv/layout';
import { type CatalogSnapshot, lockCatalog, readCatalog } from './snapshot';

const ROWS_PER_STATEMENT = 1_000;

export interface ImportOptions extends LayoutOptions {
  dryRun?: boolean;
  skipInvalid?: boolean;
  onProgress?(written: number, total: number): void;
}

export interface BadRow {
  line: number;
  column: string;
  cause: string;
}

export interface ImportReport {
  /** Unless `published`, the counts say what would have happened. */
  outcome: 'published' | 'dry_run' | 'refused';
  created: number;
  updated: number;
  unchanged: number;
  /** Rows that `only` left out. */
  filteredOut: number;
  badRows: BadRow[];
  ignoredColumns: string[];
}

type Change = Record<string, unknown> & { id: string };
type Comparison = Omit<ImportReport, 'outcome' | 'ignoredColumns'> & { changes: Change[] };

function compare(layout: Layout, kind: Kind, catalog: CatalogSnapshot): Comparison {
  const stored: Change[] = kind.stored(catalog);
  const byId = new Map(stored.map((record) => [record.id, record]));
  const byIdentity = new Map(stored.map((record) => [kind.identity(record), record]));
  const lineOfId = new Map<string, number>();
  const lineOfIdentity = new Map<string, number>();
  const result: Comparison = {
    created: 0,
    updated: 0,
    unchanged: 0,
    filteredOut: 0,
    badRows: [],
    changes: [],
  };

  function take(fields: object, givenId: string | undefined, line: number): void {
    const identity = kind.identity(fields);
    const namesake = byIdentity.get(identity);
    const id = givenId ?? namesake?.id ?? randomUUID();
    const earlier = lineOfIdentity.get(identity);
    if (earlier) throw new BadCell(`repeats line ${earlier}`, kind.identityColumns);
    if (lineOfId.has(id)) throw new BadCell(`is the record of line ${lineOfId.get(id)}`, 'id');
    if (namesake && namesake.id !== id) {
      throw new BadCell(
        `already belongs to the record with id ${namesake.id}`,
        kind.identityColumns,
      );
    }
    lineOfIdentity.set(identity, line);
    lineOfId.set(id, line);

    const before = byId.get(id);
    const given = Object.entries(fields).filter(([, value]) => value !== undefined);
    if (before && given.every(([field, value]) => isDeepStrictEqual(before[field], value))) {
      result.unchanged++;
      return;
    }
    result[before ? 'updated' : 'created']++;
    result.changes.push({ ...before, ...Object.fromEntries(given), id });
  }

  layout.forEachRow((tableRow) => {
    if (!layout.keeps(tableRow)) return void result.filteredOut++;
    try {
      const row = layout.open(tableRow);
      const id = row.optional('id', (cell) => (cell === '' ? undefined : uuid(cell)));
      take(kind.read(row, catalog), id, tableRow.line);
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      result.badRows.push({
        line: tableRow.line,
        column: error.column ?? '',
        cause: error.message,
      });
    }
  });
  return result;
}

async function upsert(
  tx: Database,
  table: PgTable & { id: PgColumn },
  changes: Change[],
): Promise<void> {
  const set = Object.fromEntries(
    Object.keys(getTableColumns(table)).map((field) => [
      field,
      sql.raw(`excluded.${toSnakeCase(field)}`),
    ]),
  );
  await tx.insert(table).values(changes).onConflictDoUpdate({ target: table.id, set });
}

export async function importCatalog(
  db: Database,
  kindName: KindName,
  text: string,
  options: ImportOptions = {},
): Promise<ImportReport> {
  const kind = KINDS[kindName];
  const layout = layOut(text, kind, options);
  return db.transaction(async (tx) => {
    await lockCatalog(tx);
    const { changes, ...counts } = compare(layout, kind, await readCatalog(tx));
    const report = { ...counts, ignoredColumns: layout.ignoredColumns };
    const nothingGood = changes.length + counts.unchanged === 0;
    if (counts.badRows.length > 0 && (!options.skipInvalid || nothingGood)) {
      return { outcome: 'refused', ...report };
    }
    if (nothingGood && counts.filteredOut > 0) throw new Error('No row matches --only.');
    if (options.dryRun) return { outcome: 'dry_run', ...report };
    for (let done = 0; done < changes.length; done += ROWS_PER_STATEMENT) {
      await upsert(tx, kind.table, changes.slice(done, done + ROWS_PER_STATEMENT));
      options.onProgress?.(Math.min(done + ROWS_PER_STATEMENT, changes.length), changes.length);
    }
    return { outcome: 'published', ...report };
  });
}
