import { runBilling } from '../../runBilling';
import { count, type OutputOptions, print, progress, table } from '../output';
import { withServices } from '../services';
import { stopSignal } from '../stopSignal';

export async function bill(options: OutputOptions): Promise<void> {
  const signal = stopSignal();
  const show = progress();
  const summary = await withServices(
    (services, settings) =>
      runBilling(services, {
        signal,
        maxInFlight: settings.GATEWAY_CONCURRENCY,
        onProgress: ({ accounts, charged, declined }) =>
          show(
            `${count(accounts)} accounts: ${count(charged)} charged, ${count(declined)} declined`,
          ),
      }),
    { timeLimits: true },
  );
  const { failed, unsettled, gatewayDown, notices, held } = summary;
  if (failed + unsettled + notices.failed > 0 || gatewayDown || held) process.exitCode = 1;
  await print(options, { ...summary, stopped: signal.aborted }, () => [
    table([
      ['Accounts due', summary.accounts],
      ['Charged', summary.charged],
      ['Declined', summary.declined],
      ['Refunded', summary.refunded],
      ['Reminded', summary.reminded],
      ['Orders left unsettled', unsettled],
      ['Accounts that failed', failed],
      ['E-mails sent', notices.sent],
      ['E-mails not sent', notices.failed],
    ]),
    held !== null && `Billing is held, so nothing was sent. ${held}. Run "gym-finder reconcile".`,
    gatewayDown && 'The gateway is down, so the run backed off. The rest stays due.',
    failed + unsettled > 0 && 'The next run tries again. "gym-finder audit" lists what is open.',
    signal.aborted && 'Stopped on request. The rest stays due.',
  ]);
}
