// A gateway adapter for tests. Its records are a file, which processes share and a restore leaves alone.
import { randomUUID } from 'node:crypto';
import { appendFileSync, readFileSync } from 'node:fs';

const file = process.env.TEST_GATEWAY_FILE;
const orders = () => readFileSync(file, 'utf8').split('\n').filter(Boolean).map(JSON.parse);

// It does not honour the idempotency key, so an order sent twice shows in the audit.
function record(kind, { orderId, amountKrw }) {
  const order = { orderId, kind, result: 'approved', amountKrw, at: Date.now() };
  appendFileSync(file, `${JSON.stringify(order)}\n`);
  return `ref-${orderId}`;
}

/** @type {import('../../ports').PaymentGateway} */
export default {
  registerCard: async () => ({ result: 'registered', token: randomUUID(), brand: 'Visa' }),
  removeCard: async () => ({ result: 'removed' }),
  charge: async (order) => ({ result: 'approved', reference: record('charge', order) }),
  refund: async (order) => ({ result: 'refunded', reference: record('refund', order) }),
  lookUp: async (orderId) =>
    orders().some((order) => order.orderId === orderId)
      ? { result: 'done', reference: `ref-${orderId}` }
      : { result: 'not_found' },
  async *listOrders(from, to) {
    yield orders().filter(({ at }) => at >= from.getTime() && at < to.getTime());
  },
};
