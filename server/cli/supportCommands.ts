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
    'cancel',
    "cancel a membership, as the member's own Cancel would",
    'Running it again changes nothing.',
    '\nExample:\n  gym-finder cancel MEMBERSHIP_ID --reason "Asked by phone" --no-fee',
  )
    .argument('<membership>', "the membership's id, as the member command shows it")
    .requiredOption('--reason <text>', 'why; the member sees it on the timeline')
    .option('--no-fee', 'end it at once, and return all unused days')
    .action(async (id, options) => (await import('./commands/cancel')).cancel(id, options));

  command(
    'refund',
    'return all or part of a charge to its card; the membership stays as it is',
    'Running the same command again reports the same refund and makes no other.',
    'Exits 2 if the refund is recorded but the gateway has not confirmed it yet.',
    '\nExample:\n  gym-finder refund PAYMENT_ID --amount 20,000 --reason "Showers out for a week"',
  )
    .argument('<payment>', "the payment's id, or the order number on its receipt")
    .requiredOption('--reason <text>', 'why; the member sees it on the receipt')
    .option('--amount <won>', 'how much (default: all that is left of the charge)')
    .option('--outside', 'send nothing, and record money already returned (default: what is owed)')
    .option('--order <id>', "with --outside: the refund's id at the gateway, if it was made there")
    .action(async (payment, options) =>
      (await import('./commands/refund')).refund(payment, options),
    );
}
