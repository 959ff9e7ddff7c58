import type { Card } from '@gym-finder/core/contract/cards';
import { useState } from 'react';
import type { Loadable } from '../../utils/loadable';
import { useAppNavigation } from '../../utils/routes';
import { useCardsQuery } from '../billingApi';

/** What `CardPicker` shows and changes. */
export interface CardChoice {
  cards: Loadable<Card[]>;
  card: Card | undefined;
  choose(cardId: string): void;
  add(): void;
}

/** The card to offer first: the wanted one, else the default, else any that has not expired. */
export function usableCard(cards: readonly Card[], wantedId?: string): Card | undefined {
  const usable = cards.filter((card) => !card.expired);
  return (
    usable.find((card) => card.id === wantedId) ??
    usable.find((card) => card.isDefault) ??
    usable[0]
  );
}

/** The card to use in a dialog: at first `ownId` or, to `avoid` it, another; a new one once added. */
export function useCardChoice(ownId: string, avoid = false): CardChoice {
  const navigation = useAppNavigation();
  const cards = useCardsQuery();
  const [choice, setChoice] = useState<{ id?: string; idsBeforeAdding?: string[] }>({});
  const saved = cards.data ?? [];
  const added = saved.find(({ id }) => choice.idsBeforeAdding?.includes(id) === false);
  const other = avoid ? usableCard(saved.filter(({ id }) => id !== ownId)) : undefined;
  return {
    cards,
    card: usableCard(saved, added?.id ?? choice.id ?? other?.id ?? ownId),
    choose: (id) => setChoice({ id }),
    add() {
      setChoice({ id: added?.id ?? choice.id, idsBeforeAdding: saved.map(({ id }) => id) });
      navigation.navigate('AddCard');
    },
  };
}
