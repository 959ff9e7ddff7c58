import { describe, expect, it } from 'vitest';
import { useAwkwardScenario } from '../../testing/awkwardScenario';
import { ok } from '../../testing/client';
import { auditFindings } from '../../testing/scenario';
import { cancelByOperator } from '../cancelByOperator';
import { refundByOperator } from '../refundByOperator';

const { scene, world, moved } = useAwkwardScenario();
const alarms = async () =>
  (await auditFindings(scene.sandbox)).filter(({ alarm }) => alarm).map(({ kind }) => kind);

/** The ₩165,000 pass from 1 March, on 20 March. */
async function runningPass() {
  await scene.sandbox.setClock('2027-03-01');
  const { membership, payment } = await scene.member.buy(scene.pass());
  await scene.sandbox.setClock('2027-03-20');
  const path = `/memberships/${membership.id}`;
  return {
    path,
    payment,
    cancel: () => ok(scene.member.post(`${path}/cancel`)),
    byHand: (request) =>
      refundByOperator(scene.sandbox.services, payment.orderId, { reason: 'Goodwill', ...request }),
    async inConsole(amountKrw: number) {
      await world.refundInConsole(payment.gatewayRef!, amountKrw);
      return { orderId: world.ledger.at(-1)!.orderId };
    },
  };
}

describe('a refund', () => {
  it('whose reply was lost is found under its charge, after the gateway has forgotten its key', async () => {
    const { cancel } = await runningPass();
    Object.assign(world.habits, { losesReplies: true, checksBalance: false });
    await cancel();
    await scene.sandbox.moveClock('2027-03-20T14:30:00+09:00');
    expect(moved()).toEqual(['charge 165000', 'refund 116217']);
    expect((await scene.history()).slice(1)).toEqual(['03-20 refunded 116217']);
  });

  it('names the balance that earlier ones have left', async () => {
    const { cancel, byHand } = await runningPass();
    world.habits.down = true;
    await byHand({ amountKrw: 20_000 });
    await cancel();
    world.habits.down = false;
    await scene.sandbox.runBilling();
    expect(moved().slice(1).sort()).toEqual(['refund 116217', 'refund 20000']);
    expect(world.calls.refund - world.calls.turnedAway).toBe(2);
  });

  it('that is refused is tried under new ids after pauses that grow to a day, and raises the alarm on the third', async () => {
    const { cancel } = await runningPass();
    world.habits.refusesRefunds = 'for_now';
    await cancel();
    const tries = [];
    for (let hours = 0; hours <= 5 * 24; hours += hours < 2 ? 0.25 : 2) {
      await scene.sandbox.setClock(
        new Date(Date.parse('2027-03-20T10:01+09:00') + hours * 3.6e6).toISOString(),
      );
      await scene.sandbox.runBilling();
      if (hours % 24 === 0) tries.push([world.calls.refund, ...(await alarms())].join(' '));
    }
    expect(tries.slice(0, 4)).toEqual(['2', '5', '6', '7 owed_refund']);
    expect(world.calls.refund).toBeLessThan(10);
    world.habits.refusesRefunds = false;
    await scene.sandbox.moveClock('2027-03-27');
    expect(moved()).toEqual(['charge 165000', 'refund 116217']);
  });

  it('that is refused for good is never sent again, and stays owed until it is paid another way', async () => {
    const { path, cancel, byHand } = await runningPass();
    world.habits.refusesRefunds = 'for_good';
    await cancel();
    await scene.sandbox.moveClock('2027-03-25');
    expect(world.calls.refund).toBe(1);
    expect(await alarms()).toEqual(['owed_refund']);
    expect((await scene.read('/owed-refunds')).items).toMatchObject([
      { amountKrw: 116_217, card: { last4: '4242' } },
    ]);

    await byHand({ outside: {}, amountKrw: 100_000, reason: 'Bank transfer' });
    expect((await scene.read(path)).refundOwedKrw).toBe(16_217);
    for (let repeats = 0; repeats < 2; repeats++) {
      expect(await byHand({ outside: {}, reason: 'The rest' })).toMatchObject({
        amountKrw: 16_217,
        state: 'refunded',
      });
    }
    expect((await scene.history()).slice(1)).toEqual([
      '03-25 refunded 100000',
      '03-25 refunded 16217',
    ]);
    expect(await scene.entries(path, 'refunded')).toMatchObject([
      { reason: 'Bank transfer', outside: true },
      { reason: 'The rest' },
    ]);
    expect(await auditFindings(scene.sandbox)).toEqual([]);
  });
});

