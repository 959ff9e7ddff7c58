import type { Logger } from 'pino';
import type { CatalogSource } from './catalog/snapshot';
import type { Database } from './db/open';
import type { Clock, Messenger, PaymentGateway } from './ports';

/** What every use case is given. */
export interface Services {
  db: Database;
  sandbox: boolean;
  clock: Clock;
  gateway: PaymentGateway;
  messenger: Messenger;
  catalog: CatalogSource;
  log: Logger;
}
