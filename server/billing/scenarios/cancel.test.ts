import { describe, expect, it } from 'vitest';
import { sumOf } from '@gym-finder/core/rules/billing/price';
import { ok } from '../../testing/client';
import { auditFindings, OTHER_CARD, refusal, useScenario } from '../../testing/scenario';
import { refundByOperator } from '../refundByOperator';

const scene = useScenario();
const cancel = (path, body?) => ok(scene.member.post(`${path}/cancel`, body));
const passFromMarch = async () => {
  await scene.sandbox.setClock('2027-03-01');
  return scene.buy(scene.pass());
};

describe('cancelling a subscription', () => {
  it('leaves it usable to the end of its cycle in Seoul, with no new charge', async () => {
    await scene.sandbox.setClock('2027-03-01T00:30:00+09:00');
    const path = await scene.buy(scene.sub());
    expect(await scene.read(`${path}/cancel-quote`)).toMatchObject({
      refundKrw: 0,
      lastDay: '2027-03-31',
      endsNow: false,
    });
    await cancel(path);
    await scene.sandbox.moveClock('2027-03-31T23:59:00+09:00');
    expect((await scene.read(path)).status).toBe('cancel_pending');
    await scene.sandbox.setClock('2027-04-01T00:00:00+09:00');
    expect((await scene.read(path)).status).toBe('canceled');
    expect(await scene.member.post(`${path}/resume`)).toMatchObject(
      refusal(409, 'membership_ended'),
    );
    await scene.sandbox.moveClock('2027-05-02');
    expect(await scene.ledger()).toHaveLength(1);
  });

  it('is undone free of charge, on a card that is still saved', async () => {
    const path = await scene.buy(scene.sub());
    await cancel(path);
    const other = await scene.member.addCard(OTHER_CARD);
    await ok(scene.member.delete(`/cards/${scene.member.cardId}`));
    expect(await scene.member.post(`${path}/resume`)).toMatchObject(refusal(403, 'card_required'));
    const { membership } = await ok(scene.member.post(`${path}/resume`, { cardId: other.id }));
    expect(membership).toMatchObject({
      status: 'active',
      endDate: null,
      nextBillingDate: '2027-04-10',
    });
    await scene.sandbox.moveClock('2027-04-10');
    expect(await scene.history()).toEqual(['03-10 succeeded 59000', '04-10 succeeded 59000']);
  });

  it('ends it at once while past due, with no further call', async () => {
    const path = await scene.pastDue();
    expect(await cancel(path)).toMatchObject({ membership: { status: 'canceled' }, refundKrw: 0 });
    await scene.sandbox.moveClock('2027-04-20');
    expect(await scene.ledger()).toHaveLength(2);
  });

  it('ends it at once on the billing date, and a delayed renewal is never sent', async () => {
    const path = await scene.buy(scene.sub());
    await scene.sandbox.setGateway('unavailable');
    await scene.sandbox.moveClock('2027-04-10');
    expect((await cancel(path)).membership.status).toBe('canceled');
    await scene.sandbox.setGateway('approve');
    await scene.sandbox.runBilling();
    expect(await scene.ledger()).toHaveLength(1);
  });

  it('refunds a charge that was already under way', async () => {
    const path = await scene.buy(scene.sub());
    await scene.sandbox.setClock('2027-04-10');
    const held = scene.holdNextCharge();
    const run = scene.sandbox.runBilling();
    await held.arrived;
    expect((await cancel(path)).membership.status).toBe('canceled');
    held.release();
    await run;
    expect((await scene.read(path)).status).toBe('canceled');
    expect((await scene.history()).slice(1)).toEqual([
      '04-10 succeeded 59000',
      '04-10 refunded 59000',
    ]);
  });

  it.each(['the cancel', 'the decline'])(
    'ends it once when it meets the third decline, %s first',
    async (first) => {
      const path = await scene.pastDue();
      await scene.sandbox.moveClock('2027-04-12');
      const mailsBefore = (await scene.mails()).length;
      await scene.sandbox.setClock('2027-04-13');
      const held = scene.holdNextCharge();
      const run = scene.sandbox.runBilling();
      await held.arrived;
      if (first === 'the cancel') await cancel(path);
      held.release();
      await run;
      await cancel(path);
      expect((await scene.timeline(path)).filter((kind) => kind === 'canceled')).toHaveLength(1);
      expect(await scene.mails()).toHaveLength(mailsBefore + 1);
    },
  );

  it('cannot be undone beside a new subscription to the same plan', async () => {
    const path = await scene.buy(scene.sub());
    await cancel(path);
    await scene.buy(scene.sub({ startDate: '2027-03-11' }));
    expect(await scene.member.post(`${path}/resume`)).toMatchObject(
      refusal(409, 'duplicate_purchase'),
    );
    await scene.sandbox.moveClock('2027-04-12');
    expect((await scene.history()).slice(2)).toEqual(['04-11 succeeded 59000']);
  });
});

