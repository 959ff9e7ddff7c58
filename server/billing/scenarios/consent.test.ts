import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { addOns, plans } from '../../db/schema/catalog';
import { ok } from '../../testing/client';
import { OTHER_CARD, refusal, useScenario } from '../../testing/scenario';

const scene = useScenario();
const CHANGED = refusal(409, 'quote_changed');
const reprice = (plan, priceKrw) =>
  scene.sandbox.db.update(plans).set({ priceKrw }).where(eq(plans.id, plan.id));
const dropTowel = () =>
  scene.sandbox.db.update(addOns).set({ centerIds: [] }).where(eq(addOns.id, scene.gym.towel.id));

async function quotedPurchase(choice) {
  const body = await scene.member.purchaseBody(choice);
  const quote = await ok(scene.member.post('/quotes', body));
  return {
    quote,
    confirm: (key?) =>
      scene.member.pay('/memberships', { ...body, fingerprint: quote.fingerprint }, key),
  };
}

describe('a confirmation whose quote has changed does nothing', () => {
  it('a cancel opened on the last day and confirmed after the renewal', async () => {
    const path = await scene.buy(scene.sub());
    await scene.sandbox.moveClock('2027-04-09');
    const { fingerprint } = await scene.read(`${path}/cancel-quote`);
    await scene.sandbox.moveClock('2027-04-10');
    expect(await scene.member.post(`${path}/cancel`, { fingerprint })).toMatchObject(CHANGED);
    expect((await scene.read(path)).status).toBe('active');
    const now = await scene.read(`${path}/cancel-quote`);
    expect(now).toMatchObject({
      lastDay: '2027-05-09',
      paidKrw: 59_000,
      paidPeriod: { start: '2027-04-10' },
    });
    await ok(scene.member.post(`${path}/cancel`, now));
  });

  it('a cancel that a charge has since set out for', async () => {
    const path = await scene.buy(scene.sub());
    await scene.sandbox.setClock('2027-04-10');
    const { fingerprint } = await scene.read(`${path}/cancel-quote`);
    await scene.sandbox.setGateway('lose_reply');
    await scene.sandbox.runBilling();
    expect(await scene.member.post(`${path}/cancel`, { fingerprint })).toMatchObject(CHANGED);
    expect((await scene.read(`${path}/cancel-quote`)).chargeInProgressKrw).toBe(59_000);
  });

  it('a deletion opened before midnight and confirmed after', async () => {
    await scene.buy(scene.pass({ startDate: '2027-03-11' }));
    const quote = await scene.read('/account/delete-quote');
    expect(quote.refundKrw).toBe(165_000);
    await scene.sandbox.setClock('2027-03-11T00:01:00+09:00');
    expect(
      await scene.member.post('/account/delete', { fingerprint: quote.fingerprint }),
    ).toMatchObject(CHANGED);
    expect(await scene.memberships()).toMatchObject([{ status: 'active' }]);
  });

  it('a deletion opened before a renewal and confirmed after', async () => {
    await scene.buy(scene.sub());
    const { fingerprint } = await scene.read('/account/delete-quote');
    await scene.sandbox.moveClock('2027-04-10');
    expect(await scene.member.post('/account/delete', { fingerprint })).toMatchObject(CHANGED);
  });

  it('a purchase for tomorrow, confirmed once that is today', async () => {
    const { quote, confirm } = await quotedPurchase(scene.sub({ startDate: '2027-03-11' }));
    expect(quote.startsLater).toBe(true);
    await scene.sandbox.setClock('2027-03-11T00:01:00+09:00');
    expect(await confirm()).toMatchObject(CHANGED);
    expect(await scene.ledger()).toEqual([]);
  });

  it('a purchase whose lines have changed under the same total', async () => {
    const { confirm } = await quotedPurchase(scene.sub({ addOnIds: [scene.gym.towel.id] }));
    await reprice(scene.gym.monthly, 60_000);
    await scene.sandbox.db.update(addOns).set({ monthlyPriceKrw: 4_000 });
    expect(await confirm()).toMatchObject(CHANGED);
  });

  it('a purchase that has since come to overlap another', async () => {
    const { confirm } = await quotedPurchase(scene.sub());
    await scene.buy(scene.pass());
    expect(await confirm()).toMatchObject(CHANGED);
  });

  it('a withdrawal after the center has dropped an add-on', async () => {
    const path = await scene.buy(scene.sub({ addOnIds: [scene.gym.towel.id] }));
    await ok(scene.change(path, { planId: scene.gym.premium.id }));
    const quote = await scene.read(`${path}/withdraw-quote`);
    expect(quote.totalKrw).toBe(64_000);
    await dropTowel();
    expect(await scene.member.send('DELETE', `${path}/change`, quote)).toMatchObject(CHANGED);
    const now = await scene.read(`${path}/withdraw-quote`);
    expect(now).toMatchObject({ totalKrw: 59_000, droppedAddOns: [scene.gym.towel.name] });
    for (let repeats = 0; repeats < 2; repeats++)
      await ok(scene.member.delete(`${path}/change?fingerprint=${now.fingerprint}`));
  });

  it('a withdrawal that the renewal has overtaken, and says so', async () => {
    const path = await scene.buy(scene.sub());
    await ok(scene.change(path, { planId: scene.gym.premium.id }));
    const quote = await scene.read(`${path}/withdraw-quote`);
    await scene.sandbox.moveClock('2027-04-10');
    expect(await scene.member.send('DELETE', `${path}/change`, quote)).toMatchObject(
      refusal(409, 'no_pending_change'),
    );
  });

  it('a resume at another amount', async () => {
    const path = await scene.buy(scene.sub({ addOnIds: [scene.gym.towel.id] }));
    await ok(scene.member.post(`${path}/cancel`));
    const { fingerprint } = await scene.read(`${path}/resume-quote`);
    await dropTowel();
    expect(await scene.member.post(`${path}/resume`, { fingerprint })).toMatchObject(CHANGED);
  });

  it('a Pay now that would buy other days', async () => {
    const path = await scene.pastDue();
    const quote = await scene.read(`${path}/pay-quote`);
    await scene.sandbox.setClock('2027-04-11T00:01:00+09:00');
    expect(await scene.member.pay(`${path}/pay`, { fingerprint: quote.fingerprint })).toMatchObject(
      CHANGED,
    );
  });

  it('and gets the more exact code where there is one', async () => {
    const { confirm } = await quotedPurchase(scene.sub());
    await reprice(scene.gym.monthly, 69_000);
    expect(await confirm()).toMatchObject(refusal(409, 'price_changed', { totalKrw: 69_000 }));
  });
});

