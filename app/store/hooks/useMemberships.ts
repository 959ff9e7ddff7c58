import type { Membership } from '@gym-finder/core/contract/memberships';
import type { Loadable } from '../../utils/loadable';
import { allItems } from '../api';
import { useMembershipsInfiniteQuery } from '../billingApi';
import { useMorePages } from './useMorePages';

/** Every page, since the subscription that is still running may be the oldest of all. */
export function useMemberships(wanted = true): Loadable<Membership[]> {
  const query = useMembershipsInfiniteQuery(undefined, { skip: !wanted });
  useMorePages(query, wanted);
  const { currentData, error, isFetching, refetch } = query;
  const data = currentData && allItems(currentData);
  return { data, error, isFetching, refetch };
}
