import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { plusDays } from '@gym-finder/core/rules/calendar';
import { runBilling } from '../../runBilling';
import { useAwkwardScenario } from '../../testing/awkwardScenario';
import { ok } from '../../testing/client';
import { auditFindings, DECLINING_CARD, OTHER_CARD, refusal } from '../../testing/scenario';
import { DECLINE_LIMIT } from '../engine/declineLimit';

const { scene, world, moved } = useAwkwardScenario();
const FIRST = '03-10 succeeded 59000';
const at = (time: string, day = '04-10') => `2027-${day}T${time}:00+09:00`;
const billAt = async (when: string) => (
  await scene.sandbox.setClock(when),
  scene.sandbox.runBilling()
);

async function subscribeMany(count: number) {
  const members = await scene.sandbox.newMembers(count);
  await Promise.all(members.map((member) => member.buy(scene.sub())));
  await scene.sandbox.runBilling();
  await scene.sandbox.setClock('2027-04-10');
  return members;
}

describe('billing hours', () => {
  it("keep a debit card clear of its bank's nightly maintenance", async () => {
    const path = await scene.buy(scene.sub());
    world.habits.debitCards = ['4242'];
    for (const time of ['00:00', '00:20', '09:59']) await billAt(at(time));
    expect(await scene.history()).toEqual([FIRST]);
    expect((await scene.read(path)).status).toBe('active');
    await billAt(at('10:00'));
    expect(await scene.history()).toEqual([FIRST, '04-10 succeeded 59000']);
  });

  it('hold back reminders and delayed renewals at night, but not refunds', async () => {
    const path = await scene.buy(scene.sub());
    const pass = await scene.buy(scene.pass());
    await billAt(at('22:00', '04-07'));
    expect(await scene.timeline(path)).not.toContain('renewal_reminder');
    await billAt(at('21:00'));
    await scene.sandbox.setClock(at('21:59', '05-10'));
    world.habits.down = true;
    await scene.sandbox.runBilling();
    await ok(scene.member.post(`${pass}/cancel`));
    world.habits.down = false;
    expect(await billAt(at('22:01', '05-10'))).toMatchObject({ charged: 0, refunded: 1 });
    expect(await billAt(at('03:00', '05-11'))).toMatchObject({ accounts: 0 });
    expect(await billAt(at('10:00', '05-11'))).toMatchObject({ charged: 1 });
  });
});

describe('a charge that arrives late', () => {
  async function renewalOnItsWay() {
    const path = await scene.buy(scene.sub());
    world.habits.lateArrival = { answer: 'unknown' };
    await billAt(at('10:00'));
    world.habits.lateArrival = null;
    return path;
  }

  it('is recorded and refunded if the member cancelled and the look-up found nothing', async () => {
    const path = await renewalOnItsWay();
    await ok(scene.member.post(`${path}/cancel`));
    await scene.sandbox.runBilling();
    await scene.sandbox.setClock(at('10:01'));
    await world.arrive();
    await scene.sandbox.runBilling();
    expect(await scene.history()).toEqual([FIRST, '04-10 succeeded 59000', '04-10 refunded 59000']);
    expect((await scene.read(path)).status).toBe('canceled');
  });

  it('is not joined by a second one on another card', async () => {
    const path = await renewalOnItsWay();
    await scene.switchCard(path, OTHER_CARD);
    await billAt(at('10:05'));
    await world.arrive();
    await billAt(at('10:06'));
    expect(moved()).toEqual(['charge 59000', 'charge 59000']);
    expect((await scene.read(path)).nextBillingDate).toBe('2027-05-10');
  });

  it('is found within the hour and refunded, even after its order was closed and replaced', async () => {
    const path = await renewalOnItsWay();
    await scene.switchCard(path, OTHER_CARD);
    await billAt(at('10:11'));
    await world.arrive();
    await billAt(at('11:01'));
    expect((await scene.history()).slice(1)).toEqual([
      '04-10 succeeded 59000',
      '04-10 succeeded 59000',
      '04-10 refunded 59000',
    ]);
    expect(await scene.read(path)).toMatchObject({
      status: 'active',
      nextBillingDate: '2027-05-10',
    });
    expect(await auditFindings(scene.sandbox)).toEqual([]);
  });

  it('is refunded even if its card has expired since, and a decline was recorded', async () => {
    const card = await scene.member.addCard(OTHER_CARD, { expMonth: 4, expYear: 2027 });
    await scene.sandbox.setClock('2027-03-30');
    await scene.buy(scene.sub({ cardId: card.id }));
    world.habits.lateArrival = { answer: 'unknown' };
    await billAt(at('21:59', '04-30'));
    world.habits.lateArrival = null;
    await billAt(at('10:00', '05-01'));
    await world.arrive();
    await billAt(at('11:30', '05-01'));
    expect((await scene.history()).slice(1)).toEqual([
      '05-01 failed 59000',
      '05-01 succeeded 59000',
      '05-01 refunded 59000',
    ]);
  });

  it('is still found days later if the first try at recording it failed', async () => {
    const path = await renewalOnItsWay();
    await ok(scene.member.post(`${path}/cancel`));
    await billAt(at('10:11'));
    await world.arrive();
    const { gateway } = scene.sandbox.services;
    gateway.lookUp = async () => ({ result: 'unavailable' });
    await billAt(at('10:00', '04-15'));
    gateway.lookUp = world.gateway.lookUp;
    await billAt(at('12:00', '04-15'));
    expect(moved().slice(1)).toEqual(['charge 59000', 'refund 59000']);
  });

  it('buys nothing once the member has been told that the purchase lapsed', async () => {
    const body = await scene.member.purchaseBody(scene.sub());
    world.habits.lateArrival = { answer: 'unknown' };
    expect((await scene.member.pay('/memberships', body, 'key')).status).toBe(202);
    await billAt(at('10:16', '03-10'));
    expect(await scene.member.pay('/memberships', body, 'key')).toMatchObject(
      refusal(409, 'payment_lapsed'),
    );
    await world.arrive();
    await billAt(at('11:20', '03-10'));
    expect(moved()).toEqual(['charge 59000', 'refund 59000']);
    expect(await scene.memberships()).toEqual([]);
    expect(await scene.member.pay('/memberships', body, 'key')).toMatchObject(
      refusal(409, 'membership_ended', { refundKrw: 59_000 }),
    );
  });
});

