import type { Offer } from '@gym-finder/core/contract/quotes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { AppText } from '../ui/AppText';
import { OptionBox } from '../ui/OptionBox';
import { Section } from '../ui/Section';
import type { Consent } from './useConsent';

interface Props {
  quote: Offer;
  consent: Consent;
  /** In place of the usual sentence, which says that the card is charged today. */
  sentence?: string;
}

/** These texts are the terms: change core's TERMS_VERSION with them. */
export function Terms({ quote, consent, sentence }: Props): ReactNode {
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
        title={sentence ?? usual}
        chosen={consent.agreed}
        onPress={consent.toggle}
        style={styles.consent}
      />
      {consent.missed && !consent.agreed && (
        <AppText role="alert" variant="caption" tone="danger">
          {t('checkout.consent.needed')}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', gap: SPACE.sm },
  words: { flex: 1 },
  consent: { marginTop: SPACE.xs },
});
