import type { Logger } from 'pino';
import { catalogSource } from '../catalog/snapshot';
import type { Database } from '../db/open';
import { smtpMessenger } from '../notices/smtp';
import { businessOf } from '../service/business';
import { signedMessenger } from '../service/signedMessenger';
import type { Services, ServiceSettings } from '../services';
import { checkedClock } from './checkedClock';
import type { LiveSetup } from './setup';

export function liveServices(
  db: Database,
  log: Logger,
  setup: LiveSetup,
  settings: ServiceSettings,
): Services {
  const channels = { sms: setup.sms, email: smtpMessenger(setup.smtpUrl, setup.mailFrom) };
  const business = businessOf(settings);
  return {
    db,
    log,
    sandbox: false,
    canBeHeld: true,
    clock: checkedClock(db, log),
    gateway: setup.gateway,
    messenger: signedMessenger(
      { send: (message) => channels[message.channel].send(message) },
      business,
    ),
    business,
    billingHours: settings.BILLING_HOURS,
    catalog: catalogSource(db),
  };
}
