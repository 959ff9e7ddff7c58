import { randomUUID } from 'node:crypto';
import { version } from 'uuid';
import { expect, test } from 'vitest';
import type { PaymentGateway } from '../../ports';
import { awkwardGateway, type AwkwardGateway } from '../../testing/gateway/awkwardGateway';
import type { Habits } from '../../testing/gateway/habits';
import { isTrialOrderId } from '../trialOrderIds';
import { checkGateway, type CheckOptions } from './checkGateway';
import { CHECKS } from './checks';
import { readTestCards } from './testCards';

type Fault = (
  sound: PaymentGateway,
) => Partial<Record<keyof PaymentGateway, (...given: any[]) => any>>;

const cards = await readTestCards(['cvc']);
const otherId = () => randomUUID().replaceAll('-', '');
const instead = (from: string, to: object) => (answer: any) =>
  answer.result === from ? to : answer;

async function check(fault?: Fault, habits?: Partial<Habits>, options?: CheckOptions) {
  const service = awkwardGateway({ habits });
  const adapter = { ...service.gateway, ...fault?.(service.gateway) } as PaymentGateway;
  const verdicts = await checkGateway(adapter, cards, { pauseMs: 0, ...options });
  const named = (wanted: string) =>
    verdicts.filter(({ result }) => result === wanted).map(({ name }) => name);
  return { service, verdicts, broken: named('broken'), skipped: named('skipped') };
}

function leftAt({ ledger, balanceOf, billingKeys }: AwkwardGateway) {
  const balances = ledger
    .filter(({ kind }) => kind === 'charge')
    .map(({ reference }) => balanceOf(reference));
  return { krw: balances.reduce((sum, krw) => sum + krw, 0), keys: billingKeys.size };
}
const NOTHING = { krw: 0, keys: 0 };

