import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import type { KindName } from '../../catalog/csv/kindNames';
import { exportCatalog, toCsv } from '../../catalog/exportCatalog';
import { withExistingDatabase } from '../database';
import { count, type OutputOptions, write } from '../output';

export async function exportFile(
  kind: KindName,
  file: string | undefined,
  { json, force }: OutputOptions & { force?: boolean },
): Promise<void> {
  // It may hold edits that have not been imported yet.
  if (file && !force && existsSync(file)) {
    throw new Error(`${file} already exists. Choose another name, or add --force to replace it.`);
  }
  const exported = await withExistingDatabase(({ db }) => exportCatalog(db, kind));
  const text = json ? `${JSON.stringify(exported.rows, null, 2)}\n` : toCsv(exported);
  if (!file) return write(text);
  await writeFile(file, text);
  process.stderr.write(`Exported ${kind}: ${count(exported.rows.length)}, to ${file}\n`);
}
