import { describe, expect, it } from 'vitest';
import { ok } from '../../testing/client';
import { DECLINING_CARD, refusal, useScenario } from '../../testing/scenario';

const scene = useScenario();
const toPremium = () => ({ planId: scene.gym.premium.id });

describe("changing a subscription's plan", () => {
  it('applies from the next cycle, with one charge', async () => {
    const path = await scene.buy(scene.sub());
    await scene.sandbox.setClock('2027-03-20');
    await ok(scene.change(path, toPremium()));
    await scene.sandbox.moveClock('2027-04-09');
    expect(await scene.read(path)).toMatchObject({
      plan: { tier: 'standard' },
      pendingChange: { totalKrw: 99_000, date: '2027-04-10' },
    });
    await scene.sandbox.moveClock('2027-04-11');
    expect(await scene.read(path)).toMatchObject({
      planId: scene.gym.premium.id,
      pendingChange: null,
    });
    expect(await scene.history()).toEqual(['03-10 succeeded 59000', '04-10 succeeded 99000']);
  });

  it('can be replaced or withdrawn, and a cancel clears it', async () => {
    const path = await scene.buy(scene.sub());
    await ok(scene.change(path, toPremium()));
    expect((await ok(scene.change(path, scene.pass()))).membership.nextCharge.amountKrw).toBe(
      165_000,
    );
    expect((await ok(scene.member.delete(`${path}/change`))).membership.nextCharge.amountKrw).toBe(
      59_000,
    );
    await ok(scene.change(path, toPremium()));
    await ok(scene.member.post(`${path}/cancel`));
    expect((await ok(scene.member.post(`${path}/resume`))).membership).toMatchObject({
      pendingChange: null,
      nextCharge: { amountKrw: 59_000 },
    });
  });

  it('is not made again by a repeated request', async () => {
    const path = await scene.buy(scene.sub());
    const body = { ...toPremium(), expectedTotalKrw: 99_000 };
    await ok(scene.member.pay(`${path}/change`, body, 'key'));
    await ok(scene.member.delete(`${path}/change`));
    expect(
      (await ok(scene.member.pay(`${path}/change`, body, 'key'))).membership.pendingChange,
    ).toBeNull();
  });

  it('to a pass charges the pass on the billing date, and stops renewing', async () => {
    const path = await scene.buy(scene.sub());
    await ok(scene.change(path, scene.pass()));
    await scene.sandbox.moveClock('2027-04-10');
    expect(await scene.read(path)).toMatchObject({
      status: 'active',
      endDate: '2027-07-09',
      nextBillingDate: null,
    });
    expect((await scene.read(`${path}/cancel-quote`)).refundKrw).toBe(
      Math.floor((165_000 * 90 * 9) / 910),
    );
    await scene.sandbox.moveClock('2027-07-11');
    expect((await scene.read(path)).status).toBe('ended');
    expect(await scene.history()).toEqual(['03-10 succeeded 59000', '04-10 succeeded 165000']);
  });

  it('while past due makes the next attempt buy it, and keeps the count of declines', async () => {
    const path = await scene.pastDue();
    await ok(scene.change(path, toPremium()));
    await scene.sandbox.moveClock('2027-04-20');
    expect((await scene.history()).slice(1)).toEqual([
      '04-10 failed 59000',
      '04-11 failed 99000',
      '04-13 failed 99000',
    ]);
  });

  it('while past due is refused if the next attempt would buy a pass that the member has', async () => {
    const path = await scene.pastDue();
    await scene.buy(scene.pass({ startDate: '2027-04-11' }));
    expect(await scene.change(path, scene.pass())).toMatchObject(
      refusal(409, 'duplicate_purchase'),
    );
  });

  it.each([
    ['2027-04-16', '2027-07-15'],
    ['2027-04-20', '2027-07-19'],
  ])(
    'on %s, with the renewal delayed, starts on that day, as quoted',
    async (startDate, endDate) => {
      const path = await scene.buy(scene.sub());
      await scene.sandbox.setGateway('unavailable');
      await scene.sandbox.moveClock(startDate);
      expect(await ok(scene.member.post(`${path}/change-quote`, scene.pass()))).toMatchObject({
        startDate,
        endDate,
      });
      await ok(scene.change(path, scene.pass()));
      await scene.sandbox.setGateway('approve');
      await scene.sandbox.runBilling();
      expect(await scene.read(path)).toMatchObject({
        startDate: '2027-03-10',
        period: { start: startDate },
        endDate,
      });
    },
  );

  it('is refused if a renewal has moved its start since the member saw it', async () => {
    const path = await scene.buy(scene.sub());
    await scene.sandbox.moveClock('2027-04-10');
    const answer = await scene.change(path, toPremium(), { expectedStartDate: '2027-04-10' });
    expect(answer).toMatchObject(refusal(409, 'date_changed', { startDate: '2027-05-10' }));
  });

  it('to what it already is announces nothing; to another center, names that one', async () => {
    const path = await scene.buy(scene.sub());
    await ok(scene.change(path, scene.sub()));
    expect(await scene.mails()).toHaveLength(1);
    await ok(scene.change(path, { ...toPremium(), homeCenterId: scene.gym.premiumCenter.id }));
    expect((await scene.mails())[1].text).toContain('Premium monthly at Test Club');
  });

  it('after a cancel needs an explicit resume', async () => {
    const path = await scene.buy(scene.sub());
    await ok(scene.member.post(`${path}/cancel`));
    expect(await scene.change(path, toPremium())).toMatchObject(refusal(409, 'resume_required'));
    expect((await ok(scene.change(path, toPremium(), { resume: true }))).membership).toMatchObject({
      status: 'active',
      nextCharge: { amountKrw: 99_000 },
    });
  });

  it('never leaves two subscriptions renewing on one plan', async () => {
    const duplicate = refusal(409, 'duplicate_purchase');
    const path = await scene.buy(scene.sub());
    await ok(scene.change(path, toPremium()));
    expect(await scene.member.tryToBuy(scene.sub(toPremium()))).toMatchObject(duplicate);
    const second = await scene.buy(scene.sub({ startDate: '2027-03-11' }));
    expect(await scene.member.delete(`${path}/change`)).toMatchObject(duplicate);
    expect(await scene.change(second, toPremium())).toMatchObject(duplicate);
  });
});

