import type { Membership } from '@gym-finder/core/contract/memberships';
import { isExpired } from '@gym-finder/core/rules/billing/cards';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { useOnline, useToday } from '../../store/hooks/state';
import { usePayment } from '../../store/hooks/usePayment';
import { useWording } from '../../store/hooks/useWording';
import type { Failure } from '../../utils/failure';
import { RADIUS, SPACE } from '../../utils/look';
import { retrySentence } from '../../utils/text/whatNext';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { PayDialog } from './PayDialog';

/** Below this many points of height, at the member's text size, only the headline fits. */
const ROOM_FOR_ALL = 480;

interface BannerProps {
  membership: Membership;
  pastDue: NonNullable<Membership['pastDue']>;
  unpaidCount: number;
  onPay(): void;
  onChooseCard(): void;
}

function Banner({ membership, pastDue, unpaidCount, onPay, onChooseCard }: BannerProps): ReactNode {
  const words = useWording();
  const { t } = words;
  const { height, fontScale } = useWindowDimensions();
  const online = useOnline();
  const { confirming } = usePayment();
  const frame = [styles.banner, { borderColor: usePalette().danger }];
  const { pendingChange } = membership;
  const facts = {
    amount: words.won(pastDue.amountKrw),
    plan: words.plan((pendingChange ?? membership).plan),
    total: unpaidCount,
  };
  const headline = (
    <>
      <Icon name="alert-circle" size={20} tone="danger" />
      <AppText variant="strong" tone="danger" style={styles.words}>
        {t(pendingChange ? 'pastDue.dueFor' : 'pastDue.title', facts)}
      </AppText>
    </>
  );
  if (height / fontScale < ROOM_FOR_ALL) {
    return (
      <Touchable onPress={onChooseCard} style={[frame, styles.headline]}>
        {headline}
        <Icon name="chevron-forward" size={20} />
      </Touchable>
    );
  }
  return (
    <View role="alert" style={frame}>
      <View style={styles.headline}>{headline}</View>
      {unpaidCount > 1 && <AppText variant="tag">{t('pastDue.oneOf', facts)}</AppText>}
      <AppText variant="caption">{retrySentence(words, pastDue)}</AppText>
      <View style={styles.actions}>
        <Button
          small
          label={t('pastDue.payNow')}
          busy={confirming}
          disabled={!online}
          onPress={onPay}
        />
        {!online && <AppText variant="caption">{t('common.needsConnection')}</AppText>}
        {online && !confirming && (
          <Button kind="link" label={t('pastDue.otherCard')} onPress={onChooseCard} />
        )}
      </View>
    </View>
  );
}

interface Asking {
  membershipId: string;
  failure?: Failure;
  paid?: Membership;
}

/** The first of these memberships that is past due, if any, with the ways to pay it. */
export function PastDueNotice({ memberships }: { memberships: readonly Membership[] }): ReactNode {
  const today = useToday();
  const { submit } = usePayment();
  const [asking, setAsking] = useState<Asking>();
  const unpaid = memberships.filter(({ pastDue }) => pastDue);
  const [first] = unpaid;
  const asked = asking?.paid ?? unpaid.find(({ id }) => id === asking?.membershipId);
  if (asking && !asked) setAsking(undefined);

  async function pay({ id: membershipId, pastDue }: Membership, cardId: string): Promise<void> {
    setAsking((open) => open && { membershipId });
    const body = { cardId, expectedTotalKrw: pastDue?.amountKrw };
    const outcome = await submit({ kind: 'payNow', membershipId, body });
    if (outcome) setAsking({ membershipId, failure: outcome.failure, paid: outcome.membership });
  }

  const chooseCard = (): void => setAsking(first && { membershipId: first.id });
  return (
    <>
      {first?.pastDue && (
        <Banner
          membership={first}
          pastDue={first.pastDue}
          unpaidCount={unpaid.length}
          onPay={isExpired(first.card, today) ? chooseCard : () => void pay(first, first.cardId)}
          onChooseCard={chooseCard}
        />
      )}
      {asked && (
        <PayDialog
          membership={asked}
          failure={asking?.failure}
          onPay={(cardId) => void pay(asked, cardId)}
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