describe('a confirmation goes through', () => {
  it('when only time has passed, and gives its answer again later', async () => {
    const { confirm } = await quotedPurchase(scene.sub({ startDate: '2027-03-15' }));
    await scene.sandbox.setClock('2027-03-12');
    const { membership, payment } = await ok(confirm('key'));
    const path = `/memberships/${membership.id}`;
    await scene.sandbox.moveClock('2027-03-16');
    const quote = await scene.read(`${path}/cancel-quote`);
    await scene.sandbox.moveClock('2027-04-13');
    await ok(scene.member.post(`${path}/cancel`, quote));
    await scene.sandbox.moveClock('2027-04-20');
    expect((await ok(scene.member.post(`${path}/cancel`, quote))).refundKrw).toBe(0);
    expect((await ok(confirm('key'))).payment).toEqual(payment);
  });

  it('for Pay now on the newer good card that its quote named', async () => {
    const path = await scene.pastDue();
    const newer = await scene.member.addCard(OTHER_CARD);
    const { fingerprint, card, period } = await scene.read(`${path}/pay-quote`);
    expect(card.id).toBe(newer.id);
    expect((await ok(scene.member.pay(`${path}/pay`, { fingerprint }))).payment).toMatchObject({
      card: { last4: '4444' },
      period,
    });
  });
});

it('an app that showed other terms must update before it buys or changes, and can still cancel', async () => {
  const path = await scene.buy(scene.sub());
  const old = { termsVersion: '2026-01' };
  expect(await scene.member.tryToBuy(scene.pass(old))).toMatchObject(
    refusal(409, 'update_required'),
  );
  expect(await scene.change(path, { planId: scene.gym.premium.id }, old)).toMatchObject(
    refusal(409, 'update_required'),
  );
  await ok(scene.member.post(`${path}/cancel`, old));
});

