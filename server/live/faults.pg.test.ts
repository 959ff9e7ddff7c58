import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { ok } from '../testing/client';
import { asMember, caller, subscribe } from '../testing/remote';
import { type LiveSite, startLiveSite } from './testing/liveSite';

const EMAIL = 'member@example.com';
let site: LiveSite;
let server: Awaited<ReturnType<LiveSite['serve']>>;
let token: string;

beforeEach(async () => {
  site = await startLiveSite();
  server = await site.serve();
  await site.importCatalog();
  token = await site.signUp(server, EMAIL);
  await ok(subscribe(asMember(server.url, token)));
});
afterEach(() => site.close());

const healthOf = async ({ url }: { url: string }) => (await caller(url)('GET', '/health')).status;

test('a process whose clock is a year ahead charges nobody, ends nothing, and says why', async () => {
  await ok(subscribe(asMember(server.url, token), 'period'));
  await site.setClock('2027-03-15');
  const wrong = { TEST_AHEAD_FILE: join(site.folder, 'wrong') };
  const setWrongClock = (when: string) =>
    writeFileSync(wrong.TEST_AHEAD_FILE, String(Date.parse(when) - Date.now()));
  setWrongClock('2028-03-15T10:00:00+09:00');
  const before = await site.sql('select * from memberships order by seq');

  expect(await site.command(['bill'], wrong)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("ahead of PostgreSQL's"),
  });
  const astray = await site.serve([], wrong);
  expect(await healthOf(astray)).toBe(503);
  expect(
    await asMember(astray.url, token)('POST', `/memberships/${before[1].id}/cancel`),
  ).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('clock') },
  });
  expect(await site.sql('select * from memberships order by seq')).toEqual(before);
  expect(site.gateway.ledger).toHaveLength(2);

  setWrongClock('2027-03-15T10:03:00+09:00');
  await expect.poll(() => healthOf(astray)).toBe(200);
});

test('a read-only database fails the health check, can still be audited, and is written to again once it may be', async () => {
  const name = new URL(site.settings.DATABASE_URL).pathname.slice(1);
  await site.sql(`alter database ${name} set default_transaction_read_only = on;
    select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and pid <> pg_backend_pid()`);
  const member = asMember(server.url, token);
  await expect.poll(async () => (await member('GET', '/memberships')).status).toBe(200);
  expect(await healthOf(server)).toBe(503);
  expect((await subscribe(member, 'period')).body.code).toBe('service_unavailable');
  expect((await site.succeed(['audit'])).findings).toEqual([]);
  await site.succeed(['member', EMAIL]);

  await site.sql(
    `begin read write; alter database ${name} reset default_transaction_read_only; commit`,
  );
  await expect
    .poll(async () => (await subscribe(member, 'period')).status, { timeout: 30_000 })
    .toBe(201);
  await expect.poll(() => healthOf(server)).toBe(200);
});

test('connections that go silent give a 503, not a hang, and are replaced', async () => {
  const url = new URL(site.settings.DATABASE_URL);
  const { port, hostname } = url;
  const sockets: Socket[] = [];
  const relay = createServer((client) => {
    const database = connect(Number(port), hostname);
    for (const socket of [client, database]) sockets.push(socket.on('error', () => undefined));
    client.pipe(database).pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void (relay.close(), sockets.forEach((socket) => socket.destroy())));
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  const relayed = await site.serve(undefined, { DATABASE_URL: url.href });
  const list = async () => (await asMember(relayed.url, token)('GET', '/memberships')).status;
  await Promise.all(Array.from({ length: 4 }, () => healthOf(relayed)));

  for (const socket of sockets) socket.unpipe().pause();
  const [health, ...lists] = await Promise.all([
    healthOf(relayed),
    ...Array.from({ length: 9 }, list),
  ]);
  expect([health, ...lists]).toContain(503);
  expect(lists.filter((status) => status !== 200 && status !== 503)).toEqual([]);
  await expect.poll(list, { timeout: 60_000 }).toBe(200);
});

test('the audit exits 1 once billing has been stopped for two days', async () => {
  await site.setClock('2027-04-10T12:00:00+09:00');
  expect(await site.succeed(['audit'])).toMatchObject({ open: 1, overdue: 0 });
  await site.setClock('2027-04-12');
  expect(await site.command(['audit'])).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('overdue_renewal'),
  });
  await site.succeed(['bill']);
  await site.succeed(['audit']);
});

test('a half-sent request does not keep a stopping server alive', async () => {
  const { port, hostname } = new URL(server.url);
  const halves = [
    'POST /auth/sign-in HTTP/1.1\r\nHost: gym',
    'POST /auth/sign-in HTTP/1.1\r\nHost: gym\r\nContent-Length: 90\r\n\r\n{',
  ];
  for (const half of halves) {
    const socket = connect(Number(port), hostname).on('error', () => undefined);
    await new Promise((resolve) => socket.write(half, resolve));
  }
  await healthOf(server);
  // The clients never hang up, so without the server's doing so this would wait for good.
  expect((await server.stop()).status).toBe(0);
});
