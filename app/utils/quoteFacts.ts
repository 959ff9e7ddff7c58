import type { Day } from '@gym-finder/core/contract/common';
import type { Offer } from '@gym-finder/core/contract/quotes';
import type { LineItem } from '@gym-finder/core/contract/payments';
import { sumOf } from '@gym-finder/core/rules/billing/price';
import { passRefundItems } from '@gym-finder/core/rules/billing/refund';
import { daysFrom, plusDays } from '@gym-finder/core/rules/calendar';

export function planLineOf(quote: Offer): Extract<LineItem, { kind: 'plan' }> | undefined {
  return quote.items.find((item) => item.kind === 'plan');
}

/** The last day that today's payment covers. */
export function lastPaidDay({ endDate, billingDates, startDate }: Offer): Day {
  return endDate ?? plusDays(billingDates[0] ?? startDate, -1);
}

/** What a pass would return if cancelled on its first day, and halfway through. */
export function passRefunds(
  quote: Offer,
): { when: 'firstDay' | 'halfway'; day: Day; refundKrw: number }[] {
  const { startDate: start, endDate: end, totalKrw } = quote;
  if (!end) return [];
  const on = (day: Day) => ({
    day,
    refundKrw: sumOf(passRefundItems(totalKrw, { start, end }, day)),
  });
  return [
    { when: 'firstDay', ...on(start) },
    { when: 'halfway', ...on(plusDays(start, Math.floor(daysFrom(start, end) / 2))) },
  ];
}

/** Consent is given to this, so it lapses when any part of it changes. */
export function termsKey({ totalKrw, startDate, termsVersion }: Offer): string {
  return [totalKrw, startDate, termsVersion].join();
}
