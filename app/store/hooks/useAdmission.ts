import type { Center } from '@gym-finder/core/contract/catalog';
import type { Membership } from '@gym-finder/core/contract/memberships';
import { asOf, isUsable } from '@gym-finder/core/rules/billing/statuses';
import { admits } from '../../utils/map/admission';
import { useToday } from './state';
import { useMemberships } from './useMemberships';

export type CanEnter = (center: Center) => boolean;

/** With today's statuses, since the list may have been saved days ago. */
export function useMembershipsToday(): Membership[] {
  const today = useToday();
  const { data } = useMemberships();
  return (data ?? []).map((membership) => asOf(membership, today));
}

/** Whether a membership admits the member to a center today, in its opening hours. */
export function useCanEnter(): CanEnter {
  const usable = useMembershipsToday().filter(isUsable);
  return (center) => usable.some(({ plan }) => admits(plan, center));
}
