import type { CheckIn } from '@gym-finder/core/contract/checkins';
import type { List, PageQuery } from '@gym-finder/core/contract/common';
import type { MembershipDetail } from '@gym-finder/core/contract/memberships';
import type { Payment } from '@gym-finder/core/contract/payments';
import { gatewayOrderId } from '@gym-finder/core/rules/billing/orderIds';
import type { OrderRecord } from '@gym-finder/core/rules/billing/records';
import { isOpen } from '@gym-finder/core/rules/billing/statuses';
import { readBooks } from '../billing/engine/readBooks';
import { getMembership } from '../billing/getMembership';
import { listMemberships } from '../billing/listMemberships';
import { listPayments } from '../billing/readPayments';
import { listCheckIns } from '../checkin/listCheckIns';
import type { Services } from '../services';
import type { FoundProfile } from './findMembers';

/** A charge or refund that the gateway has not confirmed, and so has no payment yet. */
export interface OpenOrder extends Pick<
  OrderRecord,
  'purpose' | 'state' | 'amountKrw' | 'createdAt'
> {
  orderId: string;
}

export interface MemberReport {
  profile: FoundProfile;
  memberships: MembershipDetail[];
  payments: Payment[];
  openOrders: OpenOrder[];
  checkIns: CheckIn[];
}

async function everyPage<Item>(
  list: (query: PageQuery) => Promise<List<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await list({ limit: 200, cursor });
  return nextCursor === null ? items : [...items, ...(await everyPage(list, nextCursor))];
}

export async function memberReport(
  services: Services,
  profile: FoundProfile,
): Promise<MemberReport> {
  const held = await everyPage((query) => listMemberships(services, profile.id, query));
  const { orders } = await readBooks(services, profile.id);
  return {
    profile,
    memberships: await Promise.all(held.map(({ id }) => getMembership(services, profile.id, id))),
    payments: await everyPage((query) => listPayments(services, profile.id, query)),
    openOrders: orders.filter(isOpen).map(({ id, purpose, state, amountKrw, createdAt }) => ({
      orderId: gatewayOrderId(id),
      purpose,
      state,
      amountKrw,
      createdAt,
    })),
    checkIns: await everyPage((query) => listCheckIns(services, profile.id, query)),
  };
}
