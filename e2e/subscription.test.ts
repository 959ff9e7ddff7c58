import { expect, test } from 'vitest';
import { ok } from '../server/testing/client';
import { DECLINING_CARD, openMembership, SECOND_CARD, useMember } from './support/memberships';
import { find, onScreen, see, tap } from './support/steps';

const world = useMember();
const { product } = world;
const PAID = 'charge approved 59000';
const DECLINED = 'charge declined 59000';

async function checkIn(page) {
  const { code } = await product.sandbox.centerCode(world.gym.center.id);
  await tap(page, 'Check-In', 'tab');
  await page.getByLabel('Type code').fill(code);
  await tap(page, 'Check in');
}

async function cancel(page) {
  await tap(page, 'Cancel');
  await tap(page, 'Cancel subscription');
  await see(page, 'Cancellation confirmed');
}

/** A subscription whose renewal on 10 April was declined. */
async function pastDue() {
  const { id } = await world.buy(world.gym.monthly);
  const card = await world.member.addCard(DECLINING_CARD);
  await ok(world.member.post(`/cards/${card.id}/default`));
  await product.sandbox.moveClock('2027-04-10');
  return id;
}

test('a canceled subscription runs to the end of its paid month', async () => {
  const { id } = await world.buy(world.gym.monthly);
  const page = await world.open();
  await tap(page, 'Cancel');
  await see(page.getByRole('dialog'), 'Fri 9 Apr');
  await tap(page, 'Cancel subscription');
  await see(page, 'Cancel pending');
  expect((await world.stored(id)).status).toBe('cancel_pending');

  await product.sandbox.moveClock('2027-04-09T23:00:00+09:00');
  await page.reload();
  await checkIn(page);
  await see(page, 'Test Gym');
  await openMembership(page);
  await see(page, /Checked in · 9 Apr, 23:0/);

  await product.sandbox.moveClock('2027-04-10T00:01:00+09:00');
  await page.reload();
  await checkIn(page);
  await see(page, 'You have no active membership');
  await openMembership(page);
  await see(page, 'Ended on 9 Apr');
  await find(page, 'button', 'Buy again').waitFor();
  expect((await world.stored(id)).status).toBe('canceled');

  await product.sandbox.moveClock('2027-05-11');
  expect(await world.ledger()).toEqual([PAID]);
});

test('a renewal is on the timeline, after its reminder and with its receipt', async () => {
  await world.buy(world.gym.monthly);
  await product.sandbox.moveClock('2027-04-10');
  const page = await world.open();
  await see(page, 'Renews on 10 May for ₩59,000');
  await see(page, 'We reminded you of the renewal');
  await tap(page, /^Renewed for ₩59,000/);
  await onScreen(page, 'Receipt');
  await see(page, '10 Apr – 9 May');
  expect(await world.ledger()).toEqual([PAID, PAID]);
});

test('a decline shows on every tab, and Pay now restores access in one tap', async () => {
  await world.buy(world.gym.monthly);
  await product.sandbox.setGateway('decline');
  await product.sandbox.moveClock('2027-04-10');
  const page = await product.open({ member: world.member });
  for (const name of ['My Memberships', 'Centers', 'Check-In']) {
    await tap(page, name, 'tab');
    await onScreen(page, name);
    const banner = page.getByRole('alert').filter({ hasText: 'Payment of ₩59,000 failed' });
    await see(banner, 'Pay by 13 Apr, 10:00, or the subscription ends.');
    expect((await banner.boundingBox())!.height).toBeLessThan(844 / 3);
  }
  await checkIn(page);
  await see(page, 'Your payment is past due');

  await product.sandbox.setGateway('approve');
  await find(page.getByRole('alert'), 'button', 'Pay now').click();
  await see(page.getByRole('dialog'), 'Renews on 10 May for ₩59,000');
  await tap(page, 'Done');
  await expect.poll(() => page.getByText('Payment of ₩59,000 failed').count()).toBe(0);
  const { code } = await product.sandbox.centerCode(world.gym.center.id);
  expect((await ok(world.member.post('/checkin', { code, method: 'code' }))).result).toBe('ok');
  expect(await world.ledger()).toEqual([PAID, DECLINED, PAID]);
});

test("on a small phone, the past-due banner leaves Home's first row in view", async () => {
  await pastDue();
  const page = await product.open({ member: world.member, size: [320, 568] });
  await page.getByRole('radio', { name: world.gym.region.name }).click();
  await see(page, 'Check-in is paused');
  const name = page.getByTestId('center-row').first().getByText(/^Test/).first();
  const tabs = (await find(page, 'tab', 'Centers').boundingBox())!;
  await expect.poll(async () => (await name.boundingBox())!.y).toBeLessThan(tabs.y - 60);
  await tap(page, /Check-in is paused/);
  await see(page.getByRole('dialog'), 'Pay by 13 Apr, 10:00');
});

