import type { SignedIn, SignUpRequest } from '@gym-finder/core/contract/accounts';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { profiles } from '../db/schema/accounts';
import type { Services } from '../services';
import { hashPassword } from './passwords';
import { toProfile } from './profile';
import { startSession } from './sessions';

export async function signUp(
  { db, clock }: Services,
  { email, password, language }: SignUpRequest,
): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  const createdAt = (await clock.now()).toISOString();
  return db.transaction(async (tx) => {
    const [row] = await tx
      .insert(profiles)
      .values({ email, passwordHash, language, createdAt })
      .onConflictDoNothing()
      .returning();
    if (!row) throw new Refusal('email_taken');
    return { token: await startSession(tx, row.id), profile: toProfile(row) };
  });
}
