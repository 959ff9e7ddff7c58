import { z } from 'zod';
import { day, id, instant, krw } from './common';

export const clockMove = z.object({
  now: z.iso.datetime({
    offset: true,
    error: 'must be an instant, such as 2027-04-10T09:00:00+09:00',
  }),
  runBilling: z.boolean().default(true),
});
export const clockReading = z.object({
  now: instant,
  today: day,
  monthAhead: day,
  billingHours: z.object({ from: z.string(), until: z.string() }),
});

export const gatewayMode = z.enum(['approve', 'decline', 'unavailable', 'lose_reply']);
/** `korean` asks for the password digits and a birth date or business number, in place of the CVC. */
export const cardForm = z.enum(['cvc', 'korean']);
export const gatewaySwitch = z.object({
  mode: gatewayMode,
  latencyMs: z.number().int().min(0).max(120_000).default(0),
  /** Stays as it is if left out. */
  cardForm: cardForm.optional(),
});

/** Without a `limit` the list comes whole; with one, only that many of the latest entries. */
const latest = z.object({ limit: z.coerce.number().int().min(1).max(1000).optional() });

export const ledgerQuery = latest.extend({ profileId: id.optional() });
export const ledgerEntry = z.object({
  kind: z.enum(['charge', 'refund']),
  result: z.enum(['approved', 'declined']),
  orderId: z.string(),
  profileId: id,
  last4: z.string(),
  amountKrw: krw,
  at: instant,
});

export const outboxQuery = latest.extend({ to: z.string().max(254).optional() });
export const outboxMessage = z.object({
  channel: z.enum(['sms', 'email']),
  to: z.string(),
  kind: z.string(),
  subject: z.string().optional(),
  text: z.string(),
  code: z.string().optional(),
});

export const centersQuery = z.object({ search: z.string().max(100).default('') });
export const foundCenters = z.object({
  total: z.number().int(),
  items: z.array(z.object({ id, name: z.string(), address: z.string(), tier: z.string() })),
});
export const centerCode = z.object({ code: z.string(), payload: z.string(), qrImage: z.string() });

export const membersRequest = z.object({ count: z.number().int().min(1).max(1000) });
export const sandboxMember = z.object({
  token: z.string(),
  profileId: id,
  email: z.string(),
  cardId: id,
});

export type ClockMove = z.infer<typeof clockMove>;
export type ClockReading = z.infer<typeof clockReading>;
export type GatewayMode = z.infer<typeof gatewayMode>;
export type CardForm = z.infer<typeof cardForm>;
export type GatewaySwitch = z.infer<typeof gatewaySwitch>;
export type LedgerQuery = z.infer<typeof ledgerQuery>;
export type LedgerEntry = z.infer<typeof ledgerEntry>;
export type OutboxQuery = z.infer<typeof outboxQuery>;
export type OutboxMessage = z.infer<typeof outboxMessage>;
export type FoundCenters = z.infer<typeof foundCenters>;
export type CenterCode = z.infer<typeof centerCode>;
export type SandboxMember = z.infer<typeof sandboxMember>;
