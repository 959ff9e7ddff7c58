import type { Card } from '@gym-finder/core/contract/cards';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { addCard as addCardRule, checkNewCard } from '@gym-finder/core/rules/billing/cards';
import { cardView } from '@gym-finder/core/rules/billing/views';
import { readCustomer } from '../gateway/customer';
import type { CardDetails, RegisterResult } from '../ports';
import type { Services } from '../services';
import { applyRule } from './engine/applyRule';
import { readBooks } from './engine/readBooks';
import { withTimeout } from '../utils/withTimeout';

const REGISTER_WITHIN_MS = 10_000;

async function register(
  { db, gateway, log }: Services,
  profileId: string,
  input: CardDetails<never>,
): Promise<RegisterResult | undefined> {
  const customer = await readCustomer(db, profileId);
  try {
    return await withTimeout(
      REGISTER_WITHIN_MS,
      gateway.registerCard(input as CardDetails, profileId, customer),
    );
  } catch {
    // An adapter's error may quote its request, and so the card number.
    log.warn({ profileId }, 'registering a card failed');
    return undefined;
  }
}

export async function addCard(
  services: Services,
  profileId: string,
  input: CardDetails<never>,
): Promise<Card> {
  checkNewCard(await readBooks(services, profileId), input);
  const registered = await register(services, profileId, input);
  if (registered?.result !== 'registered') {
    throw new Refusal(registered?.result === 'refused' ? 'card_refused' : 'gateway_unavailable');
  }

  const { number, expMonth, expYear } = input;
  const face = { brand: registered.brand, last4: number.slice(-4), expMonth, expYear };
  try {
    const { books, result } = await applyRule(services, { profileId }, (open) =>
      addCardRule(open, face, registered.token),
    );
    return cardView(books, result);
  } catch (error) {
    if (error instanceof Refusal) await services.gateway.removeCard(registered.token);
    throw error;
  }
}
