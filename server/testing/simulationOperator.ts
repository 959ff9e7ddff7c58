/** What the operator does in the simulation: to the catalogue, and to one member's money. */
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import type { Payment } from '@gym-finder/core/contract/payments';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { owedRefunds } from '@gym-finder/core/rules/billing/owedRefunds';
import { readBooks } from '../billing/engine/readBooks';
import { refundByOperator } from '../billing/refundByOperator';
import { centers, plans } from '../db/schema/catalog';
import { pick, type World } from './simulationWorld';

const CLOSURES: Partial<typeof centers.$inferInsert>[] = [
  { active: false },
  { tier: 'premium' },
  { acceptedPlanTypes: ['period'] },
];

/** A number that names none of the centers, and so closes them all. */
export const EVERY_CENTER = 4;

export function operatorOf(world: World, profileId: string, payments: () => Promise<Payment[]>) {
  const { sandbox, service, gym, met } = world;
  const { db, services } = sandbox;
  /** Refunds made in the gateway's console, which wait while it is down or one of ours is in doubt. */
  let unrecorded: { chargeId: string; orderId: string; amountKrw: number }[] = [];

  const recentCharge = async (which: number) =>
    (await payments()).filter(({ status }) => status === 'succeeded').at(-1 - (which % 2));

  async function recordConsoleRefunds() {
    for (const refund of unrecorded) {
      const { chargeId, orderId, amountKrw } = refund;
      try {
        const request = { amountKrw, reason: 'In the console', outside: { orderId } };
        await refundByOperator(services, chargeId, request);
        unrecorded = unrecorded.filter((other) => other !== refund);
        met.add('a console refund was recorded');
      } catch (error) {
        const cause = error instanceof Refusal ? error.code : String(error);
        expect(cause).toMatch(/payment_in_progress|did not list its orders/);
      }
    }
  }

  const moves = {
    async reprice(plan: number, n: number) {
      await db
        .update(plans)
        .set({ priceKrw: 40_000 + (n % 150) * 1_001 })
        .where(eq(plans.id, pick([gym.monthly, gym.premium, gym.pass], plan).id));
    },
    async close(which: number, n: number) {
      const one = world.centers[which % (EVERY_CENTER + 1)];
      await db
        .update(centers)
        .set(pick(CLOSURES, n))
        .where(one && eq(centers.id, one.id));
    },
    async reopen() {
      for (const { id, active, tier, acceptedPlanTypes } of world.centers) {
        await db.update(centers).set({ active, tier, acceptedPlanTypes }).where(eq(centers.id, id));
      }
    },
    async refundByHand(which: number, n: number) {
      const charge = await recentCharge(which);
      if (!charge) return;
      const asked = { amountKrw: 1 + ((n * 97) % charge.amountKrw), reason: 'Goodwill' };
      await refundByOperator(services, charge.id, asked).catch((error) =>
        expect(error).toBeInstanceOf(Refusal),
      );
    },
    async refundInConsole(which: number, n: number) {
      const charge = await recentCharge(which);
      const balanceKrw = charge ? service.balanceOf(charge.gatewayRef!) : 0;
      if (!charge || balanceKrw === 0) return;
      const amountKrw = n % 2 ? balanceKrw : 1 + ((n * 97) % balanceKrw);
      const { orderId } = await service.refundInConsole(charge.gatewayRef!, amountKrw);
      unrecorded.push({ chargeId: charge.id, orderId, amountKrw });
      await recordConsoleRefunds();
    },
  };

  return {
    moves,
    isUnrecorded: (orderId: string) => unrecorded.some((refund) => refund.orderId === orderId),
    /** Records what is left to record, and pays by bank transfer what the gateway never will. */
    async tidyBooks() {
      await recordConsoleRefunds();
      const owed = owedRefunds(await readBooks(services, profileId));
      const hopeless = owed.filter(({ refundOf }) => refundOf.sendFrom === null);
      for (const chargeId of new Set(hopeless.map(({ refundOf }) => refundOf.chargeId))) {
        await refundByOperator(services, chargeId, { reason: randomUUID(), outside: {} });
        met.add('a refund was refused for good');
      }
    },
  };
}
