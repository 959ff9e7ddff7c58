import { and, eq, inArray, sql } from 'drizzle-orm';
import { memoizeByOwner } from '../../utils/memoizeByOwner';
import { billingAccounts } from '../../db/schema/billing';
import type { Services } from '../../services';

// Leases run on real time. A living process renews its own, so a dead one's lapse quickly.
const LEASE_SECONDS = 15;
const RENEW_EVERY_MS = 3_000;
const TRUSTED_FOR_MS = 10_000;

export const LEASE_END = sql.raw(`now() + interval '${LEASE_SECONDS} seconds'`);

export interface Lease {
  profileId: string;
  holder: string;
  /** When the statement that last confirmed it was sent, by `performance.now()`. */
  confirmedAt: number;
}

/** False if this process has stalled so long that another may have taken over. */
export function isStillHeld(lease: Lease): boolean {
  return performance.now() - lease.confirmedAt < TRUSTED_FOR_MS;
}

async function renew({ db }: Services, leases: Lease[]): Promise<void> {
  const sentAt = performance.now();
  const { profileId, leaseHolder } = billingAccounts;
  const ids = sql.param(leases.map((lease) => lease.profileId));
  const holders = sql.param([...new Set(leases.map((lease) => lease.holder))]);
  // A locked row is being saved, and waiting for it could deadlock with that batch.
  const mine = db
    .select({ profileId })
    .from(billingAccounts)
    .where(sql`${profileId} = any(${ids}::uuid[]) and ${leaseHolder} = any(${holders}::uuid[])`)
    .for('update', { skipLocked: true });
  const rows = await db
    .update(billingAccounts)
    .set({ leaseUntil: LEASE_END })
    .where(inArray(profileId, mine))
    .returning({ profileId, leaseHolder });
  const renewed = new Map(rows.map((row) => [row.profileId, row.leaseHolder]));
  for (const lease of leases) {
    if (renewed.get(lease.profileId) === lease.holder) lease.confirmedAt = sentAt;
  }
}

const heldBy = memoizeByOwner<Services, { leases: Set<Lease>; timer?: NodeJS.Timeout }>(() => ({
  leases: new Set(),
}));

/** Keeps a lease alive for as long as `work` takes. */
export async function keepingAlive(
  services: Services,
  lease: Lease,
  work: () => Promise<void>,
): Promise<void> {
  const held = heldBy(services);
  held.leases.add(lease);
  held.timer ??= setInterval(() => {
    renew(services, [...held.leases]).catch((err: unknown) =>
      services.log.warn({ err }, 'could not renew billing leases'),
    );
  }, RENEW_EVERY_MS);
  try {
    await work();
  } finally {
    held.leases.delete(lease);
    if (held.leases.size === 0) {
      clearInterval(held.timer);
      held.timer = undefined;
    }
  }
}

/** After a failure, lets the next job in without waiting for the lease to lapse. */
export async function giveUp({ db }: Services, lease: Lease): Promise<void> {
  const { profileId, leaseHolder, version } = billingAccounts;
  await db
    .update(billingAccounts)
    .set({ leaseHolder: null, leaseUntil: null, version: sql`${version} + 1` })
    .where(and(eq(profileId, lease.profileId), eq(leaseHolder, lease.holder)));
}
