import type { Services } from '../../services';
import { type AuditOptions, differences } from './differences';
import { openWork } from './openWork';
import type { Finding } from './finding';

export type { Finding };

/** Lists the work that is still open, and holds our payments against the gateway's records. */
export async function* audit(
  services: Services,
  options: AuditOptions = {},
): AsyncGenerator<Finding> {
  // Open work comes first, since it is most wanted when the gateway is down and the rest fails.
  yield* openWork(services);
  yield* differences(services, options);
}
