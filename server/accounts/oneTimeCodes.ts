import { randomInt } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { VerifyRequest } from '@gym-finder/core/contract/accounts';
import { Refusal } from '@gym-finder/core/contract/refusals';
import type { Database } from '../db/open';
import { oneTimeCodes } from '../db/schema/accounts';
import type { Services } from '../services';
import { forgetAttempts, takeAttempt } from '../db/attempts';
import { LIMITS } from './limits';
import { digestOf } from '../utils/digest';
import { secondsFromNow } from '../db/databaseTime';

export const CODE_MINUTES = 10;

type CodeRow = typeof oneTimeCodes.$inferSelect;
type Purpose = CodeRow['purpose'];

/** `who` is whatever the requests name the account by, which need not exist. */
export async function takeSend(services: Services, purpose: Purpose, who: string): Promise<void> {
  await takeAttempt(services, `${purpose}-send:${who}`, LIMITS.codeSends);
  await forgetAttempts(services, `${purpose}-guess:${who}`);
}

export async function takeGuess(services: Services, purpose: Purpose, who: string): Promise<void> {
  await takeAttempt(services, `${purpose}-guess:${who}`, LIMITS.codeGuesses);
  await takeAttempt(services, `${purpose}-daily-guess:${who}`, LIMITS.dailyCodeGuesses);
}

/** Replaces the member's earlier code for this purpose. */
export async function issueCode(
  db: Database,
  profileId: string,
  purpose: Purpose,
  identity: VerifyRequest | null = null,
): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = digestOf(profileId + code);
  const fresh = { codeHash, identity, expiresAt: secondsFromNow(CODE_MINUTES * 60) };
  await db
    .insert(oneTimeCodes)
    .values({ profileId, purpose, ...fresh })
    .onConflictDoUpdate({ target: [oneTimeCodes.profileId, oneTimeCodes.purpose], set: fresh });
  return code;
}

export async function spendCode(
  tx: Database,
  profileId: string,
  purpose: Purpose,
  code: string,
): Promise<CodeRow> {
  const [spent] = await tx
    .delete(oneTimeCodes)
    .where(
      and(
        eq(oneTimeCodes.profileId, profileId),
        eq(oneTimeCodes.purpose, purpose),
        eq(oneTimeCodes.codeHash, digestOf(profileId + code)),
        gt(oneTimeCodes.expiresAt, sql`now()`),
      ),
    )
    .returning();
  if (!spent) throw new Refusal('wrong_code');
  return spent;
}
