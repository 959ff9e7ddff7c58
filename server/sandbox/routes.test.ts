import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { seoulDay, seoulTime } from '@gym-finder/core/rules/calendar';
import { plans } from '../db/schema/catalog';
import { ok } from '../testing/client';
import { dumpDatabase } from '../testing/dump';
import { useSandbox } from '../testing/useSandbox';
import { SAMPLE_MEMBER, seedSandbox } from './seed';
import { sandboxServices } from './services';

const box = useSandbox({ sample: true });

async function subscriber() {
  const { center, monthly } = await box.addGym();
  const member = await box.newMember();
  await member.buy({ planId: monthly.id, homeCenterId: center.id });
  const chargeDays = async () => (await box.ledger(member.profileId)).map(({ at }) => seoulDay(at));
  return { ...member, chargeDays };
}

test('the sample member can sign in, verified and with a card', async () => {
  const { token, profile } = await ok(box.guest.post('/auth/sign-in', SAMPLE_MEMBER));
  expect(profile.verifiedAt).not.toBeNull();
  const cards = await ok(box.guest.get('/cards', { authorization: `Bearer ${token}` }));
  expect(cards.items).toMatchObject([{ last4: '4242', isDefault: true, expYear: 2060 }]);
});

test('a database that has regions is not seeded again', async () => {
  await box.db.update(plans).set({ priceKrw: 1000 }).where(eq(plans.months, 6));
  const before = await dumpDatabase(box.db);
  await seedSandbox(box.services);
  expect(await dumpDatabase(box.db)).toEqual(before);
});

test('moving the clock bills each day on the way, and every process sees it', async () => {
  const member = await subscriber();
  expect(await box.moveClock('2027-05-31')).toMatchObject({
    today: '2027-05-31',
    monthAhead: '2027-06-30',
  });
  expect(await member.chargeDays()).toEqual(['2027-03-10', '2027-04-10', '2027-05-10']);
  expect(seoulDay(await sandboxServices(box.db, box.services.log).clock.now())).toBe('2027-05-31');
});

test.each([
  ['2027-04-09T23:30', '2027-04-12T03:00'],
  ['2027-04-10T02:00', '2027-04-11T02:00'],
  ['2027-04-09T12:00', '2027-04-10T23:00'],
])('a move from %s to %s renews at the opening of billing hours', async (from, to) => {
  const { profileId } = await subscriber();
  await box.setClock(`${from}:00+09:00`);
  await box.moveClock(`${to}:00+09:00`);
  const [, ...renewals] = await box.ledger(profileId);
  expect(renewals.map(({ at }) => `${seoulDay(at)} ${seoulTime(at)}`)).toEqual([
    '2027-04-10 10:00',
  ]);
});

test('without billing, a move imitates an outage until the next run', async () => {
  const member = await subscriber();
  await box.moveClock('2027-04-14', { runBilling: false });
  expect(await member.chargeDays()).toEqual(['2027-03-10']);
  await box.runBilling();
  expect(await member.chargeDays()).toEqual(['2027-03-10', '2027-04-14']);
});

test.each(['2027-03-10T09:59:00+09:00', '2100-01-01T00:00:00Z', '2027-04-01'])(
  'the clock refuses to move to %s',
  async (now) => {
    const { status, body } = await box.control.put('/sandbox/clock', { now });
    expect([status, body.field]).toEqual([400, 'now']);
    expect((await ok(box.guest.get('/health'))).today).toBe('2027-03-10');
  },
);

test('1,000 members are made at once, whatever the gateway is switched to', async () => {
  await box.setGateway('unavailable');
  const members = await box.newMembers(1000);
  expect(new Set(members.map(({ cardId }) => cardId)).size).toBe(1000);
  const last = members.at(-1)!;
  expect((await ok(last.get('/cards'))).items).toMatchObject([{ id: last.cardId }]);
});

test('a limit gives the latest entries of the ledger and the outbox', async () => {
  await subscriber();
  const { profileId, email } = await subscriber();
  expect((await ok(box.control.get('/sandbox/gateway/ledger?limit=1'))).items).toMatchObject([
    { profileId },
  ]);
  expect((await ok(box.control.get('/sandbox/outbox?limit=1'))).items).toMatchObject([
    { to: email },
  ]);
});

test('centers are found by words of their name and address, without their secret', async () => {
  const { id } = await box.addCenter((await box.addRegion()).id, {
    name: '튼튼 Gym',
    address: '수원시 1',
  });
  expect(
    await ok(box.control.get(`/sandbox/centers?search=${encodeURIComponent('수원 gym')}`)),
  ).toEqual({
    total: 1,
    items: [{ id, name: '튼튼 Gym', address: '수원시 1', tier: 'standard' }],
  });
});
