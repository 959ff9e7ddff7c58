import type { Tier } from '@gym-finder/core/contract/catalog';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Inverted, usePalette } from '../../context/AppearanceContext';
import type { Pin } from '../../utils/map/pins';
import type { Wording } from '../../utils/text/wording';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { tierLabel } from './TierBadge';

export function pinLabel({ center, count }: Pin, mine: boolean, words: Wording): string {
  const { t } = words;
  if (!center) return t('home.cluster', { total: count });
  const label = t('home.pin', { name: center.name, tier: tierLabel(center.tier, words) });
  return mine ? `${label}, ${t('center.mine')}` : label;
}

/** Premium is filled and standard is outlined, on the map, in its legend and in the list. */
export function TierMark({ tier, size }: { tier: Tier; size: number }): ReactNode {
  const { text, page } = usePalette();
  const premium = tier === 'premium';
  const look = {
    width: size,
    height: size,
    borderWidth: size > 20 ? 2 : 1,
    borderColor: text,
    backgroundColor: premium ? text : page,
  };
  return (
    <View style={[styles.round, look]}>
      <Inverted when={premium}>
        <Icon name={premium ? 'star' : 'barbell'} size={Math.round(size * 0.55)} />
      </Inverted>
    </View>
  );
}

/** The tick on a center that the member can enter. */
export function MineMark({ style }: { style?: ViewStyle }): ReactNode {
  const { text, page } = usePalette();
  return (
    <View style={[styles.round, styles.mine, { backgroundColor: text, borderColor: page }, style]}>
      <Inverted>
        <Icon name="checkmark-sharp" size={12} />
      </Inverted>
    </View>
  );
}

export function PinFace({ pin: { center, count }, mine }: { pin: Pin; mine: boolean }): ReactNode {
  const { text, grey } = usePalette();
  if (center) {
    return (
      <View style={styles.single}>
        <TierMark tier={center.tier} size={32} />
        {mine && <MineMark style={styles.corner} />}
      </View>
    );
  }
  const size = Math.min(48, 32 + 4 * String(count).length);
  const look = { minWidth: size, height: size, borderColor: text, backgroundColor: grey };
  return (
    <View style={[styles.round, styles.cluster, look]}>
      <AppText variant="tag" allowFontScaling={false} style={styles.count}>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: 24 },
  // Android cuts off whatever reaches past a marker's own box.
  single: { padding: 5 },
  mine: { width: 18, height: 18, borderWidth: 1 },
  corner: { position: 'absolute', top: 0, right: 0 },
  cluster: { borderWidth: 2 },
  count: { fontWeight: '900' },
});
