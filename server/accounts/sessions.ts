import { randomBytes } from 'node:crypto';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { batched } from '../db/batched';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import type { Database } from '../db/open';
import { profiles, sessions } from '../db/schema/accounts';
import type { Services } from '../services';
import { digestOf } from '../utils/digest';
import { secondsFromNow } from '../db/databaseTime';

const SESSION_SECONDS = 90 * 24 * 60 * 60;

export function newSession(profileId: string) {
  const token = randomBytes(32).toString('base64url');
  const row = { tokenHash: digestOf(token), profileId, expiresAt: secondsFromNow(SESSION_SECONDS) };
  return { token, row };
}

export async function startSession(db: Database, profileId: string): Promise<string> {
  const { token, row } = newSession(profileId);
  await db.insert(sessions).values(row);
  return token;
}

export async function endSession({ db }: Services, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, digestOf(token)));
}

const sessionLookUp = memoizeByOwner((db: Database) => {
  const query = db
    .select({ tokenHash: sessions.tokenHash, profileId: sessions.profileId })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.profileId))
    .where(
      and(
        sql`${sessions.tokenHash} = any(${sql.placeholder('hashes')})`,
        gt(sessions.expiresAt, sql`now()`),
        isNull(profiles.deletionRequestedAt),
      ),
    )
    .prepare('find_sessions');
  return batched<string, string>(async (hashes) => {
    const rows = await query.execute({ hashes });
    const members = new Map(rows.map((row) => [row.tokenHash, row.profileId]));
    return hashes.map((hash) => members.get(hash) ?? new Refusal('session_required'));
  });
});

export function memberOfSession({ db }: Services, token: string): Promise<string> {
  return sessionLookUp(db)(digestOf(token));
}
