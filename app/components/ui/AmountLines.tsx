import type { LineItem } from '@gym-finder/core/contract/payments';
import { sumOf } from '@gym-finder/core/rules/billing/price';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../store/hooks/useWording';
import { Divider } from './Divider';
import { Fact } from './Fact';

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

const styles = StyleSheet.create({ lines: { gap: 6 } });
