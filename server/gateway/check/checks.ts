/** The rules of docs/adapters.md that can be tried, in the order in which they are. */
import { DAY_MS, MINUTE_MS } from '@gym-finder/core/rules/calendar';
import type { DeclineCause, GatewayOrder, LookUpResult, RefundOrder } from '../../ports';
import { newTrialOrderId } from '../trialOrderIds';
import type { TestCards } from './testCards';
import { CHARGE_KRW, type NoAnswer, type Trial } from './trial';

const PART_KRW = 300;
const HOUR_MS = 60 * MINUTE_MS;
const CAUSES: DeclineCause[] = ['insufficient_funds', 'over_limit', 'card_unusable'];

/** What the checks so far have made, for the later ones. */
export interface Made {
  token?: string;
  charge?: { orderId: string; reference: string };
  refund?: { order: RefundOrder; reference: string };
}

export interface Check {
  name: string;
  rule: string;
  /** Throws `Broken` or `Skipped` unless the rule is kept. */
  run(trial: Trial, made: Made, cards: TestCards): Promise<void>;
}

export class Broken extends Error {}
export class Skipped extends Error {}

function needed<Value>(value: Value | undefined, what: string): Value {
  if (value === undefined) throw new Skipped(`it needs ${what}`);
  return value;
}

function insist(isKept: unknown, fault: string): asserts isKept {
  if (!isKept) throw new Broken(fault);
}

function expectResult<Answer extends { result: string; error?: string }, Wanted extends string>(
  call: string,
  answer: Answer,
  wanted: Wanted,
): asserts answer is Answer & { result: Wanted } {
  const gave = answer.error === undefined ? `gave ${answer.result}` : `threw ${answer.error}`;
  insist(answer.result === wanted, `${call} ${gave}, not ${wanted}`);
}

function expectFound(found: LookUpResult | NoAnswer, reference: string): void {
  expectResult('lookUp', found, 'done');
  insist(found.reference === reference, 'it gave another reference than the order did');
}

const isText = (value: unknown): boolean => typeof value === 'string' && value !== '';

function describeOrders(orders: GatewayOrder[]): string {
  return orders
    .map(({ result, kind, amountKrw }) => `${result} ${kind} of ${amountKrw}`)
    .join(' and ');
}

async function listedAround(trial: Trial, time: number, orderId: string): Promise<GatewayOrder[]> {
  const list = await trial.list(new Date(time - HOUR_MS), new Date(time + HOUR_MS));
  expectResult('listOrders', list, 'listed');
  return list.orders.filter((order) => order.orderId === orderId);
}

/** References that are made from our order id hide a second order. A failing list has its own check. */
async function isListedTwice(trial: Trial, orderId: string): Promise<boolean> {
  return (await listedAround(trial, Date.now(), orderId).catch(() => [])).length > 1;
}

/** Waits for the order to be listed, and insists that it is there once, as it was made. */
async function expectListed(trial: Trial, wanted: Omit<GatewayOrder, 'result'>): Promise<void> {
  const orders = await trial.patiently(
    () => listedAround(trial, Date.now(), wanted.orderId),
    ({ length }) => length > 0,
  );
  const listed = describeOrders(orders);
  const right = describeOrders([{ ...wanted, result: 'approved' }]);
  insist(
    listed === right,
    `order ${wanted.orderId} is listed as ${listed || 'nothing'}, not as one ${right}`,
  );
}

