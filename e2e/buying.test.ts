import { beforeEach, expect, test } from 'vitest';
import { ok } from '../server/testing/client';
import { useProduct } from './support/product';
import { agreeAndPay, find, onScreen, openCenter, see, tap } from './support/steps';

const product = useProduct({ now: '2027-03-10' });
let gym;

beforeEach(async () => {
  await product.sandbox.setGateway('approve');
  gym = await product.sandbox.addGym();
});

async function atCenter(member) {
  const page = await product.open({ member });
  await openCenter(page, gym.region.name, gym.center.name);
  return page;
}

async function inPlanPicker(member) {
  const page = await atCenter(member);
  await tap(page, 'Buy');
  await onScreen(page, 'Choose a plan');
  return page;
}

const listed = async (member, path) => (await ok(member.get(path))).items;

async function verify(page) {
  await page.getByLabel('Legal name').fill('김하늘');
  await page.getByLabel('Date of birth').fill('1994.5.17');
  await page.getByLabel('Mobile number').fill('+82 10 2345 6789');
  await tap(page, /^I agree/, 'checkbox');
  await tap(page, 'Send code');
  await tap(page, 'Fill in the code');
  await tap(page, 'Verify');
}

test('an unverified purchase is blocked', async () => {
  const page = await atCenter(await product.sandbox.signUp());
  await tap(page, 'Buy');
  await onScreen(page, 'Identity Verification');

  await tap(page, 'Later');
  await tap(page, 'Buy');
  await verify(page);
  await onScreen(page, 'Add Card');
  await tap(page, 'Later');
  await onScreen(page, 'Choose a plan');
});

test('a verified member with no card is routed to Add Card, and back', async () => {
  const member = await product.sandbox.signUp();
  await member.verify();
  const page = await inPlanPicker(member);
  await tap(page, /3-month pass/, 'radio');
  await tap(page, 'Buy');
  await onScreen(page, 'Add Card');
  await page.getByLabel('Card number').pressSequentially('5555555555554444');
  await page.getByLabel('Expiry').pressSequentially('0931');
  await page.getByLabel('CVC').fill('123');
  await tap(page, 'Save card');

  await onScreen(page, 'Checkout');
  await see(page, /4444/);
  await find(page, 'button', 'Confirm and pay ₩150,000').waitFor();
  await tap(page, 'Back');
  expect(await find(page, 'radio', /3-month pass/).isChecked()).toBe(true);
});

test('a 3-month pass is bought for the dates and price shown', async () => {
  const member = await product.sandbox.newMember();
  const page = await inPlanPicker(member);
  await tap(page, /3-month pass/, 'radio');
  await tap(page, /Towel/, 'checkbox');
  await see(page, '10 Mar – 9 Jun');
  await tap(page, 'Buy');
  await find(page, 'button', 'Confirm and pay ₩165,000').waitFor();
  await agreeAndPay(page);

  await onScreen(page, 'My Memberships');
  await find(
    page,
    'button',
    /Active.*Standard 3-month pass|Standard 3-month pass.*Active/,
  ).waitFor();
  expect(await listed(member, '/memberships')).toMatchObject([
    { status: 'active', startDate: '2027-03-10', endDate: '2027-06-09' },
  ]);
  expect(await listed(member, '/payments')).toMatchObject([
    { status: 'succeeded', amountKrw: 150_000 + 3 * 5_000 },
  ]);
});

test('a future start is scheduled', async () => {
  const member = await product.sandbox.newMember();
  await member.buy({ planId: gym.premium.id, homeCenterId: gym.center.id });
  const page = await inPlanPicker(member);
  await tap(page, /3-month pass/, 'radio');
  await page.getByLabel('Start date').fill('2027-03-20');
  await tap(page, 'Buy');
  await agreeAndPay(page);

  await onScreen(page, 'My Memberships');
  const running = find(page, 'button', /Premium monthly/);
  await running.waitFor();
  await tap(page, 'Start date');
  await page.getByLabel('Starting on').fill('2027-03-20');
  await running.waitFor({ state: 'hidden' });
  await find(
    page,
    'button',
    /Scheduled.*Standard 3-month pass|Standard 3-month pass.*Scheduled/,
  ).waitFor();
  expect(await listed(member, '/memberships?startDate=2027-03-20')).toMatchObject([
    { status: 'scheduled' },
  ]);
});

test('offline blocks a purchase', async () => {
  const page = await atCenter(await product.sandbox.newMember());
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await tap(page, 'Buy');
  await onScreen(page, 'Choose a plan');
  await see(page, "You're offline");
  await see(page, 'Needs connection');
  await find(page, 'radio', /3-month pass/).waitFor();
  expect(await find(page, 'button', 'Buy').isDisabled()).toBe(true);

  await page.context().setOffline(false);
  await tap(page, 'Buy');
  await onScreen(page, 'Checkout');
});

test('a declined card buys nothing, and says so', async () => {
  const member = await product.sandbox.newMember();
  await product.sandbox.setGateway('decline');
  const page = await inPlanPicker(member);
  await tap(page, 'Buy');
  await agreeAndPay(page);

  await see(page, 'Card was declined');
  expect(await listed(member, '/memberships')).toEqual([]);
  expect(await listed(member, '/payments')).toMatchObject([
    { status: 'failed', membershipId: null },
  ]);
});

test('a monthly plan takes four taps from Center Detail, and choosing makes no request', async () => {
  const member = await product.sandbox.newMember();
  const page = await inPlanPicker(member);
  await see(page, 'Lets you into');
  await page.waitForLoadState('networkidle');
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  await tap(page, /^Premium/, 'radio');
  await see(page.getByTestId('running-total'), '₩99,000');
  await tap(page, /^Standard/, 'radio');
  expect(requests).toEqual([]);

  await tap(page, 'Buy');
  await agreeAndPay(page);
  await onScreen(page, 'My Memberships');
  expect(await listed(member, '/memberships')).toMatchObject([
    { nextBillingDate: '2027-04-10', totalKrw: 59_000 },
  ]);
});

test('a newcomer signs up, verifies, adds a card and buys, with only what is on screen', async () => {
  const page = await product.open();
  await tap(page, 'Create account');
  await find(page, 'textbox', 'E-mail').fill(' Newcomer@Example.com ');
  await page.getByLabel('New password').fill('a long password');
  await tap(page, 'Sign up');
  await verify(page);
  await tap(page, 'Fill in the approved card');
  await tap(page, 'Save card');
  await openCenter(page, gym.region.name, gym.center.name);
  await tap(page, 'Buy');
  await onScreen(page, 'Choose a plan');
  await tap(page, 'Buy');
  await agreeAndPay(page);
  await find(page, 'button', /Standard monthly/).waitFor();

  const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect(stored).toContain('newcomer@example.com');
  expect(stored).not.toMatch(/4242 ?4242|a long password/);
});

test('a forgotten password is reset with a code', async () => {
  const { email } = await product.sandbox.signUp();
  const page = await product.open();
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await tap(page, 'Sign in');
  await see(page, 'The e-mail address or password is wrong');

  await tap(page, 'Forgot password?');
  await tap(page, 'Send code');
  await see(page, 'a code is on its way');
  await expect.poll(() => product.sandbox.outbox(email)).toHaveLength(1);
  await page.getByLabel('6-digit code').fill((await product.sandbox.outbox(email))[0].code!);
  await page.getByLabel('New password').fill('another password');
  await tap(page, 'Save and sign in');
  await onScreen(page, 'Identity Verification');
});
