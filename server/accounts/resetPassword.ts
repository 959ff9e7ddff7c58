import { eq } from 'drizzle-orm';
import type { ResetConfirmRequest } from '@gym-finder/core/contract/accounts';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { profiles, sessions } from '../db/schema/accounts';
import type { Services } from '../services';
import { forgetAttempts } from '../db/attempts';
import { resetEmail } from './codeTexts';
import { issueCode, spendCode, takeGuess, takeSend } from './oneTimeCodes';
import { hashPassword } from './passwords';
import { isMember, memberWithEmail } from './profile';
import { signInAttempts } from './signIn';

async function sendResetCode({ db, messenger }: Services, email: string): Promise<void> {
  const member = await memberWithEmail(db, email);
  if (!member) return;
  const code = await issueCode(db, member.id, 'reset');
  await messenger.send({
    channel: 'email',
    to: email,
    profileId: member.id,
    language: member.language,
    kind: 'password_reset',
    code,
    ...resetEmail(member.language, code),
  });
}

export async function requestReset(services: Services, email: string): Promise<void> {
  await takeSend(services, 'reset', email);
  const sending = sendResetCode(services, email).catch((error: unknown) =>
    services.log.error({ err: error }, 'a password reset code could not be sent'),
  );
  // The time that a mail server takes would tell which addresses have an account.
  if (services.sandbox) await sending;
}

export async function confirmReset(
  services: Services,
  { email, code, password }: ResetConfirmRequest,
): Promise<void> {
  await takeGuess(services, 'reset', email);
  const passwordHash = await hashPassword(password);
  const member = await memberWithEmail(services.db, email);
  if (!member) throw new Refusal('wrong_code');

  await services.db.transaction(async (tx) => {
    // The profile is locked first, as an erasure locks it. A wrong code rolls this back.
    await tx.update(profiles).set({ passwordHash }).where(isMember(member.id));
    await spendCode(tx, member.id, 'reset', code);
    await tx.delete(sessions).where(eq(sessions.profileId, member.id));
  });
  await forgetAttempts(services, signInAttempts(email));
}
