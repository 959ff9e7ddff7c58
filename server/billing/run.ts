import { tidyUp } from '../accounts/tidyUp';
import { deliverNotices } from '../notices/deliver';
import type { Services } from '../services';
import { billDueAccounts, type BillingCounts, type RunOptions } from './billDueAccounts';

export interface RunSummary extends BillingCounts {
  notices: Awaited<ReturnType<typeof deliverNotices>>;
}

/** One billing run to its end. Money comes first, so that a mail outage cannot hold it up. */
export async function runBilling(
  services: Services,
  options: RunOptions = {},
): Promise<RunSummary> {
  const counts = await billDueAccounts(services, options);
  const notices = await deliverNotices(services, options.signal);
  await tidyUp(services);
  return { ...counts, notices };
}
