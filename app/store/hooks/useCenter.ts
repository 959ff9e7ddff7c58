import type { Center } from '@gym-finder/core/contract/catalog';
import { useStore } from 'react-redux';
import type { Loadable } from '../../utils/loadable';
import { catalogApi, useCenterQuery } from '../catalogApi';
import type { AppState } from '../store';

function listedCenter(state: AppState, centerId: string): Center | undefined {
  return catalogApi.util
    .selectCachedArgsForQuery(state, 'centers')
    .map((regionId) =>
      catalogApi.endpoints.centers
        .select(regionId)(state)
        .data?.find(({ id }) => id === centerId),
    )
    .find(Boolean);
}

/** A center, shown at once (and offline) if a loaded region has it. */
export function useCenter(centerId: string): Loadable<Center> {
  // Not a selector, which would walk thousands of centers at every action.
  const listed = listedCenter(useStore<AppState>().getState(), centerId);
  const { currentData, error, isFetching, refetch } = useCenterQuery(centerId);
  return { data: currentData ?? listed, error, isFetching, refetch };
}
