import type { CardInput } from '@gym-finder/core/contract/cards';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { FIELDS } from '@gym-finder/core/rules/fields';
import type { CardDetails, CardField, PaymentGateway } from '../ports';

export async function cardFieldsOf(
  gateway: Pick<PaymentGateway, 'cardFields'>,
): Promise<CardField[]> {
  const { cardFields = ['cvc'] } = gateway;
  return [...(typeof cardFields === 'function' ? await cardFields.call(gateway) : cardFields)];
}

/** The card with just the fields that are asked for, cleaned. A refusal names every faulty one. */
export function readCard(input: CardInput, asked: readonly CardField[]): CardDetails<never> {
  const { number, expMonth, expYear } = input;
  const card: CardDetails<never> = { number, expMonth, expYear };
  for (const name of asked) card[name] = FIELDS[name].read(input[name] ?? '') ?? undefined;

  const faulty = asked.filter((name) => card[name] === undefined);
  if (faulty.length === 0) return card;
  const faults = faulty.map(
    (name) => `${name} ${input[name] ? FIELDS[name].expects : 'is required'}`,
  );
  throw new Refusal('invalid_request', { field: faulty[0], message: faults.join('; ') });
}
