import type { Day } from '../../contract/common';
import type { LineItem, Period } from '../../contract/payments';
import { daysFrom } from '../calendar';

export function fullRefundItems(paidKrw: number): LineItem[] {
  return [{ kind: 'full_refund', name: 'Full refund', amountKrw: paidKrw }];
}

/** The whole days of `paid` that come after `lastDay`. */
export function unusedDaysItem(
  paidKrw: number,
  paid: Period,
  lastDay: Day,
): Extract<LineItem, { kind: 'unused_days' }> {
  const totalDays = daysFrom(paid.start, paid.end) + 1;
  const unusedDays = Math.min(totalDays, Math.max(0, daysFrom(lastDay, paid.end)));
  const amountKrw = Math.floor((paidKrw * unusedDays) / totalDays);
  const name = `${unusedDays} of ${totalDays} days unused`;
  return { kind: 'unused_days', name, amountKrw, unusedDays, totalDays };
}

/** A running pass returns its unused whole days less 10%. The day of the cancel counts as used. */
export function passRefundItems(paidKrw: number, pass: Period, cancelDay: Day): LineItem[] {
  const unused = unusedDaysItem(paidKrw, pass, cancelDay);
  const refundKrw = Math.floor((paidKrw * unused.unusedDays * 9) / (unused.totalDays * 10));
  const amountKrw = refundKrw - unused.amountKrw;
  return [unused, { kind: 'cancellation_fee', name: '10% cancellation fee', amountKrw }];
}
