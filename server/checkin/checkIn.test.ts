import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { readEntryPayload } from '@gym-finder/core/rules/entry/entryCode';
import { centers } from '../db/schema/catalog';
import { everyDay, type Gym } from '../testing/catalog';
import { type Client, ok } from '../testing/client';
import { useSandbox } from '../testing/useSandbox';
import { REJECTIONS, WRONG_CODES } from './checkIn';

const box = useSandbox();
let gym: Gym;
beforeEach(async () => {
  gym = await box.addGym();
});

async function holderOf(plan: { id: string }, startDate?: string) {
  const member = await box.newMember();
  const choice = { planId: plan.id, homeCenterId: gym.center.id, startDate };
  return { ...member, membershipId: (await member.buy(choice)).membership.id };
}
const type = (member: Client, code: string) => member.post('/checkin', { code, method: 'code' });
const typeAt = async (member: Client, center = gym.center) =>
  ok(type(member, (await box.centerCode(center.id)).code));
async function outcomeAt(member: Client, center = gym.center) {
  const { result, reasonCode } = await typeAt(member, center);
  return reasonCode ?? result;
}

test('a premium plan scans in at a premium center', async () => {
  const member = await holderOf(gym.premium);
  const scanned = readEntryPayload((await box.centerCode(gym.premiumCenter.id)).payload);
  const { admitted, ...answer } = await ok(member.post('/checkin', { ...scanned, method: 'qr' }));
  expect(admitted).toMatchObject({
    memberName: 'Sample Member',
    plan: { id: gym.premium.id, tier: 'premium' },
    addOns: [],
  });
  expect(answer).toEqual({ result: 'ok', centerName: 'Test Club', at: expect.any(String) });
  expect((await ok(member.get(`/checkins?membershipId=${member.membershipId}`))).items).toEqual([
    {
      ...answer,
      id: expect.any(String),
      membershipId: member.membershipId,
      centerId: gym.premiumCenter.id,
      method: 'qr',
      reason: null,
      reasonCode: null,
    },
  ]);
});

test('a standard plan is rejected at a premium center', async () => {
  expect(await typeAt(await holderOf(gym.monthly), gym.premiumCenter)).toMatchObject({
    result: 'rejected',
    reason: 'Plan does not cover premium centers',
    centerName: 'Test Club',
  });
});

test('the reasons come in order, and each rejection is recorded', async () => {
  const member = await box.signUp();
  const hours = everyDay('12:00', '20:00');
  const [near, far, passesOnly] = [
    await box.addCenter(gym.region.id, { hours }),
    await box.addCenter((await box.addRegion()).id, { hours }),
    await box.addCenter(gym.region.id, { hours, acceptedPlanTypes: ['period'] }),
  ];
  await type(member, 'AAAAAAAA');
  await member.verify();
  await type(member, 'AAAAAAAA');
  await member.addCard();
  await type(member, 'AAAAAAAA');
  await typeAt(member, near);
  await member.buy({ planId: gym.monthly.id, homeCenterId: near.id, startDate: '2027-03-11' });
  await typeAt(member, near);
  await box.setClock('2027-03-11T00:00:00+09:00');
  for (const center of [far, passesOnly, near]) await typeAt(member, center);
  await box.setClock('2027-03-11T19:00:00+09:00');
  await typeAt(member, near);
  await typeAt(member, near);
  await box.setClock('2027-03-11T20:00:00+09:00');
  await typeAt(member, near);

  const { items } = await ok(member.get('/checkins'));
  const recorded = items.map((row) => [row.reasonCode, row.centerId, row.membershipId !== null]);
  expect(recorded.reverse()).toEqual([
    ['verification_required', null, false],
    ['card_required', null, false],
    ['invalid_code', null, false],
    ['no_membership', near.id, false],
    ['not_started', near.id, true],
    ['region_not_covered', far.id, true],
    ['plan_type_not_accepted', passesOnly.id, true],
    ['center_closed', near.id, true],
    [null, near.id, true],
    ['too_soon', near.id, true],
    ['center_closed', near.id, true],
  ]);
});

test('premium admits in any region, whatever plan types the center takes', async () => {
  const far = await box.addCenter((await box.addRegion()).id, { acceptedPlanTypes: ['period'] });
  expect(await outcomeAt(await holderOf(gym.premium), far)).toBe('ok');
});

test('the two hours count per member and center, from successes only', async () => {
  const [member, other] = [await holderOf(gym.premium), await holderOf(gym.premium)];
  expect(await outcomeAt(member)).toBe('ok');
  expect(await outcomeAt(member, gym.premiumCenter)).toBe('ok');
  expect(await outcomeAt(other)).toBe('ok');
  await box.setClock('2027-03-10T11:59:00+09:00');
  expect(await outcomeAt(member)).toBe('too_soon');
  await box.setClock('2027-03-10T12:01:00+09:00');
  expect(await outcomeAt(member)).toBe('ok');
});

