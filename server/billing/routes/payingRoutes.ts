import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { idParams } from '@gym-finder/core/contract/common';
import * as contract from '@gym-finder/core/contract/memberships';
import { payment } from '@gym-finder/core/contract/payments';
import * as quotes from '@gym-finder/core/contract/quotes';
import type { Books } from '@gym-finder/core/rules/billing/books';
import type { Acted } from '@gym-finder/core/rules/billing/keyedRequest';
import { payNow } from '@gym-finder/core/rules/billing/payNow';
import { changePlan } from '@gym-finder/core/rules/billing/planChange';
import { purchase } from '@gym-finder/core/rules/billing/purchase';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { applyOnce } from '../engine/applyOnce';

const KEY_RULE = 'the Idempotency-Key header must be 1 to 255 printable ASCII characters';
const headers = z.looseObject({
  'idempotency-key': z.string(KEY_RULE).regex(/^[ -~]{1,255}$/, KEY_RULE),
});
const changed = contract.oneMembership.extend({ payment: payment.nullable() });

interface KeyedRequest {
  profileId: string;
  headers: z.infer<typeof headers>;
  body: { repeatOnly?: boolean; stopsRenewalOf?: string };
}

/** The routes that may charge a card. */
export function payingRoutes(api: Api, services: Services): void {
  async function answer(
    { profileId, headers: { 'idempotency-key': key }, body }: KeyedRequest,
    reply: FastifyReply,
    { action, id }: { action: 'purchase' | 'pay' | 'change'; id?: string },
    rule: (books: Books) => Acted,
  ): Promise<void> {
    const named = id ?? body.stopsRenewalOf;
    const query = { profileId, key, membershipIds: named ? [named] : [] };
    const outcome = await applyOnce(services, query, { action, body }, rule);
    const success = action === 'purchase' ? 201 : 200;
    await reply.code(outcome.state === 'processing' ? 202 : success).send(outcome);
  }

  api.post(
    '/memberships',
    {
      schema: {
        headers,
        body: quotes.purchaseRequest,
        response: { 201: contract.paidMembership, 202: contract.processing },
      },
    },
    (request, reply) =>
      answer(request, reply, { action: 'purchase' }, (books) => purchase(books, request.body)),
  );

  api.post(
    '/memberships/:id/pay',
    {
      schema: {
        headers,
        params: idParams,
        body: quotes.payRequest,
        response: { 200: contract.paidMembership, 202: contract.processing },
      },
    },
    (request, reply) => {
      const { id } = request.params;
      return answer(request, reply, { action: 'pay', id }, (books) =>
        payNow(books, id, request.body),
      );
    },
  );

  api.post(
    '/memberships/:id/change',
    {
      schema: {
        headers,
        params: idParams,
        body: quotes.changeRequest,
        response: { 200: changed, 202: contract.processing },
      },
    },
    (request, reply) => {
      const { id } = request.params;
      return answer(
        request,
        reply,
        { action: 'change', id },
        (books) => changePlan(books, id, request.body) ?? { membershipId: id },
      );
    },
  );
}
