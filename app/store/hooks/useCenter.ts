import type { Center } from '@gym-finder/core/contract/catalog';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import type { Loadable } from '../../utils/loadable';
import { catalogApi, useCenterQuery } from '../catalogApi';
import type { AppState } from '../store';

/** A center, shown at once (and offline) if a loaded region has it. */
export function useCenter(centerId: string): Loadable<Center> {
  const store = useStore<AppState>();
  const listed = useMemo(() => {
    const state = store.getState();
    return catalogApi.util
      .selectCachedArgsForQuery(state, 'centers')
      .flatMap((regionId) => catalogApi.endpoints.centers.select(regionId)(state).data ?? [])
      .find((center) => center.id === centerId);
  }, [store, centerId]);
  const { currentData, error, isFetching, refetch } = useCenterQuery(centerId);
  return { data: currentData ?? listed, error, isFetching, refetch };
}
