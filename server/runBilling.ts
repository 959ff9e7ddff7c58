import { tidyUp } from './accounts/tidyUp';
import { deliverNotices } from './notices/deliver';
import type { Services } from './services';
import { billDueAccounts } from './billing/run/billDueAccounts';
import type { BillingCounts, RunOptions } from './billing/run/jobPool';

export interface RunSummary extends BillingCounts {
  notices: Awaited<ReturnType<typeof deliverNotices>>;
}

/**
 * One billing run to its end. Money comes first, so that a mail outage cannot hold it up, and
 * `mailForMs` keeps a slow mail server from holding up the run after it.
 */
export async function runBilling(
  services: Services,
  { mailForMs, ...options }: RunOptions & { mailForMs?: number } = {},
): Promise<RunSummary> {
  const counts = await billDueAccounts(services, options);
  const mailTime = mailForMs === undefined ? undefined : AbortSignal.timeout(mailForMs);
  const stops = [options.signal, mailTime].filter((signal) => signal !== undefined);
  const notices = await deliverNotices(services, AbortSignal.any(stops));
  await tidyUp(services);
  return { ...counts, notices };
}
