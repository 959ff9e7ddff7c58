import {
  mkdtempSync,
  readFileSync,
  rmSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok } from '../testing/client';
import { won } from './output';
import { runCommand, type RunningServer, startServer } from './testing/command';
import { caller, sandboxControl, sandboxMember, subscribe } from '../testing/remote';

// One operator's day on one embedded database, so the tests run in order.
const cwd = mkdtempSync(join(tmpdir(), 'commands-'));
const run = (...args: string[]) => runCommand(args, {}, { cwd });
const json = async (...args: string[]) => JSON.parse((await run(...args, '--json')).stdout);
const serve = () => startServer(['--sandbox', '--no-billing'], {}, { cwd });

let server: RunningServer;
let email: string;
let bought: any;

beforeAll(async () => {
  server = await serve();
  const member = await sandboxMember(server);
  ({ email } = member);
  bought = await ok(subscribe(member.call));
  const now = `${bought.membership.nextBillingDate}T10:00:00+09:00`;
  await ok(sandboxControl(server)('PUT', '/sandbox/clock', { now, runBilling: false }));
});

afterAll(async () => {
  await server.stop('SIGKILL');
  rmSync(cwd, { recursive: true });
});

test.each([
  'serve',
  'bill',
  'audit',
  'import',
  'export',
  'qr',
  'member',
  'refund',
  'cancel',
  'delete-member',
])('%s has help with an example', async (name) => {
  expect((await run(name, '--help')).stdout).toMatch(new RegExp(`Example:\n.*gym-finder ${name}`));
});

test('the embedded database refuses a second process, and frees itself after a crash', async () => {
  const refused = { status: 1, stderr: expect.stringContaining('Stop it first') };
  const ageLock = () => utimesSync(join(cwd, '.data/lock'), 0, Date.now() / 1000 - 15);
  expect(await run('bill')).toMatchObject(refused);

  server.child.kill('SIGSTOP');
  ageLock();
  expect(await run('bill')).toMatchObject(refused);

  await server.stop('SIGKILL');
  ageLock();
  expect(await json('audit')).toMatchObject({ differences: 0 });
});

test('bill renews what is due, and member shows why', async () => {
  expect(await run('bill')).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/Charged +1/),
  });
  const { stdout } = await run('member', ` ${email.toUpperCase()}`);
  expect(stdout).toMatch(new RegExp(`renewed +${won(bought.payment.amountKrw)}`));
  expect(stdout).toContain(bought.payment.id);
});

test('refund acts once however often it is run, and never passes the charge', async () => {
  const refund = ['refund', bought.payment.id, '--reason', 'Showers out', '--amount'];
  const first = await json(...refund, '₩20,000');
  expect(first).toMatchObject({ amountKrw: 20_000, state: 'refunded' });
  expect(await json(...refund, '20000')).toEqual(first);
  expect(await run(...refund, String(bought.payment.amountKrw))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(won(bought.payment.amountKrw - 20_000)),
  });
});

test('an export imports back unchanged, and a bad or oversized file exits 1', async () => {
  expect((await run('export', 'plans', 'plans.csv')).status).toBe(0);
  expect((await run('export', 'plans', 'plans.csv')).stderr).toContain('already exists');
  expect(await json('import', 'plans', 'plans.csv')).toMatchObject({ unchanged: 48, updated: 0 });

  const file = join(cwd, 'plans.csv');
  writeFileSync(file, readFileSync(file, 'utf8').replace('standard', 'gold'));
  expect(await run('import', 'plans', file)).toMatchObject({
    status: 1,
    stdout: expect.stringMatching(/^2 +tier +"gold" is not/m),
  });
  truncateSync(file, 501 * 1024 * 1024);
  expect((await run('import', 'plans', file)).stderr).toContain('limit of 500 MB');
  writeFileSync(file, 'region,type,months,tier,priceKrw\n'.repeat(1_600_000));
  expect((await run('import', 'plans', file)).stderr).toContain('limit of 50 MB');
});

test('an import shows old and new prices, and groups its bad rows by cause', async () => {
  const [plan] = await json('export', 'plans');
  const bad = Array.from({ length: 4_000 }, (_, n) => `plan-${n},1000\n`).join('');
  writeFileSync(join(cwd, 'prices.csv'), `id,priceKrw\n${plan.id},"1,234,000"\n${bad}`);

  const { stdout } = await run('import', 'plans', 'prices.csv', '--dry-run');
  expect(stdout).toMatch(new RegExp(`Busan standard monthly +${won(plan.priceKrw)} +₩1,234,000`));
  expect(stdout).toMatch(/^3 +id +"plan-0" is not an id/m);
  expect(stdout).toMatch(/^8-4002 \(3,995 rows\) +id +likewise/m);
  expect(stdout.split('\n').length).toBeLessThan(25);
  const { badRows } = await json('import', 'plans', 'prices.csv');
  expect(badRows).toHaveLength(4_000);
  expect(badRows.at(-1)).toEqual({
    line: 4_002,
    column: 'id',
    cause: expect.stringContaining('"plan-3999"'),
  });
});

test.each([
  [['payments', '--from', '2027-05-01', '--to', '2027-04-30'], 'is after --to'],
  [['plans', '--from', '2027-05-01'], 'go with payments'],
  [['checkins', 'missing/visits.csv'], 'no folder named missing'],
])('export %j is refused with its cause', async (args, cause) => {
  expect(await run('export', ...args)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(cause),
  });
});

test('member lists every account of a common name, and shows none in full', async () => {
  server = await serve();
  await ok(sandboxControl(server)('POST', '/sandbox/members', { count: 6 }));
  await server.stop();
  const { profile } = await json('member', email);
  const { accounts, ...rest } = await json('member', ...profile.legalName.split(' '));
  expect(accounts.length).toBeGreaterThan(6);
  expect(accounts).toContainEqual({ profile });
  expect(rest).toEqual({});
});

test("qr --all writes each center's sheets to a file of its own", async () => {
  const { folder, index } = await json('qr', '--all', '--days', '2');
  const rows: any[] = parse(readFileSync(index), { bom: true, columns: true });
  expect(rows.map(({ id }) => id).sort()).toEqual(
    (await json('export', 'centers')).map(({ id }: any) => id).sort(),
  );
  const { file, doorUrl, id } = rows.at(-1);
  const alone = await json('qr', id, '--days', '2');
  expect(readFileSync(join(folder, file), 'utf8')).toBe(readFileSync(alone.file, 'utf8'));
  expect(doorUrl).toBe(alone.doorUrl);
  expect(await run('qr', '--all', '--rotate')).toMatchObject({ status: 1 });
});

test("qr's sheets and door page show the code that the server takes", async () => {
  const made = await json('qr', 'anvil gym city hall', '--days', '3', '--rotate');
  const sheets = readFileSync(made.file, 'utf8');
  expect(sheets.match(/(?<=<strong>)\w+/g)).toEqual(made.codes.map(({ code }: any) => code));
  expect(made.codes).toHaveLength(3);

  server = await serve();
  const { code } = await ok(
    sandboxControl(server)('GET', `/sandbox/centers/${made.centerId}/code`),
  );
  const { pathname, search } = new URL(made.doorUrl);
  expect(made.codes[0]).toEqual({ date: bought.membership.nextBillingDate, code });
  expect(await ok(caller(server.url)('GET', pathname + search))).toContain(code);
});