describe('money returned outside the product', () => {
  it("in full, in the gateway's console, leaves a cancel nothing to promise or send", async () => {
    const { path, cancel, byHand, inConsole } = await runningPass();
    const outside = await inConsole(165_000);
    expect(await alarms()).toEqual(['missing_payment']);
    await byHand({ outside });
    expect((await scene.read(`${path}/cancel-quote`)).refundKrw).toBe(0);
    expect((await cancel()).refundKrw).toBe(0);
    expect(world.calls.refund).toBe(0);
    expect(await auditFindings(scene.sandbox)).toEqual([]);
  });

  it.each(['a bank transfer', 'the console', 'the console, with its id given later'])(
    'in part, by %s, leaves the balance right for the next refund',
    async (way) => {
      const { cancel, byHand, inConsole } = await runningPass();
      const outside = way === 'a bank transfer' ? {} : await inConsole(60_000);
      if (way.endsWith('later')) await byHand({ outside: {}, amountKrw: 60_000 });
      await byHand({ outside, amountKrw: 60_000 });
      expect(await cancel()).toMatchObject({
        refundKrw: 105_000,
        membership: { refundOwedKrw: 0 },
      });
      expect(await auditFindings(scene.sandbox)).toEqual([]);
    },
  );

  it('is refused unless the gateway has that very refund', async () => {
    const { payment, byHand, inConsole } = await runningPass();
    const outside = await inConsole(10_000);
    await expect(byHand({ outside: { orderId: 'typo' } })).rejects.toThrow(
      "not in the gateway's list",
    );
    await expect(byHand({ outside: { orderId: payment.orderId } })).rejects.toThrow(
      'a payment of our own',
    );
    await expect(byHand({ outside, amountKrw: 1_000 })).rejects.toThrow('is for ₩10,000');
    expect(await byHand({ outside })).toMatchObject({ amountKrw: 10_000 });
  });

  it('cannot pass the charge, nor be recorded twice under two reasons', async () => {
    const { byHand, inConsole } = await runningPass();
    const outside = await inConsole(100_000);
    await byHand({ outside, amountKrw: 100_000 });
    await expect(byHand({ outside, reason: 'Again' })).rejects.toThrow('recorded already');
    await expect(byHand({ outside: {}, amountKrw: 65_001 })).rejects.toMatchObject({
      body: { code: 'refund_too_large', refundKrw: 65_000 },
    });
  });
});

describe("the operator's refund", () => {
  it('is made once, also when the command is repeated after the member has left', async () => {
    const { payment } = await scene.member.buy(scene.sub());
    const byHand = () =>
      refundByOperator(scene.sandbox.services, payment.id, {
        amountKrw: 20_000,
        reason: 'Goodwill',
      });
    const first = await byHand();
    await ok(scene.member.post('/account/delete'));
    await scene.sandbox.moveClock('2027-03-12');
    expect(await byHand()).toEqual(first);
    expect(moved()).toEqual(['charge 59000', 'refund 20000']);
  });

  it('stops reporting "owed" once a later try has paid it', async () => {
    const { byHand } = await runningPass();
    world.habits.refusesRefunds = 'for_now';
    expect((await byHand({ amountKrw: 20_000 })).state).toBe('owed');
    world.habits.refusesRefunds = false;
    await scene.sandbox.runBilling();
    expect(await byHand({ amountKrw: 20_000 })).toMatchObject({
      state: 'refunded',
      orderId: world.ledger.at(-1)!.orderId,
    });
    expect(moved()).toEqual(['charge 165000', 'refund 20000']);
  });
});

describe("the operator's cancel", () => {
  it.each([
    ['pass', false, 'canceled', 116_217],
    ['pass', true, 'canceled', 129_130],
    ['sub', false, 'cancel_pending', 0],
    ['sub', true, 'canceled', 20_935],
  ] as const)(
    'of a %s, with no fee: %s, leaves it %s and returns %d, once',
    async (kind, noFee, status, refundKrw) => {
      await scene.sandbox.setClock('2027-03-01');
      const { membership } = await scene.member.buy(scene[kind]());
      await scene.sandbox.setClock('2027-03-20');
      for (const changed of [true, false]) {
        expect(
          await cancelByOperator(scene.sandbox.services, membership.id, {
            reason: 'By phone',
            noFee,
          }),
        ).toMatchObject({
          changed,
          refundKrw,
          membership: { status },
        });
      }
      expect(await scene.entries(`/memberships/${membership.id}`, 'canceled')).toMatchObject([
        { cause: 'operator', reason: 'By phone' },
      ]);
      expect(moved().slice(1)).toEqual(refundKrw ? [`refund ${refundKrw}`] : []);
    },
  );
});
