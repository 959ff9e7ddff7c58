import type { Membership } from '@gym-finder/core/contract/memberships';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRegionsQuery } from '../../store/catalogApi';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { useShowAdmitting } from '../../utils/routes';
import { admitsSentence } from '../../utils/text/places';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Where a plan admits. It opens those centers on the map. */
export function AdmitsLine({ plan, admits }: Pick<Membership, 'plan' | 'admits'>): ReactNode {
  const words = useWording();
  const { data: regions = [] } = useRegionsQuery();
  const showAdmitting = useShowAdmitting();
  if (admits.centerCount === 0) return null;
  return (
    <Touchable onPress={() => showAdmitting(plan)} style={styles.line}>
      <Icon name="map-outline" size={20} />
      <AppText variant="strong" style={styles.words}>
        {admitsSentence(words, admits, regions)}
      </AppText>
      <Icon name="chevron-forward" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
