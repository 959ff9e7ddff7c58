import type { AddOn, Center, Plan, Tier } from '@gym-finder/core/contract/catalog';
import type { Day } from '@gym-finder/core/contract/common';
import type { Membership } from '@gym-finder/core/contract/memberships';
import { isSameChoice } from '@gym-finder/core/rules/billing/agreement';
import { changeStart } from '@gym-finder/core/rules/billing/planChange';
import { isValidStart } from '@gym-finder/core/rules/billing/term';
import { coverageGap, isOfferedAt } from '@gym-finder/core/rules/coverage';

/** What the member has picked so far. Whatever is missing takes its default. */
export interface Choices {
  planId?: string;
  addOnIds?: string[];
  startDate?: Day;
  cardId?: string;
}

/** What can be bought at one center. */
export interface Offer {
  center: Center;
  /** The region's plans, also those that this center would not honour. */
  plans: Plan[];
  addOns: AddOn[];
}

export interface PlanChoice {
  plan: Plan;
  addOns: AddOn[];
  startDate: Day;
}

export const TIERS: readonly Tier[] = ['standard', 'premium'];

/** The subscription comes first, then the passes from short to long. */
const termOrder = (plan: Plan): number => (plan.type === 'monthly' ? 0 : plan.months);

export function offerAt(center: Center, plans: readonly Plan[], addOns: readonly AddOn[]): Offer {
  return {
    center,
    plans: plans
      .filter((plan) => plan.active && center.active)
      .sort((a, b) => TIERS.indexOf(a.tier) - TIERS.indexOf(b.tier) || termOrder(a) - termOrder(b)),
    addOns: addOns
      .filter((addOn) => isOfferedAt(addOn, center))
      .sort((a, b) => a.monthlyPriceKrw - b.monthlyPriceKrw),
  };
}

function honoured({ plans, center }: Offer): Plan[] {
  return plans.filter((plan) => coverageGap(plan, center) === null);
}

/** The plan that a tap on a tier selects: the same term as now where that tier has it. */
export function planInTier(offer: Offer, tier: Tier, like: Plan): Plan | undefined {
  const plans = honoured(offer).filter((plan) => plan.tier === tier);
  return plans.find((plan) => termOrder(plan) === termOrder(like)) ?? plans[0];
}

/** The member's choices, less whatever is no longer on offer. Null if there is nothing to buy. */
export function resolveChoice(offer: Offer, choices: Choices, today: Day): PlanChoice | null {
  const plans = honoured(offer);
  const plan = plans.find(({ id }) => id === choices.planId) ?? plans[0];
  if (!plan) return null;
  const { addOnIds = [], startDate = today } = choices;
  return {
    plan,
    addOns: offer.addOns.filter(({ id }) => addOnIds.includes(id)),
    startDate: isValidStart(startDate, today) ? startDate : today,
  };
}

/** A change starts from what the membership would otherwise go on with. */
export function choicesOf(membership: Membership): Required<Omit<Choices, 'cardId'>> {
  const { plan, addOns } = membership.pendingChange ?? membership;
  return { planId: plan.id, addOnIds: addOns.map(({ id }) => id), startDate: membership.startDate };
}

/** The day on which a change takes effect, or null where the member picks it. */
export function fixedStartOf(membership: Membership, today: Day): Day | null {
  const { status, nextCharge, nextBillingDate } = membership;
  return changeStart(status, nextCharge?.date ?? nextBillingDate, today);
}

export function changesNothing(choice: PlanChoice, membership: Membership): boolean {
  const movesStart = membership.status === 'scheduled' && choice.startDate !== membership.startDate;
  return !movesStart && isSameChoice(choice, membership.pendingChange ?? membership);
}
