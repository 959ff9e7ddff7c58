import type { AddOnTerms } from '@gym-finder/core/contract/catalog';
import type { Day } from '@gym-finder/core/contract/common';
import type { Membership } from '@gym-finder/core/contract/memberships';
import { isSamePlan } from '@gym-finder/core/rules/billing/agreement';
import { isOver } from '../statuses';
import type { Wording } from './wording';

function chargeSentence(words: Wording, membership: Membership, today: Day): string | null {
  const { nextCharge, pendingChange } = membership;
  if (!nextCharge) return null;
  const { t, day, won, plan } = words;
  const facts = { date: day(nextCharge.date), amount: won(nextCharge.amountKrw) };
  if (membership.pastDue) return t('next.retry', facts);
  if (nextCharge.date <= today) return t('next.renewing', facts);
  if (!pendingChange) return t('next.renews', facts);
  if (isSamePlan(pendingChange.plan, membership.plan)) return t('next.renewsChanged', facts);
  return t('next.changes', { ...facts, plan: plan(pendingChange.plan) });
}

/** What happens to a membership next, in one or two short sentences. */
export function whatNext(words: Wording, membership: Membership, today: Day): string[] {
  const { t, day } = words;
  const { status, startDate, endDate, period, endedBy, closure } = membership;
  if (isOver(membership)) {
    const ended = endDate ? t('next.ended', { date: day(endDate) }) : t('next.neverStarted');
    const why =
      endedBy && endedBy !== 'member' && t(`timeline.canceled.${endedBy}`, { defaultValue: '' });
    return why ? [ended, why] : [ended];
  }
  if (closure?.endsOn)
    return [t('next.endsOn', { date: day(closure.endsOn) }), t('next.noMoreCharges')];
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

/** Which card failed and why, and by when to pay. */
export function pastDueSentences(
  words: Wording,
  { card, reason, payBy }: NonNullable<Membership['pastDue']>,
): string {
  return `${words.decline(card, reason)} ${words.t('pastDue.payBy', { deadline: words.instant(payBy) })}`;
}

/** What a pending change alters, and the old total beside the new. */
export function pendingSentences(
  { t, plan, name, won }: Wording,
  held: Membership,
  next: NonNullable<Membership['pendingChange']>,
): string[] {
  const beyond = (some: AddOnTerms[], others: AddOnTerms[]): string =>
    some
      .filter(({ id }) => !others.some((other) => other.id === id))
      .map((addOn) => name(addOn.name))
      .join(', ');
  const [added, dropped] = [beyond(next.addOns, held.addOns), beyond(held.addOns, next.addOns)];
  return [
    isSamePlan(held.plan, next.plan)
      ? ''
      : t('change.pendingText', { plan: plan(held.plan), next: plan(next.plan) }),
    added && `${t('change.added')}: ${added}`,
    dropped && `${t('change.dropped')}: ${dropped}`,
    held.homeCenterId === next.homeCenterId
      ? ''
      : `${t('changed.fact.home')}: ${next.homeCenterName}`,
    t('changed.row', {
      label: t('changed.fact.total'),
      before: won(held.totalKrw),
      now: won(next.totalKrw),
    }),
  ].filter(Boolean);
}
