import type { AddOnTerms, PlanTerms } from '../../contract/catalog';
import type { LineItem } from '../../contract/payments';
import { WORDING } from '../../wording/wording';

export interface Priced {
  plan: PlanTerms;
  addOns: readonly AddOnTerms[];
}

export function itemsOf({ plan, addOns }: Priced): LineItem[] {
  const { type, tier, months } = plan;
  return [
    { kind: 'plan', name: WORDING.en.plan(plan), amountKrw: plan.priceKrw, type, tier, months },
    ...addOns.map(({ id, kind, name, monthlyPriceKrw }): LineItem => ({
      kind: 'add_on',
      name,
      amountKrw: monthlyPriceKrw * months,
      addOnId: id,
      addOnKind: kind,
      monthlyPriceKrw,
      months,
    })),
  ];
}

export function sumOf(lines: readonly { amountKrw: number }[]): number {
  return lines.reduce((total, line) => total + line.amountKrw, 0);
}

/** The price of one cycle or pass. What was really paid is the charge's amount. */
export function totalOf(priced: Priced): number {
  return sumOf(itemsOf(priced));
}

/** Prices include VAT at 10%. */
export function vatIn(totalKrw: number): number {
  return Math.round(totalKrw / 11);
}

export function pricePerMonth(plan: PlanTerms): number {
  return Math.round(plan.priceKrw / plan.months);
}

/** What a pass saves against the same tier's subscription; negative if it costs more. */
export function savingAgainstMonthly(
  plan: PlanTerms,
  offered: readonly PlanTerms[],
): number | null {
  const monthly = offered.find((other) => other.type === 'monthly' && other.tier === plan.tier);
  return plan.type === 'period' && monthly ? monthly.priceKrw * plan.months - plan.priceKrw : null;
}
