import { screen, within } from '@testing-library/react-native';
import { Dimensions, Modal } from 'react-native';
import { expectText, holding, tap } from '../testing/memberships';
import { renderScreen, settle } from '../testing/render';
import { MONTHLY, PASS, PREMIUM_MONTHLY } from '../testing/samples';

const rows = () => screen.queryAllByTestId('membership');

const phoneOf = (width, height) =>
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height, scale: 2, fontScale: 1 });
beforeEach(() => void phoneOf(390, 844));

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
  await tap('Start date');
  await tap('Clear filters');
  expect(screen.queryByText('Starting on')).toBeNull();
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

test('Pay now names the newer card, and after a decline another pays and stays', async () => {
  const held = await holding(MONTHLY);
  await held.decline();
  await held.show('MyMemberships');
  expectText('Check-in is paused');
  expectText(/4242 was declined. Pay by 13 Apr, 10:00, or the subscription ends./);
  expectText(/Pays with .*4444, for 10 Apr – 9 May/);
  await tap('Pay now');
  expectText('Card was declined');
  expectText(/4444 was declined/);
  await tap(/4242/, 'radio');

  held.billing.answerCharges('approve');
  await tap('Pay ₩59,000');
  expectText('You can check in again.');
  await tap('Done');
  expect(screen.queryByText('Payment of ₩59,000 failed')).toBeNull();
  expect(await held.stored()).toMatchObject({ status: 'active', card: { last4: '4242' } });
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

test('on a small phone, the banner is one line that opens the rest', async () => {
  phoneOf(320, 568);
  const held = await holding(MONTHLY);
  await held.decline();
  await held.show('MyMemberships');
  expect(screen.queryByText(/Pay by/)).toBeNull();
  await tap(/Payment of ₩59,000 failed/);
  expectText(/Pay by 13 Apr, 10:00/);
});

test('an outcome that arrives after its dialog was closed names the plan, amount and card', async () => {
  const held = await holding(MONTHLY);
  await held.decline();
  const { payNow } = held.billing;
  held.billing.payNow = async (...request) => {
    await new Promise((resume) => setTimeout(resume, 5_000));
    return payNow(...request);
  };
  await held.show('MyMemberships');
  await tap('Pay now');
  await tap('Close');
  await settle(6_000);
  expectText('Your payment did not go through');
  expectText(/^₩59,000 · Card ••••\s4444$/);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Standard monthly')).toBeOnTheScreen();
});
