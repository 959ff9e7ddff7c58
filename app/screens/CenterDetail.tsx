import type { Center, Hours, PlanType } from '@gym-finder/core/contract/catalog';
import { seoulDay, weekdayOf, WEEKDAYS } from '@gym-finder/core/rules/calendar';
import { isOpenAt } from '@gym-finder/core/rules/entry/hours';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CenterActions } from '../components/centers/CenterActions';
import { CenterPhotos } from '../components/centers/CenterPhotos';
import { HeldPlanNotice } from '../components/centers/HeldPlanNotice';
import { TierBadge } from '../components/centers/TierBadge';
import { Screen } from '../components/frame/Screen';
import { AppText } from '../components/ui/AppText';
import { Badge } from '../components/ui/Badge';
import { Fact } from '../components/ui/Fact';
import { Icon, type IconName } from '../components/ui/Icon';
import { Notice } from '../components/ui/Notice';
import { Panel } from '../components/ui/Panel';
import { Section } from '../components/ui/Section';
import { Loaded } from '../components/ui/States';
import { useMembershipsToday } from '../store/hooks/useAdmission';
import { useCenter } from '../store/hooks/useCenter';
import { usePosition } from '../store/hooks/usePosition';
import { useServerNow } from '../store/hooks/useServerNow';
import { useWording } from '../store/hooks/useWording';
import { SPACE } from '../utils/look';
import { admits, isKnownTier, isKnownType } from '../utils/map/admission';
import { distanceText, metresBetween } from '../utils/map/distance';
import type { ScreenProps } from '../utils/routes';

const EVERY_PLAN_TYPE: PlanType[] = ['monthly', 'period'];

function hoursText(spans: Hours['mon'], t: TFunction): string {
  if (spans.length === 0) return t('center.closedAllDay');
  return spans
    .map(({ open, close }) => {
      const toMidnight = close === '24:00' || close === '00:00';
      if (open === '00:00' && toMidnight) return t('center.allDay');
      if (toMidnight) return t('center.span', { open, close: '24:00' });
      return t(close <= open ? 'center.overnight' : 'center.span', { open, close });
    })
    .join('\n');
}

function Line({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} />
      <AppText selectable style={styles.lineText}>
        {text}
      </AppText>
    </View>
  );
}

function Tags({ title, names }: { title: string; names: string[] }): ReactNode {
  const { name } = useWording();
  if (names.length === 0) return null;
  return (
    <Section title={title}>
      <View style={styles.tags}>
        {names.map((it) => (
          <Badge key={it} kind="grey" label={name(it)} />
        ))}
      </View>
    </Section>
  );
}

function AcceptedPlans({ center }: { center: Center }): ReactNode {
  const { t } = useWording();
  const premium = center.tier === 'premium';
  // Only premium plans admit to a premium center, and those work whatever their type.
  const types = premium ? EVERY_PLAN_TYPE : center.acceptedPlanTypes;
  const names = types.map((type) => t(isKnownType(type) ? `planType.${type}` : 'center.otherType'));
  const note = premium ? 'center.premiumOnly' : 'center.premiumToo';
  return (
    <Section title={t('center.plans')}>
      <Panel style={styles.lines}>
        {[...new Set(names)].map((name) => (
          <Line key={name} icon="checkmark" text={name} />
        ))}
        <AppText variant="caption" tone="muted">
          {t(isKnownTier(center.tier) ? note : 'center.otherTierNote')}
        </AppText>
      </Panel>
    </Section>
  );
}

function About({ center }: { center: Center }): ReactNode {
  const { t } = useWording();
  const position = usePosition();
  const now = useServerNow();
  const open = center.active && isOpenAt(center.hours, now);
  const covering = useMembershipsToday().filter((it) => admits(it.plan, center));
  return (
    <>
      <View style={[styles.tags, styles.centered]}>
        <TierBadge tier={center.tier} />
        <Badge kind={open ? 'filled' : 'grey'} label={t(open ? 'center.open' : 'center.closed')} />
      </View>
      {!center.active && <Notice title={t('center.gone')} />}
      <HeldPlanNotice covering={covering} />
      <CenterPhotos photos={center.photos} />
      <Panel style={styles.lines}>
        <Line icon="location-outline" text={center.address} />
        {position && (
          <Line
            icon="navigate-outline"
            text={t('center.away', { distance: distanceText(metresBetween(position, center)) })}
          />
        )}
      </Panel>
      <AcceptedPlans center={center} />
      <Section title={t('center.hours')}>
        <Panel style={styles.lines}>
          {WEEKDAYS.map((day) => {
            const weekday = t(`weekday.${day}`);
            const isToday = day === weekdayOf(seoulDay(now));
            return (
              <Fact
                key={day}
                variant={isToday ? 'strong' : 'body'}
                label={isToday ? t('center.today', { weekday }) : weekday}
                value={hoursText(center.hours[day], t)}
              />
            );
          })}
        </Panel>
      </Section>
      <Tags title={t('center.programs')} names={center.programs} />
      <Tags title={t('center.facilities')} names={center.facilities} />
    </>
  );
}

export function CenterDetail({ route }: ScreenProps<'CenterDetail'>): ReactNode {
  const { t } = useWording();
  const center = useCenter(route.params.centerId);
  return (
    <Screen
      title={center.data?.name ?? t('center.title')}
      footer={
        center.data?.active && (
          <CenterActions center={center.data} startDate={route.params.startDate} />
        )
      }
    >
      <Loaded query={center}>{(loaded) => <About center={loaded} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  centered: { justifyContent: 'center' },
  lines: { gap: SPACE.sm },
  line: { flexDirection: 'row', gap: SPACE.sm },
  lineText: { flex: 1 },
});
