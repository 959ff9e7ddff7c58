import type { Center } from '@gym-finder/core/contract/catalog';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { distanceText, type LatLng, metresBetween } from '../../utils/map/distance';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';

interface Props {
  center: Center;
  position: LatLng | undefined;
  onOpen(center: Center): void;
}

export function CenterRow({ center, position, onOpen }: Props): ReactNode {
  const { name, tierName } = useWording();
  const { tier, programs } = center;
  return (
    <Row
      testID="center-row"
      title={center.name}
      subtitle={center.address}
      onPress={() => onOpen(center)}
    >
      <View style={styles.facts}>
        {position && (
          <AppText variant="strong">{distanceText(metresBetween(position, center))}</AppText>
        )}
        <Badge kind={tier === 'premium' ? 'filled' : 'outlined'} label={tierName(tier)} />
        {programs.length > 0 && (
          <AppText variant="caption" tone="muted" style={styles.programs}>
            {programs.map(name).join(' · ')}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
    marginTop: 2,
  },
  programs: { flexShrink: 1 },
});
