import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { LIMITS } from '../accounts/limits';
import type { RunningServer } from '../cli/testing/command';
import { openPostgres } from '../db/open';
import { attempts } from '../db/schema/accounts';
import { createLogger } from '../http/logger';
import { ok } from '../testing/client';
import { serveAwkwardGateway } from '../testing/gateway/serveAwkwardGateway';
import { IDENTITY, PASSWORD } from '../testing/member';
import { asMember, caller, subscribe } from '../testing/remote';
import { digestOf } from '../utils/digest';
import { CARD, type LiveSite, startLiveSite } from './testing/liveSite';

const EMAIL = 'haneul@example.com';

let site: LiveSite;
let one: RunningServer;
let two: RunningServer;

beforeAll(async () => {
  site = await startLiveSite();
  // Together, on an empty database, so that both migrate it. Only the first has a proxy.
  [one, two] = await Promise.all([
    site.serve(undefined, { TRUSTED_PROXIES: '127.0.0.1' }),
    site.serve(),
  ]);
});
afterAll(() => site.close());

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
  expect(await site.command(['serve', '--sandbox'], { PORT: '0' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('marked as live'),
  });
});

test('a member signs up, buys and renews across two servers, and the audit checks it', async () => {
  await site.importCatalog();
  const account = { email: EMAIL, password: PASSWORD };
  const { token } = await ok(caller(one.url)('POST', '/auth/sign-up', account));
  const [viaOne, viaTwo] = [asMember(one.url, token), asMember(two.url, token)];
  expect(await ok(viaTwo('POST', '/verify/sms', IDENTITY))).toEqual({});
  const { code } = site.lastText();
  await ok(viaOne('POST', '/verify/confirm', { code }));
  await ok(viaTwo('POST', '/cards', CARD));
  const { membership } = await ok(subscribe(viaOne));

  await site.setClock(membership.nextBillingDate);
  const runs = await Promise.all([site.succeed(['bill']), site.succeed(['bill'])]);
  expect(runs[0].charged + runs[1].charged).toBe(1);
  expect((await ok(viaTwo('GET', '/payments'))).items).toMatchObject([
    { purpose: 'renewal', status: 'succeeded', amountKrw: 59_000 },
    { purpose: 'purchase', status: 'succeeded', amountKrw: 59_000 },
  ]);
  expect(site.mails.map(({ to }) => to)).toEqual([EMAIL, EMAIL]);
  expect(site.gateway.ledger[0]!.customer).toMatchObject({
    name: IDENTITY.legalName,
    email: EMAIL,
  });
  expect(await site.succeed(['audit'])).toEqual({
    findings: [],
    differences: 0,
    open: 0,
    overdue: 0,
  });

  const forgetful = await serveAwkwardGateway();
  onTestFinished(forgetful.close);
  const sinceApril = await site.command(['audit', '--since', '2027.4.1'], forgetful.settings);
  expect(sinceApril.stdout.match(/^missing_at_gateway/gm)).toHaveLength(1);
  const withoutRecords = await site.command(['audit'], forgetful.settings);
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
  const { db, close } = await openPostgres(site.settings.DATABASE_URL, createLogger('silent'));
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
