import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { centers } from '../../db/schema/catalog';
import { ok } from '../../testing/client';
import { refusal, useScenario } from '../../testing/scenario';

const scene = useScenario();
const editHome = (facts) =>
  scene.sandbox.db.update(centers).set(facts).where(eq(centers.id, scene.gym.center.id));
const mailKinds = async () => (await scene.mails()).map(({ kind }) => kind);

async function closeOn20March(facts: object = { active: false }) {
  await scene.sandbox.moveClock('2027-03-20');
  await editHome(facts);
  await scene.sandbox.runBilling();
}

async function passFromMarch() {
  await scene.sandbox.setClock('2027-03-01');
  return scene.buy(scene.pass());
}

describe('a subscription that admits nowhere', () => {
  it.each([{ active: false }, { tier: 'premium' }, { acceptedPlanTypes: ['period'] }])(
    'after %j gets one notice, and ends on its billing date with no charge',
    async (edit) => {
      const path = await scene.buy(scene.sub());
      await closeOn20March(edit);
      expect(await scene.read(path)).toMatchObject({
        status: 'active',
        closure: { endsOn: '2027-04-10' },
        nextCharge: null,
      });
      await scene.sandbox.moveClock('2027-04-09');
      expect(await mailKinds()).toEqual(['purchased', 'home_center_closed']);
      await scene.sandbox.moveClock('2027-04-15');
      expect(await scene.read(path)).toMatchObject({
        status: 'canceled',
        endedBy: 'closure',
        endDate: '2027-03-20',
      });
      expect(await scene.ledger()).toHaveLength(1);
    },
  );

  it('is reminded and renewed after all if the slip is undone', async () => {
    await scene.buy(scene.sub());
    await closeOn20March();
    await scene.sandbox.moveClock('2027-04-08');
    await editHome({ active: true });
    await scene.sandbox.moveClock('2027-04-10');
    expect(await mailKinds()).toEqual([
      'purchased',
      'home_center_closed',
      'renewal_reminder',
      'renewed',
    ]);
  });

  it.each([false, true])(
    'returns every day since then on a cancel, also after an earlier one: %s',
    async (cancelledBefore) => {
      const path = await scene.buy(scene.sub());
      if (cancelledBefore) await ok(scene.member.post(`${path}/cancel`));
      await closeOn20March();
      await scene.sandbox.moveClock('2027-04-01');
      if (cancelledBefore)
        expect(await scene.member.post(`${path}/resume`)).toMatchObject(
          refusal(422, 'plan_unavailable'),
        );
      // 20 of 31 days.
      expect(await ok(scene.member.post(`${path}/cancel`))).toMatchObject({
        refundKrw: 38_064,
        membership: { status: 'canceled' },
      });
    },
  );

  it('takes no Pay now and no retry', async () => {
    const path = await scene.pastDue();
    await editHome({ active: false });
    expect(await scene.member.pay(`${path}/pay`, { cardId: scene.member.cardId })).toMatchObject(
      refusal(422, 'plan_unavailable'),
    );
    await scene.sandbox.moveClock('2027-04-15');
    expect(await scene.ledger()).toHaveLength(2);
  });

  it('can be changed to a plan at a center that is open', async () => {
    const path = await scene.buy(scene.sub());
    await closeOn20March();
    await ok(
      scene.change(path, {
        planId: scene.gym.premium.id,
        homeCenterId: scene.gym.premiumCenter.id,
      }),
    );
    await scene.sandbox.moveClock('2027-04-10');
    expect(await scene.read(path)).toMatchObject({
      status: 'active',
      closure: null,
      homeCenterName: 'Test Club',
    });
  });
});

describe('a pass', () => {
  it('whose home center closes is cancelled with no fee', async () => {
    await scene.sandbox.addCenter(scene.gym.region.id);
    const path = await passFromMarch();
    await closeOn20March();
    expect((await scene.mails()).at(-1)!.text).toContain('still admits to 1 center');
    expect((await ok(scene.member.post(`${path}/cancel`))).refundKrw).toBe(129_130);
  });

  it('has its fee again once another home center is chosen, which is free and immediate', async () => {
    const other = await scene.sandbox.addCenter(scene.gym.region.id, { name: 'Other Gym' });
    const path = await passFromMarch();
    await closeOn20March();
    const move = scene.pass({ homeCenterId: other.id });
    expect(await ok(scene.member.post(`${path}/change-quote`, move))).toMatchObject({
      applies: 'move',
      totalKrw: 0,
      refundKrw: 0,
    });
    await ok(scene.change(path, move));
    expect(await scene.read(path)).toMatchObject({
      status: 'active',
      homeCenterName: 'Other Gym',
      closure: null,
      endDate: '2027-05-31',
    });
    expect(await scene.ledger()).toHaveLength(1);
    expect((await scene.read(`${path}/cancel-quote`)).refundKrw).toBe(116_217);
  });

  it('that admits nowhere returns every day since then, however late it is cancelled', async () => {
    const path = await passFromMarch();
    await closeOn20March();
    await scene.sandbox.moveClock('2027-05-01');
    expect(await scene.ledger()).toHaveLength(1);
    expect((await ok(scene.member.post(`${path}/cancel`))).refundKrw).toBe(129_130);
  });

  it('is announced to end three days before', async () => {
    await passFromMarch();
    await scene.sandbox.moveClock('2027-05-27');
    expect(await mailKinds()).toEqual(['purchased']);
    await scene.sandbox.moveClock('2027-06-05');
    expect(await mailKinds()).toEqual(['purchased', 'pass_ending']);
  });
});

describe('a pending change', () => {
  it('that comes to admit nowhere is told of, and can be withdrawn', async () => {
    const path = await scene.buy(scene.sub({ planId: scene.gym.premium.id }));
    await ok(scene.change(path, scene.sub()));
    await closeOn20March({ tier: 'premium' });
    expect((await scene.mails()).at(-1)!.text).toContain('withdraw the change');
    expect(await scene.read(path)).toMatchObject({
      closure: { ofChange: true, endsOn: '2027-04-10' },
      pendingChange: { date: '2027-04-10' },
    });
    await ok(scene.member.delete(`${path}/change`));
    await scene.sandbox.moveClock('2027-04-10');
    expect((await scene.history()).at(-1)).toBe('04-10 succeeded 99000');
  });

  it('cannot be withdrawn in favour of a plan that admits nowhere', async () => {
    const path = await scene.buy(scene.sub());
    await ok(scene.change(path, { planId: scene.gym.premium.id }));
    await closeOn20March({ tier: 'premium' });
    expect(await scene.member.get(`${path}/withdraw-quote`)).toMatchObject(
      refusal(422, 'plan_unavailable'),
    );
  });
});
