import type { CardField, PaymentGateway } from '../ports';

export async function cardFieldsOf(
  gateway: Pick<PaymentGateway, 'cardFields'>,
): Promise<CardField[]> {
  const { cardFields = ['cvc'] } = gateway;
  return [...(typeof cardFields === 'function' ? await cardFields.call(gateway) : cardFields)];
}
