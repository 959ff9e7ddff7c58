import type { Database } from '../db/open';
import type { Cells } from './csv/kind';
import type { KindName } from './csv/kindNames';
import { KINDS } from './csv/kinds';
import type { Rows } from './csv/writeRows';
import { readReferences, storedBatches } from './storedRecords';

/** Every record of a kind, inactive ones too, in the columns that an import reads. */
export function catalogRows(tx: Database, kindName: KindName): Rows {
  const kind = KINDS[kindName];
  // An export spells out each weekday instead.
  const columns = kind.columns.filter((column) => column !== 'hours');
  async function* batches(): AsyncGenerator<Cells[]> {
    const references = await readReferences(tx, kind);
    for await (const records of storedBatches(tx, kind)) {
      yield records.map((record) => {
        const cells = kind.write(record, references);
        return Object.fromEntries(columns.map((column) => [column, cells[column] ?? '']));
      });
    }
  }
  return { columns, batches: batches() };
}
