import { fireEvent, screen } from '@testing-library/react-native';
import { sampleBilling } from '../testing/localBilling';
import { renderScreen, settle } from '../testing/render';
import { CENTER, MONTHLY, PASS, TODAY, TOWEL } from '../testing/samples';

async function tap(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  for (let step = 0; step < 3; step++) await settle();
}

async function checkOut(local, ...picks) {
  const app = await renderScreen('PlanPicker', { centerId: CENTER.id }, { billing: local.billing });
  for (const [role, name] of picks) await tap(role, name);
  await tap('button', 'Buy');
  return app;
}

async function agreeAndPay() {
  await tap('checkbox', /I agree/);
  await tap('button', /Confirm and pay/);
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

  await tap('button', 'Confirm and pay ₩59,000');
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
  expect(screen.getByText('Card was declined')).toBeOnTheScreen();

  local.billing.answerCharges('approve');
  await tap('button', /Use Card.*4444/);
  expect(screen.queryByText('Card was declined')).toBeNull();
  await tap('button', 'Confirm and pay ₩64,000');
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
  expect(screen.getByText(/The total was ₩59,000 and is now ₩69,000/)).toBeOnTheScreen();
  await tap('button', 'Confirm and pay ₩69,000');
  expect(await payments(local)).toEqual([]);
  await agreeAndPay();
  expect(await payments(local)).toEqual([['succeeded', 69_000]]);
});

test('a price that changed after Plan Picker was drawn is pointed out at once', async () => {
  const local = await sampleBilling();
  local.catalog.addOns.set(TOWEL.id, { ...TOWEL, monthlyPriceKrw: 6_000 });
  await checkOut(local, ['checkbox', /Towel/]);
  expect(screen.getByText(/The total was ₩64,000 and is now ₩65,000/)).toBeOnTheScreen();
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

  await tap('button', 'Start on 20 Mar instead');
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
  await tap('button', 'Save card');

  expect(screen.getByRole('button', { name: 'Confirm and pay ₩59,000' })).toBeEnabled();
  expect(states.join()).toContain('4444');
  expect(states.join()).not.toMatch(/5555 ?5555/);
});
