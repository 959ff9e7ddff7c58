import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import type { CallOutcome } from '@gym-finder/core/rules/billing/gatewayCalls';
import { GatewayPace } from './gatewayPace';

const sleep = vi.hoisted(
  () => (ms: number) => new Promise((wake) => setTimeout(wake, Math.max(1, ms))),
);
// Fake timers do not reach this module.
vi.mock('node:timers/promises', () => ({ setTimeout: sleep }));
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const APPROVED: CallOutcome = { result: 'approved', reference: 'paid' };
const REFUSED: CallOutcome = { result: 'unavailable' };
const MAX_IN_FLIGHT = 200;

/** Each gives a function that says whether a call is let in just now. */
const LIMITS = {
  'a sliding window'(perSecond: number) {
    const times: number[] = [];
    return () => {
      const isFull = performance.now() - (times.at(-perSecond) ?? -Infinity) < 1000;
      return !isFull && times.push(performance.now()) > 0;
    };
  },
  'a fixed window'(perSecond: number) {
    const used: number[] = [];
    return () => {
      const second = Math.floor((performance.now() + 300) / 1000);
      return (used[second] = (used[second] ?? 0) + 1) <= perSecond;
    };
  },
  'a small token bucket'(perSecond: number) {
    let [tokens, filledAt] = [0, -Infinity];
    return () => {
      tokens = Math.min(
        perSecond / 5,
        tokens + ((performance.now() - filledAt) * perSecond) / 1000,
      );
      filledAt = performance.now();
      return tokens >= 1 && tokens-- > 0;
    };
  },
};

/** Keeps as many orders in hand as a billing run does. */
async function run(orders: number, gateway: (order: number) => Promise<CallOutcome>) {
  const pace = new GatewayPace({ maxInFlight: MAX_IN_FLIGHT, patienceMs: 5_000 });
  const results: Partial<Record<CallOutcome['result'], number>> = {};
  const inHand = new Set<Promise<void>>();
  const startedAt = performance.now();
  let [calls, mostInFlight] = [0, 0];
  let onRoomMade: (value?: unknown) => void = () => {};

  async function work(order: number) {
    const { result } = await pace.send(() => {
      calls++;
      mostInFlight = Math.max(mostInFlight, pace.inFlight);
      onRoomMade();
      return gateway(order);
    });
    results[result] = (results[result] ?? 0) + 1;
  }
  async function sendAll() {
    for (let order = 0; order < orders; order++) {
      while (pace.isOpen && inHand.size - pace.inFlight > Math.min(300, pace.appetite)) {
        await new Promise((resolve) => (onRoomMade = resolve));
      }
      const job: Promise<void> = work(order).then(() => onRoomMade(inHand.delete(job)));
      inHand.add(job);
    }
    await Promise.all(inHand);
    return (performance.now() - startedAt) / 1000;
  }
  vi.setTimerTickMode('nextTimerAsync');
  const seconds = await sendAll();
  return { results, seconds, calls, mostInFlight, isDown: pace.isDown };
}

const after = (ms: number, outcome: CallOutcome) => sleep(ms).then(() => outcome);

describe.each(Object.entries(LIMITS))('a gateway with %s', (_, limitOf) => {
  it.each([
    [20, 100],
    [20, 2_000],
    [500, 100],
  ])('has most of its %i calls a second used, answering in %i ms', async (perSecond, latencyMs) => {
    const orders = perSecond * (perSecond < 100 ? 60 : 8);
    const admits = limitOf(perSecond);
    const { results, seconds, calls } = await run(orders, () =>
      admits() ? after(latencyMs, APPROVED) : after(5, REFUSED),
    );
    expect(results).toEqual({ approved: orders });
    expect(orders / seconds).toBeGreaterThan(0.85 * perSecond);
    expect(calls).toBeLessThan(1.5 * orders);
  });
});

it('keeps every slot busy when answers are slow', async () => {
  const { results, seconds, mostInFlight } = await run(2_000, () => after(3_000, APPROVED));
  expect(results).toEqual({ approved: 2_000 });
  expect(mostInFlight).toBe(MAX_IN_FLIGHT);
  expect(seconds).toBeLessThanOrEqual((2_000 / MAX_IN_FLIGHT + 1) * 3);
});

it('takes a gateway that never answers for down, and leaves few orders in doubt', async () => {
  const { results, isDown } = await run(1_000, () => after(90_000, { result: 'unknown' }));
  expect(isDown).toBe(true);
  expect(results.unknown).toBeLessThan(40);
  expect(results.not_made).toBe(1_000 - results.unknown!);
});

it('gives up within seconds on a gateway that refuses everything', async () => {
  const { seconds, calls, isDown } = await run(1_000, () => after(5, REFUSED));
  expect(isDown).toBe(true);
  expect(seconds).toBeLessThan(10);
  expect(calls).toBeLessThan(100);
});

it('carries on after a short outage', async () => {
  const { results } = await run(1_000, () =>
    performance.now() < 3_000 ? after(5, REFUSED) : after(100, APPROVED),
  );
  expect(results).toEqual({ approved: 1_000 });
});

it.each([
  ['are refused', 5, 'unavailable'],
  ['hang', 90_000, 'unknown'],
] as const)('sends the rest when the first orders always %s', async (_, ms, result) => {
  let lastPaidAt = 0;
  const { results } = await run(2_012, async (order) => {
    if (order < 12) return after(ms, { result });
    lastPaidAt = performance.now();
    return after(100, APPROVED);
  });
  expect(results).toEqual({ approved: 2_000, [result]: 12 });
  expect(lastPaidAt).toBeLessThan(30_000);
});

it('carries on when calls that hung time out together, while others are answered', async () => {
  const admits = LIMITS['a sliding window'](20);
  const { results, isDown } = await run(1_000, (order) => {
    if (order >= 100 && order < 112)
      return after(30_000 - performance.now(), { result: 'unknown' });
    return admits() ? after(100, APPROVED) : after(5, REFUSED);
  });
  expect(results).toEqual({ approved: 988, unknown: 12 });
  expect(isDown).toBe(false);
});

it('is hardly slowed by one order in a hundred that always fails', async () => {
  let lastPaidAt = 0;
  const { results } = await run(4_000, async (order) => {
    if (order % 100 === 50) return after(5, REFUSED);
    lastPaidAt = performance.now();
    return after(100, APPROVED);
  });
  expect(results).toEqual({ approved: 3_960, unavailable: 40 });
  expect(lastPaidAt).toBeLessThan(2 * (4_000 / MAX_IN_FLIGHT) * 100);
});
