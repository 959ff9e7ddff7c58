import type { Quote } from '@gym-finder/core/contract/quotes';
import { REMINDER_DAYS_AHEAD } from '@gym-finder/core/rules/billing/renewal';
import { plusDays } from '@gym-finder/core/rules/calendar';
import type { ReactNode } from 'react';
import { useWording } from '../../store/hooks/useWording';
import type { Wording } from '../../utils/text/wording';
import { type Step, Steps } from '../ui/Steps';

function stepsOf(quote: Quote, { t, won, day, weekdayAndDay, period }: Wording): Step[] {
  const { today, startDate, billingDates } = quote;
  const amount = won(quote.totalKrw);
  const end = quote.lastPaidDay;
  const steps: Step[] = [
    {
      dot: 'filled',
      when: t('checkout.step.today', { date: day(today) }),
      amount,
      text: t('checkout.step.paysFor', { period: period({ start: startDate, end }) }),
    },
  ];
  if (quote.startsLater) {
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
