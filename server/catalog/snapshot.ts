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
import { RecordMap } from './RecordMap';

export type PublishedCenter = Omit<typeof centers.$inferSelect, 'registerKey'>;

/**
 * The whole catalogue at one version. A new version is a new object that shares every record and
 * list that the edit left alone, so derived data can key on the part that it comes from.
 */
export interface CatalogSnapshot extends CatalogFacts {
  version: number;
  regions: ReadonlyMap<string, typeof regions.$inferSelect>;
  centers: RecordMap<PublishedCenter>;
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

/** The ids that have been written or deleted, and the rows that they have now. */
interface Edit<Row> {
  ids: string[];
  rows: Row[];
}

function applied<Row extends { id: string }>(
  { ids, rows }: Edit<Row>,
  earlier: ReadonlyMap<string, Row> = new Map(),
): ReadonlyMap<string, Row> {
  if (ids.length + rows.length === 0) return earlier;
  const records = new Map(earlier);
  for (const id of ids) records.delete(id);
  for (const row of rows) records.set(row.id, row);
  return records;
}

function regrouped(
  { ids, rows }: Edit<PublishedCenter>,
  before?: CatalogSnapshot,
): CatalogSnapshot['activeByRegion'] {
  if (!before) return groupActiveByRegion(rows);
  const gone = new Set(ids.flatMap((id) => before.centers.get(id) ?? []));
  const added = groupActiveByRegion(rows);
  const groups = new Map(before.activeByRegion);
  for (const regionId of new Set([...gone, ...rows].map((center) => center.regionId))) {
    const kept = groups.get(regionId)?.filter((center) => !gone.has(center)) ?? [];
    const group = [...kept, ...(added.get(regionId) ?? [])];
    if (group.length > 0) groups.set(regionId, group);
    else groups.delete(regionId);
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

  async function read<Row>(
    table: PgTable & { id: PgColumn },
    query: { where(filter?: SQL): PromiseLike<Row[]> },
  ): Promise<Edit<Row>> {
    const ids = edits.filter((edit) => edit.tableName === getTableName(table)).map(({ id }) => id);
    if (before && ids.length === 0) return { ids, rows: [] };
    return { ids, rows: await query.where(before && isAmong(table.id, ids)) };
  }

  const { registerKey, ...published } = getTableColumns(centers);
  const edit = await read(centers, tx.select({ ...published, hours: sharedHours() }).from(centers));
  const activeByRegion = regrouped(edit, before);
  const known = before?.closures ?? [];
  const closures = [...known, ...(await readClosures(tx, known.at(-1)?.seq ?? 0))];
  return {
    version,
    regions: applied(await read(regions, tx.select().from(regions)), before?.regions),
    plans: applied(await read(plans, tx.select().from(plans)), before?.plans),
    addOns: applied(await read(addOns, tx.select().from(addOns)), before?.addOns),
    centers: (before?.centers ?? new RecordMap<PublishedCenter>()).edited(edit.ids, edit.rows),
    activeByRegion,
    closures,
    reachOf: reachAmong(activeByRegion, closures),
  };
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
