import { type SQL, sql } from 'drizzle-orm';
import { accountOf, type Books, byId } from '@gym-finder/core/rules/billing/books';
import { AT_ONCE, dueOn } from '@gym-finder/core/rules/billing/dueWork';
import { batched } from '../../db/batched';
import { isFaultOfOneRow } from '../../db/errors';
import { insertJson, patchJson, patchOf } from '../../db/jsonRows';
import type { Database } from '../../db/open';
import {
  cards,
  keyedRequests,
  memberships,
  NEVER_TRIED,
  orders,
  payments,
  timelineEvents,
} from '../../db/schema/billing';
import { memoizeByOwner } from '../../utils/memoizeByOwner';
import { declinesAfter } from './declineLimit';
import { LEASE_END } from './leases';
import type { StoredAccount } from './readBooks';

const LISTS = [
  'cards',
  'membershipPatches',
  'memberships',
  'orderPatches',
  'orders',
  'payments',
  'requests',
  'events',
  'notices',
] as const;
type Rows = Record<(typeof LISTS)[number], readonly object[]>;

interface Write extends Rows {
  head: Pick<StoredAccount, 'version' | 'dueOn' | 'leaseHolder' | 'declinedAt'> & {
    profileId: string;
    now: string;
    holds: boolean;
    tried: boolean;
    closes: boolean;
  };
}

/** `outdated`: somebody has written since the read. `locked`: somebody has the member's row locked. */
export type NotSaved = 'outdated' | 'locked';

const given = (name: keyof Write): SQL => sql`${sql.placeholder(name)}`;
const WON = sql`"profileId" = any(array(select profile_id from won))`;

// Unique indexes are checked row by row, so a row that gives up a place must go before its taker.
// The steps of one statement run in no set order unless one reads another, hence this idle count.
const wonAfter = (step: string): SQL =>
  sql`${WON} and (select count(*) from ${sql.raw(step)}) >= 0`;

// Waiting for one member's row would hold up the whole batch, and a connection with it. Every row
// that we add refers to the profile, and so takes this same lock on it.
const UNLOCKED = sql`
  select profile_id, tried_at from billing_accounts
  where profile_id = any(array(
    select id from profiles where id = any(array(select "profileId" from heads))
    for key share skip locked))
  for no key update skip locked`;

// An upsert always goes through the primary key.
const RAISE_VERSIONS = sql`
  insert into billing_accounts as held
    (profile_id, version, due_on, declined_at, lease_holder, lease_until, tried_at)
  select "profileId", version, "dueOn", "declinedAt", "leaseHolder",
    case when holds then ${LEASE_END} end,
    case when "dueOn" is distinct from '${sql.raw(AT_ONCE)}' then ${NEVER_TRIED}
      when tried then now() else tried_at end
  from heads join unlocked on profile_id = "profileId"
  on conflict (profile_id) do update set
    version = excluded.version,
    due_on = excluded.due_on,
    declined_at = excluded.declined_at,
    tried_at = excluded.tried_at,
    lease_holder = excluded.lease_holder,
    lease_until = case when excluded.lease_holder is not null
      then coalesce(excluded.lease_until, held.lease_until) end
  where held.version = excluded.version - 1
    and (coalesce(held.lease_holder = excluded.lease_holder, true) or held.lease_until <= now())
  returning profile_id`;

const STEPS: Record<string, SQL> = {
  heads: sql`select * from json_to_recordset(${given('head')}::json) as head("profileId" uuid,
    version int, "dueOn" date, "declinedAt" jsonb, "leaseHolder" uuid, now timestamptz,
    holds boolean, tried boolean, closes boolean)`,
  unlocked: UNLOCKED,
  won: RAISE_VERSIONS,
  closed: sql`update profiles
    set deletion_requested_at = (select now from heads where "profileId" = profiles.id)
    where id = any(array(select "profileId" from heads where closes and ${WON}))`,
  put_cards: insertJson(cards, given('cards'), WON, ['id']),
  patch_memberships: patchJson(memberships, given('membershipPatches'), WON),
  patch_orders: patchJson(orders, given('orderPatches'), WON),
  add_memberships: insertJson(memberships, given('memberships'), wonAfter('patch_memberships')),
  add_orders: insertJson(orders, given('orders'), wonAfter('patch_orders')),
  put_requests: insertJson(keyedRequests, given('requests'), WON, ['profileId', 'key']),
  add_payments: insertJson(payments, given('payments'), WON),
  add_events: insertJson(timelineEvents, given('events'), WON),
  // `offset 0` keeps this a look-up by key for each notice, as in readBooks.
  add_notices: sql`insert into notices (profile_id, recipient, language, facts, created_at)
    select "profileId", email, language, facts, now
    from jsonb_to_recordset(${given('notices')}::jsonb)
      as notice("profileId" uuid, facts jsonb, now timestamptz),
      lateral (
        select coalesce(email, parting_email) as email, language from profiles
        where id = "profileId" offset 0
      ) member
    where ${WON} and email is not null`,
};

