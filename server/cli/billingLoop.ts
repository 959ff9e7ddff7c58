import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@gym-finder/core/rules/calendar';
import { runBilling } from '../runBilling';
import type { Services } from '../services';

/** So that a long queue of e-mails cannot put off the next run. */
const MAIL_FOR_MS = 40_000;

/** One run now and one a minute, never two at once, until the signal. A failed run is logged. */
export async function billEveryMinute(
  services: Services,
  options: { signal: AbortSignal; maxInFlight?: number },
): Promise<void> {
  const { signal } = options;
  while (!signal.aborted) {
    const nextMinute = sleep(MINUTE_MS, undefined, { signal }).catch(() => undefined);
    try {
      const summary = await runBilling(services, { ...options, mailForMs: MAIL_FOR_MS });
      services.log[summary.accounts > 0 ? 'info' : 'debug'](summary, 'billing run ended');
    } catch (error) {
      services.log.error({ err: error }, 'billing run failed');
    }
    await nextMinute;
  }
}
