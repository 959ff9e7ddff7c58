import type { CardFace, CardLabel } from '../../contract/cards';
import type { Day } from '../../contract/common';
import type { DeclineReason } from '../../contract/payments';
import { Refusal } from '../../contract/refusals';
import {
  type Books,
  byId,
  found,
  liveMembership,
  membershipIn,
  note,
  replacing,
  updateMembership,
} from './books';
import type { Account, CardRecord } from './records';
import { isOpenCharge, isRenewing } from './statuses';

export const MAX_CARDS = 20;

/** A card is valid through the last day of its expiry month. */
export function isExpired(card: Pick<CardFace, 'expMonth' | 'expYear'>, on: Day): boolean {
  return `${card.expYear}-${String(card.expMonth).padStart(2, '0')}` < on.slice(0, 7);
}

export function savedCards(account: Account): CardRecord[] {
  return account.cards.filter((card) => !card.removed);
}

/** Also finds a removed card, which past orders and ended subscriptions still name. */
export function cardIn(books: Books, id: string): CardRecord {
  return found(byId(books.cards, id));
}

export function labelOf(books: Books, cardId: string): CardLabel {
  const { brand, last4 } = cardIn(books, cardId);
  return { brand, last4 };
}

/** Why a card is not worth sending to the gateway on this day. */
export function cardFault(card: CardRecord, on: Day): 'card_expired' | 'card_unusable' | null {
  if (isExpired(card, on)) return 'card_expired';
  return card.unusable ? 'card_unusable' : null;
}

export function needsAnotherCard(reason: DeclineReason): boolean {
  return reason === 'card_expired' || reason === 'card_unusable';
}

export function goodCards(books: Books): CardRecord[] {
  return savedCards(books).filter((card) => cardFault(card, books.today) === null);
}

export function chargeableCard(books: Books, id: string): CardRecord {
  const card = found(byId(savedCards(books), id));
  const fault = cardFault(card, books.today);
  if (fault) throw new Refusal(fault);
  return card;
}

/** What a member still lacks for buying and for check-in. */
export function missingStep(account: Account): 'verification_required' | 'card_required' | null {
  if (!account.verified) return 'verification_required';
  return savedCards(account).length === 0 ? 'card_required' : null;
}

export function passGate(account: Account): void {
  const step = missingStep(account);
  if (step) throw new Refusal(step);
}

/** The brand is known only once the gateway has answered. */
type TypedCard = Pick<CardFace, 'expMonth' | 'expYear'> & Partial<CardFace>;

function savedTwin(
  books: Books,
  { brand, last4, expMonth, expYear }: TypedCard,
): CardRecord | undefined {
  return savedCards(books).find(
    (card) =>
      card.expMonth === expMonth &&
      card.expYear === expYear &&
      card.last4 === (last4 ?? card.last4) &&
      card.brand === (brand ?? card.brand),
  );
}

export function checkNewCard(books: Books, card: TypedCard): void {
  if (books.closed) throw new Refusal('session_required');
  if (isExpired(card, books.today)) throw new Refusal('card_expired');
  if (savedCards(books).length >= MAX_CARDS && !savedTwin(books, card)) {
    throw new Refusal('too_many_cards');
  }
}

function newCard(books: Books, face: CardFace, gatewayToken: string): CardRecord {
  const { brand, last4, expMonth, expYear } = face;
  return {
    id: books.newId(),
    brand,
    last4,
    expMonth,
    expYear,
    gatewayToken,
    isDefault: false,
    removed: false,
    unusable: false,
    createdAt: books.now,
  };
}

/** A card that the member already has takes the new token, and gives up its old one. */
export function addCard(books: Books, face: CardFace, gatewayToken: string): CardRecord {
  checkNewCard(books, face);
  const twin = savedTwin(books, face);
  if (twin) {
    const renewed = { ...twin, gatewayToken, unusable: false, createdAt: books.now };
    books.cards = replacing(books.cards, renewed);
    if (twin.gatewayToken !== null) discardToken(books, face, twin.gatewayToken);
    return renewed;
  }
  const card = { ...newCard(books, face, gatewayToken), isDefault: savedCards(books).length === 0 };
  books.cards = [...books.cards, card];
  return card;
}

/** Keeps a token that no card will use as a removed card, which the money path then revokes. */
export function discardToken(books: Books, face: CardFace, gatewayToken: string): void {
  if (books.cards.some((card) => card.gatewayToken === gatewayToken)) return;
  const card = { ...newCard(books, face, gatewayToken), removed: true };
  books.cards = [...books.cards, card];
}

export function moveToCard(books: Books, membershipId: string, cardId: string): void {
  if (membershipIn(books, membershipId).cardId === cardId) return;
  updateMembership(books, membershipId, { cardId });
  note(books, membershipId, { kind: 'card_changed', card: labelOf(books, cardId) });
}

export function changeSubscriptionCard(books: Books, membershipId: string, cardId: string): void {
  const membership = liveMembership(books, membershipId);
  if (membership.nextBillingDate === null) throw new Refusal('not_a_subscription');
  moveToCard(books, membershipId, chargeableCard(books, cardId).id);
}

/** The subscriptions that a new default card takes over from the old one. */
export function subscriptionsOn<Held extends { cardId: string; nextBillingDate: Day | null }>(
  memberships: readonly Held[],
  cardId: string | undefined,
): Held[] {
  return memberships.filter((held) => held.cardId === cardId && held.nextBillingDate !== null);
}

export function makeDefault(books: Books, cardId: string): CardRecord {
  const card = { ...chargeableCard(books, cardId), isDefault: true };
  const before = books.cards.find(({ isDefault }) => isDefault);
  if (before) books.cards = replacing(books.cards, { ...before, isDefault: false });
  books.cards = replacing(books.cards, card);
  for (const { id } of subscriptionsOn(books.memberships, before?.id)) {
    moveToCard(books, id, cardId);
  }
  return card;
}

function hasOpenCharge(books: Books, cardId: string): boolean {
  return books.orders.some((order) => isOpenCharge(order) && order.cardId === cardId);
}

/** A gateway may give the same token for a card that was removed and saved again. */
export function cardsToRevoke(books: Books): CardRecord[] {
  return books.cards.filter(
    ({ id, removed, gatewayToken }) =>
      removed &&
      gatewayToken !== null &&
      !hasOpenCharge(books, id) &&
      !savedCards(books).some((saved) => saved.gatewayToken === gatewayToken),
  );
}

export function removeCard(books: Books, cardId: string): void {
  const card = found(byId(savedCards(books), cardId));
  // A purchase that is still being confirmed may become a subscription on this card.
  const awaited = books.orders.some(
    (order) => isOpenCharge(order) && order.purpose !== 'renewal' && order.cardId === cardId,
  );
  if (awaited || subscriptionsOn(books.memberships, cardId).some(isRenewing)) {
    throw new Refusal('card_in_use');
  }
  books.cards = replacing(books.cards, { ...card, removed: true, isDefault: false });

  const heir = goodCards(books).at(-1) ?? savedCards(books).at(-1);
  if (card.isDefault && heir) books.cards = replacing(books.cards, { ...heir, isDefault: true });
}
