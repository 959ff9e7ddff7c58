import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createLocalBilling } from '../../app/billing/localBilling';
import { createServerBilling } from '../../app/billing/serverBilling';
import { failureOf } from '../../app/utils/failure';
import { createHttp } from '../../app/utils/http';
import { catalogFactsOf } from '../../core/rules/catalogFacts';
import { startSandbox } from '../../server/testing/sandbox';

vi.mock('react-native', () => ({ Platform: { OS: 'web' } }));
vi.mock('../../app/utils/crashReports', () => ({ reportFailedCall() {} }));
vi.stubGlobal('__DEV__', false);

const TODAY = '2027-03-10';
let sandbox, gym;

beforeAll(async () => {
  sandbox = await startSandbox({ listen: true });
  gym = await sandbox.addGym();
});
afterAll(() => sandbox.close());

/** Each gives a verified member with no cards, the gateway's switch and the clock. */
const VERSIONS = {
  async real() {
    await sandbox.setClock(TODAY);
    await sandbox.setGateway('approve');
    const member = await sandbox.newMember();
    await member.delete(`/cards/${member.cardId}`);
    const http = createHttp({
      address: sandbox.url,
      token: () => member.token,
      onSessionOver() {},
    });
    return {
      billing: createServerBilling(http),
      answer: sandbox.setGateway,
      moveTo: sandbox.moveClock,
    };
  },
  async local() {
    const catalog = catalogFactsOf({
      regions: [gym.region],
      centers: [gym.center, gym.premiumCenter],
      plans: [gym.monthly, gym.premium, gym.pass],
      addOns: [gym.towel],
    });
    let day = TODAY;
    const billing = createLocalBilling(catalog, () => new Date(`${day}T10:00:00+09:00`));
    return { billing, answer: billing.answerCharges, moveTo: (next) => (day = next) };
  },
};

