// A complete payment gateway adapter, to copy and change. docs/adapters.md has the rules.
// It speaks to a made-up billing-key service with the habits of Korean ones:
//
//   POST   /billing-keys                 issues a billing key
//   DELETE /billing-keys/KEY
//   POST   /payments                     charges a billing key, under our order id
//   GET    /orders/ORDER_ID              the payment with that order id
//   GET    /payments/ID                  a payment, with its cancellations
//   POST   /payments/ID/cancellations    refunds; a cancellation has a reason but no order id
//   GET    /transactions                 payments and cancellations, a page at a time
//
// Settings: GATEWAY_URL, GATEWAY_KEY, and optionally GATEWAY_CARD_FIELDS and GATEWAY_TIMEOUT_MS.
import { randomUUID } from 'node:crypto';

/**
 * @typedef {{ method: string, path: string, body?: object, idempotencyKey?: string }} Request
 * @typedef {{ id: string, status: 'DONE' | 'FAILED' | 'PENDING', amount: number,
 *   orderId?: string, reason?: string, failure?: string }} Transaction
 * @typedef {Transaction & { code?: string, billingKey: string, brand: string, next?: string,
 *   cancellations: Transaction[], items: Transaction[] }} Answer All that a reply may hold.
 * @typedef {(request: Request) => Promise<Answer>} Send
 */

/** Errors that are given before any work starts. None of them is the member's fault. */
const TURNED_AWAY = ['UNREACHABLE', 'UNAUTHORIZED', 'RATE_LIMITED', 'MAINTENANCE'];

/** @type {Record<string, import('gym-finder').DeclineCause>} */
const DECLINE_REASONS = {
  NOT_ENOUGH_MONEY: 'insufficient_funds',
  LIMIT_EXCEEDED: 'over_limit',
  CARD_STOPPED: 'card_unusable',
};

const REFUND_REASON = 'Membership refund ';

/** @param {Transaction} transaction */
function orderIdOf({ id, orderId, reason }) {
  if (orderId) return orderId;
  // A refund made in the service's own console keeps its own id, so that the audit shows it.
  return reason?.startsWith(REFUND_REASON) ? reason.slice(REFUND_REASON.length) : id;
}

/**
 * @param {Transaction} transaction
 * @returns {import('gym-finder').LookUpResult}
 */
function stateOf({ id, status, failure = '' }) {
  if (status === 'DONE') return { result: 'done', reference: id };
  if (status !== 'FAILED') return { result: 'pending' };
  if (failure === 'TOO_OLD_TO_CANCEL') return { result: 'declined', forGood: true };
  return { result: 'declined', reason: DECLINE_REASONS[failure] };
}

/**
 * @param {Send} send Throws if it cannot tell what became of the request.
 * @param {import('gym-finder').PaymentGateway['cardFields']} cardFields
 * @returns {import('gym-finder').PaymentGateway}
 */
