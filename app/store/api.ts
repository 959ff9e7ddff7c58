import type { List } from '@gym-finder/core/contract/common';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { BillingService } from '../billing/BillingService';
import { type Failure, failureOf } from '../utils/failure';
import type { Http } from '../utils/http';

export interface Services {
  http: Http;
  billing: BillingService;
}

// Failures are returned, never thrown: only then does RTK Query refresh tags, as a decline needs.
const callServices: BaseQueryFn<(services: Services) => Promise<unknown>, unknown, Failure> = (
  call,
  { extra },
) =>
  call(extra as Services).then(
    (data) => ({ data }),
    (error: unknown) => ({ error: failureOf(error) }),
  );

/** The one cache of server data. Its endpoints are in accountApi, catalogApi and billingApi. */
export const api = createApi({
  baseQuery: callServices,
  tagTypes: ['Today', 'Profile', 'Catalog', 'Billing', 'CheckIns'],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The first page of a personal list has the cursor ''. */
export const BY_CURSOR = {
  initialPageParam: '',
  getNextPageParam: (last: List<unknown>): string | null => last.nextCursor,
};

export function allItems<Item>(data: { pages: List<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
