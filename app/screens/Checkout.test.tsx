import { TERMS_VERSION } from '@gym-finder/core/rules/billing/consent';
import { fireEvent, screen } from '@testing-library/react-native';
import { SHOWN_TERMS_VERSION } from '../locales/termsVersion';
import { sampleBilling } from '../testing/localBilling';
import { expectChange, expectText, holding, tap } from '../testing/memberships';
import { renderScreen } from '../testing/render';
import { CENTER, MONTHLY, PASS, TODAY, TOWEL } from '../testing/samples';

async function checkOut(local, ...picks) {
  const app = await renderScreen('PlanPicker', { centerId: CENTER.id }, { billing: local.billing });
  for (const [role, name] of picks) await tap(name, role);
  await tap('Buy');
  return app;
}

async function agreeAndPay() {
  await tap(/I agree/, 'checkbox');
  await tap(/Confirm and pay/);
}

const payments = async ({ billing }) =>
  (await billing.listPayments()).items.map((it) => [it.status, it.amountKrw]);

test('a subscription names its amount and day, and is charged only once agreed to', async () => {
  const local = await sampleBilling();
  await checkOut(local);
  expect(screen.getByTestId('order')).toHaveTextContent(/Due today₩59,000VAT included₩5,364/);
  expect(
    screen.getByRole('checkbox', {
      name: /₩59,000 today and on the 10th of each month from 10 Apr/,
    }),
  ).not.toBeChecked();

  await tap('Confirm and pay ₩59,000');
  expect(screen.getByText('Tick the box to continue')).toBeOnTheScreen();
  expect(await payments(local)).toEqual([]);

  await agreeAndPay();
  expect(await payments(local)).toEqual([['succeeded', 59_000]]);
  expect(screen.getByRole('heading', { name: 'My Memberships' })).toBeOnTheScreen();
});

test('the refund shown for a pass is the one that canceling then gives', async () => {
  const local = await sampleBilling();
  await checkOut(local, ['radio', /3-month pass/], ['checkbox', /Towel/]);
  expect(screen.getByText('₩146,885 back')).toBeOnTheScreen();
  await agreeAndPay();
  const [{ id }] = (await local.billing.listMemberships({})).items;
  expect((await local.billing.cancel(id)).refundKrw).toBe(146_885);
});

test('a decline keeps the choices and the consent, and another card is one tap away', async () => {
  const local = await sampleBilling(['4242424242424242', '5555555555554444']);
  await checkOut(local, ['checkbox', /Towel/]);
  local.billing.answerCharges('decline');
  await agreeAndPay();
  expectText('Card was declined');
  expectText(/4242 was declined. Nothing was charged/);

  local.billing.answerCharges('approve');
  await tap(/Use Card.*4444/);
  expect(screen.queryByText('Card was declined')).toBeNull();
  await tap('Confirm and pay ₩64,000');
  const { items } = await local.billing.listPayments();
  expect(items.map(({ status, card }) => [status, card.last4])).toEqual([
    ['succeeded', '4444'],
    ['failed', '4242'],
  ]);
});

test('a new price is shown, and needs a new consent', async () => {
  const local = await sampleBilling();
  await checkOut(local);
  local.catalog.plans.set(MONTHLY.id, { ...MONTHLY, priceKrw: 69_000 });
  await agreeAndPay();
  expectChange('Total', '₩59,000', '₩69,000');
  await tap('Confirm and pay ₩69,000');
  expect(await payments(local)).toEqual([]);
  await agreeAndPay();
  expect(await payments(local)).toEqual([['succeeded', 69_000]]);
});

test('a price that changed after Plan Picker was drawn is pointed out at once', async () => {
  const local = await sampleBilling();
  local.catalog.addOns.set(TOWEL.id, { ...TOWEL, monthlyPriceKrw: 6_000 });
  await checkOut(local, ['checkbox', /Towel/]);
  expectChange('Towel', '₩5,000', '₩6,000');
  expectChange('Total', '₩64,000', '₩65,000');
});

