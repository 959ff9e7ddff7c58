import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { expectText, holding, tap } from '../testing/memberships';
import { renderScreen, settle } from '../testing/render';
import { MONTHLY, PASS, PREMIUM_MONTHLY } from '../testing/samples';

const rows = () => screen.queryAllByTestId('membership');

test('with no memberships it leads to the centers', async () => {
  await renderScreen('MyMemberships');
  expectText('No memberships yet');
  await tap('Find a center');
  expect(screen.getByRole('tab', { name: 'Centers' })).toBeSelected();
});

test('each says what happens next, the current one first, and the status filters them', async () => {
  const held = await holding(MONTHLY);
  await held.billing.cancel(await held.buy(PREMIUM_MONTHLY, { startDate: '2027-03-15' }));
  await held.buy(PASS, { startDate: '2027-03-20' });
  await held.show('MyMemberships');
  expect(rows()[0]).toHaveTextContent(/1 day used30 days left.*Renews on 10 Apr for ₩59,000/);
  expect(rows()[1]).toHaveTextContent(/Starts on 20 MarLast day 19 Jun/);
  expect(rows()[2]).toHaveTextContent(/Canceled before it started/);

  await tap('Scheduled', 'radio');
  expect(rows()).toHaveLength(1);
  await tap('Past due', 'radio');
  expectText('No memberships match');
  await tap('Clear filters');
  expect(rows()).toHaveLength(3);
});

test('a running subscription on a later page is still shown first', async () => {
  const held = await holding(MONTHLY);
  await held.billing.cancel(await held.buy(PASS));
  const { items } = await held.billing.listMemberships({});
  held.billing.listMemberships = async (_, cursor) =>
    cursor
      ? { items: items.slice(1), nextCursor: null }
      : { items: items.slice(0, 1), nextCursor: '1' };
  await held.show('MyMemberships');
  await settle();
  expect(rows()).toHaveLength(2);
  expect(rows()[0]).toHaveTextContent(/Renews on 10 Apr/);
});

test('a new membership is confirmed until the member moves on', async () => {
  const held = await holding(MONTHLY);
  await held.show('MyMemberships', { confirmedMembershipId: held.id });
  expectText("You're all set");
  await tap('Centers', 'tab');
  await tap('My Memberships', 'tab');
  expect(screen.queryByText("You're all set")).toBeNull();
});

test('a declined Pay now leads to another card, which pays and stays', async () => {
  const held = await holding(MONTHLY);
  await held.decline();
  await held.show('MyMemberships');
  expectText('We try again on 11 Apr and 13 Apr. If still unpaid, it is canceled on 13 Apr.');
  await tap('Pay now');
  expectText('Card was declined');
  expect(screen.getByRole('radio', { name: /4444/ })).toBeChecked();

  held.billing.answerCharges('approve');
  await tap('Pay ₩59,000');
  expectText('You can check in again.');
  await tap('Done');
  expect(screen.queryByText('Payment of ₩59,000 failed')).toBeNull();
  expect(await held.stored()).toMatchObject({ status: 'active', card: { last4: '4444' } });
});

test('with two unpaid subscriptions, one tap pays only the one that is named', async () => {
  const held = await holding(MONTHLY);
  await held.buy(PREMIUM_MONTHLY);
  await held.decline();
  held.billing.answerCharges('approve');
  await held.show('MyMemberships');
  expectText('Premium monthly, one of 2 unpaid');
  await tap('Pay now');
  await tap('Done');
  expectText('Payment of ₩59,000 failed');
  expect((await held.stored()).status).toBe('past_due');
});

test('with large text on a small phone, the banner is one line that opens the rest', async () => {
  const size = jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ width: 320, height: 568, scale: 2, fontScale: 2 });
  const held = await holding(MONTHLY);
  await held.decline();
  await held.show('MyMemberships');
  expect(screen.queryByText(/If still unpaid/)).toBeNull();
  await tap('Payment of ₩59,000 failed');
  expectText(/If still unpaid/);
  size.mockRestore();
});
