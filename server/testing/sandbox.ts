import { randomUUID } from 'node:crypto';
import type { List } from '@gym-finder/core/contract/common';
import type {
  CenterCode,
  GatewayMode,
  LedgerEntry,
  OutboxMessage,
  SandboxMember,
} from '@gym-finder/core/contract/sandbox';
import { buildApp } from '../app';
import { finishPaymentsInFlight } from '../billing/engine/applyRule';
import { openEmbedded, openPostgres } from '../db/open';
import { sandboxState } from '../db/schema/sandbox';
import { createLogger } from '../http/logger';
import type { Messenger, PaymentGateway } from '../ports';
import { seedSandbox } from '../sandbox/seed';
import { sandboxServices } from '../sandbox/services';
import type { ServiceSettings } from '../services';
import { catalogHelpers } from './catalog';
import { clientOf, ok } from './client';
import { createTestDatabase } from './database';
import { memberClient, PASSWORD } from './member';

export interface SandboxSetup {
  /** An instant, or a date for 10:00 in Seoul. */
  now?: string;
  /** PostgreSQL by default if TEST_DATABASE_URL is set. */
  engine?: 'postgres' | 'embedded';
  /** Loads the sample catalogue and member. */
  sample?: boolean;
  /** Listens on a free loopback port, as it also does for a `webDir`. */
  listen?: boolean;
  webDir?: string;
  /** Guards against a restore, as live mode does. */
  canBeHeld?: boolean;
  /** Returns the operations to replace. */
  wrapGateway?: (standIn: PaymentGateway) => Partial<PaymentGateway>;
  settings?: Partial<ServiceSettings>;
  wrapMessenger?: (outbox: Messenger) => Messenger;
}

const instantOf = (when: string) => (when.length === 10 ? `${when}T10:00:00+09:00` : when);
const queryOf = (name: string, value?: string) =>
  value === undefined ? '' : `?${name}=${encodeURIComponent(value)}`;

/** The whole product in this process, on a database of its own. No billing runs unless asked. */
export async function startSandbox(setup: SandboxSetup = {}) {
  const { engine = process.env.TEST_DATABASE_URL ? 'postgres' : 'embedded', webDir } = setup;
  const logLines: string[] = [];
  const log = createLogger('debug', {
    write(line) {
      logLines.push(line);
      if (line.includes('"a request failed"')) process.stderr.write(line);
    },
  });
  const server = engine === 'postgres' ? await createTestDatabase() : undefined;
  const database = await (server
    ? openPostgres(server.url, log, { timeLimits: true })
    : openEmbedded());
  const { db } = database;

  /** Unlike the route, this also goes back, and runs no billing. */
  async function setClock(when: string) {
    await db.update(sandboxState).set({ clockOffsetMs: Date.parse(instantOf(when)) - Date.now() });
  }
  await setClock(setup.now ?? '2027-03-10');

  const plain = sandboxServices(db, log, setup.settings);
  const services = {
    ...plain,
    canBeHeld: setup.canBeHeld ?? false,
    gateway: { ...plain.gateway, ...setup.wrapGateway?.(plain.gateway) },
    messenger: setup.wrapMessenger?.(plain.messenger) ?? plain.messenger,
  };
  if (setup.sample) await seedSandbox(services);

  const key = randomUUID();
  const app = await buildApp(services, { webDir, sandbox: { key } });
  const url = setup.listen || webDir ? await app.listen({ port: 0, host: '127.0.0.1' }) : '';
  const guest = clientOf(app);
  const control = clientOf(app, { 'x-sandbox-key': key });
  const items = async <Item>(path: string) => (await ok(control.get<List<Item>>(path))).items;

  async function newMembers(count: number) {
    const made = await ok(control.post<List<SandboxMember>>('/sandbox/members', { count }));
    return made.items.map((facts) => memberClient(app, facts));
  }

  return {
    app,
    url,
    key,
    db,
    databaseUrl: server?.url,
    services,
    logLines,
    guest,
    control,
    ...catalogHelpers(db),

    /** Verified, with an approving card. */
    newMember: async () => (await newMembers(1))[0]!,
    newMembers,
    /** Neither verified nor with a card. */
    async signUp(email = `${randomUUID()}@example.com`, language?: 'en' | 'ko') {
      const body = { email, password: PASSWORD, language };
      const { token, profile } = await ok(guest.post('/auth/sign-up', body));
      const facts = { token: token as string, profileId: profile.id as string, email };
      return memberClient(app, { ...facts, password: PASSWORD });
    },

    setClock,
    moveClock: (when: string, { runBilling = true } = {}) =>
      ok(control.put('/sandbox/clock', { now: instantOf(when), runBilling })),
    runBilling: () => ok(control.post('/sandbox/billing-run')),
    setGateway: (mode: GatewayMode, latencyMs = 0) =>
      ok(control.put('/sandbox/gateway', { mode, latencyMs })),
    ledger: (profileId?: string) =>
      items<LedgerEntry>(`/sandbox/gateway/ledger${queryOf('profileId', profileId)}`),
    outbox: (to?: string) => items<OutboxMessage>(`/sandbox/outbox${queryOf('to', to)}`),
    centerCode: (id: string) => ok(control.get<CenterCode>(`/sandbox/centers/${id}/code`)),

    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await finishPaymentsInFlight(services);
      await database.close();
      await server?.drop();
    },
  };
}

export type Sandbox = Awaited<ReturnType<typeof startSandbox>>;
export type Member = Awaited<ReturnType<Sandbox['newMember']>>;