describe('a billing run', () => {
  it('charges 300 renewals, each once, through a gateway that takes 20 calls a second', async () => {
    await subscribeMany(300);
    world.habits.callsPerSecond = 20;
    expect(await runBilling(scene.sandbox.services, { patienceMs: 5_000 })).toMatchObject({
      charged: 300,
      unsettled: 0,
      gatewayDown: false,
    });
    world.habits.callsPerSecond = Infinity;
    expect(moved()).toHaveLength(600);
  });

  it('takes a gateway that never answers for an outage, says so, and still sends e-mail', async () => {
    const [member] = await subscribeMany(100);
    await ok(
      member!.post(`/memberships/${(await ok(member!.get('/memberships'))).items[0].id}/cancel`),
    );
    const { gateway } = scene.sandbox.services;
    world.habits.hangs = 'without_acting';
    gateway.listOrders = async function* () {};
    // As an adapter's own time-out would.
    const timeOuts = setInterval(world.release, 100);
    const summary = await runBilling(scene.sandbox.services).finally(() => clearInterval(timeOuts));
    expect(summary).toMatchObject({ gatewayDown: true, declined: 0, notices: { sent: 1 } });
    expect(world.calls.charge - 100).toBeLessThan(25);
    expect(scene.sandbox.logLines.join()).toContain('nothing gets through to the gateway');

    world.habits.hangs = false;
    Object.assign(gateway, world.gateway);
    expect(await runBilling(scene.sandbox.services)).toMatchObject({ charged: 99, unsettled: 0 });
  });

  it('starts with the orders that were tried least recently, so that bad ones block nobody for long', async () => {
    const members = await subscribeMany(30);
    const unlucky = members
      .map(({ profileId }) => profileId)
      .sort()
      .slice(0, 15);
    scene.sandbox.services.gateway.charge = async (order) =>
      unlucky.includes(order.profileId) ? { result: 'not_attempted' } : world.gateway.charge(order);
    const run = () => runBilling(scene.sandbox.services, { maxInFlight: 1 });
    expect(await run()).toMatchObject({ charged: 0, gatewayDown: true });
    expect(await run()).toMatchObject({ charged: 15 });
  });

  it('does not send a renewal that was cancelled while it waited its turn', async () => {
    const members = await subscribeMany(2);
    const pathOf = async (member) =>
      `/memberships/${(await ok(member.get('/memberships'))).items[0].id}`;
    scene.sandbox.services.gateway.charge = async (order) => {
      const other = members.find(({ profileId }) => profileId !== order.profileId)!;
      await ok(other.post(`${await pathOf(other)}/cancel`));
      await sleep(1_100);
      return world.gateway.charge(order);
    };
    expect(await runBilling(scene.sandbox.services, { maxInFlight: 1 })).toMatchObject({
      charged: 1,
      refunded: 0,
      unsettled: 0,
    });
  });
});

