import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { eq } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { DAY_MS } from '@gym-finder/core/rules/calendar';
import { LIMITS } from '../accounts/limits';
import { runCommand, type RunningServer, startServer } from '../cli/testing/command';
import { openPostgres } from '../db/open';
import { attempts } from '../db/schema/accounts';
import { createLogger } from '../http/logger';
import { ok } from '../testing/client';
import { createTestDatabase } from '../testing/database';
import { IDENTITY, PASSWORD } from '../testing/member';
import { asMember, caller, subscribe } from '../testing/remote';
import { digestOf } from '../utils/digest';

const EMAIL = 'haneul@example.com';
const CARD = { number: '4242424242424242', expMonth: 12, expYear: 2099, cvc: '123' };
const CATALOG = {
  regions: 'name,centroidLat,centroidLng\nSeoul,37.5,127',
  centers: 'region,name,tier,address,lat,lng,hours\nSeoul,Gym,standard,1 Road,37.5,127,00:00-24:00',
  plans: 'region,type,months,tier,priceKrw\nSeoul,monthly,1,standard,59000',
};

const helper = (name: string) => new URL(`testing/${name}.js`, import.meta.url);
const folder = mkdtempSync(join(tmpdir(), 'live-'));
const mailTo: string[] = [];
const mailServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData: (stream, { envelope }, done) =>
    stream.resume().on('end', () => (mailTo.push(envelope.rcptTo[0]!.address), done())),
});

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let settings: Record<string, string>;
let one: RunningServer;
let two: RunningServer;

beforeAll(async () => {
  database = await createTestDatabase();
  await once(mailServer.listen(0, '127.0.0.1'), 'listening');
  settings = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'https://gyms.example.com',
    GATEWAY_ADAPTER: fileURLToPath(helper('gateway')),
    SMS_ADAPTER: fileURLToPath(helper('sms')),
    SMTP_URL: `smtp://127.0.0.1:${(mailServer.server.address() as AddressInfo).port}`,
    TEST_GATEWAY_FILE: join(folder, 'gateway'),
    TEST_SMS_FILE: join(folder, 'sms'),
  };
  writeFileSync(settings.TEST_GATEWAY_FILE!, '');
  // Together, on an empty database, so that both migrate it. Only the first has a proxy.
  [one, two] = await Promise.all([
    startServer(['--no-billing'], { ...settings, TRUSTED_PROXIES: '127.0.0.1' }),
    startServer(['--no-billing'], settings),
  ]);
});

afterAll(async () => {
  await Promise.all([one?.stop(), two?.stop()]);
  mailServer.close();
  await database.drop();
  rmSync(folder, { recursive: true });
});

async function succeed(args: string[], more = {}) {
  const { status, stdout, stderr } = await runCommand([...args, '--json'], {
    ...settings,
    ...more,
  });
  expect(status, stdout + stderr).toBe(0);
  return JSON.parse(stdout);
}

test('live mode sends HSTS, and has no sandbox route, sample or sample member', async () => {
  const guest = caller(one.url, { 'x-sandbox-key': 'any' });
  expect(await guest('GET', '/health')).toMatchObject({
    body: { sandbox: false },
    headers: { 'strict-transport-security': expect.stringContaining('max-age=') },
  });
  for (const path of ['/sandbox/console', '/sandbox/clock', '/sample-photos/rack-day.svg']) {
    expect((await guest('GET', path)).status).toBe(404);
  }
  const sample = { email: 'sample@example.com', password: 'sample-password' };
  expect((await guest('POST', '/auth/sign-in', sample)).body.code).toBe('wrong_credentials');
  expect((await ok(guest('GET', '/regions'))).items).toEqual([]);
});

