import type { Center, Plan } from '@gym-finder/core/contract/catalog';
import { useCallback, useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { Loadable } from '../../utils/loadable';
import { catalogApi } from '../catalogApi';
import { useAppDispatch, useAppSelector } from './state';

export interface RegionCatalog {
  centers: Center[];
  plans: Plan[];
}

const { centers, plans } = catalogApi.endpoints;

/** Several regions as one query. If only some of them fail, it has both data and an error. */
export function useRegionCatalog(regionIds: string[]): Loadable<RegionCatalog> {
  const dispatch = useAppDispatch();
  const key = [...regionIds].sort().join();
  const ids = useMemo(() => (key ? key.split(',') : []), [key]);

  const request = useCallback(
    (subscribe: boolean) =>
      ids.flatMap((id) => [
        dispatch(centers.initiate(id, { subscribe, forceRefetch: true })),
        dispatch(plans.initiate(id, { subscribe, forceRefetch: true })),
      ]),
    [dispatch, ids],
  );
  useEffect(() => {
    const subscriptions = request(true);
    return () => subscriptions.forEach((it) => it.unsubscribe());
  }, [request]);

  const centerLists = useAppSelector(
    (state) => ids.map((id) => centers.select(id)(state).data),
    shallowEqual,
  );
  const planLists = useAppSelector(
    (state) => ids.map((id) => plans.select(id)(state).data),
    shallowEqual,
  );
  const { error, isFetching } = useAppSelector((state) => {
    const missing = ids
      .flatMap((id) => [centers.select(id)(state), plans.select(id)(state)])
      .filter((it) => !it.data);
    return {
      error: missing.find((it) => it.isError)?.error,
      isFetching: missing.some((it) => !it.isError),
    };
  }, shallowEqual);

  const allCenters = useMemo(() => centerLists.flatMap((it) => it ?? []), [centerLists]);
  const allPlans = useMemo(() => planLists.flatMap((it) => it ?? []), [planLists]);
  const ready = !isFetching && (!error || allCenters.length > 0);
  return {
    data: ready ? { centers: allCenters, plans: allPlans } : undefined,
    error,
    isFetching,
    refetch: () => request(false),
  };
}