describe('a refund', () => {
  it.each(['sub', 'pass'] as const)(
    'of a scheduled %s is whole, made once, and linked to its charge',
    async (kind) => {
      const path = await scene.buy(scene[kind]({ startDate: '2027-03-20' }));
      const first = await cancel(path);
      expect(await cancel(path, { expectedRefundKrw: first.refundKrw })).toEqual(first);
      const [charge, ...refunds] = await scene.payments();
      expect(refunds).toMatchObject([
        { status: 'refunded', amountKrw: charge.amountKrw, refundOf: charge.id },
      ]);
      expect(first).toMatchObject({
        membership: { status: 'canceled', refundOwedKrw: 0 },
        refundKrw: charge.amountKrw,
      });
    },
  );

  it.each([
    ['2027-03-20', [116_217]],
    ['2027-05-24', [11_298]],
    ['2027-05-31', []],
  ])('of a pass cancelled on %s is %j', async (day, amounts) => {
    const path = await passFromMarch();
    await scene.sandbox.setClock(day);
    expect(await cancel(path)).toMatchObject({
      membership: { status: 'canceled' },
      refundKrw: amounts[0] ?? 0,
    });
    expect((await scene.ledger()).slice(1).map(({ amountKrw }) => amountKrw)).toEqual(amounts);
    expect((await scene.payments()).slice(1).map(({ items }) => sumOf(items))).toEqual(amounts);
  });

  it.each([
    ['cancelled after midnight', '2027-03-21', 114_603],
    ['cancelled after the pass ran out', '2027-06-01', 0],
  ])('is refused if it is not the one seen: %s', async (_, day, refundKrw) => {
    const path = await passFromMarch();
    await scene.sandbox.setClock(day);
    const answer = await scene.member.post(`${path}/cancel`, { expectedRefundKrw: 116_217 });
    expect(answer).toMatchObject(refusal(409, 'refund_changed', { refundKrw }));
    expect(await scene.ledger()).toHaveLength(1);
  });

  it('goes to the original card after that was removed', async () => {
    const path = await passFromMarch();
    const [charge] = await scene.ledger();
    await ok(scene.member.delete(`/cards/${scene.member.cardId}`));
    await cancel(path);
    expect((await scene.ledger())[1]).toMatchObject({
      kind: 'refund',
      result: 'approved',
      last4: charge.last4,
    });
  });

  it.each(['unavailable', 'lose_reply', 'decline'] as const)(
    'stays owed through "%s", then is paid once',
    async (mode) => {
      const path = await scene.buy(scene.pass({ startDate: '2027-03-20' }));
      await scene.sandbox.setGateway(mode);
      expect((await cancel(path)).membership).toMatchObject({
        status: 'canceled',
        refundOwedKrw: 165_000,
      });
      expect(await scene.payments()).toHaveLength(1);
      await scene.sandbox.setGateway('approve');
      expect(await auditFindings(scene.sandbox)).toContainEqual(
        expect.objectContaining({ kind: 'owed_refund', amountKrw: 165_000 }),
      );
      await scene.sandbox.runBilling();
      expect((await scene.read(path)).refundOwedKrw).toBe(0);
      expect(await scene.history()).toEqual(['03-10 succeeded 165000', '03-10 refunded 165000']);
    },
  );

  it("never passes the charge, the operator's included", async () => {
    const path = await passFromMarch();
    const [charge] = await scene.payments();
    const byHand = (amountKrw, reason = 'Flooded gym') =>
      refundByOperator(scene.sandbox.services, charge.id, {
        amountKrw,
        reason,
      });
    const first = await byHand(100_000, 'ticket 7');
    expect(first).toMatchObject({ amountKrw: 100_000, state: 'refunded' });
    expect(await byHand(100_000, 'ticket 7')).toEqual(first);
    await expect(byHand(65_001)).rejects.toMatchObject({
      body: { code: 'refund_too_large', refundKrw: 65_000 },
    });
    await scene.sandbox.setClock('2027-03-20');
    expect((await cancel(path)).refundKrw).toBe(65_000);
    expect(sumOf((await scene.payments())[2].items)).toBe(65_000);
    await expect(byHand(undefined)).rejects.toMatchObject({ body: { code: 'refund_too_large' } });
  });
});
