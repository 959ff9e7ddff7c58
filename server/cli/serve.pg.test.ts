import { sql } from 'drizzle-orm';
import pg from 'pg';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { openPostgres } from '../db/open';
import { createLogger } from '../http/logger';
import { readMode } from '../live/mode';
import { ok } from '../testing/client';
import { createTestDatabase } from '../testing/database';
import { runCommand, startServer } from './testing/command';
import { caller, sandboxControl, sandboxMember, subscribe } from '../testing/remote';

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let admin: pg.Client;
const cleanUps: (() => Promise<unknown>)[] = [];

beforeEach(async () => {
  database = await createTestDatabase();
  admin = new pg.Client(database.url);
  await admin.connect();
  cleanUps.push(database.drop, () => admin.end());
});
afterEach(async () => {
  while (cleanUps.length > 0) await cleanUps.pop()!();
});

async function serve() {
  const server = await startServer(['--sandbox'], { DATABASE_URL: database.url });
  cleanUps.push(server.stop);
  return server;
}

async function open() {
  const opened = await openPostgres(database.url, createLogger('silent'));
  cleanUps.push(opened.close);
  return opened.db;
}

const cutConnections = () =>
  admin.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);

test('many processes may migrate one empty database together', async () => {
  await Promise.all(Array.from({ length: 8 }, open));
  expect((await admin.query('select from catalog_version')).rowCount).toBe(1);
});

test('two sandboxes that start together load one sample', async () => {
  const [, second] = await Promise.all([serve(), serve()]);
  expect((await ok(caller(second.url)('GET', '/regions'))).items).toHaveLength(6);
  expect((await admin.query('select from cards')).rowCount).toBe(1);
});

test('a start that cannot listen marks nothing', async () => {
  const taken = await serve();
  const other = await createTestDatabase();
  cleanUps.push(other.drop);
  const settings = { DATABASE_URL: other.url, PORT: new URL(taken.url).port };
  expect(await runCommand(['serve', '--sandbox'], settings)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('is in use'),
  });
  expect((await runCommand(['bill'], settings)).stderr).toContain('never been served');
  expect(await readMode(await open())).toBe('sandbox');
});

test('SIGTERM waits for a purchase under way, and answers it', async () => {
  const server = await serve();
  const control = sandboxControl(server);
  const member = await sandboxMember(server);
  await ok(control('PUT', '/sandbox/gateway', { mode: 'approve', latencyMs: 2_000 }));
  const charges = async () => (await ok(control('GET', '/sandbox/gateway/ledger'))).items;

  const purchase = subscribe(member.call);
  await expect.poll(charges, { timeout: 20_000 }).toHaveLength(1);
  const stopped = server.stop();

  expect((await purchase).status).toBe(201);
  expect((await stopped).status).toBe(0);
  expect((await admin.query('select status from memberships')).rows).toEqual([
    { status: 'active' },
  ]);
});

test('a server recovers by itself when its connections are cut', async () => {
  const server = await serve();
  const member = await sandboxMember(server);
  let cutting = true;
  const statuses = new Set<number>();
  const traffic = Array.from({ length: 8 }, async () => {
    while (cutting) statuses.add((await member.call('GET', '/memberships')).status);
  });
  for (let cuts = 0; cuts < 30; cuts++) {
    await cutConnections();
    await admin.query('select pg_sleep(0.03)');
  }
  cutting = false;
  await Promise.all(traffic);

  expect([...statuses].filter((status) => status !== 200)).toEqual([503]);
  expect((await subscribe(member.call)).status).toBe(201);
});

test('a connection that breaks as a transaction begins goes back to the pool', async () => {
  const db = await open();
  const pool: pg.Pool = (db as any).$client;
  const breakIt = (client: any) => client.connection.stream.destroy();
  pool.on('acquire', breakIt);
  for (let tries = 0; tries < 3; tries++) {
    await expect(db.transaction(async () => undefined)).rejects.toThrow();
  }
  pool.off('acquire', breakIt);

  await db.transaction((tx) => tx.execute(sql`select 1`));
  expect(pool.totalCount - pool.idleCount).toBe(0);
});