const writerFor = memoizeByOwner((db: Database) => {
  const statement = db
    .with(...Object.entries(STEPS).map(([name, step]) => db.$with(name, {}).as(step)))
    .select({
      profileId: sql<string>`profile_id`,
      won: sql<boolean>`profile_id in (select profile_id from won)`,
    })
    .from(sql`unlocked`)
    .prepare('save_accounts');

  async function writeAll(writes: Write[]): Promise<(write: Write) => 'saved' | NotSaved> {
    const values = LISTS.map((list) => [
      list,
      JSON.stringify(
        writes.flatMap((write) =>
          write[list].map((row) => ({ profileId: write.head.profileId, ...row })),
        ),
      ),
    ]);
    const head = JSON.stringify(writes.map((write) => write.head));
    const rows = await statement.execute({ head, ...Object.fromEntries(values) });
    const unlocked = new Map(rows.map(({ profileId, won }) => [profileId, won]));
    const sent = new Set(writes);
    return (write) => {
      const won = unlocked.get(write.head.profileId);
      if (won === undefined) return 'locked';
      return won && sent.has(write) ? 'saved' : 'outdated';
    };
  }

  // A member whose row has failed a statement is saved apart until that works, to slow nobody else.
  const keptApart = new Set<string>();
  async function writeAlone(write: Write): Promise<'saved' | NotSaved> {
    const { profileId } = write.head;
    try {
      const result = (await writeAll([write]))(write);
      if (result === 'saved') keptApart.delete(profileId);
      return result;
    } catch (error) {
      if (isFaultOfOneRow(error)) keptApart.add(profileId);
      throw error;
    }
  }

  const writeInBatch = batched<Write, 'saved' | NotSaved | 'alone'>(async (writes) => {
    // At most one write per member can win, so the others need not be sent.
    const rivals = [...new Map(writes.toReversed().map((w) => [w.head.profileId, w])).values()];
    try {
      return writes.map(await writeAll(rivals));
    } catch (error) {
      if (!isFaultOfOneRow(error)) throw error;
      return writes.map(() => 'alone');
    }
  });

  return async (write: Write): Promise<'saved' | NotSaved> => {
    const result = keptApart.has(write.head.profileId) ? 'alone' : await writeInBatch(write);
    return result === 'alone' ? writeAlone(write) : result;
  };
});

export function changed<Item>(before: readonly Item[], after: readonly Item[]): Item[] {
  if (before === after) return [];
  const kept = new Set(before);
  return after.filter((item) => !kept.has(item));
}

function patchesAndNew<Row extends { id: string }>(
  before: readonly Row[],
  after: readonly Row[],
): { patches: object[]; added: Row[] } {
  const split = { patches: [] as object[], added: [] as Row[] };
  for (const row of changed(before, after)) {
    const old = byId(before, row.id);
    if (old) split.patches.push(patchOf(old, row));
    else split.added.push(row);
  }
  return split;
}

/**
 * Writes all that a decision changed in one atomic statement, provided that nobody else has
 * written since `before` was read. Returns the account as now stored.
 */
export async function saveBooks(
  db: Database,
  before: StoredAccount,
  books: Books,
  { leaseHolder, holds, tried }: Pick<Write['head'], 'leaseHolder' | 'holds' | 'tried'>,
): Promise<StoredAccount | NotSaved> {
  const { now, events, notices } = books;
  const account = accountOf(books);
  const was = before.account;
  const head = {
    leaseHolder,
    holds,
    tried,
    declinedAt: declinesAfter(before.declinedAt, changed(was.orders, account.orders)),
    profileId: account.profileId,
    now,
    version: before.version + 1,
    dueOn: dueOn(books),
    closes: account.closed && !was.closed,
  };
  const held = patchesAndNew(was.memberships, account.memberships);
  const ordered = patchesAndNew(was.orders, account.orders);
  const rows: Rows = {
    // The old default gives up its place first.
    cards: changed(was.cards, account.cards).sort(
      (a, b) => Number(a.isDefault) - Number(b.isDefault),
    ),
    membershipPatches: held.patches,
    memberships: held.added,
    orderPatches: ordered.patches,
    orders: ordered.added,
    payments: changed(was.payments, account.payments),
    requests: changed(was.requests, account.requests),
    events,
    notices: notices.map((facts) => ({ facts, now })),
  };

  const sameHead =
    head.dueOn === before.dueOn && leaseHolder === before.leaseHolder && !head.closes && !tried;
  if (sameHead && LISTS.every((list) => rows[list].length === 0)) return before;
  const result = await writerFor(db)({ head, ...rows });
  if (result !== 'saved') return result;
  const { version, declinedAt } = head;
  const leaseLive = leaseHolder !== null;
  return {
    account,
    contact: before.contact,
    declinedAt,
    version,
    dueOn: head.dueOn,
    leaseHolder,
    leaseLive,
  };
}
