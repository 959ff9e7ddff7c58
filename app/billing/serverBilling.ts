import type { Card } from '@gym-finder/core/contract/cards';
import type { List } from '@gym-finder/core/contract/common';
import type { Http } from '../utils/http';
import type { BillingService } from './BillingService';

/** The real BillingService: each method is one route of the API. */
export function createServerBilling(http: Http): BillingService {
  // The server tells a pass from a subscription by its plan.
  const buy: BillingService['charge'] = (planId, addOnIds, startDate, cardId, agreed) => {
    const { idempotencyKey, ...seen } = agreed;
    const body = { planId, addOnIds, startDate, cardId, ...seen };
    return http('POST', '/memberships', { body, idempotencyKey });
  };

  return {
    listCards: async () =>
      (await http<List<Card>>('GET', '/cards', { query: { limit: 200 } })).items,
    addCard: (body) => http('POST', '/cards', { body }),
    setDefaultCard: (id) => http('POST', `/cards/${id}/default`),
    removeCard: (id) => http('DELETE', `/cards/${id}`),

    quote: (body) => http('POST', '/quotes', { body }),
    charge: buy,
    startSubscription: buy,

    listMemberships: (filter, cursor) =>
      http('GET', '/memberships', { query: { ...filter, cursor } }),
    getMembership: (id) => http('GET', `/memberships/${id}`),
    quoteCancel: (id) => http('GET', `/memberships/${id}/cancel-quote`),
    cancel: (id, body = {}) => http('POST', `/memberships/${id}/cancel`, { body }),
    quoteCycle: (id, step, cardId) =>
      http('GET', `/memberships/${id}/${step}-quote`, { query: { cardId } }),
    resume: (id, body) => http('POST', `/memberships/${id}/resume`, { body }),
    switchCard: (id, cardId) => http('POST', `/memberships/${id}/card`, { body: { cardId } }),
    payNow: (id, body, idempotencyKey) =>
      http('POST', `/memberships/${id}/pay`, { body, idempotencyKey }),
    quoteChange: (id, body) => http('POST', `/memberships/${id}/change-quote`, { body }),
    change: (id, body, idempotencyKey) =>
      http('POST', `/memberships/${id}/change`, { body, idempotencyKey }),
    withdrawChange: (id, query) => http('DELETE', `/memberships/${id}/change`, { query }),

    listPayments: (cursor) => http('GET', '/payments', { query: { cursor } }),
    getPayment: (id) => http('GET', `/payments/${id}`),
    listOwedRefunds: () => http('GET', '/owed-refunds'),
  };
}