export function createGateway(send, cardFields) {
  /** @param {Request} request */
  const ask = (request) => send(request).catch(() => /** @type {Answer} */ ({ code: 'NO_REPLY' }));

  /** @type {import('gym-finder').PaymentGateway['lookUp']} */
  async function lookUp(orderId, refund) {
    const path = refund ? `/payments/${refund.chargeReference}` : `/orders/${orderId}`;
    const payment = await ask({ method: 'GET', path });
    if (payment.code === 'PAYMENT_NOT_FOUND') return { result: 'not_found' };
    if (payment.code) return { result: 'unavailable' };
    if (!refund) return stateOf(payment);
    const ours = payment.cancellations.filter((each) => orderIdOf(each) === orderId);
    const found = ours.find(({ status }) => status !== 'FAILED') ?? ours[0];
    return found ? stateOf(found) : { result: 'not_found' };
  }

  return {
    cardFields,
    lookUp,

    async registerCard(card, _profileId, customer) {
      const body = { card, customer };
      const request = { method: 'POST', path: '/billing-keys', body, idempotencyKey: randomUUID() };
      let answer = await ask(request);
      // A key that we never hear of could never be removed. A repeat brings the first answer.
      if (answer.code === 'NO_REPLY') answer = await ask(request);
      if (answer.code)
        return { result: answer.code === 'CARD_INVALID' ? 'refused' : 'unavailable' };
      return { result: 'registered', token: answer.billingKey, brand: answer.brand };
    },

    async charge({ orderId, profileId, token, amountKrw, orderName, customer }) {
      const answer = await ask({
        method: 'POST',
        path: '/payments',
        idempotencyKey: orderId,
        body: {
          orderId,
          billingKey: token,
          amount: amountKrw,
          orderName,
          customer,
          memo: profileId,
        },
      });
      if (TURNED_AWAY.includes(answer.code ?? '')) return { result: 'not_attempted' };
      if (answer.code === 'BILLING_KEY_NOT_FOUND') {
        return { result: 'declined', reason: 'card_unusable' };
      }
      // The service has forgotten the idempotency key, but not the order.
      const repeated = answer.code === 'ORDER_EXISTS';
      if (answer.code && !repeated) return { result: 'unknown' };

      const state = repeated ? await lookUp(orderId) : stateOf(answer);
      if (state.result === 'done') return { result: 'approved', reference: state.reference };
      return state.result === 'declined' ? state : { result: 'unknown' };
    },

    async refund(order) {
      const { orderId, chargeReference, amountKrw, expectedBalanceKrw } = order;
      const answer = await ask({
        method: 'POST',
        path: `/payments/${chargeReference}/cancellations`,
        idempotencyKey: orderId,
        body: {
          amount: amountKrw,
          expectedBalance: expectedBalanceKrw,
          reason: REFUND_REASON + orderId,
        },
      });
      if (TURNED_AWAY.includes(answer.code ?? '')) return { result: 'not_attempted' };
      if (answer.code === 'PAYMENT_NOT_FOUND') return { result: 'refused', forGood: true };
      // The balance may be lower because this very refund went through before.
      const balanceDiffers = answer.code === 'BALANCE_DIFFERS';
      if (answer.code && !balanceDiffers) return { result: 'unknown' };

      const state = balanceDiffers ? await lookUp(orderId, order) : stateOf(answer);
      if (state.result === 'done') return { result: 'refunded', reference: state.reference };
      if (state.result === 'declined') return { result: 'refused', forGood: state.forGood };
      return { result: state.result === 'not_found' ? 'refused' : 'unknown' };
    },

    async *listOrders(from, to) {
      /** @type {string | undefined} */
      let cursor = '';
      while (cursor !== undefined) {
        const query = new URLSearchParams({
          from: from.toISOString(),
          to: to.toISOString(),
          cursor,
        });
        const page = await ask({ method: 'GET', path: `/transactions?${query}` });
        // A list that ended early would pass for a whole one.
        if (page.code) throw new Error(`The gateway did not list its orders: ${page.code}`);
        yield page.items
          .filter(({ status }) => status !== 'PENDING')
          .map((transaction) => ({
            orderId: orderIdOf(transaction),
            kind: transaction.orderId ? 'charge' : 'refund',
            result: transaction.status === 'DONE' ? 'approved' : 'declined',
            amountKrw: transaction.amount,
          }));
        cursor = page.next;
      }
    },

    async removeCard(token) {
      const { code } = await ask({ method: 'DELETE', path: `/billing-keys/${token}` });
      return { result: !code || code === 'BILLING_KEY_NOT_FOUND' ? 'removed' : 'unavailable' };
    },
  };
}

/**
 * @param {Record<string, string | undefined>} settings
 * @returns {import('gym-finder').PaymentGateway}
 */
export function gatewayFrom({
  GATEWAY_URL,
  GATEWAY_KEY,
  GATEWAY_CARD_FIELDS = 'passwordDigits,birthOrBusinessNumber',
  // A call may take 60 s, and hanging up does not cancel it.
  GATEWAY_TIMEOUT_MS = '65000',
}) {
  /** @type {Send} */
  async function send({ method, path, body, idempotencyKey }) {
    try {
      const reply = await fetch(GATEWAY_URL + path, {
        method,
        headers: {
          authorization: `Bearer ${GATEWAY_KEY}`,
          'content-type': 'application/json',
          ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
        },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(Number(GATEWAY_TIMEOUT_MS)),
      });
      const answer = /** @type {Answer} */ (await reply.json());
      // A proxy's error has no code of the service's, and must not pass for a success.
      return reply.ok ? answer : { ...answer, code: answer.code ?? 'NO_REPLY' };
    } catch (error) {
      // Only a connection that was never made proves that nothing was sent.
      const { cause } = /** @type {{ cause?: { code?: string } }} */ (error);
      if (cause?.code === 'ECONNREFUSED') return /** @type {Answer} */ ({ code: 'UNREACHABLE' });
      throw error;
    }
  }
  const fields = GATEWAY_CARD_FIELDS.match(/\w+/g) ?? [];
  return createGateway(send, /** @type {import('gym-finder').CardField[]} */ (fields));
}

export default gatewayFrom(process.env);
