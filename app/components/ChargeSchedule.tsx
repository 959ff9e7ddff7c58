import type { Quote } from '@gym-finder/core/contract/memberships';
import { plusDays } from '@gym-finder/core/rules/calendar';
import { REMINDER_DAYS_AHEAD } from '@gym-finder/core/rules/billing/renewal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/AppearanceContext';
import { lastPaidDay } from '../utils/checkoutFacts';
import { SPACE } from '../utils/look';
import { useWording, type Wording } from '../utils/wording';
import { Fact } from './AmountLines';
import { AppText } from './AppText';

export interface Step {
  /** Filled is charged now, outlined is charged later, and grey costs nothing. */
  dot: 'filled' | 'outlined' | 'grey';
  when: string;
  amount?: string;
  text: string;
}

function stepsOf(quote: Quote, { t, won, day, weekdayAndDay, period }: Wording): Step[] {
  const { today, startDate, billingDates } = quote;
  const amount = won(quote.totalKrw);
  const end = lastPaidDay(quote);
  const steps: Step[] = [
    {
      dot: 'filled',
      when: t('checkout.step.today', { date: day(today) }),
      amount,
      text: t('checkout.step.paysFor', { period: period({ start: startDate, end }) }),
    },
  ];
  if (startDate > today) {
    steps.push({ dot: 'grey', when: weekdayAndDay(startDate), text: t('checkout.step.starts') });
  }
  const [first, ...later] = billingDates;
  if (!first)
    return [...steps, { dot: 'grey', when: weekdayAndDay(end), text: t('checkout.step.ends') }];
  return [
    ...steps,
    {
      dot: 'grey',
      when: weekdayAndDay(plusDays(first, -REMINDER_DAYS_AHEAD)),
      text: t('checkout.step.reminder'),
    },
    { dot: 'outlined', when: weekdayAndDay(first), amount, text: t('checkout.step.renews') },
    {
      dot: 'outlined',
      when: t('checkout.step.everyMonth'),
      amount,
      text: t('checkout.step.untilCancel', { dates: later.slice(0, 3).map(day).join(', ') }),
    },
  ];
}

/** A dated picture of what is charged today and what comes next. */
export function ChargeSchedule({ quote }: { quote: Quote }): ReactNode {
  return <Steps steps={stepsOf(quote, useWording())} />;
}

export function Steps({ steps }: { steps: readonly Step[] }): ReactNode {
  const { text, outline, border } = usePalette();
  const dots = {
    filled: { borderColor: text, backgroundColor: text },
    outlined: { borderColor: text },
    grey: { borderColor: outline, backgroundColor: outline, transform: [{ scale: 0.6 }] },
  };
  return (
    <View role="list">
      {steps.map((step, index) => {
        const last = index === steps.length - 1;
        return (
          <View key={index} role="listitem" style={styles.step}>
            <View style={styles.track}>
              <View style={[styles.dot, dots[step.dot]]} />
              {!last && <View style={[styles.line, { backgroundColor: border }]} />}
            </View>
            <View style={[styles.words, !last && styles.spaced]}>
              <Fact variant="strong" label={step.when} value={step.amount ?? ''} />
              <AppText variant="caption" tone="muted">
                {step.text}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACE.md },
  track: { alignItems: 'center' },
  dot: { width: 16, height: 16, marginVertical: 3, borderRadius: 8, borderWidth: 2 },
  line: { flex: 1, width: 2 },
  words: { flex: 1 },
  spaced: { paddingBottom: SPACE.lg },
});