it('a Pay now that a cancel overtakes says that it is refunded', async () => {
  const path = await scene.pastDue();
  const held = scene.holdNextCharge();
  const paying = scene.member.pay(`${path}/pay`, { cardId: scene.member.cardId });
  await held.arrived;
  await ok(scene.member.post(`${path}/cancel`));
  held.release();
  expect(await paying).toMatchObject(refusal(409, 'membership_ended', { refundKrw: 59_000 }));
  expect((await scene.history()).slice(2)).toEqual([
    '04-10 succeeded 59000',
    '04-10 refunded 59000',
  ]);
});

describe('a purchase that stops a subscription from renewing', () => {
  const premiumFor = (path, more = {}) =>
    scene.sub({ planId: scene.gym.premium.id, stopsRenewalOf: path.split('/').at(-1), ...more });

  it('names the overlap, and does so once it is paid', async () => {
    const path = await scene.buy(scene.sub());
    await scene.sandbox.setClock('2027-03-20');
    const { quote, confirm } = await quotedPurchase(premiumFor(path));
    expect(quote).toMatchObject({
      stops: { lastDay: '2027-04-09' },
      overlaps: [{ from: '2027-03-20', to: '2027-04-09' }],
    });
    await scene.sandbox.setGateway('decline');
    expect((await confirm()).status).toBe(402);
    expect((await scene.read(path)).status).toBe('active');
    await scene.sandbox.setGateway('approve');
    await ok(confirm());
    expect(await scene.read(path)).toMatchObject({
      status: 'cancel_pending',
      endDate: '2027-04-09',
    });
    await scene.sandbox.moveClock('2027-04-21');
    expect((await scene.history()).slice(2)).toEqual([
      '03-20 succeeded 99000',
      '04-20 succeeded 99000',
    ]);
  });

  it('holds back that renewal while its own outcome is unknown', async () => {
    const path = await scene.buy(scene.sub());
    await scene.sandbox.setClock('2027-04-09');
    await scene.sandbox.setGateway('lose_reply');
    expect((await scene.member.tryToBuy(premiumFor(path))).status).toBe(202);
    await scene.sandbox.setGateway('approve');
    await scene.sandbox.moveClock('2027-04-10');
    expect((await scene.read(path)).status).toBe('canceled');
    expect((await scene.history()).slice(1)).toEqual(['04-10 succeeded 99000']);
  });

  it('refunds one that has not started, and may be for the same plan', async () => {
    const path = await scene.buy(scene.sub({ startDate: '2027-03-20' }));
    await scene.buy(premiumFor(path, { planId: scene.gym.monthly.id }));
    expect((await scene.history()).slice(1)).toEqual([
      '03-10 succeeded 59000',
      '03-10 refunded 59000',
    ]);
  });

  it("cannot name a pass, or another member's subscription", async () => {
    const pass = await scene.buy(scene.pass());
    const { membership } = await (await scene.sandbox.newMember()).buy(scene.sub());
    const quote = (path) =>
      scene.member.post('/quotes', premiumFor(path, { startDate: '2027-03-10' }));
    expect(await quote(pass)).toMatchObject(refusal(409, 'not_a_subscription'));
    expect(await quote(membership.id)).toMatchObject(refusal(404, 'not_found'));
  });
});

it('an add-on that a quote left out after the reminder stays out, even if it returns', async () => {
  const path = await scene.buy(scene.sub({ addOnIds: [scene.gym.towel.id] }));
  await ok(scene.change(path, { planId: scene.gym.premium.id }));
  await dropTowel();
  await scene.sandbox.moveClock('2027-04-08');
  await ok(scene.member.delete(`${path}/change`));
  await scene.sandbox.db.update(addOns).set({ centerIds: null });
  await scene.sandbox.moveClock('2027-04-10');
  expect((await scene.history()).at(-1)).toBe('04-10 succeeded 59000');
});
