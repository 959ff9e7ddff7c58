/**
 * The queue goes from empty to many thousands of rows within one billing run, so its statistics are
 * always stale. With a kept plan, or a sort and a limit, every batch would read all of it.
 */
import { and, between, gte, isNull, lte, min, or, type SQL, sql } from 'drizzle-orm';
import { secondsFromNow } from '../db/databaseTime';
import type { Database } from '../db/open';
import { notices } from '../db/schema/notices';

export const LEASE_SECONDS = 50;

export type Notice = typeof notices.$inferSelect;

// Only a member's oldest notice can be claimed, so that theirs arrive in order.
const isFree = and(
  or(isNull(notices.notBefore), lte(notices.notBefore, sql`now()`)),
  sql`notices.seq = (select min(own.seq) from notices own where own.profile_id = notices.profile_id)`,
);

/** The first notice from `from` on that is neither claimed nor waiting after a failure. */
export async function firstFreeNotice(db: Database, from: number): Promise<number | null> {
  const [first] = await db
    .select({ seq: min(notices.seq) })
    .from(notices)
    .where(and(gte(notices.seq, from), isFree));
  return first?.seq ?? null;
}

/** The free ones among `count` places from `from`, oldest first. They are ours for one lease. */
export async function claimNotices(db: Database, from: number, count: number): Promise<Notice[]> {
  const free = db
    .select({ seq: notices.seq })
    .from(notices)
    .where(and(between(notices.seq, from, from + count - 1), isFree))
    .for('update', { skipLocked: true });
  const claimed = await db
    .update(notices)
    .set({ notBefore: secondsFromNow(LEASE_SECONDS) })
    .where(sql`${notices.seq} = any(array${free})`)
    .returning();
  return claimed.sort((one, other) => one.seq - other.seq);
}

export async function settleNotices(
  db: Database,
  { done, untried }: { done: number[]; untried: number[] },
): Promise<void> {
  const among = (seqs: number[]): SQL => sql`${notices.seq} = any(${sql.param(seqs)})`;
  if (done.length > 0) await db.delete(notices).where(among(done));
  if (untried.length > 0) await db.update(notices).set({ notBefore: null }).where(among(untried));
}
