import type { Membership } from '@gym-finder/core/contract/memberships';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { allItems } from './api';
import { useMembershipsInfiniteQuery } from './billingApi';
import { type Loadable, useOnline, useToday } from './hooks';

const SETTLING_POLL_MS = 10_000;

interface Paged {
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage(): unknown;
}

/** Loads page after page for as long as more are `wanted`. */
export function useMorePages(query: Paged, wanted: boolean): void {
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (wanted && hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [wanted, hasNextPage, isFetching, isError, fetchNextPage]);
}

/** Every page, since the subscription that is still running may be the oldest of all. */
export function useMemberships(wanted = true): Loadable<Membership[]> {
  const query = useMembershipsInfiniteQuery({}, { skip: !wanted });
  useMorePages(query, wanted);
  const { currentData, error, isFetching, refetch } = query;
  const data = useMemo(() => currentData && allItems(currentData), [currentData]);
  return { data, error, isFetching, refetch };
}

/** The server cannot call the app, so a screen asks again while a charge or refund is under way. */
export function useWatchSettling(memberships: readonly Membership[], refetch: () => unknown): void {
  const today = useToday();
  const online = useOnline();
  const settling = memberships.some(
    ({ paymentInProgress, refundOwedKrw, nextCharge }) =>
      paymentInProgress || refundOwedKrw > 0 || (nextCharge && nextCharge.date <= today),
  );
  const watching = useIsFocused() && online && settling;
  useEffect(() => {
    if (!watching) return;
    const timer = setInterval(refetch, SETTLING_POLL_MS);
    return () => clearInterval(timer);
  }, [watching, refetch]);
}