describe('a change that is a new purchase', () => {
  it('charges first and then refunds a running pass, with no gap', async () => {
    await scene.sandbox.setClock('2027-03-01');
    const path = await scene.buy(scene.pass());
    await scene.sandbox.setClock('2027-03-20');
    const { membership } = await ok(
      scene.change(path, { ...toPremium(), startDate: '2027-03-25' }),
    );
    expect(membership).toMatchObject({
      status: 'active',
      startDate: '2027-03-20',
      planId: scene.gym.premium.id,
    });
    expect((await scene.read(path)).status).toBe('canceled');
    expect((await scene.history()).slice(1)).toEqual([
      '03-20 succeeded 99000',
      '03-20 refunded 116217',
    ]);
  });

  it.each(['sub', 'pass'] as const)(
    'replaces a scheduled %s on the same plan and day, refunded in full',
    async (kind) => {
      const path = await scene.buy(scene[kind]({ startDate: '2027-03-20', addOnIds: [] }));
      const choice = scene[kind]({ addOnIds: [scene.gym.towel.id] });
      expect(await ok(scene.member.post(`${path}/change-quote`, choice))).toMatchObject({
        overlaps: [],
        duplicate: false,
      });
      expect((await ok(scene.change(path, choice))).membership).toMatchObject({
        status: 'scheduled',
        startDate: '2027-03-20',
      });
      const [old, , refund] = await scene.payments();
      expect(refund).toMatchObject({ refundOf: old.id, amountKrw: old.amountKrw });
    },
  );

  it('leaves the old membership untouched on a decline', async () => {
    const path = await scene.buy(scene.pass());
    const before = await scene.read(path);
    const { id: cardId } = await scene.member.addCard(DECLINING_CARD);
    expect(await scene.change(path, toPremium(), { cardId })).toMatchObject(
      refusal(402, 'card_declined'),
    );
    expect(await scene.read(path)).toEqual(before);
  });

  it('moves nothing after midnight until the new refund is confirmed', async () => {
    await scene.sandbox.setClock('2027-03-01');
    const path = await scene.buy(scene.pass());
    await scene.sandbox.setClock('2027-03-20T23:50:00+09:00');
    const { refundKrw, startDate } = await ok(
      scene.member.post(`${path}/change-quote`, toPremium()),
    );
    await scene.sandbox.setClock('2027-03-21T00:01:00+09:00');
    const body = {
      ...toPremium(),
      startDate,
      expectedTotalKrw: 99_000,
      expectedRefundKrw: refundKrw,
    };
    expect(await scene.member.pay(`${path}/change`, body)).toMatchObject(
      refusal(409, 'refund_changed', { refundKrw: 114_603 }),
    );
    expect(await scene.ledger()).toHaveLength(1);
  });

  it('is refunded if the member cancels while its charge is under way', async () => {
    const path = await scene.buy(scene.pass({ startDate: '2027-03-20' }));
    const held = scene.holdNextCharge();
    const changing = scene.change(path, toPremium());
    await held.arrived;
    const canceling = scene.member.post(`${path}/cancel`);
    await expect.poll(async () => (await scene.read(path)).status).toBe('canceled');
    held.release();
    expect(await changing).toMatchObject(refusal(409, 'membership_ended'));
    expect((await ok(canceling)).membership.refundOwedKrw).toBe(0);
    expect((await scene.history()).slice(1).sort()).toEqual([
      '03-10 refunded 165000',
      '03-10 refunded 99000',
      '03-10 succeeded 99000',
    ]);
    expect(await scene.memberships()).toHaveLength(1);
  });

  it('is refused once the membership has ended', async () => {
    const path = await scene.buy(scene.pass());
    await ok(scene.member.post(`${path}/cancel`));
    const answer = await scene.member.pay(`${path}/change`, {
      ...toPremium(),
      expectedTotalKrw: 99_000,
    });
    expect(answer).toMatchObject(refusal(409, 'membership_ended'));
  });
});
