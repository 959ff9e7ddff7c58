import type { SQL } from 'drizzle-orm';
import type { Database } from '../db/open';
import { addOns, centers, regions } from '../db/schema/catalog';
import type { CatalogRecord, Kind, References } from './csv/kind';
import { isAmong } from './snapshot';

const RECORDS_PER_BATCH = 250;

export async function readReferences(tx: Database, { table }: Kind): Promise<References> {
  const named = table === addOns ? await tx.select({ id: centers.id }).from(centers) : [];
  const all = await tx.select().from(regions).orderBy(regions.name);
  return {
    regions: new Map(all.map((region) => [region.id, region])),
    centerIds: new Set(named.map(({ id }) => id)),
  };
}

export async function readRecords(
  tx: Database,
  { table }: Kind,
  ids: readonly string[],
): Promise<Map<string, CatalogRecord>> {
  const records = ids.length > 0 ? await tx.select().from(table).where(isAmong(table.id, ids)) : [];
  return new Map(records.map((record) => [record.id, record]));
}

/** A kind's records in order, a few at a time, so that memory holds little more than their ids. */
export async function* storedBatches(
  tx: Database,
  kind: Kind,
  filter?: SQL,
): AsyncGenerator<CatalogRecord[]> {
  const { table, order } = kind;
  const ids = (await tx.select({ id: table.id }).from(table).where(filter).orderBy(order)).map(
    ({ id }) => id,
  );
  for (let done = 0; done < ids.length; done += RECORDS_PER_BATCH) {
    const batch = ids.slice(done, done + RECORDS_PER_BATCH);
    const records = await readRecords(tx, kind, batch);
    yield batch.flatMap((id) => records.get(id) ?? []);
  }
}
