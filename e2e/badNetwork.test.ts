import type { Page } from 'playwright-core';
import { beforeEach, describe, expect, test } from 'vitest';
import { ok } from '../server/testing/client';
import { useProduct } from './support/product';
import { find, onScreen, see, tap } from './support/steps';

const product = useProduct({ now: '2027-03-10' });
let gym, member, membership;

beforeEach(async () => {
  gym = await product.sandbox.addGym();
  member = await product.sandbox.newMember();
  ({ membership } = await member.buy({ planId: gym.pass.id, homeCenterId: gym.center.id }));
});

const listed = async (path) => (await ok(member.get(path))).items;
const saved = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

/** The server does each write to this path, and its reply never arrives. */
function loseReplies(page: Page, path: string, times?: number) {
  return page.route(
    `**${path}`,
    async (route) => {
      if (route.request().method() === 'GET') return route.fallback();
      await route.fetch();
      return route.abort('connectionreset');
    },
    { times },
  );
}

/** The phone has Wi-Fi and the app is installed, but calls to the server go nowhere. */
function cutOff(page: Page, how: 'hangs' | 'fails') {
  return page.route('**/*', async (route) => {
    if (route.request().resourceType() !== 'fetch') return route.fallback();
    if (how === 'fails') await route.abort('addressunreachable');
  });
}

describe.each([
  ['one reply is lost', 1],
  ['replies are lost until the member tries again', undefined],
])('when %s', (_, times) => {
  async function sendUnheard(page: Page, path: string, button: string, again = button) {
    await loseReplies(page, path, times);
    const press = (name) => find(page, 'button', name).last().click();
    await press(button);
    if (times) return;
    await see(page, 'this may have gone through');
    expect(await page.getByRole('alert').count()).toBe(0);
    expect(await find(page, 'button', 'Keep my account').count()).toBe(0);
    await page.unrouteAll();
    await press(again);
  }

  test('a check-in is shown as admitted, and recorded once', async () => {
    const page = await product.open({ member });
    await tap(page, 'Check-In', 'tab');
    await page.getByLabel('Type code').fill((await product.sandbox.centerCode(gym.center.id)).code);
    await sendUnheard(page, '/checkin', 'Check in', 'Try again');
    await see(page.getByTestId('entry-result'), 'Checked in');
    await see(page.getByTestId('entry-result'), 'Standard 3-month pass');
    expect(await listed('/checkins')).toMatchObject([{ result: 'ok' }]);
  });

  test('a card is saved once, and then removed without a complaint', async () => {
    const page = await product.open({ member });
    await tap(page, 'Account');
    await tap(page, /^Cards/);
    await tap(page, /^Add/);
    await tap(page, 'Fill in the declined card');
    await sendUnheard(page, '/cards', 'Save card');
    await onScreen(page, 'Cards');
    expect(await listed('/cards')).toHaveLength(2);

    await tap(page.getByTestId('card').filter({ hasText: '0002' }), 'Remove');
    await loseReplies(page, '/cards/*', times);
    await tap(page.getByRole('dialog'), 'Remove');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await expect.poll(() => page.getByTestId('card').count()).toBe(1);
  });

  test('a password reset signs the member in', async () => {
    const { email } = await product.sandbox.signUp();
    const page = await product.open();
    await page.getByLabel('E-mail').fill(email);
    await tap(page, 'Forgot password?');
    await tap(page, 'Send code');
    await see(page, 'Check your text messages too');
    await page.getByLabel('6-digit code').fill((await product.sandbox.outbox(email))[0].code);
    await page.getByLabel('New password').fill('another password');
    await sendUnheard(page, '/auth/reset/confirm', 'Save and sign in');
    await onScreen(page, 'Identity Verification');
  });

  test('a deletion ends with its confirmation', async () => {
    const page = await product.open({ member });
    await tap(page, 'Account');
    await tap(page, 'Delete my data');
    await see(page, '₩133,532 refund');
    await sendUnheard(page, '/account/delete', 'Delete for good');
    await see(page, '₩133,532 is coming back');
  });
});

test('a deletion after which the connection goes is confirmed when it is back', async () => {
  const page = await product.open({ member });
  await tap(page, 'Account');
  await tap(page, 'Delete my data');
  await see(page, '₩133,532 refund');
  await cutOff(page, 'fails');
  await loseReplies(page, '/account/delete', 1);
  await tap(page, 'Delete for good');
  await see(page, 'this may have gone through');
  await page.unrouteAll();
  await see(page, '₩133,532 is coming back');
});

test('with the server hanging, what is saved shows before any call has timed out', async () => {
  const page = await product.open({ member });
  await page.getByRole('radio', { name: gym.region.name }).click();
  for (const { id } of [membership, gym.center, gym.pass]) {
    await expect.poll(() => saved(page)).toContain(id);
  }
  await cutOff(page, 'hangs');
  const givenUp: string[] = [];
  page.on('requestfailed', (request) => givenUp.push(request.url()));
  await page.reload();
  await page.getByTestId('center-row').first().waitFor();
  await tap(page, 'My Memberships', 'tab');
  await page.getByTestId('membership').waitFor();
  await see(page, "You're offline");
  expect(givenUp).toEqual([]);
});

test('a sign-out made with no way to the server ends the session once there is one', async () => {
  const page = await product.open({ member });
  await tap(page, 'Account');
  await cutOff(page, 'fails');
  await tap(page, 'Sign out');
  await see(page, "You're offline");
  await page.reload();
  await see(page, "You're offline");
  await ok(member.get('/me'));
  await page.unrouteAll();
  await expect.poll(async () => (await member.get('/me')).status).toBe(401);
});
