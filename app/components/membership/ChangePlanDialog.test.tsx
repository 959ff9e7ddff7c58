import { screen } from '@testing-library/react-native';
import { chooseCenter, expectChange, expectText, holding, tap } from '../../testing/memberships';
import { list } from '../../testing/render';
import {
  CENTER,
  MONTHLY,
  PASS,
  PREMIUM_CENTER,
  PREMIUM_MONTHLY,
  TOWEL,
} from '../../testing/samples';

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
  expectChange('Premium monthly', '₩99,000', '₩109,000');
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
  await tap('Close');
  expect(screen.queryByText('Nothing was done.')).toBeNull();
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

test('dropping an add-on after a price rise keeps the agreed price of the plan', async () => {
  const held = await holding(MONTHLY, { addOns: [TOWEL] });
  const dearer = { ...MONTHLY, priceKrw: 79_000 };
  held.catalog.plans.set(MONTHLY.id, dearer);
  const params = { centerId: CENTER.id, changeMembershipId: held.id };
  await held.show('PlanPicker', params, { replies: { 'GET /plans': list([dearer]) } });
  await tap(/Towel/, 'checkbox');
  expect(screen.getByTestId('running-total')).toHaveTextContent(/₩59,000/);
  await tap('Review');
  expect(screen.getByTestId('difference')).toHaveTextContent(
    /DroppedTowel₩5,000KeptStandard monthly₩59,000/,
  );
  expectChange('Total', '₩64,000', '₩59,000');
  await agreeAndConfirm();
  expectText('Renews on 10 Apr with your changes, for ₩59,000');
});

test('a member who joined at a premium center moves home and changes to standard', async () => {
  const held = await holding(PREMIUM_MONTHLY, { center: PREMIUM_CENTER });
  await held.show('MembershipDetail', { membershipId: held.id });
  await tap('Change plan');
  expect(screen.getByRole('radio', { name: /^Standard/ })).toBeDisabled();
  await tap(/Change home center/);
  await chooseCenter(CENTER);
  expect(screen.getByTestId('running-total')).toHaveTextContent(/₩0Moving is free/);
  await tap(/^Standard/, 'radio');
  await tap('Review');
  expectChange('Home center', 'Sample Club', 'Sample Gym');
  await agreeAndConfirm();
  expect((await held.stored()).pendingChange).toMatchObject({
    planId: MONTHLY.id,
    homeCenterId: CENTER.id,
  });
});

test('a change that was given up is not there on the next visit', async () => {
  const held = await holding(MONTHLY);
  await held.show('MembershipDetail', { membershipId: held.id });
  await tap('Change plan');
  await tap(/^Premium/, 'radio');
  await tap('Back');
  await tap('Change plan');
  expect(screen.getByRole('radio', { name: /^Standard/ })).toBeChecked();
});
