import type { Offer, Quote } from '@gym-finder/core/contract/quotes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Consent } from '../../store/hooks/useConfirmation';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { overlapDays } from '../../utils/text/overlapWords';
import { AppText } from '../ui/AppText';
import { OptionBox } from '../ui/OptionBox';
import { Section } from '../ui/Section';
import { FieldError } from '../ui/TextField';

interface Props {
  quote: Offer & Partial<Pick<Quote, 'stops'>>;
  consent: Consent;
  /** In place of the usual sentence, which says that the card is charged today. */
  sentence?: string;
}

/** These texts are the terms: change SHOWN_TERMS_VERSION and core's TERMS_VERSION with them. */
export function Terms({ quote, consent, sentence }: Props): ReactNode {
  const words = useWording();
  const { t, won, day, plan } = words;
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
  const sentences = [
    sentence ?? usual,
    ...quote.overlaps.map((it) =>
      t('checkout.consent.overlap', { plan: plan(it.plan), days: overlapDays(words, it) }),
    ),
    ...(quote.stops ? [t('checkout.consent.stops', { plan: plan(quote.stops.plan) })] : []),
  ];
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
        title={sentences.join(' ')}
        chosen={consent.agreed}
        onPress={consent.toggle}
        style={styles.consent}
      />
      {consent.missed && !consent.agreed && <FieldError text={t('checkout.consent.needed')} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', gap: SPACE.sm },
  words: { flex: 1 },
  consent: { marginTop: SPACE.xs },
});
