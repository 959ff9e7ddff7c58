import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { ResetConfirmRequest } from '@gym-finder/core/contract/accounts';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { removeCard, savedCards } from '@gym-finder/core/rules/billing/cards';
import { applyRule } from '../billing/engine/applyRule';
import { type CodeFacts, oneTimeCodes, profiles, sessions } from '../db/schema/accounts';
import type { Services } from '../services';
import { forgetAttempts } from '../db/attempts';
import { sendCode, spendCode, takeGuess, takeSend } from './oneTimeCodes';
import { hashPassword } from './passwords';
import { hasEmail, isMember, memberWithEmail, type ProfileRow } from './profile';
import { signInAttempts } from './signIn';

/** An address may be mistyped, so a verified phone stands in for it until it is confirmed. */
function resetGoesTo({ emailConfirmedAt, phone }: ProfileRow, email: string): CodeFacts {
  return phone && !emailConfirmedAt ? { phone } : { email };
}

async function sendResetCode(services: Services, email: string): Promise<void> {
  const member = await memberWithEmail(services.db, email);
  if (member) await sendCode(services, member, 'reset', resetGoesTo(member, email));
}

export async function requestReset(services: Services, email: string): Promise<void> {
  await takeSend(services, 'reset', email);
  const sending = sendResetCode(services, email).catch((error: unknown) =>
    services.log.warn({ err: error }, 'a password reset code was not sent'),
  );
  // The time that a mail server takes would tell which addresses have an account.
  if (services.sandbox) await sending;
}

/** Spends the code, and ends every way into the account: password, sessions and other codes. */
function closeWaysIn({ db }: Services, { email, code }: ResetConfirmRequest): Promise<ProfileRow> {
  return db.transaction(async (tx) => {
    // This locks the profile first, as an erasure does. A wrong code rolls it back.
    const [member] = await tx
      .update(profiles)
      .set({ passwordHash: null })
      .where(hasEmail(email))
      .returning();
    if (!member) throw new Refusal('wrong_code');
    // The member may have verified, confirmed or changed something since the code was sent.
    const sentTo = await spendCode(tx, member.id, 'reset', code);
    if (!isDeepStrictEqual(sentTo, resetGoesTo(member, email))) throw new Refusal('wrong_code');
    for (const table of [sessions, oneTimeCodes]) {
      await tx.delete(table).where(eq(table.profileId, member.id));
    }
    return member;
  });
}

export async function confirmReset(services: Services, reset: ResetConfirmRequest): Promise<void> {
  await takeGuess(services, 'reset', reset.email);
  const passwordHash = await hashPassword(reset.password);
  const { id: profileId, verifiedAt, emailConfirmedAt } = await closeWaysIn(services, reset);
  // This may be a stranger, so the new password works only once the cards are gone.
  if (!verifiedAt && !emailConfirmedAt) {
    await applyRule(services, { profileId }, (books) => {
      for (const { id } of savedCards(books)) removeCard(books, id);
    });
  }
  await services.db.update(profiles).set({ passwordHash }).where(isMember(profileId));
  await forgetAttempts(services, signInAttempts(reset.email));
}
