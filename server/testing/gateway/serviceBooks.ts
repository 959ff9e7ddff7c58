/** What the made-up billing-key service does with a call that has reached it. */
import { randomUUID } from 'node:crypto';
import { seoulTime } from '@gym-finder/core/rules/calendar';
import { FIELDS } from '@gym-finder/core/rules/fields';
import type { CardDetails, Customer, GatewayOrder } from '../../ports';
import type { Habits } from './habits';

export interface Entry extends GatewayOrder {
  reference: string;
  /** Of a refund. */
  chargeReference?: string;
  profileId: string;
  token: string;
  customer: Customer;
  at: Date;
  failure?: string;
  /** Of a refund, as the caller wrote it. */
  reason?: string;
}

export interface Reply {
  status: number;
  body: object;
}

const FAILURES = {
  insufficient_funds: 'NOT_ENOUGH_MONEY',
  over_limit: 'LIMIT_EXCEEDED',
  card_unusable: 'CARD_STOPPED',
  no_reason: 'BANK_REFUSED',
  for_now: 'BANK_REFUSED',
  for_good: 'TOO_OLD_TO_CANCEL',
};

export const failed = (status: number, code: string): Reply => ({ status, body: { code } });
const done = (body: object): Reply => ({ status: 200, body });

function transactionOf({ kind, reference, result, amountKrw, orderId, reason, failure }: Entry) {
  const status = result === 'approved' ? 'DONE' : 'FAILED';
  const own = kind === 'charge' ? { orderId } : { reason };
  return { id: reference, status, amount: amountKrw, failure, ...own };
}

export function serviceBooks(habits: Habits) {
  /** Oldest first. A dead key and a wrong balance are errors that leave no entry. */
  const ledger: Entry[] = [];
  /** Issued here, and neither removed nor killed. */
  const billingKeys = new Map<string, Customer>();
  const deadKeys = new Set<string>();
  const byOrderId = new Map<string, Entry>();
  const payments = new Map<string, { charge: Entry; refunds: Entry[] }>();

  function write(facts: Omit<Entry, 'reference' | 'result'>, reference = `tx_${randomUUID()}`) {
    const entry: Entry = { ...facts, reference, result: facts.failure ? 'declined' : 'approved' };
    ledger.push(entry);
    byOrderId.set(entry.orderId, entry);
    if (entry.chargeReference) payments.get(entry.chargeReference)!.refunds.push(entry);
    else payments.set(reference, { charge: entry, refunds: [] });
    return entry;
  }

  function balanceOf(chargeReference: string): number {
    const { charge, refunds } = payments.get(chargeReference)!;
    const paid = ({ result, amountKrw }: Entry) => (result === 'approved' ? amountKrw : 0);
    return refunds.reduce((left, refund) => left - paid(refund), paid(charge));
  }

  function writeRefund(
    chargeReference: string,
    facts: Pick<Entry, 'orderId' | 'amountKrw' | 'at' | 'reason' | 'failure'>,
    reference?: string,
  ) {
    const { profileId, token, customer } = payments.get(chargeReference)!.charge;
    const ofCharge = { chargeReference, profileId, token, customer };
    return write({ ...facts, ...ofCharge, kind: 'refund' }, reference);
  }

  function failureOf(token: string, at: Date): string | undefined {
    // As in the sandbox's tokens, the second part is the card's last four digits.
    const names = [token, token.split('_')[1] ?? ''];
    const { from, to } = habits.nightlyWindow;
    const [begun, unfinished] = [seoulTime(at) >= from, seoulTime(at) < to];
    const isNight = from < to ? begun && unfinished : begun || unfinished;
    if (isNight && names.some((name) => habits.debitCards.includes(name))) return 'BANK_CLOSED';
    const cause = names.map((name) => habits.declines[name]).find(Boolean);
    return cause && FAILURES[cause];
  }

  function killKey(token: string): void {
    billingKeys.delete(token);
    deadKeys.add(token);
  }

  return {
    ledger,
    billingKeys,
    balanceOf,
    killKey,

    refundInConsole(chargeReference: string, amountKrw: number, at: Date): Entry {
      const orderId = `console_${randomUUID()}`;
      return writeRefund(chargeReference, { orderId, amountKrw, at, reason: 'By hand' }, orderId);
    },

    issueKey({ card, customer }: { card: CardDetails; customer: Customer }): Reply {
      if (!customer?.id || customer.id.length > 20) return failed(400, 'INVALID_REQUEST');
      const isWhole = habits.cardFields.every((name) => card[name]);
      if (!isWhole || !FIELDS.cardNumber.read(card.number)) return failed(400, 'CARD_INVALID');
      const billingKey = `key_${card.number.slice(-4)}_${randomUUID()}`;
      billingKeys.set(billingKey, customer);
      return done({ billingKey, brand: 'Visa' });
    },

    deleteKey(token: string): Reply {
      if (deadKeys.has(token)) return failed(404, 'BILLING_KEY_NOT_FOUND');
      killKey(token);
      return done({});
    },

    /** Takes keys that it never issued too, so that tests can seed their members. */
    pay(
      body: {
        orderId: string;
        billingKey: string;
        amount: number;
        customer: Customer;
        memo: string;
      },
      at: Date,
    ): Reply {
      const { orderId, billingKey: token, amount: amountKrw, customer, memo: profileId } = body;
      if (byOrderId.has(orderId)) return failed(409, 'ORDER_EXISTS');
      if (deadKeys.has(token)) return failed(404, 'BILLING_KEY_NOT_FOUND');
      const facts = { orderId, token, amountKrw, customer, profileId, at };
      return done(
        transactionOf(write({ ...facts, kind: 'charge', failure: failureOf(token, at) })),
      );
    },

    cancel(
      chargeReference: string,
      body: { amount: number; expectedBalance?: number; reason: string },
      at: Date,
    ): Reply {
      const { amount: amountKrw, expectedBalance, reason } = body;
      if (!payments.has(chargeReference)) return failed(404, 'PAYMENT_NOT_FOUND');
      const balance = balanceOf(chargeReference);
      const isUnexpected = habits.checksBalance && (expectedBalance ?? balance) !== balance;
      if (isUnexpected || amountKrw > balance) return failed(409, 'BALANCE_DIFFERS');
      const failure = habits.refusesRefunds ? FAILURES[habits.refusesRefunds] : undefined;
      const facts = { orderId: reason.slice(-32), amountKrw, at, reason, failure };
      return done(transactionOf(writeRefund(chargeReference, facts)));
    },

    findOrder(orderId: string): Reply {
      const entry = byOrderId.get(orderId);
      const isHidden = entry?.kind === 'refund' && habits.findsRefundsOnlyUnderCharge;
      return entry && !isHidden ? done(transactionOf(entry)) : failed(404, 'PAYMENT_NOT_FOUND');
    },

    findPayment(reference: string): Reply {
      const payment = payments.get(reference);
      if (!payment) return failed(404, 'PAYMENT_NOT_FOUND');
      const cancellations = payment.refunds.map(transactionOf);
      return done({ ...transactionOf(payment.charge), cancellations });
    },

    list(query: URLSearchParams): Reply {
      const [from, to] = [new Date(query.get('from')!), new Date(query.get('to')!)];
      const items = [];
      let place = Number(query.get('cursor'));
      for (; place < ledger.length && items.length < habits.ordersPerPage; place++) {
        const entry = ledger[place]!;
        if (entry.at >= from && entry.at < to) items.push(transactionOf(entry));
      }
      return done({ items, next: place < ledger.length ? String(place) : undefined });
    },
  };
}
