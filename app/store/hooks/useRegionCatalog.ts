import type { Center, Plan, Region } from '@gym-finder/core/contract/catalog';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import type { Loadable } from '../../utils/loadable';
import { type LatLng, regionsNear } from '../../utils/map/distance';
import { catalogApi } from '../catalogApi';
import type { AppDispatch } from '../store';
import { useAppDispatch, useAppSelector } from './state';

export interface RegionCatalog {
  centers: Center[];
  plans: Plan[];
}

const { centers, plans } = catalogApi.endpoints;
// Made once for each region: Home stays mounted under other screens, and hears their every action.
const selectCenters = weakMapMemoize((id: string) => centers.select(id));
const selectPlans = weakMapMemoize((id: string) => plans.select(id));

const NONE: Center[] = [];

const idsIn = (key: string): string[] => (key ? key.split(',') : []);

function request(
  dispatch: AppDispatch,
  key: string,
  subscribe: boolean,
): { unsubscribe(): void }[] {
  return idsIn(key).flatMap((id) => [
    dispatch(centers.initiate(id, { subscribe, forceRefetch: true })),
    dispatch(plans.initiate(id, { subscribe, forceRefetch: true })),
  ]);
}

/** The regions to load for "Near me". More follow if those prove to hold nothing as near. */
export function useRegionsNear(position: LatLng | undefined, regions: Region[]): Region[] {
  const loaded = useAppSelector(
    (state) =>
      regions.map(({ id }) => {
        const { data, error } = selectCenters(id)(state);
        return data ?? (error && NONE);
      }),
    shallowEqual,
  );
  return position ? regionsNear(position, regions, (it) => loaded[regions.indexOf(it)]) : [];
}

/** Several regions as one query. If only some of them fail, it has both data and an error. */
export function useRegionCatalog(regionIds: string[]): Loadable<RegionCatalog> {
  const dispatch = useAppDispatch();
  const key = [...regionIds].sort().join();
  useEffect(() => {
    const subscriptions = request(dispatch, key, true);
    return () => subscriptions.forEach((it) => it.unsubscribe());
  }, [dispatch, key]);

  const centerLists = useAppSelector(
    (state) => idsIn(key).map((id) => selectCenters(id)(state).data),
    shallowEqual,
  );
  const planLists = useAppSelector(
    (state) => idsIn(key).map((id) => selectPlans(id)(state).data),
    shallowEqual,
  );
  const { error, isFetching } = useAppSelector((state) => {
    const missing = idsIn(key)
      .flatMap((id) => [selectCenters(id)(state), selectPlans(id)(state)])
      .filter((it) => !it.data);
    return {
      error: missing.find((it) => it.isError)?.error,
      isFetching: missing.some((it) => !it.isError),
    };
  }, shallowEqual);

  const allCenters = NONE.concat(...centerLists.map((it) => it ?? NONE));
  const allPlans = planLists.flatMap((it) => it ?? []);
  const ready = !isFetching && (!error || allCenters.length > 0);
  return {
    data: ready ? { centers: allCenters, plans: allPlans } : undefined,
    error,
    isFetching,
    refetch: () => request(dispatch, key, false),
  };
}
