import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { plusDays } from '../calendar';
import { itemsOf, pricePerMonth, savingAgainstMonthly, sumOf, totalOf, vatIn } from './price';
import { passRefundItems } from './refund';

const monthly = {
  id: 'm',
  regionId: 'r',
  type: 'monthly',
  months: 1,
  tier: 'standard',
  priceKrw: 69_000,
} as const;
const pass = { ...monthly, id: 'p', type: 'period', months: 3, priceKrw: 189_000 } as const;
const towel = { id: 't', kind: 'towel', name: 'Towel', monthlyPriceKrw: 3_000 } as const;

describe('a price', () => {
  it('is the plan plus each add-on for every month', () => {
    expect(itemsOf({ plan: pass, addOns: [towel] }).map((item) => item.amountKrw)).toEqual([
      189_000, 9_000,
    ]);
    expect(totalOf({ plan: monthly, addOns: [towel] })).toBe(72_000);
  });

  it('includes VAT of one eleventh, rounded', () => {
    expect([198_000, 72_000, 61_000].map(vatIn)).toEqual([18_000, 6_545, 5_545]);
  });

  it('compares a pass with the same tier paid monthly', () => {
    expect(pricePerMonth(pass)).toBe(63_000);
    expect(savingAgainstMonthly(pass, [monthly, pass])).toBe(18_000);
    expect(savingAgainstMonthly({ ...pass, tier: 'premium' }, [monthly])).toBeNull();
    expect(savingAgainstMonthly(monthly, [monthly])).toBeNull();
  });
});

describe("a pass's refund", () => {
  it('is the unused days less 10%', () => {
    const items = passRefundItems(
      198_000,
      { start: '2027-01-06', end: '2027-04-05' },
      '2027-02-04',
    );
    expect(items).toMatchObject([
      { unusedDays: 60, totalDays: 90, amountKrw: 132_000 },
      { kind: 'cancellation_fee', amountKrw: -13_200 },
    ]);
  });

  it('has lines that add up to the exact integer formula', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1e9 }),
        fc.integer({ min: 28, max: 184 }),
        fc.nat(),
        (paid, days, pick) => {
          const used = (pick % days) + 1;
          const period = { start: '2027-03-01', end: plusDays('2027-03-01', days - 1) };
          const exact = (BigInt(paid) * BigInt(days - used) * 9n) / (BigInt(days) * 10n);
          expect(sumOf(passRefundItems(paid, period, plusDays(period.start, used - 1)))).toBe(
            Number(exact),
          );
        },
      ),
      { seed: 1 },
    );
  });
});
