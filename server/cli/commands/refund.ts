import { createHash } from 'node:crypto';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { refundByOperator } from '../../billing/refundByOperator';
import * as cell from '../../catalog/csv/cells';
import { type OutputOptions, print, table, won } from '../output';
import { withServices } from '../services';

const UNCONFIRMED = 2;

function readOption<Value>(name: string, typed: string, reader: cell.CellReader<Value>): Value {
  try {
    return reader(cell.tidy(typed));
  } catch (error) {
    throw new Error(`${name} ${(error as Error).message}.`);
  }
}

export async function refund(
  payment: string,
  options: OutputOptions & { reason: string; amount?: string },
): Promise<void> {
  const paymentId = payment.trim().toLowerCase();
  const reason = readOption('--reason', options.reason, cell.text);
  const amountKrw =
    options.amount === undefined
      ? undefined
      : readOption('--amount', options.amount, cell.won(1, 1_000_000_000));
  // From the request itself, so that running it again after a crash cannot refund twice.
  const key = createHash('sha256').update(`${paymentId} ${amountKrw} ${reason}`).digest('hex');

  const made = await withServices((services) =>
    refundByOperator(services, paymentId, { amountKrw, reason, key }),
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
    made.state === 'owed' && 'The gateway has not confirmed it yet. Billing runs keep trying.',
    'The same command again reports this refund. To make another, give another reason.',
  ]);
}
