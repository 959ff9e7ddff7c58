import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  daysFrom,
  plusDays,
  plusMonths,
  seoulDay,
  seoulTime,
  startOfSeoulDay,
  weekdayOf,
} from './calendar';
import { isValidStart, periodOf, termOf } from './billing/term';

const plan = (type, months) =>
  ({ id: 'p', regionId: 'r', type, months, tier: 'standard', priceKrw: 1 }) as any;

describe('the calendar', () => {
  it('turns over at midnight in Seoul', () => {
    expect(seoulDay('2027-02-28T14:59:59.999Z')).toBe('2027-02-28');
    expect(seoulDay('2027-02-28T15:00:00.000Z')).toBe('2027-03-01');
    expect(seoulTime('2027-02-28T15:30:00.000Z')).toBe('00:30');
    expect(startOfSeoulDay('2027-03-01').toISOString()).toBe('2027-02-28T15:00:00.000Z');
  });

  it('clamps to the end of a shorter month', () => {
    expect([1, 2, 3, 13].map((months) => plusMonths('2027-01-31', months))).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
      '2028-02-29',
    ]);
  });

  it('names weekdays', () => {
    expect(['2027-01-03', '2027-01-04'].map(weekdayOf)).toEqual(['sun', 'mon']);
  });
});

describe('a term', () => {
  it('may start on days 0 to 30', () => {
    const starts = [-1, 0, 30, 31].map((days) => plusDays('2027-01-06', days));
    expect(starts.map((start) => isValidStart(start, '2027-01-06'))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  it('ends a pass the day before its months are up', () => {
    expect(termOf(plan('period', 1), '2027-01-31').endDate).toBe('2027-02-27');
    expect(termOf(plan('period', 3), '2027-01-06').endDate).toBe('2027-04-05');
  });

  it('has cycles that follow one another with no gap and no overlap', () => {
    fc.assert(
      fc.property(fc.nat(3000), fc.nat(60), (offset, cycle) => {
        const anchor = plusDays('2027-01-01', offset);
        const one = periodOf(plan('monthly', 1), { anchor, cycle });
        const next = periodOf(plan('monthly', 1), { anchor, cycle: cycle + 1 });
        expect(daysFrom(one.end, next.start)).toBe(1);
        expect([28, 29, 30, 31]).toContain(daysFrom(one.start, next.start));
      }),
      { seed: 1 },
    );
  });
});
