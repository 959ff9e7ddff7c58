import type { Card } from '@gym-finder/core/contract/cards';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { useOnline } from '../../store/hooks/state';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { AppText } from '../ui/AppText';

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
  confirming: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingBottom: 64,
  },
});
