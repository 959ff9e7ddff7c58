import { sql } from 'drizzle-orm';
import { insertJson } from '../db/jsonRows';
import type { Database } from '../db/open';
import { projectionOf } from './csv/coordinates';
import type { CatalogRecord } from './csv/kind';
import type { KindName } from './csv/kindNames';
import { KINDS } from './csv/kinds';
import { layOut, type LayoutOptions } from './csv/layout';
import { type TextFile, textInMemory } from './csv/textFile';
import { Findings } from './importing/Findings';
import { Importer } from './importing/Importer';
import type { ImportReport } from './importing/report';
import { lockCatalog } from './snapshot';
import { readReferences } from './storedRecords';

export interface ImportOptions extends LayoutOptions {
  /** The system whose X and Y are in the columns for longitude and latitude. */
  crs?: string;
  retireMissing?: boolean;
  dryRun?: boolean;
  skipInvalid?: boolean;
  onProgress?(rows: number): void;
}

function checkOptions(kindName: KindName, { key, retireMissing, crs }: ImportOptions): void {
  if (kindName !== 'centers' && (key || retireMissing)) {
    throw new Error(`${key ? '--key' : '--retire-missing'} is only for centers.`);
  }
  if (crs && kindName !== 'centers' && kindName !== 'regions') {
    throw new Error('--crs is only for centers and regions.');
  }
}

/** Writes as it reads, in one transaction, so that no more than a batch of rows is in memory. */
export async function importCatalog(
  db: Database,
  kindName: KindName,
  source: TextFile | string,
  options: ImportOptions = {},
): Promise<ImportReport> {
  checkOptions(kindName, options);
  const kind = KINDS[kindName];
  const projection = await projectionOf(options.crs);
  const file = typeof source === 'string' ? await textInMemory(Buffer.from(source)) : source;
  const layout = await layOut(file, kind, options);
  const { ignoredColumns } = layout;
  if (layout.fields.join() === 'id' && !options.retireMissing) {
    throw new Error(`The file has no column to edit. The fields are: ${kind.columns.join(', ')}.`);
  }

  return db.transaction(async (tx) => {
    await lockCatalog(tx);
    await tx.execute(sql`savepoint before_import`);
    const references = { ...(await readReferences(tx, kind)), projection };
    const findings = new Findings(tx, kind, references);
    const importer = new Importer(tx, kind, layout, references, findings);
    const { report } = findings;
    const goodRows = (): number => report.created + report.updated + report.unchanged;
    const isRefused = (): boolean =>
      report.badRows.length > 0 && (!options.skipInvalid || goodRows() === 0);

    async function write(batches: AsyncIterable<CatalogRecord[]>): Promise<void> {
      for await (const records of batches) {
        if (records.length > 0 && !options.dryRun && !isRefused()) {
          await tx.execute(insertJson(kind.table, JSON.stringify(records), sql`true`, ['id']));
        }
        options.onProgress?.(goodRows() + report.badRows.length + report.filteredOut);
      }
    }
    await write(importer.changedRecords());
    if (options.retireMissing) await write(importer.missingCenters());

    if (isRefused()) {
      await tx.execute(sql`rollback to savepoint before_import`);
      return { outcome: 'refused', ...report, ignoredColumns };
    }
    if (goodRows() === 0 && report.filteredOut > 0) throw new Error('No row matches --only.');
    return { outcome: options.dryRun ? 'dry_run' : 'published', ...report, ignoredColumns };
  });
}
