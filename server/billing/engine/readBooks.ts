import { sql } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { Day } from '@gym-finder/core/contract/common';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { type Books, openBooks, type RuleContext } from '@gym-finder/core/rules/billing/books';
import type { Account } from '@gym-finder/core/rules/billing/records';
import { batched } from '../../db/batched';
import { jsonRecords } from '../../db/jsonRows';
import type { Database } from '../../db/open';
import {
  cards,
  IS_LIVE,
  IS_OPEN,
  keyedRequests,
  memberships,
  orders,
  payments,
} from '../../db/schema/billing';
import type { Services } from '../../services';
import { digestOf } from '../../utils/digest';
import { memoizeByOwner } from '../../utils/memoizeByOwner';

/** Whose account to read, and which closed records to read with it. */
export interface AccountQuery {
  profileId: string;
  membershipIds?: string[];
  /** An order, with its refunds. */
  orderId?: string;
  key?: string;
}

export interface StoredAccount {
  account: Account;
  contact: Record<'legalName' | 'phone' | 'email', string | null>;
  declinedAt: number[];
  version: number;
  dueOn: Day | null;
  leaseHolder: string | null;
  leaseLive: boolean;
}

// Every look-up is a subquery on one member's keys, so the plan holds at any size. `offset 0` stops
// the planner from flattening one into a join, for which it could read a whole table or index.
const ASKED_FOR = sql`json_to_recordset(${sql.placeholder('asked')}::json)
    as ask(place int, "profileId" uuid, "membershipIds" uuid[], "orderId" uuid, key text)
  left join lateral (
    select * from keyed_requests where profile_id = ask."profileId" and key = ask.key offset 0
  ) request on true
  cross join lateral (
    select array_agg(id) || array_agg((refund_of ->> 'chargeId')::uuid) || request.order_id as ids,
      array_agg(membership_id) || array_agg((replaces ->> 'membershipId')::uuid)
        || array_agg(stops_renewal_of) as membership_ids
    from (
      select id, refund_of, membership_id, replaces, stops_renewal_of from orders
      where profile_id = ask."profileId" and ${IS_OPEN}
      union all
      select id, refund_of, membership_id, replaces, stops_renewal_of from orders
      where profile_id = ask."profileId" and ask."orderId" is not null
        and ask."orderId" in (id, (refund_of ->> 'chargeId')::uuid)
    ) wanted
  ) named
  cross join lateral (
    select ${jsonRecords(memberships, sql`seq`)} as records, array_agg(charge_id) as charge_ids
    from memberships
    where profile_id = ask."profileId"
      and (${IS_LIVE} or id = any(ask."membershipIds" || named.membership_ids || request.membership_id))
  ) held`;

const STORED_ACCOUNT = sql<StoredAccount | null>`(
  select json_build_object(
    'version', version,
    'dueOn', due_on,
    'leaseHolder', lease_holder,
    'leaseLive', coalesce(lease_until > now(), false),
    'declinedAt', declined_at,
    'contact', json_build_object('legalName', legal_name, 'phone', phone, 'email', email),
    'account', json_build_object(
      'profileId', profiles.id,
      'verified', verified_at is not null,
      'closed', deletion_requested_at is not null,
      'memberships', held.records,
      'cards', (
        select ${jsonRecords(cards, sql`id`)} from cards where profile_id = ask."profileId"
      ),
      'orders', (
        select ${jsonRecords(orders, sql`id`)} from (
          select * from orders where id = any(named.ids || held.charge_ids) offset 0
        ) chosen where profile_id = ask."profileId"
      ),
      'payments', (
        select ${jsonRecords(payments, sql`seq`)} from payments where id = request.order_id
      ),
      'requests', (
        select ${jsonRecords(keyedRequests, sql`key`)} from (select request.*) own where key is not null
      )
    )
  )
  from billing_accounts, profiles where profile_id = ask."profileId" and id = ask."profileId"
)`;

const readerFor = memoizeByOwner((db: Database) => {
  const statement = db
    .select({ stored: STORED_ACCOUNT })
    .from(ASKED_FOR)
    .orderBy(sql`ask.place`)
    .prepare('read_accounts');
  return batched<AccountQuery, StoredAccount>(async (queries) => {
    const asked = JSON.stringify(queries.map((query, place) => ({ ...query, place })));
    const rows = await statement.execute({ asked });
    return rows.map(({ stored }) => stored ?? new Refusal('not_found'));
  });
});

/** One statement, so the account is consistent and its version vouches for all of it. */
export function readAccount(db: Database, query: AccountQuery): Promise<StoredAccount> {
  return readerFor(db)(query);
}

export async function ruleContextOf({
  clock,
  catalog,
  billingHours,
}: Services): Promise<RuleContext> {
  const [now, snapshot] = await Promise.all([clock.now(), catalog()]);
  // Time-ordered ids keep inserts at the end of each index.
  return {
    now: now.toISOString(),
    catalog: snapshot,
    billingHours,
    newId: () => newId(),
    digest: digestOf,
  };
}

/** A member's books as of now, for reading only. */
export async function readBooks(
  services: Services,
  profileId: string,
  membershipIds?: string[],
): Promise<Books> {
  const [{ account }, context] = await Promise.all([
    readAccount(services.db, { profileId, membershipIds }),
    ruleContextOf(services),
  ]);
  return openBooks(account, context);
}
