import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runBilling } from '../../runBilling';
import { ok } from '../../testing/client';
import { auditFindings, OTHER_CARD, useScenario } from '../../testing/scenario';

const scene = useScenario();
const FIRST = '03-10 succeeded 59000';
const subscribeMany = async (count) => {
  const members = await scene.sandbox.newMembers(count);
  await Promise.all(members.map((member) => member.buy(scene.sub())));
  return members;
};

describe('an outage', () => {
  it.each([
    ['2027-04-17', '2027-05-10', []],
    ['2027-04-18', '2027-05-18', [{ from: '2027-04-10', to: '2027-04-18', cause: 'outage' }]],
    ['2027-07-02', '2027-08-02', [{ from: '2027-04-10', to: '2027-07-02', cause: 'outage' }]],
  ])('until %s costs no retry and one charge, with the next on %s', async (back, next, moved) => {
    const path = await scene.buy(scene.sub());
    await scene.sandbox.setGateway('unavailable');
    await scene.sandbox.moveClock(back);
    expect((await scene.read(path)).status).toBe('active');
    await scene.sandbox.setGateway('approve');
    await scene.sandbox.runBilling();
    expect(await scene.history()).toEqual([FIRST, `${back.slice(5)} succeeded 59000`]);
    expect((await scene.read(path)).nextBillingDate).toBe(next);
    expect(await scene.entries(path, 'billing_day_moved')).toMatchObject(moved);
    expect(await scene.entries(path, 'charge_delayed')).toHaveLength(1);
  });

  it('sends a delayed renewal under its first id, but not to a card that was swapped', async () => {
    const path = await scene.buy(scene.sub());
    const other = await scene.member.addCard(OTHER_CARD);
    await scene.sandbox.setClock('2027-04-10');
    const sent = [];
    scene.script.charge = async ({ orderId }) => (sent.push(orderId), { result: 'not_attempted' });
    await scene.sandbox.runBilling();
    await scene.sandbox.runBilling();
    expect(sent).toEqual([sent[0], sent[0]]);
    await ok(scene.member.post(`${path}/card`, { cardId: other.id }));
    scene.script = {};
    await scene.sandbox.runBilling();
    expect((await scene.ledger()).map(({ last4 }) => last4).slice(1)).toEqual(['4444']);
  });

  it('makes a run leave the gateway alone, while reminders still go out', async () => {
    await subscribeMany(40);
    const path = await scene.buy(scene.sub({ startDate: '2027-03-13' }));
    await scene.sandbox.setClock('2027-04-10');
    let calls = 0;
    scene.script.charge = async () => (calls++, { result: 'not_attempted' });
    const summary = await runBilling(scene.sandbox.services, { maxInFlight: 2 });
    expect(summary).toMatchObject({ gatewayDown: true, unsettled: 40, declined: 0, reminded: 1 });
    expect(calls).toBeLessThan(13);
    expect(await scene.timeline(path)).toContain('renewal_reminder');
    scene.script = {};
    expect(await runBilling(scene.sandbox.services)).toMatchObject({ charged: 40, unsettled: 0 });
  });
});

describe('a billing run', () => {
  it('bills 99 when the gateway throws on one, and shows that one to the operator', async () => {
    const [unlucky] = await subscribeMany(100);
    await scene.sandbox.setClock('2027-04-10');
    scene.script.charge = async (order) => {
      if (order.profileId === unlucky.profileId) throw new Error('bad token');
      return scene.standIn.charge(order);
    };
    expect(await runBilling(scene.sandbox.services)).toMatchObject({
      charged: 99,
      declined: 0,
      unsettled: 1,
    });
    expect((await ok(unlucky.get('/memberships'))).items).toMatchObject([
      { status: 'active', nextBillingDate: '2027-04-10' },
    ]);
    expect(await auditFindings(scene.sandbox)).toMatchObject([
      { kind: 'overdue_renewal', profileId: unlucky.profileId },
      { kind: 'unknown_outcome', profileId: unlucky.profileId },
    ]);
  });

  it("bills the rest when the database refuses one member's rows", async () => {
    const [broken] = await subscribeMany(20);
    await scene.sandbox.db.execute(sql`update memberships
      set agreement = jsonb_set(agreement, '{plan,priceKrw}', '0') where profile_id = ${broken.profileId}`);
    await scene.sandbox.setClock('2027-04-10');
    expect(await runBilling(scene.sandbox.services)).toMatchObject({ charged: 19, failed: 1 });
  });

  it('comes back to a member who was buying when it passed', async () => {
    await scene.buy(scene.sub());
    await subscribeMany(1);
    await scene.sandbox.setClock('2027-04-10');
    const purchase = scene.holdNextCharge();
    const buying = scene.buy(scene.pass());
    await purchase.arrived;
    const otherRenewal = scene.holdNextCharge();
    const run = runBilling(scene.sandbox.services);
    await otherRenewal.arrived;
    purchase.release();
    await buying;
    otherRenewal.release();
    expect(await run).toMatchObject({ charged: 2 });
  });

  it('keeps to its limit of calls, and when stopped settles those under way', async () => {
    await subscribeMany(30);
    await scene.sandbox.setClock('2027-04-10');
    await scene.sandbox.setGateway('approve', 50);
    const stop = new AbortController();
    let [calls, inFlight, most] = [0, 0, 0];
    scene.script.charge = async (order) => {
      most = Math.max(most, ++inFlight);
      if (++calls === 10) stop.abort();
      return scene.standIn.charge(order).finally(() => inFlight--);
    };
    expect(
      await runBilling(scene.sandbox.services, { maxInFlight: 4, signal: stop.signal }),
    ).toMatchObject({ charged: 10 });
    expect(most).toBe(4);
    expect(
      (await auditFindings(scene.sandbox)).filter(({ kind }) => kind === 'unknown_outcome'),
    ).toEqual([]);
    expect(await runBilling(scene.sandbox.services)).toMatchObject({ charged: 20 });
  });
});
