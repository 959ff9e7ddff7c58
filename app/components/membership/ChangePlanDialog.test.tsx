import { screen } from '@testing-library/react-native';
import { expectText, holding, tap } from '../../testing/memberships';
import { CENTER, MONTHLY, PASS, PREMIUM_MONTHLY } from '../../testing/samples';

async function pickPremium(held) {
  await held.show('PlanPicker', { centerId: CENTER.id, changeMembershipId: held.id });
  await tap(/^Premium/, 'radio');
}

async function agreeAndConfirm(button: string | RegExp = 'Confirm change') {
  await tap(/^I agree/, 'checkbox');
  await tap(button);
}

test('a change from the next cycle asks consent to that amount and day, not to one today', async () => {
  const held = await holding(MONTHLY);
  await pickPremium(held);
  await tap('Review');
  expect(screen.getByRole('checkbox', { name: /₩99,000 a month from 10 Apr/ })).not.toBeChecked();
  await agreeAndConfirm();
  expectText('Changes to Premium monthly on 10 Apr for ₩99,000');
  expect((await held.billing.listPayments()).items).toHaveLength(1);
});

test('a price that changes is pointed out, and needs consent again', async () => {
  const held = await holding(MONTHLY);
  await pickPremium(held);
  await tap('Review');
  held.catalog.plans.set(PREMIUM_MONTHLY.id, { ...PREMIUM_MONTHLY, priceKrw: 109_000 });
  await agreeAndConfirm();
  expectText('The price is now ₩109,000');
  expect(screen.getByRole('checkbox', { name: /₩109,000 a month/ })).not.toBeChecked();
  expect((await held.stored()).pendingChange).toBeNull();
});

test('a plan that is withdrawn before the confirm leads back to the choice', async () => {
  const held = await holding(PASS);
  await pickPremium(held);
  await tap('Review');
  held.catalog.plans.set(PREMIUM_MONTHLY.id, { ...PREMIUM_MONTHLY, active: false });
  await agreeAndConfirm(/and change$/);
  expectText('This plan is not available at this center');
  await tap('Choose again');
  expect(screen.queryByText('Your current plan stays as it is.')).toBeNull();
  expect((await held.stored()).status).toBe('active');
});

test('a plan that another subscription renews cannot be confirmed', async () => {
  const held = await holding(MONTHLY);
  await held.buy(PREMIUM_MONTHLY);
  await pickPremium(held);
  await tap('Review');
  expectText('You already have this plan');
  expect(screen.queryByRole('button', { name: 'Confirm change' })).toBeNull();
});

test('an overlap with another membership is pointed out', async () => {
  const held = await holding(MONTHLY);
  await held.buy(PASS);
  await pickPremium(held);
  await tap('Review');
  expectText(/Standard 3-month pass at Sample Gym runs until 9 Jun/);
});
