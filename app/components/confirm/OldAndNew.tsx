import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../store/hooks/useWording';
import type { QuoteChange } from '../../utils/text/quoteChanges';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** One fact, old beside new. */
export function OldAndNew(change: QuoteChange): ReactNode {
  const { t } = useWording();
  return (
    <View accessible role="group" aria-label={t('changed.row', { ...change })}>
      <AppText variant="tag" tone="muted">
        {change.label}
      </AppText>
      <View style={styles.values}>
        <AppText variant="caption" tone="muted" style={styles.old}>
          {change.before}
        </AppText>
        <Icon name="arrow-forward" size={14} tone="muted" />
        <AppText variant="strong" style={styles.now}>
          {change.now}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  old: { flexShrink: 1, textDecorationLine: 'line-through' },
  now: { flexShrink: 1 },
});
