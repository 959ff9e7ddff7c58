import type { Card } from '@gym-finder/core/contract/cards';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../utils/look';
import { useWording } from '../utils/wording';
import { Button } from './Button';
import { OptionBox } from './OptionBox';

interface Props {
  cards: readonly Card[];
  chosenId: string | undefined;
  onChoose(cardId: string): void;
  /** Shows "Add a card". A dialog must close itself before it opens that screen. */
  onAdd?(): void;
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

export function CardChooser({ cards, chosenId, onChoose, onAdd }: Props): ReactNode {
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
              t(card.expired ? 'card.expiredOn' : 'card.expires', { expiry: words.expiry(card) }),
              ...(card.isDefault ? [t('card.default')] : []),
            ].join(' · ')}
            chosen={card.id === chosenId}
            disabled={card.expired}
            onPress={() => onChoose(card.id)}
          />
        ))}
      </View>
      {onAdd && <Button kind="outline" small icon="add" label={t('card.add')} onPress={onAdd} />}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
