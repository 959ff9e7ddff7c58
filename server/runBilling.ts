import { setTimeout as sleep } from 'node:timers/promises';
import { tidyUp } from './accounts/tidyUp';
import { holdReason } from './billing/engine/hold';
import { billDueAccounts } from './billing/run/billDueAccounts';
import { type BillingCounts, noCounts, type RunOptions } from './billing/run/jobPool';
import { deliverNotices, type Delivery } from './notices/deliver';
import type { Services } from './services';

/** E-mails wait no longer than this for a run that is long, or stuck on the gateway. */
const MAIL_EVERY_MS = 10_000;

export interface RunSummary extends BillingCounts {
  notices: Delivery;
  /** Why billing is held, and so nothing was sent. */
  held: string | null;
}

/**
 * One billing run to its end. Money never waits for mail, and `mailForMs` keeps a slow mail server
 * from holding up the run after this one.
 */
export async function runBilling(
  services: Services,
  { mailForMs, ...options }: RunOptions & { mailForMs?: number } = {},
): Promise<RunSummary> {
  // A process whose clock is wrong stops here.
  await services.clock.now();
  const summary: RunSummary = {
    ...noCounts(),
    notices: { sent: 0, failed: 0 },
    held: await holdReason(services),
  };

  async function sendMail(stop?: AbortSignal): Promise<void> {
    summary.held = await holdReason(services);
    if (summary.held) return;
    const stops = [options.signal, stop].filter((signal) => signal !== undefined);
    const { sent, failed } = await deliverNotices(services, AbortSignal.any(stops));
    summary.notices.sent += sent;
    summary.notices.failed += failed;
  }

  async function sendMailUntil(signal: AbortSignal): Promise<void> {
    while (await sleep(MAIL_EVERY_MS, true, { signal }).catch(() => false)) {
      await sendMail(signal).catch((err: unknown) =>
        services.log.warn({ err }, 'sending e-mails failed'),
      );
    }
  }

  if (!summary.held) {
    const billed = new AbortController();
    const [counts] = await Promise.all([
      billDueAccounts(services, options).finally(() => billed.abort()),
      sendMailUntil(billed.signal),
    ]);
    Object.assign(summary, counts);
    await sendMail(mailForMs === undefined ? undefined : AbortSignal.timeout(mailForMs));
  }
  if (summary.held)
    services.log.error(`Billing is held. ${summary.held}. Run "gym-finder reconcile"`);
  await tidyUp(services);
  return summary;
}
