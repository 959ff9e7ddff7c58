import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { cardFieldsOf } from '../gateway/cardFields';
import type { GatewayOrder } from '../ports';
import { useSandbox } from '../testing/useSandbox';

const box = useSandbox();
const gateway = () => box.services.gateway;
const newOrderId = () => randomUUID().replaceAll('-', '');
const card = (number: string) => ({ number, expMonth: 12, expYear: 2060, cvc: '123' });

async function chargeOrder(number = '4242424242424242') {
  const profileId = randomUUID();
  const { token } = (await gateway().registerCard(card(number), profileId)) as any;
  return { orderId: newOrderId(), profileId, token, amountKrw: 10_000, orderName: 'Test' };
}
async function refundOrder(amountKrw: number) {
  const order = await chargeOrder();
  const { reference } = (await gateway().charge(order)) as any;
  return {
    orderId: newOrderId(),
    profileId: order.profileId,
    chargeReference: reference,
    amountKrw,
    expectedBalanceKrw: order.amountKrw,
  };
}

test.each([
  ['4242424242424242', { result: 'registered', brand: 'Visa' }],
  ['5555555555554444', { result: 'registered', brand: 'Mastercard' }],
  ['4242424242424241', { result: 'refused' }],
])('registering %s gives %j', async (number, expected) => {
  expect(await gateway().registerCard(card(number), randomUUID())).toMatchObject(expected);
});

test('an order id is charged once and keeps its first result', async () => {
  const order = await chargeOrder();
  expect(await gateway().lookUp(order.orderId)).toEqual({ result: 'not_found' });
  const [first, second] = await Promise.all([gateway().charge(order), gateway().charge(order)]);
  await box.setGateway('decline');
  expect(first).toEqual({ result: 'approved', reference: expect.any(String) });
  expect([second, await gateway().charge(order)]).toEqual([first, first]);
  expect(await gateway().lookUp(order.orderId)).toEqual({ ...first, result: 'done' });
  expect(await box.ledger(order.profileId)).toMatchObject([
    {
      kind: 'charge',
      result: 'approved',
      orderId: order.orderId,
      last4: '4242',
      amountKrw: 10_000,
    },
  ]);
});

test('a number ending in 0002 and a removed card are declined, beside one that is not', async () => {
  const orders = [await chargeOrder('4000000000000002'), await chargeOrder(), await chargeOrder()];
  await gateway().removeCard(orders[1]!.token);
  const replies = await Promise.all(orders.map((order) => gateway().charge(order)));
  expect(replies).toEqual([
    { result: 'declined' },
    { result: 'declined', reason: 'card_unusable' },
    { result: 'approved', reference: expect.any(String) },
  ]);
});

test.each([
  ['4000000000000010', 'insufficient_funds'],
  ['4000000000000028', 'over_limit'],
  ['4000000000000036', 'card_unusable'],
])('%s is declined as %s, also in its look-up', async (number, reason) => {
  const order = await chargeOrder(number);
  expect(await gateway().charge(order)).toEqual({ result: 'declined', reason });
  expect(await gateway().lookUp(order.orderId)).toEqual({ result: 'declined', reason });
});

test('a refund that expects another balance is refused', async () => {
  const order = { ...(await refundOrder(1000)), expectedBalanceKrw: 9000 };
  expect(await gateway().refund(order)).toEqual({ result: 'refused' });
});

test('the card form is switched, and stays through a switch that does not name it', async () => {
  expect(await cardFieldsOf(gateway())).toEqual(['cvc']);
  await box.control.put('/sandbox/gateway', { mode: 'approve', cardForm: 'korean' });
  expect(await box.setGateway('decline')).toEqual({
    mode: 'decline',
    latencyMs: 0,
    cardForm: 'korean',
  });
  expect(await cardFieldsOf(gateway())).toEqual(['passwordDigits', 'birthOrBusinessNumber']);
});

test.each([
  ['approve', 'registered', 'approved', 'refunded', 'done', ['approved']],
  ['decline', 'registered', 'declined', 'refused', 'declined', ['declined']],
  ['lose_reply', 'registered', 'unknown', 'unknown', 'done', ['approved']],
  ['unavailable', 'unavailable', 'not_attempted', 'not_attempted', 'unavailable', []],
] as const)('in mode %s', async (mode, registered, charged, refunded, lookedUp, written) => {
  const [charge, refund] = [await chargeOrder(), await refundOrder(1000)];
  await box.setGateway(mode);
  const registering = await gateway().registerCard(card('4242424242424242'), randomUUID());
  expect(registering.result).toBe(registered);
  expect((await gateway().charge(charge)).result).toBe(charged);
  expect((await gateway().refund(refund)).result).toBe(refunded);
  for (const { orderId, profileId } of [charge, refund]) {
    expect((await gateway().lookUp(orderId)).result).toBe(lookedUp);
    const entries = (await box.ledger(profileId)).filter((entry) => entry.orderId === orderId);
    expect(entries.map(({ result }) => result)).toEqual(written);
  }
});

test('refunds never pass their charge, and a repeat counts once', async () => {
  const first = await refundOrder(6000);
  const next = (amountKrw: number, expectedBalanceKrw = 4000) => ({
    ...first,
    orderId: newOrderId(),
    amountKrw,
    expectedBalanceKrw,
  });
  const results = [];
  for (const order of [first, first, next(4001), next(4000), next(1, 0)]) {
    results.push((await gateway().refund(order)).result);
  }
  expect(results).toEqual(['refunded', 'refunded', 'refused', 'refunded', 'refused']);
  expect((await gateway().refund({ ...next(1), chargeReference: 'none' })).result).toBe('refused');
});

test('the ledger is written first, and the latency follows', async () => {
  const order = await chargeOrder();
  await box.setGateway('approve', 2000);
  const reply = gateway().charge(order);
  await expect.poll(() => box.ledger(order.profileId), { timeout: 10_000 }).toHaveLength(1);
  expect(await Promise.race([reply, 'still waiting'])).toBe('still waiting');
  expect((await reply).result).toBe('approved');
});

test('orders are listed in pages, by the sandbox clock', async () => {
  const order = await chargeOrder();
  await box.setClock('2030-01-02');
  const ids = Array.from({ length: 2500 }, newOrderId);
  await Promise.all(ids.map((orderId) => gateway().charge({ ...order, orderId })));
  await box.setClock('2030-01-04');
  await gateway().charge(order);

  const pages: GatewayOrder[][] = [];
  for await (const page of gateway().listOrders(new Date('2030-01-01'), new Date('2030-01-03'))) {
    pages.push(page);
  }
  expect(pages).toHaveLength(2);
  expect(
    pages
      .flat()
      .map(({ orderId }) => orderId)
      .sort(),
  ).toEqual(ids.sort());
});
