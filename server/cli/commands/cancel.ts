import { cancelByOperator } from '../../billing/cancelByOperator';
import { text } from '../../catalog/csv/cells';
import { type OutputOptions, print, table, won } from '../output';
import { readOption } from '../readOption';
import { withServices } from '../services';

export async function cancel(
  membershipId: string,
  options: OutputOptions & { reason: string; fee: boolean },
): Promise<void> {
  const leaving = { reason: readOption('--reason', options.reason, text), noFee: !options.fee };
  const made = await withServices((services) => cancelByOperator(services, membershipId, leaving), {
    timeLimits: true,
  });
  const { id, status, endDate, refundOwedKrw } = made.membership;
  await print(options, made, () => [
    table([
      ['Membership', 'Status', 'Last day', 'Refund'],
      [id, status, endDate, won(made.refundKrw)],
    ]),
    !made.changed && 'It was cancelled or over already, so nothing was changed.',
    refundOwedKrw > 0 && `${won(refundOwedKrw)} is still owed. "gym-finder audit" says why.`,
  ]);
}
