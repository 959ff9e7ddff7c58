import { Refusal } from '@gym-finder/core/contract/refusals';
import { refundByOperator } from '../../billing/refundByOperator';
import * as cell from '../../catalog/csv/cells';
import { type OutputOptions, print, table, won } from '../output';
import { readOption } from '../readOption';
import { withServices } from '../services';

const UNCONFIRMED = 2;

export async function refund(
  payment: string,
  options: OutputOptions & { reason: string; amount?: string; outside?: boolean; order?: string },
): Promise<void> {
  if (options.order !== undefined && !options.outside)
    throw new Error('--order goes with --outside.');
  const reason = readOption('--reason', options.reason, cell.text);
  const amountKrw =
    options.amount === undefined
      ? undefined
      : readOption('--amount', options.amount, cell.won(1, 1_000_000_000));
  const outside = options.outside ? { orderId: options.order?.trim() || undefined } : undefined;

  const made = await withServices(
    (services) => refundByOperator(services, payment, { amountKrw, reason, outside }),
    { timeLimits: true },
  ).catch((error: unknown) => {
    if (!(error instanceof Refusal) || error.body.refundKrw === undefined) throw error;
    throw new Error(`${error.message}: ${won(error.body.refundKrw)}. Nothing was refunded.`);
  });
  if (made.state === 'owed') process.exitCode = UNCONFIRMED;
  await print(options, made, () => [
    table([
      ['Order', 'Member', 'Amount', 'State'],
      [made.orderId, made.profileId, won(made.amountKrw), made.state],
    ]),
    made.state === 'owed' && 'It is recorded as owed. "gym-finder audit" says why.',
    'The same command again reports this refund. To make another, give another reason.',
  ]);
}
