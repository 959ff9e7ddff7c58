import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { closeAccount } from '../billing/closeAccount';
import { attempts, oneTimeCodes, profiles, sessions } from '../db/schema/accounts';
import { payments } from '../db/schema/billing';
import { anonymousVisits, checkIns } from '../db/schema/checkins';
import { sandboxRevokedTokens } from '../db/schema/sandbox';
import { ok } from '../testing/client';
import { dumpDatabase, tablesHolding } from '../testing/dump';
import { useSandbox } from '../testing/useSandbox';
import { tidyUp } from './tidyUp';

const box = useSandbox();
let members = 0;

/** A member who has left a trace in every table that can hold one. */
async function regular() {
  const gym = await box.addGym();
  const member = await box.signUp();
  const number = 10 + ++members;
  const identity = {
    legalName: `Regular ${number}`,
    birthDate: `19${number}-05-17`,
    phone: `010555500${number}`,
  };
  const { sandboxCode } = await ok(member.post('/verify/sms', identity));
  await ok(member.post('/verify/confirm', { code: sandboxCode }));
  await member.addCard();
  for (const plan of [gym.monthly, gym.pass]) {
    await member.buy({ planId: plan.id, homeCenterId: gym.center.id });
  }
  const { code } = await box.centerCode(gym.center.id);
  await ok(member.post('/checkin', { code, method: 'code' }));
  await ok(box.guest.post('/auth/reset', { email: member.email }));
  return { ...member, personal: [member.email, ...Object.values(identity)] };
}

async function personalTraces({ personal }: { personal: string[] }) {
  const dump = await dumpDatabase(box.db);
  return Object.keys(dump).filter((name) => personal.some((text) => dump[name]!.includes(text)));
}
const paymentsOf = (id: string) => box.db.$count(payments, eq(payments.profileId, id));

test('a deletion refunds, signs out, erases and frees the address, and keeps the payments', async () => {
  const [member, other] = [await regular(), await regular()];
  const othersTables = await tablesHolding(box.db, other.profileId);
  expect(othersTables).toEqual(
    expect.arrayContaining(['check_ins', 'keyed_requests', 'one_time_codes']),
  );
  const revokedBefore = await box.db.$count(sandboxRevokedTokens);

  expect((await member.post('/account/delete')).status).toBe(204);
  expect((await member.get('/me')).status).toBe(401);
  expect((await box.guest.post('/auth/sign-in', member)).body.code).toBe('wrong_credentials');
  expect((await box.ledger(member.profileId)).at(-1)).toMatchObject({
    kind: 'refund',
    amountKrw: 133_532,
  });
  expect(await box.db.$count(sandboxRevokedTokens)).toBe(revokedBefore + 1);
  expect(await personalTraces(member)).toEqual(['notices']);
  expect(await tablesHolding(box.db, other.profileId)).toEqual(othersTables);

  const kinds = (await box.outbox(member.email)).map(({ kind }) => kind);
  expect(kinds.slice(0, 3)).toEqual(['refunded', 'canceled', 'canceled']);
  await box.runBilling();
  expect(await personalTraces(member)).toEqual([]);
  expect(await tablesHolding(box.db, member.profileId)).toEqual([
    'billing_accounts',
    'cards',
    'memberships',
    'orders',
    'payments',
    'profiles',
    'sandbox_ledger',
    'timeline_events',
  ]);
  expect(await paymentsOf(member.profileId)).toBe(3);

  const returned = await box.signUp(member.email);
  expect((await ok(returned.get('/payments'))).items).toEqual([]);
});

test('a deletion that was quoted before its refund changed erases nothing', async () => {
  const member = await regular();
  const quote = () => ok(member.get('/account/delete-quote'));
  const { fingerprint } = await quote();
  await box.setClock('2027-03-11');
  expect((await member.post('/account/delete', { fingerprint })).status).toBe(409);
  expect(await personalTraces(member)).toContain('profiles');
  await ok(member.post('/account/delete', { fingerprint: (await quote()).fingerprint }));
});

test('an erasure that a crash cut short is finished by the next run', async () => {
  const member = await regular();
  await closeAccount(box.services, member.profileId);
  expect(await personalTraces(member)).toContain('profiles');
  expect((await member.get('/me')).status).toBe(401);
  await box.runBilling();
  expect(await personalTraces(member)).toEqual([]);
});

