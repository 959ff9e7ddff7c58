import type { Quote } from '@gym-finder/core/contract/quotes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../store/hooks/useWording';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { Fact } from '../ui/Fact';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';

/** What canceling would return, in won. */
export function CancelPreview({ quote }: { quote: Quote }): ReactNode {
  const { t, won, day } = useWording();
  const { startDate, endDate, totalKrw } = quote;
  const back = (amountKrw: number): string => t('checkout.cancel.back', { amount: won(amountKrw) });
  const lastDay = day(quote.lastPaidDay);
  return (
    <Section title={t('checkout.cancel.title')}>
      <Panel style={styles.refunds}>
        {quote.startsLater && (
          <Fact
            label={t('checkout.cancel.beforeStart', { date: day(startDate) })}
            value={back(totalKrw)}
          />
        )}
        {quote.passRefunds.map((refund) => (
          <Fact
            key={refund.when}
            label={t(`checkout.cancel.${refund.when}`, { date: day(refund.day) })}
            value={back(refund.refundKrw)}
          />
        ))}
        {!endDate && (
          <Fact label={t('checkout.cancel.from', { date: day(startDate) })} value={back(0)} />
        )}
        <Divider />
        <AppText variant="caption" tone="muted">
          {endDate
            ? t('checkout.cancel.passRule')
            : t('checkout.cancel.monthlyRule', { date: lastDay })}
        </AppText>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({ refunds: { gap: 6 } });
