import type { CodeSent, Profile, VerifyRequest } from '@gym-finder/core/contract/accounts';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { seoulDay } from '@gym-finder/core/rules/calendar';
import { isOfAge } from '@gym-finder/core/rules/fields';
import { invalidField } from '../http/errors';
import type { Services } from '../services';
import { confirmByCode, sendCode, takeSend } from './oneTimeCodes';
import { readProfile } from './profile';

export async function sendVerificationCode(
  services: Services,
  profileId: string,
  { consent, ...identity }: VerifyRequest,
): Promise<CodeSent> {
  const member = await readProfile(services.db, profileId);
  if (member.verifiedAt) throw new Refusal('already_verified');
  const now = await services.clock.now();
  const today = seoulDay(now);
  if (identity.birthDate > today) throw invalidField('birthDate', 'must not be in the future');
  if (!isOfAge(identity.birthDate, today)) throw new Refusal('under_age');

  await takeSend(services, 'verify', profileId);
  const consentedAt = consent ? now.toISOString() : null;
  return sendCode(services, member, 'verify', { ...identity, consentedAt });
}

export function confirmVerification(
  services: Services,
  profileId: string,
  code: string,
): Promise<Profile> {
  const attempt = { profileId, code, purpose: 'verify' } as const;
  return confirmByCode(services, attempt, async ({ before, now, spend }) => {
    if (before.verifiedAt) throw new Refusal('already_verified');
    return { ...(await spend()), verifiedAt: now };
  });
}
