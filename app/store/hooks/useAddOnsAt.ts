import type { AddOn } from '@gym-finder/core/contract/catalog';
import type { Loadable } from '../../utils/loadable';
import { catalogApi, useAddOnsQuery } from '../catalogApi';
import { useOnline } from './state';

const isCutShort = ({ centerIds, centerCount }: AddOn): boolean =>
  centerIds !== null && centerIds.length < (centerCount ?? 0);

/**
 * Add-ons whose `centerIds` are right about this center. The whole list leaves out the centers of
 * an add-on that has very many, and then the server is asked about this one.
 */
export function useAddOnsAt(centerId: string): Loadable<AddOn[]> {
  const all = useAddOnsQuery();
  const online = useOnline();
  const asks = all.data?.some(isCutShort) ?? false;
  const here = catalogApi.useAddOnsAtQuery(centerId, { skip: !asks });
  const { currentData, error, isFetching, refetch } =
    asks && (online || here.currentData) ? here : all;
  return { data: currentData, error, isFetching, refetch };
}
