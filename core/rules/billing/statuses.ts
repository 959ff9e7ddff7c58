import type { Day } from '../../contract/common';
import type { MembershipStatus } from '../../contract/memberships';
import type { MembershipRecord, OrderRecord, OrderState } from './records';

/** Every status change that may happen. */
export const NEXT_STATUSES: Record<MembershipStatus, readonly MembershipStatus[]> = {
  scheduled: ['active', 'canceled'],
  active: ['past_due', 'cancel_pending', 'ended', 'canceled'],
  past_due: ['active', 'canceled'],
  cancel_pending: ['active', 'canceled'],
  ended: [],
  canceled: [],
};

export const LIVE_STATUSES = (Object.keys(NEXT_STATUSES) as MembershipStatus[]).filter(
  (status) => NEXT_STATUSES[status].length > 0,
);

/** A status that is not named here is never charged. */
export const RENEWING_STATUSES: readonly MembershipStatus[] = ['scheduled', 'active', 'past_due'];

export const OPEN_STATES: readonly OrderState[] = ['waiting', 'unknown'];

export function isLive({ status }: { status: MembershipStatus }): boolean {
  return LIVE_STATUSES.includes(status);
}

export function isUsable({ status }: { status: MembershipStatus }): boolean {
  return status === 'active' || status === 'cancel_pending';
}

/** A subscription that will be charged again. */
export function isRenewing(membership: {
  status: MembershipStatus;
  nextBillingDate: Day | null;
}): boolean {
  return membership.nextBillingDate !== null && RENEWING_STATUSES.includes(membership.status);
}

/** The day of the next renewal or retry, or null if there will be none. */
export function nextChargeDay(membership: MembershipRecord): Day | null {
  return isRenewing(membership)
    ? (membership.dunning?.retryOn ?? membership.nextBillingDate)
    : null;
}

export function isOpen({ state }: Pick<OrderRecord, 'state'>): boolean {
  return OPEN_STATES.includes(state);
}

/** A charge that the member asked for and waits for, as against an automatic one. */
export function isAskedFor({ purpose }: Pick<OrderRecord, 'purpose'>): boolean {
  return purpose === 'purchase' || purpose === 'pay_now';
}

export function tookMoney({ purpose, state }: OrderRecord): boolean {
  return purpose !== 'refund' && (state === 'approved' || state === 'late');
}

export function isOpenCharge(order: OrderRecord): boolean {
  return isOpen(order) && order.purpose !== 'refund';
}

/** Applies the changes that midnight makes by itself. Returns the same object if there are none. */
export function asOf<
  Dated extends Pick<MembershipRecord, 'status' | 'startDate' | 'endDate' | 'nextBillingDate'>,
>(membership: Dated, today: Day): Dated {
  const { status, startDate, endDate } = membership;
  if (status === 'scheduled' && startDate <= today) {
    return asOf({ ...membership, status: 'active' }, today);
  }
  if (!isUsable(membership) || endDate === null || endDate >= today) return membership;
  return {
    ...membership,
    status: status === 'active' ? 'ended' : 'canceled',
    nextBillingDate: null,
  };
}
