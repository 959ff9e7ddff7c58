import type { PlanTerms, Tier } from '../contract/catalog';
import type { Day, Language } from '../contract/common';
import type { Period } from '../contract/payments';
import { translateName } from './commonNames';
import { grouped } from './digits';
import { ENGLISH, KOREAN, type Phrases } from './phrases';

/** How screens and e-mails write amounts, dates, plans and add-ons in one language. */
export interface Wording {
  /** ₩61,000 or 61,000원 */
  won(amountKrw: number): string;
  /** 6 Feb 2027 */
  fullDay(day: Day): string;
  /** 6 Feb, with the year when it is not today's. */
  day(day: Day, today: Day): string;
  /** 6 Feb – 5 Mar, with both years unless all of it is in today's. */
  period(period: Period, today: Day): string;
  tierName(tier: Tier): string;
  /** Standard 3-month pass */
  plan(plan: Pick<PlanTerms, 'type' | 'tier' | 'months'>): string;
  /** A region, add-on, program or facility: translated if it is a common one, else as published. */
  name(published: string): string;
}

const yearOf = (day: Day): string => day.slice(0, 4);

function wordingIn(language: Language, phrases: Phrases): Wording {
  const shortDay = (day: Day): string => phrases.date(+day.slice(5, 7), +day.slice(8));
  const fullDay = (day: Day): string => phrases.withYear(shortDay(day), yearOf(day));
  // A newer server may sell a tier that this app has no word for.
  const tierName = (tier: Tier): string => phrases.tiers[tier] ?? tier;
  return {
    won: (amount) => (amount < 0 ? '−' : '') + phrases.won(grouped(Math.abs(amount))),
    fullDay,
    day: (day, today) => (yearOf(day) === yearOf(today) ? shortDay(day) : fullDay(day)),
    period({ start, end }, today) {
      const thisYear = yearOf(start) === yearOf(today) && yearOf(end) === yearOf(today);
      const write = thisYear ? shortDay : fullDay;
      return phrases.range(write(start), write(end));
    },
    tierName,
    plan: ({ type, tier, months }) =>
      type === 'monthly'
        ? phrases.subscription(tierName(tier))
        : phrases.pass(tierName(tier), months),
    name: (published) => translateName(published, language),
  };
}

export const WORDING: Record<Language, Wording> = {
  en: wordingIn('en', ENGLISH),
  ko: wordingIn('ko', KOREAN),
};
