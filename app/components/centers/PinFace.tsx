import type { Tier } from '@gym-finder/core/contract/catalog';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inverted, usePalette } from '../../context/AppearanceContext';
import type { Pin } from '../../utils/map/pins';
import type { Wording } from '../../utils/text/wording';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function pinLabel({ center, count }: Pin, { t, tierName }: Wording): string {
  return center
    ? t('home.pin', { name: center.name, tier: tierName(center.tier) })
    : t('home.cluster', { total: count });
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

export function PinFace({ pin: { center, count } }: { pin: Pin }): ReactNode {
  const { text, grey } = usePalette();
  if (center) return <TierMark tier={center.tier} size={32} />;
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
  cluster: { borderWidth: 2 },
  count: { fontWeight: '900' },
});
