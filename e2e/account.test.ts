import type { Page } from 'playwright-core';
import { beforeEach, expect, test } from 'vitest';
import { ok } from '../server/testing/client';
import { useProduct } from './support/product';
import { find, onScreen, openCenter, see, tap } from './support/steps';

const product = useProduct({ now: '2027-03-10' });
const WAIT = { timeout: 20_000 };
let gym, member, membership;

beforeEach(async () => {
  await product.sandbox.setClock('2027-03-10');
  gym = await product.sandbox.addGym();
  member = await product.sandbox.newMember();
  ({ membership } = await member.buy({ planId: gym.pass.id, homeCenterId: gym.center.id }));
});

const saved = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
const signInShows = (page: Page) => find(page, 'button', 'Sign in').waitFor();

async function openWithSavedMembership() {
  const page = await product.open({ member });
  await expect.poll(() => saved(page), WAIT).toContain(membership.id);
  return page;
}

/** A phone has the app installed, so only the app's own files still load. */
async function restartInAirplaneMode(page: Page) {
  await page.route('**/*', async (route) => {
    if (route.request().resourceType() === 'fetch') return route.abort('internetdisconnected');
    const response = await fetch(route.request().url());
    const contentType = response.headers.get('content-type') ?? undefined;
    return route.fulfill({ contentType, body: Buffer.from(await response.arrayBuffer()) });
  });
  await page.context().setOffline(true);
  await page.reload();
}

test('after a cold start offline, saved centers and memberships show under a banner', async () => {
  const page = await openWithSavedMembership();
  await page.getByRole('radio', { name: gym.region.name }).click();
  for (const { id } of [gym.center, gym.pass, gym.towel]) {
    await expect.poll(() => saved(page), WAIT).toContain(id);
  }
  expect(await saved(page)).not.toContain(member.token);

  await restartInAirplaneMode(page);
  await see(page, "You're offline");
  await tap(page, /^Test Gym/);
  await tap(page, 'Buy');
  await onScreen(page, 'Choose a plan');
  await see(page, gym.towel.name);
  await see(page, 'Needs connection');
  expect(await find(page, 'button', 'Buy').isDisabled()).toBe(true);
  await tap(page, 'Back');

  await tap(page, 'Check-In', 'tab');
  await see(page, 'Needs connection');
  expect(await find(page, 'button', 'Check in').isDisabled()).toBe(true);

  await tap(page, 'My Memberships', 'tab');
  await page.getByTestId('membership').click();
  await see(page, 'Standard 3-month pass');
  expect(await find(page, 'button', 'Cancel').isDisabled()).toBe(true);

  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect.poll(() => find(page, 'button', 'Cancel').isEnabled(), WAIT).toBe(true);
});

test('signing out ends the session, and the next member sees nothing of the last', async () => {
  const page = await openWithSavedMembership();
  await tap(page, 'Account');
  await see(page, member.email);
  await tap(page, 'Sign out');
  await signInShows(page);
  await expect.poll(() => saved(page), WAIT).not.toContain(member.profileId);
  await expect.poll(async () => (await member.get('/me')).status, WAIT).toBe(401);
  await page.reload();

  const next = await product.sandbox.signUp();
  await next.verify();
  await page.getByLabel('E-mail').fill(next.email);
  await page.getByLabel('Password', { exact: true }).fill(next.password);
  await tap(page, 'Sign in');
  await openCenter(page, gym.region.name, gym.center.name);
  await expect.poll(() => saved(page), WAIT).toContain(next.profileId);
  await restartInAirplaneMode(page);
  await tap(page, 'My Memberships', 'tab');
  await see(page, 'No memberships yet');
});

test('a session that the server has ended takes its saved memberships with it', async () => {
  const page = await openWithSavedMembership();
  await member.post('/auth/sign-out');
  await page.reload();
  await signInShows(page);
  await expect.poll(() => saved(page), WAIT).not.toContain(member.profileId);
});

test('Delete my data lists what will happen, then refunds, erases and signs out', async () => {
  await member.buy({ planId: gym.premium.id, homeCenterId: gym.center.id });
  const page = await openWithSavedMembership();
  await tap(page, 'Account');
  await tap(page, 'Delete my data');
  const dialog = page.getByRole('dialog');
  // 91 of 92 days are unused: floor(150,000 × 91 × 9 ÷ 920).
  for (const text of ['₩133,532 refund', 'Premium monthly', 'No refund', 'five years']) {
    await see(dialog, text);
  }
  await tap(dialog, 'Keep my account');
  await ok(member.get('/me'));

  await tap(page, 'Delete my data');
  await tap(dialog, 'Delete for good');
  await see(dialog, '₩133,532 is coming back to your card');
  await tap(dialog, 'Done');
  await signInShows(page);
  expect((await member.get('/me')).status).toBe(401);
  await expect.poll(() => saved(page), WAIT).not.toContain(member.profileId);
  await product.sandbox.runBilling();
  const ledger = await product.sandbox.ledger(member.profileId);
  expect(ledger.filter(({ kind }) => kind === 'refund')).toMatchObject([{ amountKrw: 133_532 }]);
});

test('a deletion confirmed after midnight does nothing until its smaller refund is confirmed too', async () => {
  await product.sandbox.setClock('2027-03-10T23:59:00+09:00');
  const page = await product.open({ member });
  await tap(page, 'Account');
  await tap(page, 'Delete my data');
  const dialog = page.getByRole('dialog');
  await see(dialog, '₩133,532 refund');
  await product.sandbox.setClock('2027-03-11T00:01:00+09:00');
  await tap(dialog, 'Delete for good');
  // 90 of 92 days are unused now.
  await see(dialog, /₩133,532.*₩132,065/);
  await ok(member.get('/me'));
  await tap(dialog, 'Delete for good');
  await see(dialog, '₩132,065 is coming back');
  await product.sandbox.runBilling();
  expect(await product.sandbox.ledger(member.profileId)).toMatchObject([
    {},
    { amountKrw: 132_065 },
  ]);
});

test('a mistyped address is changed from Account, with a new code after too many wrong ones', async () => {
  const mistyped = await product.sandbox.signUp();
  await mistyped.verify();
  const email = `right-${mistyped.email}`;
  const page = await product.open({ member: mistyped });
  await tap(page, 'Account');
  await see(page, 'Not confirmed');
  await tap(page, 'Confirm e-mail');
  await tap(page, 'Wrong address? Change it');
  await page.getByLabel('New e-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(mistyped.password);
  await tap(page, 'Send code');
  for (let guess = 0; guess < 6; guess++) {
    await page.getByLabel('6-digit code').fill(`99999${guess}`);
    await tap(page, 'Confirm');
    await see(page, guess < 5 ? 'The code is wrong' : 'Too many wrong codes');
  }
  await tap(page, 'Send a new code');
  await see(page, 'A new code is on its way');
  await tap(page, 'Fill in the code');
  await tap(page, 'Confirm');
  await onScreen(page, 'Account');
  await see(page.getByTestId('receipt-address'), new RegExp(`${email}.*Confirmed`));
});

test('the theme and the language change at once, and outlast a restart', async () => {
  const page = await product.open({ member });
  const background = () =>
    page.getByRole('main').evaluate((main) => getComputedStyle(main).backgroundColor);
  await tap(page, 'Account');
  await tap(page, 'Dark', 'radio');
  await tap(page, '한국어', 'radio');
  await onScreen(page, '내 계정');
  await page.reload();
  await onScreen(page, '센터');
  expect(await background()).toBe('rgb(18, 18, 18)');
});
