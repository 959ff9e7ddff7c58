import type { Region } from '@gym-finder/core/contract/catalog';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Locating } from '../../store/hooks/usePosition';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { Hint } from '../ui/AppText';
import { OptionBox } from '../ui/OptionBox';
import { SettingsLink } from '../ui/SettingsLink';

/** These stand where a region's id would. */
export const NEAR_ME = 'near';
export const EVERYWHERE = 'everywhere';

export interface RegionPickerProps {
  regions: Region[];
  locating: Locating;
  area: string | undefined;
  offersEverywhere: boolean;
  onChoose(area: string): void;
}

export function RegionPicker(props: RegionPickerProps): ReactNode {
  const { regions, locating, area, offersEverywhere, onChoose } = props;
  const { t, name, number } = useWording();
  const lost = locating === 'denied' || locating === 'unavailable';
  return (
    <View style={styles.choices}>
      <View role="radiogroup" aria-label={t('home.choose.region')} style={styles.choices}>
        {offersEverywhere && (
          <OptionBox
            title={t('home.everywhere')}
            chosen={area === EVERYWHERE}
            onPress={() => onChoose(EVERYWHERE)}
          />
        )}
        {!lost && (
          <OptionBox
            title={t('home.nearMe')}
            chosen={area === NEAR_ME}
            onPress={() => onChoose(NEAR_ME)}
          />
        )}
        {regions
          .filter(({ centerCount, planCount }) => centerCount > 0 || planCount > 0)
          .sort((one, other) => other.centerCount - one.centerCount)
          .map(({ id, name: published, centerCount }) => (
            <OptionBox
              key={id}
              title={name(published)}
              value={t('home.count', { count: centerCount, total: number(centerCount) })}
              chosen={area === id}
              onPress={() => onChoose(id)}
            />
          ))}
      </View>
      {lost && (
        <View style={styles.help}>
          <Hint>{t(`home.location.${locating}`)}</Hint>
          <SettingsLink />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACE.sm }, help: { marginTop: SPACE.xs } });
