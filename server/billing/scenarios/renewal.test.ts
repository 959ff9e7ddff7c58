import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { addOns, centers } from '../../db/schema/catalog';
import { runBilling } from '../../runBilling';
import { ok } from '../../testing/client';
import { DECLINING_CARD, OTHER_CARD, refusal, useScenario } from '../../testing/scenario';

const scene = useScenario();
const FIRST = '03-10 succeeded 59000';

describe('a renewal', () => {
  it('is announced once, three days before, and charged once', async () => {
    const path = await scene.buy(scene.sub());
    await scene.sandbox.moveClock('2027-04-06');
    expect(await scene.mails()).toHaveLength(1);
    await scene.sandbox.moveClock('2027-04-07');
    expect(await scene.mails()).toHaveLength(2);
    await scene.sandbox.moveClock('2027-04-12');
    expect(await scene.mails()).toHaveLength(3);
    expect(await scene.timeline(path)).toEqual([
      'terms_accepted',
      'purchased',
      'renewal_reminder',
      'renewed',
    ]);
    expect(await scene.history()).toEqual([FIRST, '04-10 succeeded 59000']);
  });

  it('is charged once by two runs that start together', async () => {
    await scene.buy(scene.sub());
    await scene.sandbox.setClock('2027-04-10');
    await Promise.all([runBilling(scene.sandbox.services), runBilling(scene.sandbox.services)]);
    expect(await scene.ledger()).toHaveLength(2);
  });

  it('returns to the 31st after a short month', async () => {
    await scene.sandbox.setClock('2027-01-31');
    await scene.buy(scene.sub());
    await scene.sandbox.moveClock('2027-05-01');
    expect((await scene.history()).map((line) => line.slice(0, 5))).toEqual([
      '01-31',
      '02-28',
      '03-31',
      '04-30',
    ]);
  });

  it('covers 29 February to 29 March in a leap year', async () => {
    await scene.sandbox.setClock('2028-01-30');
    await scene.buy(scene.sub());
    await scene.sandbox.moveClock('2028-02-29');
    expect((await scene.payments())[1].period).toEqual({ start: '2028-02-29', end: '2028-03-29' });
  });

  it('first comes a month after a later start', async () => {
    await scene.buy(scene.sub({ startDate: '2027-03-25' }));
    await scene.sandbox.moveClock('2027-04-26');
    expect(await scene.history()).toEqual([FIRST, '04-25 succeeded 59000']);
  });

  it.each([
    [
      'is withdrawn',
      () => scene.sandbox.db.update(addOns).set({ centerIds: [scene.gym.premiumCenter.id] }),
    ],
    [
      'went with a closed center',
      async () => {
        await scene.sandbox.db.update(centers).set({ active: false });
        await scene.sandbox.addCenter(scene.gym.region.id);
      },
    ],
  ])('drops an add-on that %s, as its reminder said', async (_, edit) => {
    const path = await scene.buy(scene.sub({ addOnIds: [scene.gym.towel.id] }));
    await edit();
    await scene.sandbox.moveClock('2027-04-07');
    expect(await scene.entries(path, 'renewal_reminder')).toMatchObject([
      { amountKrw: 59_000, droppedAddOns: [scene.gym.towel.name] },
    ]);
    await scene.sandbox.db.update(addOns).set({ centerIds: null });
    await scene.sandbox.db
      .update(centers)
      .set({ active: true })
      .where(eq(centers.id, scene.gym.center.id));
    await scene.sandbox.moveClock('2027-04-10');
    expect(await scene.history()).toEqual(['03-10 succeeded 64000', '04-10 succeeded 59000']);
    expect((await scene.read(path)).addOnIds).toEqual([]);
  });

  it('warns of a card that will have expired, and counts it as a decline', async () => {
    const card = await scene.member.addCard(OTHER_CARD, { expMonth: 3, expYear: 2027 });
    const path = await scene.buy(scene.sub({ cardId: card.id }));
    expect((await scene.read(path)).nextCharge.cardWillHaveExpired).toBe(true);
    await scene.sandbox.moveClock('2027-04-10');
    expect((await scene.read(path)).status).toBe('past_due');
    expect((await scene.payments())[1]).toMatchObject({
      status: 'failed',
      declineReason: 'card_expired',
    });
    expect(await scene.ledger()).toHaveLength(1);
  });
});

