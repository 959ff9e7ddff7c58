import { fireEvent, screen } from '@testing-library/react-native';
import { expectText, holding, tap } from '../testing/memberships';
import { settle } from '../testing/render';
import { MONTHLY, PASS } from '../testing/samples';

/** A pass, its refund and a later purchase, served one payment to a page. */
async function paged() {
  const held = await holding(PASS);
  await held.billing.cancel(held.id);
  await held.buy(MONTHLY);
  const { items } = await held.billing.listPayments();
  held.billing.listPayments = async (cursor = '0') => ({
    items: [items[+cursor]!],
    nextCursor: items[+cursor + 1] ? String(+cursor + 1) : null,
  });
  return { ...held, charge: items.at(-1)! };
}

test('the next page loads at the end of the list', async () => {
  await (await paged()).show('Payments');
  expect(screen.getAllByTestId('payment')).toHaveLength(1);
  fireEvent(screen.getByTestId('payments'), 'endReached');
  await settle();
  expect(screen.getAllByTestId('payment')[1]).toHaveTextContent(/₩133,532.*Refunded/);
});

test("a charge's receipt finds its refund on a later page, and that leads back", async () => {
  const held = await paged();
  await held.show('Receipt', { paymentId: held.charge.id });
  await settle();
  expectText('₩13,636');
  await tap(/Refund of ₩133,532/);
  expectText('91 of 92 days unused');
  await tap('Original payment');
  expectText('10 Mar – 9 Jun');
});

test("a failure's receipt says why, and that nothing was charged", async () => {
  const held = await holding(MONTHLY);
  await held.decline();
  await held.show('Payments');
  await tap(/Failed/);
  expectText('Card was declined');
  expectText('You were not charged.');
});
