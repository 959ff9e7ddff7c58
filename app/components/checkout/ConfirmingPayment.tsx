import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { useAppSelector, useOnline } from '../../store/hooks/state';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { AppText } from '../ui/AppText';
import { useAnnouncement } from '../ui/useAnnouncement';

const PATIENCE_MS = 5_000;

/** Stands in for the whole checkout until the outcome is known, so there is nothing to tap twice. */
export function ConfirmingPayment(): ReactNode {
  const words = useWording();
  const { t } = words;
  const online = useOnline();
  const about = useAppSelector((state) => state.payment.unconfirmed?.about);
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  const waiting = (slow || !online) && t(online ? 'confirming.slow' : 'confirming.offline');
  useAnnouncement(t('confirming.title'), waiting);
  return (
    <View role="status" aria-live="polite" style={styles.confirming}>
      <ActivityIndicator aria-hidden size="large" color={usePalette().text} />
      <AppText variant="heading" centered>
        {t('confirming.title')}
      </AppText>
      {about?.card && (
        <AppText centered>{`${words.won(about.amountKrw)} · ${words.card(about.card)}`}</AppText>
      )}
      {waiting && (
        <AppText tone="muted" centered>
          {waiting}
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