export const CHECKS: Check[] = [
  {
    name: 'register',
    rule: 'A good card is registered, with a token and a brand that hold no card number',
    async run(trial, made, { approved }) {
      const answer = await trial.register(approved);
      insist(
        answer.result !== 'refused',
        "the card was refused; give the test mode's own with --cards",
      );
      // Its error may quote the card, so it is not shown.
      expectResult('registerCard', { result: answer.result }, 'registered');
      insist('token' in answer && isText(answer.token), 'it gave no token');
      made.token = answer.token;
      insist(isText(answer.brand), 'it gave no brand');
      insist(!(answer.token + answer.brand).includes(approved.number), 'they hold the card number');
    },
  },
  {
    name: 'not_found',
    rule: 'An order that was never sent is not_found',
    async run(trial) {
      expectResult('lookUp', await trial.lookUp(newTrialOrderId()), 'not_found');
    },
  },
  {
    name: 'charge',
    rule: 'A charge to a good card is approved, with a reference',
    async run(trial, made) {
      const orderId = newTrialOrderId();
      const answer = await trial.charge(orderId, needed(made.token, 'a card'));
      expectResult('charge', answer, 'approved');
      insist(isText(answer.reference), 'it gave no reference');
      made.charge = { orderId, reference: answer.reference };
    },
  },
  {
    name: 'look_up',
    rule: 'A charge is found by its order id, with the same reference',
    async run(trial, made) {
      const { orderId, reference } = needed(made.charge, 'a charge');
      expectFound(await trial.find(orderId), reference);
    },
  },
  {
    name: 'repeat_charge',
    rule: 'A repeated charge gives the first answer, and takes no more money',
    async run(trial, made) {
      const { orderId, reference } = needed(made.charge, 'a charge');
      const again = await trial.charge(orderId, needed(made.token, 'a card'));
      expectResult('the repeat', again, 'approved');
      insist(again.reference === reference, 'the repeat made a second charge');
      if (!(await isListedTwice(trial, orderId))) return;
      trial.unsettled.add(orderId);
      throw new Broken('the gateway lists a second charge');
    },
  },
  {
    name: 'decline',
    rule: "A card's own refusal is declined, also in its look-up, with a known reason or none",
    async run(trial, _made, { declined }) {
      const registered = declined && (await trial.register(declined));
      if (registered?.result !== 'registered') {
        throw new Skipped('it needs a card that registers and is then declined; see --cards');
      }
      const orderId = newTrialOrderId();
      const answer = await trial.charge(orderId, registered.token);
      expectResult('a charge to the declining card', answer, 'declined');
      insist(
        !answer.reason || CAUSES.includes(answer.reason),
        `${answer.reason} is no known reason`,
      );
      expectResult('lookUp', await trial.find(orderId), 'declined');
    },
  },
  {
    name: 'partial_refund',
    rule: 'Part of a charge is refunded, with a reference',
    async run(trial, made) {
      const order = trial.refundOrder(needed(made.charge, 'a charge').reference, PART_KRW);
      const answer = await trial.refund(order);
      expectResult('refund', answer, 'refunded');
      insist(isText(answer.reference), 'it gave no reference');
      made.refund = { order, reference: answer.reference };
    },
  },
  {
    name: 'look_up_refund',
    rule: 'A refund is found by its order id and charge, and is not taken for another of its size',
    async run(trial, made) {
      const { order, reference } = needed(made.refund, 'a refund');
      expectFound(await trial.find(order.orderId, order), reference);
      expectResult(
        'lookUp of an unsent refund',
        await trial.lookUp(newTrialOrderId(), order),
        'not_found',
      );
    },
  },
  {
    name: 'repeat_refund',
    rule: 'A repeated refund gives the first answer, and returns no more money',
    async run(trial, made) {
      const { order, reference } = needed(made.refund, 'a refund');
      const again = await trial.refund(order);
      expectResult('the repeat', again, 'refunded');
      insist(again.reference === reference, 'the repeat made a second refund');
      insist(!(await isListedTwice(trial, order.orderId)), 'the gateway lists a second refund');
    },
  },
  {
    name: 'list',
    rule: 'The list has each charge and refund once, under our order id, and only within its dates',
    async run(trial, made) {
      const { orderId } = needed(made.charge, 'a charge');
      await expectListed(trial, { orderId, kind: 'charge', amountKrw: CHARGE_KRW });
      if (made.refund) await expectListed(trial, { ...made.refund.order, kind: 'refund' });
      const earlier = await listedAround(trial, Date.now() - 2 * DAY_MS, orderId);
      insist(earlier.length === 0, 'it ignores the dates');
    },
  },
  {
    name: 'refund_limit',
    rule: 'A refund past what is left of the charge is refused, and the rest can be refunded',
    async run(trial, made) {
      const { chargeReference } = needed(made.refund, 'a refund').order;
      const leftKrw = trial.balanceOf(chargeReference);
      const tooMuch = await trial.refund(trial.refundOrder(chargeReference, leftKrw + PART_KRW));
      expectResult('too large a refund', tooMuch, 'refused');
      const rest = await trial.refund(trial.refundOrder(chargeReference, leftKrw));
      expectResult('a refund of the rest', rest, 'refunded');
    },
  },
  {
    name: 'remove',
    rule: 'A card is removed, also when it is already gone',
    async run(trial, made) {
      const token = needed(made.token, 'a card');
      expectResult('removeCard', await trial.remove(token), 'removed');
      expectResult('the repeat', await trial.remove(token), 'removed');
    },
  },
  {
    name: 'dead_key',
    rule: 'A charge to a billing key that is gone is declined',
    async run(trial, { token }) {
      if (token === undefined || trial.tokens.has(token))
        throw new Skipped('it needs a removed card');
      expectResult('charge', await trial.charge(newTrialOrderId(), token), 'declined');
    },
  },
];
