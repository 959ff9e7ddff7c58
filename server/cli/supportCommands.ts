import { command } from './program';

export function addSupportCommands(): void {
  command(
    'member',
    "show one member's memberships, timeline and payments",
    'Example:\n  gym-finder member sample@example.com',
  )
    .argument('<member>', 'an e-mail address or profile id')
    .action(async (who, options) => (await import('./commands/member')).member(who, options));

  command(
    'refund',
    'return all or part of a charge to its card; the membership stays as it is',
    'Running the same command again reports the same refund and makes no other.',
    'Exits 2 if the refund is recorded but the gateway has not confirmed it yet.',
    '\nExample:\n  gym-finder refund PAYMENT_ID --amount 20,000 --reason "Showers out for a week"',
  )
    .argument('<payment>', "the payment's id, as the member command shows it")
    .requiredOption('--reason <text>', 'why; the member sees it on the receipt')
    .option('--amount <won>', 'how much (default: all that is left of the charge)')
    .action(async (payment, options) =>
      (await import('./commands/refund')).refund(payment, options),
    );
}
