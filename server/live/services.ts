import type { Logger } from 'pino';
import { catalogSource } from '../catalog/snapshot';
import type { Database } from '../db/open';
import { smtpMessenger } from '../notices/smtp';
import type { Services } from '../services';
import type { LiveSetup } from './setup';

export function liveServices(db: Database, log: Logger, setup: LiveSetup): Services {
  const channels = { sms: setup.sms, email: smtpMessenger(setup.smtpUrl, setup.mailFrom) };
  return {
    db,
    log,
    sandbox: false,
    clock: { now: () => Promise.resolve(new Date()) },
    gateway: setup.gateway,
    messenger: { send: (message) => channels[message.channel].send(message) },
    catalog: catalogSource(db),
  };
}
