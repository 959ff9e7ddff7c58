import { inArray } from 'drizzle-orm';
import type { Database } from '../db/open';
import { keyedRequests } from '../db/schema/billing';

/** Erases stored replies. The timeline explains the payments, so it stays as long as they do. */
export async function eraseBillingTraces(db: Database, profileIds: string[]): Promise<void> {
  await db.delete(keyedRequests).where(inArray(keyedRequests.profileId, profileIds));
}
