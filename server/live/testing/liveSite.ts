import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import pg from 'pg';
import { SMTPServer } from 'smtp-server';
import { runCommand, type RunningServer, startServer } from '../../cli/testing/command';
import { ok } from '../../testing/client';
import { createTestDatabase } from '../../testing/database';
import { serveAwkwardGateway } from '../../testing/gateway/serveAwkwardGateway';
import { IDENTITY, PASSWORD } from '../../testing/member';
import { asMember, caller } from '../../testing/remote';

export const CARD = { number: '4242424242424242', expMonth: 12, expYear: 2099, cvc: '123' };
const CATALOG = {
  regions: 'name,centroidLat,centroidLng\nSeoul,37.5,127',
  centers: 'region,name,tier,address,lat,lng,hours\nSeoul,Gym,standard,1 Road,37.5,127,00:00-24:00',
  plans:
    'region,type,months,tier,priceKrw\nSeoul,monthly,1,standard,59000\nSeoul,period,3,standard,165000',
};

// With `public` first on the search path, this stands in for PostgreSQL's own now().
const nowAheadBy = (
  ms: number,
): string => `create or replace function public.now() returns timestamptz
  language sql stable as $$ select pg_catalog.now() + interval '${ms} milliseconds' $$`;

const helper = (name: string): URL => new URL(`${name}.js`, import.meta.url);
const run = promisify(execFile);

/**
 * Live mode as an operator sets it up, on the awkward gateway and a mail server. The clocks of its
 * processes, database and gateway move together, from 10:00 on 10 March 2027 in Seoul.
 */
export async function startLiveSite() {
  const folder = mkdtempSync(join(tmpdir(), 'live-'));
  const databases = [await createTestDatabase()];
  const servers: RunningServer[] = [];
  let aheadMs = 0;
  const gateway = await serveAwkwardGateway({ now: () => new Date(Date.now() + aheadMs) });
  const mails: { to: string; source: string }[] = [];
  const mailServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo[0]!.address;
      text(stream).then((source) => (mails.push({ to, source }), done()), done);
    },
  });
  // A process that is killed resets its connections.
  mailServer.on('error', () => undefined);
  await once(mailServer.listen(0, '127.0.0.1'), 'listening');

  const settings = {
    ...gateway.settings,
    DATABASE_URL: databases[0]!.url,
    PUBLIC_URL: 'https://gyms.example.com',
    SMS_ADAPTER: fileURLToPath(helper('sms')),
    SMTP_URL: `smtp://127.0.0.1:${(mailServer.server.address() as AddressInfo).port}`,
    TEST_SMS_FILE: join(folder, 'sms'),
    TEST_AHEAD_FILE: join(folder, 'ahead'),
    NODE_OPTIONS: `--import=${helper('laterDate')}`,
    PGOPTIONS: '-c search_path=public,pg_catalog',
  };

  const site = {
    folder,
    settings,
    gateway,
    mails,

    /** For what the machine does to the database; never for the operator's work. */
    async sql(statement: string) {
      const client = new pg.Client(settings.DATABASE_URL);
      await client.connect();
      return (await client.query(statement).finally(() => client.end())).rows;
    },

    /** An instant, or a date for 10:00 in Seoul. No billing runs on the way. */
    async setClock(when: string) {
      aheadMs = Date.parse(when.length === 10 ? `${when}T10:00:00+09:00` : when) - Date.now();
      await site.sql(nowAheadBy(aheadMs));
      writeFileSync(join(folder, 'next'), String(aheadMs));
      renameSync(join(folder, 'next'), settings.TEST_AHEAD_FILE);
      await sleep(20);
    },

    command: (args: string[], more = {}) => runCommand(args, { ...settings, ...more }),

    /** The JSON of a command that must exit 0. */
    async succeed(args: string[], more = {}) {
      const { status, stdout, stderr } = await site.command([...args, '--json'], more);
      if (status !== 0) throw new Error(`${args.join(' ')} exited ${status}:\n${stdout}${stderr}`);
      return JSON.parse(stdout);
    },

    async serve(flags = ['--no-billing'], more = {}) {
      const server = await startServer(flags, { ...settings, ...more });
      servers.push(server);
      return server;
    },

    /** One gym in Seoul, with a ₩59,000 subscription and a ₩165,000 pass for three months. */
    async importCatalog() {
      for (const [kind, rows] of Object.entries(CATALOG)) {
        writeFileSync(join(folder, kind), rows);
        await site.succeed(['import', kind, join(folder, kind)]);
      }
    },

    lastText: () => JSON.parse(readFileSync(settings.TEST_SMS_FILE, 'utf8')),

    /** Signs up, verifies and adds a card. Returns the session's token. */
    async signUp({ url }: RunningServer, email: string, identity = IDENTITY): Promise<string> {
      const { token } = await ok(
        caller(url)('POST', '/auth/sign-up', { email, password: PASSWORD }),
      );
      const member = asMember(url, token);
      await ok(member('POST', '/verify/sms', identity));
      await ok(member('POST', '/verify/confirm', { code: site.lastText().code }));
      await ok(member('POST', '/cards', CARD));
      return token;
    },

    /** Returns the dump's file. */
    async dump(): Promise<string> {
      const file = join(folder, `${databases.length}.dump`);
      await run('pg_dump', ['--format=custom', `--file=${file}`, settings.DATABASE_URL]);
      return file;
    },

    /** Into a new database, which the site's commands and new servers then use. */
    async restore(file: string) {
      const restored = await createTestDatabase();
      databases.push(restored);
      await run('pg_restore', ['--exit-on-error', '--no-owner', `--dbname=${restored.url}`, file]);
      settings.DATABASE_URL = restored.url;
      await site.sql(nowAheadBy(aheadMs));
    },

    async close() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      mailServer.close();
      await Promise.all([gateway.close(), ...databases.map(({ drop }) => drop())]);
      rmSync(folder, { recursive: true });
    },
  };
  await site.setClock('2027-03-10');
  return site;
}

export type LiveSite = Awaited<ReturnType<typeof startLiveSite>>;
