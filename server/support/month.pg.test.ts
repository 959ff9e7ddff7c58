import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seoulDay } from '@gym-finder/core/rules/calendar';
import { runCommand, type RunningServer } from '../cli/testing/command';
import { CARD, type LiveSite, startLiveSite } from '../live/testing/liveSite';
import { ok } from '../testing/client';
import { IDENTITY } from '../testing/member';
import { asMember } from '../testing/remote';

// An operator's month on a live site, with commands alone, so the tests run in order.
let site: LiveSite;
let server: RunningServer;
let members = 0;
let steady: Customer, twin: Customer, broke: Customer, injured: Customer, leaver: Customer;

type Customer = Awaited<ReturnType<typeof customer>>;

async function customer(type: 'monthly' | 'period', identity = {}, number = CARD.number) {
  const email = `sample-${++members}@example.com`;
  const own = { ...IDENTITY, legalName: `Sample ${members}`, phone: `010-5555-000${members}` };
  const call = asMember(server.url, await site.signUp(server, email, { ...own, ...identity }));
  const [center] = (await ok(call('GET', '/centers'))).items;
  const plans = (await ok(call('GET', `/plans?regionId=${center.regionId}`))).items;
  const plan = plans.find((each) => each.type === type);
  const { membership, payment } = await ok(
    call('POST', '/memberships', {
      planId: plan.id,
      homeCenterId: center.id,
      startDate: (await ok(call('GET', '/me'))).today,
      cardId: (await ok(call('POST', '/cards', { ...CARD, number }))).id,
      expectedTotalKrw: plan.priceKrw,
    }),
  );
  return { email, call, profileId: membership.profileId as string, membership, payment };
}

/** As an accountant gets it, who has the database's address and none of the other settings. */
async function exported(kind: string, ...range: string[]): Promise<any[]> {
  const { DATABASE_URL, NODE_OPTIONS, TEST_AHEAD_FILE, PGOPTIONS } = site.settings;
  const clock = { NODE_OPTIONS, TEST_AHEAD_FILE, PGOPTIONS };
  const ended = await runCommand(['export', kind, ...range], { DATABASE_URL, ...clock });
  expect(ended.status, ended.stderr).toBe(0);
  return parse(ended.stdout, { bom: true, columns: true });
}

const sum = (rows: any[], column: string) =>
  rows.reduce((all, row) => all + Number(row[column]), 0);
const atGateway = (rows: any[]) => rows.filter(({ viaGateway }) => viaGateway === 'TRUE');

function ledgerKrw(month = ''): number {
  return site.gateway.ledger
    .filter(({ result, at }) => result === 'approved' && seoulDay(at).startsWith(month))
    .reduce((all, { kind, amountKrw }) => all + (kind === 'charge' ? amountKrw : -amountKrw), 0);
}

beforeAll(async () => {
  site = await startLiveSite();
  server = await site.serve();
  await site.importCatalog();
  steady = await customer('monthly', IDENTITY);
  twin = await customer('period', IDENTITY);
  broke = await customer('monthly', {}, '5555555555554444');
  injured = await customer('period');
  leaver = await customer('period');

  const { codes } = await site.succeed(['qr', 'Gym', '--out', join(site.folder, 'sheets.html')]);
  const { code } = codes[0];
  for (const { call } of [steady, steady, broke, leaver]) {
    await ok(call('POST', '/checkin', { code, method: 'code' }));
  }
  await site.succeed(['bill']);
  await site.setClock('2027-03-20');
});

afterAll(() => site.close());

test('a caller with two accounts is found by phone, and each by its order number', async () => {
  const { stdout } = await site.command(['member', '+82', '10', '2345', '6789']);
  expect(stdout).toMatch(/^2 accounts match/);
  expect(stdout).toContain(twin.membership.id);
  expect(stdout).toMatch(/2027-03-10 10:\d\d +Gym +code +ok/);

  expect(await site.succeed(['member', steady.payment.orderId])).toMatchObject({
    profile: { email: steady.email },
    memberships: [{ id: steady.membership.id }],
    payments: [{ id: steady.payment.id }],
    checkIns: [{ result: 'rejected' }, { result: 'ok' }],
  });
});

test('cancel returns the unused days once, with its reason on the timeline', async () => {
  const cancel = ['cancel', injured.membership.id, '--reason', 'Injured, has a note', '--no-fee'];
  // 81 of 92 days are unused.
  expect(await site.succeed(cancel)).toMatchObject({ refundKrw: 145_271, changed: true });
  expect(await site.succeed(cancel)).toMatchObject({ refundKrw: 145_271, changed: false });
  expect((await site.command(['member', injured.email])).stdout).toMatch(
    /canceled +cause: operator, reason: Injured, has a note, last day 2027-03-20, refund ₩145,271/,
  );
});

test("a refund in the gateway's console fails the audit until it is recorded", async () => {
  const { orderId } = await site.gateway.refundInConsole(twin.payment.gatewayRef, 30_000);
  expect(await site.command(['audit'])).toMatchObject({
    status: 1,
    stdout: expect.stringContaining(orderId),
  });
  const outside = ['refund', twin.payment.orderId, '--outside', '--amount'];
  const record = [...outside, '30,000', '--reason', 'Chargeback'];
  // The order's id is often found only later.
  await site.succeed(record);
  await site.succeed([...record, '--order', orderId]);
  await site.succeed([...outside, '5,500', '--reason', '=Bank transfer']);

  expect(await site.succeed(['audit'])).toMatchObject({ findings: [] });
  expect((await site.command(['member', twin.email])).stdout).toMatch(
    /refunded +₩30,000, returned outside, reason: Chargeback/,
  );
});

