import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { gatewayOrderId } from '@gym-finder/core/rules/billing/orderIds';
import { isLive } from '@gym-finder/core/rules/billing/statuses';
import { plusDays } from '@gym-finder/core/rules/calendar';
import { refundByOperator } from '../billing/refundByOperator';
import { orders } from '../db/schema/billing';
import { plans } from '../db/schema/catalog';
import { ok } from './client';
import { auditFindings, DECLINING_CARD, OTHER_CARD, type useScenario } from './scenario';
import { checkAgainstLedger, checkCyclesAndRefunds, Consent } from './simulationModel';

const FAULTS = [
  'approve',
  'approve',
  'approve',
  'decline',
  'lose_reply',
  'lose_reply',
  'unavailable',
  'lose_request',
] as const;

/** Plays moves for one member through the HTTP routes. Each move takes two random numbers. */
export async function startPlayer(scene: ReturnType<typeof useScenario>, start: string) {
  const { sandbox } = scene;
  await sandbox.setClock(start);
  await sandbox.setGateway('approve');
  const gym = await sandbox.addGym();
  const member = await sandbox.newMember();
  Object.assign(scene, { gym, member });
  const expiring = { expMonth: 6, expYear: Number(start.slice(0, 4)) + 1 };
  const cards = [
    member.cardId,
    (await member.addCard(DECLINING_CARD)).id,
    (await member.addCard(OTHER_CARD, expiring)).id,
  ];
  const offered = [gym.monthly, gym.premium, gym.monthly, gym.pass];
  const consent = new Consent();
  const unanswered: (() => Promise<void>)[] = [];
  let today = start;
  let losesRequests = false;

  scene.script.charge = (order) => {
    consent.sending(order.orderId);
    return losesRequests
      ? Promise.reject(new Error('lost on the way'))
      : scene.standIn.charge(order);
  };

  const pick = <Item>(items: readonly Item[], n: number) => items[n % items.length]!;
  const choice = (n: number) => ({
    planId: pick(offered, n).id,
    homeCenterId: gym.center.id,
    addOnIds: n % 3 ? [] : [gym.towel.id],
    startDate: plusDays(today, n % 5 ? 0 : n % 31),
  });
  const live = async () => (await scene.memberships('?limit=200')).filter(isLive);

  async function check() {
    const payments = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await scene.read(`/payments?limit=200${cursor && `&cursor=${cursor}`}`);
      payments.unshift(...page.items.reverse());
      cursor = page.nextCursor;
    }
    const unknown = await sandbox.db.select().from(orders).where(eq(orders.state, 'unknown'));
    checkAgainstLedger(
      payments,
      await scene.ledger(),
      unknown.map(({ id }) => gatewayOrderId(id)),
    );
    checkCyclesAndRefunds(payments);
    consent.observe(payments);
    return payments;
  }

  /** Whether the request was accepted. A refusal is fair play; a crash is not. */
  async function accepted(request: Promise<{ status: number; body: unknown }>) {
    const { status, body } = await request;
    expect(status, JSON.stringify(body)).not.toBe(500);
    return status === 200;
  }

  /** As the app does, keeps the key until the outcome is known. */
  async function confirm(url: string, body: { expectedTotalKrw: number }, key = randomUUID()) {
    consent.confirming.push(body.expectedTotalKrw);
    const forget = () =>
      void consent.confirming.splice(consent.confirming.indexOf(body.expectedTotalKrw), 1);
    const answer = member.pay(url, body, key);
    await accepted(answer);
    if ((await answer).status !== 202) return forget();
    unanswered.push(() => confirm(url, body, key).then(forget));
  }

  async function goTo(day: string, billing: boolean) {
    today = day > today ? day : today;
    await sandbox.setClock(today);
    if (billing) expect((await sandbox.runBilling()).failed).toBe(0);
  }

  const onMembership =
    (move: (path: string, membership: any, n: number) => Promise<unknown>) =>
    async (which: number, n: number) => {
      const membership = pick<any>(await live(), which);
      if (membership) await move(`/memberships/${membership.id}`, membership, n);
    };

  const moves = {
    async buy(card: number, n: number) {
      if ((await live()).length >= 3) return;
      await confirm(
        '/memberships',
        await member.purchaseBody({ ...choice(n), cardId: pick([...cards, cards[0]], card) }),
      );
    },
    repeat: async () => unanswered.shift()?.(),
    cancel: onMembership(async (path, { id }) => {
      if (await accepted(member.post(`${path}/cancel`))) consent.cancel(id);
    }),
    resume: onMembership(async (path, { id }) => {
      if (await accepted(member.post(`${path}/resume`))) consent.resume(id);
    }),
    change: onMembership(async (path, { id }, n) => {
      const quote = await ok(member.post(`${path}/change-quote`, choice(n)));
      const body = {
        ...choice(n),
        expectedTotalKrw: quote.totalKrw,
        expectedRefundKrw: quote.refundKrw,
        resume: true,
      };
      if (quote.applies === 'new_purchase') return confirm(`${path}/change`, body);
      if (!(await accepted(member.pay(`${path}/change`, body)))) return;
      consent.resume(id);
      consent.changed(id, quote.totalKrw);
    }),
    withdraw: onMembership(async (path, { id }) => {
      if (await accepted(member.delete(`${path}/change`))) consent.changed(id, undefined);
    }),
    swapCard: onMembership((path, _, n) =>
      accepted(member.post(`${path}/card`, { cardId: pick(cards, n) })),
    ),
    async payNow(_: number, n: number) {
      const [due] = await scene.memberships('?status=past_due');
      if (due) await accepted(member.pay(`/memberships/${due.id}/pay`, { cardId: pick(cards, n) }));
    },
    async reprice(plan: number, n: number) {
      await sandbox.db
        .update(plans)
        .set({ priceKrw: 40_000 + (n % 150) * 1_001 })
        .where(eq(plans.id, pick(offered, plan).id));
    },
    async refundByHand(which: number, n: number) {
      const charge = (await scene.payments())
        .filter(({ status }) => status === 'succeeded')
        .at(-1 - (which % 2));
      if (!charge) return;
      const asked = { amountKrw: 1 + ((n * 97) % charge.amountKrw), reason: 'Goodwill' };
      await refundByOperator(sandbox.services, charge.id, asked).catch((error) =>
        expect(error).toBeInstanceOf(Refusal),
      );
    },
    async flipGateway(n: number) {
      const fault = pick(FAULTS, n);
      losesRequests = fault === 'lose_request';
      await sandbox.setGateway(fault === 'lose_request' ? 'approve' : fault);
    },
    wait: (_: number, n: number) => goTo(plusDays(today, n % 4), true),
    outage: (_: number, n: number) => goTo(plusDays(today, n % 45), false),
    async nextCharge(_: number, n: number) {
      const dates = (await live()).flatMap(({ nextCharge }) => nextCharge?.date ?? []).sort();
      await goTo(dates[0] ?? plusDays(today, n % 20), true);
    },
    /** The costliest moment to leave: the charge went through, and we do not know it yet. */
    async cancelMidCharge(_: number, n: number) {
      await moves.flipGateway(FAULTS.indexOf('lose_reply'));
      await moves.nextCharge(0, n);
      await check();
      await moves.cancel(
        (await live()).findIndex(({ paymentInProgress }) => paymentInProgress),
        n,
      );
      await moves.flipGateway(0);
    },
  };

  return {
    moves,
    check,
    today: () => today,
    /** With the gateway well again, nothing may stay open or unrefunded. */
    async finish() {
      await moves.flipGateway(0);
      for (let days = 0; days < 2; days++) await goTo(plusDays(today, 1), true).then(check);
      const payments = await check();
      const chargedAfterCancel = consent.checkRefundedAfterCancel(payments);
      expect(await auditFindings(sandbox), 'nothing is left open').toEqual([]);
      return { payments, chargedAfterCancel };
    },
  };
}

export type Move = keyof Awaited<ReturnType<typeof startPlayer>>['moves'];
