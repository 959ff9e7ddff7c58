import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { expectText, holding, tap } from '../testing/memberships';
import { SERVICE, settle } from '../testing/render';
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
  expectText(/4242 was declined. You were not charged./);
});

test('a refund that is still owed is listed first', async () => {
  const held = await holding(PASS);
  const [charge]: any = (await held.billing.listPayments()).items;
  const owed = {
    ...charge,
    id: 'owed',
    amountKrw: 133_532,
    refundOf: charge.id,
    owedSince: charge.paidAt,
  };
  held.billing.listOwedRefunds = async () => ({ items: [owed], nextCursor: null });
  await held.show('Payments');
  expect(screen.getByTestId('owed-refund')).toHaveTextContent(/₩133,532.*Refund on its way.*4242/);
});

test("a receipt is shared with its buyer, seller, references and the operator's reason", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const held = await holding(PASS);
  const [charge]: any = (await held.billing.listPayments()).items;
  const items = [{ kind: 'operator_refund', name: 'Showers were closed', amountKrw: 150_000 }];
  held.billing.getPayment = async () => ({
    ...charge,
    status: 'refunded',
    purpose: 'refund',
    items,
  });
  await held.show('Receipt', { paymentId: charge.id });
  expectText('Refund from our team: Showers were closed');
  await tap('Share or save');
  const { message } = share.mock.calls[0][0];
  for (const line of [
    'Showers were closed: ₩150,000',
    'Buyer: Sample Member',
    'Payment reference: local',
    `Order number: ${charge.orderId}`,
    SERVICE.seller.name,
  ]) {
    expect(message).toContain(line);
  }
});
