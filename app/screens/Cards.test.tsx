import { Refusal } from '@gym-finder/core/contract/refusals';
import { screen } from '@testing-library/react-native';
import { expectText, holding, tap } from '../testing/memberships';
import { MONTHLY, PASS } from '../testing/samples';

test('a new default lists the subscriptions that move, and moves them', async () => {
  const held = await holding(MONTHLY);
  await held.buy(PASS);
  await held.show('Cards');
  await tap('Set as default');
  expect(screen.getByTestId('membership')).toHaveTextContent(/Standard monthly/);
  await tap('Set as default');
  expect(screen.getAllByTestId('card')[0]).toHaveTextContent(
    /4444Default.*Pays for Standard monthly/,
  );
});

test('a card in use cannot be removed, and leads to its subscription', async () => {
  const held = await holding(MONTHLY, { cards: ['4242424242424242'] });
  await held.show('Cards');
  await tap('Remove');
  expectText('This card is in use');
  await tap(/Renews on 10 Apr/);
  expect(screen.getByRole('heading', { name: 'Membership' })).toBeOnTheScreen();
});

test("the last card warns, and the server's refusal is shown", async () => {
  const held = await holding(PASS, { cards: ['4242424242424242'] });
  jest.spyOn(held.billing, 'removeCard').mockRejectedValueOnce(new Refusal('card_in_use'));
  await held.show('Cards');
  await tap('Remove');
  expectText('This is your last card');
  await tap('Remove');
  expectText(/A subscription uses this card/);
  await tap('Remove');
  expectText('No cards yet');
});

test('an expired card is flagged, and cannot become the default', async () => {
  const held = await holding(PASS, { cards: ['4242424242424242'] });
  await held.billing.addCard({
    number: '5555555555554444',
    expMonth: 3,
    expYear: 2027,
    cvc: '123',
  });
  held.clock.day = '2027-04-01';
  await held.show('Cards');
  expectText('Expired 03/27');
  expect(screen.queryByRole('button', { name: 'Set as default' })).toBeNull();
});
