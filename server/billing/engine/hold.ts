import { sql } from 'drizzle-orm';
import type { Instant } from '@gym-finder/core/contract/common';
import { databaseStamp, gatewayCheck, THIS_DATABASE } from '../../db/schema/safeguards';
import type { Services } from '../../services';

const IS_ORIGINAL = sql<boolean>`exists (
  select from ${databaseStamp} where database_oid = ${THIS_DATABASE} and written_by = xmin::text)`;

/** Why billing is held, or null if it is not. */
export async function holdReason({ db, canBeHeld }: Services): Promise<string | null> {
  if (!canBeHeld) return null;
  const [state] = await db
    .select({ isOriginal: IS_ORIGINAL, missingOrderId: gatewayCheck.missingOrderId })
    .from(gatewayCheck);
  if (!state?.isOriginal) return 'This database has been restored or copied';
  const { missingOrderId } = state;
  return missingOrderId && `The gateway has the order ${missingOrderId}, which this database lacks`;
}

export async function holdForMissingOrder({ db }: Services, missingOrderId: string): Promise<void> {
  await db.update(gatewayCheck).set({ missingOrderId });
}

export async function endHold({ db }: Services, checkedAt: Instant): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.update(gatewayCheck).set({ missingOrderId: null, checkedAt });
    await tx
      .update(databaseStamp)
      .set({ databaseOid: THIS_DATABASE, writtenBy: sql`pg_current_xact_id()::xid::text` });
  });
}
