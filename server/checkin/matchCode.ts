import { setImmediate as nextTurn } from 'node:timers/promises';
import type { CheckInRequest } from '@gym-finder/core/contract/checkins';
import type { Day, Instant } from '@gym-finder/core/contract/common';
import { MINUTE_MS, seoulDay } from '@gym-finder/core/rules/calendar';
import type { EntryCenter } from '@gym-finder/core/rules/entry/decideEntry';
import { cleanEntryCode, entryCodeDays } from '@gym-finder/core/rules/entry/entryCode';
import type { CatalogSnapshot, PublishedCenter } from '../catalog/snapshot';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import { entryCodeFor } from './code';

const CENTERS_PER_TURN = 2_000;
/** Tomorrow's index is built this long before midnight, so that nobody waits for it after. */
const HEAD_START_MS = 60 * MINUTE_MS;
/** Yesterday, today and tomorrow. */
const DAYS_KEPT = 3;

type CodeIndex = Map<string, EntryCenter[]>;
type Indexer = (groups: CatalogSnapshot['activeByRegion']) => Promise<CodeIndex[]>;

/** Keeps each center's code and each region's index, so that an edit redoes only its own. */
function indexerFor(day: Day): Indexer {
  let seen = 0;
  const codeOf = memoizeByOwner((center: PublishedCenter) => entryCodeFor(center, day));
  const indexOf = memoizeByOwner(async (centers: readonly PublishedCenter[]) => {
    const index: CodeIndex = new Map();
    for (const center of centers) {
      // Other requests are served while thousands of codes are worked out.
      if (++seen % CENTERS_PER_TURN === 0) await nextTurn();
      const code = codeOf(center);
      index.set(code, [...(index.get(code) ?? []), center]);
    }
    return index;
  });
  return memoizeByOwner(async (groups) => {
    const indexes: CodeIndex[] = [];
    for (const centers of groups.values()) indexes.push(await indexOf(centers));
    return indexes;
  });
}

const indexers = new Map<Day, Indexer>();

function indexesOn(catalog: CatalogSnapshot, day: Day): Promise<CodeIndex[]> {
  const indexer = indexers.get(day) ?? indexerFor(day);
  indexers.set(day, indexer);
  for (const oldest of indexers.keys()) if (indexers.size > DAYS_KEPT) indexers.delete(oldest);
  return indexer(catalog.activeByRegion);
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
