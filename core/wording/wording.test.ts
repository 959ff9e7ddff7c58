import { expect, test } from 'vitest';
import { WORDING } from './wording';

const { en, ko } = WORDING;
const TODAY = '2027-12-10';

test.each([
  [0, '₩0', '0원'],
  [1_234_567, '₩1,234,567', '1,234,567원'],
  [-16_500, '−₩16,500', '−16,500원'],
])('%i won is %s and %s', (amount, english, korean) => {
  expect([en.won(amount), ko.won(amount)]).toEqual([english, korean]);
});

test.each([
  ['2027-02-06', '6 Feb', '2월 6일'],
  ['2028-01-31', '31 Jan 2028', '2028년 1월 31일'],
])('%s has its year only if that is not this one', (day, english, korean) => {
  expect([en.day(day, TODAY), ko.day(day, TODAY)]).toEqual([english, korean]);
});

test.each([
  ['2027-11-10', '2027-12-09', '10 Nov – 9 Dec', '11월 10일 ~ 12월 9일'],
  ['2027-12-10', '2028-01-09', '10 Dec 2027 – 9 Jan 2028', '2027년 12월 10일 ~ 2028년 1월 9일'],
  ['2026-12-10', '2027-01-09', '10 Dec 2026 – 9 Jan 2027', '2026년 12월 10일 ~ 2027년 1월 9일'],
])('the range from %s to %s has both years or neither', (start, end, english, korean) => {
  const period = { start, end };
  expect([en.period(period, TODAY), ko.period(period, TODAY)]).toEqual([english, korean]);
});

test.each([
  [{ type: 'monthly', tier: 'premium', months: 1 }, 'Premium monthly', '프리미엄 월 구독'],
  [{ type: 'period', tier: 'standard', months: 3 }, 'Standard 3-month pass', '스탠다드 3개월권'],
] as const)('the plan %o is named by its tier and term', (plan, english, korean) => {
  expect([en.plan(plan), ko.plan(plan)]).toEqual([english, korean]);
});

test.each([
  ['personal LOCKER', 'Personal locker', '개인 락커'],
  ['Aerial hoop', 'Aerial hoop', 'Aerial hoop'],
  ['constructor', 'constructor', 'constructor'],
])('the name "%s" is translated only if it is a common one', (published, english, korean) => {
  expect([en.name(published), ko.name(published)]).toEqual([english, korean]);
});
