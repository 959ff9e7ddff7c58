import { sql } from 'drizzle-orm';
import { health } from '@gym-finder/core/contract/common';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { seoulDay } from '@gym-finder/core/rules/calendar';
import type { Services } from '../services';
import { withTimeout } from '../utils/withTimeout';
import type { Api } from './api';

/** A load balancer gives up sooner than a stalled connection does. */
const ANSWER_WITHIN_MS = 3_000;

async function timeIfAbleToWork({ db, clock }: Services): Promise<Date> {
  // It changes no row, but a read-only database refuses it.
  await db.execute(sql`update deployment set mode = mode where false`);
  return clock.now();
}

export function healthRoute(api: Api, services: Services): void {
  api.get('/health', { schema: { response: { 200: health } } }, async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    const now = await withTimeout(ANSWER_WITHIN_MS, timeIfAbleToWork(services));
    if (!now) throw new Refusal('service_unavailable', { message: 'The database does not answer' });
    return {
      status: 'ok' as const,
      sandbox: services.sandbox,
      today: seoulDay(now),
      now: now.toISOString(),
    };
  });
}
