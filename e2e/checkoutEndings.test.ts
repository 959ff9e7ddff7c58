import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { addOns, centers, plans } from '../server/db/schema/catalog';
import { ok } from '../server/testing/client';
import { useProduct } from './support/product';
import { agreeAndPay, find, onScreen, openCenter, see, tap } from './support/steps';

const product = useProduct();
let sandbox, gym, member;

beforeEach(async () => {
  ({ sandbox } = product);
  await sandbox.setClock('2027-03-10');
  await sandbox.setGateway('approve');
  [gym, member] = [await sandbox.addGym(), await sandbox.newMember()];
});

/** Checkout for the ₩59,000 subscription, after any other picks. */
async function inCheckout(pick?: (page) => Promise<unknown>) {
  const page = await product.open({ member });
  await openCenter(page, gym.region.name, gym.center.name);
  await tap(page, 'Buy');
  await onScreen(page, 'Choose a plan');
  await pick?.(page);
  await tap(page, 'Buy');
  await find(page, 'button', /^Confirm and pay/).waitFor();
  return page;
}

const charges = async () =>
  (await sandbox.ledger(member.profileId)).map(({ result, amountKrw }) => `${result} ${amountKrw}`);
const memberships = async () => (await ok(member.get('/memberships'))).items;
const edit = (table, id, values) => sandbox.db.update(table).set(values).where(eq(table.id, id));

async function expectBoughtOnce(page, amountKrw = 59_000, before: string[] = []) {
  await find(page, 'heading', 'My Memberships').waitFor({ timeout: 60_000 });
  await find(page, 'button', /Standard/).waitFor();
  expect(await charges()).toEqual([...before, `approved ${amountKrw}`]);
  expect(await memberships()).toHaveLength(1);
}

async function expectOnlyConfirming(page) {
  await see(page, 'Confirming your payment');
  expect(await find(page, 'button', /Confirm and pay/).count()).toBe(0);
  expect(await page.getByRole('alert').count()).toBe(0);
}

test('the app is closed before the reply, and finishes the same purchase', async () => {
  const page = await inCheckout();
  await sandbox.setGateway('approve', 4_000);
  await agreeAndPay(page);
  await expect.poll(charges).toHaveLength(1);
  await page.reload();
  await see(page.getByRole('dialog'), /Payment confirmed\s*Standard monthly\s*₩59,000 · .*4242/);
  await tap(page, 'View membership');
  await expectBoughtOnce(page);
});

test('while the gateway takes 40 s, nothing offers a second Confirm', async () => {
  const page = await inCheckout();
  await sandbox.setGateway('approve', 40_000);
  await agreeAndPay(page);
  await page.waitForResponse((response) => response.status() === 202);
  await see(page, 'charged once at most');
  await expectOnlyConfirming(page);

  // Going back for another try finds no second Confirm.
  await tap(page, 'Back');
  await tap(page, 'Buy');
  await onScreen(page, 'Checkout');
  await expectOnlyConfirming(page);
  expect(await page.getByText('You already have this plan').count()).toBe(0);
  await find(page, 'button', 'View membership').click({ timeout: 60_000 });
  await expectBoughtOnce(page);
});

test('a lost reply from the gateway still buys once', async () => {
  const page = await inCheckout();
  await sandbox.setGateway('lose_reply');
  await agreeAndPay(page);
  await expectBoughtOnce(page);
});

test('a price that changes before Confirm needs consent again', async () => {
  const page = await inCheckout();
  await edit(plans, gym.monthly.id, { priceKrw: 69_000 });
  await agreeAndPay(page);
  await find(page, 'group', 'Total: was ₩59,000, now ₩69,000').waitFor();
  expect(await find(page, 'checkbox', /I agree.*₩69,000/).isChecked()).toBe(false);
  expect(await charges()).toEqual([]);
  await agreeAndPay(page);
  await expectBoughtOnce(page, 69_000);
});

test('our own reply is lost, and the connection with it', async () => {
  const page = await inCheckout();
  await page.route(
    '**/memberships',
    async (route) => {
      await route.fetch();
      await page.context().setOffline(true);
      await route.abort();
    },
    { times: 1 },
  );
  await agreeAndPay(page);
  await see(page, 'as soon as you are back online');
  await expectOnlyConfirming(page);
  await page.context().setOffline(false);
  await expectBoughtOnce(page);
});

test('a decline that comes after the app was closed is told at the next launch', async () => {
  const page = await inCheckout();
  await sandbox.setGateway('decline', 3_000);
  await agreeAndPay(page);
  await expect.poll(charges).toHaveLength(1);
  await page.reload();
  await see(page.getByRole('dialog'), 'Card was declined');
  expect(await charges()).toEqual(['declined 59000']);
});

test('after a decline, a newly added card is the one that pays', async () => {
  const declining = await member.addCard('4000000000000002');
  await ok(member.post(`/cards/${declining.id}/default`));
  const page = await inCheckout((picker) => tap(picker, /Towel/, 'checkbox'));
  await agreeAndPay(page);
  await see(page, 'Card was declined');
  await tap(page, 'Add a card');
  await page.getByLabel('Card number').fill('5555-5555-5555-4444');
  await page.getByLabel('Expiry').fill('9/2031');
  await page.getByLabel('CVC').fill('123');
  await tap(page, 'Save card');
  await onScreen(page, 'Checkout');
  await tap(page, 'Confirm and pay ₩64,000');
  await expectBoughtOnce(page, 64_000, ['declined 64000']);
  expect((await memberships())[0].card.last4).toBe('4444');
});

