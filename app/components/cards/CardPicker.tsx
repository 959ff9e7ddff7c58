import type { Day } from '@gym-finder/core/contract/common';
import { isExpired } from '@gym-finder/core/rules/billing/cards';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type CardChoice, isChargeable } from '../../store/hooks/useCardChoice';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { Hint } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Loaded } from '../ui/States';
import { CardOptions } from './CardOptions';

interface Props {
  choice: CardChoice;
  /** Lists every card at once, rather than on "Change". */
  open?: boolean;
  /** The next automatic charge. A card that expires before it is flagged. */
  renewsOn?: Day | null;
  /** The screen's main button adds a card while there is none to pay with. */
  addsElsewhere?: boolean;
}

export function CardPicker({ choice, open, renewsOn, addsElsewhere }: Props): ReactNode {
  const words = useWording();
  const { t } = words;
  const [changing, setChanging] = useState(false);
  const { cards, card } = choice;

  function choose(cardId: string): void {
    setChanging(false);
    choice.choose(cardId);
  }

  function add(): void {
    setChanging(false);
    choice.add();
  }

  return (
    <>
      {card && !open && !changing ? (
        <Row
          icon="card-outline"
          title={words.card(card)}
          subtitle={t('card.expires', { expiry: words.expiry(card) })}
          trailing={
            <Button kind="link" label={t('card.change')} onPress={() => setChanging(true)} />
          }
          style={styles.chosen}
        />
      ) : (
        <Loaded query={cards}>
          {(saved) => (
            <CardOptions
              cards={saved}
              chosenId={card?.id}
              onChoose={choose}
              onAdd={card || !addsElsewhere ? add : undefined}
            />
          )}
        </Loaded>
      )}
      {cards.data && !cards.data.some(isChargeable) && (
        <Hint>{t(cards.data.length > 0 ? 'card.noneUsable' : 'card.none')}</Hint>
      )}
      {card && renewsOn && isExpired(card, renewsOn) && (
        <Notice danger title={t('card.expiresFirst', { date: words.day(renewsOn) })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chosen: { paddingVertical: SPACE.md } });
