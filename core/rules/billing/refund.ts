import type { Day } from '../../contract/common';
import type { LineItem, Period } from '../../contract/payments';
import { daysFrom } from '../calendar';

export function fullRefundItems(paidKrw: number): LineItem[] {
  return [{ kind: 'full_refund', name: 'Full refund', amountKrw: paidKrw }];
}

/** A running pass returns its unused whole days less 10%. The day of the cancel counts as used. */
export function passRefundItems(paidKrw: number, pass: Period, cancelDay: Day): LineItem[] {
  const totalDays = daysFrom(pass.start, pass.end) + 1;
  const unusedDays = Math.max(0, daysFrom(cancelDay, pass.end));
  const unusedKrw = Math.floor((paidKrw * unusedDays) / totalDays);
  const refundKrw = Math.floor((paidKrw * unusedDays * 9) / (totalDays * 10));
  return [
    {
      kind: 'unused_days',
      name: `${unusedDays} of ${totalDays} days unused`,
      amountKrw: unusedKrw,
      unusedDays,
      totalDays,
    },
    { kind: 'cancellation_fee', name: '10% cancellation fee', amountKrw: refundKrw - unusedKrw },
  ];
}
