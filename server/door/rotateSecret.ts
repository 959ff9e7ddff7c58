import { eq, sql } from 'drizzle-orm';
import { lockCatalog } from '../catalog/snapshot';
import type { Database } from '../db/open';
import { centers } from '../db/schema/catalog';

/** Voids the center's codes, printed sheets and door address at once. */
export function rotateSecret(db: Database, centerId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockCatalog(tx);
    await tx
      .update(centers)
      .set({ qrSecret: sql`default` })
      .where(eq(centers.id, centerId));
  });
}