test('a live database refuses the sandbox', async () => {
  expect(await runCommand(['serve', '--sandbox'], { ...settings, PORT: '0' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('marked as live'),
  });
});

test('a sign-up, a purchase and a renewal survive a dump and restore with a clean audit', async () => {
  for (const [kind, rows] of Object.entries(CATALOG)) {
    writeFileSync(join(folder, kind), rows);
    await succeed(['import', kind, join(folder, kind)]);
  }

  const account = { email: EMAIL, password: PASSWORD };
  const { token } = await ok(caller(one.url)('POST', '/auth/sign-up', account));
  const [viaOne, viaTwo] = [asMember(one.url, token), asMember(two.url, token)];
  expect(await ok(viaTwo('POST', '/verify/sms', IDENTITY))).toEqual({});
  const { code } = JSON.parse(readFileSync(settings.TEST_SMS_FILE!, 'utf8'));
  await ok(viaOne('POST', '/verify/confirm', { code }));
  await ok(viaTwo('POST', '/cards', CARD));
  const { membership } = await ok(subscribe(viaOne));

  const nextMonth = {
    NODE_OPTIONS: `--import=${helper('laterDate')}`,
    TEST_AHEAD_MS: String(Date.parse(membership.nextBillingDate) - Date.now() + DAY_MS / 24),
  };
  const runs = await Promise.all([succeed(['bill'], nextMonth), succeed(['bill'], nextMonth)]);
  expect(runs[0].charged + runs[1].charged).toBe(1);
  expect((await ok(viaTwo('GET', '/payments'))).items).toMatchObject([
    { purpose: 'renewal', status: 'succeeded', amountKrw: 59_000 },
    { purpose: 'purchase', status: 'succeeded', amountKrw: 59_000 },
  ]);
  expect(mailTo).toEqual([EMAIL, EMAIL]);

  const restored = await createTestDatabase();
  onTestFinished(restored.drop);
  const dump = join(folder, 'dump');
  execFileSync('pg_dump', ['--format=custom', `--file=${dump}`, database.url]);
  execFileSync('pg_restore', ['--exit-on-error', `--dbname=${restored.url}`, dump]);
  const onRestored = { ...settings, ...nextMonth, DATABASE_URL: restored.url };
  expect(await succeed(['audit'], onRestored)).toEqual({ findings: [], differences: 0, open: 0 });
  expect((await succeed(['member', EMAIL], onRestored)).payments).toHaveLength(2);

  writeFileSync(settings.TEST_GATEWAY_FILE!, '');
  const withoutRecords = await runCommand(['audit'], onRestored);
  expect(withoutRecords.status).toBe(1);
  expect(withoutRecords.stdout.match(/^missing_at_gateway/gm)).toHaveLength(2);
});

test('wrong passwords are counted across servers', async () => {
  const guess = { email: 'guessed@example.com', password: 'not the password' };
  let status = 0;
  for (let tries = 0; tries < 30 && status !== 429; tries++) {
    ({ status } = await caller(one.url)('POST', '/auth/sign-in', guess));
  }
  expect(status).toBe(429);
  expect((await caller(two.url)('POST', '/auth/sign-in', guess)).status).toBe(429);
});

test('a forwarded address is believed only from a trusted proxy', async () => {
  const forwarded = { 'x-forwarded-for': '192.0.2.7' };
  const { db, close } = await openPostgres(database.url, createLogger('silent'));
  onTestFinished(close);
  const signIn = ({ url }: RunningServer) =>
    caller(url, forwarded)('POST', '/auth/sign-in', { email: EMAIL, password: PASSWORD });
  expect((await signIn(one)).status).toBe(200);
  await db
    .update(attempts)
    .set({ count: LIMITS.networkAddress.max })
    .where(eq(attempts.keyHash, digestOf('address:192.0.2.7')));

  expect((await signIn(one)).status).toBe(429);
  expect((await signIn(two)).status).toBe(200);
});

test('both servers stop cleanly, with logs that are JSON and free of personal data', async () => {
  for (const { status, stderr } of await Promise.all([one.stop(), two.stop()])) {
    expect(status).toBe(0);
    const entries = stderr
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(entries.at(-1)).toMatchObject({ msg: 'stopped' });
    for (const secret of [EMAIL, PASSWORD, CARD.number, IDENTITY.legalName, '23456789']) {
      expect(stderr).not.toContain(secret);
    }
  }
});
