import * as contract from '@gym-finder/core/contract/checkins';
import { listOf } from '@gym-finder/core/contract/common';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { checkIn } from './checkIn';
import { listCheckIns } from './listCheckIns';

export function checkInRoutes(api: Api, services: Services): void {
  api.post(
    '/checkin',
    { schema: { body: contract.checkInRequest, response: { 200: contract.checkInResult } } },
    ({ profileId, body }) => checkIn(services, profileId, body),
  );
  api.get(
    '/checkins',
    {
      schema: { querystring: contract.checkInsQuery, response: { 200: listOf(contract.checkIn) } },
    },
    ({ profileId, query }) => listCheckIns(services, profileId, query),
  );
}
