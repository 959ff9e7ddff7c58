import type { Tier } from '../contract/catalog';

/** All that differs between two languages' amounts, dates and plan names. */
export interface Phrases {
  won(digits: string): string;
  date(month: number, dayOfMonth: number): string;
  withYear(date: string, year: string): string;
  range(start: string, end: string): string;
  tiers: Record<Tier, string>;
  subscription(tier: string): string;
  pass(tier: string, months: number): string;
}

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export const ENGLISH: Phrases = {
  won: (digits) => `₩${digits}`,
  date: (month, dayOfMonth) => `${dayOfMonth} ${MONTHS[month - 1]}`,
  withYear: (date, year) => `${date} ${year}`,
  range: (start, end) => `${start} – ${end}`,
  tiers: { standard: 'Standard', premium: 'Premium' },
  subscription: (tier) => `${tier} monthly`,
  pass: (tier, months) => `${tier} ${months}-month pass`,
};

export const KOREAN: Phrases = {
  won: (digits) => `${digits}원`,
  date: (month, dayOfMonth) => `${month}월 ${dayOfMonth}일`,
  withYear: (date, year) => `${year}년 ${date}`,
  range: (start, end) => `${start} ~ ${end}`,
  tiers: { standard: '스탠다드', premium: '프리미엄' },
  // Both end in a consonant, so that the particles 은, 이 and 으로 always fit a plan's name.
  subscription: (tier) => `${tier} 월 구독`,
  pass: (tier, months) => `${tier} ${months}개월권`,
};
