import { screen } from '@testing-library/react-native';
import { expectChange, expectText, holding, tap } from '../testing/memberships';
import { list } from '../testing/render';
import { CENTER, MONTHLY, PASS, PREMIUM_MONTHLY, TOWEL } from '../testing/samples';

const open = (held, options?) => held.show('MembershipDetail', { membershipId: held.id }, options);

test('it shows the cycle, the next charge, the visits and the timeline', async () => {
  const held = await holding(MONTHLY, { addOns: [TOWEL] });
  held.clock.day = '2027-04-12';
  const visits = Array.from({ length: 4 }, (_, index) => ({
    id: `visit-${index}`,
    centerName: 'Sample Gym',
    at: `2027-04-0${4 - index}T22:30:00.000Z`,
    result: index ? 'ok' : 'rejected',
    reasonCode: index ? null : 'center_closed',
  }));
  await open(held, { replies: { 'GET /checkins': list(visits) } });
  expect(screen.getByLabelText('10 Apr – 9 May: 3 of 30 days used')).toBeOnTheScreen();
  expectText('Renews on 10 May for ₩64,000');
  expectText('This center is closed now');
  await tap('Show more');
  expectText('Checked in · 2 Apr, 07:30');
  await tap(/Renewed for ₩64,000/);
  expect(screen.getByRole('heading', { name: 'Receipt' })).toBeOnTheScreen();
});

test('an add-on that the center has dropped is named, and not charged', async () => {
  const held = await holding(MONTHLY, { addOns: [TOWEL] });
  held.catalog.addOns.delete(TOWEL.id);
  await open(held);
  expectText('Renews on 10 Apr for ₩59,000');
  expectText('No longer offered, so not charged: Towel');
});

test('a cancel names the refund seen, and a changed one must be confirmed again', async () => {
  const held = await holding(PASS);
  await open(held);
  await tap('Cancel');
  held.clock.day = '2027-03-11';
  await tap('Cancel and refund ₩133,532');
  expectChange('Refund', '₩133,532', '₩132,065');
  expect((await held.stored()).status).toBe('active');

  await tap('Cancel and refund ₩132,065');
  expectText('₩132,065 goes back to the card you paid with.');
  expect(screen.getByRole('button', { name: 'Buy again' })).toBeOnTheScreen();
});

test('a cancel that fails says so, and can be repeated', async () => {
  const held = await holding(MONTHLY);
  const unreachable = { code: 'unreachable', message: '' };
  jest.spyOn(held.billing, 'cancel').mockRejectedValueOnce(unreachable);
  await open(held);
  await tap('Cancel');
  await tap('Cancel subscription');
  expectText('The server could not be reached');
  await tap('Cancel subscription');
  expectText('No more charges');
});

test('a subscription whose card was removed is kept on one that is still saved', async () => {
  const held = await holding(MONTHLY);
  await held.billing.cancel(held.id);
  await held.billing.removeCard((await held.stored()).cardId);
  await open(held);
  await tap('Keep subscription');
  expectText('Renews on 10 Apr');
  expect(screen.getByRole('radio', { name: /4444/ })).toBeChecked();
  await tap('Keep subscription');
  expect(await held.stored()).toMatchObject({ status: 'active', card: { last4: '4444' } });
});

test('keeping a subscription that was bought again is refused, with the way out', async () => {
  const held = await holding(MONTHLY);
  await held.billing.cancel(held.id);
  await held.buy(MONTHLY, { startDate: '2027-03-11' });
  await open(held);
  await tap('Keep subscription');
  await tap('Keep subscription');
  expectText(/Cancel that one first/);
  expect((await held.stored()).status).toBe('cancel_pending');
});

test('a request that comes after the membership has ended says so, and its dialog stays', async () => {
  const held = await holding(MONTHLY);
  await held.billing.cancel(held.id);
  await open(held);
  await tap('Keep subscription');
  held.clock.day = '2027-04-10';
  await tap('Keep subscription');
  expectText('This membership has ended');
  await tap('Close');
  expectText('Ended on 9 Apr');
});

test('offline, nothing can be changed or canceled', async () => {
  await open(await holding(MONTHLY), { offline: true });
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Change plan' })).toBeDisabled();
  expectText('Needs connection');
});

test('a cancel that a renewal overtook names that charge, and asks again', async () => {
  const held = await holding(MONTHLY);
  held.clock.day = '2027-04-09';
  await open(held);
  await tap('Cancel');
  held.clock.day = '2027-04-10';
  await tap('Cancel subscription');
  expectChange('Latest charge', '₩59,000 for 10 Mar – 9 Apr', '₩59,000 for 10 Apr – 9 May');
  expectChange('Access', 'Until 9 Apr', 'Until 9 May');
  expect((await held.stored()).status).toBe('active');
  await tap('Cancel subscription');
  expectText('Usable through 9 May, with no more charges.');
});

