import type { Membership } from '@gym-finder/core/contract/memberships';
import type { CancelQuote } from '@gym-finder/core/contract/quotes';
import { type ReactNode, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useCancelMutation, useCancelQuoteQuery } from '../../store/billingApi';
import { useWording } from '../../store/hooks/useWording';
import { failureOf } from '../../utils/failure';
import { SPACE } from '../../utils/look';
import { AmountLines } from '../ui/AmountLines';
import { AppText, Hint } from '../ui/AppText';
import { Dialog } from '../ui/Dialog';
import { Divider } from '../ui/Divider';
import { Fact } from '../ui/Fact';
import { FailureNotice } from '../ui/Notice';
import { NotNow } from '../ui/NotNow';
import { OnlineButton } from '../ui/OnlineButton';
import { Loaded } from '../ui/States';
import { Tile } from '../ui/Tile';
import { AmountChanged, isAboutAmount } from './AmountChanged';
import type { MembershipDialogProps } from './dialogProps';

function endingOf(
  { status, plan }: Membership,
  { endsNow }: CancelQuote,
): 'runsOut' | 'scheduled' | 'pastDue' | 'pass' | 'renewalDue' {
  if (!endsNow) return 'runsOut';
  if (status === 'scheduled') return 'scheduled';
  if (status === 'past_due') return 'pastDue';
  return plan.type === 'period' ? 'pass' : 'renewalDue';
}

function Consequences(props: { membership: Membership; quote: CancelQuote }): ReactNode {
  const { membership, quote } = props;
  const { t, day, weekdayAndDay, won, plan } = useWording();
  const { lastDay, items, refundKrw, paidKrw } = quote;
  const ending = endingOf(membership, quote);
  const date = lastDay && day(lastDay);
  const runsOutOn = ending === 'runsOut' && lastDay && weekdayAndDay(lastDay);
  return (
    <>
      <AmountChanged kind="refund" amountKrw={refundKrw} />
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
        {membership.pendingChange && (
          <AppText variant="caption" centered>
            {t('cancel.dropsChange', { plan: plan(membership.pendingChange.plan) })}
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
      {ending === 'runsOut' && <Hint>{t('cancel.noRefund', { date })}</Hint>}
    </>
  );
}

export function CancelDialog({ membership, onClose, onDone }: MembershipDialogProps): ReactNode {
  const { t, day, won, plan } = useWording();
  const { id: membershipId, plan: terms, homeCenterName } = membership;
  const quote = useCancelQuoteQuery(membershipId);
  const [cancel, { isLoading, error }] = useCancelMutation();
  const scroller = useRef<ScrollView>(null);
  const seenKrw = quote.data?.refundKrw;

  async function confirm(): Promise<void> {
    const { data } = await cancel({ membershipId, expectedRefundKrw: seenKrw });
    if (!data) return scroller.current?.scrollTo({ y: 0 });
    const { status, endDate } = data.membership;
    const text =
      status === 'cancel_pending' && endDate
        ? t('timeline.usableThrough', { date: day(endDate) })
        : t(data.refundKrw ? 'cancel.doneRefund' : 'cancel.doneText', {
            amount: won(data.refundKrw),
          });
    onDone(t('cancel.done'), text);
  }

  // If the new quote cannot be had, the refusal itself must say that nothing was done.
  const toldByQuote = error && isAboutAmount(failureOf(error)) && !quote.error;
  return (
    <Dialog
      title={t(`cancel.title.${terms.type}`)}
      scrollRef={scroller}
      onClose={onClose}
      actions={
        <>
          <FailureNotice error={!toldByQuote && error} />
          <OnlineButton
            kind="danger"
            label={
              seenKrw
                ? t('cancel.confirmRefund', { amount: won(seenKrw) })
                : t(`cancel.confirm.${terms.type}`)
            }
            busy={isLoading}
            disabled={seenKrw === undefined || quote.isFetching}
            onPress={() => void confirm()}
          />
          <NotNow onPress={onClose} />
        </>
      }
    >
      <AppText
        variant="caption"
        tone="muted"
        centered
      >{`${plan(terms)} · ${homeCenterName}`}</AppText>
      <Loaded query={quote}>
        {(quoted) => <Consequences membership={membership} quote={quoted} />}
      </Loaded>
    </Dialog>
  );
}

const styles = StyleSheet.create({ ending: { padding: SPACE.lg, gap: 2 } });