test('delete-member says what it ended and refunded, and a repeat changes nothing', async () => {
  const first = await site.command(['delete-member', leaver.profileId]);
  expect(first.stdout).toMatch(new RegExp(`${leaver.membership.id} .* ₩130,744`));
  const ledger = [...site.gateway.ledger];
  expect(await site.succeed(['delete-member', leaver.profileId])).toMatchObject({
    changed: false,
    memberships: [],
    refundKrw: 0,
  });
  expect(site.gateway.ledger).toEqual(ledger);
  expect((await leaver.call('GET', '/me')).status).toBe(401);
  expect((await site.command(['member', leaver.email])).status).toBe(1);
  expect((await site.command(['delete-member', steady.email])).stderr).toContain('profile id');
});

test('after the renewals, one filter shows who is past due', async () => {
  const [plan] = await site.succeed(['export', 'plans']);
  writeFileSync(join(site.folder, 'prices.csv'), `id,priceKrw\n${plan.id},"69,000"`);
  await site.succeed(['import', 'plans', join(site.folder, 'prices.csv')]);
  site.gateway.habits.declines['4444'] = 'insufficient_funds';
  await site.setClock('2027-04-10');
  expect(await site.succeed(['bill'])).toMatchObject({ charged: 1, declined: 1 });
  await site.succeed(['refund', steady.payment.id, '--amount', '11,000', '--reason', 'No showers']);
  expect(await site.succeed(['cancel', steady.membership.id, '--reason', 'Moving'])).toMatchObject({
    membership: { status: 'cancel_pending', endDate: '2027-05-09' },
  });

  const held = await exported('memberships', '--from', '2027-04-01');
  expect(held.filter(({ status }) => status === 'past_due')).toMatchObject([
    { email: broke.email, phone: '010-5555-0003', totalKrw: '59000', pastDueSince: '2027-04-10' },
  ]);
});

test("the exported payments sum to the gateway's ledger, month by month", async () => {
  const march = await exported('payments', '--from', '2027.3.1', '--to', '20270331');
  const april = await exported('payments', '--from', '2027-04-01');
  expect(sum(atGateway(march), 'amountKrw')).toBe(ledgerKrw('2027-03'));
  expect(sum(march, 'amountKrw')).toBe(ledgerKrw('2027-03') - 5_500);
  expect(sum(april, 'amountKrw')).toBe(ledgerKrw('2027-04'));
  expect(april).toHaveLength(3);
  expect([sum(april, 'amountKrw'), sum(april, 'vatKrw')]).toEqual([48_000, 5_364 - 1_000]);
  expect(march.map(({ items }) => items)).toContain("'=Bank transfer");
});

test("a center's visits include those of a deleted member, and no refusal", async () => {
  const file = join(site.folder, 'visits.csv');
  await site.command(['export', 'checkins', file, '--to', '2027-03-31']);
  const rows: any[] = parse(readFileSync(file), { bom: true, columns: true });
  expect(rows.map(({ centerName }) => centerName)).toEqual(Array(4).fill('Gym'));
  expect(sum(rows, 'visits')).toBe(3);
  expect(readFileSync(file, 'utf8')).toMatch(/^\ufeffdate,.*\r\n/);
  expect(statSync(file).mode & 0o077).toBe(0);
});

test('after a restore, the sum still holds with a lost purchase and a repeated deletion', async () => {
  const dump = await site.dump();
  const lost = await customer('period');
  await site.succeed(['delete-member', twin.profileId]);
  await server.stop();
  await site.restore(dump);

  const { refundKrw, refundOwedKrw } = await site.succeed(['delete-member', twin.profileId]);
  expect(refundKrw).toBeGreaterThan(0);
  expect(refundOwedKrw).toBe(refundKrw);
  await site.succeed(['reconcile', '--apply']);
  expect((await site.command(['member', lost.payment.orderId])).stderr).toContain("no member's");
  const { orderId } = await site.gateway.refundInConsole(lost.payment.gatewayRef, 100_000);
  const returned = ['--outside', '--order', orderId, '--amount', '100000', '--reason', 'Lost'];
  await site.succeed(['refund', lost.payment.orderId, ...returned]);
  await site.succeed(['bill']);

  expect(await site.succeed(['audit'])).toMatchObject({ findings: [] });
  const rows = await exported('payments');
  expect(sum(atGateway(rows), 'amountKrw')).toBe(ledgerKrw());
  expect(
    sum(
      rows.filter(({ purpose }) => purpose === 'stray'),
      'amountKrw',
    ),
  ).toBe(65_000);
});

test('commands that only read work on a read-only database', async () => {
  const PGOPTIONS = `${site.settings.PGOPTIONS} -c default_transaction_read_only=on`;
  for (const args of [
    ['member', steady.email],
    ['audit'],
    ['reconcile'],
    ['qr', 'Gym', '--out', join(site.folder, 'sheets.html')],
    ...['centers', 'payments', 'memberships', 'checkins'].map((kind) => ['export', kind]),
  ]) {
    const { status, stderr } = await site.command(args, { PGOPTIONS });
    expect.soft(status, `${args[0]}: ${stderr}`).toBe(0);
  }
  const cancel = ['cancel', broke.membership.id, '--reason', 'Asked'];
  expect((await site.command(cancel, { PGOPTIONS })).status).toBe(1);
});
