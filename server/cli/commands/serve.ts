import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { buildApp } from '../../app';
import { finishPaymentsInFlight } from '../../billing/engine/applyRule';
import type { Database } from '../../db/open';
import { profiles } from '../../db/schema/accounts';
import { drainerOf } from '../../http/drain';
import { createLogger } from '../../http/logger';
import { claimMode } from '../../live/mode';
import { liveServices } from '../../live/services';
import { loadLiveSetup } from '../../live/setup';
import { SAMPLE_MEMBER, seedSandbox } from '../../sandbox/seed';
import { sandboxServices } from '../../sandbox/services';
import { unsetBusinessSettings } from '../../service/business';
import { billEveryMinute } from '../billingLoop';
import { databaseName, openDatabase } from '../database';
import { type OutputOptions, table, write } from '../output';
import { listeningUrl, readSettings, type Settings } from '../settings';
import { stopSignal } from '../stopSignal';

interface ServeOptions extends OutputOptions {
  sandbox?: boolean;
  billing: boolean;
}

/** Tried first, so that a start which cannot listen marks no database. */
async function checkAddress({ HOST, PORT }: Settings): Promise<void> {
  const probe = createServer((caller) => caller.destroy()).listen(PORT, HOST);
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop the other process first, or set PORT to another.`
        : `Cannot listen on ${HOST} port ${PORT} (${code}). Check HOST and PORT.`,
    );
  });
  await once(probe.close(), 'close');
}

async function sandboxGreeting(
  db: Database,
  url: string,
  key: string,
  json = false,
): Promise<string> {
  const consoleUrl = `${url}/sandbox/console#${encodeURIComponent(key)}`;
  const hasSample = (await db.$count(profiles, eq(profiles.email, SAMPLE_MEMBER.email))) > 0;
  if (json) {
    const sampleMember = hasSample ? SAMPLE_MEMBER : null;
    return JSON.stringify({ mode: 'sandbox', url, consoleUrl, sandboxKey: key, sampleMember });
  }
  const addresses = table([
    ['  App', url],
    ['  Console', consoleUrl],
    ...(hasSample ? [['  Sign in', `${SAMPLE_MEMBER.email} / ${SAMPLE_MEMBER.password}`]] : []),
  ]);
  return `The sandbox is ready. No real money moves. Ctrl-C stops it.\n\n${addresses}\n`;
}

export async function serve(options: ServeOptions): Promise<void> {
  const settings = readSettings();
  const live = options.sandbox ? undefined : await loadLiveSetup(settings);
  const log = createLogger(settings.LOG_LEVEL ?? (live ? 'info' : 'warn'), process.stderr);
  const signal = stopSignal();
  const stopAsked = once(signal, 'abort');
  const { db, close } = await openDatabase(settings, log, { timeLimits: true });
  try {
    await checkAddress(settings);
    await claimMode(db, live ? 'live' : 'sandbox');
    const services = live
      ? liveServices(db, log, live, settings)
      : sandboxServices(db, log, settings);
    if (!live) await seedSandbox(services);

    const hasWebApp = existsSync(join(settings.WEB_DIR, 'index.html'));
    if (!hasWebApp) log.warn('WEB_DIR holds no web app, so only the API is served');
    if (live?.trustedProxies.length === 0) {
      log.warn("TRUSTED_PROXIES is not set, so all of a proxy's clients share its limits");
    }
    const unset = live ? unsetBusinessSettings(settings) : [];
    if (unset.length > 0) {
      log.warn(`Members are not shown all of the seller's details. Set ${unset.join(', ')}`);
    }
    const key = settings.SANDBOX_KEY ?? randomBytes(16).toString('hex');
    const billing = { signal, maxInFlight: settings.GATEWAY_CONCURRENCY };
    const app = await buildApp(services, {
      webDir: hasWebApp ? settings.WEB_DIR : undefined,
      sandbox: live ? undefined : { key, billing },
      trustProxy: live?.trustedProxies,
      publicUrl: live?.publicUrl,
    });
    const drain = drainerOf(app);
    await app.listen({ host: settings.HOST, port: settings.PORT });

    const url = listeningUrl(settings.HOST, (app.server.address() as AddressInfo).port);
    const greeting = live
      ? JSON.stringify({
          mode: 'live',
          url,
          publicUrl: live.publicUrl,
          database: databaseName(settings),
        })
      : await sandboxGreeting(db, url, key, options.json);
    await write(`${greeting}\n`);
    const billingEnded = options.billing && billEveryMinute(services, billing);

    await stopAsked;
    log.info('draining');
    await Promise.all([drain(), billingEnded]);
    await finishPaymentsInFlight(services);
    log.info('stopped');
  } finally {
    await close();
  }
}
