import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { SPACE } from '../../utils/look';
import { AppText } from './AppText';
import { Fact } from './Fact';

export interface Step {
  /** Filled is charged now, outlined is charged later, and grey costs nothing. */
  dot: 'filled' | 'outlined' | 'grey';
  when: string;
  amount?: string;
  text: string;
}

export function Steps({ steps }: { steps: readonly Step[] }): ReactNode {
  const { text, outline, border } = usePalette();
  const dots = {
    filled: { borderColor: text, backgroundColor: text },
    outlined: { borderColor: text },
    grey: { borderColor: outline, backgroundColor: outline, transform: [{ scale: 0.6 }] },
  };
  return (
    <View role="list">
      {steps.map((step, index) => {
        const last = index === steps.length - 1;
        return (
          <View key={index} role="listitem" style={styles.step}>
            <View style={styles.track}>
              <View style={[styles.dot, dots[step.dot]]} />
              {!last && <View style={[styles.line, { backgroundColor: border }]} />}
            </View>
            <View style={[styles.words, !last && styles.spaced]}>
              <Fact variant="strong" label={step.when} value={step.amount ?? ''} />
              <AppText variant="caption" tone="muted">
                {step.text}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACE.md },
  track: { alignItems: 'center' },
  dot: { width: 16, height: 16, marginVertical: 3, borderRadius: 8, borderWidth: 2 },
  line: { flex: 1, width: 2 },
  words: { flex: 1 },
  spaced: { paddingBottom: SPACE.lg },
});
