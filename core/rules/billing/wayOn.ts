import type { PlanTerms } from '../../contract/catalog';
import type { Membership, MembershipStatus } from '../../contract/memberships';
import { type CenterScope, coverageGap } from '../coverage';

export function centersMissed<Center extends CenterScope>(
  plan: PlanTerms,
  centers: readonly Center[],
): Center[] {
  return centers.filter((center) => coverageGap(plan, center) !== null);
}

/** The plan with the lowest price that admits to all these centers; of equals, the first. */
export function cheapestFor<Plan extends PlanTerms>(
  plans: readonly Plan[],
  centers: readonly CenterScope[],
): Plan | undefined {
  return plans
    .filter((plan) => centersMissed(plan, centers).length === 0)
    .sort((one, other) => one.priceKrw - other.priceKrw)[0];
}

/** The premium plan that is most like one that the member holds. */
export function premiumLike<Plan extends PlanTerms>(
  plans: readonly Plan[],
  held: PlanTerms,
): Plan | undefined {
  const premium = plans.filter(({ tier }) => tier === 'premium');
  return (
    premium.find(({ type, months }) => type === held.type && months === held.months) ??
    cheapestFor(premium, [])
  );
}

/**
 * `enter` and `wait`: it admits already, or will from its start or its pending change. `upgrade`
 * starts premium today and stops the subscription renewing; `change` is Change plan, to premium.
 */
export type Way = 'enter' | 'wait' | 'keep' | 'pay' | 'upgrade' | 'change';

type Held = Pick<Membership, 'status' | 'plan'> & { pendingChange: { plan: PlanTerms } | null };

const IF_IT_ADMITS: Partial<Record<MembershipStatus, Way[]>> = {
  active: ['enter'],
  cancel_pending: ['keep'],
  past_due: ['pay'],
  scheduled: ['wait'],
};

const BEST_FIRST: (Way | undefined)[] = ['enter', 'keep', 'pay', 'wait', 'upgrade', 'change'];

function waysOf({ status, plan, pendingChange }: Held, centers: readonly CenterScope[]): Way[] {
  const admits = (terms: PlanTerms): boolean => centersMissed(terms, centers).length === 0;
  // Paying buys the pending plan, where there is one.
  if (admits(status === 'past_due' && pendingChange ? pendingChange.plan : plan)) {
    return IF_IT_ADMITS[status] ?? [];
  }
  if (status === 'past_due') return ['upgrade'];
  if (status === 'scheduled') return ['change'];
  if (status !== 'active') return [];
  if (plan.type === 'period') return ['change'];
  return pendingChange && admits(pendingChange.plan) ? ['wait', 'upgrade'] : ['upgrade', 'change'];
}

/** The membership that comes closest to admitting to these centers, and its ways there, best first. */
export function bestWayOn<Holding extends Held>(
  memberships: readonly Holding[],
  centers: readonly CenterScope[],
): { membership: Holding; ways: Way[] } | undefined {
  return memberships
    .map((membership) => ({ membership, ways: waysOf(membership, centers) }))
    .filter(({ ways }) => ways.length > 0)
    .sort((one, other) => BEST_FIRST.indexOf(one.ways[0]) - BEST_FIRST.indexOf(other.ways[0]))[0];
}
