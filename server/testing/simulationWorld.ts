/** What a simulated member lives among: a clock, three centers and the awkward gateway. */
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import type { PlanTerms } from '@gym-finder/core/contract/catalog';
import { idOfGatewayOrder } from '@gym-finder/core/rules/billing/orderIds';
import { MINUTE_MS, seoulDay, seoulTime } from '@gym-finder/core/rules/calendar';
import { orders } from '../db/schema/billing';
import { centers } from '../db/schema/catalog';
import type { ChargeOrder, ChargeResult } from '../ports';
import { awkwardGateway } from './gateway/awkwardGateway';
import { type Habits, usualHabits } from './gateway/habits';
import { startSandbox } from './sandbox';

export const MOODS = {
  well: {},
  declining: { declines: { '0002': 'no_reason', '4242': 'insufficient_funds' } },
  losingReplies: { losesReplies: true },
  down: { down: true },
  late: { lateArrival: { answer: 'unknown' } },
  limited: { callsPerSecond: 1 },
  deaf: { hangs: 'without_acting' },
  slow: { hangs: 'after_acting' },
  refusingForNow: { refusesRefunds: 'for_now' },
  refusingForGood: { refusesRefunds: 'for_good' },
} satisfies Record<string, Partial<Habits>>;
export type Mood = keyof typeof MOODS;

/** A charge that is on its way arrives before the clock jumps further than this. */
const LATEST_ARRIVAL_MS = 60 * MINUTE_MS;

export const pick = <Item>(items: readonly Item[], n: number) => items[n % items.length]!;

/** `met` collects the cases that are reached. */
export async function startWorld(start: string, met: Set<string>) {
  let now = new Date(`${start}T10:00:00+09:00`);
  let moves = 0;
  const service = awkwardGateway({
    now: () => now,
    // Each move is a second of its own, so that the limit does not depend on the machine's speed.
    stopwatch: () => moves * 1000,
  });
  /** The gateway's errors are swallowed, so what is wrong with a charge waits here. */
  const wrongs: string[] = [];

  async function admitsSomewhere({ tier, type }: PlanTerms) {
    const open = await sandbox.db.select().from(centers).where(eq(centers.active, true));
    return open.some(
      (center) =>
        tier === 'premium' || (center.tier === tier && center.acceptedPlanTypes.includes(type)),
    );
  }

  async function inspect({ orderId }: ChargeOrder) {
    const id = idOfGatewayOrder(orderId)!;
    const [order] = await sandbox.db.select().from(orders).where(eq(orders.id, id));
    if (!order) return wrongs.push('a charge was sent before it was stored');
    const { purpose, agreement } = order;
    if (!(await admitsSomewhere(agreement.plan))) {
      wrongs.push(`a ${purpose} was sent for a plan that admits nowhere`);
    }
    if (purpose === 'renewal' && (seoulTime(now) < '10:00' || seoulTime(now) >= '22:00')) {
      wrongs.push(`a renewal was sent at ${seoulTime(now)}`);
    }
  }

  async function charge(order: ChargeOrder): Promise<ChargeResult> {
    await inspect(order);
    world.onCharge?.(order.orderId);
    const reply = service.gateway.charge(order);
    const meanwhile = world.duringNextCharge;
    world.duringNextCharge = undefined;
    await meanwhile?.().catch((error) => wrongs.push(String(error)));
    return reply;
  }

  async function noting<Reply extends { result: string }>(
    orderId: string,
    call: () => Promise<Reply>,
  ) {
    const wasLost = world.unanswered.has(orderId);
    world.unanswered.add(orderId);
    const reply = await call();
    if (reply.result !== 'unknown' && !wasLost) world.unanswered.delete(orderId);
    return reply;
  }

  const sandbox = await startSandbox({
    now: start,
    canBeHeld: true,
    wrapGateway: () => ({
      ...service.gateway,
      charge: (order) => noting(order.orderId, () => charge(order)),
      refund: (order) => noting(order.orderId, () => service.gateway.refund(order)),
    }),
  });
  const gym = await sandbox.addGym();
  const annex = await sandbox.addCenter(gym.region.id, { name: 'Annex, with no towels' });

  // A call that hangs ends as it would at the adapter's time-out, only sooner.
  const timeOuts = setInterval(service.release, 5);

  const world = {
    sandbox,
    service,
    gym,
    centers: [gym.center, annex, gym.premiumCenter],
    met,
    /** The orders whose reply is on its way, or was once lost. */
    unanswered: new Set<string>(),
    onCharge: undefined as ((orderId: string) => void) | undefined,
    /** Runs once, while the gateway has a charge and we have no answer to it. */
    duringNextCharge: undefined as (() => Promise<unknown>) | undefined,
    now: () => now,
    today: () => seoulDay(now),

    setMood(mood: Mood) {
      Object.assign(service.habits, usualHabits(), { debitCards: ['4242'] }, MOODS[mood]);
    },

    /** Never goes back. */
    async goTo(when: Date) {
      const next = new Date(Math.max(+when, +now + MINUTE_MS));
      if (+next - +now > LATEST_ARRIVAL_MS) await service.arrive();
      // The sandbox's clock ticks on, and must not cross into another hour before ours does.
      now = next.getUTCMinutes() === 59 ? new Date(+next + MINUTE_MS) : next;
      await sandbox.setClock(now.toISOString());
    },

    async bill() {
      moves++;
      expect(await sandbox.runBilling()).toMatchObject({ failed: 0, held: null });
    },

    /** Ends a move. */
    checkCharges() {
      moves++;
      expect(wrongs).toEqual([]);
    },

    async close() {
      await sandbox.close();
      clearInterval(timeOuts);
    },
  };
  world.setMood('well');
  return world;
}

export type World = Awaited<ReturnType<typeof startWorld>>;
