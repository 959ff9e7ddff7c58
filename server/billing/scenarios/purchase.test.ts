import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { addOns, centers, plans } from '../../db/schema/catalog';
import { ok } from '../../testing/client';
import { DECLINING_CARD, refusal, useScenario } from '../../testing/scenario';

const scene = useScenario();
const setPlan = (id, values) => scene.sandbox.db.update(plans).set(values).where(eq(plans.id, id));
const confirm = (body, key = 'key') => scene.member.pay('/memberships', body, key);

describe('a purchase', () => {
  it('charges the plan and its add-ons for every month, and gives a receipt', async () => {
    const { membership, payment } = await scene.member.buy(scene.pass());
    expect(membership).toMatchObject({
      status: 'active',
      endDate: '2027-06-09',
      nextBillingDate: null,
    });
    expect(await scene.read(`/payments/${payment.id}`)).toMatchObject({
      status: 'succeeded',
      amountKrw: 165_000,
      vatKrw: 15_000,
      membershipId: membership.id,
      items: [{ amountKrw: 150_000 }, { amountKrw: 15_000 }],
      period: { start: '2027-03-10', end: '2027-06-09' },
    });
    expect(await scene.ledger()).toMatchObject([{ orderId: payment.orderId, amountKrw: 165_000 }]);
    expect(await scene.mails()).toHaveLength(1);
  });

  it('for a later day is paid now, and starts and ends at midnight with no billing run', async () => {
    await scene.buy(scene.pass({ startDate: '2027-04-09' }));
    expect(await scene.history()).toEqual(['03-10 succeeded 165000']);
    expect(await scene.memberships('?startDate=2027-04-09')).toHaveLength(1);
    expect(await scene.memberships('?startDate=2027-04-08')).toEqual([]);
    for (const [when, status] of [
      ['2027-04-08T23:59:00+09:00', 'scheduled'],
      ['2027-04-09T00:00:00+09:00', 'active'],
      ['2027-07-08T23:59:00+09:00', 'active'],
      ['2027-07-09T00:00:00+09:00', 'ended'],
    ]) {
      await scene.sandbox.setClock(when);
      for (const asked of ['scheduled', 'active', 'ended']) {
        expect(await scene.memberships(`?status=${asked}`)).toMatchObject(
          asked === status ? [{ status }] : [],
        );
      }
    }
  });

  it('that is declined leaves a failed payment and no membership, also when repeated', async () => {
    const card = await scene.member.addCard(DECLINING_CARD);
    const body = await scene.member.purchaseBody(scene.sub({ cardId: card.id }));
    const declined = refusal(402, 'card_declined', { message: 'Card was declined' });
    expect(await confirm(body)).toMatchObject(declined);
    expect(await confirm(body)).toMatchObject(declined);
    expect(await scene.payments()).toMatchObject([{ status: 'failed', membershipId: null }]);
    expect(await scene.memberships()).toEqual([]);
  });

  it('needs verification, then a card', async () => {
    const body = await scene.member.purchaseBody(scene.sub());
    const newcomer = await scene.sandbox.signUp();
    expect(await newcomer.pay('/memberships', body)).toMatchObject(
      refusal(403, 'verification_required'),
    );
    await newcomer.verify();
    expect(await newcomer.pay('/memberships', body)).toMatchObject(refusal(403, 'card_required'));
  });

  it('is refused, with nothing charged, for each choice that does not hold', async () => {
    const { sandbox, gym, member } = scene;
    const body = await member.purchaseBody(scene.pass());
    const elsewhere = await sandbox.addGym();
    const monthlyOnly = await sandbox.addCenter(gym.region.id, { acceptedPlanTypes: ['monthly'] });
    const expiring = await member.addCard(undefined, { expMonth: 3, expYear: 2027 });
    for (const [patch, code] of [
      [{ startDate: '2027-03-09' }, 'start_date_out_of_range'],
      [{ startDate: '2027-04-10' }, 'start_date_out_of_range'],
      [{ homeCenterId: gym.premiumCenter.id }, 'plan_unavailable'],
      [{ homeCenterId: monthlyOnly.id }, 'plan_unavailable'],
      [{ planId: elsewhere.premium.id }, 'plan_unavailable'],
      [{ addOnIds: [elsewhere.towel.id] }, 'add_on_unavailable'],
    ] as const) {
      expect(await confirm({ ...body, ...patch })).toMatchObject(refusal(422, code));
    }
    await sandbox.setClock('2027-04-01');
    const inApril = { ...body, startDate: '2027-04-01' };
    expect(await confirm({ ...inApril, cardId: expiring.id })).toMatchObject(
      refusal(422, 'card_expired'),
    );
    await setPlan(gym.pass.id, { active: false });
    expect(await confirm(inApril)).toMatchObject(refusal(422, 'plan_unavailable'));
    expect(await scene.ledger()).toEqual([]);
  });

  it('counts an add-on once, however often it is named', async () => {
    const { payment } = await scene.member.buy(
      scene.pass({ addOnIds: [scene.gym.towel.id, scene.gym.towel.id] }),
    );
    expect(payment.amountKrw).toBe(165_000);
  });

  it('warns of an overlap and offers the day after it, when that is within 30 days', async () => {
    const path = await scene.buy(scene.sub());
    const quote = () => ok(scene.member.post('/quotes', scene.pass({ startDate: '2027-03-20' })));
    expect(await quote()).toMatchObject({
      overlaps: [{ endDate: null }],
      startAfterOverlaps: null,
    });
    await ok(scene.member.post(`${path}/cancel`));
    expect(await quote()).toMatchObject({
      overlaps: [{ endDate: '2027-04-09' }],
      startAfterOverlaps: null,
    });
    await scene.sandbox.setClock('2027-03-11');
    expect(await quote()).toMatchObject({ startAfterOverlaps: '2027-04-10' });
  });

  it('is a duplicate with the same plan and start, or as a second renewing subscription', async () => {
    await scene.buy(scene.pass());
    await scene.buy(scene.sub());
    const duplicate = refusal(409, 'duplicate_purchase');
    expect(await scene.member.tryToBuy(scene.pass({ addOnIds: [] }))).toMatchObject(duplicate);
    expect(await scene.member.tryToBuy(scene.sub({ startDate: '2027-03-20' }))).toMatchObject(
      duplicate,
    );
    expect((await scene.member.tryToBuy(scene.pass({ startDate: '2027-03-11' }))).status).toBe(201);
  });

  it('charges nothing until a changed price is confirmed, then keeps its price', async () => {
    const body = await scene.member.purchaseBody(scene.sub());
    await setPlan(scene.gym.monthly.id, { priceKrw: 69_000 });
    expect(await confirm(body)).toMatchObject(refusal(409, 'price_changed', { totalKrw: 69_000 }));
    expect((await confirm({ ...body, expectedTotalKrw: 69_000 })).status).toBe(201);
    await setPlan(scene.gym.monthly.id, { priceKrw: 89_000, active: false });
    await scene.sandbox.moveClock('2027-04-10');
    expect(await scene.history()).toEqual(['03-10 succeeded 69000', '04-10 succeeded 69000']);
  });

  it('keeps its receipt whatever the operator edits or deletes', async () => {
    const { membership, payment } = await scene.member.buy(scene.pass());
    await scene.sandbox.db.delete(addOns);
    await scene.sandbox.db.update(centers).set({ active: false });
    await scene.sandbox.db.delete(plans);
    expect(await scene.payments()).toEqual([payment]);
    expect(await scene.memberships()).toEqual([
      {
        ...membership,
        admits: { centerCount: 0, regionIds: [] },
        closure: { endsOn: null, ofChange: false },
      },
    ]);
  });

  it('is listed newest first, page by page', async () => {
    for (const day of [11, 12, 13]) await scene.buy(scene.pass({ startDate: `2027-03-${day}` }));
    const first = await scene.read('/memberships?limit=2');
    const second = await scene.read(`/memberships?limit=2&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(({ startDate }) => startDate.slice(8))).toEqual([
      '13',
      '12',
      '11',
    ]);
    expect(second.nextCursor).toBeNull();
  });
});

describe('an interrupted purchase', () => {
  const expectOnePurchase = async () => {
    expect(await scene.ledger()).toMatchObject([{ kind: 'charge', result: 'approved' }]);
    expect(await scene.memberships()).toHaveLength(1);
    expect(await scene.payments()).toHaveLength(1);
  };

  it('is finished by repeating its request, weeks later too', async () => {
    const body = await scene.member.purchaseBody(scene.pass());
    const first = await confirm(body);
    await scene.sandbox.moveClock('2027-04-15');
    expect(await confirm(body)).toMatchObject({ status: 201, body: first.body });
    expect(await confirm({ ...body, addOnIds: [] })).toMatchObject(
      refusal(422, 'idempotency_key_reused'),
    );
    await expectOnePurchase();
  });

  it('answers "processing" while a slow gateway outlasts the lease, then succeeds once', async () => {
    await scene.sandbox.setGateway('approve', 17_000);
    const body = await scene.member.purchaseBody(scene.sub());
    scene.script.lookUp = () => expect.unreachable('a call that is under way is waited for');
    expect(await confirm(body)).toMatchObject({ status: 202, body: { state: 'processing' } });
    expect(await confirm(body, 'another')).toMatchObject(refusal(409, 'duplicate_purchase'));
    await expect
      .poll(async () => (await confirm(body)).status, { timeout: 30_000, interval: 250 })
      .toBe(201);
    expect(scene.sandbox.logLines.filter((line) => line.includes('gateway call failed'))).toEqual(
      [],
    );
    await expectOnePurchase();
  });

  it('is found by its order id when the reply is lost', async () => {
    await scene.sandbox.setGateway('lose_reply');
    const body = await scene.member.purchaseBody(scene.sub());
    expect((await confirm(body)).status).toBe(202);
    expect((await confirm(body)).status).toBe(201);
    await expectOnePurchase();
  });

  it('is settled by a billing run if the member never returns, and starts on that day', async () => {
    await scene.sandbox.setGateway('lose_reply');
    await scene.member.tryToBuy(scene.sub());
    await scene.sandbox.setClock('2027-03-12');
    await scene.sandbox.runBilling();
    expect(await scene.memberships()).toMatchObject([
      { startDate: '2027-03-12', nextBillingDate: '2027-04-12' },
    ]);
    await expectOnePurchase();
  });

  it('stays unknown while the gateway cannot be asked', async () => {
    await scene.sandbox.setGateway('lose_reply');
    const body = await scene.member.purchaseBody(scene.sub());
    await confirm(body);
    await scene.sandbox.setGateway('unavailable');
    expect((await confirm(body)).status).toBe(202);
    expect(await scene.member.delete(`/cards/${scene.member.cardId}`)).toMatchObject(
      refusal(409, 'card_in_use'),
    );
    await scene.sandbox.setGateway('approve');
    expect((await confirm(body)).status).toBe(201);
    await expectOnePurchase();
  });

  it('is not charged later by itself after a 503, and its key can be used again', async () => {
    await scene.sandbox.setGateway('unavailable');
    const body = await scene.member.purchaseBody(scene.sub());
    expect(await confirm(body)).toMatchObject(refusal(503, 'gateway_unavailable'));
    await scene.sandbox.setGateway('approve');
    await scene.sandbox.runBilling();
    expect(await scene.ledger()).toEqual([]);
    expect((await confirm(body)).status).toBe(201);
    await expectOnePurchase();
  });

  it('still counts as a duplicate, and as an overlap, after midnight', async () => {
    await scene.sandbox.setGateway('lose_reply');
    await scene.member.tryToBuy(scene.pass());
    await scene.sandbox.setClock('2027-03-11');
    const quote = await ok(scene.member.post('/quotes', scene.pass({ startDate: '2027-03-11' })));
    expect(quote).toMatchObject({ duplicate: true, overlaps: [{ endDate: '2027-06-10' }] });
    expect(await scene.member.tryToBuy(scene.pass())).toMatchObject(
      refusal(409, 'duplicate_purchase'),
    );
  });

  it('tells of an outage that it met after answering "processing", before it tries again', async () => {
    const body = await scene.member.purchaseBody(scene.sub());
    scene.script.charge = async () => ({ result: 'unknown' });
    expect((await confirm(body)).status).toBe(202);
    scene.script.charge = async () => ({ result: 'not_attempted' });
    await scene.sandbox.runBilling();
    expect((await confirm(body)).status, 'the first sending may yet arrive').toBe(202);
    await scene.sandbox.setClock('2027-03-10T10:11:00+09:00');
    await scene.sandbox.runBilling();
    scene.script = {};
    expect(await confirm(body)).toMatchObject(refusal(503, 'gateway_unavailable'));
    expect(await scene.ledger()).toEqual([]);
    expect((await confirm(body)).status).toBe(201);
  });

  it('can be asked about without being started', async () => {
    const body = await scene.member.purchaseBody(scene.sub());
    expect(await confirm({ ...body, repeatOnly: true })).toMatchObject(
      refusal(409, 'payment_lapsed'),
    );
    await confirm(body);
    expect((await confirm({ ...body, repeatOnly: true })).status).toBe(201);
    await expectOnePurchase();
  });

  describe('that never reached the gateway', () => {
    async function loseOnTheWay() {
      const body = await scene.member.purchaseBody(scene.sub());
      let orderId;
      scene.script.charge = async (order) => {
        orderId = order.orderId;
        throw new Error('connection reset');
      };
      expect((await confirm(body)).status).toBe(202);
      scene.script = {};
      return { body, orderId };
    }

    it('is sent again under the same id within 15 minutes', async () => {
      const { body, orderId } = await loseOnTheWay();
      await scene.sandbox.setClock('2027-03-10T10:14:00+09:00');
      expect((await confirm(body)).body.payment.orderId).toBe(orderId);
      await expectOnePurchase();
    });

    it('closes for good after that', async () => {
      const { body } = await loseOnTheWay();
      await scene.sandbox.setClock('2027-03-10T10:17:00+09:00');
      expect(await confirm(body)).toMatchObject(refusal(409, 'payment_lapsed'));
      expect(await confirm(body)).toMatchObject(refusal(409, 'payment_lapsed'));
      expect(await scene.ledger()).toEqual([]);
    });
  });

  it('is refunded, and creates nothing, if it settles after the member asked for deletion', async () => {
    const held = scene.holdNextCharge();
    const buying = scene.member.tryToBuy(scene.sub());
    await held.arrived;
    await ok(scene.member.post('/account/delete'));
    held.release();
    expect(await buying).toMatchObject(refusal(409, 'membership_ended'));
    await scene.sandbox.moveClock('2027-04-11');
    expect(await scene.ledger()).toMatchObject([
      { kind: 'charge', amountKrw: 59_000 },
      { kind: 'refund', result: 'approved', amountKrw: 59_000 },
    ]);
  });
});
