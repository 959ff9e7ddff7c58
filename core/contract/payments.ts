import { z } from 'zod';
import { cardLabel } from './cards';
import { addOnKind, planType, tier } from './catalog';
import { day, id, instant, krw } from './common';

export const period = z.object({ start: day, end: day });

/** `name` is English; the other fields let the app word the line itself. Lines add up to the total. */
const line = z.object({ name: z.string(), amountKrw: z.number().int() });
export const lineItem = z.discriminatedUnion('kind', [
  line.extend({ kind: z.literal('plan'), type: planType, tier, months: z.number().int() }),
  line.extend({
    kind: z.literal('add_on'),
    addOnId: id,
    addOnKind,
    monthlyPriceKrw: krw,
    months: z.number().int(),
  }),
  line.extend({
    kind: z.literal('unused_days'),
    unusedDays: z.number().int(),
    totalDays: z.number().int(),
  }),
  line.extend({
    /**
     * The `name` of an `operator_refund`, and of an `outside_refund`, which did not go through us, is
     * the operator's reason. A `recovered` amount was taken from the gateway's records.
     */
    kind: z.enum([
      'cancellation_fee',
      'full_refund',
      'already_refunded',
      'operator_refund',
      'outside_refund',
      'recovered',
    ]),
  }),
]);

export const declineReason = z.enum([
  'declined',
  'insufficient_funds',
  'over_limit',
  'card_expired',
  'card_unusable',
]);
export const paymentPurpose = z.enum(['purchase', 'renewal', 'pay_now', 'refund']);

export const payment = z.object({
  id,
  profileId: id,
  membershipId: id.nullable(),
  amountKrw: krw,
  vatKrw: krw,
  status: z.enum(['succeeded', 'failed', 'refunded']),
  purpose: paymentPurpose,
  orderId: z.string(),
  gatewayRef: z.string().nullable(),
  paidAt: instant,
  items: z.array(lineItem),
  /** What was bought, also on a refund. */
  plan: z.object({ type: planType, tier, months: z.number().int() }),
  centerName: z.string(),
  card: cardLabel,
  /** The days that a successful charge pays for. */
  period: period.nullable(),
  /** For a refund, the payment that it returns. */
  refundOf: id.nullable(),
  declineReason: declineReason.nullable(),
});

/** A refund that the gateway has not confirmed yet. */
export const owedRefund = payment
  .pick({
    membershipId: true,
    amountKrw: true,
    items: true,
    plan: true,
    centerName: true,
    card: true,
  })
  .extend({ id, refundOf: id, owedSince: instant });

export type OwedRefund = z.infer<typeof owedRefund>;
export type Period = z.infer<typeof period>;
export type LineItem = z.infer<typeof lineItem>;
export type DeclineReason = z.infer<typeof declineReason>;
export type PaymentPurpose = z.infer<typeof paymentPurpose>;
export type Payment = z.infer<typeof payment>;
