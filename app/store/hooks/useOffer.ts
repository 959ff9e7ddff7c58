import type { Membership } from '@gym-finder/core/contract/memberships';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Loadable } from '../../utils/loadable';
import { useMembershipQuery } from '../billingApi';
import { usePlansQuery } from '../catalogApi';
import { type Offer, offerAt } from '../planChoice';
import { useAddOnsAt } from './useAddOnsAt';
import { useCenter } from './useCenter';

/** What Plan Picker chooses from. */
export interface Picking {
  cartKey: string;
  offer: Offer;
  /** The membership whose plan is being changed. */
  changing?: Membership;
}

export function useOffer(centerId: string, changeMembershipId?: string): Loadable<Picking> {
  const center = useCenter(centerId);
  const plans = usePlansQuery(center.data?.regionId ?? skipToken);
  const addOns = useAddOnsAt(centerId);
  const membership = useMembershipQuery(changeMembershipId ?? skipToken);

  const changing = membership.data;
  const offer =
    center.data && plans.currentData && addOns.data && (changing || !changeMembershipId)
      ? offerAt(center.data, plans.currentData, addOns.data, changing)
      : undefined;
  const failed = [center, plans, addOns, membership].filter(
    (query) => query.error && !query.isFetching,
  );
  return {
    data: offer && { cartKey: changeMembershipId ?? centerId, offer, changing },
    error: failed[0]?.error,
    isFetching: failed.length === 0,
    refetch: () => failed.map((query) => query.refetch()),
  };
}