test.each<Partial<Habits>>([
  {},
  { repeatsFirstAnswer: false },
  { ordersPerPage: 1 },
  { declines: { '0002': 'over_limit' } },
])('the example keeps every rule and leaves nothing behind, with the habits %j', async (habits) => {
  const { service, broken, skipped } = await check(undefined, habits);
  expect([broken, skipped]).toEqual([[], []]);
  expect(leftAt(service)).toEqual(NOTHING);
  for (const { orderId } of service.ledger) {
    expect(version(orderId.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'))).toBe(4);
    expect([orderId, otherId()].map(isTrialOrderId)).toEqual([true, false]);
  }
});

test.each<Partial<Habits>>([
  { losesReplies: true },
  { lateArrival: { answer: 'unknown', afterMs: 5 } },
])('with the habits %j it settles its charges by look-ups, and returns them', async (habits) => {
  const { service, broken, skipped } = await check(undefined, habits, { pauseMs: 10 });
  expect([...broken, ...skipped]).not.toContain('partial_refund');
  expect(leftAt(service)).toEqual(NOTHING);
});

test('waits for a gateway that limits its calls', async () => {
  const { service, broken } = await check(undefined, { callsPerSecond: 10 }, { pauseMs: 300 });
  expect(service.calls.turnedAway).toBeGreaterThan(0);
  expect(broken).toEqual([]);
});

const FAULTS: [rule: string, what: string, Fault][] = [
  [
    'register',
    'gives no brand',
    (sound) => ({
      registerCard: async (...given: [any, any, any]) => ({
        ...(await sound.registerCard(...given)),
        brand: undefined,
      }),
    }),
  ],
  [
    'register',
    'passes the card number on',
    (sound) => ({
      registerCard: async (...given: [any, any, any]) => ({
        ...(await sound.registerCard(...given)),
        brand: given[0].number,
      }),
    }),
  ],
  [
    'not_found',
    'takes a missing order for an outage',
    (sound) => ({
      lookUp: (id, refund) =>
        sound
          .lookUp(id, refund)
          .then(refund ? undefined : instead('not_found', { result: 'unavailable' })),
    }),
  ],
  ['charge', 'never gets through', () => ({ charge: async () => ({ result: 'not_attempted' }) })],
  [
    'look_up',
    'finds no charge',
    (sound) => ({
      lookUp: (id, refund) =>
        sound
          .lookUp(id, refund)
          .then(refund ? undefined : instead('done', { result: 'not_found' })),
    }),
  ],
  [
    'repeat_charge',
    'repeats under another id',
    (sound) => {
      const sent = new Set();
      return {
        charge(order) {
          const orderId = sent.has(order.orderId) ? otherId() : order.orderId;
          sent.add(orderId);
          return sound.charge({ ...order, orderId });
        },
      };
    },
  ],
  [
    'decline',
    'takes a decline for an outage',
    (sound) => ({
      charge: (order) => sound.charge(order).then(instead('declined', { result: 'not_attempted' })),
    }),
  ],
  [
    'decline',
    "passes on the gateway's own reason",
    (sound) => ({
      charge: (order) =>
        sound.charge(order).then(instead('declined', { result: 'declined', reason: 'F113' })),
    }),
  ],
  [
    'partial_refund',
    'refunds only in full',
    (sound) => ({
      refund: async (order) =>
        order.amountKrw === 1000 ? sound.refund(order) : { result: 'refused' },
    }),
  ],
  [
    'look_up_refund',
    'ignores the charge of a refund',
    (sound) => ({ lookUp: (id) => sound.lookUp(id) }),
  ],
  [
    'look_up_refund',
    'takes any refund of the charge for ours',
    (sound) => {
      let last: string;
      return {
        refund: (order) => ((last = order.orderId), sound.refund(order)),
        lookUp: (id, refund) => sound.lookUp(refund ? last : id, refund),
      };
    },
  ],
  [
    'repeat_refund',
    'sends a refund without its key',
    (sound) => ({
      refund: (order) =>
        sound.refund({ ...order, orderId: otherId(), expectedBalanceKrw: undefined }),
    }),
  ],
  [
    'list',
    'leaves refunds out',
    (sound) => ({
      async *listOrders(from, to) {
        for await (const page of sound.listOrders(from, to))
          yield page.filter(({ kind }) => kind === 'charge');
      },
    }),
  ],
  [
    'list',
    'lists an order twice',
    (sound) => ({
      async *listOrders(from, to) {
        yield* sound.listOrders(from, to);
        yield* sound.listOrders(from, to);
      },
    }),
  ],
  [
    'list',
    'ignores the dates',
    (sound) => ({ listOrders: () => sound.listOrders(new Date(0), new Date(2099, 0)) }),
  ],
  [
    'refund_limit',
    'takes a refusal for an outage',
    (sound) => ({
      refund: (order) => sound.refund(order).then(instead('refused', { result: 'not_attempted' })),
    }),
  ],
  [
    'remove',
    'fails on a key that is gone',
    (sound) => {
      const gone = new Set();
      return {
        removeCard: async (token) =>
          gone.has(token) ? { result: 'unavailable' } : (gone.add(token), sound.removeCard(token)),
      };
    },
  ],
  [
    'dead_key',
    'takes a dead key for an outage',
    (sound) => ({
      async charge(order) {
        const answer = await sound.charge(order);
        return 'reason' in answer && answer.reason ? { result: 'not_attempted' } : answer;
      },
    }),
  ],
];

test.each(FAULTS)('names %s for an adapter that %s, and cleans up', async (rule, _what, fault) => {
  const { service, broken } = await check(fault);
  expect(broken).toContain(rule);
  expect(leftAt(service)).toEqual(NOTHING);
});

test('every rule has an adapter above that breaks it', () => {
  expect(new Set(FAULTS.map(([rule]) => rule))).toEqual(new Set(CHECKS.map(({ name }) => name)));
});

test('names what it could not undo', async () => {
  const { service, verdicts } = await check(
    () => ({ removeCard: async () => ({ result: 'unavailable' }) }),
    { refusesRefunds: 'for_good' },
  );
  const [{ orderId, customer }] = service.ledger;
  expect(verdicts.at(-1)).toMatchObject({
    name: 'clean_up',
    result: 'broken',
    detail: expect.stringMatching(
      `1,?000 of order ${orderId} is not refunded; customer ${customer.id}`,
    ),
  });
});

test('names a repeat that only the list shows to have moved money again', async () => {
  const { broken } = await check((sound) => ({
    async *listOrders(from, to) {
      for await (const page of sound.listOrders(from, to)) yield [...page, ...page];
    },
  }));
  expect(broken).toEqual(['repeat_charge', 'repeat_refund', 'list', 'clean_up']);
});

test('when stopped after a charge, it skips the rest and cleans up', async () => {
  const stop = new AbortController();
  const onCheck = (name: string) => name === 'charge' && stop.abort();
  const { service, skipped } = await check(undefined, {}, { signal: stop.signal, onCheck });
  expect(skipped).toContain('partial_refund');
  expect(service.ledger).toHaveLength(2);
  expect(leftAt(service)).toEqual(NOTHING);
});

test.each(['registerCard', 'charge'])(
  'shows no card that an error of %s quotes',
  async (method) => {
    const { verdicts, broken } = await check(() => ({
      [method]: () => Promise.reject(new Error('Bad card 4242-4242-4242-4242, CVC 123')),
    }));
    expect(broken).not.toEqual([]);
    const withoutOrderIds = JSON.stringify(verdicts).replace(/[\da-f]{32}/g, '');
    expect(withoutOrderIds).not.toMatch(/4242|123/);
  },
);
