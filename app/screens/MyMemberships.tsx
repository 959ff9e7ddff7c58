import type { Membership, MembershipStatus } from '@gym-finder/core/contract/memberships';
import { isUsable } from '@gym-finder/core/rules/billing/statuses';
import { Fragment, type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../components/frame/Screen';
import { MembershipFilters, type ShownFilter } from '../components/membership/MembershipFilters';
import { MembershipRow, MembershipTile } from '../components/membership/MembershipSummary';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { EmptyState, Loaded } from '../components/ui/States';
import { useJourneys } from '../store/hooks/useJourneys';
import { useMemberships } from '../store/hooks/useMemberships';
import { useWording } from '../store/hooks/useWording';
import { SPACE } from '../utils/look';
import type { ScreenProps } from '../utils/routes';
import { isOver } from '../utils/statuses';

/** Active ones come first, and with them any whose status only a newer server knows. */
const RANK: Partial<Record<MembershipStatus, number>> = {
  cancel_pending: 1,
  past_due: 2,
  scheduled: 3,
  ended: 4,
  canceled: 4,
};

// All of a member's memberships are on the phone, so the filters work at once, and offline.
function shown(all: Membership[], { status, startDate }: ShownFilter): Membership[] {
  return all
    .filter((held) => !status || held.status === status)
    .filter((held) => !startDate || held.startDate === startDate)
    .sort((one, other) => (RANK[one.status] ?? 0) - (RANK[other.status] ?? 0));
}

/** How much of what is above a new membership stays in view. */
const HEADROOM = 120;

export function MyMemberships({ route, navigation }: ScreenProps<'MyMemberships'>): ReactNode {
  const { t } = useWording();
  const { findCenter } = useJourneys();
  const query = useMemberships();
  const scroller = useRef<ScrollView>(null);
  const [filter, setFilter] = useState<ShownFilter>({});

  const confirmedId = route.params?.confirmedMembershipId;
  const [lastConfirmedId, setLastConfirmedId] = useState(confirmedId);
  if (confirmedId !== lastConfirmedId) {
    setLastConfirmedId(confirmedId);
    if (confirmedId) setFilter({});
  }
  useEffect(() => {
    if (!confirmedId) return;
    return navigation.addListener('blur', () =>
      navigation.setParams({ confirmedMembershipId: undefined }),
    );
  }, [navigation, confirmedId]);

  function entry(membership: Membership, index: number, list: Membership[]): ReactNode {
    const { id } = membership;
    const Summary = index === 0 && isUsable(membership) ? MembershipTile : MembershipRow;
    const before = list[index - 1];
    return (
      <Fragment key={id}>
        {before && !isOver(before) && isOver(membership) && (
          <AppText role="heading" variant="heading" style={styles.earlier}>
            {t('memberships.earlier')}
          </AppText>
        )}
        {id === confirmedId && (
          <View
            onLayout={({ nativeEvent }) =>
              scroller.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - HEADROOM) })
            }
          >
            <Notice
              icon="checkmark-circle"
              title={t('memberships.confirmed')}
              text={t('memberships.confirmedText')}
            />
          </View>
        )}
        <Summary
          membership={membership}
          onPress={() => navigation.navigate('MembershipDetail', { membershipId: id })}
        />
      </Fragment>
    );
  }

  function content(all: Membership[]): ReactNode {
    if (all.length === 0) {
      return (
        <EmptyState
          icon="ticket-outline"
          title={t('memberships.empty')}
          text={t('memberships.emptyText')}
        >
          <Button label={t('common.findCenter')} onPress={findCenter} />
        </EmptyState>
      );
    }
    const list = shown(all, filter);
    return (
      <>
        <MembershipFilters filter={filter} onChange={setFilter} />
        {list.map(entry)}
        {list.length === 0 && (
          <EmptyState icon="funnel-outline" title={t('memberships.noMatch')}>
            <Button kind="outline" label={t('memberships.clear')} onPress={() => setFilter({})} />
          </EmptyState>
        )}
        <View style={styles.links}>
          <Button
            kind="link"
            icon="receipt-outline"
            label={t('titles.payments')}
            onPress={() => navigation.navigate('Payments')}
          />
          <Button
            kind="link"
            icon="card-outline"
            label={t('titles.cards')}
            onPress={() => navigation.navigate('Cards')}
          />
        </View>
      </>
    );
  }

  return (
    <Screen title={t('titles.memberships')} icon="ticket" tab scrollRef={scroller}>
      <Loaded query={query}>{content}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  earlier: { marginTop: SPACE.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