describe('the audit', () => {
  it("reads a list that has more pages than the gateway's limit allows in a second", async () => {
    await subscribeMany(25);
    Object.assign(world.habits, { ordersPerPage: 1, callsPerSecond: 15 });
    const services = { ...scene.sandbox.services, sandbox: false };
    expect((await auditFindings({ services })).filter(({ difference }) => difference)).toEqual([]);
    expect(world.calls).toMatchObject({ turnedAway: 1, lookUp: 0 });
    world.habits.callsPerSecond = Infinity;
  });

  it('raises the alarm for an order that has been sent in vain for an hour', async () => {
    await scene.buy(scene.sub());
    world.habits.lateArrival = { answer: 'unknown' };
    const alarms = [];
    for (const time of ['10:00', '10:09', '10:18', '10:27', '10:36', '10:45', '10:54', '11:03']) {
      await billAt(at(time));
      alarms.push((await auditFindings(scene.sandbox)).some(({ alarm }) => alarm));
    }
    expect(alarms).toEqual([...Array(7).fill(false), true]);
  });
});

describe('a decline', () => {
  it('of a billing key that is gone sets past due, asks for another card, and is not sent again', async () => {
    const path = await scene.buy(scene.sub());
    world.killKey(world.ledger[0]!.token);
    await scene.sandbox.moveClock('2027-04-10');
    expect(await scene.read(path)).toMatchObject({
      status: 'past_due',
      pastDue: { reason: 'card_unusable' },
      card: { unusable: true },
    });
    expect((await scene.mails()).at(-1)!.text).toContain('please add another');
    expect(await scene.member.pay(`${path}/pay`)).toMatchObject(refusal(422, 'card_unusable'));
    await scene.sandbox.moveClock('2027-04-14');
    expect(await scene.read(path)).toMatchObject({
      status: 'canceled',
      endedBy: 'declines',
      endDate: '2027-04-10',
    });
    expect((await scene.history()).slice(1)).toEqual([
      '04-10 failed 59000',
      '04-11 failed 59000',
      '04-13 failed 59000',
    ]);
    expect(world.calls.charge).toBe(2);
  });

  it('of a dead key is mended by saving the same card again', async () => {
    const path = await scene.buy(scene.sub());
    world.killKey(world.ledger[0]!.token);
    await scene.sandbox.moveClock('2027-04-10');
    expect(await scene.member.addCard()).toMatchObject({
      id: scene.member.cardId,
      unusable: false,
    });
    await scene.member.addCard();
    expect((await scene.read('/cards')).items).toHaveLength(1);
    expect(world.billingKeys.size).toBe(1);
    await scene.sandbox.moveClock('2027-04-11');
    expect((await scene.read(path)).status).toBe('active');
  });

  it.each(['insufficient_funds', 'over_limit'] as const)(
    'for %s tells the member why, and of which card',
    async (reason) => {
      world.habits.declines['4242'] = reason;
      expect(await scene.member.tryToBuy(scene.sub())).toMatchObject(
        refusal(402, 'card_declined', {
          message: 'Card was declined',
          reason,
          card: { last4: '4242' },
        }),
      );
      expect(await scene.payments()).toMatchObject([{ declineReason: reason }]);
    },
  );

  it('is limited per member, also in a burst, and a repeat still gets its answer', async () => {
    const { id: cardId } = await scene.member.addCard(DECLINING_CARD);
    const bodies = await Promise.all(
      Array.from({ length: 30 }, (_, day) =>
        scene.member.purchaseBody(scene.pass({ cardId, startDate: plusDays('2027-03-10', day) })),
      ),
    );
    const answers = await Promise.all(
      bodies.map((body, key) => scene.member.pay('/memberships', body, `key ${key}`)),
    );
    expect(world.calls.charge).toBe(DECLINE_LIMIT.max);
    const declined = answers.findIndex(({ status }) => status === 402);
    expect(
      await scene.member.pay('/memberships', bodies[declined], `key ${declined}`),
    ).toMatchObject({ status: 402 });
    expect(await scene.member.tryToBuy(scene.sub({ cardId }))).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.anything() },
    });
  });
});
