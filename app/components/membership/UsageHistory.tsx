import type { CheckIn } from '@gym-finder/core/contract/checkins';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCheckInsInfiniteQuery } from '../../store/accountApi';
import { allItems } from '../../store/api';
import { useMorePages } from '../../store/hooks/useMorePages';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { Loaded } from '../ui/States';
import { useShowMore } from '../ui/useShowMore';

const FIRST_SHOWN = 3;

function Visit({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const { t, instant } = useWording();
  const { centerName, at, result, reason, reasonCode } = checkIn;
  const tone = result === 'ok' ? 'text' : 'danger';
  return (
    <View accessible style={styles.visit}>
      <Icon name={result === 'ok' ? 'checkmark-circle' : 'close-circle'} size={22} tone={tone} />
      <View style={styles.words}>
        {centerName ? <AppText variant="strong">{centerName}</AppText> : null}
        <AppText variant="caption" tone="muted">
          {`${t(result === 'ok' ? 'usage.ok' : 'usage.rejected')} · ${instant(at)}`}
        </AppText>
        {reasonCode && (
          <AppText variant="caption" tone={tone}>
            {t(`entryRejection.${reasonCode}`, { defaultValue: reason ?? '' })}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function UsageHistory({ membershipId }: { membershipId: string }): ReactNode {
  const { t } = useWording();
  const query = useCheckInsInfiniteQuery({ membershipId });
  const visits = allItems(query.data);
  const [count, showMore] = useShowMore(FIRST_SHOWN, visits.length);
  useMorePages(query, visits.length <= count);
  return (
    <Section title={t('usage.title')}>
      <Loaded query={query}>
        {() => (
          <Panel>
            {visits.length === 0 && <AppText tone="muted">{t('usage.empty')}</AppText>}
            {visits.slice(0, count).map((checkIn) => (
              <Visit key={checkIn.id} checkIn={checkIn} />
            ))}
          </Panel>
        )}
      </Loaded>
      {showMore}
    </Section>
  );
}

const styles = StyleSheet.create({
  visit: { flexDirection: 'row', gap: SPACE.sm },
  words: { flex: 1 },
});
