import type { KindName } from '../../catalog/csv/kindNames';
import { openTextFile } from '../../catalog/csv/textFile';
import { jsonText } from '../../catalog/csv/writeRows';
import { importCatalog, type ImportOptions } from '../../catalog/importCatalog';
import type { ImportReport } from '../../catalog/importing/report';
import { withDatabase } from '../database';
import { describeImport } from '../describeImport';
import { count, type OutputOptions, print, progress, write } from '../output';

const ROWS_PER_WRITE = 1_000;

/** In pieces, since every row of a file may be bad. */
async function printJson({ badRows, ...rest }: ImportReport): Promise<void> {
  const batches = Array.from({ length: Math.ceil(badRows.length / ROWS_PER_WRITE) }, (_, at) =>
    badRows.slice(at * ROWS_PER_WRITE, (at + 1) * ROWS_PER_WRITE),
  );
  await write(JSON.stringify(rest, null, 2).replace(/\n}$/, ',\n  "badRows": '));
  for await (const piece of jsonText({ batches })) await write(piece);
  await write('}\n');
}

export async function importFile(
  kind: KindName,
  path: string,
  options: ImportOptions & OutputOptions & { encoding: string },
): Promise<void> {
  const file = await openTextFile(path, options.encoding);
  const show = progress();
  const onProgress = (rows: number): void => show(`Read ${count(rows)} rows`);
  const report = await withDatabase(
    ({ db }) => importCatalog(db, kind, file, { ...options, onProgress }),
    { startsEmpty: true },
  );
  if (report.outcome === 'refused') process.exitCode = 1;
  await (options.json ? printJson(report) : print({}, report, () => describeImport(kind, report)));
}
