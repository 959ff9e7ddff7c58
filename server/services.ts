import type { Logger } from 'pino';
import type { Business } from '@gym-finder/core/contract/service';
import type { BillingHours } from '@gym-finder/core/rules/billing/billingHours';
import type { CatalogSource } from './catalog/snapshot';
import type { Database } from './db/open';
import type { Clock, PaymentGateway } from './ports';
import type { BusinessSettings } from './service/business';
import type { MemberMessenger } from './service/signedMessenger';

/** The settings that the sandbox and live mode both follow. */
export interface ServiceSettings extends BusinessSettings {
  BILLING_HOURS: BillingHours;
}

/** What every use case is given. */
export interface Services {
  db: Database;
  sandbox: boolean;
  /** False where the gateway's ledger is in our own database, and so is restored with it. */
  canBeHeld: boolean;
  clock: Clock;
  gateway: PaymentGateway;
  messenger: MemberMessenger;
  business: Business;
  billingHours: BillingHours;
  catalog: CatalogSource;
  log: Logger;
}
