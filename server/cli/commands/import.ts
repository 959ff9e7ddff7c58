import { decode, readWithinLimit } from '../../catalog/csv/decode';
import type { KindName } from '../../catalog/csv/kindNames';
import { importCatalog, type ImportOptions, type ImportReport } from '../../catalog/importCatalog';
import { withDatabase } from '../database';
import { count, type OutputOptions, print, printable, progress, table } from '../output';

function conclusion(kind: KindName, report: ImportReport): string {
  const good = report.created + report.updated + report.unchanged;
  if (report.outcome === 'dry_run') return 'Dry run: nothing was written.';
  if (report.outcome === 'refused') {
    const otherwise = good > 0 ? ', or add --skip-invalid to publish the others' : '';
    return `Nothing was written. Fix the bad rows${otherwise}.`;
  }
  return good === report.unchanged ? 'Nothing changed.' : `Published ${kind}: ${count(good)}.`;
}

export async function importFile(
  kind: KindName,
  file: string,
  options: ImportOptions & OutputOptions & { encoding: string },
): Promise<void> {
  const text = decode(await readWithinLimit(file), options.encoding);
  const show = progress();
  const report = await withDatabase(({ db }) =>
    importCatalog(db, kind, text, {
      ...options,
      onProgress: (written, total) => show(`Written ${count(written)} of ${count(total)}`),
    }),
  );
  const { badRows, ignoredColumns } = report;
  if (report.outcome === 'refused') process.exitCode = 1;
  await print(options, report, () => [
    badRows.length > 0 &&
      table([
        ['Line', 'Column', 'Cause'],
        ...badRows.map(({ line, column, cause }) => [String(line), column, cause]),
      ]),
    ignoredColumns.length > 0 && printable(`Ignored columns: ${ignoredColumns.join(', ')}`),
    table([
      ['New', 'Changed', 'Unchanged', 'Bad', 'Left out by --only'],
      [report.created, report.updated, report.unchanged, badRows.length, report.filteredOut],
    ]),
    conclusion(kind, report),
  ]);
}