describe('a declined renewal', () => {
  it('is tried on days 0, 1 and 3 only, however often billing runs', async () => {
    const path = await scene.pastDue();
    expect((await scene.read(path)).pastDue).toEqual({
      amountKrw: 59_000,
      retryDates: ['2027-04-11', '2027-04-13'],
      cancelsOn: '2027-04-13',
      payBy: '2027-04-13T01:00:00.000Z',
      card: { brand: 'Visa', last4: '0002' },
      reason: 'declined',
    });
    for (let hours = 0; hours < 240; hours += 5) {
      await scene.sandbox.moveClock(
        new Date(Date.parse('2027-04-10T11:00+09:00') + hours * 3.6e6).toISOString(),
      );
    }
    expect(await scene.history()).toEqual([
      FIRST,
      '04-10 failed 59000',
      '04-11 failed 59000',
      '04-13 failed 59000',
    ]);
    expect(await scene.read(path)).toMatchObject({
      status: 'canceled',
      nextBillingDate: null,
      pastDue: null,
    });
  });

  it('is settled by Pay now, which starts a full cycle on that card', async () => {
    const path = await scene.pastDue();
    await scene.sandbox.moveClock('2027-04-12');
    const paid = await ok(scene.member.pay(`${path}/pay`, { cardId: scene.member.cardId }));
    expect(paid.membership).toMatchObject({
      status: 'active',
      nextBillingDate: '2027-05-12',
      cardId: scene.member.cardId,
    });
    expect(await scene.member.pay(`${path}/pay`)).toMatchObject(refusal(409, 'nothing_due'));
    await scene.sandbox.moveClock('2027-05-12');
    expect((await scene.history()).slice(3)).toEqual([
      '04-12 succeeded 59000',
      '05-12 succeeded 59000',
    ]);
  });

  it('keeps its billing day if it is paid on the day of the decline', async () => {
    const path = await scene.pastDue();
    await ok(scene.member.pay(`${path}/pay`, { cardId: scene.member.cardId }));
    expect((await scene.read(path)).nextBillingDate).toBe('2027-05-10');
    expect(await scene.timeline(path)).not.toContain('billing_day_moved');
  });

  it('does not count the declines of Pay now, nor take its declined card', async () => {
    const path = await scene.pastDue();
    const before = await scene.read(path);
    const { id: cardId } = await scene.member.addCard(DECLINING_CARD);
    for (let tries = 0; tries < 3; tries++) {
      expect(await scene.member.pay(`${path}/pay`, { cardId })).toMatchObject(
        refusal(402, 'card_declined'),
      );
    }
    expect(await scene.read(path)).toMatchObject({
      status: 'past_due',
      pastDue: before.pastDue,
      cardId: before.cardId,
    });
  });

  it('is retried on the new card, under a new order id', async () => {
    const path = await scene.pastDue();
    await scene.switchCard(path, OTHER_CARD);
    await scene.sandbox.moveClock('2027-04-11');
    const [, declined, retried] = await scene.ledger();
    expect(retried).toMatchObject({ result: 'approved', last4: '4444' });
    expect(retried.orderId).not.toBe(declined.orderId);
    expect((await scene.read(path)).nextBillingDate).toBe('2027-05-11');
  });

  it('spaces its attempts after an outage', async () => {
    await scene.switchCard(await scene.buy(scene.sub()), DECLINING_CARD);
    await scene.sandbox.moveClock('2027-04-08');
    await scene.sandbox.moveClock('2027-04-14', { runBilling: false });
    await scene.sandbox.runBilling();
    await scene.sandbox.moveClock('2027-04-25');
    expect(await scene.history()).toEqual([
      FIRST,
      '04-14 failed 59000',
      '04-15 failed 59000',
      '04-17 failed 59000',
    ]);
  });

  it('has the same retries when a look-up finds the decline', async () => {
    const path = await scene.buy(scene.sub());
    await scene.switchCard(path, DECLINING_CARD);
    await scene.sandbox.setGateway('lose_reply');
    await scene.sandbox.setClock('2027-04-10');
    await scene.sandbox.runBilling();
    expect(await scene.read(path)).toMatchObject({ status: 'active', paymentInProgress: true });
    expect(await scene.change(path, { planId: scene.gym.premium.id })).toMatchObject(
      refusal(409, 'payment_in_progress'),
    );
    await scene.sandbox.runBilling();
    expect(await scene.read(path)).toMatchObject({
      status: 'past_due',
      pastDue: { retryDates: ['2027-04-11', '2027-04-13'] },
    });
    expect(await scene.ledger()).toHaveLength(2);
  });

  it('that a look-up finds days later still leaves the full time to act', async () => {
    const path = await scene.buy(scene.sub());
    await scene.switchCard(path, DECLINING_CARD);
    await scene.sandbox.setGateway('lose_reply');
    await scene.sandbox.setClock('2027-04-10');
    await scene.sandbox.runBilling();
    await scene.sandbox.setClock('2027-04-14');
    await scene.sandbox.runBilling();
    expect((await scene.read(path)).pastDue.retryDates).toEqual(['2027-04-15', '2027-04-17']);
    expect(await scene.ledger()).toHaveLength(2);
  });

  it('shows no retry date that an outage has left behind', async () => {
    const path = await scene.pastDue();
    await scene.sandbox.setClock('2027-04-15');
    expect((await scene.read(path)).pastDue).toMatchObject({
      retryDates: ['2027-04-15', '2027-04-17'],
      cancelsOn: '2027-04-17',
    });
  });

  it('takes no Pay now while its retry is under way', async () => {
    const path = await scene.pastDue();
    await scene.switchCard(path, OTHER_CARD);
    await scene.sandbox.setClock('2027-04-11');
    const held = scene.holdNextCharge();
    const run = scene.sandbox.runBilling();
    await held.arrived;
    expect(await scene.member.pay(`${path}/pay`)).toMatchObject(
      refusal(409, 'payment_in_progress'),
    );
    held.release();
    await run;
    expect((await scene.history()).slice(2)).toEqual(['04-11 succeeded 59000']);
  });
});
