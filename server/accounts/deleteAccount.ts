import { inArray } from 'drizzle-orm';
import { closeAccount } from '../billing/closeAccount';
import { eraseBillingTraces } from '../billing/eraseBillingTraces';
import type { Database } from '../db/open';
import { oneTimeCodes, profiles, sessions } from '../db/schema/accounts';
import { checkIns } from '../db/schema/checkins';
import { sandboxOutbox } from '../db/schema/sandbox';
import type { Services } from '../services';

const NO_PERSONAL_FIELDS = {
  email: null,
  passwordHash: null,
  legalName: null,
  birthDate: null,
  phone: null,
};

/** Safe to repeat. E-mails that are still queued keep their address until they are sent. */
export async function eraseMembers(db: Database, profileIds: string[]): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.update(profiles).set(NO_PERSONAL_FIELDS).where(inArray(profiles.id, profileIds));
    for (const table of [sessions, oneTimeCodes, checkIns, sandboxOutbox]) {
      await tx.delete(table).where(inArray(table.profileId, profileIds));
    }
    await eraseBillingTraces(tx, profileIds);
  });
}

export async function deleteAccount(services: Services, profileId: string): Promise<void> {
  await closeAccount(services, profileId);
  await eraseMembers(services.db, [profileId]);
}
