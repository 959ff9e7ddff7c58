import type { CheckInResult } from '@gym-finder/core/contract/checkins';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inverted, usePalette } from '../../context/AppearanceContext';
import { useJourneys } from '../../store/hooks/useJourneys';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Tile } from '../ui/Tile';
import { useAnnouncement } from '../ui/useAnnouncement';

const ABOUT_THE_PLAN: CheckInResult['reasonCode'][] = [
  'not_started',
  'past_due',
  'ended_by_declines',
  'premium_not_covered',
  'region_not_covered',
  'plan_type_not_accepted',
];

/** Who came in and on what, for the desk. */
function Holder({ memberName, plan, addOns }: NonNullable<CheckInResult['admitted']>): ReactNode {
  const words = useWording();
  const names = addOns.map(({ name }) => words.name(name)).join(', ');
  return (
    <View>
      <Divider />
      <View style={styles.words}>
        <AppText variant="heading" centered>
          {memberName}
        </AppText>
        <AppText variant="strong" centered>
          {words.plan(plan)}
        </AppText>
        <AppText centered>
          {names ? words.t('checkIn.addOns', { names }) : words.t('checkIn.noAddOns')}
        </AppText>
      </View>
    </View>
  );
}

/** Large enough to be read by the front desk, with the member's next step if entry was refused. */
export function EntryResult({ entry }: { entry: CheckInResult }): ReactNode {
  const { t, instant } = useWording();
  const { findCenter, showMemberships } = useJourneys();
  const { result, reason = '', reasonCode, centerName, at } = entry;
  const { text } = usePalette();
  const admitted = result === 'ok';
  const aboutPlan = ABOUT_THE_PLAN.includes(reasonCode);
  const verdict = t(admitted ? 'checkIn.admitted' : 'checkIn.rejected');
  const why = reasonCode ? t(`entryRejection.${reasonCode}`, { defaultValue: reason }) : reason;
  useAnnouncement(verdict, why, centerName);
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
            {verdict}
          </AppText>
          {!admitted && (
            <AppText variant="label" centered>
              {why}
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
        {entry.admitted && <Holder {...entry.admitted} />}
      </Inverted>
      {reasonCode === 'no_membership' && (
        <Button small label={t('common.findCenter')} onPress={findCenter} />
      )}
      {aboutPlan && <Button small label={t('checkIn.viewMemberships')} onPress={showMemberships} />}
    </Tile>
  );
}

const styles = StyleSheet.create({ words: { alignItems: 'center', gap: SPACE.xs } });
