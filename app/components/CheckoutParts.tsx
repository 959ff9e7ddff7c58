import type { Card } from '@gym-finder/core/contract/cards';
import type { Quote } from '@gym-finder/core/contract/memberships';
import { isExpired } from '@gym-finder/core/rules/billing/cards';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../context/AppearanceContext';
import { useOnline } from '../store/hooks';
import { planLineOf } from '../utils/checkoutFacts';
import { SPACE } from '../utils/look';
import { useWording } from '../utils/wording';
import { AmountLines, Divider } from './AmountLines';
import { AppText, Hint } from './AppText';
import { Badge } from './Badge';
import { Button } from './Button';
import { CardChooser } from './CardChooser';
import { Row } from './Row';
import { Section } from './Section';
import { Tile } from './Tile';

/** What is being bought, line by line, as the server priced it. */
export function OrderTile({ quote, centerName }: { quote: Quote; centerName?: string }): ReactNode {
  const { t, plan, period, day } = useWording();
  const line = planLineOf(quote);
  const { startDate: start, endDate: end } = quote;
  return (
    <Tile testID="order">
      <Badge label={t(`picker.billing.${end ? 'period' : 'monthly'}`)} />
      <View>
        <AppText variant="heading">{line && plan(line)}</AppText>
        <AppText tone="muted">{centerName}</AppText>
        <AppText tone="muted">
          {end ? period({ start, end }) : t('picker.startsOn', { date: day(start) })}
        </AppText>
      </View>
      <Divider />
      <AmountLines items={quote.items} totalLabel={t('checkout.dueToday')} vatKrw={quote.vatKrw} />
    </Tile>
  );
}

interface CardProps {
  cards: readonly Card[];
  chosen: Card | undefined;
  firstRenewal: string | undefined;
  onChoose(cardId: string): void;
  onAdd(): void;
}

export function CardSection({
  cards,
  chosen,
  firstRenewal,
  onChoose,
  onAdd,
}: CardProps): ReactNode {
  const words = useWording();
  const { t } = words;
  const [open, setOpen] = useState(false);
  const closing = (action: () => void): void => {
    setOpen(false);
    action();
  };
  return (
    <Section title={t('card.choose')}>
      {chosen && !open ? (
        <Row
          icon="card-outline"
          title={words.card(chosen)}
          subtitle={t('card.expires', { expiry: words.expiry(chosen) })}
          trailing={
            <Button kind="link" label={t('checkout.changeCard')} onPress={() => setOpen(true)} />
          }
          style={styles.card}
        />
      ) : (
        <CardChooser
          cards={cards}
          chosenId={chosen?.id}
          onChoose={(cardId) => closing(() => onChoose(cardId))}
          onAdd={chosen && (() => closing(onAdd))}
        />
      )}
      {!chosen && (
        <AppText tone="muted">
          {t(cards.length > 0 ? 'checkout.allExpired' : 'checkout.noCard')}
        </AppText>
      )}
      {chosen && firstRenewal && isExpired(chosen, firstRenewal) && (
        <Hint>{t('checkout.expiresFirst', { date: words.day(firstRenewal) })}</Hint>
      )}
    </Section>
  );
}

const PATIENCE_MS = 5_000;

/** Stands in for the whole checkout until the outcome is known, so there is nothing to tap twice. */
export function ConfirmingPayment({
  amountKrw,
  card,
}: {
  amountKrw?: number;
  card?: Card;
}): ReactNode {
  const words = useWording();
  const { t } = words;
  const online = useOnline();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View role="status" aria-live="polite" style={styles.confirming}>
      <ActivityIndicator aria-hidden size="large" color={usePalette().text} />
      <AppText variant="heading" centered>
        {t('confirming.title')}
      </AppText>
      {card && amountKrw !== undefined && (
        <AppText centered>{`${words.won(amountKrw)} · ${words.card(card)}`}</AppText>
      )}
      {(slow || !online) && (
        <AppText tone="muted" centered>
          {t(online ? 'confirming.slow' : 'confirming.offline')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md },
  confirming: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingBottom: 64,
  },
});
