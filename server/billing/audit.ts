import type { Services } from '../services';
import { type AuditOptions, differences } from './auditDifferences';
import { outstandingWork } from './auditOutstanding';
import type { Finding } from './finding';

export type { Finding };

/** Holds our payments against the gateway's records, then lists the work that is still open. */
export async function* audit(
  services: Services,
  options: AuditOptions = {},
): AsyncGenerator<Finding> {
  yield* differences(services, options);
  yield* outstandingWork(services);
}
