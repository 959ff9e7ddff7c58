import type { AddOn, Center, Plan, Region } from '@gym-finder/core/contract/catalog';
import type { Health, List } from '@gym-finder/core/contract/common';
import { api, type Services } from './api';

const list =
  (path: string, query?: Record<string, string>) =>
  async ({ http }: Services) =>
    // Frozen here, or Immer would walk thousands of centers to freeze each part of each.
    Object.freeze((await http<List<unknown>>('GET', path, { query })).items);

// The catalogue is kept for as long as the app runs, since the connection may go at any time.
const KEPT = { providesTags: ['Catalog'], keepUnusedDataFor: Infinity } as const;

export const catalogApi = api.injectEndpoints({
  endpoints: (build) => ({
    health: build.query<Health, void>({
      query:
        () =>
        ({ http }) =>
          http('GET', '/health'),
      providesTags: ['Today'],
    }),
    regions: build.query<Region[], void>({ query: () => list('/regions'), ...KEPT }),
    centers: build.query<Center[], string>({
      query: (regionId) => list('/centers', { regionId }),
      ...KEPT,
    }),
    center: build.query<Center, string>({
      query:
        (centerId) =>
        ({ http }) =>
          http('GET', `/centers/${centerId}`),
      ...KEPT,
    }),
    plans: build.query<Plan[], string>({
      query: (regionId) => list('/plans', { regionId }),
      ...KEPT,
    }),
    /** All of them, so that any cached center's Plan Picker opens offline. */
    addOns: build.query<AddOn[], void>({ query: () => list('/add-ons'), ...KEPT }),
    addOnsAt: build.query<AddOn[], string>({
      query: (centerId) => list('/add-ons', { centerId }),
      ...KEPT,
    }),
  }),
});

export const { useHealthQuery, useRegionsQuery, useCenterQuery, usePlansQuery, useAddOnsQuery } =
  catalogApi;
