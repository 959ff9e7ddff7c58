import { sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { MembershipEvent } from '@gym-finder/core/contract/timeline';
import type {
  MembershipRecord,
  OrderRecord,
  PaymentRecord,
} from '@gym-finder/core/rules/billing/records';
import {
  LIVE_STATUSES,
  OPEN_STATES,
  RENEWING_STATUSES,
} from '@gym-finder/core/rules/billing/statuses';
import { memberId } from './accounts';
import { instant, sequence } from './columns';

/** As literals, since the planner takes a partial index only for a condition that it can read. */
function oneOf(column: string, values: readonly string[]): SQL {
  return sql.raw(`${column} in (${values.map((value) => `'${value}'`).join(', ')})`);
}

export const NEVER_TRIED = sql`'epoch'::timestamptz`;

/** One row per profile, made by a trigger. Every write to a member's books raises `version`. */
export const billingAccounts = pgTable(
  'billing_accounts',
  {
    profileId: memberId().primaryKey(),
    version: integer().notNull().default(0),
    /** The first day on which a billing run has something to do here. */
    dueOn: date(),
    /** Real time: when the gateway was last asked about work that is still open. */
    triedAt: instant().notNull().default(NEVER_TRIED),
    /** Real time, in milliseconds: the recent declines of charges that the member asked for. */
    declinedAt: jsonb().$type<number[]>().notNull().default([]),
    /** Only the lease's holder calls the gateway for this member. */
    leaseHolder: uuid(),
    leaseUntil: instant(),
  },
  (table) => [
    index()
      .on(table.dueOn, table.triedAt, table.profileId)
      .where(sql`due_on is not null`),
  ],
);

export const cards = pgTable(
  'cards',
  {
    id: uuid().primaryKey(),
    profileId: memberId(),
    gatewayToken: text(),
    brand: text().notNull(),
    last4: text().notNull(),
    expMonth: integer().notNull(),
    expYear: integer().notNull(),
    isDefault: boolean().notNull(),
    removed: boolean().notNull(),
    unusable: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.profileId),
    uniqueIndex('cards_one_default')
      .on(table.profileId)
      .where(sql`is_default`),
  ],
);

export const IS_LIVE = oneOf('status', LIVE_STATUSES);

export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    profileId: memberId(),
    status: text().$type<MembershipRecord['status']>().notNull(),
    agreement: jsonb().$type<MembershipRecord['agreement']>().notNull(),
    pendingChange: jsonb().$type<MembershipRecord['pendingChange']>(),
    cardId: uuid().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    nextBillingDate: date(),
    anchor: date().notNull(),
    cycle: integer().notNull(),
    periodStart: date().notNull(),
    periodEnd: date().notNull(),
    chargeId: uuid().notNull(),
    purchaseKey: text(),
    attempts: integer().notNull().default(0),
    dunning: jsonb().$type<MembershipRecord['dunning']>(),
    reminder: jsonb().$type<MembershipRecord['reminder']>(),
    closureTold: boolean().notNull().default(false),
    endedBy: text().$type<MembershipRecord['endedBy']>(),
    cancelRefundKrw: integer(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.profileId, table.seq),
    uniqueIndex('memberships_one_purchase').on(table.profileId, table.purchaseKey).where(IS_LIVE),
    uniqueIndex('memberships_one_renewing')
      .on(table.profileId, sql`(coalesce(pending_change, agreement) #>> '{plan,id}')`)
      .where(
        sql`${oneOf('status', RENEWING_STATUSES)}
          and coalesce(pending_change, agreement) #>> '{plan,type}' = 'monthly'`,
      ),
  ],
);

export const IS_OPEN = oneOf('state', OPEN_STATES);

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    profileId: memberId(),
    purpose: text().$type<OrderRecord['purpose']>().notNull(),
    state: text().$type<OrderRecord['state']>().notNull(),
    membershipId: uuid(),
    cardId: uuid().notNull(),
    amountKrw: integer().notNull(),
    items: jsonb().$type<OrderRecord['items']>().notNull(),
    agreement: jsonb().$type<OrderRecord['agreement']>().notNull(),
    dueDate: date().notNull(),
    replaces: jsonb().$type<OrderRecord['replaces']>(),
    stopsRenewalOf: uuid(),
    refundOf: jsonb().$type<OrderRecord['refundOf']>(),
    refundedKrw: integer().notNull(),
    refundedElsewhereKrw: integer().notNull().default(0),
    refundOrders: integer().notNull().default(0),
    gatewayRef: text(),
    declineReason: text().$type<OrderRecord['declineReason']>(),
    delayed: boolean().notNull(),
    createdAt: instant().notNull(),
    sentAt: instant(),
    firstSentAt: instant(),
    settledAt: instant(),
  },
  (table) => [
    index().on(table.profileId, table.state),
    index('orders_refunds')
      .on(table.gatewayRef)
      .where(sql`purpose = 'refund'`),
    uniqueIndex('orders_one_open_purchase')
      .on(table.profileId, sql`(agreement #>> '{plan,id}')`, table.dueDate)
      .where(sql`purpose = 'purchase' and ${IS_OPEN}`),
    uniqueIndex('orders_one_charge_per_cycle')
      .on(table.membershipId, table.dueDate)
      .where(sql`purpose <> 'refund' and ${oneOf('state', [...OPEN_STATES, 'approved'])}`),
    check('orders_amount', sql`amount_krw > 0 and refunded_krw between 0 and amount_krw`),
  ],
);

/** Only ever added to; a trigger refuses updates. The id is that of the order. */
export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    profileId: memberId(),
    membershipId: uuid(),
    amountKrw: integer().notNull(),
    status: text().$type<PaymentRecord['status']>().notNull(),
    purpose: text().$type<PaymentRecord['purpose']>().notNull(),
    gatewayRef: text(),
    paidAt: instant().notNull(),
    items: jsonb().$type<PaymentRecord['items']>().notNull(),
    plan: jsonb().$type<PaymentRecord['plan']>().notNull(),
    centerName: text().notNull(),
    card: jsonb().$type<PaymentRecord['card']>().notNull(),
    period: jsonb().$type<PaymentRecord['period']>(),
    refundOf: uuid(),
    declineReason: text().$type<PaymentRecord['declineReason']>(),
  },
  (table) => [index().on(table.profileId, table.seq)],
);

/** Only ever added to; a trigger refuses updates. */
export const timelineEvents = pgTable(
  'timeline_events',
  {
    id: uuid().notNull(),
    seq: sequence(),
    profileId: memberId(),
    membershipId: uuid().notNull(),
    at: instant().notNull(),
    emailed: boolean().notNull(),
    event: jsonb('happening').$type<MembershipEvent>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.membershipId, table.seq] })],
);

export const keyedRequests = pgTable(
  'keyed_requests',
  {
    profileId: memberId(),
    key: text().notNull(),
    fingerprint: text().notNull(),
    membershipId: uuid().notNull(),
    orderId: uuid(),
    released: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.key] })],
);