test('a cancel of a pass that has just ended says that nothing is left', async () => {
  const held = await holding(PASS);
  held.clock.day = '2027-06-09';
  await open(held);
  await tap('Cancel');
  held.clock.day = '2027-06-10';
  await tap('Cancel pass');
  expectText('There is nothing left to cancel');
});

async function changingToPremium() {
  const held = await holding(MONTHLY, { addOns: [TOWEL] });
  const change = { planId: PREMIUM_MONTHLY.id, addOnIds: [], expectedTotalKrw: 99_000 };
  await held.billing.change(held.id, change, 'change');
  await open(held);
  return held;
}

test('withdrawing a change quotes the renewal without an add-on that has gone', async () => {
  const held = await changingToPremium();
  expectText(/Dropped: Towel\s+Total: was ₩64,000, now ₩99,000/);
  await tap('Withdraw change');
  expectText(/renews on 10 Apr for ₩64,000/);
  held.catalog.addOns.delete(TOWEL.id);
  await tap('Withdraw change');
  expectChange('Towel', '₩5,000', 'None');
  expectText(/renews on 10 Apr for ₩59,000/);
  await tap('Withdraw change');
  expect(await held.stored()).toMatchObject({
    pendingChange: null,
    nextCharge: { amountKrw: 59_000 },
  });
});

test('withdrawing a change that has been charged says that it is too late', async () => {
  const held = await changingToPremium();
  await tap('Withdraw change');
  held.clock.day = '2027-04-10';
  await tap('Withdraw change');
  expectText('Withdraw the change?');
  expectText(/This change is no longer pending/);
});

test('an ending by declines says so, and Buy again restores the plan and add-ons', async () => {
  const held = await holding(PREMIUM_MONTHLY, { addOns: [TOWEL] });
  await held.decline();
  for (const day of ['2027-04-11', '2027-04-13']) {
    held.clock.day = day;
    await held.stored();
  }
  await open(held);
  expect(screen.getByTestId('membership')).toHaveTextContent(
    /Canceled after three failed payments/,
  );
  await tap('Buy again');
  expect(screen.getByRole('radio', { name: /^Premium/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /Towel/ })).toBeChecked();
});

test('a pass whose home center has closed is canceled with no fee', async () => {
  const held = await holding(PASS);
  held.catalog.centers.set(CENTER.id, { ...CENTER, active: false });
  await open(held);
  expectText('Sample Gym no longer takes this plan');
  expectText(/canceling costs no fee/);
  await tap('Cancel');
  await tap('Cancel and refund ₩148,369');
  expect((await held.stored()).status).toBe('canceled');
});

test('what only a newer server knows is shown plainly, and Cancel still works', async () => {
  const held = await holding(PASS);
  const stored = await held.stored();
  const entry = { at: stored.createdAt, emailed: false };
  const timeline = [
    { ...entry, id: '1', kind: 'frozen' },
    { ...entry, id: '2', kind: 'canceled', cause: 'merger', endsNow: true, refundKrw: 0 },
    {
      ...entry,
      id: '3',
      kind: 'attempt_declined',
      amountKrw: 1,
      card: stored.card,
      reason: 'fraud',
    },
    { ...entry, id: '4', kind: 'charge_delayed', amountKrw: 1, cause: 'holiday' },
  ];
  const { quoteCancel } = held.billing;
  const items = [{ kind: 'voucher', name: 'Voucher', amountKrw: 133_532 }];
  Object.assign(held.billing, {
    getMembership: async () => ({ ...stored, status: 'frozen', timeline }),
    quoteCancel: async (id) => ({ ...(await quoteCancel(id)), items }),
  });
  await open(held);
  expectText('Other status');
  expectText('Something else happened');
  expectText(/4242 was declined/);
  expect(screen.queryByText(/timeline\.|status\.|decline\./)).toBeNull();
  await tap('Cancel');
  expectText('Voucher');
  await tap('Cancel and refund ₩133,532');
  expectText('Cancellation confirmed');
});

test('a cancel whose reply was lost is repeated as it was, and then confirmed', async () => {
  const held = await holding(PASS);
  const { cancel } = held.billing;
  jest.spyOn(held.billing, 'cancel').mockImplementationOnce(async (...request) => {
    await cancel(...request);
    throw { code: 'unconfirmed', message: '' };
  });
  await open(held);
  await tap('Cancel');
  await tap('Cancel and refund ₩133,532');
  expect(screen.queryByText(/nothing left to cancel|Nothing was done/)).toBeNull();
  await tap('Cancel and refund ₩133,532');
  expectText('₩133,532 goes back to the card you paid with.');
});
