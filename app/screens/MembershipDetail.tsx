import type { Membership } from '@gym-finder/core/contract/memberships';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../components/frame/Screen';
import { CancelDialog } from '../components/membership/CancelDialog';
import { ClosureNotice } from '../components/membership/ClosureNotice';
import { KeepDialog } from '../components/membership/KeepDialog';
import { MembershipNotices } from '../components/membership/MembershipNotices';
import { MembershipTile } from '../components/membership/MembershipSummary';
import { MembershipTimeline } from '../components/membership/MembershipTimeline';
import { NextCharge } from '../components/membership/NextCharge';
import { PastDueNotice } from '../components/membership/PastDueNotice';
import { PlanFacts } from '../components/membership/PlanFacts';
import { SwitchCardDialog } from '../components/membership/SwitchCardDialog';
import { UsageHistory } from '../components/membership/UsageHistory';
import { WithdrawDialog } from '../components/membership/WithdrawDialog';
import { Hint } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { Loaded } from '../components/ui/States';
import { useMembershipQuery } from '../store/billingApi';
import { useOnline } from '../store/hooks/state';
import { useJourneys } from '../store/hooks/useJourneys';
import { useMemberships } from '../store/hooks/useMemberships';
import { useRefetchOnReturn } from '../store/hooks/useRefetchOnReturn';
import { useWatchSettling } from '../store/hooks/useWatchSettling';
import { useWording } from '../store/hooks/useWording';
import { SPACE } from '../utils/look';
import type { ScreenProps } from '../utils/routes';
import { canCancel, isOver } from '../utils/statuses';

const DIALOGS = {
  cancel: CancelDialog,
  keep: KeepDialog,
  card: SwitchCardDialog,
  withdraw: WithdrawDialog,
};
type DialogName = keyof typeof DIALOGS;

function Actions(props: { membership: Membership; onAsk(dialog: DialogName): void }): ReactNode {
  const { membership, onAsk } = props;
  const { t } = useWording();
  const { buyAgain, changePlan } = useJourneys();
  const offline = !useOnline();
  if (isOver(membership)) {
    return <Button label={t('detail.buyAgain')} onPress={() => buyAgain(membership)} />;
  }
  const pill = { small: true, disabled: offline, style: styles.action };
  return (
    <>
      <View style={styles.actions}>
        <Button
          {...pill}
          kind="outline"
          label={t('titles.changePlan')}
          onPress={() => changePlan(membership)}
        />
        {!canCancel(membership) ? (
          <Button {...pill} label={t('keep.action')} onPress={() => onAsk('keep')} />
        ) : (
          <Button
            {...pill}
            kind="danger"
            label={t('detail.cancel')}
            onPress={() => onAsk('cancel')}
          />
        )}
      </View>
      {offline && <Hint>{t('common.needsConnection')}</Hint>}
    </>
  );
}

export function MembershipDetail(props: ScreenProps<'MembershipDetail'>): ReactNode {
  const { route, navigation } = props;
  const { membershipId } = route.params;
  const { t } = useWording();
  const online = useOnline();
  const query = useMembershipQuery(membershipId);
  // The list's copy shows at once, and offline.
  const listed = useMemberships().data?.find(({ id }) => id === membershipId);
  const membership = query.currentData ?? listed;
  const scroller = useRef<ScrollView>(null);
  const [dialog, setDialog] = useState<DialogName>();
  const [done, setDone] = useState<{ title: string; text?: string }>();
  useRefetchOnReturn(query.refetch);
  useWatchSettling(membership ? [membership] : [], query.refetch);
  useEffect(() => navigation.addListener('blur', () => setDone(undefined)), [navigation]);

  function ask(name: DialogName): void {
    void query.refetch();
    setDone(undefined);
    setDialog(name);
  }
  function finish(title: string, text?: string): void {
    setDialog(undefined);
    setDone({ title, text });
    scroller.current?.scrollTo({ y: 0 });
  }

  const Question = dialog && DIALOGS[dialog];
  return (
    <Screen
      title={t('titles.membership')}
      icon="ticket"
      scrollRef={scroller}
      footer={membership && <Actions membership={membership} onAsk={ask} />}
    >
      {done && <Notice icon="checkmark-circle" {...done} />}
      {membership && (
        <>
          <PastDueNotice memberships={[membership]} />
          <ClosureNotice membership={membership} />
          <MembershipTile membership={membership} />
          <MembershipNotices membership={membership} onAsk={ask} />
          <NextCharge membership={membership} onAsk={ask} />
          <PlanFacts membership={membership} />
          {online && <UsageHistory membershipId={membershipId} />}
          {Question && (
            <Question
              membership={membership}
              onClose={() => setDialog(undefined)}
              onDone={finish}
            />
          )}
        </>
      )}
      <Loaded query={{ ...query, data: query.currentData }}>
        {({ timeline }) => <MembershipTimeline entries={timeline} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1, minWidth: '40%', paddingHorizontal: SPACE.md },
});
