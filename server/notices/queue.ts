import { and, gt, isNull, lte, or, sql } from 'drizzle-orm';
import { secondsFromNow } from '../accounts/secrets';
import { oncePer } from '../db/batched';
import type { Database } from '../db/open';
import { notices } from '../db/schema/notices';

export const LEASE_SECONDS = 50;

export type Notice = typeof notices.$inferSelect;

const statementsOf = oncePer((db: Database) => {
  const free = db
    .select({ seq: notices.seq })
    .from(notices)
    .where(
      and(
        gt(notices.seq, sql.placeholder('after')),
        or(isNull(notices.notBefore), lte(notices.notBefore, sql`now()`)),
      ),
    )
    .orderBy(notices.seq)
    .limit(sql.placeholder('limit'))
    .for('update', { skipLocked: true });
  const isNamed = sql`${notices.seq} = any(${sql.placeholder('seqs')})`;
  return {
    claim: db
      .update(notices)
      .set({ notBefore: secondsFromNow(LEASE_SECONDS) })
      .where(sql`${notices.seq} = any(array${free})`)
      .returning()
      .prepare('claim_notices'),
    remove: db.delete(notices).where(isNamed).prepare('remove_notices'),
    release: db.update(notices).set({ notBefore: null }).where(isNamed).prepare('release_notices'),
  };
});

/** Oldest first. Nobody else takes them until the lease ends. */
export async function claimNotices(db: Database, after: number, limit: number): Promise<Notice[]> {
  const claimed = await statementsOf(db).claim.execute({ after, limit });
  return claimed.sort((one, other) => one.seq - other.seq);
}

export async function settleNotices(
  db: Database,
  { sent, untried }: { sent: number[]; untried: number[] },
): Promise<void> {
  const { remove, release } = statementsOf(db);
  if (sent.length > 0) await remove.execute({ seqs: sent });
  if (untried.length > 0) await release.execute({ seqs: untried });
}
