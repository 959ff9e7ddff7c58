import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Hours } from '@gym-finder/core/contract/catalog';
import type { CatalogFacts } from '@gym-finder/core/rules/coverage';
import { sharedRead } from '../db/batched';
import type { Database } from '../db/open';
import { addOns, catalogVersion, centers, plans, regions } from '../db/schema/catalog';

/** The whole catalogue at one version. A new version is a new object, so derived data can key on it. */
export interface CatalogSnapshot extends CatalogFacts {
  regions: ReadonlyMap<string, typeof regions.$inferSelect>;
  centers: ReadonlyMap<string, typeof centers.$inferSelect>;
}

export type CatalogSource = () => Promise<CatalogSnapshot>;

function byId<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Thousands of centers keep the same few weeks, so each distinct week is held once. */
function sharedHours(): SQL<Hours> {
  const weeks = new Map<string, Hours>();
  return sql`${centers.hours}::text`.mapWith((text: string) => {
    const week = weeks.get(text) ?? (JSON.parse(text) as Hours);
    weeks.set(text, week);
    return week;
  });
}

export async function readCatalog(tx: Database): Promise<CatalogSnapshot> {
  return {
    regions: byId(await tx.select().from(regions)),
    centers: byId(
      await tx.select({ ...getTableColumns(centers), hours: sharedHours() }).from(centers),
    ),
    plans: byId(await tx.select().from(plans)),
    addOns: byId(await tx.select().from(addOns)),
  };
}

export function readSnapshot(db: Database): Promise<CatalogSnapshot> {
  return db.transaction(readCatalog, {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}

/** Holds off every other catalogue edit until the transaction ends. */
export async function lockCatalog(tx: Database): Promise<void> {
  await tx.select().from(catalogVersion).for('update');
}

/** Checks the version on every use, so an edit made straight in the database shows at once. */
export function catalogSource(db: Database): CatalogSource {
  const readVersion = db.select().from(catalogVersion).prepare('catalog_version');
  let kept: { version?: number; snapshot: Promise<CatalogSnapshot> } | undefined;
  return sharedRead(async () => {
    const [row] = await readVersion.execute();
    if (!kept || kept.version !== row?.version) {
      kept = { version: row?.version, snapshot: readSnapshot(db) };
      kept.snapshot.catch(() => (kept = undefined));
    }
    return kept.snapshot;
  });
}
