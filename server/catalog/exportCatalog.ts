import { stringify } from 'csv-stringify/sync';
import type { Database } from '../db/open';
import { guardFormula } from './csv/cells';
import type { KindName } from './csv/kindNames';
import { type Cells, KINDS } from './csv/kinds';
import { readSnapshot } from './snapshot';

export interface CatalogExport {
  columns: string[];
  rows: Cells[];
}

/** Every record of a kind, inactive ones too, in the columns that an import reads. */
export async function exportCatalog(db: Database, kindName: KindName): Promise<CatalogExport> {
  const kind = KINDS[kindName];
  const catalog = await readSnapshot(db);
  // An export spells out each weekday instead.
  const columns = [...kind.columns.filter((column) => column !== 'hours'), 'id'];
  const rows = kind.stored(catalog).map((record) => {
    const cells = kind.write(record, catalog);
    return Object.fromEntries(columns.map((column) => [column, cells[column] ?? '']));
  });
  return { columns, rows };
}

/** Korean Excel reads a file as UTF-8 only if it starts with a byte-order mark. */
export function toCsv({ columns, rows }: CatalogExport): string {
  return stringify(rows, {
    columns,
    header: true,
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n\t;]/,
    cast: { string: guardFormula, boolean: (value) => (value ? 'TRUE' : 'FALSE') },
  });
}
