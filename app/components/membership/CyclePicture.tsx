import type { Membership } from '@gym-finder/core/contract/memberships';
import { daysFrom } from '@gym-finder/core/rules/calendar';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { useToday } from '../../store/hooks/state';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { AppText } from '../ui/AppText';

/** A month has a bar for each day; in a longer pass each bar stands for several. */
const MOST_BARS = 31;

function Key({ mark, label }: { mark: ViewStyle; label: string }): ReactNode {
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, mark]} />
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

/** The paid days, filled as they are used, and then a ring for each charge that is to come. */
export function CyclePicture({ membership }: { membership: Membership }): ReactNode {
  const words = useWording();
  const { t } = words;
  const palette = usePalette();
  const { period, nextCharge, pastDue } = membership;
  const day = period.start.slice(0, 4) === period.end.slice(0, 4) ? words.day : words.fullDay;
  const total = daysFrom(period.start, period.end) + 1;
  const used = Math.min(total, Math.max(0, daysFrom(period.start, useToday()) + 1));
  const bars = Math.min(total, MOST_BARS);
  const filledBars = Math.ceil((used * bars) / total);
  const charges = pastDue?.retryDates ?? (nextCharge ? [nextCharge.date] : []);

  const filled = { backgroundColor: palette.text };
  const open = { backgroundColor: palette.outline, opacity: 0.65 };
  const ring = { ...styles.ring, borderColor: pastDue ? palette.danger : palette.text };
  return (
    <View style={styles.picture}>
      <View
        accessible
        role="img"
        aria-label={t('cycle.picture', { period: words.period(period), used, total })}
        style={styles.track}
      >
        <View style={styles.days}>
          <View style={styles.bars}>
            {Array.from({ length: bars }, (_, index) => (
              <View key={index} style={[styles.bar, index < filledBars ? filled : open]} />
            ))}
          </View>
          <View style={styles.ends}>
            <AppText variant="tag">{day(period.start)}</AppText>
            <AppText variant="tag">{day(period.end)}</AppText>
          </View>
        </View>
        {charges.map((date) => (
          <View key={date} style={[styles.charge, ring]} />
        ))}
      </View>
      <View style={styles.legend}>
        {used > 0 && <Key mark={filled} label={t('cycle.used', { count: used })} />}
        {used < total && <Key mark={open} label={t('cycle.left', { count: total - used })} />}
        {charges.length > 0 && (
          <Key mark={ring} label={t(pastDue ? 'cycle.retry' : 'cycle.charge')} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { gap: SPACE.sm, marginVertical: SPACE.sm },
  track: { flexDirection: 'row', gap: 6 },
  days: { flex: 1, gap: SPACE.xs },
  bars: { flexDirection: 'row', gap: 3, height: 26 },
  bar: { flex: 1, borderRadius: 3 },
  ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  ring: { borderWidth: 2.5, borderRadius: 9 },
  charge: { width: 18, height: 18, marginTop: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: 2 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 11, height: 11, borderRadius: 3 },
});