test('a past-due subscription is refused, but never hides a valid pass', async () => {
  const member = await holderOf(gym.monthly);
  await box.setGateway('decline');
  await box.moveClock('2027-04-10');
  expect(await outcomeAt(member)).toBe('past_due');
  await box.setGateway('approve');
  const { membership } = await member.buy({ planId: gym.pass.id, homeCenterId: gym.center.id });
  expect(await outcomeAt(member)).toBe('ok');
  expect((await ok(member.get('/checkins'))).items[0].membershipId).toBe(membership.id);
});

test('the desk is shown the add-ons that are good at this center', async () => {
  const [locker, everywhere, atHome] = [
    await box.addAddOn({ kind: 'locker' }),
    await box.addAddOn({ kind: 'uniform' }),
    await box.addAddOn({ kind: 'program', centerIds: [gym.center.id] }),
  ];
  const member = await box.newMember();
  const homeCenterId = gym.center.id;
  await member.buy({
    planId: gym.premium.id,
    homeCenterId,
    addOnIds: [locker.id, everywhere.id, atHome.id],
  });
  await member.buy({ planId: gym.pass.id, homeCenterId, addOnIds: [gym.towel.id, everywhere.id] });
  const shownAt = async (center: Gym['center']) =>
    (await typeAt(member, center)).admitted.addOns.map(({ id }) => id).sort();

  expect(await shownAt(gym.center)).toEqual(
    [locker.id, everywhere.id, atHome.id, gym.towel.id].sort(),
  );
  // The towel is offered here too, but came with a plan that does not admit here.
  expect(await shownAt(gym.premiumCenter)).toEqual([everywhere.id]);
  expect(await typeAt(member)).not.toHaveProperty('admitted');
});

describe('a refusal gives the reason of the membership that came closest', () => {
  test('one that covers the center and is past due, before one that has not started', async () => {
    const member = await holderOf(gym.premium);
    const homeCenterId = gym.center.id;
    await member.buy({ planId: gym.pass.id, homeCenterId });
    await box.setGateway('decline');
    await box.moveClock('2027-04-10');
    await box.setGateway('approve');
    const premiumPass = await box.addPlan(gym.region.id, { tier: 'premium', type: 'period' });
    await member.buy({ planId: premiumPass.id, homeCenterId, startDate: '2027-04-20' });
    expect(await outcomeAt(member, gym.premiumCenter)).toBe('past_due');
  });

  test('one that covers the center and has not started, before one that does not cover it', async () => {
    const member = await holderOf(gym.pass);
    await member.buy({
      planId: gym.premium.id,
      homeCenterId: gym.center.id,
      startDate: '2027-03-20',
    });
    expect(await outcomeAt(member, gym.premiumCenter)).toBe('not_started');
  });

  test("one of the center's region, before one of another", async () => {
    const [member, far] = [await holderOf(gym.pass), await box.addGym()];
    await member.buy({ planId: far.monthly.id, homeCenterId: far.center.id });
    const passesOnly = await box.addCenter(far.region.id, { acceptedPlanTypes: ['period'] });
    expect(await outcomeAt(member, passesOnly)).toBe('plan_type_not_accepted');
  });
});

test('a member whose subscription declines ended is told so, until a later membership has ended', async () => {
  const member = await holderOf(gym.monthly);
  await box.setGateway('decline');
  await box.moveClock('2027-04-14');
  expect(await outcomeAt(member)).toBe('ended_by_declines');
  await box.setGateway('approve');
  await member.buy({ planId: gym.pass.id, homeCenterId: gym.center.id });
  await box.setClock('2027-07-14');
  expect(await outcomeAt(member)).toBe('no_membership');
});

test('rejections are limited, but a member who has mended the cause gets in', async () => {
  const member = await box.newMember();
  const { code } = await box.centerCode(gym.center.id);
  for (let tried = 0; tried < REJECTIONS.max; tried++) await ok(type(member, code));
  expect((await type(member, code)).body.code).toBe('too_many_attempts');
  await member.buy({ planId: gym.monthly.id, homeCenterId: gym.center.id });
  expect(await outcomeAt(member)).toBe('ok');
  expect((await ok(member.get('/checkins?limit=200'))).items).toHaveLength(REJECTIONS.max + 1);
});

test('an expired card still meets the gate, and a pass ends at midnight', async () => {
  const member = await box.signUp();
  await member.verify();
  await member.addCard(undefined, { expMonth: 3, expYear: 2027 });
  await member.buy({ planId: gym.pass.id, homeCenterId: gym.center.id });
  await box.setClock('2027-06-09T23:58:00+09:00');
  expect(await outcomeAt(member)).toBe('ok');
  await box.setClock('2027-06-10T00:00:00+09:00');
  expect(await outcomeAt(member)).toBe('no_membership');
});

