import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../store/hooks/state';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { AppText, Hint } from '../ui/AppText';
import { Button, type ButtonProps } from '../ui/Button';
import { useAnnouncement } from '../ui/useAnnouncement';

interface Props {
  totalKrw: number;
  monthly: boolean;
  dates: string;
  button: ButtonProps;
}

/** Plan Picker's footer: the running total and its dates, beside the way on. */
export function TotalBar({ totalKrw, monthly, dates, button }: Props): ReactNode {
  const { t, won } = useWording();
  const online = useOnline();
  useAnnouncement(won(totalKrw), dates);
  return (
    <>
      <View style={styles.bar}>
        <View accessible aria-live="polite" testID="running-total" style={styles.total}>
          <AppText variant="figure">
            {won(totalKrw)}
            {monthly && <AppText variant="caption">{t('picker.slashMonth')}</AppText>}
          </AppText>
          <AppText variant="caption" tone="muted">
            {dates}
          </AppText>
        </View>
        <Button {...button} disabled={button.disabled || !online} style={styles.button} />
      </View>
      {!online && <Hint>{t('common.needsConnection')}</Hint>}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  total: { flexGrow: 3, flexBasis: 160 },
  button: { flexGrow: 1, minWidth: 100, paddingHorizontal: SPACE.lg },
});
