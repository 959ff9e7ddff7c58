import { and, inArray, isNull, sql } from 'drizzle-orm';
import type { Confirmation } from '@gym-finder/core/contract/quotes';
import { closeAccount } from '../billing/closeAccount';
import { eraseBillingTraces } from '../billing/eraseBillingTraces';
import { anonymizeCheckIns } from '../checkin/anonymizeCheckIns';
import type { Database } from '../db/open';
import { oneTimeCodes, profiles, sessions } from '../db/schema/accounts';
import { IS_OPEN } from '../db/schema/billing';
import { sandboxOutbox } from '../db/schema/sandbox';
import type { Services } from '../services';

const NO_PERSONAL_FIELDS = {
  email: null,
  passwordHash: null,
  legalName: null,
  birthDate: null,
  phone: null,
};

/** An open order may yet end in a refund, which the member is told of. */
export const MAY_BE_REFUNDED = sql`exists (
  select from orders where profile_id = profiles.id and ${IS_OPEN})`;

/** Safe to repeat. E-mails that are still queued keep their address until they are sent. */
export async function eraseMembers(db: Database, profileIds: string[]): Promise<void> {
  await db.transaction(async (tx) => {
    const isLeaving = inArray(profiles.id, profileIds);
    const partingEmail = sql`coalesce(parting_email, case when ${MAY_BE_REFUNDED} then email end)`;
    await tx
      .update(profiles)
      .set({ ...NO_PERSONAL_FIELDS, partingEmail })
      .where(isLeaving);
    for (const table of [sessions, oneTimeCodes]) {
      await tx.delete(table).where(inArray(table.profileId, profileIds));
    }
    const toldAll = tx
      .select({ id: profiles.id })
      .from(profiles)
      .where(and(isLeaving, isNull(profiles.partingEmail)));
    await tx.delete(sandboxOutbox).where(inArray(sandboxOutbox.profileId, toldAll));
    await anonymizeCheckIns(tx, profileIds);
    await eraseBillingTraces(tx, profileIds);
  });
}

export async function deleteAccount(
  services: Services,
  profileId: string,
  confirmed: Confirmation,
): Promise<void> {
  await closeAccount(services, profileId, confirmed);
  await eraseMembers(services.db, [profileId]);
}
