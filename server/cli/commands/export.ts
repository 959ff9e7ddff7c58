import type { KindName } from '../../catalog/csv/kindNames';
import { catalogRows } from '../../catalog/exportCatalog';
import { AT_ONE_INSTANT } from '../../catalog/snapshot';
import { withExistingDatabase } from '../database';
import { count } from '../output';
import { type SaveOptions, saveRows } from '../saveRows';

export async function exportFile(
  kind: KindName,
  file: string | undefined,
  options: SaveOptions,
): Promise<void> {
  const saved = await withExistingDatabase(({ db }) =>
    db.transaction((tx) => saveRows(catalogRows(tx, kind), file, options), AT_ONE_INSTANT),
  );
  if (file) process.stderr.write(`Exported ${kind}: ${count(saved)}, to ${file}\n`);
}
