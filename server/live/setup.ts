import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import { cardField } from '@gym-finder/core/contract/cards';
import type { Messenger, PaymentGateway } from '../ports';

export interface LiveSetup {
  gateway: PaymentGateway;
  sms: Messenger;
  smtpUrl: string;
  mailFrom: string;
  publicUrl: string;
  trustedProxies: string[];
}

const GATEWAY_METHODS: (keyof PaymentGateway)[] = [
  'registerCard',
  'charge',
  'refund',
  'lookUp',
  'listOrders',
  'removeCard',
];

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

/** The default export of a file or an installed package. */
function adapter<Adapter>(what: string, methods: (keyof Adapter & string)[]): z.ZodType<Adapter> {
  return z
    .string(`is not set: name the module of your ${what}`)
    .transform(async (name, context) => {
      let message: string;
      try {
        const loaded = await import(existsSync(name) ? pathToFileURL(name).href : name);
        const lacking = methods.filter((method) => typeof loaded.default?.[method] !== 'function');
        if (lacking.length === 0) return loaded.default as Adapter;
        message = `names ${name}, whose default export lacks ${lacking.join(', ')}`;
      } catch (error) {
        message = `names ${name}, which did not load: ${(error as Error).message}`;
      }
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    });
}

const gatewayAdapter = adapter<PaymentGateway>('payment gateway adapter', GATEWAY_METHODS).refine(
  // A function may need the gateway, which need not be up for us to start.
  ({ cardFields = [] }) =>
    typeof cardFields === 'function' || z.array(cardField).safeParse(cardFields).success,
  `names an adapter whose cardFields is not a list of any of ${cardField.options.join(', ')}`,
);

// No message repeats a value, since an address may hold a password.
const schema = z.object({
  DATABASE_URL: z.string('is not set: live mode needs PostgreSQL'),
  GATEWAY_ADAPTER: gatewayAdapter,
  SMS_ADAPTER: adapter<Messenger>('SMS adapter', ['send']),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must name an SMTP server, such as smtps://user:password@mail.example.com',
  }),
  PUBLIC_URL: z.url({
    protocol: /^https$/,
    error: 'must be the public https address, such as https://gyms.example.com',
  }),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
  TRUSTED_PROXIES: z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (list) => list.every((proxy) => proxyAddress.safeParse(proxy).success),
      'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
    ),
});

/** The gateway adapter alone, for a command that needs nothing else of live mode. */
export async function loadGateway(settings: { GATEWAY_ADAPTER?: string }): Promise<PaymentGateway> {
  const { data, error } = await gatewayAdapter.safeParseAsync(settings.GATEWAY_ADAPTER);
  if (!data) throw new Error(`GATEWAY_ADAPTER ${error.issues[0]?.message}.`);
  return data;
}

/** Loads the adapters, or refuses with all that is missing. */
export async function loadLiveSetup(settings: object): Promise<LiveSetup> {
  const { data, error } = await schema.safeParseAsync(settings);
  if (!data) {
    const problems = error.issues.map(({ path, message }) => `  - ${path.join()} ${message}`);
    throw new Error(
      [
        'Live mode cannot start:',
        ...problems,
        'To try the product without these: gym-finder serve --sandbox',
      ].join('\n'),
    );
  }
  const { origin, hostname } = new URL(data.PUBLIC_URL);
  return {
    gateway: data.GATEWAY_ADAPTER,
    sms: data.SMS_ADAPTER,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? `Gym Finder <no-reply@${hostname}>`,
    publicUrl: origin,
    trustedProxies: data.TRUSTED_PROXIES,
  };
}
