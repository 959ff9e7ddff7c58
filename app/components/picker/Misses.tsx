import type { Center } from '@gym-finder/core/contract/catalog';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { namesOf } from '../../utils/text/places';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** The member's centers that a plan would not admit to. */
export function Misses({ centers }: { centers: readonly Center[] }): ReactNode {
  const { t } = useWording();
  return (
    <View style={styles.line}>
      <Icon name="ban" size={16} />
      <AppText variant="tag" style={styles.words}>
        {t('picker.misses', { centers: namesOf(centers) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.xs },
  words: { flex: 1 },
});
