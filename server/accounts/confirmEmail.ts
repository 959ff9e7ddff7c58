import { isDeepStrictEqual } from 'node:util';
import type { CodeSent, Profile } from '@gym-finder/core/contract/accounts';
import { Refusal } from '@gym-finder/core/contract/refusals';
import type { Services } from '../services';
import { confirmByCode, sendCode, takeSend } from './oneTimeCodes';
import { readProfile } from './profile';

export async function sendEmailCode(services: Services, profileId: string): Promise<CodeSent> {
  const member = await readProfile(services.db, profileId);
  await takeSend(services, 'confirm_email', profileId);
  return sendCode(services, member, 'confirm_email', { email: member.email });
}

/** Needs the session as well as the code, so that the mailbox's owner alone cannot confirm. */
export function confirmEmail(
  services: Services,
  profileId: string,
  code: string,
): Promise<Profile> {
  const attempt = { profileId, code, purpose: 'confirm_email' } as const;
  return confirmByCode(services, attempt, async ({ before, now, spend }) => {
    const { email, emailConfirmedAt } = before;
    // A repeat after a lost reply finds its code spent.
    if (emailConfirmedAt) return { emailConfirmedAt };
    if (!isDeepStrictEqual(await spend(), { email })) throw new Refusal('wrong_code');
    return { emailConfirmedAt: now };
  });
}
