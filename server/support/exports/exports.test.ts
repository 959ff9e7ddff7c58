import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { anonymousVisits } from '../../db/schema/checkins';
import { centers } from '../../db/schema/catalog';
import { ok } from '../../testing/client';
import { useScenario } from '../../testing/scenario';
import { checkInRows } from './checkIns';
import { membershipRows } from './memberships';
import { paymentRows } from './payments';
import type { Export, Range } from './stream';

const scene = useScenario();

function rowsOf(kind: Export, range: Range = {}, today = '2027-03-10'): Promise<any[]> {
  return scene.sandbox.db.transaction(async (tx) => {
    const { columns, batches } = kind(tx, range, today);
    const rows: object[] = [];
    for await (const batch of batches) rows.push(...batch);
    if (rows[0]) expect(Object.keys(rows[0]).sort()).toEqual([...columns].sort());
    return rows;
  });
}

test("a payment belongs to its day in Seoul, and a refund takes back its charge's VAT", async () => {
  await scene.sandbox.setClock('2027-03-31T23:59:00+09:00');
  const path = await scene.buy(scene.sub({ startDate: '2027-04-10' }));
  await scene.sandbox.setClock('2027-04-01T00:00:00+09:00');
  await ok(scene.member.post(`${path}/cancel`));

  const [charge, ...rest] = await rowsOf(paymentRows, { from: '2027-03-31', to: '2027-03-31' });
  expect(rest).toEqual([]);
  expect(charge).toMatchObject({
    date: '2027-03-31',
    amountKrw: 59_000,
    vatKrw: 5_364,
    netKrw: 53_636,
  });
  expect(await rowsOf(paymentRows, { from: '2027-04-01' })).toMatchObject([
    {
      date: '2027-04-01',
      amountKrw: -59_000,
      vatKrw: -5_364,
      netKrw: -53_636,
      refundOf: charge.orderId,
    },
  ]);
});

test('a declined payment adds nothing to the sums', async () => {
  await scene.sandbox.setGateway('decline');
  await scene.member.tryToBuy(scene.sub());
  expect(await rowsOf(paymentRows)).toMatchObject([
    { status: 'failed', amountKrw: 0, vatKrw: 0, netKrw: 0, declinedKrw: 59_000 },
  ]);
});

test("a membership has today's status though no billing has run", async () => {
  await scene.buy(scene.pass({ startDate: '2027-03-11' }));
  await ok(scene.member.post(`${await scene.buy(scene.sub())}/cancel`));
  const statusesOn = async (today: string) =>
    (await rowsOf(membershipRows, {}, today)).map(({ status }) => status);

  expect(await statusesOn('2027-03-10')).toEqual(['cancel_pending', 'scheduled']);
  expect(await statusesOn('2027-04-10')).toEqual(['canceled', 'active']);
  expect(await statusesOn('2027-06-11')).toEqual(['canceled', 'ended']);
  expect(await rowsOf(membershipRows)).toMatchObject([
    { nextBillingDate: null },
    { totalKrw: 165_000 },
  ]);
});

test('a range takes the memberships that have a day in it', async () => {
  await ok(scene.member.post(`${await scene.buy(scene.pass({ startDate: '2027-03-20' }))}/cancel`));
  await scene.buy(scene.sub());
  await scene.buy(scene.pass({ startDate: '2027-04-01' }));
  const startsIn = async (range: Range) =>
    (await rowsOf(membershipRows, range)).map(({ startDate }) => startDate.slice(5));

  expect(await startsIn({ to: '2027-03-31' })).toEqual(['03-10', '03-20']);
  expect(await startsIn({ from: '2027-06-30' })).toEqual(['03-10', '04-01']);
  expect(await startsIn({ from: '2027-07-01' })).toEqual(['03-10']);
});

test('a renamed center has one name in all its visits, over any number of batches', async () => {
  const { db } = scene.sandbox;
  const centerId = scene.gym.center.id;
  await scene.buy(scene.sub());
  const { code } = await scene.sandbox.centerCode(centerId);
  await ok(scene.member.post('/checkin', { code, method: 'code' }));
  await db.insert(anonymousVisits).values([
    { centerId, day: '2027-03-09', visits: 7 },
    { centerId, day: '2027-03-10', visits: 2_500 },
  ]);
  await db.update(centers).set({ name: 'New Name' }).where(eq(centers.id, centerId));

  const rows = await rowsOf(checkInRows, { from: '2027-03-10' });
  expect(rows).toHaveLength(2_501);
  expect(new Set(rows.map((row) => `${row.centerName} ${row.visits}`))).toEqual(
    new Set(['New Name 1']),
  );
});