test('an e-mail that goes out after a run is erased by the next', async () => {
  const member = await regular();
  await ok(member.post('/account/delete'));
  await tidyUp(box.services);
  expect(await box.outbox(member.email)).not.toEqual([]);
  await tidyUp(box.services);
  expect(await personalTraces(member)).toEqual([]);
});

test('a refund that comes after the deletion is e-mailed, and only then is the address erased', async () => {
  const member = await regular();
  const [, ...identity] = member.personal;
  await box.setGateway('unavailable');
  expect((await member.post('/account/delete')).status).toBe(204);
  await box.runBilling();
  expect(await personalTraces(member)).toContain('profiles');
  expect(await personalTraces({ personal: identity })).not.toContain('profiles');

  await box.setGateway('approve');
  await box.setClock('2027-03-11');
  await box.runBilling();
  expect((await box.ledger(member.profileId)).at(-1)).toMatchObject({
    kind: 'refund',
    result: 'approved',
  });
  expect((await box.outbox(member.email))[0]).toMatchObject({ kind: 'refunded' });
  expect(await personalTraces(member)).toEqual(['sandbox_outbox']);
  await box.runBilling();
  expect(await personalTraces(member)).toEqual([]);
});

test('an address that is kept for a refund opens nothing, and is free for a new account', async () => {
  const member = await regular();
  await box.setGateway('unavailable');
  await ok(member.post('/account/delete'));
  const mailed = await box.outbox(member.email);
  await ok(box.guest.post('/auth/reset', { email: member.email }));
  expect(await box.outbox(member.email)).toEqual(mailed);
  expect((await box.signUp(member.email)).profileId).not.toBe(member.profileId);
});

test('visits still count by center and Seoul day, and nothing else of a check-in remains', async () => {
  const { center, monthly } = await box.addGym();
  const members = await box.newMembers(2);
  for (const member of members) await member.buy({ planId: monthly.id, homeCenterId: center.id });
  for (const time of ['10T20:00', '10T20:30', '10T23:00', '11T02:00']) {
    await box.setClock(`2027-03-${time}:00+09:00`);
    const { code } = await box.centerCode(center.id);
    for (const member of members) await ok(member.post('/checkin', { code, method: 'code' }));
  }
  await Promise.all(members.map((member) => ok(member.post('/account/delete'))));
  await box.runBilling();

  expect(await box.db.$count(checkIns, eq(checkIns.centerId, center.id))).toBe(0);
  const place = { centerId: center.id, centerName: center.name };
  expect(
    await box.db
      .select()
      .from(anonymousVisits)
      .where(eq(anonymousVisits.centerId, center.id))
      .orderBy(anonymousVisits.day),
  ).toEqual([
    { ...place, day: '2027-03-10', visits: 4 },
    { ...place, day: '2027-03-11', visits: 2 },
  ]);
});

test("a deleted member's payments stay for five years, and a member's for good", async () => {
  const [member, other] = [await regular(), await regular()];
  await ok(member.post('/account/delete'));
  await box.runBilling();
  await box.setClock('2032-03-10T23:00:00+09:00');
  await tidyUp(box.services);
  expect(await paymentsOf(member.profileId)).toBe(3);
  await box.setClock('2032-03-11T00:00:00+09:00');
  await tidyUp(box.services);
  expect(await tablesHolding(box.db, member.profileId)).toEqual(['sandbox_ledger']);
  expect(await paymentsOf(other.profileId)).toBe(2);
});

test('any number of erasures is finished in one run', async () => {
  const now = '2027-03-10T00:00:00Z';
  const rows = Array.from({ length: 450 }, (_, index) => ({
    email: `leaver-${index}@example.com`,
    createdAt: now,
    deletionRequestedAt: now,
  }));
  await box.db.insert(profiles).values(rows);
  await tidyUp(box.services);
  expect(await tablesHolding(box.db, 'leaver-')).toEqual([]);
});

test.each([{ table: sessions }, { table: oneTimeCodes }, { table: attempts }])(
  'expired rows are dropped, and others kept (%#)',
  async ({ table }) => {
    await regular();
    await box.db.update(table).set({ expiresAt: sql`now() - interval '1 second'` });
    const expired = await box.db.$count(table);
    await regular();
    const all = await box.db.$count(table);
    await tidyUp(box.services);
    expect(all).toBeGreaterThan(expired);
    expect(await box.db.$count(table)).toBe(all - expired);
  },
);
