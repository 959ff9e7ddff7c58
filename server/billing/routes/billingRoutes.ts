import { idParams, listOf, pageQuery } from '@gym-finder/core/contract/common';
import { owedRefund, payment } from '@gym-finder/core/contract/payments';
import { deletionQuote } from '@gym-finder/core/contract/quotes';
import { quoteDeletion } from '@gym-finder/core/rules/billing/cancellation';
import { owedRefunds } from '@gym-finder/core/rules/billing/owedRefunds';
import { owedRefundView } from '@gym-finder/core/rules/billing/views';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { readBooks } from '../engine/readBooks';
import { getPayment, listPayments } from '../readPayments';
import { cardRoutes } from './cardRoutes';
import { membershipRoutes } from './membershipRoutes';
import { payingRoutes } from './payingRoutes';

export function billingRoutes(api: Api, services: Services): void {
  cardRoutes(api, services);
  membershipRoutes(api, services);
  payingRoutes(api, services);

  api.get(
    '/payments',
    { schema: { querystring: pageQuery, response: { 200: listOf(payment) } } },
    ({ profileId, query }) => listPayments(services, profileId, query),
  );

  api.get(
    '/payments/:id',
    { schema: { params: idParams, response: { 200: payment } } },
    ({ profileId, params }) => getPayment(services, profileId, params.id),
  );

  api.get(
    '/owed-refunds',
    { schema: { response: { 200: listOf(owedRefund) } } },
    async ({ profileId }) => {
      const books = await readBooks(services, profileId);
      return {
        items: owedRefunds(books).map((refund) => owedRefundView(books, refund)),
        nextCursor: null,
      };
    },
  );

  api.get(
    '/account/delete-quote',
    { schema: { response: { 200: deletionQuote } } },
    async ({ profileId }) => quoteDeletion(await readBooks(services, profileId)),
  );
}
