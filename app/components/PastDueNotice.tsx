import type { Membership } from '@gym-finder/core/contract/memberships';
import { isExpired } from '@gym-finder/core/rules/cards';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePalette } from '../context/AppearanceContext';
import { useOnline, usePayment, useToday } from '../store/hooks';
import type { Failure } from '../utils/failure';
import { RADIUS, SPACE } from '../utils/look';
import { retrySentence } from '../utils/whatNext';
import { useWording } from '../utils/wording';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { PaidDialog, PayDialog } from './PayDialog';
import { Touchable } from './Touchable';

/** Below this many points of height, at the member's text size, only the headline fits. */
const ROOM_FOR_ALL = 480;

interface Asking {
  membershipId: string;
  failure?: Failure;
}

/** The first of these memberships that is past due, if any, with the ways to pay it. */
export function PastDueNotice({ memberships }: { memberships: readonly Membership[] }): ReactNode {
  const words = useWording();
  const { t } = words;
  const { danger } = usePalette();
  const { height, fontScale } = useWindowDimensions();
  const today = useToday();
  const online = useOnline();
  const { submit, confirming } = usePayment();
  const [asking, setAsking] = useState<Asking>();
  const [paid, setPaid] = useState<Membership>();

  const unpaid = memberships.filter(({ pastDue }) => pastDue);
  const [membership] = unpaid;
  const paidDialog = paid && <PaidDialog membership={paid} onClose={() => setPaid(undefined)} />;
  if (asking && asking.membershipId !== membership?.id) setAsking(undefined);
  if (!membership?.pastDue) return <>{paidDialog}</>;

  const { id: membershipId, pastDue, card } = membership;
  const ask = (): void => setAsking({ membershipId });
  async function pay(cardId: string): Promise<void> {
    const body = { cardId, expectedTotalKrw: pastDue.amountKrw };
    const outcome = await submit({ kind: 'payNow', membershipId, body });
    if (!outcome) return;
    setAsking(outcome.failure && { membershipId, failure: outcome.failure });
    setPaid(outcome.membership);
  }

  const headline = (
    <>
      <Icon name="alert-circle" size={20} tone="danger" />
      <AppText variant="strong" tone="danger" style={styles.words}>
        {t('pastDue.title', { amount: words.won(pastDue.amountKrw) })}
      </AppText>
    </>
  );
  return (
    <>
      {paidDialog}
      <View role="alert" style={[styles.banner, { borderColor: danger }]}>
        {height / fontScale < ROOM_FOR_ALL ? (
          <Touchable onPress={ask} style={styles.headline}>
            {headline}
            <Icon name="chevron-forward" size={20} />
          </Touchable>
        ) : (
          <>
            <View style={styles.headline}>{headline}</View>
            {unpaid.length > 1 && (
              <AppText variant="tag">
                {t('pastDue.oneOf', { plan: words.plan(membership.plan), total: unpaid.length })}
              </AppText>
            )}
            <AppText variant="caption">{retrySentence(words, pastDue)}</AppText>
            <View style={styles.actions}>
              <Button
                small
                label={t('pastDue.payNow')}
                busy={confirming}
                disabled={!online}
                onPress={isExpired(card, today) ? ask : () => void pay(membership.cardId)}
              />
              {online ? (
                !confirming && <Button kind="link" label={t('pastDue.otherCard')} onPress={ask} />
              ) : (
                <AppText variant="caption">{t('common.needsConnection')}</AppText>
              )}
            </View>
          </>
        )}
      </View>
      {asking && (
        <PayDialog
          membership={membership}
          pastDue={pastDue}
          failure={asking.failure}
          onPay={(cardId) => {
            ask();
            void pay(cardId);
          }}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderWidth: 1.5,
    borderRadius: RADIUS.row,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    marginTop: SPACE.xs,
    gap: 2,
  },
  headline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.lg,
    marginTop: SPACE.xs,
  },
});
