import type { TimelineEntry } from '@gym-finder/core/contract/timeline';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { useAppNavigation } from '../../utils/routes';
import { timelineWords } from '../../utils/text/timelineWords';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { useShowMore } from '../ui/useShowMore';

const FIRST_SHOWN = 5;

function Entry({ entry, last }: { entry: TimelineEntry; last: boolean }): ReactNode {
  const words = useWording();
  const { t } = words;
  const palette = usePalette();
  const navigation = useAppNavigation();
  const { title, text } = timelineWords(words, entry);
  const paymentId = 'paymentId' in entry ? entry.paymentId : undefined;
  const tone = entry.kind === 'declined' || entry.kind === 'attempt_declined' ? 'danger' : 'text';
  const dot = {
    borderColor: palette[tone],
    backgroundColor: paymentId ? palette[tone] : palette.page,
  };
  const Frame = paymentId ? Touchable : View;
  return (
    <Frame
      accessible
      {...(paymentId && { onPress: () => navigation.navigate('Receipt', { paymentId }) })}
      style={styles.entry}
    >
      <View style={styles.rail}>
        <View style={[styles.dot, dot]} />
        {!last && <View style={[styles.line, { backgroundColor: palette.border }]} />}
      </View>
      <View style={styles.words}>
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        {text ? <AppText variant="caption">{text}</AppText> : null}
        <View style={styles.foot}>
          <AppText variant="caption" tone="muted">
            {words.instant(entry.at) + (entry.emailed ? ` · ${t('timeline.emailed')}` : '')}
          </AppText>
          {paymentId && (
            <View style={styles.receipt}>
              <AppText variant="tag">{t('titles.receipt')}</AppText>
              <Icon name="chevron-forward" size={16} />
            </View>
          )}
        </View>
      </View>
    </Frame>
  );
}

/** All that has happened to a membership, newest first. A filled dot moved money, or tried to. */
export function MembershipTimeline({ entries }: { entries: TimelineEntry[] }): ReactNode {
  const { t } = useWording();
  const [count, showMore] = useShowMore(FIRST_SHOWN, entries.length);
  const shown = entries.slice(-count).reverse();
  if (shown.length === 0) return null;
  return (
    <Section title={t('timeline.title')}>
      <View>
        {shown.map((entry) => (
          <Entry key={entry.id} entry={entry} last={entry === shown.at(-1)} />
        ))}
      </View>
      {showMore}
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center', paddingTop: 5 },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
  line: { flex: 1, width: 2, marginTop: 5 },
  words: { flex: 1, gap: 2, paddingBottom: SPACE.lg },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  receipt: { flexDirection: 'row', alignItems: 'center' },
});
