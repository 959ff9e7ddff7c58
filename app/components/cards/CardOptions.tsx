import type { Card } from '@gym-finder/core/contract/cards';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isChargeable } from '../../store/hooks/useCardChoice';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { Button } from '../ui/Button';
import { OptionBox } from '../ui/OptionBox';

interface Props {
  cards: readonly Card[];
  chosenId: string | undefined;
  onChoose(cardId: string): void;
  /** Shows "Add a card". */
  onAdd?(): void;
}

export function CardOptions({ cards, chosenId, onChoose, onAdd }: Props): ReactNode {
  const words = useWording();
  const { t } = words;
  return (
    <View style={styles.list}>
      <View role="radiogroup" aria-label={t('card.choose')} style={styles.list}>
        {cards.map((card) => (
          <OptionBox
            key={card.id}
            title={words.card(card)}
            subtitle={[
              card.unusable
                ? t('card.unusable')
                : t(card.expired ? 'card.expiredOn' : 'card.expires', {
                    expiry: words.expiry(card),
                  }),
              ...(card.isDefault ? [t('card.default')] : []),
            ].join(' · ')}
            chosen={card.id === chosenId}
            disabled={!isChargeable(card)}
            onPress={() => onChoose(card.id)}
          />
        ))}
      </View>
      {onAdd && <Button kind="outline" small icon="add" label={t('card.add')} onPress={onAdd} />}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
