import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { ok } from '../server/testing/client';
import { DECLINING_CARD, SECOND_CARD, useMember } from './support/memberships';
import { onScreen, see, tap } from './support/steps';

const world = useMember();
const { product } = world;

async function openFromAccount(screen: string) {
  const page = await product.open({ member: world.member });
  await tap(page, 'Account');
  await tap(page, new RegExp(`^${screen}`));
  await onScreen(page, screen);
  return page;
}

test('a card in use stays until a new default takes over its subscriptions', async () => {
  const { id, card: first } = await world.buy(world.gym.monthly);
  const page = await openFromAccount('Cards');
  const cards = page.getByTestId('card');
  const dialog = page.getByRole('dialog');
  await tap(cards, 'Remove');
  await see(dialog, 'This card is in use');
  await tap(dialog, 'Close');

  await tap(page, 'Add a card');
  await page.getByLabel('Card number').fill(SECOND_CARD);
  await page.getByLabel('Expiry').pressSequentially('0931');
  await page.getByLabel('CVC').fill('123');
  await tap(page, 'Save card');
  await tap(cards.filter({ hasText: '4444' }), 'Set as default');
  await see(dialog, 'Renews on 10 Apr for ₩59,000');
  await tap(dialog, 'Set as default');
  await see(cards.filter({ hasText: '4444' }), 'Pays for Standard monthly');
  expect((await world.stored(id)).card.last4).toBe('4444');

  await tap(cards.filter({ hasText: first.last4 }), 'Remove');
  await tap(dialog, 'Remove');
  await expect.poll(() => cards.count()).toBe(1);
});

test('removing the last card warns that check-in needs one', async () => {
  const page = await openFromAccount('Cards');
  await tap(page, 'Remove');
  await see(page, 'Check-in needs a saved card');
  await tap(page.getByRole('dialog'), 'Remove');
  await see(page, 'No cards yet');
  expect((await ok(world.member.get('/cards'))).items).toEqual([]);
});

test('a card that expires before the renewal is flagged, and changed in place', async () => {
  const expiring = await world.member.addCard(SECOND_CARD, { expMonth: 3, expYear: 2027 });
  const { id } = await world.buy(world.gym.monthly, { cardId: expiring.id });
  const page = await world.open();
  await see(page, 'This card expires before the next renewal');
  await tap(page, 'Change card');
  await tap(page, /Default/, 'radio');
  await tap(page, 'Use this card');
  await see(page, 'Card changed');
  expect((await world.stored(id)).cardId).toBe(world.member.cardId);

  await product.sandbox.moveClock('2027-04-01');
  await see(await openFromAccount('Cards'), 'Expired 03/27');
});

test('Payments lists charges, failures and refunds, whose receipts link to each other', async () => {
  const declining = await world.member.addCard(DECLINING_CARD);
  const choice = { planId: world.gym.pass.id, homeCenterId: world.gym.center.id };
  await world.member.tryToBuy({ ...choice, cardId: declining.id });
  const { id } = await world.buy(world.gym.pass);
  await ok(world.member.post(`/memberships/${id}/cancel`, {}));

  const page = await openFromAccount('Payments');
  const rows = page.getByTestId('payment');
  await expect
    .poll(() => rows.allTextContents())
    .toEqual(
      [/₩133,532.*Refunded/, /₩150,000.*Succeeded/, /₩150,000.*Failed/].map((row) =>
        expect.stringMatching(row),
      ),
    );
  await rows.first().click();
  await see(page, '91 of 92 days unused');
  await tap(page, 'Original payment');
  await see(page, /VAT included\s*₩13,636/);
  await see(page, '10 Mar – 9 Jun');
  await tap(page, /^Refund of ₩133,532/);
  await see(page, '10% cancellation fee');

  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share or save')]);
  expect(await readFile(await file.path(), 'utf8')).toMatch(
    /Total: ₩133,532[^]*Payment reference: \w/,
  );
});

test('with no payments or memberships, both screens lead to the centers', async () => {
  const page = await openFromAccount('Payments');
  await see(page, 'No payments yet');
  await tap(page, 'Find a center');
  await onScreen(page, 'Centers');
  await tap(page, 'My Memberships', 'tab');
  await see(page, 'No memberships yet');
  await tap(page, 'Find a center');
  await onScreen(page, 'Centers');
});
