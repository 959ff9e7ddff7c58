import type { Card } from '@gym-finder/core/contract/cards';
import type { ReactNode } from 'react';
import { type CardChoice, isAboutCard, isChargeable } from '../../store/hooks/useCardChoice';
import { useWording } from '../../store/hooks/useWording';
import type { Failure } from '../../utils/failure';
import { refusalWords } from '../../utils/text/refusalWords';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface Props {
  failure: Failure;
  /** The card that the refused payment named. */
  card: Card;
  choice: CardChoice;
}

/** A purchase was turned down. */
export function RefusedNotice({ failure, card, choice }: Props): ReactNode {
  const words = useWording();
  const { t } = words;
  const removed = failure.code === 'not_found' || failure.code === 'card_required';
  if (!removed && !isAboutCard(failure)) {
    return <Notice danger {...refusalWords(words, failure, t('checkout.tryAgain'))} />;
  }
  const { title, text } = refusalWords(words, failure, t('checkout.cardFailed'));
  const others = choice.cards.data?.filter((other) => other.id !== card.id && isChargeable(other));
  return (
    <Notice danger title={removed ? t('checkout.cardGone') : title} text={text}>
      {others?.slice(0, 3).map((other) => (
        <Button
          key={other.id}
          small
          kind="outline"
          label={t('checkout.useCard', { card: words.card(other) })}
          onPress={() => choice.choose(other.id)}
        />
      ))}
      <Button small kind="outline" icon="add" label={t('card.add')} onPress={choice.add} />
    </Notice>
  );
}
