import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { gatewayFrom } from '../../examples/gateway.js';
import type { PaymentGateway } from '../ports';
import { awkwardGateway } from '../testing/gateway/awkwardGateway';
import { type ServedGateway, serveAwkwardGateway } from '../testing/gateway/serveAwkwardGateway';
import { customerOf } from './customer';

const CARD = {
  number: '4242424242424242',
  expMonth: 12,
  expYear: 2060,
  passwordDigits: '12',
  birthOrBusinessNumber: '900517',
};
const profileId = randomUUID();
const customer = customerOf(profileId, { legalName: 'Sample', phone: null, email: null });
const newOrderId = () => randomUUID().replaceAll('-', '');

let service: ServedGateway;
let gateway: PaymentGateway<never>;
let now: Date;
const setTime = (time: string) => (now = new Date(`2027-04-10T${time}+09:00`));
const impatient = () => gatewayFrom({ ...service.settings, GATEWAY_TIMEOUT_MS: '500' });

beforeEach(async () => {
  setTime('10:00');
  service = await serveAwkwardGateway({
    now: () => now,
    habits: { cardFields: ['passwordDigits', 'birthOrBusinessNumber'] },
  });
  gateway = gatewayFrom(service.settings);
});
afterEach(() => service.close());

async function chargeOrder() {
  const { token } = (await gateway.registerCard(CARD, profileId, customer)) as any;
  return { orderId: newOrderId(), profileId, token, amountKrw: 9000, orderName: 'Pass', customer };
}
async function refundOrder() {
  const { reference: chargeReference } = (await gateway.charge(await chargeOrder())) as any;
  const amounts = { amountKrw: 4000, expectedBalanceKrw: 9000 };
  return { orderId: newOrderId(), profileId, chargeReference, ...amounts };
}
async function pages() {
  const listed = [];
  for await (const page of gateway.listOrders(new Date(0), new Date(2030, 0))) listed.push(page);
  return listed;
}

test('registers a card with the Korean fields and the customer, and refuses one without', async () => {
  const { passwordDigits, ...lacking } = CARD;
  expect(await gateway.registerCard(lacking, profileId, customer)).toEqual({ result: 'refused' });
  const { token } = await chargeOrder();
  expect([...service.billingKeys]).toEqual([[token, customer]]);
});

test('learns the billing key of a registration whose first reply never came', async () => {
  service.habits.hangs = 'after_acting';
  const registering = impatient().registerCard(CARD, profileId, customer);
  await expect.poll(() => service.billingKeys.size, { interval: 5 }).toBe(1);
  service.habits.hangs = false;
  expect([((await registering) as any).token]).toEqual([...service.billingKeys.keys()]);
});

test('charges an order once, also when the service has forgotten its key', async () => {
  const order = await chargeOrder();
  const first = await gateway.charge(order);
  expect(first.result).toBe('approved');
  expect(await gateway.charge(order)).toEqual(first);
  setTime('14:00');
  expect(await gateway.charge(order)).toEqual(first);
  expect(service.ledger).toMatchObject([{ orderId: order.orderId, profileId, customer }]);
});

test.each(['insufficient_funds', 'over_limit', 'card_unusable', undefined] as const)(
  'gives the reason %s with a decline and with its look-up',
  async (reason) => {
    const order = await chargeOrder();
    service.habits.declines['4242'] = reason ?? 'no_reason';
    expect(await gateway.charge(order)).toEqual({ result: 'declined', reason });
    expect(await gateway.lookUp(order.orderId)).toEqual({ result: 'declined', reason });
  },
);

test('declines a dead billing key as unusable, and counts it as removed', async () => {
  const order = await chargeOrder();
  service.killKey(order.token);
  expect(await gateway.charge(order)).toEqual({ result: 'declined', reason: 'card_unusable' });
  expect(await gateway.removeCard(order.token)).toEqual({ result: 'removed' });
});

test.each([
  ['23:49', 'approved'],
  ['23:50', 'declined'],
  ['00:29', 'declined'],
  ['00:30', 'approved'],
])('a debit card at %s is %s', async (time, result) => {
  service.habits.debitCards = ['4242'];
  setTime(time);
  expect((await gateway.charge(await chargeOrder())).result).toBe(result);
});

