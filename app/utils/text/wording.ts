import type { CardFace, CardLabel } from '@gym-finder/core/contract/cards';
import type { Day, Instant, Language } from '@gym-finder/core/contract/common';
import type { DeclineReason, LineItem, Period } from '@gym-finder/core/contract/payments';
import { seoulDay, seoulTime, weekdayOf } from '@gym-finder/core/rules/calendar';
import { grouped as number } from '@gym-finder/core/wording/digits';
import { WORDING, type Wording as SharedWording } from '@gym-finder/core/wording/wording';
import type { TFunction } from 'i18next';
import { failureOf } from '../failure';
import { i18n } from './i18n';

/** Amounts, dates and names in the member's language. Dates and times are Seoul's. */
export interface Wording extends Omit<SharedWording, 'day' | 'period'> {
  t: TFunction;
  /** 3,141 */
  number(value: number): string;
  /** 6 Feb, with the year when it is not this one. */
  day(day: Day): string;
  /** Sat 6 Feb */
  weekdayAndDay(day: Day): string;
  /** 6 Feb – 5 Mar */
  period(period: Period): string;
  /** 6 Feb, 14:05 */
  instant(at: Instant): string;
  line(item: LineItem): string;
  /** Visa •••• 4242 */
  card(card: CardLabel): string;
  /** 09/31 */
  expiry(card: CardFace): string;
  /** Visa •••• 4242 was over its limit. */
  decline(card: CardLabel, reason?: string | null): string;
  /** The translation of an error's code, or else the server's message. */
  failure(error: unknown): string;
}

export function createWording(language: Language, today: Day): Wording {
  const t = i18n.getFixedT(language);
  const shared = WORDING[language];
  const { name, plan } = shared;
  const day: Wording['day'] = (value) => shared.day(value, today);
  const card: Wording['card'] = ({ brand, last4 }) => `${name(brand)} ••••\u00a0${last4}`;
  const failures = new Map(Object.entries(t('failure', { returnObjects: true })));

  return {
    ...shared,
    t,
    number,
    day,
    weekdayAndDay: (value) =>
      t('date.withWeekday', { date: day(value), weekday: t(`weekday.${weekdayOf(value)}`) }),
    period: (period) => shared.period(period, today),
    instant: (at) => t('date.withTime', { date: day(seoulDay(at)), time: seoulTime(at) }),
    card,
    decline: (label, reason) =>
      t([`decline.${reason as DeclineReason}`, 'decline.declined'], { card: card(label) }),
    expiry: ({ expMonth, expYear }) =>
      `${String(expMonth).padStart(2, '0')}/${String(expYear).slice(2)}`,
    line(item) {
      if (item.kind === 'plan') return plan(item);
      if (item.kind === 'add_on') {
        return item.months === 1
          ? name(item.name)
          : t('line.add_on', { name: name(item.name), months: item.months });
      }
      if (item.kind === 'unused_days') {
        return t('line.unused_days', { unused: item.unusedDays, total: item.totalDays });
      }
      return t(`line.${item.kind}`, { reason: item.name, defaultValue: item.name });
    },
    failure(error) {
      const { code, message, retryAfterSeconds } = failureOf(error);
      if (retryAfterSeconds) return t('retryAfter', { count: Math.ceil(retryAfterSeconds / 60) });
      return failures.get(code) ?? message;
    },
  };
}
