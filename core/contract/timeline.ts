import { z } from 'zod';
import { cardLabel } from './cards';
import { planTerms } from './catalog';
import { day, id, instant, krw } from './common';
import { declineReason, lineItem, period } from './payments';

const moved = { paymentId: id, amountKrw: krw, card: cardLabel };
const paid = {
  ...moved,
  items: z.array(lineItem),
  period,
  /** The renewal that follows, if any. */
  nextBillingDate: day.nullable(),
};

export const cancelCause = z.enum([
  'member',
  'declines',
  'replaced',
  'account_deleted',
  'operator',
  'closure',
]);

/** What happened to a membership. The timeline shows these, and e-mails are written from them. */
export const membershipEvent = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('terms_accepted'), termsVersion: z.string(), totalKrw: krw }),
  z.object({
    kind: z.literal('purchased'),
    ...paid,
    /** Where the plan admitted on that day. */
    admits: z.object({ centerCount: z.number().int(), regions: z.array(z.string()) }).optional(),
  }),
  z.object({
    kind: z.literal('renewal_reminder'),
    date: day,
    amountKrw: krw,
    card: cardLabel,
    cardWillHaveExpired: z.boolean(),
    droppedAddOns: z.array(z.string()),
  }),
  z.object({ kind: z.literal('renewed'), ...paid, droppedAddOns: z.array(z.string()) }),
  z.object({
    kind: z.literal('declined'),
    ...moved,
    reason: declineReason,
    /** Empty after the third decline, which ends the subscription. */
    retryDates: z.array(day),
    /** `HH:MM`, from which each retry goes out. */
    retryTime: z.string().optional(),
  }),
  /** A decline that does not count toward the three: Pay now, or a charge that a cancel overtook. */
  z.object({ kind: z.literal('attempt_declined'), ...moved, reason: declineReason }),
  z.object({
    kind: z.literal('charge_delayed'),
    amountKrw: krw,
    cause: z.enum(['gateway_unavailable', 'no_reply']),
  }),
  /** Approved after the membership had ended or the order was closed, so it is refunded in full. */
  z.object({ kind: z.literal('charged_after_cancel'), ...moved }),
  /** The days from `from` to the day before `to` were not charged. */
  z.object({
    kind: z.literal('billing_day_moved'),
    from: day,
    to: day,
    cause: z.enum(['locked_out', 'outage']),
  }),
  z.object({
    kind: z.literal('change_scheduled'),
    plan: planTerms,
    items: z.array(lineItem),
    totalKrw: krw,
    date: day,
  }),
  z.object({ kind: z.literal('change_withdrawn'), totalKrw: krw, date: day }),
  z.object({ kind: z.literal('change_applied'), plan: planTerms }),
  z.object({ kind: z.literal('card_changed'), card: cardLabel }),
  z.object({
    kind: z.literal('canceled'),
    cause: cancelCause,
    endsNow: z.boolean(),
    lastDay: day.nullable(),
    refundKrw: krw,
    /** The operator's. */
    reason: z.string().optional(),
  }),
  z.object({ kind: z.literal('resumed'), totalKrw: krw, date: day }),
  z.object({ kind: z.literal('pass_ending'), lastDay: day }),
  /** `centerCount` is how many centers the plan still admits to. */
  z.object({
    kind: z.literal('home_center_closed'),
    centerName: z.string(),
    centerCount: z.number().int(),
    /** With none left, the billing date on which a subscription ends. */
    endsOn: day.nullable(),
    /** It is the center of a pending change; the present plan still admits to its own. */
    ofChange: z.boolean().optional(),
  }),
  z.object({ kind: z.literal('home_center_moved'), centerName: z.string() }),
  z.object({
    kind: z.literal('refunded'),
    ...moved,
    /** The operator's. */
    reason: z.string().optional(),
    /** It was returned in another way than by us to the card. */
    outside: z.boolean().optional(),
  }),
  z.object({ kind: z.literal('refund_delayed'), amountKrw: krw }),
]);

export const timelineEntry = z.intersection(
  z.object({ id, at: instant, emailed: z.boolean() }),
  membershipEvent,
);

export type CancelCause = z.infer<typeof cancelCause>;
export type MembershipEvent = z.infer<typeof membershipEvent>;
export type TimelineEntry = z.infer<typeof timelineEntry>;

/** The kinds that are e-mailed. The others only show on the timeline. */
type MailedKind =
  | 'purchased'
  | 'renewal_reminder'
  | 'renewed'
  | 'declined'
  | 'canceled'
  | 'change_scheduled'
  | 'change_withdrawn'
  | 'resumed'
  | 'pass_ending'
  | 'home_center_closed'
  | 'refunded';
export type MailedEvent = Extract<MembershipEvent, { kind: MailedKind }>;
