import type { Card } from '@gym-finder/core/contract/cards';
import type { ReactNode } from 'react';
import { useWording } from '../../store/hooks/useWording';
import type { Failure } from '../../utils/failure';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { isOutdated } from './OutdatedNotice';

interface Props {
  failure: Failure;
  /** The card that the refused payment named. */
  card: Card;
  cards: readonly Card[];
  onUseCard(cardId: string): void;
  onAddCard(): void;
}

/** A payment was turned down, and nothing was charged. */
export function RefusedNotice({ failure, card, cards, onUseCard, onAddCard }: Props): ReactNode {
  const words = useWording();
  const { t } = words;
  const removed = failure.code === 'not_found' || failure.code === 'card_required';
  if (removed || failure.code === 'card_declined' || failure.code === 'card_expired') {
    const others = cards.filter((other) => other.id !== card.id && !other.expired).slice(0, 3);
    return (
      <Notice
        danger
        title={removed ? t('checkout.cardGone') : words.failure(failure)}
        text={t('checkout.cardFailed', { card: words.card(card) })}
      >
        {others.map((other) => (
          <Button
            key={other.id}
            small
            kind="outline"
            label={t('checkout.useCard', { card: words.card(other) })}
            onPress={() => onUseCard(other.id)}
          />
        ))}
        <Button small kind="outline" icon="add" label={t('card.add')} onPress={onAddCard} />
      </Notice>
    );
  }
  // The fresh quote explains these itself.
  if (isOutdated(failure) || ['price_changed', 'duplicate_purchase'].includes(failure.code))
    return null;
  return <Notice danger title={words.failure(failure)} text={t('checkout.tryAgain')} />;
}
