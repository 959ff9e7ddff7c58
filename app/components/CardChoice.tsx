import type { Card } from '@gym-finder/core/contract/cards';
import type { Day } from '@gym-finder/core/contract/common';
import { isExpired } from '@gym-finder/core/rules/billing/cards';
import { useIsFocused } from '@react-navigation/native';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardsQuery } from '../store/billingApi';
import type { Loadable } from '../store/hooks';
import { SPACE } from '../utils/look';
import { useAppNavigation } from '../utils/routes';
import { useWording } from '../utils/wording';
import { AppText, Hint } from './AppText';
import { Button } from './Button';
import { CardChooser, usableCard } from './CardChooser';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { Loaded } from './States';

/** Steps aside while Add Card covers its screen, and then comes back as it was. */
export function ScreenDialog(props: ComponentProps<typeof Dialog>): ReactNode {
  return useIsFocused() && <Dialog {...props} />;
}

export interface CardChoice {
  cards: Loadable<Card[]>;
  card: Card | undefined;
  choose(cardId: string): void;
  add(): void;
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

interface Props {
  choice: CardChoice;
  /** Lists every card at once, rather than on "Change". */
  open?: boolean;
  /** Warns if the card expires before this day. */
  chargedOn?: Day | null;
}

export function CardChoiceField({ choice, open, chargedOn }: Props): ReactNode {
  const words = useWording();
  const { t } = words;
  const [opened, setOpened] = useState(false);
  const { cards, card, choose, add } = choice;
  return (
    <>
      {card && !open && !opened ? (
        <View style={styles.chosen}>
          <Icon name="card-outline" size={22} />
          <AppText style={styles.label}>{words.card(card)}</AppText>
          <Button kind="link" label={t('switchCard.change')} onPress={() => setOpened(true)} />
        </View>
      ) : (
        <Loaded query={cards}>
          {(saved) => (
            <CardChooser cards={saved} chosenId={card?.id} onChoose={choose} onAdd={add} />
          )}
        </Loaded>
      )}
      {cards.data && !card && <Hint>{t('switchCard.none')}</Hint>}
      {card && chargedOn && isExpired(card, chargedOn) && (
        <Notice danger title={t('switchCard.expiresFirst', { date: words.day(chargedOn) })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chosen: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
});
