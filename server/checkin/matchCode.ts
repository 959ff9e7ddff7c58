import { setImmediate as nextTurn } from 'node:timers/promises';
import type { CheckInRequest } from '@gym-finder/core/contract/checkins';
import type { Day, Instant } from '@gym-finder/core/contract/common';
import { MINUTE_MS, seoulDay } from '@gym-finder/core/rules/calendar';
import type { EntryCenter } from '@gym-finder/core/rules/entry/decideEntry';
import { cleanEntryCode, entryCodeDays } from '@gym-finder/core/rules/entry/entryCode';
import type { CatalogSnapshot } from '../catalog/snapshot';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import { entryCodeFor } from './code';

const CENTERS_PER_TURN = 500;
/** Tomorrow's index is built this long before midnight, so that nobody waits for it after. */
const HEAD_START_MS = 60 * MINUTE_MS;

type CodeIndex = Map<string, EntryCenter[]>;

async function indexCodes(catalog: CatalogSnapshot, day: Day): Promise<CodeIndex> {
  const index: CodeIndex = new Map();
  let seen = 0;
  for (const center of catalog.centers.values()) {
    // Other requests are served while thousands of codes are worked out.
    if (++seen % CENTERS_PER_TURN === 0) await nextTurn();
    if (!center.active) continue;
    const code = entryCodeFor(center, day);
    index.set(code, [...(index.get(code) ?? []), center]);
  }
  return index;
}

const indexesOf = memoizeByOwner<CatalogSnapshot, Map<Day, Promise<CodeIndex>>>(() => new Map());

async function centersWithCode(
  catalog: CatalogSnapshot,
  code: string,
  now: Instant,
): Promise<EntryCenter[]> {
  const days = entryCodeDays(now);
  const wanted = [...days, seoulDay(new Date(Date.parse(now) + HEAD_START_MS))];
  const indexes = indexesOf(catalog);
  for (const day of indexes.keys()) if (!wanted.includes(day)) indexes.delete(day);
  for (const day of wanted) if (!indexes.has(day)) indexes.set(day, indexCodes(catalog, day));

  const ready = await Promise.all(days.map(async (day) => indexes.get(day)));
  return ready.flatMap((index) => index?.get(code) ?? []);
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