test.each([
  ['an outage', () => void (service.habits.down = true)],
  ['a rate limit', () => void (service.habits.callsPerSecond = 0)],
  ['a wrong key', () => void (gateway = gatewayFrom({ ...service.settings, GATEWAY_KEY: 'old' }))],
])("%s is not held against the member's card", async (_name, begin) => {
  const [charge, refund] = [await chargeOrder(), await refundOrder()];
  begin();
  expect(
    [
      await gateway.charge(charge),
      await gateway.refund(refund),
      await gateway.lookUp(charge.orderId),
      await gateway.registerCard(CARD, profileId, customer),
      await gateway.removeCard(charge.token),
    ].map(({ result }) => result),
  ).toEqual(['not_attempted', 'not_attempted', 'unavailable', 'unavailable', 'unavailable']);
  await expect(pages()).rejects.toThrow('did not list');
  expect(service.ledger).toHaveLength(1);
});

test('a refused connection is not attempted', async () => {
  const order = await chargeOrder();
  const gone = await serveAwkwardGateway();
  await gone.close();
  expect(await gatewayFrom(gone.settings).charge(order)).toEqual({ result: 'not_attempted' });
});

test('calls past the rate limit are turned away', async () => {
  const order = await chargeOrder();
  const limited = awkwardGateway({ habits: { callsPerSecond: 3 } });
  await Promise.all(
    Array.from({ length: 5 }, () => limited.gateway.charge({ ...order, orderId: newOrderId() })),
  );
  expect(limited.ledger).toHaveLength(3);
  expect(limited.calls).toMatchObject({ charge: 5, turnedAway: 2 });
});

test.each([
  [{ losesReplies: true }, 'done'],
  [{ hangs: 'after_acting' }, 'done'],
  [{ hangs: 'without_acting' }, 'not_found'],
])('with %j a charge is unknown, and its look-up is %s', async (habits, found) => {
  const order = await chargeOrder();
  Object.assign(service.habits, habits);
  expect(await impatient().charge(order)).toEqual({ result: 'unknown' });
  service.habits.hangs = false;
  expect((await gateway.lookUp(order.orderId)).result).toBe(found);
});

test('a late charge is not found until it arrives', async () => {
  const order = await chargeOrder();
  service.habits.lateArrival = { answer: 'unknown' };
  expect(await gateway.charge(order)).toEqual({ result: 'unknown' });
  expect(await gateway.lookUp(order.orderId)).toEqual({ result: 'not_found' });
  await service.arrive();
  expect((await gateway.lookUp(order.orderId)).result).toBe('done');
});

test('finds a refund under its charge, and only there', async () => {
  const order = await refundOrder();
  expect(await gateway.lookUp(order.orderId, order)).toEqual({ result: 'not_found' });
  const { reference } = (await gateway.refund(order)) as any;
  expect(await gateway.lookUp(order.orderId, order)).toEqual({ result: 'done', reference });
  expect(await gateway.lookUp(order.orderId)).toEqual({ result: 'not_found' });
});

test.each([
  [true, 5000],
  [false, 1000],
])(
  'with the balance checked: %s, a refund repeated after four hours leaves %i',
  async (checks, left) => {
    service.habits.checksBalance = checks;
    const order = await refundOrder();
    await gateway.refund(order);
    await gateway.refund(order);
    setTime('14:00');
    expect((await gateway.refund(order)).result).toBe('refunded');
    expect(service.balanceOf(order.chargeReference)).toBe(left);
  },
);

test.each([
  ['for_now', undefined],
  ['for_good', true],
] as const)('tells a refund that is refused %s', async (refusal, forGood) => {
  const order = await refundOrder();
  service.habits.refusesRefunds = refusal;
  expect(await gateway.refund(order)).toEqual({ result: 'refused', forGood });
  expect(await gateway.lookUp(order.orderId, order)).toEqual({ result: 'declined', forGood });
});

test("lists every page, with a console's refund under its own id", async () => {
  const order = await refundOrder();
  await gateway.refund(order);
  const { orderId } = await service.refundInConsole(order.chargeReference, 500);
  const stale = { ...order, orderId: newOrderId(), expectedBalanceKrw: 5000 };
  expect(await gateway.refund(stale)).toEqual({ result: 'refused' });
  service.habits.ordersPerPage = 2;
  expect(await pages()).toEqual([
    [
      { orderId: service.ledger[0]!.orderId, kind: 'charge', result: 'approved', amountKrw: 9000 },
      { orderId: order.orderId, kind: 'refund', result: 'approved', amountKrw: 4000 },
    ],
    [{ orderId, kind: 'refund', result: 'approved', amountKrw: 500 }],
  ]);
});
