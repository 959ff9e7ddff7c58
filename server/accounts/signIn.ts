import { and, eq } from 'drizzle-orm';
import type { SignedIn, SignInRequest } from '@gym-finder/core/contract/accounts';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { profiles } from '../db/schema/accounts';
import type { Services } from '../services';
import { forgetAttempts, takeAttempt } from '../db/attempts';
import { LIMITS } from './limits';
import { isPassword } from './passwords';
import { isMember, memberWithEmail, toProfile } from './profile';
import { startSession } from './sessions';

export const signInAttempts = (email: string): string => `sign-in:${email}`;

export async function signIn(
  services: Services,
  { email, password }: SignInRequest,
): Promise<SignedIn> {
  await takeAttempt(services, signInAttempts(email), LIMITS.signIn);
  const member = await memberWithEmail(services.db, email);
  const matches = await isPassword(password, member?.passwordHash);
  if (!matches || !member?.passwordHash) throw new Refusal('wrong_credentials');

  const unchanged = and(isMember(member.id), eq(profiles.passwordHash, member.passwordHash));
  const signedIn = await services.db.transaction(async (tx) => {
    // A reset that ran while the old password was being checked must not leave a session behind.
    const [row] = await tx.select().from(profiles).where(unchanged).for('share');
    if (!row) throw new Refusal('wrong_credentials');
    return { token: await startSession(tx, row.id), profile: toProfile(row) };
  });
  await forgetAttempts(services, signInAttempts(email));
  return signedIn;
}
