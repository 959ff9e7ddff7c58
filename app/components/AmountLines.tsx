import type { LineItem } from '@gym-finder/core/contract/payments';
import { sumOf } from '@gym-finder/core/rules/billing/price';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/AppearanceContext';
import { SPACE } from '../utils/look';
import { useWording } from '../utils/wording';
import { AppText } from './AppText';

interface FactProps {
  label: string;
  value: string;
  variant?: 'caption' | 'body' | 'strong' | 'heading';
}

/** A label with its value opposite, or under it when the two don't fit on a line. */
export function Fact({ label, value, variant = 'body' }: FactProps): ReactNode {
  const tone = variant === 'caption' ? 'muted' : 'text';
  return (
    <View accessible style={styles.fact}>
      <AppText variant={variant} tone={tone} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={variant} tone={tone} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: usePalette().border }]} />;
}

interface Props {
  items: readonly LineItem[];
  totalLabel?: string;
  vatKrw?: number;
}

/** The lines of a quote, a receipt or a refund, and their sum. */
export function AmountLines({ items, totalLabel, vatKrw }: Props): ReactNode {
  const { t, line, won } = useWording();
  return (
    <View style={styles.lines}>
      {items.map((item, index) => (
        <Fact key={index} label={line(item)} value={won(item.amountKrw)} />
      ))}
      <Divider />
      <Fact variant="heading" label={totalLabel ?? t('common.total')} value={won(sumOf(items))} />
      {vatKrw !== undefined && (
        <Fact variant="caption" label={t('common.vat')} value={won(vatKrw)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  divider: { height: 1, marginVertical: SPACE.xs },
});
