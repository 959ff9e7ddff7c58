import { setImmediate as nextTurn } from 'node:timers/promises';
import type { CheckInRequest } from '@gym-finder/core/contract/checkins';
import type { Day, Instant } from '@gym-finder/core/contract/common';
import { MINUTE_MS, plusDays, seoulDay } from '@gym-finder/core/rules/calendar';
import type { EntryCenter } from '@gym-finder/core/rules/entry/decideEntry';
import { cleanEntryCode, entryCodeDays } from '@gym-finder/core/rules/entry/entryCode';
import type { CatalogSnapshot, PublishedCenter } from '../catalog/snapshot';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import { entryCodeFor } from './code';

const CENTERS_PER_TURN = 500;
/** Tomorrow's index is built this long before midnight, so that nobody waits for it after. */
const HEAD_START_MS = 60 * MINUTE_MS;

type CodeIndex = Map<string, EntryCenter[]>;

async function indexCodes(centers: readonly PublishedCenter[], day: Day): Promise<CodeIndex> {
  const index: CodeIndex = new Map();
  for (const [seen, center] of centers.entries()) {
    // Other requests are served while thousands of codes are worked out.
    if (seen % CENTERS_PER_TURN === 0) await nextTurn();
    const code = entryCodeFor(center, day);
    index.set(code, [...(index.get(code) ?? []), center]);
  }
  return index;
}

/** Kept per region's list, so that an edit costs only its own region's codes. */
const regionIndexes = memoizeByOwner<object, Map<Day, Promise<CodeIndex>>>(() => new Map());
const catalogIndexes = memoizeByOwner<object, Map<Day, Promise<CodeIndex[]>>>(() => new Map());

function forDay<Index>(indexes: Map<Day, Index>, day: Day, build: () => Index): Index {
  let index = indexes.get(day);
  if (!index) {
    const dayBefore = plusDays(day, -1);
    for (const kept of indexes.keys()) if (kept < dayBefore) indexes.delete(kept);
    indexes.set(day, (index = build()));
  }
  return index;
}

function indexesOn({ activeByRegion }: CatalogSnapshot, day: Day): Promise<CodeIndex[]> {
  return forDay(catalogIndexes(activeByRegion), day, async () => {
    const indexes: CodeIndex[] = [];
    for (const centers of activeByRegion.values()) {
      indexes.push(await forDay(regionIndexes(centers), day, () => indexCodes(centers, day)));
    }
    return indexes;
  });
}

async function centersWithCode(
  catalog: CatalogSnapshot,
  code: string,
  now: Instant,
): Promise<EntryCenter[]> {
  const building = entryCodeDays(now).map((day) => indexesOn(catalog, day));
  void indexesOn(catalog, seoulDay(new Date(Date.parse(now) + HEAD_START_MS)));
  const ready = await Promise.all(building);
  return ready.flat().flatMap((index) => index.get(code) ?? []);
}

/** The active centers at which this code is good now. */
export async function matchCode(
  catalog: CatalogSnapshot,
  { code: given, centerId }: CheckInRequest,
  now: Instant,
): Promise<EntryCenter[]> {
  const code = cleanEntryCode(given);
  if (centerId === undefined) return centersWithCode(catalog, code, now);
  const center = catalog.centers.get(centerId);
  if (!center?.active) return [];
  return entryCodeDays(now).some((day) => entryCodeFor(center, day) === code) ? [center] : [];
}
