import type { CheckInRequest, CheckInResult } from '@gym-finder/core/contract/checkins';
import { ENTRY_REJECTIONS } from '@gym-finder/core/contract/refusals';
import { addOnsAt } from '@gym-finder/core/rules/entry/addOnsAt';
import { decideEntry } from '@gym-finder/core/rules/entry/decideEntry';
import { readProfile } from '../accounts/profile';
import { refuseIfSpent, takeAttempt } from '../db/attempts';
import { readBooks } from '../billing/engine/readBooks';
import { checkIns } from '../db/schema/checkins';
import type { Services } from '../services';
import { endedByDeclines } from './endedByDeclines';
import { matchCode } from './matchCode';

export const WRONG_CODES = { max: 10, windowSeconds: 10 * 60 };
/** Only a rejection is counted or refused, so whoever may enter always gets in. */
export const REJECTIONS = { max: 60, windowSeconds: 60 * 60 };

type Attempt = typeof checkIns.$inferInsert;

/** The constraint refuses a second success within two hours, which is then kept as a rejection. */
async function record(services: Services, attempt: Attempt): Promise<Attempt> {
  if (attempt.reasonCode)
    await takeAttempt(services, `rejected-entry:${attempt.profileId}`, REJECTIONS);
  const [row] = await services.db
    .insert(checkIns)
    .values(attempt)
    .onConflictDoNothing()
    .returning();
  return row ?? record(services, { ...attempt, reasonCode: 'too_soon' });
}

export async function checkIn(
  services: Services,
  profileId: string,
  request: CheckInRequest,
): Promise<CheckInResult> {
  const guesses = `entry-code:${profileId}`;
  const [books, catalog, { legalName: memberName }] = await Promise.all([
    readBooks(services, profileId),
    services.catalog(),
    readProfile(services.db, profileId),
    refuseIfSpent(services, guesses, WRONG_CODES),
  ]);
  const at = books.now;
  const matches = await matchCode(catalog, request, at);
  if (matches.length === 0) await takeAttempt(services, guesses, WRONG_CODES);

  const { rejection, center, membership } = decideEntry(books, matches);
  const wasDeclined =
    rejection === 'no_membership' && (await endedByDeclines(services.db, profileId));
  const centerName = center?.name ?? null;
  const { reasonCode } = await record(services, {
    profileId,
    membershipId: membership?.id,
    centerId: center?.id,
    centerName,
    at,
    method: request.method,
    reasonCode: wasDeclined ? 'ended_by_declines' : rejection,
  });
  if (reasonCode) {
    return { result: 'rejected', reason: ENTRY_REJECTIONS[reasonCode], reasonCode, centerName, at };
  }
  const admitted = membership &&
    center && { memberName, plan: membership.agreement.plan, addOns: addOnsAt(books, center) };
  return { result: 'ok', centerName, at, admitted };
}
