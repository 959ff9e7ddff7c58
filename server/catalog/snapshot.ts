import { getTableColumns, getTableName, gt, max, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Hours } from '@gym-finder/core/contract/catalog';
import { type Closure, groupActiveByRegion, reachAmong } from '@gym-finder/core/rules/catalogFacts';
import type { CatalogFacts } from '@gym-finder/core/rules/coverage';
import { sharedRead } from '../db/batched';
import type { Database } from '../db/open';
import {
  addOns,
  catalogEdits,
  catalogVersion,
  centerClosures,
  centers,
  plans,
  regions,
} from '../db/schema/catalog';

export type PublishedCenter = Omit<typeof centers.$inferSelect, 'registerKey'>;

/**
 * The whole catalogue at one version. A new version is a new object that shares every record and
 * list that the edit left alone, so derived data can key on the part that it comes from.
 */
export interface CatalogSnapshot extends CatalogFacts {
  version: number;
  regions: ReadonlyMap<string, typeof regions.$inferSelect>;
  centers: ReadonlyMap<string, PublishedCenter>;
  activeByRegion: ReadonlyMap<string, readonly PublishedCenter[]>;
  closures: readonly (Closure & { seq: number })[];
}

export type CatalogSource = () => Promise<CatalogSnapshot>;

export const AT_ONE_INSTANT = {
  isolationLevel: 'repeatable read',
  accessMode: 'read only',
} as const;

/** One parameter, however many ids. */
export function isAmong(column: PgColumn, ids: readonly string[]): SQL {
  return sql`${column} = any(${`{${ids.join()}}`}::uuid[])`;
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

/** Only the last of each sort, which is all that a plan's reach depends on. */
function readClosures(tx: Database, afterSeq: number): Promise<CatalogSnapshot['closures']> {
  const { seq, at, regionId, tier, acceptedPlanTypes } = centerClosures;
  return tx
    .select({
      regionId,
      tier,
      acceptedPlanTypes,
      seq: max(seq).mapWith(seq),
      at: max(at).mapWith(at),
    })
    .from(centerClosures)
    .where(gt(seq, afterSeq))
    .groupBy(regionId, tier, acceptedPlanTypes)
    .orderBy(max(seq));
}

function regroup(
  current: CatalogSnapshot['centers'],
  before?: CatalogSnapshot,
): CatalogSnapshot['activeByRegion'] {
  if (current === before?.centers) return before.activeByRegion;
  const groups: Map<string, readonly PublishedCenter[]> = groupActiveByRegion(current.values());
  for (const [regionId, group] of groups) {
    const earlier = before?.activeByRegion.get(regionId);
    if (earlier?.length === group.length && earlier.every((center, at) => center === group[at])) {
      groups.set(regionId, earlier);
    }
  }
  return groups;
}

async function readCatalog(tx: Database, held?: CatalogSnapshot): Promise<CatalogSnapshot> {
  const [{ version } = { version: 0 }] = await tx.select().from(catalogVersion);
  // A database that has been restored has gone back, and its edits say nothing about that.
  const before = held && held.version <= version ? held : undefined;
  const edits = before
    ? await tx.select().from(catalogEdits).where(gt(catalogEdits.version, before.version))
    : [];

  async function refresh<Row extends { id: string }>(
    table: PgTable & { id: PgColumn },
    earlier: ReadonlyMap<string, Row> | undefined,
    query: { where(filter?: SQL): PromiseLike<Row[]> },
  ): Promise<ReadonlyMap<string, Row>> {
    const ids = edits.filter((edit) => edit.tableName === getTableName(table)).map(({ id }) => id);
    if (earlier && ids.length === 0) return earlier;
    const rows = await query.where(earlier && isAmong(table.id, ids));
    const records = new Map(earlier);
    for (const id of ids) records.delete(id);
    for (const row of rows) records.set(row.id, row);
    return records;
  }

  const { registerKey, ...published } = getTableColumns(centers);
  const centersQuery = tx.select({ ...published, hours: sharedHours() }).from(centers);
  const records = {
    regions: await refresh(regions, before?.regions, tx.select().from(regions)),
    centers: await refresh(centers, before?.centers, centersQuery),
    plans: await refresh(plans, before?.plans, tx.select().from(plans)),
    addOns: await refresh(addOns, before?.addOns, tx.select().from(addOns)),
  };
  const known = before?.closures ?? [];
  const closures = [...known, ...(await readClosures(tx, known.at(-1)?.seq ?? 0))];
  const activeByRegion = regroup(records.centers, before);
  const reachOf = reachAmong(activeByRegion, closures);
  return { version, ...records, activeByRegion, closures, reachOf };
}

/** Given an earlier snapshot, it reads only what has been edited since. */
export function readSnapshot(db: Database, held?: CatalogSnapshot): Promise<CatalogSnapshot> {
  return db.transaction((tx) => readCatalog(tx, held), AT_ONE_INSTANT);
}

/** Holds off every other catalogue edit until the transaction ends. */
export async function lockCatalog(tx: Database): Promise<void> {
  await tx.select().from(catalogVersion).for('update');
}

/** Checks the version on every use, so an edit made straight in the database shows at once. */
export function catalogSource(db: Database): CatalogSource {
  const readVersion = db.select().from(catalogVersion).prepare('catalog_version');
  let held: CatalogSnapshot | undefined;
  let reading: Promise<CatalogSnapshot> | undefined;
  return sharedRead(async () => {
    const [{ version } = { version: 0 }] = await readVersion.execute();
    if (held?.version === version) return held;
    // One read at a time takes in a whole burst of edits, but it may have begun before this one.
    const underWay = await reading;
    if (underWay && underWay.version >= version) return underWay;
    return (reading ??= readSnapshot(db, held)
      .then((snapshot) => (held = snapshot))
      .finally(() => (reading = undefined)));
  });
}
