import type { AddOnTerms, Region } from '@gym-finder/core/contract/catalog';
import type { Membership } from '@gym-finder/core/contract/memberships';
import type { Wording } from './wording';

const MOST_REGIONS_NAMED = 3;

/** Lets you into 12 centers in Seoul */
export function admitsSentence(
  { t, name, number }: Wording,
  { centerCount: count, regionIds }: Membership['admits'],
  allRegions: readonly Region[],
): string {
  const facts = { count, centers: number(count) };
  const names = allRegions.filter(({ id }) => regionIds.includes(id)).map((it) => name(it.name));
  if (names.length === 0) return t('admits.count', facts);
  const regions =
    names.length > MOST_REGIONS_NAMED
      ? t('admits.regions', { total: names.length })
      : names.join(', ');
  return t('admits.in', { ...facts, regions });
}

/** Where an add-on is good. Its `centerCount` is null for everywhere, and missing if not known. */
export function addOnPlace(
  { t, number }: Wording,
  { kind, centerCount: count }: AddOnTerms & { centerCount?: number | null },
  homeCenterName: string,
): string {
  if (kind === 'locker') return t('addOnPlace.home', { center: homeCenterName });
  if (count === null) return t('addOnPlace.everywhere');
  return count ? t('addOnPlace.some', { count, centers: number(count) }) : t('addOnPlace.offered');
}

interface Closed {
  centerName: string;
  /** How many centers the plan still admits to. */
  centerCount: number;
  endsOn: string | null;
  ofChange?: boolean;
}

/** That a center no longer admits the plan, and what is left. */
export function closureWords({ t, day, number }: Wording, closed: Closed): [string, string] {
  const { centerName: center, centerCount: count, endsOn } = closed;
  if (closed.ofChange) {
    const text = endsOn
      ? t('closure.changeEndsOn', { date: day(endsOn) })
      : t('closure.changeText');
    return [t('closure.changeTitle', { center }), text];
  }
  const left =
    count > 0 ? t('closure.others', { count, centers: number(count) }) : t('closure.none');
  return [
    t('closure.title', { center }),
    endsOn ? t('closure.endsOn', { date: day(endsOn) }) : left,
  ];
}

export function closureOf({
  closure,
  admits,
  pendingChange,
  homeCenterName,
}: Membership): Closed | null {
  const centerName = (closure?.ofChange && pendingChange?.homeCenterName) || homeCenterName;
  return closure && { ...closure, centerName, centerCount: admits.centerCount };
}

export function namesOf(centers: readonly { name: string }[]): string {
  return centers.map(({ name }) => name).join(', ');
}
