import type { PlanTerms } from '../../contract/catalog';
import type { Day } from '../../contract/common';
import type { Period } from '../../contract/payments';
import { MINUTE_MS, plusDays, plusMonths } from '../calendar';

export const MAX_START_DAYS_AHEAD = 30;
const RENEWALS_SHOWN = 12;

/** How long after the member confirmed a payment it may still be sent. */
export const MEMBER_WAITS_MS = 15 * MINUTE_MS;

export function isValidStart(startDate: Day, today: Day): boolean {
  return startDate >= today && startDate <= plusDays(today, MAX_START_DAYS_AHEAD);
}

/** Billing date n is always counted from the anchor, so 31 Jan gives 28 Feb and then 31 Mar. */
export interface Schedule {
  anchor: Day;
  cycle: number;
}

/** The days bought by paying for `plan` at this point of a schedule. */
export function periodOf(plan: PlanTerms, { anchor, cycle }: Schedule): Period {
  const start = plusMonths(anchor, cycle);
  const next =
    plan.type === 'monthly' ? plusMonths(anchor, cycle + 1) : plusMonths(start, plan.months);
  return { start, end: plusDays(next, -1) };
}

export interface Term {
  startDate: Day;
  endDate: Day | null;
  billingDates: Day[];
}

/** The dates of a plan that starts on `anchor`, or `cycle` months after it. */
export function termOf(plan: PlanTerms, anchor: Day, cycle = 0): Term {
  const { start, end } = periodOf(plan, { anchor, cycle });
  if (plan.type === 'period') return { startDate: start, endDate: end, billingDates: [] };
  const billingDates = Array.from({ length: RENEWALS_SHOWN }, (_, index) =>
    plusMonths(anchor, cycle + index + 1),
  );
  return { startDate: start, endDate: null, billingDates };
}
