import type { Payment } from '@gym-finder/core/contract/payments';
import { seoulDay, seoulTime } from '@gym-finder/core/rules/calendar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PaymentBadge } from '../components/account/PaymentBadge';
import { Screen } from '../components/frame/Screen';
import { AmountLines } from '../components/ui/AmountLines';
import { AppText, Hint } from '../components/ui/AppText';
import { Fact } from '../components/ui/Fact';
import { Notice } from '../components/ui/Notice';
import { Panel } from '../components/ui/Panel';
import { Row } from '../components/ui/Row';
import { Loaded } from '../components/ui/States';
import { Tile } from '../components/ui/Tile';
import { allItems } from '../store/api';
import { usePaymentQuery, usePaymentsInfiniteQuery } from '../store/billingApi';
import { useMorePages } from '../store/hooks/useMorePages';
import { useWording } from '../store/hooks/useWording';
import { type ScreenProps, useAppNavigation } from '../utils/routes';

/** A charge's refunds are newer than it, so they are on the pages up to its own. */
function useRefundsOf({ id, status }: Payment): Payment[] {
  const refundable = status === 'succeeded';
  const query = usePaymentsInfiniteQuery(undefined, { skip: !refundable });
  const newer = allItems(query.data);
  useMorePages(query, refundable && !newer.some((payment) => payment.id === id));
  return newer.filter(({ refundOf }) => refundOf === id);
}

function Links({ payment }: { payment: Payment }): ReactNode {
  const { t, won, instant } = useWording();
  const navigation = useAppNavigation();
  const { refundOf, membershipId } = payment;
  const open = (paymentId: string): void => navigation.push('Receipt', { paymentId });
  return (
    <>
      {useRefundsOf(payment).map(({ id, amountKrw, paidAt }) => (
        <Row
          key={id}
          icon="arrow-undo-outline"
          title={t('receipt.refund', { amount: won(amountKrw) })}
          subtitle={instant(paidAt)}
          onPress={() => open(id)}
        />
      ))}
      {refundOf && (
        <Row icon="receipt-outline" title={t('receipt.original')} onPress={() => open(refundOf)} />
      )}
      {membershipId && (
        <Row
          icon="ticket-outline"
          title={t('receipt.membership')}
          onPress={() => navigation.navigate('MembershipDetail', { membershipId }, { pop: true })}
        />
      )}
    </>
  );
}

function Paper({ payment }: { payment: Payment }): ReactNode {
  const words = useWording();
  const { t, fullDay } = words;
  const { status, period, declineReason, paidAt } = payment;
  const failure = declineReason === 'card_expired' ? 'card_expired' : 'card_declined';
  return (
    <>
      <Tile shade="card" style={styles.head}>
        <PaymentBadge status={status} />
        <AppText variant="figure">{words.won(payment.amountKrw)}</AppText>
        <AppText variant="caption" tone="muted" centered>
          {`${words.plan(payment.plan)} · ${payment.centerName}`}
        </AppText>
      </Tile>
      {status === 'failed' && (
        <Notice danger title={t(`failure.${failure}`)} text={t('receipt.notCharged')} />
      )}
      <Panel>
        <AmountLines items={payment.items} vatKrw={payment.vatKrw} />
      </Panel>
      <Panel>
        <Fact
          label={t('receipt.date')}
          value={t('date.withTime', { date: fullDay(seoulDay(paidAt)), time: seoulTime(paidAt) })}
        />
        <Fact label={t('receipt.kind')} value={t(`payments.purpose.${payment.purpose}`)} />
        {period && <Fact label={t('receipt.period')} value={words.period(period)} />}
        <Fact label={t('receipt.card')} value={words.card(payment.card)} />
        <AppText variant="caption" tone="muted" selectable>
          {`${t('receipt.order')}\n${payment.orderId}`}
        </AppText>
      </Panel>
      {status === 'refunded' && <Hint>{t('receipt.refundText')}</Hint>}
      <Links payment={payment} />
    </>
  );
}

export function Receipt({ route }: ScreenProps<'Receipt'>): ReactNode {
  const { t } = useWording();
  const query = usePaymentQuery(route.params.paymentId);
  return (
    <Screen title={t('titles.receipt')} icon="receipt">
      <Loaded query={query}>{(payment) => <Paper payment={payment} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ head: { alignItems: 'center' } });
