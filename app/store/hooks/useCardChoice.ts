import type { Card } from '@gym-finder/core/contract/cards';
import { useState } from 'react';
import type { Failure } from '../../utils/failure';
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

export function isChargeable({ expired, unusable }: Card): boolean {
  return !expired && !unusable;
}

/** Whether another card might succeed where this failure came. */
export function isAboutCard(failure: Failure | undefined): boolean {
  return ['card_declined', 'card_expired', 'card_unusable'].includes(failure?.code ?? '');
}

/** The card to offer first: the wanted one, else the default, else any that can be charged. */
export function usableCard(cards: readonly Card[], wantedId?: string): Card | undefined {
  const usable = cards.filter(isChargeable);
  return (
    usable.find((card) => card.id === wantedId) ??
    usable.find((card) => card.isDefault) ??
    usable[0]
  );
}

/** The card to use in a dialog: `ownId`, until the member has picked or added another. */
export function useCardChoice(ownId?: string): CardChoice & { pickedId?: string } {
  const navigation = useAppNavigation();
  const cards = useCardsQuery();
  const [choice, setChoice] = useState<{ id?: string; idsBeforeAdding?: string[] }>({});
  const saved = cards.data ?? [];
  const added = saved.find(({ id }) => choice.idsBeforeAdding?.includes(id) === false);
  const pickedId = (added ?? saved.filter(isChargeable).find(({ id }) => id === choice.id))?.id;
  return {
    cards,
    pickedId,
    card: usableCard(saved, pickedId ?? ownId),
    choose: (id) => setChoice({ id }),
    add() {
      setChoice({ id: pickedId, idsBeforeAdding: saved.map(({ id }) => id) });
      navigation.navigate('AddCard');
    },
  };
}
