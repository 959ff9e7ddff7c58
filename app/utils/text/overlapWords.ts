import type { Offer, Quote } from '@gym-finder/core/contract/quotes';
import type { Wording } from './wording';

type Overlap = Offer['overlaps'][number];

/** What the member holds, as it stands now. */
export function heldSentence({ t, day, plan }: Wording, overlap: Overlap): string {
  const { status, endDate, homeCenterName: center } = overlap;
  const facts = { plan: plan(overlap.plan), center, date: endDate && day(endDate) };
  if (status === 'active')
    return t(endDate ? 'checkout.overlap.until' : 'checkout.overlap.renewing', facts);
  return t(`checkout.overlap.${status}`, {
    ...facts,
    defaultValue: t('checkout.overlap.other', facts),
  });
}

/** The days that both would cover. */
export function overlapDays({ t, day, period }: Wording, { from, to }: Overlap): string {
  return to ? period({ start: from, end: to }) : t('checkout.overlap.onward', { date: day(from) });
}

export function stopSentence(
  { t, day, won }: Wording,
  { endsNow, lastDay, refundKrw }: NonNullable<Quote['stops']>,
): string {
  if (!endsNow && lastDay) return t('timeline.usableThrough', { date: day(lastDay) });
  return refundKrw > 0
    ? t('checkout.stops.refund', { amount: won(refundKrw) })
    : t('checkout.stops.now');
}
