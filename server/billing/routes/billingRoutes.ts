import { idParams, listOf, pageQuery } from '@gym-finder/core/contract/common';
import { deletionQuote } from '@gym-finder/core/contract/memberships';
import { payment } from '@gym-finder/core/contract/payments';
import { quoteDeletion } from '@gym-finder/core/rules/billing/cancellation';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { cardRoutes } from './cardRoutes';
import { membershipRoutes } from './membershipRoutes';
import { payingRoutes } from './payingRoutes';
import { getPayment, listPayments } from '../readPayments';
import { readBooks } from '../engine/readBooks';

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
    '/account/delete-quote',
    { schema: { response: { 200: deletionQuote } } },
    async ({ profileId }) => quoteDeletion(await readBooks(services, profileId)),
  );
}
