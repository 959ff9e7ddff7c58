import type { Payment } from '@gym-finder/core/contract/payments';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PaymentBadge } from '../components/account/PaymentBadge';
import { SellerDetails, useSellerText } from '../components/account/SellerDetails';
import { Screen } from '../components/frame/Screen';
import { AmountLines } from '../components/ui/AmountLines';
import { AppText, Hint } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Fact } from '../components/ui/Fact';
import { Notice } from '../components/ui/Notice';
import { Panel } from '../components/ui/Panel';
import { Row } from '../components/ui/Row';
import { Loaded } from '../components/ui/States';
import { Tile } from '../components/ui/Tile';
import { allItems } from '../store/api';
import { usePaymentQuery, usePaymentsInfiniteQuery } from '../store/billingApi';
import { useProfile } from '../store/hooks/state';
import { useMorePages } from '../store/hooks/useMorePages';
import { useWording } from '../store/hooks/useWording';
import { shareText } from '../utils/device/shareText';
import { type ScreenProps, useAppNavigation } from '../utils/routes';
import { receiptFacts, receiptText } from '../utils/text/receiptWords';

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
  const { t } = words;
  const { status, declineReason, items } = payment;
  const { facts, references } = receiptFacts(words, payment, useProfile());
  const returnedOutside = items.some(({ kind }) => kind === 'outside_refund');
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
        <Notice
          danger
          title={t('failure.card_declined')}
          text={`${words.decline(payment.card, declineReason)} ${t('receipt.notCharged')}`}
        />
      )}
      <Panel>
        <AmountLines items={payment.items} vatKrw={payment.vatKrw} />
      </Panel>
      <Panel>
        {facts.map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
        {references.map(({ label, value }) => (
          <AppText
            key={label}
            variant="caption"
            tone="muted"
            selectable
          >{`${label}\n${value}`}</AppText>
        ))}
      </Panel>
      {status === 'refunded' && !returnedOutside && <Hint>{t('receipt.refundText')}</Hint>}
      <Links payment={payment} />
      <SellerDetails />
    </>
  );
}

function ShareButton({ payment }: { payment: Payment }): ReactNode {
  const words = useWording();
  const { t } = words;
  const text = receiptText(words, payment, useProfile(), useSellerText());
  const share = (): void => void shareText(`${t('titles.receipt')} ${payment.orderId}`, text);
  return (
    <Button small kind="outline" icon="share-outline" label={t('receipt.share')} onPress={share} />
  );
}

export function Receipt({ route }: ScreenProps<'Receipt'>): ReactNode {
  const { t } = useWording();
  const query = usePaymentQuery(route.params.paymentId);
  return (
    <Screen
      title={t('titles.receipt')}
      icon="receipt"
      footer={query.data && <ShareButton payment={query.data} />}
    >
      <Loaded query={query}>{(payment) => <Paper payment={payment} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ head: { alignItems: 'center' } });
