import { and, eq, gte, sql } from 'drizzle-orm';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { attempts } from './schema/accounts';
import type { Services } from '../services';
import { digestOf } from '../utils/digest';
import { secondsFromNow } from './databaseTime';

export interface AttemptLimit {
  max: number;
  windowSeconds: number;
}

const isOver = sql`${attempts.expiresAt} <= now()`;
const retryAfterSeconds = sql<number>`ceil(extract(epoch from ${attempts.expiresAt} - now()))::int`;

/** Counts one attempt, and refuses it if `max` were made since the window's first. */
export async function takeAttempt(
  { db }: Services,
  key: string,
  { max, windowSeconds }: AttemptLimit,
): Promise<void> {
  const [taken] = await db
    .insert(attempts)
    .values({ keyHash: digestOf(key), count: 1, expiresAt: secondsFromNow(windowSeconds) })
    .onConflictDoUpdate({
      target: attempts.keyHash,
      set: {
        count: sql`case when ${isOver} then 1 else ${attempts.count} + 1 end`,
        expiresAt: sql`case when ${isOver} then excluded.expires_at else ${attempts.expiresAt} end`,
      },
    })
    .returning({ count: attempts.count, retryAfterSeconds });
  if (taken && taken.count > max) {
    throw new Refusal('too_many_attempts', { retryAfterSeconds: taken.retryAfterSeconds });
  }
}

/** Refuses as `takeAttempt` would, without counting. For limits on failures alone. */
export async function refuseIfSpent(
  { db }: Services,
  key: string,
  { max }: AttemptLimit,
): Promise<void> {
  const [spent] = await db
    .select({ retryAfterSeconds })
    .from(attempts)
    .where(and(eq(attempts.keyHash, digestOf(key)), gte(attempts.count, max), sql`not ${isOver}`));
  if (spent) throw new Refusal('too_many_attempts', spent);
}

export async function forgetAttempts({ db }: Services, key: string): Promise<void> {
  await db.delete(attempts).where(eq(attempts.keyHash, digestOf(key)));
}
