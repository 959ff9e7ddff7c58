import type { Membership } from '@gym-finder/core/contract/memberships';
import type { CancelQuote } from '@gym-finder/core/contract/quotes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCancelMutation, useCancelQuoteQuery } from '../../store/billingApi';
import { useToday } from '../../store/hooks/state';
import { useConfirmation } from '../../store/hooks/useConfirmation';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { canCancel } from '../../utils/statuses';
import { whatNext } from '../../utils/text/whatNext';
import { ConfirmDialog } from '../confirm/ConfirmDialog';
import { AmountLines } from '../ui/AmountLines';
import { AppText, Hint } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { Fact } from '../ui/Fact';
import { Tile } from '../ui/Tile';
import type { MembershipDialogProps } from './dialogProps';

function endingOf(
  { status, plan, closure }: Membership,
  { endsNow, refundKrw }: CancelQuote,
): 'runsOut' | 'scheduled' | 'pastDue' | 'closure' | 'pass' | 'renewalDue' {
  if (!endsNow) return 'runsOut';
  if (status === 'scheduled') return 'scheduled';
  if (status === 'past_due') return 'pastDue';
  if (closure && refundKrw > 0) return 'closure';
  return plan.type === 'period' ? 'pass' : 'renewalDue';
}

function Consequences(props: { membership: Membership; quote: CancelQuote }): ReactNode {
  const { membership, quote } = props;
  const { t, day, weekdayAndDay, won, plan, period } = useWording();
  const { lastDay, items, refundKrw, paidKrw, clearsChangeTo, chargeInProgressKrw } = quote;
  const ending = endingOf(membership, quote);
  const date = lastDay && day(lastDay);
  const runsOutOn = ending === 'runsOut' && lastDay && weekdayAndDay(lastDay);
  return (
    <>
      <Tile shade="card" style={styles.ending}>
        <AppText variant="tag" tone="muted" centered>
          {t(runsOutOn ? 'cancel.lastDay' : 'cancel.access')}
        </AppText>
        <AppText variant="figure" centered>
          {runsOutOn || t(lastDay ? 'cancel.endsNow' : 'cancel.neverStarts')}
        </AppText>
        <AppText variant="caption" centered>
          {t(`cancel.${ending}`, { date })}
        </AppText>
        {chargeInProgressKrw > 0 && (
          <AppText variant="caption" centered>
            {t('cancel.inProgress', { amount: won(chargeInProgressKrw) })}
          </AppText>
        )}
        {clearsChangeTo && (
          <AppText variant="caption" centered>
            {t('cancel.dropsChange', { plan: plan(clearsChangeTo) })}
          </AppText>
        )}
      </Tile>
      {items.length > 0 && (
        <View>
          <Fact variant="caption" label={t('cancel.paid')} value={won(paidKrw)} />
          <Divider />
          <AmountLines items={items} totalLabel={t('cancel.refund')} />
        </View>
      )}
      {refundKrw > 0 && <Hint>{t('cancel.refundTo')}</Hint>}
      {ending === 'runsOut' && (
        <Hint>
          {t('cancel.noRefund', { date, amount: won(paidKrw), period: period(quote.paidPeriod) })}
        </Hint>
      )}
    </>
  );
}

export function CancelDialog({ membership, onClose, onDone }: MembershipDialogProps): ReactNode {
  const words = useWording();
  const { t, day, won, plan } = words;
  const today = useToday();
  const { id: membershipId, plan: terms, homeCenterName } = membership;
  const confirmation = useConfirmation(useCancelQuoteQuery(membershipId));
  const [cancel] = useCancelMutation();

  async function confirm(): Promise<void> {
    const done = await confirmation.confirm(({ fingerprint }) =>
      cancel({ membershipId, fingerprint }),
    );
    if (!done) return;
    const { status, endDate } = done.membership;
    const text =
      status === 'cancel_pending' && endDate
        ? t('timeline.usableThrough', { date: day(endDate) })
        : t(done.refundKrw ? 'cancel.doneRefund' : 'cancel.doneText', {
            amount: won(done.refundKrw),
          });
    onDone(t('cancel.done'), text);
  }

  const kind = terms.type === 'period' ? 'period' : 'monthly';
  const refundKrw = confirmation.quote.data?.refundKrw;
  const label = refundKrw
    ? t('cancel.confirmRefund', { amount: won(refundKrw) })
    : t(`cancel.confirm.${kind}`);
  const tooLate = {
    title: t('cancel.tooLate'),
    text: whatNext(words, membership, today).join('. '),
  };
  return (
    <ConfirmDialog
      title={t(`cancel.title.${kind}`)}
      confirmation={confirmation}
      action={{ kind: 'danger', label, onPress: () => void confirm() }}
      obstacle={canCancel(membership) ? undefined : tooLate}
      onClose={onClose}
    >
      {(quote) => (
        <>
          <AppText
            variant="caption"
            tone="muted"
            centered
          >{`${plan(terms)} · ${homeCenterName}`}</AppText>
          <Consequences membership={membership} quote={quote} />
        </>
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({ ending: { padding: SPACE.lg, gap: 2 } });
