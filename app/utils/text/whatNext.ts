import type { Day } from '@gym-finder/core/contract/common';
import type { Membership } from '@gym-finder/core/contract/memberships';
import type { Wording } from './wording';

function chargeSentence(words: Wording, membership: Membership, today: Day): string | null {
  const { nextCharge, pendingChange } = membership;
  if (!nextCharge) return null;
  const { t, day, won, plan } = words;
  const facts = { date: day(nextCharge.date), amount: won(nextCharge.amountKrw) };
  if (membership.pastDue) return t('next.retry', facts);
  if (nextCharge.date <= today) return t('next.renewing', facts);
  if (pendingChange) return t('next.changes', { ...facts, plan: plan(pendingChange.plan) });
  return t('next.renews', facts);
}

/** What happens to a membership next, in one or two short sentences. */
export function whatNext(words: Wording, membership: Membership, today: Day): string[] {
  const { t, day } = words;
  const { status, startDate, endDate, period } = membership;
  if (status === 'ended' || status === 'canceled') {
    return [endDate ? t('next.ended', { date: day(endDate) }) : t('next.neverStarted')];
  }
  const ahead =
    chargeSentence(words, membership, today) ?? t('next.lastDay', { date: day(period.end) });
  if (status === 'scheduled') return [t('next.starts', { date: day(startDate) }), ahead];
  return status === 'cancel_pending' ? [ahead, t('next.noMoreCharges')] : [ahead];
}

/** 11 Apr and 13 Apr, from 10:00 */
export function dayList({ t, day }: Wording, days: readonly Day[], time?: string): string {
  const dates = days.map(day).join(t('pastDue.and'));
  return time ? t('pastDue.fromTime', { dates, time }) : dates;
}

export function retrySentence(words: Wording, pastDue: NonNullable<Membership['pastDue']>): string {
  const dates = dayList(words, pastDue.retryDates);
  return words.t('pastDue.schedule', { dates, date: words.day(pastDue.cancelsOn) });
}
