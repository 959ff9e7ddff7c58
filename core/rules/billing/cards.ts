import type { CardFace, CardLabel } from '../../contract/cards';
import type { Day } from '../../contract/common';
import { Refusal } from '../../contract/refusals';
import { type Books, byId, found, membershipIn, note, replacing, updateMembership } from './books';
import type { Account, CardRecord } from './records';
import { isLive, isOpenCharge, isRenewing } from './statuses';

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

export function chargeableCard(books: Books, id: string): CardRecord {
  const card = found(byId(savedCards(books), id));
  if (isExpired(card, books.today)) throw new Refusal('card_expired');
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

export function checkNewCard(books: Books, card: Pick<CardFace, 'expMonth' | 'expYear'>): void {
  if (books.closed) throw new Refusal('session_required');
  if (isExpired(card, books.today)) throw new Refusal('card_expired');
  if (savedCards(books).length >= MAX_CARDS) throw new Refusal('too_many_cards');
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
    createdAt: books.now,
  };
}

export function addCard(books: Books, face: CardFace, gatewayToken: string): CardRecord {
  checkNewCard(books, face);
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
  const membership = membershipIn(books, membershipId);
  if (!isLive(membership)) throw new Refusal('membership_ended');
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

export function hasOpenCharge(books: Books, cardId: string): boolean {
  return books.orders.some((order) => isOpenCharge(order) && order.cardId === cardId);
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

  const left = savedCards(books);
  const heir = left.filter((other) => !isExpired(other, books.today)).at(-1) ?? left.at(-1);
  if (card.isDefault && heir) books.cards = replacing(books.cards, { ...heir, isDefault: true });
}