describe.each(['real', 'local'])('the %s BillingService', (version) => {
  let billing, answer, moveTo, card;

  const addCard = (number) => billing.addCard({ number, expMonth: 12, expYear: 2060, cvc: '123' });
  const seen = (expectedTotalKrw, idempotencyKey = randomUUID()) => ({
    homeCenterId: gym.center.id,
    expectedTotalKrw,
    idempotencyKey,
  });
  const buyPass = (confirmation = seen(165_000), start = TODAY) =>
    billing.charge(gym.pass.id, [gym.towel.id], start, card.id, confirmation);
  const subscribe = async () =>
    (await billing.startSubscription(gym.monthly.id, [], TODAY, card.id, seen(59_000))).membership;
  const refusalOf = (call) => call.then(() => 'not refused', failureOf);
  const payments = async () =>
    (await billing.listPayments()).items.map((it) => `${it.status} ${it.amountKrw}`);

  beforeEach(async () => {
    ({ billing, answer, moveTo } = await VERSIONS[version]());
    card = await addCard('4242 4242 4242 4242');
  });

  test('keeps cards without their numbers, the first as the default', async () => {
    const second = await addCard('5555555555554444');
    expect(await billing.listCards()).toMatchObject([
      { last4: '4444', isDefault: false },
      { last4: '4242', isDefault: true },
    ]);
    expect(await refusalOf(addCard('4242424242424241'))).toMatchObject({
      code: 'invalid_request',
      field: 'number',
    });
    expect(await billing.setDefaultCard(second.id)).toMatchObject({ isDefault: true });
    await billing.removeCard(card.id);
    expect(await billing.listCards()).toEqual([{ ...second, isDefault: true }]);
  });

  test('charges what it quoted for a pass', async () => {
    const quote = await billing.quote({
      planId: gym.pass.id,
      homeCenterId: gym.center.id,
      addOnIds: [gym.towel.id],
      startDate: TODAY,
    });
    expect(quote).toMatchObject({ totalKrw: 165_000, vatKrw: 15_000, endDate: '2027-06-09' });
    const { membership, payment } = await buyPass();
    expect(membership).toMatchObject({ status: 'active', endDate: '2027-06-09' });
    expect(await billing.getPayment(payment.id)).toMatchObject({
      status: 'succeeded',
      items: quote.items,
    });
  });

  test('a decline records a failed payment and no membership', async () => {
    await answer('decline');
    expect(await refusalOf(buyPass())).toMatchObject({ status: 402, message: 'Card was declined' });
    expect(await payments()).toEqual(['failed 165000']);
    expect((await billing.listMemberships({})).items).toEqual([]);
  });

  test('charges once for one key, and refuses the same purchase under another', async () => {
    const confirmation = seen(165_000);
    const first = await buyPass(confirmation);
    expect((await buyPass(confirmation)).payment).toEqual(first.payment);
    expect(await refusalOf(buyPass(confirmation, '2027-03-11'))).toMatchObject({
      code: 'idempotency_key_reused',
    });
    expect(await refusalOf(buyPass())).toMatchObject({ code: 'duplicate_purchase' });
    expect(await payments()).toEqual(['succeeded 165000']);
  });

  test('charges nothing for a total that the member did not see', async () => {
    expect(await refusalOf(buyPass(seen(150_000)))).toMatchObject({
      code: 'price_changed',
      totalKrw: 165_000,
    });
    expect(await payments()).toEqual([]);
  });

  test('a later start is scheduled, can be filtered for, and is refunded in full', async () => {
    await subscribe();
    const { membership } = await buyPass(seen(165_000), '2027-03-20');
    for (const filter of [{ status: 'scheduled' }, { startDate: '2027-03-20' }]) {
      expect((await billing.listMemberships(filter)).items).toMatchObject([{ id: membership.id }]);
    }
    expect(await billing.quoteCancel(membership.id)).toMatchObject({ refundKrw: 165_000 });
    expect(await billing.cancel(membership.id, { expectedRefundKrw: 165_000 })).toMatchObject({
      refundKrw: 165_000,
      membership: { status: 'canceled' },
    });
    expect((await payments())[0]).toBe('refunded 165000');
  });

  test('a canceled subscription can be kept, and then renews', async () => {
    const { id } = await subscribe();
    expect(await refusalOf(billing.removeCard(card.id))).toMatchObject({ code: 'card_in_use' });
    expect((await billing.cancel(id)).membership).toMatchObject({
      status: 'cancel_pending',
      endDate: '2027-04-09',
    });
    expect((await billing.resume(id, {})).membership.status).toBe('active');
    await moveTo('2027-04-10');
    expect(await payments()).toEqual(['succeeded 59000', 'succeeded 59000']);
    expect((await billing.getMembership(id)).timeline.at(-1).kind).toBe('renewed');
  });

  test('Pay now recovers a declined renewal, on the card that was switched to', async () => {
    const { id } = await subscribe();
    await answer('decline');
    await moveTo('2027-04-10');
    expect((await billing.getMembership(id)).status).toBe('past_due');
    await answer('approve');
    await billing.switchCard(id, (await addCard('5555555555554444')).id);
    expect(await billing.payNow(id, {}, randomUUID())).toMatchObject({
      membership: { status: 'active' },
      payment: { card: { last4: '4444' } },
    });
  });

  test('does only what the quote with that fingerprint said', async () => {
    const { id } = await subscribe();
    const { fingerprint } = await billing.quoteCancel(id);
    await moveTo('2027-04-10');
    expect(await refusalOf(billing.cancel(id, { fingerprint }))).toMatchObject({
      code: 'quote_changed',
    });
    await billing.cancel(id, { fingerprint: (await billing.quoteCancel(id)).fingerprint });
    const kept = await billing.quoteCycle(id, 'resume');
    expect(kept).toMatchObject({ date: '2027-05-10', totalKrw: 59_000, card: { id: card.id } });
    expect((await billing.resume(id, { fingerprint: kept.fingerprint })).membership.status).toBe(
      'active',
    );
    expect((await billing.listOwedRefunds()).items).toEqual([]);
  });

  test('a change of plan waits for the next cycle, and can be withdrawn', async () => {
    const { id } = await subscribe();
    const choice = { planId: gym.premium.id, addOnIds: [] };
    expect(await billing.quoteChange(id, choice)).toMatchObject({
      applies: 'next_cycle',
      startDate: '2027-04-10',
    });
    const { membership } = await billing.change(
      id,
      { ...choice, expectedTotalKrw: 99_000 },
      randomUUID(),
    );
    expect(membership.pendingChange).toMatchObject({ totalKrw: 99_000 });
    const { fingerprint } = await billing.quoteCycle(id, 'withdraw');
    expect((await billing.withdrawChange(id, { fingerprint })).membership.pendingChange).toBeNull();
    expect(await payments()).toEqual(['succeeded 59000']);
  });
});
