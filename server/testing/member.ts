import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { PaidMembership } from '@gym-finder/core/contract/memberships';
import type { PurchaseRequest } from '@gym-finder/core/contract/quotes';
import { type Answer, clientOf, ok } from './client';

export type Choice = Pick<PurchaseRequest, 'planId' | 'homeCenterId'> & Partial<PurchaseRequest>;

export const PASSWORD = 'correct horse battery';
export const IDENTITY = { legalName: '김하늘', birthDate: '1994-05-17', phone: '010-2345-6789' };

/** A signed-in client, with shortcuts for what most tests do. */
export function memberClient<Facts extends { token: string; cardId?: string }>(
  app: FastifyInstance,
  facts: Facts,
) {
  const client = clientOf(app, { authorization: `Bearer ${facts.token}` });

  /** For the routes that need an Idempotency-Key. */
  function pay<Body = any>(url: string, body?: unknown, key: string = randomUUID()) {
    return client.post<Body>(url, body, { 'idempotency-key': key });
  }

  /** Fills in today's date, the member's first card and the quoted total. */
  async function purchaseBody(choice: Choice): Promise<PurchaseRequest> {
    const startDate = choice.startDate ?? (await ok(client.get('/me'))).today;
    const cardId = choice.cardId ?? facts.cardId ?? (await ok(client.get('/cards'))).items[0]?.id;
    const asked = { addOnIds: [], ...choice, cardId, startDate };
    const expectedTotalKrw =
      choice.expectedTotalKrw ?? (await ok(client.post('/quotes', asked))).totalKrw;
    return { ...asked, expectedTotalKrw };
  }

  async function tryToBuy(choice: Choice, key?: string): Promise<Answer> {
    return pay('/memberships', await purchaseBody(choice), key);
  }

  return {
    ...facts,
    ...client,
    pay,
    purchaseBody,
    tryToBuy,
    buy: (choice: Choice) => ok<PaidMembership>(tryToBuy(choice)),
    addCard: (number = '4242424242424242', expiry = { expMonth: 12, expYear: 2060 }) =>
      ok(client.post('/cards', { number, cvc: '123', ...expiry })),
    async verify() {
      const { sandboxCode } = await ok(client.post('/verify/sms', IDENTITY));
      await ok(client.post('/verify/confirm', { code: sandboxCode }));
    },
  };
}
