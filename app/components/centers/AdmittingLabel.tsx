import type { PlanScope } from '@gym-finder/core/rules/coverage';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { useWording } from '../../store/hooks/useWording';
import { RADIUS, SPACE } from '../../utils/look';
import { isKnownTier, isKnownType } from '../../utils/map/admission';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';

/** Says whose centers Home is showing. */
export function AdmittingLabel({ plan, onClear }: { plan: PlanScope; onClear(): void }): ReactNode {
  const { t } = useWording();
  const { grey } = usePalette();
  const known = isKnownTier(plan.tier) && isKnownType(plan.type);
  const kind = plan.tier === 'premium' ? 'premium' : known ? plan.type : 'other';
  return (
    <View style={[styles.label, { backgroundColor: grey }]}>
      <AppText variant="tag" style={styles.words}>
        {t(`home.admitting.${kind}`)}
      </AppText>
      <IconButton icon="close" size={20} label={t('home.admitting.clear')} onPress={onClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.xs,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.row,
  },
  words: { flex: 1, paddingVertical: SPACE.xs },
});
