import type { CheckInResult } from '@gym-finder/core/contract/checkins';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inverted, usePalette } from '../../context/AppearanceContext';
import { useJourneys } from '../../store/hooks/useJourneys';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Tile } from '../ui/Tile';

const ABOUT_THE_PLAN: CheckInResult['reasonCode'][] = [
  'not_started',
  'past_due',
  'premium_not_covered',
  'region_not_covered',
  'plan_type_not_accepted',
];

/** Large enough to be read by the front desk, with the member's next step if entry was refused. */
export function EntryResult({ entry }: { entry: CheckInResult }): ReactNode {
  const { t, instant } = useWording();
  const { findCenter, showMemberships } = useJourneys();
  const { result, reason, reasonCode, centerName, at } = entry;
  const { text } = usePalette();
  const admitted = result === 'ok';
  const aboutPlan = ABOUT_THE_PLAN.includes(reasonCode);
  return (
    <Tile testID="entry-result" shade="card" style={admitted && { backgroundColor: text }}>
      <Inverted when={admitted}>
        <View role="alert" aria-live="assertive" style={styles.words}>
          <Icon
            name={admitted ? 'checkmark-circle' : 'close-circle'}
            size={56}
            tone={admitted ? 'text' : 'danger'}
          />
          <AppText variant="figure" tone={admitted ? 'text' : 'danger'} centered>
            {t(admitted ? 'checkIn.admitted' : 'checkIn.rejected')}
          </AppText>
          {!admitted && (
            <AppText variant="label" centered>
              {reasonCode ? t(`entryRejection.${reasonCode}`, { defaultValue: reason }) : reason}
            </AppText>
          )}
          {centerName && (
            <AppText variant={admitted ? 'heading' : 'body'} centered>
              {centerName}
            </AppText>
          )}
          <AppText tone="muted" centered>
            {instant(at)}
          </AppText>
        </View>
      </Inverted>
      {reasonCode === 'no_membership' && (
        <Button small label={t('common.findCenter')} onPress={findCenter} />
      )}
      {aboutPlan && <Button small label={t('checkIn.viewMemberships')} onPress={showMemberships} />}
    </Tile>
  );
}

const styles = StyleSheet.create({ words: { alignItems: 'center', gap: SPACE.xs } });
