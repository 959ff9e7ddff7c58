import type { MembershipEvent } from '@gym-finder/core/contract/timeline';
import { plusDays } from '@gym-finder/core/rules/calendar';
import { closureWords } from './places';
import { dayList } from './whatNext';
import type { Wording } from './wording';

type Sentence = string | false;
type Of<Kind> = Extract<MembershipEvent, { kind: Kind }>;

/** A cause that only a newer server knows goes without its sentence. */
const UNSAID = { defaultValue: '' };

function reasonSentence({ t }: Wording, reason: string | undefined): Sentence {
  return reason !== undefined && t('timeline.because', { reason });
}

export function droppedSentence({ t, name }: Wording, addOns: readonly string[]): Sentence {
  return addOns.length > 0 && t('detail.dropped', { names: addOns.map(name).join(', ') });
}

function endingSentence({ t, day, won }: Wording, cancel: Of<'canceled'>): string {
  if (!cancel.endsNow && cancel.lastDay) {
    return t('timeline.usableThrough', { date: day(cancel.lastDay) });
  }
  return cancel.refundKrw > 0
    ? t('timeline.refundDue', { amount: won(cancel.refundKrw) })
    : t('timeline.endedAtOnce');
}

function sentencesOf(words: Wording, entry: MembershipEvent): [string, ...Sentence[]] {
  const { t } = words;
  const krw = 'amountKrw' in entry ? entry.amountKrw : 'totalKrw' in entry ? entry.totalKrw : 0;
  const facts = {
    amount: words.won(krw),
    card: 'card' in entry ? words.card(entry.card) : '',
    date: 'date' in entry ? words.day(entry.date) : '',
    plan: 'plan' in entry ? words.plan(entry.plan) : '',
    period: 'period' in entry ? words.period(entry.period) : '',
  };
  switch (entry.kind) {
    case 'terms_accepted':
      return [
        t('timeline.terms'),
        t('timeline.termsText', { ...facts, version: entry.termsVersion }),
      ];
    case 'purchased':
      return [t('timeline.purchased', facts), t('timeline.covers', facts)];
    case 'renewal_reminder':
      return [
        t('timeline.reminder'),
        t('timeline.reminderText', facts),
        entry.cardWillHaveExpired && t('timeline.reminderCard'),
        droppedSentence(words, entry.droppedAddOns),
      ];
    case 'renewed':
      return [
        t('timeline.renewed', facts),
        t('timeline.covers', facts),
        droppedSentence(words, entry.droppedAddOns),
      ];
    case 'declined':
      return [
        t('timeline.declined', facts),
        words.decline(entry.card, entry.reason),
        entry.retryDates.length > 0
          ? t('timeline.retries', { dates: dayList(words, entry.retryDates, entry.retryTime) })
          : t('timeline.lastTry'),
      ];
    case 'attempt_declined':
      return [
        t('timeline.declined', facts),
        words.decline(entry.card, entry.reason),
        t('timeline.notCounted'),
      ];
    case 'charge_delayed':
      return [t('timeline.delayed', facts), t(`timeline.delay.${entry.cause}`, UNSAID)];
    case 'charged_after_cancel':
      return [t('timeline.chargedAfterCancel', facts), t('timeline.chargedAfterCancelText', facts)];
    case 'billing_day_moved': {
      const free = { start: entry.from, end: plusDays(entry.to, -1) };
      const period = free.start === free.end ? words.day(free.start) : words.period(free);
      return [
        t('timeline.moved', { date: words.day(entry.to) }),
        t(`timeline.movedCause.${entry.cause}`, { ...UNSAID, period }),
      ];
    }
    case 'change_scheduled':
      return [
        t('timeline.changeScheduled', { plan: entry.items.map(words.line).join(' + ') }),
        t('timeline.changeScheduledText', facts),
      ];
    case 'change_withdrawn':
      return [t('timeline.changeWithdrawn'), t('next.renews', facts)];
    case 'change_applied':
      return [t('timeline.changeApplied'), facts.plan];
    case 'card_changed':
      return [t('timeline.cardChanged'), t('timeline.cardChangedText', facts)];
    case 'canceled':
      return [
        t([`timeline.canceled.${entry.cause}`, 'status.canceled']),
        endingSentence(words, entry),
        reasonSentence(words, entry.reason),
      ];
    case 'resumed':
      return [t('timeline.resumed'), t('next.renews', facts)];
    case 'refunded':
      return [
        t('timeline.refunded', facts),
        t(entry.outside ? 'timeline.refundedOutside' : 'timeline.refundedText', facts),
        reasonSentence(words, entry.reason),
      ];
    case 'refund_delayed':
      return [t('timeline.refundDelayed', facts), t('timeline.refundDelayedText')];
    case 'pass_ending':
      return [t('timeline.passEnding'), t('next.lastDay', { date: words.day(entry.lastDay) })];
    case 'home_center_closed':
      return closureWords(words, entry);
    case 'home_center_moved':
      return [t('timeline.homeMoved', { center: entry.centerName })];
    default:
      entry satisfies never;
      return [t('unknown.event'), t('unknown.update')];
  }
}

/** A timeline entry in plain words. */
export function timelineWords(
  words: Wording,
  entry: MembershipEvent,
): { title: string; text: string } {
  const [title, ...sentences] = sentencesOf(words, entry);
  return { title, text: sentences.filter(Boolean).join('\n') };
}
