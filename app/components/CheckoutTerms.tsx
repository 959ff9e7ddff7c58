import type { Quote } from '@gym-finder/core/contract/memberships';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lastPaidDay, passRefunds } from '../utils/checkoutFacts';
import { SPACE } from '../utils/look';
import { useWording } from '../utils/wording';
import { Divider, Fact } from './AmountLines';
import { AppText } from './AppText';
import { OptionBox } from './OptionBox';
import { Panel } from './Row';
import { Section } from './Section';

/** What canceling would return, in won. */
export function CancelPreview({ quote }: { quote: Quote }): ReactNode {
  const { t, won, day } = useWording();
  const { startDate, endDate, today, totalKrw } = quote;
  const back = (amountKrw: number): string => t('checkout.cancel.back', { amount: won(amountKrw) });
  const lastDay = day(lastPaidDay(quote));
  return (
    <Section title={t('checkout.cancel.title')}>
      <Panel style={styles.refunds}>
        {startDate > today && (
          <Fact
            label={t('checkout.cancel.beforeStart', { date: day(startDate) })}
            value={back(totalKrw)}
          />
        )}
        {passRefunds(quote).map((refund) => (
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

interface TermsProps {
  quote: Quote;
  /** In place of the usual sentence, which says that the card is charged today. */
  consent?: string;
  agreed: boolean;
  /** The member tried to confirm without agreeing. */
  missed: boolean;
  onToggle(): void;
}

/** These texts are the terms: change core's TERMS_VERSION with them. */
export function Terms({ quote, consent, agreed, missed, onToggle }: TermsProps): ReactNode {
  const { t, won, day } = useWording();
  const [firstRenewal] = quote.billingDates;
  const amount = won(quote.totalKrw);
  const dayOfMonth = Number(quote.startDate.slice(8));
  const usual = firstRenewal
    ? t(dayOfMonth > 28 ? 'checkout.consent.monthEnd' : 'checkout.consent.monthly', {
        amount,
        day: t('date.ordinals', { returnObjects: true })[dayOfMonth - 1],
        date: day(firstRenewal),
      })
    : t('checkout.consent.period', { amount });
  return (
    <Section title={t('checkout.terms.title')}>
      {t(firstRenewal ? 'checkout.terms.monthly' : 'checkout.terms.period', {
        returnObjects: true,
      }).map((term) => (
        <View key={term} style={styles.term}>
          <AppText aria-hidden variant="caption">
            •
          </AppText>
          <AppText variant="caption" style={styles.words}>
            {term}
          </AppText>
        </View>
      ))}
      <OptionBox
        role="checkbox"
        title={consent ?? usual}
        chosen={agreed}
        onPress={onToggle}
        style={styles.consent}
      />
      {missed && !agreed && (
        <AppText role="alert" variant="caption" tone="danger">
          {t('checkout.consent.needed')}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  refunds: { gap: 6 },
  term: { flexDirection: 'row', gap: SPACE.sm },
  words: { flex: 1 },
  consent: { marginTop: SPACE.xs },
});