describe('a subscription', () => {
  test('subscribed at 00:30 on 1 March and cancelled, it admits through 31 March', async () => {
    await box.setClock('2027-03-01T00:30:00+09:00');
    const member = await holderOf(gym.monthly);
    await ok(member.post(`/memberships/${member.membershipId}/cancel`));
    await box.setClock('2027-03-31T23:58:00+09:00');
    expect(await outcomeAt(member)).toBe('ok');
    await box.setClock('2027-04-01T00:00:00+09:00');
    expect(await outcomeAt(member)).toBe('no_membership');
  });

  test('declined on 10 April and cancelled that evening, it is refused', async () => {
    const member = await holderOf(gym.monthly);
    await box.setGateway('decline');
    await box.moveClock('2027-04-10T19:00:00+09:00');
    await ok(member.post(`/memberships/${member.membershipId}/cancel`));
    expect(await outcomeAt(member)).toBe('no_membership');
  });

  test('changed to premium on 20 March, it stays standard through 9 April', async () => {
    const member = await holderOf(gym.monthly);
    await box.moveClock('2027-03-20');
    const change = { planId: gym.premium.id, addOnIds: [], expectedTotalKrw: 99_000 };
    await ok(member.pay(`/memberships/${member.membershipId}/change`, change));
    await box.moveClock('2027-04-09T23:00:00+09:00');
    expect(await outcomeAt(member)).toBe('ok');
    expect(await outcomeAt(member, gym.premiumCenter)).toBe('premium_not_covered');
    await box.moveClock('2027-04-10');
    expect(await outcomeAt(member, gym.premiumCenter)).toBe('ok');
  });
});

describe('the code', () => {
  test('is matched whatever its case, spaces and hyphens', async () => {
    const { code } = await box.centerCode(gym.center.id);
    const typed = ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase();
    expect((await ok(type(await holderOf(gym.monthly), typed))).result).toBe('ok');
  });

  test.each(['qr', 'code'])(
    'by %s changes at midnight, with five minutes of grace',
    async (method) => {
      const { code } = await box.centerCode(gym.center.id);
      const body = { code, method, centerId: method === 'qr' ? gym.center.id : undefined };
      const member = await holderOf(gym.monthly);
      await box.setClock('2027-03-11T00:04:00+09:00');
      expect((await box.centerCode(gym.center.id)).code).not.toBe(code);
      expect((await ok(member.post('/checkin', body))).result).toBe('ok');
      await box.setClock('2027-03-11T00:05:00+09:00');
      expect((await ok(member.post('/checkin', body))).reasonCode).toBe('invalid_code');
    },
  );

  test('of one center does not open another', async () => {
    const { code } = await box.centerCode(gym.center.id);
    const body = { code, method: 'qr', centerId: gym.premiumCenter.id };
    const answer = await ok((await holderOf(gym.premium)).post('/checkin', body));
    expect(answer).toMatchObject({ reasonCode: 'invalid_code', centerName: null });
  });

  test.each([{ active: false }, { qrSecret: 'rotated' }])(
    'stops at once after %j',
    async (edit) => {
      const member = await holderOf(gym.monthly);
      const { code } = await box.centerCode(gym.center.id);
      expect((await ok(type(member, code))).result).toBe('ok');
      await box.db.update(centers).set(edit).where(eq(centers.id, gym.center.id));
      for (const centerId of [undefined, gym.center.id]) {
        const answer = await ok(member.post('/checkin', { code, method: 'qr', centerId }));
        expect(answer.reasonCode).toBe('invalid_code');
      }
    },
  );

  test('can be guessed only a few times, after which even the right one waits', async () => {
    const member = await holderOf(gym.monthly);
    for (let guess = 0; guess < WRONG_CODES.max; guess++) await ok(type(member, 'AAAAAAAA'));
    const refused = await type(member, (await box.centerCode(gym.center.id)).code);
    expect([refused.status, refused.body.code]).toEqual([429, 'too_many_attempts']);
    expect(await outcomeAt(await holderOf(gym.monthly))).toBe('ok');
  });
});

test('the history is paged, newest first', async () => {
  const member = await holderOf(gym.monthly);
  for (let visit = 0; visit < 3; visit++) await typeAt(member);
  const first = await ok(member.get('/checkins?limit=2'));
  const second = await ok(member.get(`/checkins?limit=2&cursor=${first.nextCursor}`));
  expect(first.items.map(({ result }) => result)).toEqual(['rejected', 'rejected']);
  expect(second).toMatchObject({ items: [{ result: 'ok' }], nextCursor: null });
});
