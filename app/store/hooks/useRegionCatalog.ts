import type { Center, Plan } from '@gym-finder/core/contract/catalog';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import type { Loadable } from '../../utils/loadable';
import { catalogApi } from '../catalogApi';
import type { AppDispatch } from '../store';
import { useAppDispatch, useAppSelector } from './state';

export interface RegionCatalog {
  centers: Center[];
  plans: Plan[];
}

const { centers, plans } = catalogApi.endpoints;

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

/** Several regions as one query. If only some of them fail, it has both data and an error. */
export function useRegionCatalog(regionIds: string[]): Loadable<RegionCatalog> {
  const dispatch = useAppDispatch();
  const key = [...regionIds].sort().join();
  useEffect(() => {
    const subscriptions = request(dispatch, key, true);
    return () => subscriptions.forEach((it) => it.unsubscribe());
  }, [dispatch, key]);

  const centerLists = useAppSelector(
    (state) => idsIn(key).map((id) => centers.select(id)(state).data),
    shallowEqual,
  );
  const planLists = useAppSelector(
    (state) => idsIn(key).map((id) => plans.select(id)(state).data),
    shallowEqual,
  );
  const { error, isFetching } = useAppSelector((state) => {
    const missing = idsIn(key)
      .flatMap((id) => [centers.select(id)(state), plans.select(id)(state)])
      .filter((it) => !it.data);
    return {
      error: missing.find((it) => it.isError)?.error,
      isFetching: missing.some((it) => !it.isError),
    };
  }, shallowEqual);

  const allCenters = centerLists.flatMap((it) => it ?? []);
  const allPlans = planLists.flatMap((it) => it ?? []);
  const ready = !isFetching && (!error || allCenters.length > 0);
  return {
    data: ready ? { centers: allCenters, plans: allPlans } : undefined,
    error,
    isFetching,
    refetch: () => request(dispatch, key, false),
  };
}
