import { screen } from '@testing-library/react-native';
import { expectText, holding, tap } from '../testing/memberships';
import { list } from '../testing/render';
import { MONTHLY, PASS, TOWEL } from '../testing/samples';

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
  expectText('The refund is now ₩132,065');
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

test('a dialog closes when its membership has ended meanwhile', async () => {
  const held = await holding(MONTHLY);
  await held.billing.cancel(held.id);
  await open(held);
  await tap('Keep subscription');
  held.clock.day = '2027-04-10';
  await tap('Keep subscription');
  expect(screen.queryByText('Keep subscription?')).toBeNull();
  expectText('Ended on 9 Apr');
});

test('offline, nothing can be changed or canceled', async () => {
  await open(await holding(MONTHLY), { offline: true });
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Change plan' })).toBeDisabled();
  expectText('Needs connection');
});
