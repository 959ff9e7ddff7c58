import { eq } from 'drizzle-orm';
import { id as idSchema } from '@gym-finder/core/contract/common';
import type { DeletionQuote } from '@gym-finder/core/contract/quotes';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { quoteDeletion } from '@gym-finder/core/rules/billing/cancellation';
import { owedRefunds } from '@gym-finder/core/rules/billing/owedRefunds';
import { sumOf } from '@gym-finder/core/rules/billing/price';
import { deleteAccount } from '../accounts/deleteAccount';
import { takeOverRenewals } from '../billing/audit/reconcile';
import { readBooks } from '../billing/engine/readBooks';
import { profiles } from '../db/schema/accounts';
import type { Services } from '../services';

/** What this run ended and refunded. */
export interface Deletion extends Omit<DeletionQuote, 'fingerprint'> {
  profileId: string;
  /** False where the member had been deleted before. */
  changed: boolean;
  refundOwedKrw: number;
}

/** The member's own "Delete my data". It takes only a profile id, which cannot fit two people. */
export async function deleteMember(services: Services, typed: string): Promise<Deletion> {
  const profileId = idSchema.safeParse(typed.trim()).data;
  if (!profileId || (await services.db.$count(profiles, eq(profiles.id, profileId))) === 0) {
    const message = `No member has the profile id ${typed}. "gym-finder member" shows it.`;
    throw new Refusal('not_found', { message });
  }
  await takeOverRenewals(services, profileId);
  const before = await readBooks(services, profileId);
  const { fingerprint, ...ended } = quoteDeletion(before);
  await deleteAccount(services, profileId, { fingerprint });
  const refundOwedKrw = sumOf(owedRefunds(await readBooks(services, profileId)));
  return { profileId, changed: !before.closed, ...ended, refundOwedKrw };
}
