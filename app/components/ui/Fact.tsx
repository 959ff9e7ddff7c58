import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../utils/look';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
  variant?: 'caption' | 'body' | 'strong' | 'heading';
}

/** A label with its value opposite, or under it when the two don't fit on a line. */
export function Fact({ label, value, variant = 'body' }: Props): ReactNode {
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

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
