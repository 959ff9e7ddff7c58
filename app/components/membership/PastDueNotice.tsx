import type { Membership } from '@gym-finder/core/contract/memberships';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { useOnline } from '../../store/hooks/state';
import { usePayment } from '../../store/hooks/usePayment';
import { type PayNow, usePayNow } from '../../store/hooks/usePayNow';
import { useWording } from '../../store/hooks/useWording';
import { RADIUS, SPACE } from '../../utils/look';
import { pastDueSentences } from '../../utils/text/whatNext';
import { AppText, Subtitle } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useAnnouncement } from '../ui/useAnnouncement';
import { PayDialog } from './PayDialog';

interface UnpaidProps {
  membership: Membership;
  unpaidCount: number;
  slim?: boolean;
  open: boolean;
  /** `afresh` forgets what the banner showed, which the member has not agreed to. */
  onOpen(afresh: boolean): void;
  onClose(): void;
}

function Banner({
  membership,
  unpaidCount,
  slim,
  payNow,
  onOpen,
}: UnpaidProps & { payNow: PayNow }): ReactNode {
  const words = useWording();
  const { t } = words;
  const online = useOnline();
  const { confirming } = usePayment();
  const frame = [styles.banner, { borderColor: usePalette().danger }];
  const { pastDue, pendingChange } = membership;
  useAnnouncement(pastDue && t('pastDue.paused'));
  if (!pastDue) return null;

  const quote = payNow.confirmation.quote.data;
  const facts = {
    amount: words.won(quote?.totalKrw ?? pastDue.amountKrw),
    plan: words.plan((pendingChange ?? membership).plan),
    total: unpaidCount,
  };
  const headline = (
    <>
      <Icon name="alert-circle" size={20} tone="danger" />
      <View style={styles.words}>
        <AppText variant={slim ? 'tag' : 'strong'} tone="danger">
          {t('pastDue.paused')}
        </AppText>
        <AppText variant="tag">
          {t(pendingChange ? 'pastDue.dueFor' : 'pastDue.title', facts)}
        </AppText>
      </View>
    </>
  );
  if (slim) {
    return (
      <Touchable onPress={() => onOpen(true)} style={[frame, styles.headline, styles.slim]}>
        {headline}
        <Icon name="chevron-forward" size={20} />
      </Touchable>
    );
  }

  // One tap pays only with the card and for the days that are printed here.
  const offered =
    quote?.card &&
    t('pastDue.payWith', { card: words.card(quote.card), period: words.period(quote.period) });
  const pay = (): void => {
    onOpen(!offered);
    if (offered) payNow.pay();
  };
  return (
    <View role="alert" style={frame}>
      <View style={styles.headline}>{headline}</View>
      {unpaidCount > 1 && <AppText variant="tag">{t('pastDue.oneOf', facts)}</AppText>}
      <AppText variant="caption">{pastDueSentences(words, pastDue)}</AppText>
      <View style={styles.actions}>
        <Button
          small
          label={t('pastDue.payNow')}
          busy={confirming}
          disabled={!online}
          onPress={pay}
        />
        {!online && <AppText variant="caption">{t('common.needsConnection')}</AppText>}
        {online && !confirming && (
          <Button kind="link" label={t('pastDue.otherCard')} onPress={() => onOpen(true)} />
        )}
      </View>
      {offered && <Subtitle text={offered} />}
    </View>
  );
}

function Unpaid(props: UnpaidProps): ReactNode {
  const { membership, open, onClose } = props;
  const payNow = usePayNow(membership.id);
  return (
    <>
      <Banner {...props} payNow={payNow} />
      {open && <PayDialog membership={membership} payNow={payNow} onClose={onClose} />}
    </>
  );
}

interface Props {
  memberships: readonly Membership[];
  /** Only a headline, which opens the rest. */
  slim?: boolean;
}

/** The first of these memberships that is past due, if any, with the ways to pay it. */
export function PastDueNotice({ memberships, slim }: Props): ReactNode {
  // The dialog outlasts its membership's being past due, to tell how that ended.
  const [{ openId, round }, setDialog] = useState<{ openId?: string; round: number }>({ round: 0 });
  const unpaid = memberships.filter(({ pastDue }) => pastDue);
  const membership = memberships.find(({ id }) => id === openId) ?? unpaid[0];
  if (!membership) return null;
  return (
    <Unpaid
      key={`${membership.id}/${round}`}
      membership={membership}
      unpaidCount={unpaid.length}
      slim={slim}
      open={membership.id === openId}
      onOpen={(afresh) => setDialog({ openId: membership.id, round: afresh ? round + 1 : round })}
      onClose={() => setDialog({ round: round + 1 })}
    />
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
  slim: { paddingVertical: SPACE.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.lg,
    marginTop: SPACE.xs,
  },
});