test('a declined Pay now offers other cards, and one added there pays and stays', async () => {
  const id = await pastDue();
  await product.sandbox.moveClock('2027-04-12');
  const page = await world.open();
  await see(page, /Pays with .*0002/);
  await tap(page, 'Pay now');
  await see(page.getByRole('dialog'), 'Card was declined');

  await tap(page, 'Add a card');
  await page.getByLabel('Card number').fill(SECOND_CARD);
  await page.getByLabel('Expiry').pressSequentially('0931');
  await page.getByLabel('CVC').fill('123');
  await tap(page, 'Save card');
  await expect.poll(() => find(page, 'radio', /4444/).isChecked()).toBe(true);
  await tap(page, 'Pay ₩59,000');
  await see(page.getByRole('dialog'), 'Renews on 12 May for ₩59,000');
  await tap(page, 'Done');
  await see(page, 'You could not check in for 10 Apr – 11 Apr, so those days are not charged.');
  expect((await world.stored(id)).card.last4).toBe('4444');
  expect(await world.ledger()).toEqual([PAID, DECLINED, DECLINED, DECLINED, PAID]);
});

test('a cancel during a slow Pay now ends as canceled and refunded', async () => {
  const id = await pastDue();
  await world.member.addCard(SECOND_CARD);
  const page = await world.open();
  await see(page, /Pays with .*4444/);
  await product.sandbox.setGateway('approve', 3_000);
  await tap(page, 'Pay now');
  await expect.poll(async () => (await world.stored(id)).paymentInProgress).toBe(true);
  await ok(world.member.post(`/memberships/${id}/cancel`, {}));
  await see(page.getByRole('dialog'), 'Canceled and refunded');
  expect(await page.getByText('You can check in again').count()).toBe(0);
  await expect.poll(world.ledger).toEqual([PAID, DECLINED, PAID, 'refund approved 59000']);
});

test('three declines end the subscription, with nothing owed', async () => {
  await pastDue();
  await product.sandbox.moveClock('2027-04-11');
  const page = await world.open();
  await see(page, 'Payment failed. We try again on 13 Apr');

  await product.sandbox.moveClock('2027-04-20');
  await page.reload();
  await openMembership(page);
  await see(page, 'Canceled after three failed payments');
  await see(page, 'This was the third and last try.');
  expect(await find(page, 'button', 'Pay now').count()).toBe(0);
  await tap(page, 'Buy again');
  await onScreen(page, 'Choose a plan');
  expect(await world.ledger()).toEqual([PAID, DECLINED, DECLINED, DECLINED]);
});

test('a past-due subscription is canceled at once, and its retries stop', async () => {
  await pastDue();
  const page = await world.open();
  await tap(page, 'Cancel');
  await see(page, 'We stop trying your card, and you owe nothing.');
  await tap(page, 'Cancel subscription');
  await find(page, 'button', 'Buy again').waitFor();
  await product.sandbox.moveClock('2027-04-14');
  expect(await world.ledger()).toEqual([PAID, DECLINED]);
});

test('a cancel is undone free of charge, and the subscription renews', async () => {
  await world.buy(world.gym.monthly);
  const page = await world.open();
  await cancel(page);
  await tap(page, 'Keep subscription');
  const dialog = page.getByRole('dialog');
  await see(dialog, /Renews on 10 Apr\s*₩59,000/);
  await tap(dialog, 'Keep subscription');
  await see(page, 'You kept the subscription');
  expect(await world.ledger()).toEqual([PAID]);

  await product.sandbox.moveClock('2027-04-10');
  expect(await world.ledger()).toEqual([PAID, PAID]);
});

test("a pass's refund shows its arithmetic, and is owed until the gateway confirms it", async () => {
  await product.sandbox.setClock('2027-03-01');
  await world.buy(world.gym.pass, { addOnIds: [world.gym.towel.id] });
  await product.sandbox.moveClock('2027-03-20');
  const page = await world.open();
  await tap(page, 'Cancel');
  const dialog = page.getByRole('dialog');
  await see(dialog, /72 of 92 days unused\s*₩129,130/);
  await see(dialog, /10% cancellation fee\s*−₩12,913/);

  await product.sandbox.setGateway('unavailable');
  await tap(page, 'Cancel and refund ₩116,217');
  await see(page, 'A refund of ₩116,217 is on its way');
  await product.sandbox.setGateway('approve');
  await product.sandbox.runBilling();
  await see(page, 'Refunded ₩116,217');
  expect(await world.ledger()).toEqual(['charge approved 165000', 'refund approved 116217']);
});

test('a scheduled membership is refunded in full', async () => {
  await world.buy(world.gym.monthly, { startDate: '2027-03-20' });
  const page = await world.open();
  await tap(page, 'Cancel');
  await tap(page, 'Cancel and refund ₩59,000');
  await see(page, 'Canceled before it started');
  expect(await world.ledger()).toEqual([PAID, 'refund approved 59000']);
});

test('offline, a membership can be read but not canceled', async () => {
  await world.buy(world.gym.monthly);
  const page = await world.open();
  await see(page, 'Timeline');
  await page.context().setOffline(true);
  await see(page, 'Needs connection');
  await see(page, 'Renews on 10 Apr for ₩59,000');
  expect(await find(page, 'button', 'Cancel').isDisabled()).toBe(true);
});
