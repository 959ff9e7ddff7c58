import { z } from 'zod';
import { idParams } from '@gym-finder/core/contract/common';
import { plusDays, seoulDay, startOfSeoulDay } from '@gym-finder/core/rules/calendar';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { opensDoor } from './key';
import { codeSheet, DOOR_PAGE_POLICY, page, VOID_SHEET } from './page';

/** How soon a rotated secret or a closed center reaches the tablet. */
const REFRESH_MS = 30_000;

export function doorRoutes(api: Api, { catalog, clock }: Services): void {
  const querystring = z.object({ key: z.string().default('') });
  api.get(
    '/door/:id',
    { schema: { hide: true, params: idParams, querystring } },
    async ({ params, query }, reply) => {
      const center = (await catalog()).centers.get(params.id);
      reply.type('text/html; charset=utf-8').headers({
        'cache-control': 'no-store',
        'content-security-policy': DOOR_PAGE_POLICY,
        'referrer-policy': 'no-referrer',
      });
      if (!center?.active || !opensDoor(center, query.key)) {
        return reply.code(403).send(page('Not valid', [VOID_SHEET], REFRESH_MS));
      }
      const now = await clock.now();
      const today = seoulDay(now);
      const untilMidnight = startOfSeoulDay(plusDays(today, 1)).getTime() - now.getTime();
      const sheet = await codeSheet(center, today);
      return page(center.name, [sheet], Math.min(untilMidnight, REFRESH_MS));
    },
  );
}
