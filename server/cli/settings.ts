import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { DEFAULT_BILLING_HOURS } from '@gym-finder/core/rules/billing/billingHours';
import { businessSettings } from '../service/business';

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;
const BUILT_WEB_APP = fileURLToPath(new URL('../../app/dist', import.meta.url));

function wholeNumber(least: number, most: number): z.ZodType<number> {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number({ error }).int({ error }).min(least, { error }).max(most, { error });
}

const folder = z.string().transform((path) => resolve(path));
const optionalText = z.string().optional();

const TIME = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;
const billingHours = z.string().transform((typed, context) => {
  const times = typed.split(/[-–~]/).map((time) => time.trim().padStart(5, '0'));
  const [from = '', until = ''] = times;
  const isRange = times.length === 2 && times.every((time) => TIME.test(time));
  if (isRange && from < until) return { from, until };
  const message = isRange
    ? 'must start before it ends, within one day; the end of the day is 24:00'
    : 'must be two times in Seoul, such as 10:00-22:00';
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
});

const schema = z.object({
  PORT: wholeNumber(0, 65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATA_DIR: folder.prefault('.data'),
  WEB_DIR: folder.default(BUILT_WEB_APP),
  SANDBOX_KEY: optionalText,
  GATEWAY_CONCURRENCY: wholeNumber(1, 5_000).optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).optional(),
  BILLING_HOURS: billingHours.default(DEFAULT_BILLING_HOURS),
  ...businessSettings.shape,
  // Checked in server/live, which lists all that live mode lacks at once.
  PUBLIC_URL: optionalText,
  GATEWAY_ADAPTER: optionalText,
  SMS_ADAPTER: optionalText,
  SMTP_URL: optionalText,
  MAIL_FROM: optionalText,
  TRUSTED_PROXIES: optionalText,
});

export type Settings = z.infer<typeof schema>;
export const SETTING_NAMES = Object.keys(schema.shape);

/** An empty variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv = process.env): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
}

export function listeningUrl(host: string, port: number): string {
  const reachable = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${port}`;
}