test('an overlap offers to start when the current membership ends', async () => {
  const local = await sampleBilling();
  const [card] = await local.billing.listCards();
  const confirmation = {
    homeCenterId: CENTER.id,
    expectedTotalKrw: PASS.priceKrw,
    idempotencyKey: 'key',
  };
  local.clock.day = '2026-12-20';
  await local.billing.charge(PASS.id, [], local.clock.day, card.id, confirmation);
  local.clock.day = TODAY;
  await checkOut(local);
  expect(
    screen.getByText(/Standard 3-month pass at Sample Gym runs until 19 Mar/),
  ).toBeOnTheScreen();

  expect(
    screen.getByRole('checkbox', { name: /overlaps my Standard 3-month pass for 10 Mar – 19 Mar/ }),
  ).toBeOnTheScreen();
  await tap('Start on 20 Mar instead');
  expect(screen.queryByText(/overlaps/)).toBeNull();
  expect(screen.getByText('₩59,000 back')).toBeOnTheScreen();
});

test('without a card, Add Card opens, and its number never reaches the store', async () => {
  const local = await sampleBilling([]);
  const { store } = await checkOut(local);
  const states: string[] = [];
  store.subscribe(() => states.push(JSON.stringify(store.getState())));
  fireEvent.changeText(screen.getByLabelText('Card number'), '5555555555554444');
  fireEvent.changeText(screen.getByLabelText('Expiry'), '1231');
  fireEvent.changeText(screen.getByLabelText('CVC'), '123');
  await tap('Save card');

  expect(screen.getByRole('button', { name: 'Confirm and pay ₩59,000' })).toBeEnabled();
  expect(states.join()).toContain('4444');
  expect(states.join()).not.toMatch(/5555 ?5555/);
});

test('a tick for a start tomorrow lapses at midnight, since the full refund does', async () => {
  const local = await sampleBilling();
  await checkOut(local, ['radio', 'Tomorrow']);
  expectText('Before 11 Mar');
  local.clock.day = '2027-03-11';
  await agreeAndPay();
  expectChange('Refund if you cancel today', 'In full', 'Not in full, as it has started');
  expect(screen.getByRole('checkbox', { name: /I agree/ })).not.toBeChecked();
  expect(await payments(local)).toEqual([]);
});

test('a rise in the plan is flagged, also when a withdrawn add-on lowers the total', async () => {
  const local = await sampleBilling();
  await checkOut(local, ['checkbox', /Towel/]);
  local.catalog.addOns.delete(TOWEL.id);
  local.catalog.plans.set(MONTHLY.id, { ...MONTHLY, priceKrw: 62_000 });
  await agreeAndPay();
  await tap('Continue without it');
  expectChange('Standard monthly', '₩59,000', '₩62,000');
  expect(await payments(local)).toEqual([]);
  await agreeAndPay();
  expect(await payments(local)).toEqual([['succeeded', 62_000]]);
});

test('a purchase names the terms that the app holds, which are the current ones', async () => {
  const local = await sampleBilling();
  const start = jest.spyOn(local.billing, 'startSubscription');
  await checkOut(local);
  await agreeAndPay();
  expect(start.mock.calls[0][4].termsVersion).toBe(SHOWN_TERMS_VERSION);
  expect(SHOWN_TERMS_VERSION).toBe(TERMS_VERSION);
});

test('under terms that the app does not hold, it asks to be updated and sells nothing', async () => {
  const local = await sampleBilling();
  const { quote } = local.billing;
  local.billing.quote = async (request) => ({ ...(await quote(request)), termsVersion: '2031-01' });
  await checkOut(local);
  expectText('Update the app to see the current terms before you buy');
  expect(screen.queryByRole('button', { name: /Confirm and pay/ })).toBeNull();
});

test('an overlap with a past-due subscription says so, and the purchase can stop it', async () => {
  const held = await holding(MONTHLY);
  await held.decline();
  held.billing.answerCharges('approve');
  await held.show('PlanPicker', { centerId: CENTER.id });
  await tap(/3-month pass/, 'radio');
  await tap('Buy');
  expectText(/Standard monthly at Sample Gym is past due.*for 10 Apr – 9 Jul/);
  await tap('Stop Standard monthly renewing');
  expectText(/It ends at once, with nothing owed/);
  await agreeAndPay();
  expect((await held.stored()).status).toBe('canceled');
});

test('a card that can no longer be used is flagged, and not offered', async () => {
  const local = await sampleBilling(['4242424242424242', '5555555555554444']);
  const cards = await local.billing.listCards();
  local.billing.listCards = async () => cards.map((it) => ({ ...it, unusable: it.isDefault }));
  await checkOut(local);
  await tap('Change');
  expect(screen.getByRole('radio', { name: /4242/ })).toBeDisabled();
  expectText(/Can no longer be used/);
  expect(screen.getByRole('radio', { name: /4444/ })).toBeChecked();
});
