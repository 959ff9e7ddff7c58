import { expect, test } from 'vitest';
import { ok } from '../server/testing/client';
import { openMembership, SECOND_CARD, useMember } from './support/memberships';
import { find, onScreen, see, tap } from './support/steps';

const world = useMember();
const { product } = world;
const PREMIUM = /^Premium/;
const PASS = /3-month pass/;
const MONTHLY = /^Monthly/;

/** From Membership Detail to the dialog. */
async function review(page, ...picks: RegExp[]) {
  await tap(page, 'Change plan');
  await onScreen(page, 'Change plan');
  for (const name of picks) await tap(page, name, 'radio');
  await tap(page, /^Review/);
  const dialog = page.getByRole('dialog');
  await find(dialog, 'checkbox', /^I agree/).waitFor();
  return dialog;
}

async function confirm(page, button = 'Confirm change') {
  await tap(page, /^I agree/, 'checkbox');
  await tap(page, button);
}

/** The dialog scrolls, so what it wants read must also be brought into view. */
async function expectInView(dialog, text: string) {
  const shownShare = (element) =>
    new Promise((tell) =>
      new IntersectionObserver(([seen]) => tell(seen!.intersectionRatio)).observe(element),
    );
  await expect.poll(() => dialog.getByText(text).evaluate(shownShare)).toBeGreaterThan(0.9);
}

async function runningPass() {
  await product.sandbox.setClock('2027-03-01');
  const pass = await world.buy(world.gym.pass);
  await product.sandbox.moveClock('2027-03-20T23:50:00+09:00');
  return pass;
}

test('a subscription changes from its next cycle, and only with consent', async () => {
  const { id } = await world.buy(world.gym.monthly);
  const page = await world.open();
  const dialog = await review(page, PREMIUM);
  await see(dialog, 'Standard monthly continues through 9 Apr.');
  await see(dialog, /Sat 10 Apr\s*₩99,000/);
  await see(dialog, 'to pay ₩99,000 a month from 10 Apr, until I cancel');
  await tap(page, 'Confirm change');
  await expectInView(dialog, 'Tick the box to continue');
  expect((await world.stored(id)).pendingChange).toBeNull();

  await confirm(page);
  await see(page, 'Changes to Premium monthly on 10 Apr for ₩99,000');
  await product.sandbox.moveClock('2027-04-10');
  expect(await world.ledger()).toEqual(['charge approved 59000', 'charge approved 99000']);
});

test('a pending change can be replaced, and withdrawn', async () => {
  await world.buy(world.gym.monthly);
  const page = await world.open();
  await review(page, PREMIUM);
  await confirm(page);
  await see(page, "You're all set");

  await openMembership(page);
  const dialog = await review(page, /^Standard/, PASS);
  await see(dialog, 'This replaces your change to Premium monthly.');
  await see(dialog, 'one payment of ₩150,000 on 10 Apr');
  await confirm(page);
  await see(page, 'Changes to Standard 3-month pass on 10 Apr for ₩150,000');

  await openMembership(page);
  await tap(page, 'Withdraw change');
  await see(dialog, 'You stay on Standard monthly, which renews on 10 Apr for ₩59,000.');
  await tap(dialog, 'Withdraw change');
  await see(page, 'You withdrew the plan change');
  await product.sandbox.moveClock('2027-04-10');
  expect(await world.ledger()).toEqual(['charge approved 59000', 'charge approved 59000']);
});

test('a canceled subscription changes only together with an explicit resume', async () => {
  const { id } = await world.buy(world.gym.monthly);
  await ok(world.member.post(`/memberships/${id}/cancel`, {}));
  const page = await world.open();
  const dialog = await review(page, PREMIUM);
  await confirm(page);
  await expectInView(dialog, 'Keep it to change its plan');
  expect((await world.stored(id)).status).toBe('cancel_pending');

  await tap(page, /^Undo my cancellation/, 'checkbox');
  await tap(page, 'Confirm change');
  await see(page, 'Changes to Premium monthly on 10 Apr for ₩99,000');
  expect((await world.stored(id)).status).toBe('active');
});

test("a past-due subscription's next attempt buys the new plan", async () => {
  const { id } = await world.buy(world.gym.premium);
  await product.sandbox.setGateway('decline');
  await product.sandbox.moveClock('2027-04-10');
  await product.sandbox.setGateway('approve');
  const page = await world.open();
  const dialog = await review(page, /^Standard/, MONTHLY);
  await see(dialog, 'The next try, or Pay now, buys the new plan instead.');
  await confirm(page);
  await see(page, '₩59,000 is due for Standard monthly');

  await product.sandbox.moveClock('2027-04-11');
  expect((await world.ledger()).at(-1)).toBe('charge approved 59000');
  expect(await world.stored(id)).toMatchObject({ status: 'active', planId: world.gym.monthly.id });
});

test('a scheduled membership is replaced by a new purchase, then refunded in full', async () => {
  await world.buy(world.gym.pass, { startDate: '2027-03-20' });
  const page = await world.open();
  const dialog = await review(page, MONTHLY);
  await see(dialog, '₩150,000 back');
  await see(dialog, /You get back in all\s*₩91,000/);
  await confirm(page, 'Pay ₩59,000 and change');
  await see(page, 'Starts on 20 Mar');
  await see(page, 'Canceled before it started');
  await expect
    .poll(world.ledger)
    .toEqual(['charge approved 150000', 'charge approved 59000', 'refund approved 150000']);
});

test('a decline leaves a running pass untouched, and another card then replaces it', async () => {
  const { id } = await runningPass();
  await world.member.addCard(SECOND_CARD);
  const page = await world.open();
  const dialog = await review(page, MONTHLY);
  await product.sandbox.setGateway('decline');
  await confirm(page, 'Pay ₩59,000 and change');
  await expectInView(dialog, 'Card was declined');
  expect((await world.stored(id)).status).toBe('active');

  await product.sandbox.setGateway('approve');
  await tap(page, /4444/, 'radio');
  await tap(page, 'Pay ₩59,000 and change');
  await see(page, 'Renews on 20 Apr for ₩59,000');
  await expect
    .poll(async () => (await world.ledger()).slice(1))
    .toEqual(['charge declined 59000', 'charge approved 59000', 'refund approved 105652']);
});

test('a change confirmed after midnight waits for the new refund', async () => {
  await runningPass();
  const page = await world.open();
  const dialog = await review(page, MONTHLY);
  await see(dialog, '₩105,652 back');
  await product.sandbox.moveClock('2027-03-21T00:01:00+09:00');
  await confirm(page, 'Pay ₩59,000 and change');
  await expectInView(dialog, 'This has changed since you saw it');
  await find(dialog, 'group', 'Refund: was ₩105,652, now ₩104,184').waitFor();
  expect(await world.ledger()).toEqual(['charge approved 150000']);

  await confirm(page, 'Pay ₩59,000 and change');
  await see(page, 'Renews on 21 Apr for ₩59,000');
  await expect
    .poll(world.ledger)
    .toEqual(['charge approved 150000', 'charge approved 59000', 'refund approved 104184']);
});
