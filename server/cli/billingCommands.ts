import { dayOption } from './dayOption';
import { command } from './program';

export function addBillingCommands(): void {
  command(
    'serve',
    'serve the API and the web app, and run billing every minute',
    'Settings: PORT, HOST, DATABASE_URL, DATA_DIR, WEB_DIR, SANDBOX_KEY, GATEWAY_CONCURRENCY,',
    '  BILLING_HOURS, LOG_LEVEL, and SELLER_…, SUPPORT_…, TERMS_URL and PRIVACY_URL',
    'Live mode: PUBLIC_URL, GATEWAY_ADAPTER, SMS_ADAPTER, SMTP_URL, MAIL_FROM, TRUSTED_PROXIES',
    '\nExample:\n  PORT=8080 gym-finder serve --sandbox',
  )
    .option('--sandbox', 'use a stand-in gateway, an outbox and a movable clock')
    .option('--no-billing', 'leave billing runs to another process')
    .action(async (options) => (await import('./commands/serve')).serve(options));

  command(
    'bill',
    'do one billing run: renewals, retries, unknown outcomes, owed refunds and notices',
    'Exits 1 if it had to leave work for the next run.',
    '\nExample:\n  GATEWAY_CONCURRENCY=50 gym-finder bill',
  ).action(async (options) => (await import('./commands/bill')).bill(options));

  command(
    'audit',
    "hold our payments against the gateway's records, and list overdue work",
    'Exits 1 on a difference, held billing, a renewal over a day late, an outcome unknown for an hour,',
    'or a refund owed for three days.',
    '\nExample:\n  gym-finder audit --since 2027-04-01 --json > audit.json',
  )
    .option('--since <date>', 'compare only from this day in Seoul', dayOption)
    .action(async (options) => (await import('./commands/audit')).runAudit(options));

  command(
    'reconcile',
    'say why billing is held, and what the gateway has that we lack',
    'After a restore, repeat the cancels in the log, and then apply this.',
    '\nExample:\n  gym-finder reconcile --apply',
  )
    .option('--apply', 'take those orders over, and end the hold')
    .action(async (options) => (await import('./commands/reconcile')).runReconcile(options));
}