test('the start date goes stale at midnight', async () => {
  await sandbox.setClock('2027-03-10T23:50:00+09:00');
  const page = await inCheckout();
  await sandbox.setClock('2027-03-11T00:01:00+09:00');
  await agreeAndPay(page);
  await see(page, 'Your start date, 10 Mar, has passed');
  expect(await charges()).toEqual([]);
  await tap(page, 'Start today, 11 Mar');
  await see(page, 'on the 11th of each month');
  await agreeAndPay(page);
  await expectBoughtOnce(page);
  expect((await memberships())[0].startDate).toBe('2027-03-11');
});

test('the plan is withdrawn', async () => {
  const page = await inCheckout();
  await edit(plans, gym.monthly.id, { active: false });
  await agreeAndPay(page);
  await see(page, 'This plan is no longer on sale here');
  await tap(page, 'Choose another plan');
  await see(page.getByTestId('running-total'), '₩150,000');
  await see(page, 'Standard monthly is not on offer here, so Standard 3-month pass is selected.');
  expect(await find(page, 'radio', /^Monthly/).count()).toBe(0);
  expect(await charges()).toEqual([]);
});

test('the center closes', async () => {
  const page = await inCheckout();
  await edit(centers, gym.center.id, { active: false });
  await agreeAndPay(page);
  await tap(page, 'Choose another plan');
  await see(page, 'No plans are on sale at this center now');
  expect(await charges()).toEqual([]);
});

test('an add-on is withdrawn', async () => {
  const page = await inCheckout((picker) => tap(picker, /Towel/, 'checkbox'));
  await edit(addOns, gym.towel.id, { centerIds: [gym.premiumCenter.id] });
  await agreeAndPay(page);
  await see(page.getByRole('status'), gym.towel.name);
  await tap(page, 'Continue without it');
  await agreeAndPay(page);
  await expectBoughtOnce(page);
});

test('the card expires before Confirm', async () => {
  await sandbox.setClock('2027-03-31T23:50:00+09:00');
  const expiring = await member.addCard('5555555555554444', { expMonth: 3, expYear: 2027 });
  await ok(member.post(`/cards/${expiring.id}/default`));
  const page = await inCheckout((picker) => tap(picker, 'Tomorrow', 'radio'));
  await see(page, 'This card expires before the renewal on 1 May');
  await sandbox.setClock('2027-04-01T00:01:00+09:00');
  await agreeAndPay(page);
  await see(page, 'This card has expired');
  expect(await charges()).toEqual([]);
  await tap(page, /^Use /);
  // The start has come too, and with it the full refund has gone.
  await agreeAndPay(page);
  await expectBoughtOnce(page);
});

test('the gateway is down, and then back', async () => {
  const page = await inCheckout();
  await sandbox.setGateway('unavailable');
  await agreeAndPay(page);
  await see(page, 'Payments are unavailable right now. Nothing was charged');
  await sandbox.setGateway('approve');
  await sandbox.runBilling();
  expect(await charges()).toEqual([]);
  await tap(page, /^Confirm and pay/);
  await expectBoughtOnce(page);
});

test('a double tap sends one request', async () => {
  const page = await inCheckout();
  const sent: string[] = [];
  page.on('request', (request) => request.headers()['idempotency-key'] && sent.push(request.url()));
  await tap(page, /^I agree/, 'checkbox');
  await find(page, 'button', /^Confirm and pay/).evaluate((button: any) => [
    button.click(),
    button.click(),
  ]);
  await expectBoughtOnce(page);
  expect(sent).toHaveLength(1);
});

test('two phones confirm at once', async () => {
  const phones = [await inCheckout(), await inCheckout()];
  await sandbox.setGateway('approve', 1_500);
  await Promise.all(phones.map(agreeAndPay));
  const endings = phones.map((page) =>
    find(page, 'heading', 'My Memberships')
      .or(page.getByText('You already have this plan'))
      .innerText(),
  );
  expect((await Promise.all(endings)).sort()).toEqual([
    'My Memberships',
    'You already have this plan',
  ]);
  expect(await charges()).toEqual(['approved 59000']);
});

test('the connection goes before Confirm', async () => {
  const page = await inCheckout();
  await page.context().setOffline(true);
  await see(page, 'Needs connection');
  expect(await find(page, 'button', /^Confirm and pay/).isDisabled()).toBe(true);
  await page.context().setOffline(false);
  await agreeAndPay(page);
  await expectBoughtOnce(page);
});

test('a Confirm on an ended session is over, also after signing in again', async () => {
  member = await sandbox.signUp();
  await member.verify();
  await member.addCard('4242424242424242');
  const page = await inCheckout();
  await member.post('/auth/sign-out');
  await agreeAndPay(page);
  await page.getByLabel('E-mail').fill(member.email);
  await page.getByLabel('Password', { exact: true }).fill(member.password);
  const purchases: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/memberships'))
      purchases.push(request.url());
  });
  await tap(page, 'Sign in');
  await tap(page, 'My Memberships', 'tab');
  await see(page, 'No memberships yet');
  expect(purchases).toEqual([]);
  expect(await charges()).toEqual([]);
});
